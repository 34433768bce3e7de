import type { Timer } from '@scent/core';
import type { Scene } from '../timer-preview';
import { View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { namesOf } from '@/lib/machine-names';
import { useMachines } from '@/stores/machines/use-machines';
import { effectText, leftOutTexts, surpriseTexts, takersOf } from '../timer-preview';

/** What will happen if the timer is set. */
export function Preview({ timer, notes, scene }: { timer: Timer; notes: string[]; scene: Scene }) {
  const entries = useMachines(state => state.entries);
  const leftOut = leftOutTexts(timer, scene, machines => namesOf(entries, machines));
  return (
    <>
      {takersOf(scene.machines, timer).length > 0 && (
        <View accessible testID="timer-preview" className="gap-1 rounded-2xl bg-sky-soft px-4 py-3">
          <Text variant="label">{effectText(timer, scene)}</Text>
          {[...notes, ...surpriseTexts(timer, scene)].map(line => <Text key={line} variant="note">{line}</Text>)}
        </View>
      )}
      {leftOut.length > 0 && <Banner kind="warn" text={leftOut.join('\n')} />}
    </>
  );
}

import type { ActivityEntry } from '@scent/core';
import type { DayEntry } from '../activity-days';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatTime } from '@/lib/dates';
import { useMachines } from '@/stores/machines/use-machines';
import {
  authorAndTime,
  authorText,
  followUpTexts,
  hadTrouble,
  happenedAt,
  outcomeText,
  subjectText,
} from '../activity-wording';

const LOOKS = {
  on: { icon: 'power', disc: 'bg-accent-soft' },
  off: { icon: 'power', disc: 'bg-fill' },
  intensity: { icon: 'sliders', disc: 'bg-violet-soft' },
  schedule: { icon: 'clock', disc: 'bg-sky-soft' },
  timer: { icon: 'watch', disc: 'bg-sky-soft' },
  put_back: { icon: 'rotate-ccw', disc: 'bg-fill' },
} as const;

const SOURCE_ICONS = { user: 'user', machine: 'disc', server: 'zap' } as const;

function lookOf({ type, payload, cause }: ActivityEntry) {
  if (cause === 'put_back')
    return LOOKS.put_back;
  return type === 'power' ? LOOKS[payload.power === 'on' ? 'on' : 'off'] : LOOKS[type];
}

/** One day's rows join up into one card. A row is reversed, so that its time is read last. */
export function ActivityRow({ entry, first, last, onPress }: DayEntry & { onPress: () => void }) {
  const { icon, disc } = lookOf(entry);
  const trouble = hadTrouble(entry);
  // A machine's own history need not name it on every row.
  const subject = useMachines(({ entries }) => (entry.onMachine ? '' : subjectText(entry, entries)));
  const outcome = outcomeText(entry);
  const followUps = followUpTexts(entry.onMachine);
  const author = followUps.length > 0 ? authorAndTime(entry) : authorText(entry);
  const time = formatTime(happenedAt(entry));
  const corners = `${first ? 'rounded-t-2xl border-t' : ''} ${last ? 'rounded-b-2xl' : ''}`;
  return (
    <View testID="activity-entry" className={`mx-4 border-x border-b border-line bg-card ${corners}`}>
      <Touchable
        aria-label={[subject, outcome, author, ...followUps, time].filter(Boolean).join(', ')}
        onPress={onPress}
        className="flex-row-reverse items-center gap-3 p-3"
      >
        <Icon name="chevron-right" size={18} tone="muted" />
        <View className="flex-1 gap-0.5">
          {subject !== '' && <Text variant="name">{subject}</Text>}
          <Text variant={subject ? 'note' : 'name'} tone={trouble ? 'warn' : 'ink'}>{outcome}</Text>
          <View className="flex-row items-center gap-1.5">
            <Icon name={SOURCE_ICONS[entry.source]} size={13} tone="muted" />
            <Text variant="small" tone="muted" className="shrink">{author}</Text>
          </View>
          {followUps.map(line => <Text key={line} variant="small" tone="muted">{line}</Text>)}
        </View>
        <View className="min-w-13 items-center gap-1">
          <View className={`size-10 items-center justify-center rounded-full ${trouble ? 'bg-warn-soft' : disc}`}>
            <Icon name={icon} size={18} tone={trouble ? 'warn' : 'ink'} />
          </View>
          <Text variant="small" tone="muted">{time}</Text>
        </View>
      </Touchable>
    </View>
  );
}

import type { Kind } from '../timer-draft';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { t } from '@/lib/i18n';

const ICONS = { pause: 'pause', boost: 'wind', off: 'power' } as const;

type KindPickerProps = { kinds: Kind[]; chosen: Kind; onChoose: (kind: Kind) => void };

export function KindPicker({ kinds, chosen, onChoose }: KindPickerProps) {
  return (
    <View role="radiogroup" aria-label={t('timer.title')} className="flex-row gap-2">
      {kinds.map((kind) => {
        const [face, tone] = kind === chosen ? ['bg-ink', 'on-ink'] as const : ['bg-fill', 'ink'] as const;
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-label={t(`timer.kind.${kind}`)}
            aria-checked={kind === chosen}
            onPress={() => onChoose(kind)}
            className={`min-h-16 min-w-20 shrink grow items-center justify-center gap-1 rounded-2xl p-2 ${face}`}
          >
            <Icon name={ICONS[kind]} size={18} tone={tone} />
            <Text variant="label" tone={tone} className="text-center">{t(`timer.kind.${kind}`)}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

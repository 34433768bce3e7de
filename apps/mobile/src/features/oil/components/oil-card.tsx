import type { Machine } from '@scent/core';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Card } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { OilBar } from '@/features/control/components/oil-bar';
import { t } from '@/lib/i18n';
import { millilitres, useOil } from '../hooks/use-oil';

export function OilCard({ machine, onPress }: { machine: Machine; onPress: () => void }) {
  const { data: oil } = useOil(machine).query;
  const percent = t('machine.percent', { percent: machine.oilPercent });
  const level = oil ? `${millilitres(oil.remainingMl)} · ${percent}` : percent;
  return (
    <Card>
      <Touchable aria-label={`${t('oil.title')}, ${level}`} onPress={onPress} className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <View className="size-9 items-center justify-center rounded-xl bg-accent-soft">
            <Icon name="droplet" size={18} />
          </View>
          <Text variant="label" className="grow">{t('oil.title')}</Text>
          <Text variant="note" tone="muted" className="shrink">{level}</Text>
          <Icon name="chevron-right" size={18} tone="muted" />
        </View>
        <OilBar percent={machine.oilPercent} />
      </Touchable>
    </Card>
  );
}

import type { ActivityEntry } from '@scent/core';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/base/empty-state';
import { PagedList } from '@/components/base/paged-list';
import { PageFrame } from '@/components/layout/page';
import { SectionTitle } from '@/components/ui/text';
import { machineScreen } from '@/features/control/machine-screen';
import { t } from '@/lib/i18n';
import { dayOn, PHONE_CLOCK } from '@/lib/wall-clock';
import { useMachines } from '@/stores/machines/use-machines';
import { byDay } from './activity-days';
import { ActivityRow } from './components/activity-row';
import { ActivitySheet } from './components/activity-sheet';
import { useActivity } from './hooks/use-activity';

const PAGE = 50;

function Timeline({ title, machineId }: { title: string; machineId?: string }) {
  const { query, entries } = useActivity({ machineId, limit: PAGE });
  const today = useMachines(state => dayOn(PHONE_CLOCK, state.now));
  const items = useMemo(() => byDay(entries, today), [entries, today]);
  const [opened, setOpened] = useState<ActivityEntry>();
  return (
    <PageFrame title={title}>
      <PagedList
        query={query}
        data={items}
        keyExtractor={item => (typeof item === 'string' ? item : item.entry.id)}
        getItemType={item => typeof item}
        renderItem={({ item }) => (typeof item === 'string'
          ? <View className="px-4 pt-4 pb-2"><SectionTitle>{item}</SectionTitle></View>
          : <ActivityRow {...item} onPress={() => setOpened(item.entry)} />
        )}
        empty={<EmptyState icon="list" title={t('activity.empty')} help={t('activity.emptyHelp')} />}
      />
      {opened && <ActivitySheet entry={opened} onClose={() => setOpened(undefined)} />}
    </PageFrame>
  );
}

export function ActivityScreen() {
  return <Timeline title={t('activity.title')} />;
}

export const MachineActivityScreen = machineScreen(({ entry: { shown: { id, name } } }) => (
  <Timeline title={t('activity.ofMachine', { name })} machineId={id} />
));

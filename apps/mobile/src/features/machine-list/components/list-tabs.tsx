import type { LayoutChangeEvent } from 'react-native';
import type { ListView, Tab } from '../hooks/use-list-view';
import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { t } from '@/lib/i18n';
import { tabKey } from '../hooks/use-list-view';
import { tabName } from '../wording';

/** How much of the tab before the chosen one stays in sight. */
const LEAD_IN = 64;

/** Scrolls the row to the chosen tab, also when others come or go before it. */
function useTabInSight(tabKeys: string[], chosenKey: string) {
  const rowRef = useRef<ScrollView>(null);
  const widthsRef = useRef(new Map<string, number>());
  const before = tabKeys.slice(0, tabKeys.indexOf(chosenKey));

  function reveal() {
    const start = before.reduce((sum, key) => sum + (widthsRef.current.get(key) ?? 0), 0);
    rowRef.current?.scrollTo({ x: Math.max(0, start - LEAD_IN) });
  }
  const measure = (key: string) => ({ nativeEvent }: LayoutChangeEvent) => {
    widthsRef.current.set(key, nativeEvent.layout.width);
    reveal();
  };
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a row that the user has scrolled stays until these change
  useEffect(reveal, [chosenKey, before.length]);
  return { rowRef, measure };
}

function TabRow({ tabs, view: { tab: chosen, setTab } }: { tabs: Tab[]; view: ListView }) {
  const chosenKey = tabKey(chosen);
  const { rowRef, measure } = useTabInSight(tabs.map(tabKey), chosenKey);
  return (
    <ScrollView ref={rowRef} horizontal showsHorizontalScrollIndicator={false} className="flex-1">
      <View role="tablist" className="flex-row px-3">
        {tabs.map(tab => (
          <View key={tabKey(tab)} className="px-1" onLayout={measure(tabKey(tab))}>
            <Chip role="tab" label={tabName(tab)} selected={tabKey(tab) === chosenKey} onPress={() => setTab(tab)} />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

/** The tab in force is always among them, even when it has no machine left. */
export function ListTabs({ view }: { view: ListView }) {
  const { places, tab } = view;
  const tabs: Tab[] = places.length > 1 ? ['all', ...places] : ['all'];
  if (!tabs.some(listed => tabKey(listed) === tabKey(tab)))
    tabs.push(tab);

  return tabs.length > 1
    ? <TabRow tabs={tabs} view={view} />
    : <Text variant="heading" numberOfLines={1} className="flex-1 px-4">{places[0]?.name || t('list.own')}</Text>;
}

import type { ListView, Tab } from '../hooks/use-list-view';
import type { Selection } from '../hooks/use-selection';
import { ScrollView, TextInput, View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { useColors } from '@/components/ui/colors';
import { Text } from '@/components/ui/text';
import { t } from '@/lib/i18n';
import { useMachines } from '@/stores/machines/use-machines';
import { useAttentionCount } from '../hooks/use-list-view';
import { summaryOf } from '../list-view';

function Tabs({ view: { places, tab, setTab } }: { view: ListView }) {
  const attention = useAttentionCount();
  const showAttention = attention > 0 || tab === 'attention';
  if (places.length < 2 && !showAttention)
    return <Text variant="heading" numberOfLines={1} className="flex-1 px-4">{places[0]?.name || t('list.own')}</Text>;

  const tabProps = (key: Tab) => ({ role: 'tab', selected: tab === key, onPress: () => setTab(key) }) as const;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="flex-1">
      <View role="tablist" className="flex-row gap-2 px-4">
        <Chip label={t('list.all')} {...tabProps('all')} />
        {showAttention && <Chip warn icon="alert-circle" label={`${t('list.attention')} (${attention})`} {...tabProps('attention')} />}
        {places.length > 1 && places.map(({ key, name }) => <Chip key={key} label={name || t('list.noPlace')} {...tabProps(`place:${key}`)} />)}
      </View>
    </ScrollView>
  );
}

function SearchBox({ view: { search, setSearch } }: { view: ListView }) {
  return (
    <View className="mx-4 flex-1 flex-row items-center rounded-full bg-raised">
      <TextInput
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        aria-label={t('list.search')}
        placeholder={t('list.search')}
        placeholderTextColor={useColors().muted}
        value={search ?? ''}
        onChangeText={setSearch}
        className="min-h-11 w-0 flex-1 rounded-full px-4 font-regular text-[1rem] text-ink"
      />
      <IconButton icon="x" label={t('common.close')} onPress={() => setSearch(null)} />
    </View>
  );
}

function Summary({ ids }: { ids: string[] }) {
  const summary = useMachines(({ entries }) => summaryOf(ids.map(id => entries.get(id))));
  const stale = useMachines(state => state.server !== 'reachable') && summary !== '';
  return <Text testID="summary" variant="note" tone="muted" className="flex-1">{stale ? t('list.summaryStale', { summary }) : summary}</Text>;
}

/** Two rows that are always there, whatever they hold, so that the cards below never shift. */
export function ListToolbar({ view, selection }: { view: ListView; selection: Selection }) {
  const { all } = view.inView;
  const allChosen = selection.ids.length === all.length;
  return (
    <View>
      <View className="min-h-11 flex-row items-center">
        {view.search === null ? <Tabs view={view} /> : <SearchBox view={view} />}
      </View>
      <View className="min-h-11 flex-row flex-wrap items-center pr-2 pl-4">
        {selection.chosen
          ? (
              <>
                <Text variant="label" className="grow">{t('group.selected', { count: selection.ids.length })}</Text>
                <Button variant="link" label={t(allChosen ? 'group.selectNone' : 'group.selectAll')} onPress={() => selection.choose(allChosen ? [] : all)} />
                <Button variant="link" label={t('common.cancel')} onPress={selection.end} />
              </>
            )
          : (
              <>
                <Summary ids={all} />
                {view.searchable && view.search === null && <IconButton icon="search" label={t('list.search')} onPress={() => view.setSearch('')} />}
                {view.total > 1 && <Button variant="link" label={t('group.select')} onPress={() => selection.choose([])} />}
              </>
            )}
      </View>
    </View>
  );
}

import type { ListView } from '../hooks/use-list-view';
import type { Selection } from '../hooks/use-selection';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { t } from '@/lib/i18n';
import { hasPlaces } from '../layout';
import { ListSummary } from './list-summary';
import { ListTabs } from './list-tabs';
import { SearchBox } from './search-box';

type ListToolbarProps = { view: ListView; selection: Selection };

/** Where a row that scrolls sideways ends. */
const Edge = () => <View className="mr-0.5 h-6 w-px bg-edge/40" />;

function SelectButton({ view: { shownIds }, selection }: ListToolbarProps) {
  const { chosen, begin, selectAll, selectNone } = selection;
  if (!chosen)
    return <Button variant="link" label={t('group.select')} onPress={begin} />;
  if (shownIds.length > 0 && shownIds.every(id => chosen.has(id)))
    return <Button variant="link" label={t('group.selectNone')} onPress={() => selectNone(shownIds)} />;
  return <Button variant="link" label={t('group.selectAll')} onPress={() => selectAll(shownIds)} />;
}

function PlacesRow({ view }: { view: ListView }) {
  return (
    <View className="min-h-11 flex-row items-center">
      {view.search === null ? <ListTabs view={view} /> : <SearchBox view={view} />}
      {view.search === null && view.searchable && (
        <View className="flex-row items-center pr-3.5">
          <Edge />
          <IconButton icon="search" label={t('list.search')} onPress={() => view.setSearch('')} />
        </View>
      )}
    </View>
  );
}

/** A layout's rows are always there, whatever they hold, so that the cards below never shift. */
export function ListToolbar({ view, selection }: ListToolbarProps) {
  return (
    <View>
      {hasPlaces(view.layout) && <PlacesRow view={view} />}
      <View className="min-h-11 flex-row items-center pr-2">
        <ListSummary view={view} />
        {view.layout !== 'single' && (
          <>
            <Edge />
            <SelectButton view={view} selection={selection} />
          </>
        )}
      </View>
    </View>
  );
}

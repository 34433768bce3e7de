import type { ListView } from '../hooks/use-list-view';
import type { Selection } from '../hooks/use-selection';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { t } from '@/lib/i18n';
import { ListSummary } from './list-summary';
import { ListTabs } from './list-tabs';
import { SearchBox } from './search-box';

type ListToolbarProps = { view: ListView; selection: Selection };

/** Where a row that scrolls sideways ends. */
const Edge = () => <View className="mr-0.5 h-6 w-px bg-edge/40" />;

function SelectButton({ view: { shownIds }, selection: { chosen, ids, toggle, clear } }: ListToolbarProps) {
  if (!chosen)
    return <Button variant="link" label={t('group.select')} onPress={clear} />;
  if (ids.length > 0 && shownIds.every(id => chosen.has(id)))
    return <Button variant="link" label={t('group.selectNone')} onPress={clear} />;
  return <Button variant="link" label={t('group.selectAll')} onPress={() => toggle(shownIds)} />;
}

/** Two rows that are always there, whatever they hold, so that the cards below never shift. */
export function ListToolbar({ view, selection }: ListToolbarProps) {
  return (
    <View>
      <View className="min-h-11 flex-row items-center">
        {view.search === null ? <ListTabs view={view} /> : <SearchBox view={view} />}
        {view.search === null && view.searchable && (
          <View className="flex-row items-center pr-3.5">
            <Edge />
            <IconButton icon="search" label={t('list.search')} onPress={() => view.setSearch('')} />
          </View>
        )}
      </View>
      <View className="min-h-11 flex-row items-center pr-2">
        <ListSummary view={view} />
        {(selection.chosen || view.allIds.length > 1) && (
          <>
            <Edge />
            <SelectButton view={view} selection={selection} />
          </>
        )}
      </View>
    </View>
  );
}

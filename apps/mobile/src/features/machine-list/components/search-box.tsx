import type { ListView } from '../hooks/use-list-view';
import { TextInput, View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { useColors } from '@/components/ui/colors';
import { t } from '@/lib/i18n';
import { tabName } from '../wording';
import { FilterPill } from './filter-pill';

/** It takes the place of the tabs, so it shows the tab in force. */
export function SearchBox({ view: { tab, setTab, search, setSearch } }: { view: ListView }) {
  return (
    <View className="mx-4 flex-1 flex-row items-center rounded-full bg-raised">
      {tab !== 'all' && <FilterPill label={tabName(tab)} className="mx-2 max-w-[40%]" onClear={() => setTab('all')} />}
      <TextInput
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        aria-label={t('list.search')}
        placeholder={t('list.searchHint')}
        placeholderTextColor={useColors().muted}
        value={search ?? ''}
        onChangeText={setSearch}
        className="min-h-11 w-0 flex-1 rounded-full px-3 font-regular text-[1rem] text-ink"
      />
      <IconButton icon="x" label={t('list.closeSearch')} onPress={() => setSearch(null)} />
    </View>
  );
}

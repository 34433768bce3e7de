import type { ListView } from '../hooks/use-list-view';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { BareInput } from '@/components/ui/input';
import { t } from '@/lib/i18n';
import { tabName } from '../wording';
import { FilterPill } from './filter-pill';

/** It takes the place of the tabs, so it shows the tab in force. */
export function SearchBox({ view: { tab, setTab, search, setSearch } }: { view: ListView }) {
  return (
    <View className="mx-4 flex-1 flex-row items-center rounded-full bg-raised">
      {tab !== 'all' && (
        <FilterPill look="inForce" label={tabName(tab)} className="mx-2 max-w-[40%]" onPress={() => setTab('all')} />
      )}
      <View className="flex-1">
        <BareInput
          autoFocus
          autoCapitalize="none"
          returnKeyType="search"
          aria-label={t('list.search')}
          placeholder={t('list.searchHint')}
          value={search ?? ''}
          onChangeText={setSearch}
          className={`min-h-11 w-full ${tab === 'all' ? 'pl-4' : ''}`}
        />
      </View>
      <IconButton icon="x" label={t('list.closeSearch')} onPress={() => setSearch(null)} />
    </View>
  );
}

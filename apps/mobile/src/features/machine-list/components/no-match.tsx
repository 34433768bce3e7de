import type { ListView } from '../hooks/use-list-view';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/base/empty-state';
import { Button } from '@/components/ui/button';
import { t } from '@/lib/i18n';

export function NoMatch({ view: { tab, places, showAll } }: { view: ListView }) {
  const placeIsGone = tab !== 'all' && !places.some(({ key }) => key === tab.key);
  const words = placeIsGone
    ? { icon: 'map-pin', title: t('list.placeGone'), help: t('list.placeGoneHelp') } as const
    : { icon: 'search', title: t('list.noMatch'), help: t('list.noMatchHelp') } as const;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-4 pb-40">
      <EmptyState {...words}>
        <Button variant="secondary" label={t('list.showAll')} onPress={showAll} />
      </EmptyState>
    </ScrollView>
  );
}

import type { Filter, ListView } from '../hooks/use-list-view';
import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Text } from '@/components/ui/text';
import { t } from '@/lib/i18n';
import { useMachines } from '@/stores/machines/use-machines';
import { CONDITIONS, isTrouble } from '../conditions';
import { countText } from '../wording';
import { FilterPill } from './filter-pill';

function pillFor(filter: Filter, view: ListView) {
  const look = filter === 'attention' || isTrouble(filter) ? 'warn' : 'plain';
  const inForce = filter === view.filter;
  return { look: inForce ? 'inForce' : look, onPress: () => view.setFilter(inForce ? null : filter) } as const;
}

function Attention({ view }: { view: ListView }) {
  const count = useMachines(state => view.tally(state).attention);
  const label = t('list.attentionCount', { count });
  return (count > 0 || view.filter === 'attention')
    && <FilterPill icon="alert-circle" label={label} className="mr-1.5" {...pillFor('attention', view)} />;
}

/** The gap between two pills. Its unseen dot keeps the counts apart where they are read as text. */
const Gap = () => <Text aria-hidden numberOfLines={1} className="w-1.5 opacity-0">{' · '}</Text>;

function Counts({ view }: { view: ListView }) {
  const counts = useMachines(useShallow(state => view.tally(state).counts));
  const stale = useMachines(state => state.server !== 'reachable');
  const offered = CONDITIONS.filter(condition => counts[condition] || condition === view.filter);
  return (
    <View testID="summary" className="flex-row items-center">
      {stale && offered.length > 0 && (
        <Text variant="note" tone="muted" className="pr-1">{`${t('list.lastKnown')} `}</Text>
      )}
      {offered.map((condition, index) => {
        const label = countText(condition, counts);
        return (
          <Fragment key={condition}>
            {index > 0 && <Gap />}
            <FilterPill label={label} offer={t('list.showOnly', { counted: label })} {...pillFor(condition, view)} />
          </Fragment>
        );
      })}
    </View>
  );
}

/** Needs attention and the counts, each a filter. It scrolls, as a second line would move the cards. */
export function ListSummary({ view }: { view: ListView }) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="always" className="flex-1">
      <View className="flex-row items-center pr-2 pl-4">
        <Attention view={view} />
        {view.layout !== 'single' && <Counts view={view} />}
      </View>
    </ScrollView>
  );
}

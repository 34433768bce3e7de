import type { ListView } from '../hooks/use-list-view';
import type { Condition, Counts } from '../tally';
import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { t } from '@/lib/i18n';
import { useMachines } from '@/stores/machines/use-machines';
import { CONDITIONS } from '../tally';
import { countText } from '../wording';
import { FilterPill } from './filter-pill';

const TROUBLES: Condition[] = ['unconfirmed', 'not_responding', 'offline'];

function Count({ condition, counts, onPress }: { condition: Condition; counts: Counts; onPress: () => void }) {
  const label = countText(condition, counts);
  const warn = TROUBLES.includes(condition);
  return (
    <Touchable
      aria-label={t('list.showOnly', { counted: label })}
      onPress={onPress}
      className="min-h-11 min-w-11 items-center justify-center px-2"
    >
      <Text variant="note" tone={warn ? 'warn' : 'accent-ink'} className="font-strong">{label}</Text>
    </Touchable>
  );
}

/** It lies in the padding that makes the counts wide enough for a thumb. */
function Dot() {
  return <Text aria-hidden variant="note" tone="muted" className="pointer-events-none -mx-1.5">{' · '}</Text>;
}

/** "5 on · 2 off · 1 offline", where each count is a filter. It scrolls, as a second line would move the cards. */
export function ListSummary({ view: { tally, condition: chosen, setCondition } }: { view: ListView }) {
  const counts = useMachines(useShallow(state => tally(state).counts));
  const stale = useMachines(state => state.server !== 'reachable');
  const offered = CONDITIONS.filter(condition => counts[condition] > 0 || condition === chosen);
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="always" className="flex-1">
      <View testID="summary" className="flex-row items-center pl-2">
        {stale && offered.length > 0 && (
          <Text variant="note" tone="muted" className="-mr-1.5 pl-2">{`${t('list.lastKnown')} `}</Text>
        )}
        {offered.map((condition, index) => (
          <Fragment key={condition}>
            {index > 0 && <Dot />}
            {condition === chosen
              ? <FilterPill label={countText(condition, counts)} className="px-2" onClear={() => setCondition(null)} />
              : <Count condition={condition} counts={counts} onPress={() => setCondition(condition)} />}
          </Fragment>
        ))}
      </View>
    </ScrollView>
  );
}

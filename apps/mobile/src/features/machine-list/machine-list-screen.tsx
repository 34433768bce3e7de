import type { ListView } from './hooks/use-list-view';
import type { Selection } from './hooks/use-selection';
import type { HeaderProps } from '@/components/base/header';
import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Dock } from '@/components/layout/dock';
import { PageFrame } from '@/components/layout/page';
import { RoundButton } from '@/components/ui/round-button';
import { ConfirmAddressBanner } from '@/features/account/components/confirm-address';
import { OfflineBanner } from '@/features/control/components/offline-banner';
import { EndedAccessBanner } from '@/features/sharing/components/ended-access-banner';
import { UpcomingAccessBanner } from '@/features/sharing/components/upcoming-access-banner';
import { t } from '@/lib/i18n';
import { useMachines, useServerUnreachable } from '@/stores/machines/use-machines';
import { catalogSelector } from './catalog';
import { GroupActions } from './components/group-actions';
import { GroupResult } from './components/group-result';
import { HeaderButtons, MenuAndTitle } from './components/header-buttons';
import { ListToolbar } from './components/list-toolbar';
import { MachineGrid } from './components/machine-grid';
import { NoMachines } from './components/no-machines';
import { NoMatch } from './components/no-match';
import { SelectionActions } from './components/selection-actions';
import { tabKey, useListView } from './hooks/use-list-view';
import { useSelection } from './hooks/use-selection';

/** Room under the last card for the buttons and a result, so that one appearing moves nothing. */
const DOCK_HEIGHT = 210;

type PartProps = { view: ListView; selection: Selection };

function headerOf({ chosen, ids, end }: Selection): HeaderProps {
  if (!chosen)
    return { left: <MenuAndTitle />, right: <HeaderButtons /> };
  return {
    title: t('group.selected', { count: ids.length }),
    left: <RoundButton icon="x" label={t('group.close')} onPress={end} />,
  };
}

function Machines({ view, selection, dockHeight }: PartProps & { dockHeight: number }) {
  if (view.allIds.length === 0)
    return <NoMachines />;
  return (
    <>
      <ListToolbar view={view} selection={selection} />
      {view.shownIds.length === 0
        ? <NoMatch view={view} />
        : (
            <MachineGrid
              scopeKey={`${tabKey(view.tab)} ${view.filter} ${view.search ?? ''}`}
              single={view.layout === 'single'}
              rows={view.rows}
              toggleFold={view.toggleFold}
              tally={view.tally}
              chosen={selection.chosen}
              toggle={selection.toggle}
              dockHeight={dockHeight}
            />
          )}
    </>
  );
}

function Actions({ view, selection }: PartProps) {
  const unreachable = useServerUnreachable();
  // These stay without the server, as a sheet of theirs may hold what the user has typed.
  if (selection.chosen)
    return <SelectionActions selection={selection} shownIds={view.shownIds} />;
  return !unreachable && view.layout !== 'single' && <GroupActions view={view} />;
}

export function MachineListScreen() {
  const { bottom } = useSafeAreaInsets();
  const catalog = useMachines(useMemo(() => catalogSelector(), []));
  const selection = useSelection(catalog.ids);
  const view = useListView(catalog, selection.chosen !== null);
  const unreachable = useServerUnreachable();
  // It never shrinks, as that would move the cards of a list that is scrolled to its end.
  const [dockHeight, setDockHeight] = useState(DOCK_HEIGHT + bottom);

  return (
    <PageFrame {...headerOf(selection)}>
      <Machines view={view} selection={selection} dockHeight={dockHeight} />
      <Dock onHeight={height => setDockHeight(tallest => Math.max(tallest, height))}>
        <ConfirmAddressBanner />
        <EndedAccessBanner />
        <UpcomingAccessBanner />
        <GroupResult />
        {unreachable && <OfflineBanner />}
        <Actions view={view} selection={selection} />
      </Dock>
    </PageFrame>
  );
}

import { useState } from 'react';
import { QueryStatus } from '@/components/base/query-status';
import { Page } from '@/components/layout/page';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Card, Row, RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { OilBar } from '@/features/control/components/oil-bar';
import { machineScreen } from '@/features/control/machine-screen';
import { oilApi } from '@/lib/api/machines';
import { formatDate } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { useServerUnreachable } from '@/stores/machines/use-machines';
import { CapacitySheet } from './components/capacity-sheet';
import { millilitres, useOil } from './hooks/use-oil';
import { stoppedByEmptyBottle, useRestartOffer } from './hooks/use-restart-offer';

export const OilScreen = machineScreen(({ entry: { confirmed: machine, shown } }) => {
  const { query, show } = useOil(machine);
  const { data: oil } = query;
  const [sheet, setSheet] = useState<'capacity' | 'reset'>();
  const close = () => setSheet(undefined);
  const isOwner = machine.role === 'owner';
  const restart = useRestartOffer();
  const unreachable = useServerUnreachable();

  return (
    <Page title={t('oil.title')}>
      <QueryStatus query={query} />
      {oil && (
        <>
          <Card className="gap-1 p-5">
            <Text variant="note" tone="muted">{machine.name}</Text>
            <Text variant="display">{millilitres(oil.remainingMl)}</Text>
            <Text tone="muted" className="mb-2">{t('machine.percent', { percent: oil.percent })}</Text>
            <OilBar thick percent={oil.percent} />
          </Card>
          {oil.levelAsOf && <Banner kind="info" text={t('oil.levelAsOf', { date: formatDate(oil.levelAsOf) })} />}
          <RowGroup>
            <Row icon="trending-down" tile="amber" title={t('oil.daysLeft')} value={String(oil.daysLeft ?? '—')} />
            <Row icon="calendar" tile="sky" title={t('oil.lastRefill')} value={formatDate(oil.lastResetAt)} />
            <Row
              icon="droplet"
              tile="lime"
              title={t('oil.capacity')}
              value={millilitres(oil.capacityMl)}
              onPress={isOwner ? () => setSheet('capacity') : undefined}
            />
          </RowGroup>
          {stoppedByEmptyBottle(shown) && !machine.faults.includes('oil_empty') && (
            <Banner kind="warn" icon="power" text={t('oil.stopped')}>
              <Button
                variant="link"
                label={t('oil.switchOn')}
                disabled={unreachable}
                onPress={() => restart.switchOn([machine.id])}
              />
            </Banner>
          )}
          {isOwner && <Button label={t('oil.reset')} onPress={() => setSheet('reset')} />}
          {sheet === 'capacity' && <CapacitySheet oil={oil} onSaved={show} onClose={close} />}
          {sheet === 'reset' && (
            <ConfirmSheet
              destructive={false}
              title={t('oil.resetTitle')}
              message={t('oil.resetHelp', { ml: oil.capacityMl })}
              action={t('oil.reset')}
              onConfirm={() => oilApi.reset(machine.id).then(show)}
              onClose={close}
            />
          )}
        </>
      )}
    </Page>
  );
});

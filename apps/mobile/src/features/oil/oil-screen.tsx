import type { OilState } from '@scent/core';
import { oilChangesSchema } from '@scent/core';
import { useState } from 'react';
import { QueryStatus } from '@/components/base/query-status';
import { Page } from '@/components/layout/page';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FormInput, FormSheet } from '@/components/ui/form';
import { Card, Row, RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useSchemaForm } from '@/components/ui/use-schema-form';
import { OilBar } from '@/features/control/components/oil-bar';
import { machineScreen } from '@/features/control/machine-screen';
import { oilApi } from '@/lib/api/machines';
import { formatDate } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { millilitres, useOil } from './hooks/use-oil';

function CapacitySheet({ oil, onSaved, onClose }: { oil: OilState; onSaved: (oil: OilState) => void; onClose: () => void }) {
  const form = useSchemaForm({
    schema: oilChangesSchema,
    defaults: { capacityMl: String(oil.capacityMl) },
    onSubmit: ({ capacityMl }) => oilApi.setCapacity(oil.machineId, capacityMl).then(onSaved).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('oil.capacity')} action={t('common.save')} onClose={onClose}>
      <FormInput form={form} name="capacityMl" label={t('oil.capacityField')} keyboardType="number-pad" selectTextOnFocus />
    </FormSheet>
  );
}

export const OilScreen = machineScreen(({ entry: { confirmed: machine } }) => {
  const { query, show } = useOil(machine);
  const { data: oil } = query;
  const [sheet, setSheet] = useState<'capacity' | 'reset'>();
  const close = () => setSheet(undefined);
  const isOwner = machine.role === 'owner';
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
          <RowGroup>
            <Row icon="trending-down" tile="amber" title={t('oil.daysLeft')} value={String(oil.daysLeft ?? '—')} />
            <Row icon="calendar" tile="sky" title={t('oil.lastRefill')} value={formatDate(oil.lastResetAt)} />
            <Row icon="droplet" tile="lime" title={t('oil.capacity')} value={millilitres(oil.capacityMl)} onPress={isOwner ? () => setSheet('capacity') : undefined} />
          </RowGroup>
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

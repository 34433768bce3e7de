import type { Group } from '@/stores/machines/machines-state';
import { SECOND } from '@scent/core';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row, RowGroup } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { groupResultText, missedText, reasonText } from '@/features/control/wording';
import { t } from '@/lib/i18n';
import { membersIn } from '@/stores/machines/machines-state';
import { useControl, useMachines, useServerUnreachable } from '@/stores/machines/use-machines';

const SUCCESS_SHOWN_MS = 4 * SECOND;
const FAILURES_PER_PAGE = 50;
const BAR = 'min-h-12 flex-row items-center overflow-hidden rounded-2xl border border-line shadow-lg';

function FailedRow({ id, reason }: { id: string; reason: string | undefined }) {
  const machine = useMachines(state => state.entries.get(id)?.confirmed);
  const isBack = reason === 'offline' && machine?.connected;
  return machine && <Row icon="alert-circle" tile="amber" title={machine.name} details={[machine.place || undefined, isBack ? t('group.isBack') : reasonText(reason)]} />;
}

function FailedBar({ group, failed }: { group: Group; failed: string[] }) {
  const control = useControl();
  const disabled = useServerUnreachable();
  // How many failures the sheet lists; 0 while it is closed.
  const [listed, setListed] = useState(0);
  const result = groupResultText(group);
  return (
    <View testID="group-result" className={`${BAR} bg-warn-soft`}>
      <Touchable aria-label={`${result}. ${t('group.details')}`} onPress={() => setListed(FAILURES_PER_PAGE)} className="min-h-12 flex-1 flex-row items-center gap-2 py-2 pl-3">
        <Icon name="chevron-up" tone="warn" />
        <Text variant="label" tone="warn" className="shrink">{result}</Text>
      </Touchable>
      <Button variant="link" label={t('common.retry')} disabled={disabled} onPress={() => control.retryGroup()} />
      <IconButton icon="x" label={t('group.dismiss')} onPress={() => control.dismissGroup()} />
      {listed > 0 && (
        <Sheet title={missedText(group.setting)} onClose={() => setListed(0)}>
          <RowGroup>{failed.slice(0, listed).map(id => <FailedRow key={id} id={id} reason={group.members.get(id)?.reason} />)}</RowGroup>
          {failed.length > listed && <Button variant="link" label={t('common.showMore')} onPress={() => setListed(listed + FAILURES_PER_PAGE)} />}
          <Button label={t('group.retry', { count: failed.length })} disabled={disabled} onPress={() => control.retryGroup()} />
        </Sheet>
      )}
    </View>
  );
}

function SuccessBar({ group }: { group: Group }) {
  const control = useControl();
  useEffect(() => {
    const timer = setTimeout(() => control.dismissGroup(), SUCCESS_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [control, group]);
  return (
    <View testID="group-result" className={`${BAR} pointer-events-none gap-2 bg-raised px-3`}>
      <Icon name="check-circle" tone="good" />
      <Text variant="label" className="shrink">{groupResultText(group)}</Text>
    </View>
  );
}

function ProgressBar({ group }: { group: Group }) {
  const { setting, members: { size: total } } = group;
  const done = membersIn(group, 'done').length;
  const doing = t(`control.waiting.${setting.type}`, { ...setting.payload });
  return (
    <View testID="group-result" accessible role="progressbar" aria-label={doing} aria-valuemin={0} aria-valuemax={total} aria-valuenow={done} className={`${BAR} pointer-events-none justify-between bg-raised`}>
      <View className="absolute inset-y-0 left-0 bg-accent-soft" style={{ width: `${(done / total) * 100}%` }} />
      <Text variant="label" className="shrink pl-4">{doing}</Text>
      <Text variant="name" className="px-4">{t('group.progress', { done, total })}</Text>
    </View>
  );
}

/** One result for a group action: progress, then a bar that stays if anything failed. */
export function GroupResult() {
  const group = useMachines(state => state.group);
  if (!group)
    return null;
  if (membersIn(group, 'open').length > 0)
    return <ProgressBar group={group} />;
  const failed = membersIn(group, 'failed');
  return failed.length > 0 ? <FailedBar group={group} failed={failed} /> : <SuccessBar group={group} />;
}

import type { Group, GroupVerdicts } from '@/stores/machines/group';
import { useNavigation } from '@react-navigation/native';
import { SECOND } from '@scent/core';
import { memo, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { WhenBackButtons } from '@/features/control/components/when-back';
import { groupResultText, reasonText, settingText } from '@/features/control/wording';
import { t } from '@/lib/i18n';
import { isSuccess, onePerMachine, putBackPlan, verdictsOf } from '@/stores/machines/group';
import { useControl, useMachines, useServerUnreachable } from '@/stores/machines/use-machines';
import { FailuresSheet } from './failures-sheet';

/** Long enough to see a mistake and put it back. */
const SHOWN_WITHOUT_FAILURES_MS = 10 * SECOND;
const FRAME = 'overflow-hidden rounded-2xl border border-line shadow-float';
const ROW = 'min-h-12 flex-row items-center';

type BarProps = { group: Group; verdicts: GroupVerdicts };

function PutBackButton({ group }: { group: Group }) {
  const control = useControl();
  const possible = useMachines(({ entries, now }) => putBackPlan(group, entries, now) !== undefined);
  const disabled = useServerUnreachable();
  const putBack = () => control.putBackGroup();
  return possible && (
    <Button variant="link" label={t('control.result.putBack')} disabled={disabled} onPress={putBack} />
  );
}

/** After All on by accident and All off by reflex, Put back would only repeat the accident. */
function FurtherBack({ group: { followsMix, actions: [{ setting }] } }: { group: Group }) {
  const navigation = useNavigation();
  return followsMix && setting && (
    <Button
      variant="link"
      icon="rotate-ccw"
      label={t('control.result.earlier')}
      className="justify-start rounded-none border-b border-line pl-3"
      onPress={() => navigation.navigate('Activity')}
    />
  );
}

function DismissButton() {
  const control = useControl();
  return <IconButton icon="x" label={t('control.result.dismiss')} onPress={() => control.dismissGroup()} />;
}

/** Without the server, the counts are only what was last known. */
function useResultText({ group, verdicts }: BarProps): { text: string; current: boolean } {
  const server = useMachines(state => state.server);
  const counts = useMachines(state => groupResultText(group, state));
  if (server === 'reachable')
    return { text: counts, current: true };
  const known = verdicts.done > 0 ? t('control.result.lastKnown', { counts }) : counts;
  const text = server === 'unreachable' ? `${known} · ${reasonText({ reason: 'network' })}` : known;
  return { text, current: false };
}

function FailedBar({ group, verdicts }: BarProps) {
  const control = useControl();
  const disabled = useServerUnreachable();
  const [listing, setListing] = useState(false);
  const { text } = useResultText({ group, verdicts });
  const { failures } = verdicts;
  const retry = () => control.retryGroup();
  return (
    <View testID="group-result" className={`${FRAME} bg-warn-soft`}>
      <FurtherBack group={group} />
      <Touchable
        aria-label={`${text}. ${t('control.result.details')}`}
        onPress={() => setListing(true)}
        className="min-h-11 flex-row items-center gap-2 pt-2 pl-4"
      >
        <Text variant="label" tone="warn" className="flex-1">{text}</Text>
        <View className="w-11 items-center"><Icon name="chevron-up" tone="warn" /></View>
      </Touchable>
      {/* Retry and Put back do opposite things, so they lie far apart. */}
      <View className="flex-row items-center pl-2">
        {failures.some(({ canRetry }) => canRetry)
          ? <Button variant="link" icon="rotate-cw" label={t('common.retry')} disabled={disabled} onPress={retry} />
          : <WhenBackButtons compact machineIds={onePerMachine(failures).map(({ machineId }) => machineId)} />}
        <View className="flex-1" />
        <PutBackButton group={group} />
        <DismissButton />
      </View>
      {listing && <FailuresSheet group={group} failures={failures} onClose={() => setListing(false)} />}
    </View>
  );
}

function FinishedBar({ group, verdicts }: BarProps) {
  const control = useControl();
  const { text, current } = useResultText({ group, verdicts });
  const green = current && isSuccess(verdicts);
  useEffect(() => {
    const timer = setTimeout(() => control.dismissGroup(), SHOWN_WITHOUT_FAILURES_MS);
    return () => clearTimeout(timer);
  }, [control, group]);
  return (
    <View testID="group-result" className={`${FRAME} bg-raised`}>
      <FurtherBack group={group} />
      <View className={`${ROW} pl-3`}>
        <View testID={green ? 'all-confirmed' : undefined}>
          <Icon name={green ? 'check-circle' : 'info'} tone={green ? 'good' : 'muted'} />
        </View>
        <Text variant="label" className="flex-1 p-2">{text}</Text>
        <PutBackButton group={group} />
        <DismissButton />
      </View>
    </View>
  );
}

function ProgressBar({ group, verdicts: { done } }: BarProps) {
  const { setting, machineIds: { length: total } } = group.actions[0];
  const doing = setting ? settingText(setting, 'waiting') : t('control.result.puttingBack');
  return (
    <View testID="group-result" className={`${FRAME} ${ROW} bg-raised`}>
      <View className="absolute inset-y-0 left-0 bg-accent-soft" style={{ width: `${(done / total) * 100}%` }} />
      <View
        accessible
        role="progressbar"
        aria-label={doing}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        className="flex-1 flex-row flex-wrap items-center gap-x-2 py-1 pl-4"
      >
        <Text variant="label" className="shrink">{doing}</Text>
        <Text variant="name">{t('control.result.progress', { done, total })}</Text>
      </View>
      <PutBackButton group={group} />
      {/* In the cross's place, so that Put back doesn't move from under a finger when the last machine confirms. */}
      <View className="w-11 items-center"><Icon name="loader" tone="muted" /></View>
    </View>
  );
}

function ResultBar({ group }: { group: Group }) {
  const entries = useMachines(state => state.entries);
  const now = useMachines(state => state.now);
  const verdicts = useMemo(() => verdictsOf(group, entries, now), [group, entries, now]);
  if (verdicts.waiting > 0)
    return <ProgressBar group={group} verdicts={verdicts} />;
  const Bar = verdicts.failures.length > 0 ? FailedBar : FinishedBar;
  return <Bar group={group} verdicts={verdicts} />;
}

/**
 * One result for a group action: progress, then a bar that stays longer if anything has failed. It is kept apart from
 * the list's renders, as its words take a pass over all the machines.
 */
export const GroupResult = memo(() => {
  const group = useMachines(state => (state.loaded ? state.group : null));
  return group && <ResultBar key={group.actions[0].id} group={group} />;
});

import type { StripAction } from './mark-strip';
import type { MachineEntry, WhenBack } from '@/stores/machines/machine-entry';
import { t } from '@/lib/i18n';
import { firstMiss, mayAsk, whenBackOf, whenBackOffer } from '@/stores/machines/machine-entry';
import { useControl, useServerUnreachable } from '@/stores/machines/use-machines';
import { useDismiss } from '../hooks/use-dismiss';
import { useWhenBack } from '../hooks/use-when-back';
import { marksText } from '../wording';
import { MarkStrip } from './mark-strip';

/** Whether `MissedMark` draws anything, so that the card makes room for it. */
export function hasMark(entry: MachineEntry): boolean {
  return firstMiss(entry) !== undefined || whenBackOf(entry.confirmed) !== undefined;
}

function WhenBackStrip({ entry, whenBack: { power, canCancel } }: { entry: MachineEntry; whenBack: WhenBack }) {
  const { id: machineId, name } = entry.confirmed;
  const { cancel } = useWhenBack();
  return (
    <MarkStrip
      text={t(`control.whenBack.${power}.short`, { count: 1 })}
      disabled={useServerUnreachable() || !canCancel}
      action={{
        icon: 'x',
        text: t('control.whenBack.cancel'),
        label: t(`control.whenBack.${power}.cancelOn`, { name }),
        run: () => cancel.mutate({ power, machineId }),
      }}
    />
  );
}

/** Retry where that can work, and else to have the server try when the machine is back. */
function useRemedy(entry: MachineEntry): StripAction | undefined {
  const control = useControl();
  const { give } = useWhenBack();
  const { id: machineId, name } = entry.confirmed;
  const marks = Object.values(entry.missed);
  if (marks.some(({ canRetry }) => canRetry)) {
    const run = () => control.retry(marks.map(({ setting }) => ({ machineId, setting })));
    return { icon: 'rotate-cw', text: t('common.retry'), label: t('control.retryOn', { name }), run };
  }
  const power = whenBackOffer(entry);
  return power && {
    icon: 'clock',
    text: t('control.whenBack.retry'),
    label: `${t('control.whenBack.retry')}. ${t(`control.whenBack.${power}.giveOn`, { name })}`,
    run: () => give.mutate({ power, machineIds: [machineId] }),
  };
}

/** One strip for all of a machine's marks, as a card that grew would move the buttons below it. */
function MissStrip({ entry }: { entry: MachineEntry }) {
  const machine = entry.confirmed;
  const marks = Object.values(entry.missed);
  const whenBack = whenBackOf(machine);
  const allowed = marks.filter(({ setting }) => mayAsk(machine, setting));
  const { run, question } = useDismiss(machine.id, allowed);
  return (
    <>
      <MarkStrip
        text={marksText(marks)}
        disabled={useServerUnreachable()}
        action={useRemedy(entry)}
        note={whenBack && t(`control.whenBack.${whenBack.power}.short`, { count: 1 })}
        dismiss={allowed.length > 0 ? { label: t('control.dismissOn', { name: machine.name }), run } : undefined}
      />
      {question}
    </>
  );
}

export function MissedMark({ entry }: { entry: MachineEntry }) {
  const whenBack = whenBackOf(entry.confirmed);
  if (whenBack && Object.keys(entry.missed).every(type => type === 'power'))
    return <WhenBackStrip entry={entry} whenBack={whenBack} />;
  // The key keeps a recycled card from asking about another machine's mark.
  return firstMiss(entry) && <MissStrip key={entry.confirmed.id} entry={entry} />;
}

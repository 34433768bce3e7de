import type { TimerForm } from './hooks/use-timer-form';
import type { SelectionSheetProps } from '@/features/control/selection-sheet-props';
import { Slider } from '@/components/ui/animated-parts';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { OfflineBanner } from '@/features/control/components/offline-banner';
import { tick } from '@/lib/haptics';
import { t } from '@/lib/i18n';
import { PHONE_CLOCK, zoneText } from '@/lib/wall-clock';
import { useControl, useServerUnreachable } from '@/stores/machines/use-machines';
import { KindPicker } from './components/kind-picker';
import { Preview } from './components/preview';
import { EndField, StartField } from './components/time-fields';
import { useTimerForm } from './hooks/use-timer-form';
import { mayBoost, takersOf } from './timer-preview';

function clockNote({ scene: { clock, now }, able }: TimerForm): string | undefined {
  if (clock === PHONE_CLOCK && able.length > 1)
    return t('timer.severalZones');
  const zone = zoneText(clock, now);
  return zone && t('timer.otherZone', { zone });
}

/** `fromDetail` is for one machine's own screen, which shows how it went without the list's result. */
export function TimerSheet(props: SelectionSheetProps & { fromDetail?: boolean }) {
  const { machineIds, onDone, onClose, fromDetail = false } = props;
  const control = useControl();
  const unreachable = useServerUnreachable();
  const form = useTimerForm(machineIds, (takerIds, setting) => {
    control[fromDetail ? 'set' : 'setGroup'](takerIds, setting);
    tick();
    onDone();
  });
  const { scene, able, draft, meant, change } = form;
  const count = (meant ? takersOf(able, meant.timer) : able).length;
  const note = clockNote(form);
  return (
    <Sheet
      fixed
      title={fromDetail ? t('timer.title') : t('timer.titleFor', { count })}
      edited={draft.startTime !== '' || draft.endTime !== ''}
      onClose={onClose}
    >
      <KindPicker
        kinds={able.some(mayBoost) ? ['pause', 'boost', 'off'] : ['pause', 'off']}
        chosen={draft.kind}
        onChoose={kind => change({ kind })}
      />
      {draft.kind === 'pause' && <StartField form={form} />}
      {draft.kind === 'boost' && (
        <Slider label={t('timer.level')} value={draft.level} onRelease={level => change({ level })} />
      )}
      <EndField form={form} />
      {note && <Text variant="note" tone="muted">{note}</Text>}
      {meant && <Preview {...meant} scene={scene} />}
      {unreachable && <OfflineBanner />}
      <Button label={t(`timer.set.${draft.kind}`)} disabled={unreachable || count === 0} onPress={form.submit} />
    </Sheet>
  );
}

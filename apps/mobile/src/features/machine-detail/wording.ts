import type { Status } from '@/features/control/machine-status';
import type { MachineEntry } from '@/stores/machines/machine-entry';
import { followingRun, timerAt } from '@scent/core';
import { isPaused, startText } from '@/features/control/machine-status';
import { t } from '@/lib/i18n';

/** The status with what a card has no room for: a boost's level, and the run after this one or after a pause. */
export function detailedText({ confirmed, open }: MachineEntry, status: Status, now: number): string {
  const isSettled = status.condition === 'online' && Object.keys(open).length === 0;
  const paused = isSettled && isPaused(confirmed, now);
  const boosting = isSettled && status.diffusing && timerAt(confirmed.timer, now)?.kind === 'boost';
  const next = paused || (isSettled && status.diffusing) ? followingRun(confirmed, now) : undefined;
  // That it starts again as the pause ends goes without saying.
  const isNews = next && !(paused && isPaused(confirmed, next.atUtcMs - 1));
  return [
    status.full,
    boosting && t('machine.level', { level: status.level }),
    isNews && t('detail.nextRun', { when: startText(confirmed, next.atUtcMs, now) }),
  ].filter(Boolean).join(' · ');
}

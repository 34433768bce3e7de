import type { Machine } from '@scent/core';
import type { Status } from '@/features/control/machine-status';
import { followingRun, givesScent, timerAt } from '@scent/core';
import { isPaused, startText } from '@/features/control/machine-status';
import { t } from '@/lib/i18n';

/** What lies ahead, which a card has no room for: its timer, a boost's level, and the run after this one or a pause. */
export function outlookText(machine: Machine, status: Status, now: number): string {
  const timer = timerAt(machine.timer, now);
  const hasNext = status.condition === 'online' && (givesScent(machine, now) || isPaused(machine, now));
  const next = hasNext ? followingRun(machine, now) : undefined;
  // That it starts again as a pause ends goes without saying.
  const isNews = next && !isPaused(machine, next.atUtcMs - 1);
  return [
    status.timer,
    timer?.kind === 'boost' && t('machine.level', { level: timer.intensity }),
    isNews && t('detail.nextRun', { when: startText(machine, next.atUtcMs, now) }),
  ].filter(Boolean).join(' · ');
}

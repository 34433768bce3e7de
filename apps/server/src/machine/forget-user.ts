import type { Change } from './change';
import { latestAsks, setLatest } from './asks';
import { revokeAccess } from './guests';
import { remove } from './ownership';

/** An account is being deleted: its machines are removed, and no record goes on naming it. */
export function forgetUser(change: Change, { userId }: { userId: string }): void {
  const { machine } = change;
  if ((machine.ownerId ?? machine.claim.userId) === userId) {
    remove(change);
    machine.claim = { ...machine.claim, userId: '' };
    return;
  }
  revokeAccess(change, { userId });
  machine.taps = machine.taps.filter(tap => tap.userId !== userId);
  machine.unanswered = machine.unanswered.map(sent => (sent.userId === userId ? { ...sent, userId: '' } : sent));
  if (machine.timerSetBy === userId)
    machine.timerSetBy = '';
  for (const ask of latestAsks(machine)) {
    if (ask.from?.userId === userId)
      setLatest(change, { ...ask, from: undefined });
  }
}

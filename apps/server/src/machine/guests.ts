import type { Change } from './change';
import { failCommands } from './open-commands';
import { endOrder, extendOrder } from './orders';
import { noteChanged } from './version';

export function extendAccess(change: Change, extension: { userId: string; endsAt: number }): void {
  extendOrder(change, extension);
  noteChanged(change, ['grant']);
}

/** What the machine has confirmed stays, a timer too. */
export function revokeAccess(change: Change, { userId }: { userId: string }): void {
  failCommands(change, command => command.from?.userId === userId && 'access_expired');
  if (change.machine.latest.power?.whenBack?.userId === userId)
    endOrder(change);
}

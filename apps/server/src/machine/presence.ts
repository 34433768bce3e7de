import type { Change } from './change';
import type { MachineRecord } from './record';
import { HEARTBEAT_MS, MINUTE, OFFLINE_AFTER_MS } from '@scent/core';

/** A server that is killed can't say that its links are gone, so a missed heartbeat says it too. */
export const LINK_LAPSES_MS = HEARTBEAT_MS * 1.5;
const TIME_TO_RECONNECT_MS = 2 * MINUTE;

/** The machine may have been there all along and the server not, so it gets time to come back before any alert. */
export function loseLinkUnseen({ machine, now }: Change): void {
  if (machine.link === null)
    return;
  machine.link = null;
  machine.quietUntil = now + TIME_TO_RECONNECT_MS;
}

export function closeLink({ machine }: Change, { link }: { link: string }): void {
  // The machine may be back on a new link already.
  if (machine.link === link)
    machine.link = null;
}

export function updatePresence(change: Change): void {
  const { machine, now } = change;
  const silentMs = now - machine.lastSeen;
  if (silentMs > LINK_LAPSES_MS)
    loseLinkUnseen(change);
  if (silentMs > OFFLINE_AFTER_MS)
    machine.online = false;
  if (now >= machine.quietUntil)
    machine.quietUntil = 0;
}

export function nextPresenceDue(machine: MachineRecord): number {
  const allowedSilenceMs = machine.link === null ? OFFLINE_AFTER_MS : LINK_LAPSES_MS;
  const lapsesAt = machine.online ? machine.lastSeen + allowedSilenceMs + 1 : Infinity;
  return Math.min(lapsesAt, machine.quietUntil || Infinity);
}

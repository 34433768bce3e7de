import type { MachineSession } from '../../fleet/admission';
import type { Context } from '../../fleet/context';
import type { MachineRecord } from '../machines/machine-record';
import { HEARTBEAT_MS, MINUTE, OFFLINE_AFTER_MS } from '@scent/core';

/** A server that is killed can't say that its links are gone, so a missed heartbeat says it too. */
const LINK_LAPSES_MS = HEARTBEAT_MS * 1.5;
const TIME_TO_RECONNECT_MS = 2 * MINUTE;

export function updatePresence(record: MachineRecord, now: number): void {
  if (now - record.lastSeen > LINK_LAPSES_MS && record.link !== null)
    loseLinkUnseen(record, now);
  if (now - record.lastSeen > OFFLINE_AFTER_MS)
    record.online = false;
  if (now >= record.quietUntil)
    record.quietUntil = 0;
}

/** The machine may have been there all along and the server not, so it gets time to come back before any alert. */
function loseLinkUnseen(record: MachineRecord, now: number): void {
  record.link = null;
  record.quietUntil = now + TIME_TO_RECONNECT_MS;
}

export function nextPresenceEvent(record: MachineRecord): number {
  const silence = record.link === null ? OFFLINE_AFTER_MS : LINK_LAPSES_MS;
  return Math.min(record.online ? record.lastSeen + silence + 1 : Infinity, record.quietUntil || Infinity);
}

export function linkClosed({ fleet }: Context, session: MachineSession): Promise<void> {
  return fleet.change([session.machineId], ({ machines }) => {
    const record = machines.get(session.machineId);
    // The machine may be back on a new link already.
    if (record?.link === session.link)
      record.link = null;
  });
}

/** For when the only server starts, or a backup is restored: no link from before is left. */
export function awaitReconnection(record: MachineRecord, { now }: { now: number }): void {
  if (record.link !== null)
    loseLinkUnseen(record, now);
}

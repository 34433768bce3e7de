import type { BatchItem, Setting } from '@scent/core';
import type { RefusalCode } from '../../base/api-error';
import type { CommandRow } from '../../db/tables';
import type { Access, NoAccess } from '../../sharing/access';
import type { LatestTap, MachineRecord } from '../machines/machine-record';
import type { Turn } from '../machines/turn';
import { ACK_MARGIN_MS, DAY } from '@scent/core';
import { isOutOfOil } from '../oil/oil-ledger';
import { failCommands, openCommand } from './open-commands';

const MAX_TAPS_KEPT = 48;

/** Who tapped, and until when the tap counts. All commands of a batch share it. */
export type Tap = { userId: string; clientId: string | null; clientSeq: number | null; expiresAt: number };

export type Verdict = Pick<CommandRow, 'state'> & { reason: RefusalCode | 'superseded' | null };

const refused = (reason: Verdict['reason']): Verdict => ({ state: 'failed', reason });

function isSameSource(latest: LatestTap, tap: Tap, item: BatchItem): boolean {
  return latest.type === item.type && latest.clientId === tap.clientId && latest.userId === tap.userId;
}

function isOvertaken(record: MachineRecord, tap: Tap, item: BatchItem): boolean {
  const latestSeq = record.taps.find(latest => isSameSource(latest, tap, item))?.clientSeq ?? null;
  return tap.clientId !== null && tap.clientSeq !== null && latestSeq !== null && tap.clientSeq < latestSeq;
}

function machineRefusal(record: MachineRecord, item: BatchItem): Verdict | undefined {
  if (!record.online)
    return refused('offline');
  if (item.type === 'power' && item.payload.power === 'on' && isOutOfOil(record))
    return refused('oil_empty');
}

/** Decides on a command that is new to the server, and opens it if it may go ahead. */
export function acceptCommand(turn: Turn, tap: Tap, { item, access }: { item: BatchItem; access: Access | NoAccess }): Verdict {
  const record = turn.machines.get(item.machineId);
  if (!record)
    return refused('not_found');
  if (typeof access === 'string')
    return refused(access);
  if (item.type === 'schedule' && access.grant?.canEditSchedule === 0)
    return refused('forbidden');
  if (isOvertaken(record, tap, item))
    return refused('superseded');

  let verdict = machineRefusal(record, item);
  if (verdict?.reason === 'offline')
    failCommands(turn, record, older => older.from !== null && older.what.type === item.type && 'superseded');
  if (!verdict) {
    if (tap.expiresAt - turn.now < ACK_MARGIN_MS)
      return refused('expired');
    const accessEndsAt = access.grant?.endsAt ?? Infinity;
    const { seq } = openCommand(turn, record, {
      what: { type: item.type, payload: item.payload } as Setting,
      from: { userId: tap.userId, id: item.id },
      expiresAt: Math.min(tap.expiresAt, accessEndsAt),
      failsAs: accessEndsAt < tap.expiresAt ? 'access_expired' : 'timeout',
    });
    verdict = { state: seq === 0 ? 'queued' : 'sent', reason: null };
  }

  // A refused tap is the latest too: an older one that comes after it must not go ahead.
  const others = record.taps.filter(latest => latest.at > turn.now - DAY && !isSameSource(latest, tap, item));
  const { userId, clientId, clientSeq } = tap;
  others.push({ id: item.id, state: verdict.state, reason: verdict.reason ?? undefined, userId, clientId, clientSeq, type: item.type, at: turn.now });
  record.taps = others.slice(-MAX_TAPS_KEPT);
  if (verdict.state === 'failed')
    turn.tapsEnded.add(record.id);
  return verdict;
}

import type { Outcome, Setting } from '@scent/core';
import type { Change } from './change';
import type { LatestTap, MachineRecord } from './record';
import { ACK_MARGIN_MS, DAY, needsOil } from '@scent/core';
import { isOutOfOil } from './oil';
import { failCommands, openCommand, supersedes } from './open-commands';

const MAX_TAPS_KEPT = 48;

/** Who asked, from which phone, and until when it counts. All commands of a request share it. */
export type Origin = { userId: string; clientId: string | null; clientSeq: number | null; expiresAt: number };

/** A command that is new to the server, from a user who may send it until `accessEndsAt`. */
export type CommandAsked = { id: string; setting: Setting; origin: Origin; accessEndsAt: number };

export type Decision = Pick<Outcome, 'state' | 'reason'>;

export const failed = (reason: string): Decision => ({ state: 'failed', reason });

function isSameSource(latest: LatestTap, { setting, origin }: CommandAsked): boolean {
  return latest.type === setting.type && latest.clientId === origin.clientId && latest.userId === origin.userId;
}

function isOvertaken(machine: MachineRecord, asked: CommandAsked): boolean {
  const { clientId, clientSeq } = asked.origin;
  const latestSeq = machine.taps.find(latest => isSameSource(latest, asked))?.clientSeq ?? null;
  return clientId !== null && clientSeq !== null && latestSeq !== null && clientSeq < latestSeq;
}

function decide(change: Change, { id, setting, origin, accessEndsAt }: CommandAsked): Decision {
  const { machine, now } = change;
  if (!machine.online) {
    failCommands(change, older => older.from !== null && supersedes(setting.type, older.what.type) && 'superseded');
    return failed('offline');
  }
  if (needsOil(setting) && isOutOfOil(machine))
    return failed('oil_empty');
  if (origin.expiresAt - now < ACK_MARGIN_MS)
    return failed('expired');

  const { seq } = openCommand(change, {
    what: setting,
    from: { userId: origin.userId, id },
    expiresAt: Math.min(origin.expiresAt, accessEndsAt),
    failsAs: accessEndsAt < origin.expiresAt ? 'access_expired' : 'timeout',
  });
  return { state: seq === 0 ? 'queued' : 'sent' };
}

function rememberTap({ machine, now }: Change, asked: CommandAsked, { state, reason }: Decision): void {
  const { userId, clientId, clientSeq } = asked.origin;
  const taps = machine.taps.filter(latest => latest.at > now - DAY && !isSameSource(latest, asked));
  taps.push({ id: asked.id, state, reason, userId, clientId, clientSeq, type: asked.setting.type, at: now });
  machine.taps = taps.slice(-MAX_TAPS_KEPT);
}

/** Decides on a command, and opens it if it may go ahead. */
export function takeCommand(change: Change, asked: CommandAsked): Decision {
  if (isOvertaken(change.machine, asked))
    return failed('superseded');
  const decision = decide(change, asked);
  // A refused tap is the latest too: an older one that comes after it must not go ahead. An expired one may come again.
  if (decision.reason !== 'expired')
    rememberTap(change, asked, decision);
  return decision;
}

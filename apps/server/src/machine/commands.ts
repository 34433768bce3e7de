import type { CommandResult, Result, Setting } from '@scent/core';
import type { Change } from './change';
import type { Ask, LatestTap, MachineRecord } from './record';
import { ACK_MARGIN_MS, DAY, needsOil } from '@scent/core';
import { miss, openAsk, resultOf, valueBefore } from './latest';
import { isOutOfOil } from './oil';
import { failCommands, openCommand } from './open-commands';

const MAX_TAPS_KEPT = 48;

/** Who asked, from which phone, and until when it counts. All commands of a request share it. */
export type Origin = { userId: string; clientId: string | null; clientSeq: number | null; expiresAt: number };

/** A command that is new to the server, from a user who may send it until `accessEndsAt`. */
export type CommandAsked = {
  id: string;
  actionId: string;
  setting: Setting;
  origin: Origin;
  accessEndsAt: number;
  /** For a new try of an action: what the machine had before the first. */
  firstBefore?: CommandResult['before'];
};

export type Decision = CommandResult & { result?: Result };

export const failed = (reason: string): Decision => ({ state: 'failed', reason });

function isSameSource(latest: LatestTap, { setting, origin }: CommandAsked): boolean {
  return latest.type === setting.type && latest.clientId === origin.clientId && latest.userId === origin.userId;
}

function isOvertaken(machine: MachineRecord, asked: CommandAsked): boolean {
  const { clientId, clientSeq } = asked.origin;
  const latestSeq = machine.taps.find(latest => isSameSource(latest, asked))?.clientSeq ?? null;
  return clientId !== null && clientSeq !== null && latestSeq !== null && clientSeq < latestSeq;
}

/** What the machine's own state has against it. */
function obstacleTo(machine: MachineRecord, setting: Setting): 'offline' | 'oil_empty' | undefined {
  if (!machine.online)
    return 'offline';
  return needsOil(setting) && isOutOfOil(machine) ? 'oil_empty' : undefined;
}

function open(change: Change, { id, setting, origin, accessEndsAt }: CommandAsked, { actionId, order }: Ask): Decision {
  const { seq } = openCommand(change, {
    what: setting,
    from: { userId: origin.userId, id },
    key: { actionId, order },
    expiresAt: Math.min(origin.expiresAt, accessEndsAt),
    failsAs: accessEndsAt < origin.expiresAt ? 'access_expired' : 'timeout',
  });
  if (setting.type === 'power' && setting.payload.power === 'on')
    change.machine.offOrder = null;
  return { state: seq === 0 ? 'queued' : 'sent' };
}

function refuse(change: Change, ask: Ask, reason: 'offline' | 'oil_empty'): Decision {
  // They could otherwise be carried out if the machine came back, after the user was told that it is offline.
  if (reason === 'offline')
    failCommands(change, older => older.from !== null && older.what.type === ask.setting.type && 'superseded');
  miss(change, ask, { state: 'failed', reason });
  return failed(reason);
}

function rememberTap({ machine, now }: Change, asked: CommandAsked, { state, reason }: Decision): void {
  const { userId, clientId, clientSeq } = asked.origin;
  const taps = machine.taps.filter(latest => latest.at > now - DAY && !isSameSource(latest, asked));
  taps.push({ id: asked.id, state, reason, userId, clientId, clientSeq, type: asked.setting.type, at: now });
  machine.taps = taps.slice(-MAX_TAPS_KEPT);
}

/** Decides on a command, and opens it if it may go ahead. */
export function takeCommand(change: Change, asked: CommandAsked): Decision {
  const { machine, now } = change;
  const { id, actionId, setting, origin: { userId, clientId, expiresAt } } = asked;
  if (isOvertaken(machine, asked))
    return failed('superseded');
  if (expiresAt - now < ACK_MARGIN_MS)
    return failed('expired');

  const before = asked.firstBefore === undefined ? valueBefore(machine, setting.type) : asked.firstBefore;
  const ask = openAsk(change, { setting, source: 'user', actionId, from: { userId, id, clientId, before } });
  const obstacle = obstacleTo(machine, setting);
  const { state, reason } = obstacle ? refuse(change, ask, obstacle) : open(change, asked, ask);
  // A refused tap is the latest too: an older one that comes after it must not go ahead.
  rememberTap(change, asked, { state, reason });
  return { state, reason, order: ask.order, before, result: resultOf(machine.latest[setting.type] ?? ask) };
}

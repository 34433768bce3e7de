import type { AskResult, CommandResult, Outcome, Reason, Setting } from '@scent/core';
import type { Change } from './change';
import type { Ask, LatestTap, MachineRecord, Order } from './record';
import { ACK_MARGIN_MS, DAY, endOf, needsOil, sameSetting, supports } from '@scent/core';
import { miss, noteProgress, openAsk, wanted } from './asks';
import { isOutOfOil } from './oil';
import { failCommands, openCommand } from './open-commands';
import { endOrderAgainst, restoreOrder } from './orders';

const MAX_TAPS_KEPT = 48;

type Before = NonNullable<CommandResult['before']> | null;

/** Who asked, from which phone, and until when it counts. All commands of a request share it. */
export type Origin = { userId: string; clientId: string | null; clientSeq: number | null; expiresAt: number };

/** A command that is new to the server, from a user who may send it until `accessEndsAt`. */
export type CommandAsked = {
  id: string;
  /** The action of the request itself, under which the command is stored. */
  actionId: string;
  setting: Setting;
  origin: Origin;
  accessEndsAt: number;
  /** The `order` of the ask that this one was made from. */
  basedOn?: number;
  /** It is a new try of the machine's latest ask, which stays in its own action. */
  joins?: { actionId: string; before: Before };
  /** The order that stood before the action which this puts back. */
  restores?: Order;
};

/** How the command stands and, unless it was turned away, the ask that it made. */
export type Decision = {
  state: Outcome['state'];
  reason?: Reason;
  ask?: { order: number; result: AskResult; before: Before; beforeOrder: Order | undefined };
};

export const failed = (reason: Reason): Decision => ({ state: 'failed', reason });

function isSameSource(latest: LatestTap, { setting, origin }: CommandAsked): boolean {
  return latest.type === setting.type && latest.clientId === origin.clientId && latest.userId === origin.userId;
}

function isOvertaken(machine: MachineRecord, asked: CommandAsked): boolean {
  const { clientId, clientSeq } = asked.origin;
  const latestSeq = machine.taps.find(latest => isSameSource(latest, asked))?.clientSeq ?? null;
  return clientId !== null && clientSeq !== null && latestSeq !== null && clientSeq < latestSeq;
}

/** It would overwrite something that its sender hasn't seen. A phone knows its own asks, heard back or not. */
function isOutdated({ latest }: MachineRecord, { setting, origin, basedOn = Infinity }: CommandAsked): boolean {
  const ask = latest[setting.type];
  const { userId, clientId } = origin;
  const isOwn = clientId !== null && ask?.from?.clientId === clientId && ask.from.userId === userId;
  return ask !== undefined && ask.order > basedOn && !isOwn && !sameSetting(ask.setting, setting);
}

/** Why the command asks nothing of the machine. These leave no mark, and end none. */
function reasonToTurnAway({ machine, now }: Change, asked: CommandAsked): Reason | undefined {
  if (isOvertaken(machine, asked))
    return 'superseded';
  if (asked.origin.expiresAt - now < ACK_MARGIN_MS)
    return 'expired';
  if (!supports(machine, asked.setting.type))
    return 'unsupported';
  if (endOf(asked.setting) <= now)
    return 'ended';
  return isOutdated(machine, asked) ? 'outdated' : undefined;
}

/** What the machine's own state has against it. */
function obstacleTo(machine: MachineRecord, setting: Setting): 'offline' | 'oil_empty' | undefined {
  if (!machine.online)
    return 'offline';
  return needsOil(setting) && isOutOfOil(machine) ? 'oil_empty' : undefined;
}

function open(change: Change, { id, actionId, setting, origin, accessEndsAt }: CommandAsked, ask: Ask): Decision {
  const { seq } = openCommand(change, {
    what: setting,
    from: { userId: origin.userId, id, actionId },
    ask: { actionId: ask.actionId, order: ask.order },
    expiresAt: Math.min(origin.expiresAt, accessEndsAt),
    failsAs: accessEndsAt < origin.expiresAt ? 'access_expired' : 'timeout',
  });
  return { state: seq === 0 ? 'queued' : 'sent' };
}

function refuse(change: Change, ask: Ask, reason: 'offline' | 'oil_empty'): Decision {
  // They could otherwise be carried out if the machine came back, after the user was told that it is offline.
  if (reason === 'offline')
    failCommands(change, older => older.what.type === ask.setting.type && 'superseded');
  miss(change, ask, { result: 'failed', reason });
  return failed(reason);
}

function rememberTap({ machine, now }: Change, asked: CommandAsked, { state, reason }: Decision): void {
  const { userId, clientId, clientSeq } = asked.origin;
  const taps = machine.taps.filter(latest => latest.at > now - DAY && !isSameSource(latest, asked));
  taps.push({ id: asked.id, state, reason, userId, clientId, clientSeq, type: asked.setting.type, at: now });
  machine.taps = taps.slice(-MAX_TAPS_KEPT);
}

/** Only a try that follows a miss is a Retry. The second of a double tap is not. */
function noteNewTry(change: Change, { actionId, order, from }: Ask, previous: Ask | undefined): void {
  const wasMissed = previous?.result === 'failed' || previous?.result === 'unconfirmed';
  const retry = wasMissed && { at: order, retriedBy: from?.userId, retriedAt: change.now };
  noteProgress(change, [actionId], { result: 'waiting', missReason: null, ...retry });
}

/** Decides on a command, and opens it if it may go ahead. */
export function takeCommand(change: Change, asked: CommandAsked): Decision {
  const { machine, now } = change;
  const { id, setting, joins, restores, origin: { userId, clientId } } = asked;
  const turnedAway = reasonToTurnAway(change, asked);
  if (turnedAway)
    return failed(turnedAway);

  const previous = machine.latest[setting.type];
  const { actionId } = joins ?? asked;
  const before = joins ? joins.before : wanted(machine, setting.type, now).payload;
  const ask = openAsk(change, { setting, actionId, from: { userId, id, clientId, before } });
  if (joins)
    noteNewTry(change, ask, previous);
  const obstacle = obstacleTo(machine, setting);
  const decision = obstacle ? refuse(change, ask, obstacle) : open(change, asked, ask);
  endOrderAgainst(change, setting);
  if (restores)
    restoreOrder(change, restores);
  // A refused tap is the latest too: an older one that comes after it must not go ahead.
  rememberTap(change, asked, decision);
  const result = obstacle ? 'failed' : 'waiting';
  return { ask: { order: ask.order, result, before, beforeOrder: previous?.whenBack }, ...decision };
}

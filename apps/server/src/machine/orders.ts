import type { Power, Setting } from '@scent/core';
import type { Change } from './change';
import type { Ask, MachineRecord, Order } from './record';
import { COMMAND_LIFETIME_MS, DAY, HOUR, needsOil, powerOf, remainingMl } from '@scent/core';
import { noteProgress, setLatest } from './asks';
import { Refusal } from './change';
import { isMiss } from './misses';
import { failCommands, openCommand } from './open-commands';

// "Switch off when it's back" and "Switch on when it's back": a missed ask that the server keeps trying.

const LASTS_MS: Record<Power, number> = { off: 7 * DAY, on: 12 * HOUR };

function powerAsk({ latest }: MachineRecord, power: Power): Ask | undefined {
  return powerOf(latest.power?.setting) === power ? latest.power : undefined;
}

export function orderFor(machine: MachineRecord, power: Power): Order | undefined {
  return powerAsk(machine, power)?.whenBack;
}

export function powerIsOpen(machine: MachineRecord): boolean {
  return machine.open.some(command => command.what.type === 'power');
}

function lacksOil({ oil, fault }: MachineRecord, { setting }: Ask): boolean {
  return needsOil(setting) && (remainingMl(oil) === 0 || fault === 'oil_empty');
}

/** Sends an ordinary command for an ask on the server's own account, at most one in a command's lifetime. */
export function tryAgain(change: Change, { setting, actionId, order, whenBack }: Ask): void {
  const { machine, now } = change;
  if (powerIsOpen(machine) || now < machine.nextTryAt)
    return;
  machine.nextTryAt = now + COMMAND_LIFETIME_MS;
  const expiresAt = Math.min(machine.nextTryAt, whenBack?.until ?? Infinity);
  openCommand(change, { what: setting, from: null, ask: { actionId, order }, expiresAt, failsAs: 'timeout' });
}

function placeOrder(change: Change, ask: Ask, whenBack: Order): void {
  setLatest(change, { ...ask, whenBack });
  noteProgress(change, [ask.actionId], { orderedBy: whenBack.userId, orderedAt: whenBack.givenAt });
}

type Giver = { power: Power; userId: string; accessEndsAt: number };

/** An order that stands already is taken over by the owner alone, so that a guest can't come to cancel it. */
export function giveOrder(change: Change, { power, userId, accessEndsAt }: Giver): Refusal | undefined {
  const { machine, now } = change;
  const ask = powerAsk(machine, power);
  if (!ask || !(ask.whenBack || isMiss(machine, ask)))
    return new Refusal(`no_missed_${power}`);
  if (lacksOil(machine, ask))
    return new Refusal('oil_empty');
  if (!ask.whenBack || (userId === machine.ownerId && ask.whenBack.userId !== userId))
    placeOrder(change, ask, { userId, givenAt: now, until: Math.min(now + LASTS_MS[power], accessEndsAt) });
}

function holdsScentBack(setting: Setting): boolean {
  return setting.type === 'timer' && setting.payload.timer !== null && setting.payload.timer.kind !== 'boost';
}

/** For Put back, which has just asked for the order's value again. */
export function restoreOrder(change: Change, order: Order): void {
  const { machine, now } = change;
  const { power: ask, timer } = machine.latest;
  const heldBackSince = timer && timer.order > order.givenAt && holdsScentBack(timer.setting);
  if (ask && !ask.whenBack && now < order.until && !(heldBackSince && powerAsk(machine, 'on')))
    placeOrder(change, ask, order);
}

export function mayCancelOrder({ latest, ownerId }: MachineRecord, userId: string): boolean {
  return userId === ownerId || userId === latest.power?.whenBack?.userId;
}

export function endOrder(change: Change): void {
  const ask = change.machine.latest.power;
  if (!ask?.whenBack)
    return;
  setLatest(change, { ...ask, whenBack: undefined });
  failCommands(change, ({ what, from }) => what.type === 'power' && from === null && 'timeout');
}

/** Whoever asks for a pause or a switch-off doesn't want the machine started behind their back. */
export function endOrderAgainst(change: Change, asked: Setting): void {
  if (holdsScentBack(asked) && orderFor(change.machine, 'on'))
    endOrder(change);
}

export function cancelOrder(change: Change, { power, userId }: Omit<Giver, 'accessEndsAt'>): Refusal | undefined {
  if (!orderFor(change.machine, power))
    return;
  if (!mayCancelOrder(change.machine, userId))
    return new Refusal('forbidden');
  endOrder(change);
}

/** A guest's order lasts as long as their access allows. */
export function extendOrder(change: Change, { userId, endsAt }: { userId: string; endsAt: number }): void {
  const ask = change.machine.latest.power;
  if (ask?.whenBack?.userId !== userId)
    return;
  const lastsMs = LASTS_MS[powerAsk(change.machine, 'on') ? 'on' : 'off'];
  setLatest(change, { ...ask, whenBack: { ...ask.whenBack, until: Math.min(ask.whenBack.givenAt + lastsMs, endsAt) } });
}

export function keepOrder(change: Change): void {
  const { machine, now } = change;
  const ask = machine.latest.power;
  if (!ask?.whenBack)
    return;
  if (now >= ask.whenBack.until || lacksOil(machine, ask))
    endOrder(change);
  else if (machine.link !== null)
    tryAgain(change, ask);
}

export function nextOrderDue(machine: MachineRecord): number {
  const order = machine.latest.power?.whenBack;
  if (!order)
    return Infinity;
  const waitsForNextTry = machine.link !== null && !powerIsOpen(machine);
  return Math.min(order.until, waitsForNextTry ? machine.nextTryAt : Infinity);
}

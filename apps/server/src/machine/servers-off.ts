import type { Change } from './change';
import type { Ask, MachineRecord } from './record';
import { COMMAND_LIFETIME_MS, DAY } from '@scent/core';
import { Refusal } from './change';
import { newDeedId, noteDeed } from './deeds';
import { openAsk, restsAt } from './latest';
import { missedOff } from './misses';
import { failCommands, openCommand } from './open-commands';

// The Offs that the server sends by itself: for an empty bottle, and for "Switch off when it's back".

const ORDER_LASTS_MS = 7 * DAY;
const OFF = { type: 'power', payload: { power: 'off' } } as const;

type Cause = 'oil_empty' | 'order';

function powerIsOpen(machine: MachineRecord): boolean {
  return machine.open.some(command => command.what.type === 'power');
}

function askOff(change: Change, cause: Cause): Ask {
  const ask = openAsk(change, { setting: OFF, source: 'server', actionId: newDeedId(change, cause) });
  const { actionId, order } = ask;
  noteDeed(change, { actionId, order, setting: OFF, source: 'server', cause, result: 'waiting' });
  return ask;
}

/** Sends an ordinary Off, at most one in its lifetime. Until one is confirmed, they all are one ask. */
export function switchOff(change: Change, cause: Cause): void {
  const { machine, now } = change;
  const previous = machine.latest.power;
  const wasServers = previous?.source === 'server';
  if (powerIsOpen(machine) || (wasServers && now < machine.nextOffAt))
    return;
  const { actionId, order } = wasServers && previous.state !== 'confirmed' ? previous : askOff(change, cause);
  machine.nextOffAt = now + COMMAND_LIFETIME_MS;
  const expiresAt = Math.min(machine.nextOffAt, cause === 'order' ? machine.offOrder!.until : Infinity);
  openCommand(change, { what: OFF, from: null, key: { actionId, order }, expiresAt, failsAs: 'timeout' });
}

type Giver = { userId: string; accessEndsAt: number };

/** An order that stands already is taken over by the owner alone, so that a guest can't come to cancel it. */
export function giveOrder({ machine, now }: Change, { userId, accessEndsAt }: Giver): Refusal | undefined {
  if (!machine.offOrder && !missedOff(machine))
    return new Refusal('no_missed_off');
  if (!machine.offOrder || (userId === machine.ownerId && machine.offOrder.userId !== userId))
    machine.offOrder = { userId, givenAt: now, until: Math.min(now + ORDER_LASTS_MS, accessEndsAt) };
}

export function mayCancelOrder({ offOrder, ownerId }: MachineRecord, userId: string): boolean {
  return userId === ownerId || userId === offOrder?.userId;
}

export function endOrder(change: Change): void {
  if (!change.machine.offOrder)
    return;
  change.machine.offOrder = null;
  failCommands(change, ({ what, from }) => what.type === 'power' && from === null && 'timeout');
}

export function cancelOrder(change: Change, { userId }: { userId: string }): Refusal | undefined {
  if (change.machine.offOrder && !mayCancelOrder(change.machine, userId))
    return new Refusal('forbidden');
  endOrder(change);
}

export function extendAccess({ machine }: Change, { userId, endsAt }: { userId: string; endsAt: number }): void {
  const order = machine.offOrder;
  if (order?.userId === userId)
    machine.offOrder = { ...order, until: Math.min(order.givenAt + ORDER_LASTS_MS, endsAt) };
}

export function revokeAccess(change: Change, { userId }: { userId: string }): void {
  failCommands(change, command => command.from?.userId === userId && 'access_expired');
  if (change.machine.offOrder?.userId === userId)
    endOrder(change);
}

/** For a new report. An order ends once the machine has reported off. */
export function fulfilOrder(change: Change): void {
  if (restsAt(change.machine, OFF))
    endOrder(change);
}

export function keepOrder(change: Change): void {
  const { machine, now } = change;
  if (machine.offOrder && now >= machine.offOrder.until)
    endOrder(change);
  if (machine.offOrder && machine.link !== null)
    switchOff(change, 'order');
}

export function nextOrderDue(machine: MachineRecord): number {
  if (!machine.offOrder)
    return Infinity;
  const waitsForNextOff = machine.link !== null && !powerIsOpen(machine);
  return Math.min(machine.offOrder.until, waitsForNextOff ? machine.nextOffAt : Infinity);
}

import type { Setting } from '@scent/core';
import type { SimMachine } from '../sim-machine';
import type { Findings, Spot } from './evidence';
import type { Wanted } from './wanted';
import { COMMAND_LIFETIME_MS, endOf, sameSetting, SECOND } from '@scent/core';
import { OFF } from '../cases';
import {
  asksOf,
  has,
  isSwitchOff,
  rowOf,
  statesDuring,
  switchOffMayFall,
  tapsOn,
  TYPES,
  whenServerReached,
} from './evidence';

// Promise 12, once all links are back: a phone has a mark for just those changes that never took effect.

type Owed = { machine: SimMachine; setting: Setting; at: number };

/** An earlier command that is carried out late must not be taken to have left the machine as it was. */
function lastChangeByOthers(machine: SimMachine, owed: Setting, since: number): number {
  const others = machine.carriedOut.filter(({ command }) => (
    command.type === owed.type && !sameSetting(command as Setting, owed)
  ));
  return Math.max(since, ...others.map(({ at }) => at + 1));
}

function wasEverAt(machine: SimMachine, setting: Setting, since: number): boolean {
  const states = [machine.timeline, machine.reported].flatMap(timeline => statesDuring(timeline, since, Infinity));
  return states.some(state => has(state, setting));
}

/** A missed timer is marked until its end, and a missed ending of one until the machine's own has run out. */
function hasRunOut(findings: Findings, { machine, setting, at }: Owed): boolean {
  const endsOne = setting.type === 'timer' && !setting.payload.timer;
  const held = endsOne ? statesDuring(machine.reported, at, Infinity) : [];
  const ends = [setting, ...held.map(({ timer }): Setting => ({ type: 'timer', payload: { timer } }))].map(endOf);
  return whenServerReached(findings, Math.min(...ends), at) <= findings.world.clock.now();
}

/** It is owed no more: it has run out, or a switch-off has taken its place. */
function hasLapsed(findings: Findings, owed: Owed): boolean {
  const span = { from: owed.at, until: findings.world.clock.now() };
  const isOn = owed.setting.type === 'power' && !sameSetting(owed.setting, OFF);
  return hasRunOut(findings, owed) || (isOn && switchOffMayFall(findings, owed.machine, span));
}

/** At its time, a switch-off that the machine never got is a missed Off, unless the power has been asked since. */
function missedSwitchOff(findings: Findings, { machine, type }: Spot): Setting | undefined {
  const ask = asksOf(findings, machine, 'timer').at(-1);
  if (type !== 'power' || !ask || !isSwitchOff(ask.setting) || ask.reason === 'access_expired')
    return;
  const offAt = endOf(ask.setting);
  // It is missed only once its command has ended, and the clock may have been set back by then.
  const dueAt = whenServerReached(findings, offAt, ask.settledAt);
  const isMissed = dueAt + SECOND < findings.world.clock.now() && !wasEverAt(machine, ask.setting, 0);
  const askedAnew = asksOf(findings, machine, type).some(({ source, order }) => source !== 'server' && order >= offAt);
  const dismissed = findings.dismissals.some(each => each.machine === machine && each.at >= ask.createdAt);
  const wasOff = wasEverAt(machine, OFF, Math.min(dueAt, ask.createdAt + COMMAND_LIFETIME_MS));
  return isMissed && !askedAnew && !dismissed && !wasOff ? OFF : undefined;
}

/** The latest thing that the server took up, if the machine has never been in that state since. */
function owedByServer(findings: Findings, { machine, type }: Spot): Setting | undefined {
  const ask = asksOf(findings, machine, type).findLast(({ source }) => source === 'user');
  if (!ask || ask.reason === 'access_expired' || hasLapsed(findings, { ...ask, machine, at: ask.createdAt }))
    return;
  const dismissed = findings.dismissals.some(each => each.machine === machine && each.order === ask.order);
  // A report can take a while, so the server may hear after the ask that the machine was in that state.
  const since = lastChangeByOthers(machine, ask.setting, ask.createdAt);
  const heard = machine.reported.filter(({ at }) => at >= since);
  const states = [...statesDuring(machine.timeline, since, Infinity), ...heard];
  return dismissed || states.some(state => has(state, ask.setting)) ? undefined : ask.setting;
}

/** The phone's last tap, if it never reached the server and nothing has put an end to it. */
function owedByPhone(findings: Findings, spot: Spot): Setting | undefined {
  const { machine, type } = spot;
  const own = tapsOn(findings, spot);
  const tap = own.at(-1);
  if (!tap || tap.dismissed || rowOf(findings, tap) || hasLapsed(findings, tap))
    return;
  const unsentOffFellDue = type === 'power' && tapsOn(findings, { ...spot, type: 'timer' }).some(timer => (
    isSwitchOff(timer.setting) && !rowOf(findings, timer) && hasRunOut(findings, timer)
  ));
  const askedAnew = asksOf(findings, machine, type)
    .some(({ id, order }) => order > tap.knewOrder && !own.some(earlier => earlier.id === id));
  const tookEffect = wasEverAt(machine, tap.setting, lastChangeByOthers(machine, tap.setting, tap.at));
  return unsentOffFellDue || askedAnew || tookEffect ? undefined : tap.setting;
}

function checkMark(findings: Findings, spot: Spot): boolean {
  const { phone, machine, type } = spot;
  const entry = phone.entry(machine);
  const mark = entry?.missed[type];
  const own = owedByPhone(findings, spot);
  const servers = owedByServer(findings, spot) ?? missedSwitchOff(findings, spot);
  const marks = (owed: Setting | undefined) => !owed || (mark !== undefined && sameSetting(mark.setting, owed));
  const ownMarkCovers = mark !== undefined && mark.at === undefined;
  findings.expect(12, !entry || marks(own), 'a tap that never reached the server is not marked');
  findings.expect(12, !entry || marks(servers) || ownMarkCovers, 'a change that never took effect is not marked');
  const isNeedless = mark !== undefined && machine.isThere && has(machine.flash, mark.setting);
  findings.expect(12, !isNeedless, 'a mark stays on a machine that is as asked');
  return mark !== undefined;
}

function checkOrder({ world, expect }: Findings, wanted: Wanted): void {
  const order = wanted.orderAt(world.clock.now());
  expect(12, !order?.sure || !wanted.machine.isThere, 'a machine came back, and was not switched as ordered');
  const { offWhenBack, onWhenBack } = world.phones[0]!.entry(wanted.machine)!.confirmed;
  const isShown = (order && sameSetting(order.setting, OFF) ? offWhenBack : onWhenBack) !== null;
  expect(12, order ? isShown || !order.sure : !offWhenBack && !onWhenBack, 'an order was lost, or outlasted its end');
}

export function checkMarks(findings: Findings, wanteds: Wanted[]): Record<string, number> {
  const { phones, machines } = findings.world;
  const spots = phones.flatMap(phone => machines.flatMap(machine => TYPES.map(type => ({ phone, machine, type }))));
  wanteds.filter(({ type }) => type === 'power').forEach(power => checkOrder(findings, power));
  return { 'marks left': spots.filter(spot => checkMark(findings, spot)).length, 'orders': findings.orders.length };
}

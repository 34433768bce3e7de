import type { Setting, SettingType } from '@scent/core';
import type { SimMachine } from '../sim-machine';
import type { SimPhone } from '../sim-phone';
import type { Findings } from './evidence';
import { sameSetting } from '@scent/core';
import { asksOf, has, rowOf, statesDuring } from './evidence';

// Promise 12, once all links are back: a phone has a mark for just those changes that never took effect.

const TYPES: SettingType[] = ['power', 'intensity'];
const OFF: Setting = { type: 'power', payload: { power: 'off' } };

/** An earlier command that is carried out late must not be taken to have left the machine as it was. */
function lastChangeByOthers(machine: SimMachine, owed: Setting, since: number): number {
  const others = machine.carriedOut.filter(({ command }) => (
    command.type === owed.type && !sameSetting(command as Setting, owed)
  ));
  return Math.max(since, ...others.map(({ at }) => at + 1));
}

/** The latest thing that the server took up, if the machine has never been in that state since. */
function owedByServer(findings: Findings, machine: SimMachine, type: SettingType): Setting | undefined {
  const ask = asksOf(findings, machine, type).findLast(({ source }) => source !== 'machine');
  if (!ask || ask.reason === 'access_expired')
    return;
  const dismissed = findings.dismissals.some(each => each.machine === machine && each.order === ask.order);
  // A report can take a while, so the server may hear after the ask that the machine was in that state.
  const since = lastChangeByOthers(machine, ask.setting, ask.createdAt);
  const heard = machine.reported.filter(({ at }) => at >= since);
  const states = [...statesDuring(machine.timeline, since, Infinity), ...heard];
  return dismissed || states.some(state => has(state, ask.setting)) ? undefined : ask.setting;
}

/** The phone's last tap, if it never reached the server and nothing has put an end to it. */
function owedByPhone(findings: Findings, { phone, machine, type }: Spot): Setting | undefined {
  const own = findings.taps.filter(each => each.phone === phone && each.machine === machine);
  const tap = own.findLast(({ setting }) => setting.type === type);
  if (!tap || tap.dismissed || rowOf(findings, tap))
    return;
  const askedAnew = asksOf(findings, machine, type)
    .some(({ id, order }) => order > tap.knewOrder && !own.some(earlier => earlier.id === id));
  const since = lastChangeByOthers(machine, tap.setting, tap.at);
  const states = [machine.timeline, machine.reported].flatMap(timeline => statesDuring(timeline, since, Infinity));
  return askedAnew || states.some(state => has(state, tap.setting)) ? undefined : tap.setting;
}

type Spot = { phone: SimPhone; machine: SimMachine; type: SettingType };

function checkMark(findings: Findings, spot: Spot): boolean {
  const { phone, machine, type } = spot;
  const entry = phone.entry(machine);
  const mark = entry?.missed[type];
  const [own, servers] = [owedByPhone(findings, spot), owedByServer(findings, machine, type)];
  const marks = (owed: Setting | undefined) => !owed || (mark !== undefined && sameSetting(mark.setting, owed));
  const ownMarkCovers = mark !== undefined && mark.at === undefined;
  findings.expect(12, !entry || marks(own), 'a tap that never reached the server is not marked');
  findings.expect(12, !entry || marks(servers) || ownMarkCovers, 'a change that never took effect is not marked');
  findings.expect(12, !mark || !has(machine.flash, mark.setting), 'a mark stays on a machine that is as asked');
  return mark !== undefined;
}

function checkOrders(findings: Findings): void {
  for (const { machine, userId, at } of findings.orders) {
    const wasOff = statesDuring(machine.timeline, at, Infinity).some(state => has(state, OFF))
      || machine.reported.some(report => report.at >= at && has(report, OFF));
    const switchedOn = asksOf(findings, machine, 'power').some(ask => (
      ask.source === 'user' && ask.createdAt >= at && !sameSetting(ask.setting, OFF) && ask.reason !== 'offline'
    ));
    const lostAccess = userId !== 'owner' && findings.revokedAt < Infinity;
    findings.expect(12, wasOff || switchedOn || lostAccess, 'a machine came back, and was not switched off as ordered');
  }
}

export function checkMarks(findings: Findings): Record<string, number> {
  const { phones, machines } = findings.world;
  const spots = phones.flatMap(phone => machines.flatMap(machine => TYPES.map(type => ({ phone, machine, type }))));
  checkOrders(findings);
  return { 'marks left': spots.filter(spot => checkMark(findings, spot)).length, 'orders': findings.orders.length };
}

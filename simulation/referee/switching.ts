import type { SimMachine } from '../sim-machine';
import type { Findings, Tap } from './evidence';
import type { StoredCommand } from './server-records';
import type { Wanted } from './wanted';
import { COMMAND_LIFETIME_MS, endOf, isPutBackSkip, isSettingType, isSettled, sameSetting, SECOND } from '@scent/core';
import { LINK_LAPSES_MS } from '../../apps/server/src/machine/presence';
import { CLEAR_DELAY_MS } from '../hop';
import { carriedOutAt, rowOf, tapOf, wasPressed } from './evidence';
import { isOnLane } from './troubles';

// The promises about what machines and records do.

/** Links that are back this soon after a tap leave time for a repeat on each hop. */
const IN_TIME_MS = 4 * SECOND;

/** An order's command lives as long as any other, so the order may have ended a little earlier. */
function wasOrdered({ orders }: Findings, power: Wanted, { command, at }: SimMachine['carriedOut'][number]): boolean {
  const since = at - COMMAND_LIFETIME_MS;
  const changes = [...orders.map(order => order.at), ...power.wants.map(({ createdAt }) => createdAt)];
  return [since, ...changes.filter(time => since <= time && time <= at)].some((time) => {
    const order = power.orderAt(time);
    return order && command.type === 'power' && sameSetting(order.setting, command);
  });
}

function checkMachine(findings: Findings, power: Wanted): void {
  const { world, tapByWireId, expect } = findings;
  const { machine } = power;
  const latest = new Map<string, number>();
  for (const { command, at } of machine.carriedOut) {
    if (!isSettingType(command.type))
      continue;
    expect(5, command.seq > (latest.get(command.type) ?? -1), 'a machine carried out a command after a later one');
    latest.set(command.type, command.seq);

    const tap = tapByWireId.get(command.id);
    const isAllowed = tap ? tap.allowed : wasOrdered(findings, power, { command, at });
    expect(10, isAllowed, 'a machine carried out what nobody with access asked for');
    if (!tap)
      continue;
    expect(4, at <= tap.at + COMMAND_LIFETIME_MS, 'a machine acted after the 10 s');
    const source = `${world.phones.indexOf(tap.phone)} ${command.type}`;
    expect(5, tap.number > (latest.get(source) ?? -1), 'a machine carried out a tap twice, or after a later one');
    latest.set(source, tap.number);
  }
}

function isRival(other: Tap, tap: Tap): boolean {
  if (other === tap || other.machine !== tap.machine || other.setting.type !== tap.setting.type)
    return false;
  return other.phone === tap.phone
    ? other.number > tap.number && other.at <= tap.at + COMMAND_LIFETIME_MS
    : Math.abs(other.at - tap.at) <= COMMAND_LIFETIME_MS;
}

/** Nothing but its own phone's and machine's links matter here: that is promise 8. */
function hadAFairChance({ troubles, taps, revokedAt }: Findings, tap: Tap): boolean {
  const { phone, machine, setting, at } = tap;
  const end = at + COMMAND_LIFETIME_MS;
  const own = troubles.filter(({ party, from }) => (party === phone || party === machine) && from <= end);
  const backInTime = own.every(({ until }) => until <= at + IN_TIME_MS);

  // A link whose first report was lost, or that has lapsed, is unknown to the server until the next heartbeat.
  const lastHeardAt = machine.reported.findLast(report => report.at <= at)?.at ?? 0;
  const lostReports = own.filter(trouble => trouble.party === machine && trouble.with === 'up');
  const firstReportLost = own.some(outage => !isOnLane(outage) && outage.party === machine
    && lostReports.some(({ from, until }) => from <= outage.until && until >= outage.from));
  const linkIsKnown = !firstReportLost && end - lastHeardAt <= LINK_LAPSES_MS;
  // A delayed reading of the server's clock shortens a tap's time on purpose.
  const readingsWereFresh = tap.clockWasGood && own.every(trouble => (
    trouble.party !== phone || trouble.with !== 'down' || trouble.longestDelay <= CLEAR_DELAY_MS
  ));
  // With its first answer lost, the machine answers a copy of the command after its button was pressed.
  const buttonCameBetween = lostReports.length > 0 && wasPressed(machine, setting, { from: at, until: end });
  const unrivalled = !taps.some(other => isRival(other, tap)) && !buttonCameBetween;
  const keptAccess = tap.allowed && (phone.caller.id === 'owner' || revokedAt > end);
  const undisturbed = !tap.phoneLeft && !tap.acrossStep;
  return backInTime && linkIsKnown && readingsWereFresh && unrivalled && undisturbed && keptAccess;
}

function isRefusedTimer({ setting, machine, phone }: Tap, row: StoredCommand | undefined): boolean {
  const isBoost = setting.type === 'timer' && setting.payload.timer?.kind === 'boost';
  return (row?.reason === 'unsupported' && !machine.flash.hasTimers)
    || (row?.reason === 'ended' && endOf(setting) <= row.serverAt)
    || (row?.reason === 'forbidden' && isBoost && phone.caller.id !== 'owner');
}

export function checkSwitching(findings: Findings, wanteds: Wanted[]): Record<string, number> {
  const { taps, commands, expect } = findings;
  wanteds.filter(({ type }) => type === 'power').forEach(power => checkMachine(findings, power));

  for (const row of commands) {
    const tap = tapOf(findings, row);
    expect(3, isSettled(row), 'a command was left open');
    if (tap && row.state === 'acked')
      expect(2, carriedOutAt(findings, tap) !== undefined, 'a command was acked that the machine never carried out');
  }

  const dueToSucceed = taps.filter(tap => hadAFairChance(findings, tap));
  for (const tap of dueToSucceed) {
    const row = rowOf(findings, tap);
    const refusedRightly = isPutBackSkip(row?.reason) || row?.reason === 'offline' || isRefusedTimer(tap, row);
    expect(5, row?.reason !== 'superseded', 'the last tap gave way to an earlier one');
    expect('3 and 8', row?.state === 'acked' || refusedRightly, 'a tap failed although its links were back in time');
  }
  const carriedOut = taps.filter(tap => carriedOutAt(findings, tap) !== undefined);
  return { 'carried out': carriedOut.length, 'bound to succeed': dueToSucceed.length };
}

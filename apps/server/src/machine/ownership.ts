import type { Change } from './change';
import type { MachineIdentity, MachineRecord } from './record';
import { DAY, SETTING_TYPES } from '@scent/core';
import { Refusal } from './change';
import { restartCounters } from './counters';
import { failCommands } from './open-commands';
import { owe } from './own-commands';
import { fullBottle, isRemoved, newMachineRecord } from './record';
import { refreshOffset } from './time';

const UNREGISTERED_KEPT_MS = 7 * DAY;

/** With a `claimHash`, only a report under that very claim counts. */
type Registration = { userId: string; timeZone: string; claimHash: string | undefined };

export function belongsToAnother(machine: MachineRecord, userId: string): boolean {
  return machine.ownerId !== null && machine.ownerId !== userId;
}

/** It was removed, and has neither been reset nor given the factory settings since. */
function hasEarlierOwnersSettings(machine: MachineRecord): boolean {
  return isRemoved(machine) || machine.leftovers.length > 0;
}

/**
 * The record of a machine that has just joined. One that missed its reset is given the factory settings by ordinary
 * commands instead, as a reset would now erase its new Wi-Fi details.
 */
export function recordOfJoined(identity: MachineIdentity, now: number, earlier?: MachineRecord): MachineRecord {
  const record = newMachineRecord(identity, now);
  const inherits = earlier && hasEarlierOwnersSettings(earlier);
  return inherits ? { ...record, leftovers: SETTING_TYPES, owed: ['name'] } : record;
}

/** Makes a machine that has joined under the user's claim theirs. If it already is, nothing changes. */
export function register(change: Change, { userId, timeZone, claimHash }: Registration): Refusal | undefined {
  const { machine, now } = change;
  if (belongsToAnother(machine, userId))
    return new Refusal('owned_by_other');
  const underClaim = machine.claim.userId === userId && (!claimHash || claimHash === machine.claim.hash);
  if (!underClaim || machine.boot < 0 || hasEarlierOwnersSettings(machine))
    return new Refusal('not_joined');
  if (machine.ownerId !== null)
    return;

  machine.ownerId = userId;
  machine.createdAt = now;
  machine.timeZone = timeZone;
  machine.oil = { ...fullBottle(now), rate: machine.oil.rate, totals: machine.oil.totals };
  refreshOffset(change);
  owe(machine, 'time');
}

/** Paired again by its owner: all its data stays, and the order of its reports starts over. */
export function pairAgain({ machine }: Change, { claim }: Pick<MachineRecord, 'claim'>): void {
  machine.claim = claim;
  machine.link = null;
  restartCounters(machine);
}

/** Only what it takes to reach the machine is kept, until it has been reset. */
export function remove(change: Change): void {
  const { machine, now, effects } = change;
  failCommands(change, () => 'not_found');
  effects.push({ type: 'disowned', machineId: machine.id });
  const { version, link, lastSeen, boot, rev, uptimeMs, seq } = machine;
  Object.assign(machine, newMachineRecord(machine, now), { version, link, lastSeen, boot, rev, uptimeMs, seq });
  owe(machine, 'reset');
}

/** A machine without an owner has joined anew, and starts over with another record. */
export function discard(change: Change): void {
  change.deleted = true;
}

/** One that awaits its reset is kept until it gets it. */
export function discardIfAbandoned(change: Change): void {
  const { machine, now } = change;
  const abandoned = machine.ownerId === null && machine.lastSeen < now - UNREGISTERED_KEPT_MS;
  change.deleted = abandoned && !hasEarlierOwnersSettings(machine);
}

import type { SettingType } from '@scent/core';
import type { Change } from './change';
import type { MachineRecord } from './record';
import { isSettled, SETTING_TYPES } from '@scent/core';
import { dequal } from 'dequal/lite';
import { latestAsks } from './latest';
import { versionedView } from './view';

type Field = keyof ReturnType<typeof versionedView>;

/** Beside the fields, `changedAt` notes the ask of each type, under these keys. */
const ASK_KEYS = new Map(SETTING_TYPES.map(type => [`latest.${type}`, type]));

/** An ask is replaced whenever it changes, so there is no need to look inside one. */
function sameValue(field: Field, left: unknown, right: unknown): boolean {
  return left === right || (field !== 'latest' && dequal(left, right));
}

function changedFields(before: MachineRecord, after: MachineRecord): Field[] {
  const [old, current] = [versionedView(before), versionedView(after)];
  const changed: Field[] = [];
  let field: Field;
  for (field in current) {
    if (!sameValue(field, current[field], old[field]))
      changed.push(field);
  }
  return changed;
}

/** A phone reads the oil's own view again when the version rises. */
function bottleDiffers({ oil: before }: MachineRecord, { oil: after }: MachineRecord): boolean {
  return before.capacityMl !== after.capacityMl || before.lastResetAt !== after.lastResetAt;
}

/** A list tells how each phone's latest tap ended. */
function tapHasEnded(before: MachineRecord, after: MachineRecord): boolean {
  return after.taps.some(tap => isSettled(tap) && !before.taps.includes(tap));
}

/** Raises `version` if the step changed anything that a user can see, and notes which fields. */
export function raiseVersion({ machine, now }: Change, before: MachineRecord): void {
  const fields = changedFields(before, machine);
  if (fields.length === 0 && !tapHasEnded(before, machine) && !bottleDiffers(before, machine))
    return;
  // From the clock, so that it doesn't fall even when the database is restored.
  machine.version = Math.max(machine.version + 1, now);
  const changedAt = { ...machine.changedAt };
  for (const field of fields)
    changedAt[field] = machine.version;
  for (const [key, type] of ASK_KEYS) {
    if (machine.latest[type] !== before.latest[type])
      changedAt[key] = machine.version;
  }
  machine.changedAt = changedAt;
}

export function fieldsChangedSince({ changedAt }: MachineRecord, version: number): Field[] {
  return Object.keys(changedAt).filter(field => changedAt[field]! > version && !ASK_KEYS.has(field)) as Field[];
}

export function asksChangedSince({ changedAt }: MachineRecord, version: number): SettingType[] {
  const types: SettingType[] = [];
  for (const [key, type] of ASK_KEYS) {
    if ((changedAt[key] ?? 0) > version)
      types.push(type);
  }
  return types;
}

/** A command that has only been opened is not worth waking a poll for: its ending is about to. */
export function isWorthTelling(before: MachineRecord | undefined, after: MachineRecord): boolean {
  if (!before || after.version === before.version)
    return !before;
  const fields = fieldsChangedSince(after, before.version);
  const asks = latestAsks(after).filter(ask => ask !== before.latest[ask.setting.type]);
  return fields.length !== 1 || fields[0] !== 'latest' || asks.some(({ state }) => state !== 'open');
}

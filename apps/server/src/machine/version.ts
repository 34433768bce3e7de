import type { SettingType } from '@scent/core';
import type { Change } from './change';
import type { MachineRecord } from './record';
import { isSettled, SETTING_TYPES } from '@scent/core';
import { dequal } from 'dequal/lite';
import { latestAsks } from './asks';
import { versionedView } from './view';

type Field = keyof ReturnType<typeof versionedView>;

/** Beside the fields, `changedAt` notes the ask of each type, under these keys. */
const askKeyOf = (type: SettingType) => `latest.${type}`;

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

/** Raises `version`, and notes that these fields changed with it. */
export function noteChanged({ machine, now }: Change, keys: string[]): void {
  // From the clock, so that it doesn't fall even when the database is restored.
  const version = machine.version = Math.max(machine.version + 1, now);
  const changedAt = { ...machine.changedAt };
  for (const key of keys)
    changedAt[key] = version;
  machine.changedAt = changedAt;
}

/** Raises `version` if the step changed anything that a user can see. */
export function raiseVersion(change: Change, before: MachineRecord): void {
  const { machine } = change;
  const fields = changedFields(before, machine);
  if (fields.length === 0 && !tapHasEnded(before, machine) && !bottleDiffers(before, machine))
    return;
  const askKeys = SETTING_TYPES.filter(type => machine.latest[type] !== before.latest[type]).map(askKeyOf);
  noteChanged(change, [...fields, ...askKeys]);
}

export function fieldsChangedSince({ changedAt }: MachineRecord, version: number): (Field | 'grant')[] {
  return Object.keys(changedAt).filter(key => changedAt[key]! > version && !key.includes('.')) as Field[];
}

export function asksChangedSince({ changedAt }: MachineRecord, version: number): SettingType[] {
  return SETTING_TYPES.filter(type => (changedAt[askKeyOf(type)] ?? 0) > version);
}

/** A command that has only been opened is not worth waking a poll for: its ending is about to. */
export function isWorthTelling(before: MachineRecord | undefined, after: MachineRecord): boolean {
  if (!before || after.version === before.version)
    return !before;
  const fields = fieldsChangedSince(after, before.version);
  const asks = latestAsks(after).filter(ask => ask !== before.latest[ask.setting.type]);
  return fields.length !== 1 || fields[0] !== 'latest' || asks.some(({ result }) => result !== 'waiting');
}

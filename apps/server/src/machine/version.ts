import type { Change } from './change';
import type { MachineRecord } from './record';
import { isSettled } from '@scent/core';
import { versionedView } from './view';

function sameValue(left: unknown, right: unknown): boolean {
  return left === right || (typeof left === 'object' && JSON.stringify(left) === JSON.stringify(right));
}

function viewDiffers(before: MachineRecord, after: MachineRecord): boolean {
  const old = Object.values(versionedView(before));
  return Object.values(versionedView(after)).some((value, index) => !sameValue(value, old[index]));
}

/** A phone reads the oil's own view again when the version rises. */
function bottleDiffers({ oil: before }: MachineRecord, { oil: after }: MachineRecord): boolean {
  return before.capacityMl !== after.capacityMl || before.lastResetAt !== after.lastResetAt;
}

/** Polls tell how each phone's latest tap ended, and nothing of one that is still open. */
function tapHasEnded(before: MachineRecord, after: MachineRecord): boolean {
  return after.taps.some(tap => isSettled(tap) && !before.taps.includes(tap));
}

/** Raises `version` if the step changed anything that a user can see. */
export function raiseVersion({ machine, now }: Change, before: MachineRecord): void {
  if (tapHasEnded(before, machine) || bottleDiffers(before, machine) || viewDiffers(before, machine)) {
    // From the clock, so that it doesn't fall even when the database is restored.
    machine.version = Math.max(machine.version + 1, now);
  }
}

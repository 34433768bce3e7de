import type { ZoneOffset } from '@scent/core';
import type { Change } from './change';
import type { MachineRecord } from './record';
import { owe } from './own-commands';
import { zoneOffset } from './zone-offset';

function sameOffset(left: ZoneOffset, right: ZoneOffset): boolean {
  return left.offsetMinutes === right.offsetMinutes
    && left.next?.atUtcMs === right.next?.atUtcMs
    && left.next?.offsetMinutes === right.next?.offsetMinutes;
}

function lastKnownOffset({ offset }: MachineRecord, now: number): ZoneOffset {
  return offset.next && now >= offset.next.atUtcMs ? { offsetMinutes: offset.next.offsetMinutes, next: null } : offset;
}

/** Works the offset out afresh, and has the machine told if it differs. */
export function refreshOffset({ machine, now }: Change): void {
  const offset = zoneOffset(machine.timeZone, now) ?? lastKnownOffset(machine, now);
  if (!sameOffset(offset, machine.offset)) {
    machine.offset = offset;
    owe(machine, 'time');
  }
}

export function nextOffsetDue(machine: MachineRecord): number {
  return machine.offset.next?.atUtcMs ?? Infinity;
}

import type { MachineRecord } from '../machines/machine-record';
import { isDeepStrictEqual } from 'node:util';
import { owe } from '../commands/own-commands';
import { zoneOffset } from './zone-offset';

/** Works the offset out afresh, and has the machine told if it differs. */
export function refreshOffset(record: MachineRecord, now: number): void {
  const offset = zoneOffset(record.timeZone, now);
  if (!isDeepStrictEqual(offset, record.offset)) {
    record.offset = offset;
    owe(record, 'time');
  }
}

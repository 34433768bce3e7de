import type { ClockReading, StatedTime } from '../base/clock-watch';
import type { Database } from '../db/database';
import type { Effect } from '../machine/change';
import type { MachineEvent, ResultOf } from '../machine/events';
import type { MachineRecord } from '../machine/record';
import { ApiError } from '../base/api-error';
import { restate } from '../base/clock-watch';
import { Refusal } from '../machine/change';
import { step } from '../machine/step';

/** Records by id. Null stands for one that was deleted. */
export type Records = Map<string, MachineRecord | null>;

export type TransactionScope = {
  tx: Database;
  reading: ClockReading;
  records: Records;
  lockedElsewhere: ReadonlySet<string>;
};

/** Where one job works. What it does here is laid over the transaction's records only if the job succeeds. */
export class Workspace {
  readonly changed: Records = new Map();
  readonly effects: Effect[] = [];
  /** Every query of a job goes through this. */
  readonly tx: Database;
  readonly now: number;

  constructor(private readonly scope: TransactionScope) {
    this.tx = scope.tx;
    this.now = scope.reading.now;
  }

  /** One of the machines that the job asked for, as it stands now. */
  find(id: string): MachineRecord | undefined {
    return (this.changed.has(id) ? this.changed.get(id) : this.scope.records.get(id)) ?? undefined;
  }

  get(id: string): MachineRecord {
    const record = this.find(id);
    if (!record)
      throw new ApiError('not_found');
    return record;
  }

  /** Something else has held this machine for too long. It can be read, but not stepped. */
  isLocked(id: string): boolean {
    return this.scope.lockedElsewhere.has(id);
  }

  /** A deadline from before this job began, on the clock that `now` is on. */
  timeOf(deadline: StatedTime): number {
    return restate(deadline, this.scope.reading);
  }

  /** Steps a machine. A refusal is thrown, and so ends the job. */
  apply<Event extends MachineEvent>(id: string, event: Event): ResultOf<Event> {
    if (this.isLocked(id))
      throw new ApiError('unavailable');
    const stepped = step(this.get(id), event, this.now);
    if (stepped instanceof Refusal)
      throw new ApiError(stepped.code, stepped.details);
    this.changed.set(id, stepped.record);
    this.effects.push(...stepped.effects);
    return stepped.result;
  }

  add(record: MachineRecord): void {
    this.changed.set(record.id, record);
  }
}

import type { Database } from '../db/database';
import type { Effect } from '../machine/change';
import type { MachineEvent, ResultOf } from '../machine/events';
import type { MachineRecord } from '../machine/record';
import { ApiError } from '../base/api-error';
import { Refusal } from '../machine/change';
import { step } from '../machine/step';

/** Records by id. Null stands for one that was deleted. */
export type Records = Map<string, MachineRecord | null>;

/** Where one job works. What it does here is laid over the transaction's records only if the job succeeds. */
export class Workspace {
  readonly changed: Records = new Map();
  readonly effects: Effect[] = [];

  constructor(
    /** Every query of a job goes through this. */
    readonly tx: Database,
    readonly now: number,
    private readonly records: ReadonlyMap<string, MachineRecord | null>,
  ) {}

  /** One of the machines that the job asked for, as it stands now. */
  find(id: string): MachineRecord | undefined {
    return (this.changed.has(id) ? this.changed.get(id) : this.records.get(id)) ?? undefined;
  }

  get(id: string): MachineRecord {
    const record = this.find(id);
    if (!record)
      throw new ApiError('not_found');
    return record;
  }

  /** Steps a machine. A refusal is thrown, and so ends the job. */
  apply<Event extends MachineEvent>(id: string, event: Event): ResultOf<Event> {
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

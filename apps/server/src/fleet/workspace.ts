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
  effects: Effect[];
  lockedElsewhere: ReadonlySet<string>;
};

/** Where one job works. It steps the transaction's records, and can take back all that it did. */
export class Workspace {
  /** Every query of a job goes through this. */
  readonly tx: Database;
  readonly now: number;
  private readonly replaced: { id: string; record: MachineRecord | undefined }[] = [];
  private readonly effectsBefore: number;

  constructor(private readonly scope: TransactionScope) {
    this.tx = scope.tx;
    this.now = scope.reading.now;
    this.effectsBefore = scope.effects.length;
  }

  /** One of the machines that the job asked for, as it stands now. */
  find(id: string): MachineRecord | undefined {
    return this.scope.records.get(id) ?? undefined;
  }

  findAll(ids: string[]): MachineRecord[] {
    return ids.map(id => this.find(id)).filter(record => record !== undefined);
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
    const answer = this.attempt(id, event);
    if (answer instanceof Refusal)
      throw new ApiError(answer.code, answer.details);
    return answer;
  }

  /** For a job that goes on with its other machines when one refuses. */
  attempt<Event extends MachineEvent>(id: string, event: Event): ResultOf<Event> | Refusal {
    if (this.isLocked(id))
      throw new ApiError('unavailable');
    const stepped = step(this.get(id), event, this.now);
    if (stepped instanceof Refusal)
      return stepped;
    this.replace(id, stepped.record);
    this.scope.effects.push(...stepped.effects);
    return stepped.result;
  }

  add(record: MachineRecord): void {
    this.replace(record.id, record);
  }

  undo(): void {
    for (const { id, record = null } of this.replaced.splice(0).reverse())
      this.scope.records.set(id, record);
    this.scope.effects.length = this.effectsBefore;
  }

  private replace(id: string, record: MachineRecord | null): void {
    this.replaced.push({ id, record: this.find(id) });
    this.scope.records.set(id, record);
  }
}

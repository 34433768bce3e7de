/** One transaction takes this many machines from an account that has the server to itself. */
const MACHINES_WHEN_ALONE = 1000;
/** With others waiting, transactions are short, so that nobody waits long behind one. */
export const MACHINES_PER_SLICE = 250;

/** An account's reports wait apart from its requests, so its acknowledgements never queue behind its own commands. */
export type Lane = { account: string; fromMachines?: boolean };

type Queued = { ids: string[]; lane: Lane };

/** Jobs that wait for a transaction. Each lane keeps its order, and lanes are served in turn. */
export class JobQueue<Job extends Queued> {
  private readonly lanes = new Map<string, Job[]>();

  get isEmpty(): boolean {
    return this.lanes.size === 0;
  }

  add(job: Job): void {
    const key = job.lane.fromMachines ? `${job.lane.account} machines` : job.lane.account;
    const waiting = this.lanes.get(key);
    if (waiting)
      waiting.push(job);
    else
      this.lanes.set(key, [job]);
  }

  /** The jobs for the next transaction. */
  take(): Job[] {
    const taken: Job[] = [];
    let room = this.isShared() ? MACHINES_PER_SLICE : MACHINES_WHEN_ALONE;
    // A lane that was served goes to the back of the map, where this loop meets it again.
    for (const [key, waiting] of this.lanes) {
      if (room <= 0)
        break;
      // A turn is counted in machines. Counted in jobs, one report would take turns with a slice of commands.
      const turnEndsAt = Math.max(0, room - MACHINES_PER_SLICE);
      while (room > turnEndsAt && waiting[0]) {
        room -= Math.max(1, waiting[0].ids.length);
        taken.push(waiting.shift()!);
      }
      this.lanes.delete(key);
      if (waiting.length > 0)
        this.lanes.set(key, waiting);
    }
    return taken;
  }

  private isShared(): boolean {
    let first: string | undefined;
    for (const [job] of this.lanes.values()) {
      first ??= job?.lane.account;
      if (job?.lane.account !== first)
        return true;
    }
    return false;
  }
}

export function inSlices<Item>(items: readonly Item[]): Item[][] {
  const count = Math.ceil(items.length / MACHINES_PER_SLICE);
  return Array.from({ length: count }, (_, at) => items.slice(at * MACHINES_PER_SLICE, (at + 1) * MACHINES_PER_SLICE));
}

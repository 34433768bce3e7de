import type { ProcessClock } from '../base/clock';
import type { ClockWatch } from '../base/clock-watch';
import type { Database } from '../db/database';
import type { ActionRow } from '../db/tables';
import type { Effect, Outgoing } from '../machine/change';
import type { MachineRecord } from '../machine/record';
import type { WakeUp } from './change-feed';
import type { SortedEffects } from './effects';
import type { MachineStore } from './machine-store';
import type { Records } from './workspace';
import { ApiError } from '../base/api-error';
import { withSavepoint } from '../db/database';
import { onClock } from '../machine/clock-steps';
import { nextDue } from '../machine/step';
import { isWorthTelling } from '../machine/version';
import { sortEffects, storeEffects } from './effects';
import { Workspace } from './workspace';

export type Work = {
  /** The machines to load and lock. */
  ids: string[];
  run: (workspace: Workspace) => unknown;
  /** It may write to the database itself, which a refusal must undo. */
  queries?: boolean;
  /** Until when, on the monotonic clock, it waits for a machine that is locked. */
  waitsUntil: number;
};

type Answer = { result: unknown } | { refusal: ApiError } | 'blocked';

/** What is left to do once the transaction has committed. */
export type Committed = {
  saved: MachineRecord[];
  deeds: ActionRow[];
  outgoing: Outgoing[];
  warnings: SortedEffects['warnings'];
  wakeUp: WakeUp;
  dueAt: number;
  /** One for each job, in order. */
  answers: Answer[];
};

type Parts = { tx: Database; clock: ProcessClock; clockWatch: ClockWatch; store: MachineStore };

/** The users whose held requests should look again. */
function usersTold({ outcomes, alerts }: SortedEffects, saved: MachineRecord[], loaded: Map<string, MachineRecord>) {
  const told = new Set([...outcomes, ...alerts].map(({ userId }) => userId));
  for (const record of saved) {
    // Before a machine is registered, it is its claimant who waits for it.
    const userId = record.ownerId ?? record.claim.userId;
    if (!told.has(userId) && isWorthTelling(loaded.get(record.id), record))
      told.add(userId);
  }
  return [...told];
}

/** The inside of one transaction: load the jobs' machines, run the jobs in order, and store what came of them. */
export async function loadStepStore({ tx, clock, clockWatch, store }: Parts, jobs: Work[]): Promise<Committed> {
  const { loaded, lockedElsewhere } = await store.lock(tx, new Set(jobs.flatMap(job => job.ids)));
  const reading = clockWatch.read();
  const { now, startedAt, setting } = reading;

  const records: Records = new Map();
  for (const [id, record] of loaded) {
    const stepMs = reading.stepSince(record.clock);
    records.set(id, lockedElsewhere.has(id) ? record : onClock(record, { now, startedAt, setting, stepMs }));
  }

  const effects: Effect[] = [];
  const scope = { tx, reading, records, effects, lockedElsewhere };
  const answers: Answer[] = [];
  for (const { ids, run, queries, waitsUntil } of jobs) {
    if (ids.some(id => lockedElsewhere.has(id)) && clock.monotonic() < waitsUntil) {
      answers.push('blocked');
      continue;
    }
    const workspace = new Workspace(scope);
    try {
      answers.push({ result: queries ? await withSavepoint(tx, async () => run(workspace)) : run(workspace) });
    }
    catch (error) {
      if (!(error instanceof ApiError))
        throw error;
      workspace.undo();
      answers.push({ refusal: error });
    }
  }

  const sorted = sortEffects(effects, records);
  const deeds = await storeEffects(tx, sorted, now);
  const saved = await store.save(tx, records, loaded);

  const userIds = usersTold(sorted, saved, loaded);
  const dueAt = saved.reduce((first, record) => Math.min(first, nextDue(record)), Infinity);
  const { outgoing, warnings, outcomes } = sorted;
  return { saved, deeds, outgoing, warnings, wakeUp: { userIds, outcomes }, dueAt, answers };
}

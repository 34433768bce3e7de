import type { BatchRequest, Outcome, Setting } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Context } from '../fleet/context';
import type { Accepted, Action, AskedTerms, Item, Plan } from './accept-commands';
import { asSetting, isSettled, sameSetting, SECOND, timerTooLong } from '@scent/core';
import { invalid } from '../base/api-error';
import { PairMap } from '../base/pair-map';
import { commandsById } from '../db/command-queries';
import { newTimeId } from '../db/time-ids';
import { maySend } from '../sharing/access';
import { acceptCommands } from './accept-commands';
import { deadlineOf } from './deadline';

/** How long a request may be held. `signal` tells that its caller has hung up. */
export type Holding = { waitMs?: number; signal?: AbortSignal };

/** What every request for commands may say, whichever shape it has. */
export type Terms = Omit<BatchRequest, 'commands'> & Holding & Pick<AskedTerms, 'idsOverLimit'>;

type Submission = { items: Item[]; terms: Terms };

/** An action that asks the same of all its machines. */
export function uniformAction({ type, payload }: Setting, now: number): Action {
  const setting = asSetting(type, payload);
  const tooLong = setting.type === 'timer' && setting.payload.timer && timerTooLong(setting.payload.timer, now);
  if (tooLong)
    throw invalid('payload.timer', tooLong);
  const plan: Plan = (_machine, access, joined) => {
    if (!maySend(access, setting))
      return 'forbidden';
    return { setting, joins: joined && sameSetting(joined.setting, setting) ? joined : undefined };
  };
  const content = type + JSON.stringify(payload);
  return { id: newTimeId(now), type, cause: null, content, setting, plan: () => plan };
}

/** Slices of a large request are stored in order, with other accounts' work in between. */
async function accept(context: Context, caller: Caller, { items, terms }: Submission): Promise<Accepted[]> {
  const deadline = deadlineOf(context, terms);
  const { basedOn, idsOverLimit } = terms;
  const asker = { userId: caller.id, clientId: terms.clientId ?? null, clientSeq: terms.seq ?? null };
  const work = { account: caller.id, items, machineIdOf: (item: Item) => item.machineId };
  const slices = await context.fleet.changeInSlices(work, (workspace, slice) => {
    const origin = { ...asker, expiresAt: workspace.timeOf(deadline) };
    return acceptCommands(workspace, caller, { items: slice, origin, basedOn, idsOverLimit });
  });
  context.history.count(slices.flatMap(({ actions }) => actions));
  return slices.flatMap(({ accepted }) => accepted);
}

/** Every command from a client comes through here. Resolves with how each stands once the caller's wait is over. */
export async function submitCommands(context: Context, caller: Caller, submission: Submission): Promise<Accepted[]> {
  const { db, clock, feed } = context;
  const { items, terms: { waitMs = 0, signal } } = submission;
  const until = clock.now() + waitMs;

  const ended = new PairMap<string, string, Outcome>();
  function note(outcome: Outcome & { userId: string }): void {
    if (outcome.userId === caller.id && isSettled(outcome))
      ended.set(outcome.id, outcome.machineId, outcome);
  }
  const watch = feed.watch({ signal, onOutcome: note });
  watch.follow(caller.id);
  try {
    const accepted = await accept(context, caller, submission);
    const endingOf = ({ id, machineId }: Item) => ended.get(id, machineId);
    const stillOpen = (item: Item) => !endingOf(item);
    let open = items.filter((item, index) => !isSettled(accepted[index]!) && stillOpen(item));
    // A wake-up from another server can be lost.
    let recheckAt = db.shared ? clock.now() + SECOND : Infinity;
    while (open.length > 0 && clock.now() < until && !watch.ended()) {
      await watch.next(Math.min(until, recheckAt));
      if (clock.now() >= recheckAt) {
        recheckAt = clock.now() + SECOND;
        const ids = [...new Set(open.map(({ id }) => id))];
        const rows = await commandsById(db, { userId: caller.id, ids, now: clock.now() }).selectAll().execute();
        rows.forEach(row => note({ ...row, reason: row.reason ?? undefined }));
      }
      open = open.filter(stillOpen);
    }
    return accepted.map((result, index) => {
      const ending = !isSettled(result) && endingOf(items[index]!);
      return ending ? { ...result, state: ending.state, reason: ending.reason } : result;
    });
  }
  finally {
    watch.close();
  }
}

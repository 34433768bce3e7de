import type { BatchRequest, Outcome, Setting } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Context } from '../fleet/context';
import type { Accepted, Action, Item } from './accept-commands';
import { isSettled, SECOND } from '@scent/core';
import { PairMap } from '../base/pair-map';
import { commandsById } from '../db/command-queries';
import { acceptCommands } from './accept-commands';
import { deadlineOf } from './deadline';

/** How long a request may be held. `signal` tells that its caller has hung up, and `answered` that it is over. */
export type Holding = { waitMs?: number; signal?: AbortSignal; answered?: Promise<void> };

/** What every request for commands may say, whichever shape it has. */
export type Terms = Omit<BatchRequest, 'commands'> & Holding;

type Submission = { items: Item[]; terms: Terms };

/** An action that asks the same of all its machines. */
export function uniformAction(id: string, { type, payload }: Setting): Action {
  const setting = { type, payload } as Setting;
  return { id, type, cause: null, payload: JSON.stringify(payload), plan: () => () => setting };
}

/** Slices of a large request are stored in order, with other accounts' work in between. */
async function accept(context: Context, caller: Caller, { items, terms }: Submission): Promise<Accepted[]> {
  const deadline = deadlineOf(context, terms);
  const asker = { userId: caller.id, clientId: terms.clientId ?? null, clientSeq: terms.seq ?? null };
  const work = { account: caller.id, items, machineIdOf: (item: Item) => item.machineId };
  const slices = await context.fleet.changeInSlices(work, (workspace, slice) => (
    acceptCommands(workspace, caller, { items: slice, origin: { ...asker, expiresAt: workspace.timeOf(deadline) } })
  ));
  context.commandCap.count(caller.id, items.length);
  return slices.flat();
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
    // A notice from another server can be lost.
    let recheckAt = db.shared ? clock.now() + SECOND : Infinity;
    while (open.length > 0 && clock.now() < until && !watch.ended()) {
      await watch.next(Math.min(until, recheckAt));
      if (clock.now() >= recheckAt) {
        recheckAt = clock.now() + SECOND;
        const ids = [...new Set(open.map(({ id }) => id))];
        const rows = await commandsById(db, { userId: caller.id, ids, now: clock.now() }).execute();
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

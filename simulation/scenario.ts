import type { Database } from '../apps/server/src/db/database';
import type { Scenario, Step } from './steps';
import { DAY, isoTime, MINUTE, SECOND } from '@scent/core';
import fc from 'fast-check';
import { shareMachine } from '../apps/server/src/sharing/share';
import { awayFromPhones, movesOn } from './moves';
import { Referee } from './referee/referee';
import { scenarios } from './steps';
import { createWorld, GUEST, newDatabase, OWNER } from './world';

/** So slow that no bottle runs out. */
const PUMP = { mlPerWorkSecAtLevel1: 0.00001 };
const NEVER = { start: '09:00', end: '10:00', workSec: 15, pauseSec: 120, days: [1], enabled: false };
/** Time for a few tries, each of which may have to connect anew. */
const SLOW_LINK_RECOVERS_MS = 45 * SECOND;
/** Time for a held poll to end and the next to be answered, on the slowest link. */
const NEWS_SETTLES_MS = 15 * SECOND;

/** The second machine is always outside its slots, so only a boost gives it scent. */
function startingStates({ lastLacksTimers }: Scenario) {
  return [
    { ...PUMP, power: 'off' as const },
    { ...PUMP, power: 'on' as const, slots: [NEVER] },
    { ...PUMP, power: 'on' as const, hasTimers: !lastLacksTimers },
  ];
}

/** Plays one scenario, and throws if a promise is broken. Resolves with what it got to check. */
export async function play(scenario: Scenario, db?: Database): Promise<Record<string, number>> {
  const { secondPhoneIsGuest, faultsAtStart, steps } = scenario;
  const { world, machine } = await createWorld({ machines: startingStates(scenario), db });
  const now = world.clock.now();
  const window = { startsAt: isoTime(now), endsAt: isoTime(now + 30 * DAY) };
  const request = { ...window, guestEmail: GUEST.email, canEditSchedule: false };
  const grant = await world.run(context => shareMachine(context, { caller: OWNER, id: machine.id }, request));
  // A window can't be given for the past, and no step of the server's clock is to lead out of this one.
  await world.db.sql.updateTable('grants').set({ startsAt: now - DAY }).execute();
  await world.addPhone(secondPhoneIsGuest ? GUEST : OWNER);

  const stage = { world, referee: new Referee(world), grantId: grant.id };
  const moves = movesOn(stage);
  for (const step of [...faultsAtStart, ...steps])
    await (moves[step.do] as (step: Step) => unknown)(step);

  // Long enough for each tap to end, the slowest message to arrive, a heartbeat after it, and an order's command.
  moves.clearLinks({ do: 'clearLinks' });
  await world.advance(12 * SECOND);
  await awayFromPhones(stage, () => world.advance(MINUTE + 25 * SECOND));
  await world.advance(world.phones.some(({ roundTripMs }) => roundTripMs > 0) ? SLOW_LINK_RECOVERS_MS : SECOND);
  while (stage.referee.timerJustEnded(NEWS_SETTLES_MS))
    await world.advance(NEWS_SETTLES_MS);
  return stage.referee.finish();
}

/** Rejects with the seed and the smallest scenario that still fails. */
export async function simulate(options: fc.Parameters<[Scenario]>) {
  const totals: Record<string, number> = {};
  const db = await newDatabase();
  await fc.assert(fc.asyncProperty(scenarios, async (scenario) => {
    for (const [name, count] of Object.entries(await play(scenario, db)))
      totals[name] = (totals[name] ?? 0) + count;
  }), { includeErrorInReport: true, ...options });
  await db.sql.destroy();
  return totals;
}

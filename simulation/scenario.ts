import type { Lane } from './hop';
import type { Scenario, Step } from './steps';
import type { World } from './world';
import { DAY, isoTime, MINUTE, OFFLINE_AFTER_MS, SECOND } from '@scent/core';
import fc from 'fast-check';
import { revokeGrant } from '../apps/server/src/sharing/grants';
import { shareMachine } from '../apps/server/src/sharing/share';
import { Referee } from './referee/referee';
import { scenarios, STARTING_STATES } from './steps';
import { createWorld, GUEST, OWNER } from './world';

type Stage = { world: World; referee: Referee; grantId: string };
type Moves = { [Kind in Step['do']]: (step: Extract<Step, { do: Kind }>) => unknown };

function setFates(lane: Pick<Lane<never>, 'fate'>, fates: number[][]): void {
  let sent = 0;
  lane.fate = () => fates[sent++ % fates.length]!;
}

async function awayFromPhones({ world, referee }: Stage, ms: number): Promise<void> {
  world.phones.forEach(phone => referee.phoneLeaves(phone, () => phone.leave({ asleep: false })));
  await world.advance(ms);
  world.phones.forEach(phone => phone.comeBack());
}

function movesOn(stage: Stage): Moves {
  const { world, referee, grantId } = stage;
  const phoneOf = (step: { phone: number }) => world.phones[step.phone]!;
  const machineOf = (step: { machine: number }) => world.machines[step.machine]!;
  return {
    tap: step => referee.tap(phoneOf(step), [machineOf(step)], step.setting),
    group: step => referee.tap(phoneOf(step), world.machines, step.setting),
    retry: step => referee.retry(phoneOf(step)),
    putBack: step => referee.putBack(phoneOf(step)),
    dismiss: step => referee.dismiss(phoneOf(step), machineOf(step), step.type),
    orderOff: step => referee.orderOff(phoneOf(step), machineOf(step)),
    // These two line up steps that chance alone seldom does.
    async regret(step) {
      referee.tap(phoneOf(step), world.machines, step.setting);
      await world.advance(step.afterMs);
      referee.putBack(phoneOf(step));
    },
    missOff: step => referee.during([machineOf(step)], async () => {
      machineOf(step).disconnect();
      referee.tap(phoneOf(step), [machineOf(step)], { type: 'power', payload: { power: 'off' } });
      await world.advance(11 * SECOND);
      if (step.order)
        await referee.orderOff(phoneOf(step), machineOf(step));
      machineOf(step).reconnect();
    }),
    wait: ({ ms }) => world.advance(ms),
    async rapidTaps(step) {
      for (const power of ['on', 'off', 'on', 'off'] as const) {
        referee.tap(phoneOf(step), [machineOf(step)], { type: 'power', payload: { power } });
        await world.advance(step.gapMs);
      }
    },
    phoneFaults(step) {
      referee.troubleStarts(phoneOf(step), step.direction, step.fates);
      setFates(phoneOf(step).hop[step.direction], step.fates);
    },
    machineFaults(step) {
      referee.troubleStarts(machineOf(step), step.direction, step.fates);
      setFates(machineOf(step).hop[step.direction], step.fates);
    },
    clearLinks() {
      referee.troublesEnd();
      for (const { hop } of [...world.phones, ...world.machines])
        [hop.up, hop.down].forEach(lane => lane.clear());
    },
    button: step => machineOf(step).pressButton(),
    reconnect: step => referee.during([machineOf(step)], () => machineOf(step).reconnect()),
    reboot: step => referee.during([machineOf(step)], async () => {
      machineOf(step).unplug();
      await world.advance(step.downMs);
      Object.assign(machineOf(step), { skewMs: step.skewMs }).plugIn();
    }),
    // It stays away until its link is cleared.
    async goOffline(step) {
      referee.troubleStarts(machineOf(step), 'up', []);
      machineOf(step).hop.up.lose();
      machineOf(step).reconnect();
      await referee.during([machineOf(step)], () => awayFromPhones(stage, OFFLINE_AFTER_MS + MINUTE));
    },
    restartServer: ({ downMs }) => referee.during([...world.machines, ...world.phones], async () => {
      world.killServer();
      await world.advance(downMs);
      await world.server.start();
      await world.advance(SECOND);
    }),
    stepServerClock: ({ skewMs }) => referee.stepServerClock(skewMs),
    async background(step) {
      const phone = phoneOf(step);
      referee.phoneLeaves(phone, () => phone.leave(step));
      await world.advance(step.awayMs);
      phone.skewMs = step.skewMs;
      phone.comeBack();
    },
    async restartApp(step) {
      const phone = phoneOf(step);
      referee.phoneLeaves(phone, () => phone.close());
      await world.advance(step.awayMs);
      phone.comeBack();
    },
    setDate: step => phoneOf(step).skewMs = step.skewMs,
    intrude: step => referee.intrude(machineOf(step), step.setting),
    async revoke() {
      await world.run(context => revokeGrant(context, { caller: OWNER, id: world.machines[0]!.id }, grantId));
      referee.guestIsRevoked();
    },
  };
}

/** Plays one scenario, and throws if a promise is broken. Resolves with what it got to check. */
export async function play({ secondPhoneIsGuest, faultsAtStart, steps }: Scenario): Promise<Record<string, number>> {
  const { world, machine } = await createWorld({ machines: STARTING_STATES });
  try {
    const now = world.clock.now();
    const window = { startsAt: isoTime(now - DAY), endsAt: isoTime(now + 30 * DAY) };
    const request = { ...window, guestEmail: GUEST.email, canEditSchedule: false };
    const grant = await world.run(context => shareMachine(context, { caller: OWNER, id: machine.id }, request));
    await world.addPhone(secondPhoneIsGuest ? GUEST : OWNER);

    const stage = { world, referee: new Referee(world), grantId: grant.id };
    const moves = movesOn(stage);
    for (const step of [...faultsAtStart, ...steps])
      await (moves[step.do] as (step: Step) => unknown)(step);

    // Long enough for each tap to end, the slowest message to arrive, a heartbeat after it, and an order's Off.
    moves.clearLinks({ do: 'clearLinks' });
    await world.advance(12 * SECOND);
    await awayFromPhones(stage, MINUTE + 25 * SECOND);
    await world.advance(SECOND);
    return await stage.referee.finish();
  }
  finally {
    await world.db.sql.destroy();
  }
}

/** Rejects with the seed and the smallest scenario that still fails. */
export async function simulate(options: Pick<fc.Parameters, 'seed' | 'numRuns' | 'endOnFailure'>) {
  const totals: Record<string, number> = {};
  await fc.assert(fc.asyncProperty(scenarios, async (scenario) => {
    for (const [name, count] of Object.entries(await play(scenario)))
      totals[name] = (totals[name] ?? 0) + count;
  }), { includeErrorInReport: true, ...options });
  return totals;
}

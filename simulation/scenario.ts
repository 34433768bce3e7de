import { DAY, isoTime, MINUTE, SECOND } from '@scent/core';
import fc from 'fast-check';
import { createGrant, revokeGrant } from '../apps/server/src/sharing/grants';
import { Referee } from './referee';
import { createWorld, GUEST, OWNER } from './world';

const MACHINES = 3;

/** What becomes of each message in turn, round and round: a delay for each copy that arrives. */
const fates = fc.array(fc.oneof(
  { weight: 2, arbitrary: fc.constant([5]) },
  { weight: 2, arbitrary: fc.constant([]) },
  { weight: 3, arbitrary: fc.array(fc.integer({ min: 5, max: 1500 }), { minLength: 1, maxLength: 2 }) },
  { weight: 2, arbitrary: fc.array(fc.integer({ min: 5, max: 25 * SECOND }), { minLength: 1, maxLength: 2 }) },
), { minLength: 1, maxLength: 3 });

const phone = fc.nat(1);
const machine = fc.nat(MACHINES - 1);
const setting = fc.oneof(
  { weight: 2, arbitrary: fc.constantFrom('on', 'off').map(power => ({ type: 'power', payload: { power } })) },
  { weight: 1, arbitrary: fc.integer({ min: 1, max: 10 }).map(intensity => ({ type: 'intensity', payload: { intensity } })) },
);
const direction = fc.constantFrom('up', 'down');
const skewMs = fc.constantFrom(0, 12 * MINUTE, -12 * MINUTE, -DAY);

const action = (weight, kind, fields = {}) => ({ weight, arbitrary: fc.record({ do: fc.constant(kind), ...fields }, { noNullPrototype: true }) });

const faults = [action(3, 'phoneFaults', { phone, direction, fates }), action(4, 'machineFaults', { machine, direction, fates })];

const steps = fc.array(fc.oneof(
  action(6, 'tap', { phone, machine, setting }),
  action(3, 'rapidTaps', { phone, machine, gapMs: fc.nat(300) }),
  action(2, 'group', { phone, setting }),
  action(5, 'wait', { ms: fc.nat(1500) }),
  action(3, 'wait', { ms: fc.nat(12 * SECOND) }),
  ...faults,
  action(2, 'clearLinks'),
  action(2, 'button', { machine }),
  action(1, 'reboot', { machine, skewMs, downMs: fc.nat(6 * SECOND) }),
  action(1, 'reconnect', { machine }),
  action(1, 'restartServer', { downMs: fc.nat(6 * SECOND) }),
  action(1, 'background', { phone, asleep: fc.boolean(), skewMs, awayMs: fc.nat(20 * SECOND) }),
  action(1, 'setDate', { phone, skewMs }),
  action(1, 'intrude', { machine, setting }),
  action(1, 'revoke'),
), { minLength: 1, maxLength: 30, size: 'max' });

/** The second phone is the owner's too, or a guest's who is given the first machine alone. */
const scenarios = fc.record({ secondPhoneIsGuest: fc.boolean(), faultsAtStart: fc.array(fc.oneof(...faults), { maxLength: 10 }), steps }, { noNullPrototype: true });

function setFates(lane, list) {
  let turn = 0;
  lane.fate = () => list[turn++ % list.length];
}

function actionsOn(world, referee, grant) {
  const { phones, machines } = world;
  const tap = step => referee.tap(phones[step.phone], [machines[step.machine]], step.setting);
  return {
    tap,
    group: step => referee.tap(phones[step.phone], machines, step.setting),
    wait: ({ ms }) => world.advance(ms),
    async rapidTaps(step) {
      for (const power of ['on', 'off', 'on', 'off']) {
        tap({ ...step, setting: { type: 'power', payload: { power } } });
        await world.advance(step.gapMs);
      }
    },
    phoneFaults(step) {
      referee.troubleStarts(phones[step.phone], step.direction, step.fates);
      setFates(phones[step.phone].hop[step.direction], step.fates);
    },
    machineFaults(step) {
      referee.troubleStarts(machines[step.machine], step.direction, step.fates);
      setFates(machines[step.machine].hop[step.direction], step.fates);
    },
    clearLinks() {
      referee.troublesEnd();
      [...phones, ...machines].forEach(({ hop }) => [hop.up, hop.down].forEach(lane => lane.clear()));
    },
    button: step => machines[step.machine].diffuser.pressButton(),
    reconnect: step => referee.during([machines[step.machine]], () => machines[step.machine].reconnect()),
    reboot: step => referee.during([machines[step.machine]], async () => {
      machines[step.machine].unplug();
      await world.advance(step.downMs);
      Object.assign(machines[step.machine], { skewMs: step.skewMs }).plugIn();
    }),
    restartServer: ({ downMs }) => referee.during(machines, async () => {
      world.killServer();
      await world.advance(downMs);
      await world.server.start();
      await world.advance(SECOND);
    }),
    async background(step) {
      const away = phones[step.phone];
      referee.phoneLeaves(away);
      away.leave(step);
      await world.advance(step.awayMs);
      away.skewMs = step.skewMs;
      away.comeBack();
    },
    setDate: step => phones[step.phone].skewMs = step.skewMs,
    intrude: step => referee.intrude(machines[step.machine], step.setting),
    async revoke() {
      await world.run(context => revokeGrant(context, { caller: OWNER, id: machines[0].id }, grant.id));
      referee.revoked = true;
    },
  };
}

/** Plays one scenario, and throws if a promise is broken. Resolves with what it got to check. */
async function play({ secondPhoneIsGuest, faultsAtStart, steps }) {
  const { world, machines } = await createWorld({ machines: MACHINES });
  try {
    const now = world.clock.now();
    const window = { guestEmail: GUEST.email, startsAt: isoTime(now), endsAt: isoTime(now + 30 * DAY), canEditSchedule: false };
    const grant = await world.run(context => createGrant(context, { caller: OWNER, id: machines[0].id }, window));
    await world.addPhone(secondPhoneIsGuest ? GUEST : OWNER);

    const referee = new Referee(world);
    const actions = actionsOn(world, referee, grant);
    for (const step of [...faultsAtStart, ...steps])
      await actions[step.do](step);

    // Long enough for the slowest message to arrive and for a heartbeat after it.
    actions.clearLinks();
    await world.advance(26 * SECOND);
    world.phones.forEach(each => each.leave({ asleep: false }));
    await world.advance(MINUTE);
    world.phones.forEach(each => each.comeBack());
    await world.advance(SECOND);
    return await referee.finish();
  }
  finally {
    await world.db.sql.destroy();
  }
}

/** Rejects with the seed and the smallest scenario that still fails. */
export async function simulate(options) {
  const totals = {};
  await fc.assert(fc.asyncProperty(scenarios, async (scenario) => {
    for (const [name, count] of Object.entries(await play(scenario)))
      totals[name] = (totals[name] ?? 0) + count;
  }), { includeErrorInReport: true, ...options });
  return totals;
}

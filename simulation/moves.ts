import type { Power, Setting, Timer } from '@scent/core';
import type { Lane } from './hop';
import type { Referee } from './referee/referee';
import type { SimMachine } from './sim-machine';
import type { SimPhone } from './sim-phone';
import type { Step, Wish } from './steps';
import type { World } from './world';
import { COMMAND_LIFETIME_MS, MINUTE, OFFLINE_AFTER_MS, SECOND } from '@scent/core';
import { revokeGrant } from '../apps/server/src/sharing/grants';
import { LONGEST_DELAY_MS } from './steps';
import { OWNER } from './world';

// What each step of a scenario does.

export type Stage = { world: World; referee: Referee; grantId: string };
type Moves = { [Kind in Step['do']]: (step: Extract<Step, { do: Kind }>) => unknown };

const TAP_IS_OVER_MS = COMMAND_LIFETIME_MS + SECOND;
const BOOST_LEVEL = 9;

const powerOf = (power: Power): Setting => ({ type: 'power', payload: { power } });

function settingOf(wish: Wish, phone: SimPhone): Setting {
  if ('payload' in wish)
    return wish;
  const now = Math.round(phone.control.now());
  const [fromUtcMs, untilUtcMs] = [now + wish.startsInMs, now + wish.forMs];
  const timers: Record<Timer['kind'], Timer> = {
    pause: { kind: 'pause', fromUtcMs, untilUtcMs: fromUtcMs + wish.forMs },
    boost: { kind: 'boost', untilUtcMs, intensity: BOOST_LEVEL },
    off: { kind: 'off', atUtcMs: untilUtcMs },
  };
  return { type: 'timer', payload: { timer: timers[wish.type] } };
}

function setFates(lane: Pick<Lane<never>, 'fate'>, fates: number[][]): void {
  let sent = 0;
  lane.fate = () => fates[sent++ % fates.length]!;
}

export async function awayFromPhones({ world, referee }: Stage, meanwhile: () => Promise<void>, asleep = false) {
  world.phones.forEach(phone => referee.phoneLeaves(phone, () => phone.leave({ asleep })));
  await meanwhile();
  world.phones.forEach(phone => phone.comeBack());
}

/** Only the machines run, and the server is killed or suspended. So hours cost no heartbeats. */
function passHours(stage: Stage, { ms, serverDies = false, phonesSleep = false }: Hours): Promise<void> {
  const { world, referee } = stage;
  const { machines, phones, server } = world;
  const connected = machines.filter(({ cutOff }) => !cutOff);
  return referee.troubles.during([...machines, ...phones], () => awayFromPhones(stage, async () => {
    connected.forEach(machine => machine.disconnect());
    if (serverDies)
      world.killServer();
    await world.advance(LONGEST_DELAY_MS + TAP_IS_OVER_MS);
    await server.suspendDuring(() => world.advance(ms));
    await (serverDies ? server.start() : world.advance(0));
    connected.forEach(machine => machine.reconnect());
    await world.advance(100);
  }, phonesSleep));
}

type Hours = { ms: number; serverDies?: boolean; phonesSleep?: boolean };

function partiesOf({ world }: Stage) {
  return {
    phoneOf: (step: { phone: number }) => world.phones[step.phone]!,
    machineOf: (step: { machine: number }) => world.machines[step.machine]!,
    machinesOf: (step: { machines: number[] }) => step.machines.map(index => world.machines[index]!),
  };
}

function gestures(stage: Stage) {
  const { world, referee: { user, troubles } } = stage;
  const { phoneOf, machineOf, machinesOf } = partiesOf(stage);
  const wished = (step: { phone: number; wish: Wish }) => settingOf(step.wish, phoneOf(step));
  const tapGroup = async (phone: SimPhone, machines: SimMachine[], setting: Setting) => {
    user.tapGroup(phone, machines, setting);
    await world.advance(SECOND);
  };
  return {
    tap: step => user.tap(phoneOf(step), machineOf(step), wished(step)),
    group: step => user.tapGroup(phoneOf(step), machinesOf(step), wished(step)),
    retry: step => user.retry(phoneOf(step)),
    retryMark: step => user.retryMark(phoneOf(step), machineOf(step), step.type),
    putBack: step => user.putBack(phoneOf(step)),
    putBackFromActivity: step => user.putBackFromActivity(phoneOf(step), step),
    dismiss: step => user.dismiss(phoneOf(step), machineOf(step), step.type),
    order: step => user.order(phoneOf(step), machineOf(step), step.power),

    // The rest line up steps that chance alone seldom does.
    async rapidTaps(step) {
      for (const power of ['on', 'off', 'on', 'off'] as const) {
        user.tap(phoneOf(step), machineOf(step), powerOf(power));
        await world.advance(step.gapMs);
      }
    },
    async regret(step) {
      user.tapGroup(phoneOf(step), machinesOf(step), wished(step));
      await world.advance(step.afterMs);
      user.putBack(phoneOf(step));
    },
    async tapAgain(step) {
      const setting = wished(step);
      user.tapGroup(phoneOf(step), machinesOf(step), setting);
      await world.advance(step.afterMs);
      user.tapGroup(phoneOf(step), machinesOf(step), setting);
    },
    // An old result still shows, one machine has been switched since, and a tap like the old one is a mistake.
    async regretLikeness(step) {
      await tapGroup(phoneOf(step), world.machines, powerOf(step.power));
      user.tap(phoneOf(step), machineOf(step), powerOf(step.power === 'on' ? 'off' : 'on'));
      await (step.hoursMs ? passHours(stage, { ms: step.hoursMs }) : world.advance(TAP_IS_OVER_MS));
      await tapGroup(phoneOf(step), machinesOf(step), powerOf(step.power));
      user.putBack(phoneOf(step));
    },
    // It is lost on its way to the server, or to one machine.
    async retryLost(step) {
      const phone = phoneOf(step);
      const machine = step.machine === null ? undefined : machineOf({ machine: step.machine });
      const lane: Pick<Lane<never>, 'fate'> = machine ? machine.hop.down : phone.hop.up;
      if (step.lost === 'putBack')
        await tapGroup(phone, world.machines, wished(step));
      await troubles.during([machine ?? phone], async () => {
        const { fate } = lane;
        setFates(lane, [[]]);
        if (step.lost === 'putBack')
          user.putBack(phone);
        else
          user.tapGroup(phone, world.machines, wished(step));
        await world.advance(TAP_IS_OVER_MS);
        lane.fate = fate;
      });
      user.retry(phone);
    },
    async miss(step) {
      const machine = machineOf(step);
      troubles.lasting(machine, 'network');
      machine.disconnect();
      user.tap(phoneOf(step), machine, powerOf(step.power));
      await world.advance(TAP_IS_OVER_MS);
      if (step.order)
        await user.order(phoneOf(step), machine, step.power);
      if (!step.staysAway)
        reconnect(stage, machine);
    },
  } satisfies Partial<Moves>;
}

function reconnect({ referee: { troubles } }: Stage, machine: SimMachine): void {
  troubles.lasting(machine, 'network');
  machine.reconnect();
  troubles.end(machine, 'network');
}

function mishaps(stage: Stage) {
  const { world, referee, grantId, referee: { troubles } } = stage;
  const { phoneOf, machineOf } = partiesOf(stage);
  return {
    wait: ({ ms }) => world.advance(ms),
    lookAway: ({ ms }) => awayFromPhones(stage, () => world.advance(ms)),
    hours: step => passHours(stage, step),
    phoneFaults(step) {
      troubles.onLane(phoneOf(step), step.direction, step.fates);
      setFates(phoneOf(step).hop[step.direction], step.fates);
    },
    machineFaults(step) {
      troubles.onLane(machineOf(step), step.direction, step.fates);
      setFates(machineOf(step).hop[step.direction], step.fates);
    },
    // It stays slow to the end.
    slowLink(step) {
      troubles.lasting(phoneOf(step), 'network');
      Object.assign(phoneOf(step), { roundTripMs: step.roundTripMs, idleConnections: 0 });
    },
    clearLinks() {
      troubles.clearLanes();
      for (const { hop } of [...world.phones, ...world.machines])
        [hop.up, hop.down].forEach(lane => lane.clear());
    },
    button: step => machineOf(step).pressButton(),
    reconnect: step => reconnect(stage, machineOf(step)),
    // Only a reboot brings it back, so it may stay dead for good.
    die(step) {
      troubles.lasting(machineOf(step), 'power');
      machineOf(step).unplug();
    },
    async reboot(step) {
      troubles.lasting(machineOf(step), 'power');
      machineOf(step).unplug();
      await world.advance(step.downMs);
      Object.assign(machineOf(step), { skewMs: step.skewMs }).plugIn();
      troubles.end(machineOf(step), 'power');
    },
    // It stays away until its link is cleared.
    goOffline(step) {
      troubles.onLane(machineOf(step), 'up', []);
      machineOf(step).hop.up.lose();
      return passHours(stage, { ms: OFFLINE_AFTER_MS + MINUTE });
    },
    restartServer: ({ downMs }) => troubles.during([...world.machines, ...world.phones], async () => {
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
    intrude: step => referee.intrude(machineOf(step), settingOf(step.wish, world.phones[0]!)),
    async revoke() {
      await world.run(context => revokeGrant(context, { caller: OWNER, id: world.machines[0]!.id }, grantId));
      referee.guestIsRevoked();
    },
  } satisfies Partial<Moves>;
}

export function movesOn(stage: Stage): Moves {
  return { ...gestures(stage), ...mishaps(stage) };
}

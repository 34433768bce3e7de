import type { Setting } from '@scent/core';
import { DAY, HOUR, MINUTE, SECOND } from '@scent/core';
import fc from 'fast-check';
import { CLEAR_DELAY_MS } from './hop';

// What a scenario is made of.

export const MACHINE_COUNT = 3;

/** A timer's times count from the tap. */
export type Wish = Setting | { type: 'pause' | 'boost' | 'off'; forMs: number; startsInMs: number };

const delays = (max: number) => fc.array(fc.integer({ min: CLEAR_DELAY_MS, max }), { minLength: 1, maxLength: 2 });

export const LONGEST_DELAY_MS = 25 * SECOND;

/** What becomes of each message in turn, round and round: a delay for each copy that arrives. */
const fates = fc.array(fc.oneof(
  { weight: 2, arbitrary: fc.constant([CLEAR_DELAY_MS]) },
  { weight: 2, arbitrary: fc.constant([]) },
  { weight: 3, arbitrary: delays(1500) },
  { weight: 2, arbitrary: delays(LONGEST_DELAY_MS) },
).map(copies => [...copies]), { minLength: 1, maxLength: 3 });

function record<Fields>(fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> }) {
  return fc.record<Fields>(fields, { noNullPrototype: true });
}
const rarely = fc.constantFrom(false, false, false, true);
const phone = fc.nat(1);
const machine = fc.nat(MACHINE_COUNT - 1);
const everyMachine = Array.from({ length: MACHINE_COUNT }, (_, index) => index);
const machines = fc.oneof(fc.constant(everyMachine), fc.subarray(everyMachine, { minLength: 1 }));
const power = fc.constantFrom('on', 'off');
const switching = power.map((value): Wish => ({ type: 'power', payload: { power: value } }));
const level = fc.integer({ min: 1, max: 10 }).map((intensity): Wish => ({ type: 'intensity', payload: { intensity } }));
const timer: fc.Arbitrary<Wish> = record({
  type: fc.constantFrom('off', 'pause', 'boost'),
  forMs: fc.oneof(fc.integer({ min: SECOND, max: 40 * SECOND }), fc.constantFrom(30 * MINUTE, 3 * HOUR)),
  startsInMs: fc.constantFrom(0, 8 * SECOND, HOUR),
});
const wish = fc.oneof(
  { weight: 8, arbitrary: switching },
  { weight: 3, arbitrary: level },
  { weight: 4, arbitrary: timer },
  { weight: 1, arbitrary: fc.constant<Wish>({ type: 'timer', payload: { timer: null } }) },
);
const type = fc.constantFrom('power', 'power', 'intensity', 'timer');
const direction = fc.constantFrom('up', 'down');
const skewMs = fc.constantFrom(0, 12 * MINUTE, -12 * MINUTE, -DAY);
const aWhile = fc.oneof(fc.nat(2 * SECOND), fc.nat(12 * SECOND));
const hours = fc.constantFrom(11 * MINUTE, 2 * HOUR, 13 * HOUR);

function step<Kind extends string, Fields>(
  weight: number,
  kind: Kind,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  return { weight, arbitrary: record<Fields>(fields).map(values => ({ do: kind, ...values })) };
}

const faults = [
  step(6, 'phoneFaults', { phone, direction, fates }),
  step(8, 'machineFaults', { machine, direction, fates }),
  step(1, 'slowLink', { phone, roundTripMs: fc.constantFrom(300, 1500, 2400) }),
  step(2, 'die', { machine }),
] as const;

const anyStep = fc.oneof(
  step(12, 'tap', { phone, machine, wish }),
  step(3, 'rapidTaps', { phone, machine, gapMs: fc.nat(300) }),
  step(7, 'group', { phone, machines, wish }),
  step(2, 'retry', { phone }),
  step(2, 'retryMark', { phone, machine, type }),
  step(4, 'putBack', { phone }),
  step(3, 'putBackFromActivity', { phone, entry: fc.nat(2), includeChanged: fc.boolean(), lookMs: fc.nat(SECOND) }),
  step(2, 'dismiss', { phone, machine, type }),
  step(1, 'order', { phone, machine, power }),
  step(2, 'regret', { phone, machines, wish, afterMs: aWhile }),
  step(1, 'tapAgain', { phone, machines, wish, afterMs: aWhile }),
  step(1, 'regretLikeness', { phone, power, machine, machines, hoursMs: fc.option(hours) }),
  step(1, 'retryLost', { phone, wish, lost: fc.constantFrom('tap', 'putBack'), machine: fc.option(machine) }),
  step(2, 'miss', { phone, machine, power, order: fc.boolean(), staysAway: fc.boolean() }),
  step(10, 'wait', { ms: fc.nat(1500) }),
  step(8, 'wait', { ms: fc.nat(14 * SECOND) }),
  step(1, 'lookAway', { ms: fc.nat(2 * MINUTE) }),
  step(2, 'hours', { ms: hours, serverDies: fc.boolean(), phonesSleep: fc.boolean() }),
  ...faults,
  step(4, 'clearLinks', {}),
  step(4, 'button', { machine }),
  step(3, 'reboot', { machine, skewMs, downMs: fc.nat(6 * SECOND) }),
  step(1, 'goOffline', { machine }),
  step(2, 'reconnect', { machine }),
  step(2, 'restartServer', { downMs: fc.nat(6 * SECOND) }),
  step(2, 'stepServerClock', { skewMs: fc.constantFrom(0, 3 * SECOND, -5 * SECOND, -30 * SECOND, HOUR, -HOUR) }),
  step(2, 'background', { phone, asleep: fc.boolean(), skewMs, awayMs: fc.nat(20 * SECOND) }),
  step(3, 'restartApp', { phone, awayMs: fc.nat(20 * SECOND) }),
  step(2, 'setDate', { phone, skewMs }),
  step(2, 'intrude', { machine, wish }),
  step(2, 'revoke', {}),
);

/** The second phone is the owner's too, or a guest's who is given the first machine alone. */
export const scenarios = record({
  secondPhoneIsGuest: fc.boolean(),
  lastLacksTimers: rarely,
  faultsAtStart: fc.array(fc.oneof(...faults), { maxLength: 10 }),
  steps: fc.array(anyStep, { minLength: 1, maxLength: 30, size: 'max' }),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export type Step = ValueOf<typeof anyStep>;
export type Scenario = ValueOf<typeof scenarios>;

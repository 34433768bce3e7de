import type { Setting } from '@scent/core';
import { DAY, HOUR, MINUTE, SECOND } from '@scent/core';
import fc from 'fast-check';
import { CLEAR_DELAY_MS } from './hop';

// What a scenario is made of.

export const STARTING_STATES = [{ power: 'off' as const }, { power: 'on' as const }, { power: 'on' as const }];

const delays = (max: number) => fc.array(fc.integer({ min: CLEAR_DELAY_MS, max }), { minLength: 1, maxLength: 2 });

/** What becomes of each message in turn, round and round: a delay for each copy that arrives. */
const fates = fc.array(fc.oneof(
  { weight: 2, arbitrary: fc.constant([CLEAR_DELAY_MS]) },
  { weight: 2, arbitrary: fc.constant([]) },
  { weight: 3, arbitrary: delays(1500) },
  { weight: 2, arbitrary: delays(25 * SECOND) },
).map(copies => [...copies]), { minLength: 1, maxLength: 3 });

const phone = fc.nat(1);
const machine = fc.nat(STARTING_STATES.length - 1);
const power = fc.constantFrom('on', 'off').map((value): Setting => ({ type: 'power', payload: { power: value } }));
const level = fc.integer({ min: 1, max: 10 })
  .map((intensity): Setting => ({ type: 'intensity', payload: { intensity } }));
const setting = fc.oneof({ weight: 2, arbitrary: power }, { weight: 1, arbitrary: level });
const direction = fc.constantFrom('up', 'down');
const skewMs = fc.constantFrom(0, 12 * MINUTE, -12 * MINUTE, -DAY);

function step<Kind extends string, Fields>(
  weight: number,
  kind: Kind,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  const arbitrary = fc.record<Fields>(fields, { noNullPrototype: true }).map(values => ({ do: kind, ...values }));
  return { weight, arbitrary };
}

const faults = [
  step(6, 'phoneFaults', { phone, direction, fates }),
  step(8, 'machineFaults', { machine, direction, fates }),
] as const;

const anyStep = fc.oneof(
  step(12, 'tap', { phone, machine, setting }),
  step(5, 'rapidTaps', { phone, machine, gapMs: fc.nat(300) }),
  step(6, 'group', { phone, setting }),
  step(2, 'retry', { phone }),
  step(3, 'putBack', { phone }),
  step(2, 'regret', { phone, setting, afterMs: fc.oneof(fc.nat(2 * SECOND), fc.nat(12 * SECOND)) }),
  step(2, 'dismiss', { phone, machine, type: fc.constantFrom('power', 'intensity') }),
  step(1, 'orderOff', { phone, machine }),
  step(1, 'missOff', { phone, machine, order: fc.boolean() }),
  step(10, 'wait', { ms: fc.nat(1500) }),
  step(8, 'wait', { ms: fc.nat(14 * SECOND) }),
  ...faults,
  step(4, 'clearLinks', {}),
  step(4, 'button', { machine }),
  step(2, 'reboot', { machine, skewMs, downMs: fc.nat(6 * SECOND) }),
  step(1, 'goOffline', { machine }),
  step(2, 'reconnect', { machine }),
  step(2, 'restartServer', { downMs: fc.nat(6 * SECOND) }),
  step(2, 'stepServerClock', { skewMs: fc.constantFrom(0, 3 * SECOND, -5 * SECOND, -30 * SECOND, HOUR, -HOUR) }),
  step(2, 'background', { phone, asleep: fc.boolean(), skewMs, awayMs: fc.nat(20 * SECOND) }),
  step(3, 'restartApp', { phone, awayMs: fc.nat(20 * SECOND) }),
  step(2, 'setDate', { phone, skewMs }),
  step(2, 'intrude', { machine, setting }),
  step(2, 'revoke', {}),
);

/** The second phone is the owner's too, or a guest's who is given the first machine alone. */
export const scenarios = fc.record({
  secondPhoneIsGuest: fc.boolean(),
  faultsAtStart: fc.array(fc.oneof(...faults), { maxLength: 10 }),
  steps: fc.array(anyStep, { minLength: 1, maxLength: 30, size: 'max' }),
}, { noNullPrototype: true });

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export type Step = ValueOf<typeof anyStep>;
export type Scenario = ValueOf<typeof scenarios>;

import type { ActivityDetail, Power, Setting, SettingType } from '@scent/core';
import type { Verdict } from '../../apps/mobile/src/stores/machines/verdict';
import type { Caller } from '../../apps/server/src/accounts/caller';
import type { Moment, SimMachine, State } from '../sim-machine';
import type { SimPhone } from '../sim-phone';
import type { World } from '../world';
import type { Skew, StoredCommand } from './server-records';
import type { Trouble } from './troubles';
import { ACK_MARGIN_MS, endOf, hasSetting, SECOND } from '@scent/core';
import { OWNER } from '../world';

export const TYPES: SettingType[] = ['power', 'intensity', 'timer'];

/** One gesture's part on one machine. */
export type Tap = {
  id: string;
  phone: SimPhone;
  machine: SimMachine;
  setting: Setting;
  at: number;
  /** Its place among all taps. */
  number: number;
  /** The `order` of the latest command that its phone knew of. */
  knewOrder: number;
  clockWasGood: boolean;
  allowed: boolean;
  /** For a Retry or the very same tap again: the id of the gesture's first tap. */
  repeats?: string;
  /** For a Retry of the server's mark: the `order` of the ask that was missed. */
  retriesOrder?: number;
  /** What a Put back is for: the id of a gesture's first tap, or of an entry in Activity. */
  putsBack?: { gesture?: string; entry?: string; includeChanged: boolean };
  phoneLeft?: boolean;
  /** The server's clock was stepped during its 10 s. */
  acrossStep?: boolean;
  dismissed?: boolean;
};

/** A verdict that a phone showed: of its own tap, or as a mark of the server's. */
export type Showing = {
  phone: SimPhone;
  machine: SimMachine;
  setting: Setting;
  verdict: Verdict;
  tap: Tap | undefined;
  /** The `order` of the machine's latest command, as the phone knew it. */
  latestOrder: number;
  from: number;
  until: number;
  /** How far the phone's idea of the server's time was behind. */
  lagMs: number;
};

export type Order = { machine: SimMachine; power: Power; userId: string; at: number };

/** A tap on a result's Put back, with what the phone knew of each of the gesture's machines. */
export type PutBackOffer = {
  gesture: string;
  at: number;
  serverAt: number;
  machines: { machine: SimMachine; lastTap: Tap; knewOrder: number | undefined; addressed: boolean }[];
};

/** What the referee has seen happen. */
export type Evidence = {
  world: World;
  taps: Tap[];
  tapByWireId: Map<string, Tap>;
  showings: Showing[];
  troubles: Trouble[];
  orders: Order[];
  /** The misses, by their `order`, whose dismissal reached the server. */
  dismissals: { machine: SimMachine; order: number; at: number }[];
  offers: PutBackOffer[];
  detailsSeen: ActivityDetail[];
  revokedAt: number;
  /** Notes a broken promise by its number. */
  expect: (promise: number | string, holds: boolean | undefined, otherwise: string) => void;
};

/** The same, with the server's records once the scenario is over. */
export type Findings = Evidence & { commands: StoredCommand[]; skews: Skew[]; steppedMs: number };

export function mayUse({ world, revokedAt }: Evidence, caller: Caller, machine: SimMachine): boolean {
  return caller === OWNER || (machine === world.machines[0] && revokedAt === Infinity);
}

export function has(state: State, setting: Setting): boolean {
  return hasSetting({ ...state, slots: [] }, setting);
}

export function isSwitchOff(setting: Setting): boolean {
  return setting.type === 'timer' && setting.payload.timer?.kind === 'off';
}

/** The states that held at any moment of this time. */
export function statesDuring(timeline: Moment[], from: number, until: number): Moment[] {
  return timeline.filter(({ at }, index) => at <= until && (timeline[index + 1]?.at ?? Infinity) >= from);
}

export type Spot = { phone: SimPhone; machine: SimMachine; type: SettingType };

export function tapsOn({ taps }: Evidence, { phone, machine, type }: Spot): Tap[] {
  return taps.filter(tap => tap.phone === phone && tap.machine === machine && tap.setting.type === type);
}

export function rowOf({ commands }: Findings, tap: Tap): StoredCommand | undefined {
  return commands.find(({ id, machineId }) => id === tap.id && machineId === tap.machine.id);
}

export function tapOf({ taps }: Findings, row: StoredCommand): Tap | undefined {
  return taps.find(({ id, machine }) => id === row.id && machine.id === row.machineId);
}

type Span = { from: number; until: number };

export type Ask = StoredCommand & { order: number; setting: Setting };

/** All that the server took up for one setting of a machine, in order. */
export function asksOf({ commands }: Findings, machine: SimMachine, type: SettingType): Ask[] {
  return commands
    .filter(row => row.machineId === machine.id && row.type === type && row.order !== null)
    .map(row => ({
      ...row,
      order: row.order!,
      setting: { type, payload: JSON.parse(row.payload) } as Setting,
    }))
    .sort((left, right) => left.order - right.order);
}

export function carriedOutAt({ tapByWireId }: Evidence, tap: Tap): number | undefined {
  return tap.machine.carriedOut.find(({ command }) => tapByWireId.get(command.id) === tap)?.at;
}

export function wasPressed(machine: SimMachine, { type }: Setting, { from, until }: Span) {
  return type === 'power' && machine.pressedAt.some(at => from <= at && at <= until);
}

/** The true times, from `since` on, at which the server's clock reached this or was set past it. */
function timesServerReached({ skews }: Findings, utcMs: number, since: number): number[] {
  return skews.flatMap(({ from, skewMs }, index) => {
    const at = Math.max(from, since, utcMs - skewMs);
    return at <= (skews[index + 1]?.from ?? Infinity) ? at : [];
  });
}

export function whenServerReached(findings: Findings, utcMs: number, since: number): number {
  return Math.min(...timesServerReached(findings, utcMs, since));
}

/** When the server had heard all that the machine did up to this time. */
export function whenHeard({ reported }: SimMachine, at: number): number {
  return reported.find(({ madeAt }) => madeAt >= at)?.at ?? Infinity;
}

/** By when the server had done what fell due at this time. */
function whenServerRan({ troubles }: Findings, at: number): number {
  const outages = troubles.filter(trouble => trouble.with === 'outage' && trouble.from <= at && at <= trouble.until);
  return Math.max(at + ACK_MARGIN_MS, ...outages.map(({ until }) => until));
}

/** A switch-off that was asked fell due in this time: by the server's clock, or on the machine until that was heard. */
export function switchOffMayFall(findings: Findings, machine: SimMachine, { from, until }: Span): boolean {
  return asksOf(findings, machine, 'timer').some(({ setting, createdAt, settledAt }) => {
    if (!isSwitchOff(setting))
      return false;
    const lastHeld = machine.timeline.findLastIndex(state => has(state, setting));
    const droppedAt = lastHeld < 0 ? undefined : machine.timeline[lastHeld + 1]?.at;
    // A timer is on time within a second. One that is missed is known to be so only when its command has ended.
    const dues = timesServerReached(findings, endOf(setting), createdAt);
    const noticedAt = (dueAt: number) => whenServerRan(findings, Math.max(dueAt, settledAt));
    const wasCarriedOut = droppedAt !== undefined && machine.timeline[lastHeld + 1]!.power === 'off';
    return dues.some(dueAt => dueAt - SECOND <= until && noticedAt(dueAt) >= from)
      || (wasCarriedOut && droppedAt <= until && whenHeard(machine, droppedAt) >= from);
  });
}

/** The server may have learned, since this ask, that the button or a timer has changed the power. */
export function mayHaveChangedUnasked(findings: Findings, ask: Ask, until: number): boolean {
  const machine = findings.world.machines.find(({ id }) => id === ask.machineId)!;
  const from = ask.createdAt;
  const pressed = machine.pressedAt.some(at => at <= until && whenHeard(machine, at) >= from);
  return ask.type === 'power' && (pressed || switchOffMayFall(findings, machine, { from, until }));
}

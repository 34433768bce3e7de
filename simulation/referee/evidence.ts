import type { Setting, SettingType, Verdict } from '@scent/core';
import type { Moment, SimMachine, State } from '../sim-machine';
import type { SimPhone } from '../sim-phone';
import type { World } from '../world';
import type { StoredCommand } from './server-records';
import { hasSetting } from '@scent/core';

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
  /** The id that a Put back named its action by. */
  putsBack?: string;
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

export type Trouble = {
  party: SimPhone | SimMachine;
  direction?: 'up' | 'down';
  from: number;
  until: number;
  outage?: boolean;
  longestDelay: number;
};

export type Order = { machine: SimMachine; userId: string; at: number };

/** What the referee has seen happen. */
export type Evidence = {
  world: World;
  taps: Tap[];
  tapByWireId: Map<string, Tap>;
  showings: Showing[];
  troubles: Trouble[];
  orders: Order[];
  /** The misses, by their `order`, whose dismissal reached the server. */
  dismissals: { machine: SimMachine; order: number }[];
  revokedAt: number;
  /** Notes a broken promise by its number. */
  expect: (promise: number | string, holds: boolean | undefined, otherwise: string) => void;
};

/** The same, with the server's records once the scenario is over. */
export type Findings = Evidence & { commands: StoredCommand[]; steppedBackMs: number };

export function has(state: State, setting: Setting): boolean {
  return hasSetting({ ...state, slots: [], timer: null }, setting);
}

/** The states that held at any moment of this time. */
export function statesDuring(timeline: Moment[], from: number, until: number): Moment[] {
  return timeline.filter(({ at }, index) => at <= until && (timeline[index + 1]?.at ?? Infinity) >= from);
}

export function rowOf({ commands }: Findings, tap: Tap): StoredCommand | undefined {
  return commands.find(({ id, machineId }) => id === tap.id && machineId === tap.machine.id);
}

export function tapOf({ taps }: Findings, row: StoredCommand): Tap | undefined {
  return taps.find(({ id, machine }) => id === row.id && machine.id === row.machineId);
}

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

export function wasPressed(machine: SimMachine, { type }: Setting, { from, until }: { from: number; until: number }) {
  return type === 'power' && machine.pressedAt.some(at => from <= at && at <= until);
}

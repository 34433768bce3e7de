import type { AlertKind, MachineCommand, Outcome, Result, Setting } from '@scent/core';
import type { CommandKey, MachineRecord } from './record';

export type UserOutcome = Outcome & { userId: string };
export type Outgoing = { serial: string; command: MachineCommand };
export type NewAlert = { userId: string; machineId: string; kind: AlertKind; message: string };

/** News of a stored command. */
export type Progress = CommandKey & {
  machineId: string;
  state?: Outcome['state'];
  reason?: string;
  result?: Result;
};

/** A change that no user asked for, for the owner's activity. */
export type Deed = CommandKey & {
  machineId: string;
  ownerId: string;
  place: string;
  setting: Setting;
  source: 'machine' | 'server';
  cause: 'oil_empty' | 'order' | null;
  result: Result;
};

/** What a step wants done beyond its record. The fleet stores it with the record, or sends it after the commit. */
export type Effect
  = | { type: 'send'; machineId: string; outgoing: Outgoing }
    | { type: 'outcome'; outcome: UserOutcome }
    | { type: 'progress'; progress: Progress }
    | { type: 'deed'; deed: Deed }
    | { type: 'alert'; alert: NewAlert }
    | { type: 'warning'; message: string; fields: Record<string, unknown> }
    | { type: 'disowned'; machineId: string; ownerId: string };

/** A step's own shallow copy of the record. Its fields can be set; what they hold is shared, and read-only. */
export type Draft = { -readonly [Field in keyof MachineRecord]: MachineRecord[Field] };

/** One step in the making: all that a rule may read and write. */
export type Change = {
  readonly machine: Draft;
  readonly now: number;
  readonly effects: Effect[];
  /** Set to end the record's life. */
  deleted: boolean;
};

/** Returned by a rule to refuse its event. Whatever the rule did until then is dropped. */
export class Refusal {
  constructor(
    readonly code: 'invalid' | 'not_joined' | 'owned_by_other' | 'forbidden' | 'no_missed_off',
    readonly details: { field?: string; message?: string } = {},
  ) {}
}

import type { AlertKind, MachineCommand, Outcome, Power, Result, Setting } from '@scent/core';
import type { Ask, AskKey, MachineRecord } from './record';

export type UserOutcome = Outcome & { userId: string };
export type Outgoing = { serial: string; command: MachineCommand };
export type NewAlert = { userId: string; machineId: string; kind: AlertKind; message: string };

/** News of a machine's part in an action: of the command as it was stored, and of what became of the ask. */
export type Progress = {
  actionId: string;
  machineId: string;
  news: {
    state?: Outcome['state'];
    reason?: string;
    result?: Result;
    missReason?: string | null;
    madeChange?: 0 | 1;
    payload?: string;
    at?: number;
    retriedBy?: string;
    retriedAt?: number;
    orderedBy?: string;
    orderedAt?: number;
  };
};

/** An action that no user asked for just then, for the owner's activity. */
export type Deed = AskKey & {
  machineId: string;
  ownerId: string;
  /** Who set the timer, or else the owner. */
  userId: string;
  at: number;
  place: string;
  setting: Setting;
  cause: NonNullable<Ask['cause']>;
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
    | { type: 'disowned'; machineId: string };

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
    readonly code: 'invalid' | 'not_joined' | 'owned_by_other' | 'forbidden' | 'oil_empty' | `no_missed_${Power}`,
    readonly details: { field?: string; message?: string } = {},
  ) {}
}

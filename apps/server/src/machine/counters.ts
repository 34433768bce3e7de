import type { Report } from '@scent/core';
import type { Change, Draft } from './change';
import type { MachineRecord } from './record';

// A machine's counters (`boot`, `rev` and `seq`), for when its firmware or its flash gets them wrong.

/** It leaves room to number above it for ever. */
export const MAX_REPORTED_SEQ = 2 ** 52;

const MESSAGES = {
  boot: 'A machine\'s boot counter went back or stood still, so its reports are ignored. Pair it again',
  rev: 'Ignored a report whose rev did not rise',
};

/** It has carried out a command that the server never numbered, as far as a restored database knows. */
export function hasForgottenCommands(machine: MachineRecord, { seq }: Report): boolean {
  return seq > machine.seq && seq <= MAX_REPORTED_SEQ;
}

/** For a report that is taken. */
export function takeCounters(machine: Draft, { seq }: Report): void {
  // A stored number with no successor came from such a report, before they were ignored.
  const given = machine.seq < Number.MAX_SAFE_INTEGER ? machine.seq : 0;
  machine.seq = Math.max(given, seq <= MAX_REPORTED_SEQ ? seq : 0);
  if (machine.wentBack?.counter === 'boot')
    machine.wentBack = null;
}

/** For a report that is not newer than the last. It is logged once for each connection. */
export function noteWentBack({ machine, effects }: Change, report: Report, link: string): void {
  const { serial, boot, rev, uptimeMs, wentBack } = machine;
  const overtaken = machine.link !== null && machine.link !== link;
  if (overtaken || wentBack?.link === link)
    return;
  const restarted = report.boot < boot || (machine.link === null && report.uptimeMs <= uptimeMs);
  const counter = restarted ? 'boot' : 'rev';
  machine.wentBack = { counter, link };
  const reason = `It sent boot ${report.boot}, rev ${report.rev} after boot ${boot}, rev ${rev}`;
  effects.push({ type: 'warning', message: MESSAGES[counter], fields: { serial, problem: counter, reason } });
}

/** Under a new claim, nothing that it once reported can hold it back. */
export function restartCounters(machine: Draft): void {
  machine.boot = -1;
  machine.seq = 0;
  machine.wentBack = null;
  machine.unanswered = [];
  machine.open = machine.open.map(command => ({ ...command, seq: 0 }));
}

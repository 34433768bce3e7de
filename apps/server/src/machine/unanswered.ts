import type { Report } from '@scent/core';
import type { Draft } from './change';
import type { SentCommand } from './record';

// Commands that have been sent, and that no report has yet shown to be carried out or too late for that.

/** Only a flood of taps on a silent machine gets here. */
const MAX_KEPT = 32;

export function noteSent(machine: Draft, sent: SentCommand): void {
  const earlier = machine.unanswered.find(({ seq }) => seq === sent.seq);
  const applyBy = earlier?.boot === sent.boot ? Math.max(earlier.applyBy, sent.applyBy) : sent.applyBy;
  machine.unanswered = [...machine.unanswered.filter(each => each !== earlier), { ...sent, applyBy }].slice(-MAX_KEPT);
}

/** `answeredSeq` is that of the command which the report answers for good, if any. */
export function dropAnswered(machine: Draft, report: Report, answeredSeq: number | undefined): void {
  if (machine.unanswered.length === 0)
    return;
  // A machine takes no command of a type after a later one of that type.
  const done = machine.unanswered.filter(({ seq }) => seq === report.seq || (seq === answeredSeq && report.ack?.ok));
  const isOver = (sent: SentCommand) => sent.boot !== report.boot
    || sent.applyBy < report.uptimeMs
    || sent.seq === answeredSeq
    || done.some(later => later.setting.type === sent.setting.type && later.seq >= sent.seq);
  machine.unanswered = machine.unanswered.filter(sent => !isOver(sent));
}

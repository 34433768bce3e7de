import type { ActionStanding, Clock, SettingType } from '@scent/core';
import type { LinkPace } from '../../lib/api/link-pace';
import type { Tap } from './attempt';
import type { MachinesState } from './machines-state';
import type { StateChange } from './state-change';
import type { Transport } from './transport';
import { isUnanswered } from './attempt';

type Parts = {
  transport: Transport;
  clock: Clock;
  pace: LinkPace;
  update: (edit: (change: StateChange) => void) => void;
};

type Question = { tap: Tap; type: SettingType; machineIds: string[] };

/** Asks the server about taps that ran out before it had told the phone anything of them. */
export class UnheardTaps {
  private readonly asking = new Set<string>();

  constructor(private readonly parts: Parts) {}

  ask({ entries }: MachinesState): void {
    const questions = new Map<string, Question>();
    for (const [machineId, { attempts }] of entries) {
      for (const { tap, setting: { type }, progress } of Object.values(attempts)) {
        if (progress.stage !== 'overdue' || !isUnanswered(progress) || this.asking.has(tap.id))
          continue;
        const question = questions.get(tap.id) ?? { tap, type, machineIds: [] };
        question.machineIds.push(machineId);
        questions.set(tap.id, question);
      }
    }
    questions.forEach(question => void this.askAbout(question));
  }

  private async askAbout(question: Question): Promise<void> {
    const { transport, clock, pace } = this.parts;
    const { id, deadline } = question.tap;
    // After a sleep or a restart of the app, the request may still be on its way.
    const tooLateToArrive = clock.now() >= deadline;
    const request = new AbortController();
    let cancelTimeout = clock.after(pace.patienceMs, () => request.abort());
    const onProgress = () => {
      cancelTimeout();
      cancelTimeout = clock.after(pace.patienceMs, () => request.abort());
    };
    this.asking.add(id);
    const answer = await transport.lookUp({ id }, { signal: request.signal, onProgress }).catch(() => undefined);
    cancelTimeout();
    this.asking.delete(id);
    if (answer?.body)
      this.take(question, answer.body, tooLateToArrive);
  }

  private take({ tap, type, machineIds }: Question, { results }: ActionStanding, tooLateToArrive: boolean): void {
    const tapId = tap.id;
    const byMachine = new Map(results.map(result => [result.machineId, result]));
    this.parts.update((change) => {
      for (const machineId of machineIds) {
        const result = byMachine.get(machineId);
        if (result || tooLateToArrive)
          change.tell({ machineId, type, tapId }, result ? { type: 'answered', result } : { type: 'never_taken' });
      }
    });
  }
}

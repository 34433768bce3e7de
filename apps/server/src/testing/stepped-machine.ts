import { newMachineRecord } from '../machine/record';
import { step } from '../machine/step';

/** An owned and connected machine, driven through the rules alone. A report repeats what the last one said. */
export function steppedMachine({ oil, ...fields } = {}) {
  let now = Date.parse('2027-01-06T12:00:00Z');
  let state = { boot: 1, rev: 0, uptimeMs: 0, seq: 0, power: 'off', mlPerWorkSecAtLevel1: 0.001 };
  const effects = [];
  const fresh = newMachineRecord({ id: 'machine', serial: 'SERIAL', claim: { hash: 'claim', userId: 'owner' } }, now);
  const effectsOf = type => effects.filter(effect => effect.type === type);

  const machine = {
    record: { ...fresh, ownerId: 'owner', link: 'link', boot: 1, oil: { ...fresh.oil, ...oil }, ...fields },
    sent: type => effectsOf('send').map(({ outgoing }) => outgoing.command).filter(command => command.type === type),
    warnings: () => effectsOf('warning').map(warning => warning.fields),

    apply(event) {
      const stepped = step(machine.record, event, now);
      machine.record = stepped.record;
      effects.push(...stepped.effects);
    },

    report({ ack, ...changed }, afterMs = 0) {
      now += afterMs;
      state = { ...state, rev: state.rev + 1, uptimeMs: state.uptimeMs + afterMs, ...changed };
      machine.apply({ type: 'report', link: 'link', claimHash: 'claim', report: { ...state, ack } });
    },

    answer: (type, ack) => machine.report({ ack: { id: machine.sent(type).at(-1).id, ...ack } }),
  };
  return machine;
}

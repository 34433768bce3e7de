import { MachineControl } from '@/stores/machines/machine-control';
import released from '../stores/machines/fixtures/phone-1.json';

// Apart from `machines.tsx`, so that tests of the logic load no screens.

const [template] = JSON.parse(released.account.machines);

export function machine(name, fields = {}) {
  const idle = { power: 'off', slots: [], fault: 'none', faults: [], latest: {}, missed: [], offWhenBack: null };
  const own = { version: 1, online: true, connected: true, role: 'owner', grant: null };
  return { ...template, id: name, name, place: 'Home', ...idle, ...own, ...fields };
}

const unanswered = () => new Promise(() => {});

/** The real control logic. Calls that the test doesn't play stay unanswered. */
export function startControl(clock, calls, saved) {
  let seq = 0;
  const control = new MachineControl({
    clock,
    wallNow: clock.now,
    random: () => 0,
    numberTap: () => ({ id: `tap ${++seq}`, clientId: 'phone', seq }),
    saved,
    transport: { send: unanswered, ping: unanswered, lookUp: unanswered, dismiss: unanswered, ...calls },
    onNotice: () => {},
    onSignedOut: () => {},
  });
  control.resume();
  return control;
}

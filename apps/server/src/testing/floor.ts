import { randomUUID } from 'node:crypto';
import { COMMAND_LIFETIME_MS, SECOND } from '@scent/core';
import { expect } from 'vitest';
import { WAIT } from './http-client';
import { pairedMachine } from './machines';
import { testServer } from './test-server';

export const ON = { type: 'power', payload: { power: 'on' } };
export const OFF = { type: 'power', payload: { power: 'off' } };
export const level = intensity => ({ type: 'intensity', payload: { intensity } });
export const timer = value => ({ type: 'timer', payload: { timer: value } });

/** An owner called Host, with a machine for each of these starting states, and their gestures through the API. */
export async function floor(...states) {
  const rig = await testServer();
  const owner = await rig.signUp();
  await owner.patch('/me', { displayName: 'Host' });
  const machines = await Promise.all(states.map(state => pairedMachine(owner, { clock: rig.clock, ...state })));
  const view = async ({ id }) => (await owner.get('/machines')).body.machines.find(machine => machine.id === id);
  const shows = (machine, fields) => expect.poll(() => view(machine)).toMatchObject(fields);

  /** It is held until all have ended, unless one of the machines won't answer. */
  async function send(path, { on = machines, by = owner, ...fields }) {
    const body = { id: randomUUID(), machineIds: on.map(({ id }) => id), ...fields };
    const willAnswer = on.every(({ diffuser, conditions }) => diffuser && !conditions.withholdAcks);
    const answer = await by.post(path, body, willAnswer ? WAIT : {});
    const endings = answer.body.results?.map(({ state, reason }) => reason ?? state);
    return { ...answer, id: body.id, results: answer.body.results, endings };
  }

  return {
    rig,
    owner,
    machines,
    view,
    shows,
    powers: () => machines.map(({ flash }) => flash.power),
    tap: (setting, options = {}) => send('/actions', { ...setting, ...options }),
    putBack: ({ id }, options = {}) => send('/actions/put-back', { action: id, ...options }),
    entries: async (query = '', by = owner) => (await by.get(`/activity${query}`)).body.entries,
    timeOut: () => rig.clock.skip(COMMAND_LIFETIME_MS + SECOND),

    async unplug(machine) {
      machine.unplug();
      await shows(machine, { connected: false });
    },

    async guest(displayName, terms) {
      const guest = await rig.confirmedUser();
      await guest.patch('/me', { displayName });
      await owner.post('/grants', { ...rig.window(guest, terms), machineIds: machines.map(({ id }) => id) });
      return { ...guest, revoke: () => owner.post('/guests/revoke', { guestEmail: guest.email }) };
    },
  };
}

import { power, signUp, WAIT } from '../../apps/server/src/testing/http-client';
import { pairedMachine } from '../../apps/server/src/testing/machines';

/** A new account on a running server, with one connected machine. */
export async function ownerWithMachine(url, machineSettings) {
  const owner = await signUp(url);
  const machine = await pairedMachine(owner, machineSettings);
  return {
    owner,
    machine,
    view: async () => (await owner.get('/machines')).body.machines?.find(({ id }) => id === machine.id),
    /** Resolves with how it ended: its state, or the code of the refusal. */
    async tap(value) {
      const { body } = await owner.post(`${machine.path}/commands`, power(value), WAIT);
      return body.command?.state ?? body.code;
    },
  };
}

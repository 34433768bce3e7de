import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { httpClient, power, WAIT } from '../../apps/server/src/testing/http-client';
import { pairedMachine } from '../../apps/server/src/testing/machines';
import { sharedServices } from '../../apps/server/src/testing/services';
import { freshSettings, running } from '../system/command-line';
import { ownerWithMachine } from '../system/one-machine';

it('carries out only one of two requests that bring the same id to two servers at once', async () => {
  const shared = await sharedServices();
  const start = async () => running(['serve'], { ...await freshSettings(), ...shared });
  const [first, second] = await Promise.all([start(), start()]);
  const { owner, machine } = await ownerWithMachine(first.url);
  const other = await pairedMachine(owner);

  for (let round = 0; round < 20; round++) {
    const id = randomUUID();
    const answers = await Promise.all([
      owner.post('/actions', power('on', { id, machineIds: [machine.id] }), WAIT),
      httpClient(second.url, owner.token).post('/actions', power('off', { id, machineIds: [other.id] }), WAIT),
    ]);
    const endings = answers.map(({ body: { results: [{ state, reason }] } }) => reason ?? state);
    expect(endings.sort()).toEqual(['acked', 'id_reused']);
  }
});

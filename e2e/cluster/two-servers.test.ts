import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@scent/core';
import { expect, it } from 'vitest';
import { deleteExcess, POOL_SIZES } from '../../apps/server/src/db/action-pools';
import { HistoryKeeper } from '../../apps/server/src/fleet/history-keeper';
import { prune } from '../../apps/server/src/fleet/prune';
import { heldAfter, httpClient, power, signUp, WAIT } from '../../apps/server/src/testing/http-client';
import { pairedMachine } from '../../apps/server/src/testing/machines';
import { freePort } from '../../apps/server/src/testing/scratch';
import { sharedServices, startRedis } from '../../apps/server/src/testing/services';
import { testServer } from '../../apps/server/src/testing/test-server';
import { freshSettings, running } from '../system/command-line';

/** Two server processes on one database. The phone talks to the first, and the machines to the second. */
async function twoServers() {
  const redisPort = await freePort();
  const redis = await startRedis(redisPort);
  const shared = { ...await sharedServices(), REDIS_URL: `redis://127.0.0.1:${redisPort}` };
  const settings = [{ ...await freshSettings(), ...shared }, { ...await freshSettings(), ...shared }];
  const [phoneSide, machineSide] = await Promise.all(settings.map(each => running(['serve'], each)));
  const phone = await signUp(phoneSide.url);
  const viaMachineSide = httpClient(machineSide.url, phone.token);
  const machines = await Promise.all(Array.from({ length: 12 }, () => pairedMachine(viaMachineSide)));

  return {
    redis,
    phoneSide,
    machineSide,
    phone,
    viaMachineSide,
    machines,
    restartRedis: () => startRedis(redisPort),
    batch: value => ({ commands: machines.map(({ id }) => power(value, { machineId: id })) }),
    withholdAcks: withholdAcks => machines.forEach(({ conditions }) => Object.assign(conditions, { withholdAcks })),
    /** What a load balancer does when a server dies. */
    moveMachines() {
      const broker = `mqtt://127.0.0.1:${settings[0].MQTT_PORT}`;
      machines.forEach(machine => machine.bind({ ...machine.flash.binding, broker }));
    },
    powers: () => new Set(machines.map(({ flash }) => flash.power)),
  };
}

const outcomesOf = ({ body }) => new Set(body.commands.map(({ state, reason }) => reason ?? state));

it('carries commands, acknowledgements and changes between the servers, in one order', async () => {
  const { phone, viaMachineSide, machines, batch, powers } = await twoServers();
  expect(outcomesOf(await phone.post('/commands', batch('on'), WAIT))).toEqual(new Set(['acked']));

  const poll = phone.get('/machines?only=changes', heldAfter(await phone.get('/machines'), 25));
  await sleep(200);
  machines[3].diffuser.pressButton();
  const woken = await Promise.race([poll, sleep(15_000, {})]);
  expect(woken.body, 'well before its hold ends').toMatchObject({ machines: [{ id: machines[3].id, power: 'off' }] });

  // Twenty taps of one phone race each other, each sent to both servers.
  const taps = Array.from({ length: 20 }, (_, seq) => ({ ...batch(seq % 2 ? 'off' : 'on'), clientId: 'phone', seq }));
  const sendToBoth = tap => [phone, viaMachineSide].map(server => server.post('/commands', tap, WAIT));
  const answers = await Promise.all(taps.flatMap(sendToBoth));
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([200]));
  expect([outcomesOf(answers.at(-1)), powers()]).toEqual([new Set(['acked']), new Set(['off'])]);
});

it('finishes a batch when the machines\' server is killed', async () => {
  const { phone, machineSide, batch, withholdAcks, moveMachines, powers } = await twoServers();
  withholdAcks(true);
  const answer = phone.post('/commands', batch('on'), WAIT);
  await sleep(300);
  await machineSide.stop('SIGKILL');
  withholdAcks(false);
  moveMachines();
  expect([outcomesOf(await answer), powers()]).toEqual([new Set(['acked']), new Set(['on'])]);
});

it('takes over the repeats and timeouts of a killed server that had answered the phone', async () => {
  const { phone, phoneSide, viaMachineSide, machines, batch, withholdAcks } = await twoServers();
  withholdAcks(true);
  const { commands } = (await phone.post('/commands', batch('on'))).body;
  await phoneSide.stop('SIGKILL');
  machines.slice(1).forEach(({ conditions }) => conditions.withholdAcks = false);
  const stateOf = async ({ id }) => (await viaMachineSide.get(`/commands/${id}`)).body.command.state;
  const endings = ['failed', ...machines.slice(1).map(() => 'acked')];
  await expect.poll(() => Promise.all(commands.map(stateOf)), { interval: 200 }).toEqual(endings);
});

it('stays truthful while Redis is down, and finishes a batch once it is back', async () => {
  const { phone, machines, redis, restartRedis, batch, powers } = await twoServers();
  await redis.kill();
  machines[0].diffuser.setFault('pump');
  const faulty = async () => (await phone.get('/machines')).body.machines.find(({ id }) => id === machines[0].id);
  await expect.poll(faulty).toMatchObject({ fault: 'pump' });

  const answer = phone.post('/commands', batch('on'), WAIT);
  await sleep(2500);
  await restartRedis();
  expect([outcomesOf(await answer), powers()]).toEqual([new Set(['acked']), new Set(['on'])]);
  expect(outcomesOf(await phone.post('/commands', batch('off'), WAIT))).toEqual(new Set(['acked']));
  expect((await phone.get('/alerts')).body.alerts).toHaveLength(1);
});

it('sends no alert twice when both servers see machines go offline at the same moment', async () => {
  const env = await sharedServices();
  const servers = [await testServer({ env }), await testServer({ env })];
  const owner = await servers[0].signUp();
  const machines = await Promise.all(Array.from({ length: 20 }, () => pairedMachine(owner)));
  machines.forEach(machine => machine.unplug());
  const anyConnected = async () => (await owner.get('/machines')).body.machines.some(({ connected }) => connected);
  await expect.poll(anyConnected).toBe(false);
  servers.forEach(({ clock }) => clock.jump(11 * MINUTE));
  await expect.poll(async () => (await servers[0].rows('alerts')).length).toBeGreaterThanOrEqual(20);
  await Promise.all(servers.map(({ clock }) => clock.skip(MINUTE)));
  const alerted = (await servers[0].rows('alerts')).map(({ machineId }) => machineId);
  expect(alerted.sort()).toEqual(machines.map(({ id }) => id).sort());
});

it('drops no more than an account\'s excess activity when two prunings overlap', async () => {
  const rig = await testServer();
  const { owner, machine } = await rig.ownerWithMachine();
  const entries = async () => (await owner.get('/activity')).body.entries;
  for (const value of ['on', 'off'])
    await owner.post('/actions', power(value, { machineIds: [machine.id] }), WAIT);
  const [{ id }] = await entries();
  const [user] = await rig.rows('users');
  const { db, clock, log } = rig.context();
  await db.sql.updateTable('actions').set({ size: POOL_SIZES.own }).where('id', '=', id).execute();

  const overtakenAfterEachStatement = db.sql.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult: ({ result }) => prune(rig.context()).then(() => result),
  });
  const otherServer = new HistoryKeeper(db, clock, log);
  await otherServer.inRounds(deleteExcess({ ...db, sql: overtakenAfterEachStatement }, `own ${user.id}`));
  expect(await entries()).toMatchObject([{ id }]);
});

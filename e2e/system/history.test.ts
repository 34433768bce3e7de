import { randomUUID } from 'node:crypto';
import { DAY, isoTime } from '@scent/core';
import Sqlite from 'better-sqlite3';
import { expect, it, onTestFinished } from 'vitest';
import { POOL_SIZES } from '../../apps/server/src/db/action-pools';
import { heldAfter, httpClient, power, WAIT } from '../../apps/server/src/testing/http-client';
import { pairedMachine } from '../../apps/server/src/testing/machines';
import { seed } from '../../bench/seed';
import { freshSettings, running } from './command-line';

const MANY = 2500;

/** An owner of many machines that never answer and of one that does, and two accounts to share them with. */
async function scene(many = MANY) {
  const settings = await freshSettings();
  const accounts = await seed({ dataDir: settings.DATA_DIR }, { fleets: [many, 0, 0] });
  const { url } = await running(['serve'], settings);
  const [owner, ...guests] = accounts.map(({ token, user }) => ({ ...httpClient(url, token), ...user }));
  const machine = await pairedMachine(owner);
  const machineIds = accounts[0].machines.map(({ id }) => id);
  const database = new Sqlite(`${settings.DATA_DIR}/scent.db`);
  onTestFinished(() => database.close());
  const window = { startsAt: isoTime(Date.now()), endsAt: isoTime(Date.now() + DAY), canEditSchedule: false };
  const terms = { ...window, machineIds: [machine.id, ...machineIds] };

  return {
    owner,
    guests,
    machine,
    share: ({ email }, other) => owner.post('/grants', { ...terms, ...other, guestEmail: email }),
    tap: (user, value, fields) => user.post('/actions', power(value, { machineIds: [machine.id], ...fields }), WAIT),
    allOff: user => user.post('/actions', power('off', { machineIds })),
    entryIds: async () => (await owner.get('/activity')).body.entries.map(({ id }) => id),
    /** As if the newest action were this large, which would take minutes to send. */
    inflateNewest: size => database.exec(`update actions set size = ${size} where id = (select max(id) from actions)`),
    stored: kind => database.prepare('select sum(size) from actions where pool like ?').pluck().get(`${kind} %`),
  };
}

it('lets no flood of refusals push out the history', async () => {
  const { owner, guests: [guest], machine, share, tap, allOff, entryIds, inflateNewest, stored } = await scene();
  await share(guest);
  await tap(owner, 'on');
  inflateNewest(POOL_SIZES.own);
  await tap(guest, 'off');
  inflateNewest(POOL_SIZES.guests);
  const entries = await entryIds();
  await owner.post('/guests/revoke', { guestEmail: guest.email });

  for (let sent = 0; sent <= POOL_SIZES.unlisted; sent += MANY)
    expect((await allOff(guest)).body.results[0].reason).toBe('access_expired');
  await expect.poll(() => stored('unlisted')).toBe(POOL_SIZES.unlisted);
  expect(await entryIds()).toEqual(entries);
  await owner.post('/actions/put-back', { id: randomUUID(), action: entries[0], machineIds: [machine.id] }, WAIT);
  expect(machine.flash.power).toBe('on');
});

it('bounds all guests together, at the cost of the one who has the most', async () => {
  const { owner, guests: [quiet, busy], share, tap, allOff, entryIds, inflateNewest, stored } = await scene();
  await share(quiet);
  await share(busy);
  await tap(owner, 'on');
  await tap(quiet, 'off');
  const others = await entryIds();
  await tap(busy, 'on');
  inflateNewest(POOL_SIZES.guests - 1);

  await allOff(busy);
  await allOff(busy);
  await expect.poll(() => stored('guests')).toBe(1 + 2 * MANY);
  expect((await entryIds()).slice(2)).toEqual(others);
});

it('answers a repeat whose results the cap has taken as expired, and carries nothing out', async () => {
  const { owner, machine, tap, allOff, inflateNewest, stored } = await scene();
  const id = randomUUID();
  await tap(owner, 'on', { id });
  await tap(owner, 'off');
  inflateNewest(POOL_SIZES.own);
  for (let sent = 0; sent < POOL_SIZES.own / 10; sent += MANY)
    await allOff(owner);
  await expect.poll(() => stored('own')).toBe(POOL_SIZES.own / 10);

  expect((await tap(owner, 'on', { id })).body.results).toMatchObject([{ state: 'failed', reason: 'expired' }]);
  expect((await owner.post(`${machine.path}/commands`, power('on', { id }))).body.code).toBe('expired');
  expect((await tap(owner, 'off', { id })).body.results).toMatchObject([{ reason: 'id_reused' }]);
  expect(machine.flash.power).toBe('off');
});

it('keeps a flicker of the power as one entry', async () => {
  const { owner, machine, entryIds } = await scene(0);
  for (let presses = 0; presses < 21; presses++)
    machine.diffuser.pressButton();
  machine.diffuser.setFault('fan');
  await expect.poll(async () => (await owner.get('/machines')).body.machines).toMatchObject([{ fault: 'fan' }]);
  expect(await entryIds()).toHaveLength(1);
});

it('shows a guest nothing from before a grant with a start in the past, and its extension as news', async () => {
  const { owner, guests: [guest], share, tap } = await scene(0);
  await tap(owner, 'on');
  await share(guest, { startsAt: isoTime(Date.now() - DAY) });
  await tap(owner, 'off');
  expect((await guest.get('/activity')).body.entries).toMatchObject([{ payload: { power: 'off' } }]);

  const list = await guest.get('/machines?only=fields');
  const endsAt = isoTime(Date.now() + 2 * DAY);
  await owner.post('/guests/extend', { guestEmail: guest.email, endsAt });
  const { machines, patches } = (await guest.get('/machines?only=fields', heldAfter(list, 1))).body;
  const newer = [...machines, ...patches].filter(({ version }) => version > list.body.machines[0].version);
  expect(newer).toMatchObject([{ grant: { endsAt } }]);
});

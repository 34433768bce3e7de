import { randomUUID } from 'node:crypto';
import { DAY } from '@scent/core';
import { expect, it } from 'vitest';
import { PASSWORD, power, WAIT } from '../testing/http-client';
import { testServer } from '../testing/test-server';

const SLOT = { start: '09:00', end: '17:00', workSec: 15, pauseSec: 120, days: [1], enabled: true };

it('refuses a malformed request with its field and cause, and changes nothing', async () => {
  const rig = await testServer();
  const { owner, machine } = await rig.ownerWithMachine();
  const { path, id: machineId } = machine;
  const item = power('on', { machineId });
  const grant = window => rig.window({ email: 'guest@example.com' }, window);
  const level = intensity => ({ id: randomUUID(), type: 'intensity', payload: { intensity } });
  const tooMany = Array.from({ length: 1001 }, () => power('on', { machineId }));
  const overnight = { ...SLOT, start: '22:00', end: '02:00' };
  const everything = () => Promise.all([
    ...['/machines', `${path}/oil`].map(async url => (await owner.get(url)).text),
    ...['commands', 'grants', 'users', 'claims'].map(rig.rows),
  ]);
  await owner.post(`${path}/commands`, power('off'), WAIT);
  const before = await everything();

  for (const [call, body, field, cause] of [
    ['POST /auth/register', { email: 'nobody', password: PASSWORD }, 'email', 'e-mail address'],
    ['POST /auth/register', { email: 'a@example.com', password: 'short' }, 'password', 'at least 8'],
    ['POST /claims', { serial: machine.serial, secret: 'guess' }, 'secret', 'does not belong'],
    ['POST /machines', { serial: machine.serial, timeZone: 'Mars/Olympus' }, 'timeZone', 'not a time zone'],
    [`PATCH ${path}`, { name: '  ' }, 'name', 'Enter a name'],
    [`PATCH ${path}`, { name: 'x'.repeat(25) }, 'name', 'at most 24'],
    [`PATCH ${path}`, { name: 'a\u0000b' }, 'name', 'can\'t be shown'],
    [`PATCH ${path}`, { name: 'Kept out', lat: 52.5 }, 'lng', 'both'],
    [`PATCH ${path}`, { name: 'Kept out', timeZone: 'IST' }, 'timeZone', 'not a time zone'],
    [`PATCH ${path}/oil`, { capacityMl: 49 }, 'capacityMl', '50 to 5,000'],
    [`PATCH ${path}/oil`, { capacityMl: '187,5' }, 'capacityMl', 'whole millilitres'],
    [`POST ${path}/commands`, power('toggle'), 'payload.power', '"on" or "off"'],
    [`POST ${path}/commands`, { ...power('on'), id: '7' }, 'id', 'UUID'],
    [`POST ${path}/commands`, { id: randomUUID(), type: 'reset', payload: {} }, 'type', '"power"'],
    [`POST ${path}/commands`, level(5.5), 'payload.intensity', '1 to 10'],
    [`POST ${path}/commands`, power('on', { expiresAt: 'soon' }), 'expiresAt', 'ISO 8601'],
    [`POST ${path}/commands`, undefined, 'body', ''],
    ['POST /commands', { commands: [] }, 'commands', 'at least one'],
    ['POST /commands', { commands: tooMany }, 'commands', 'at most 1000'],
    ['POST /commands', { commands: [item, { ...item, id: item.id.toUpperCase() }] }, 'commands.1.id', 'repeated'],
    [`PUT ${path}/schedule`, { slots: [overnight] }, 'slots.0.end', 'End must be after start'],
    [`PUT ${path}/schedule`, { slots: [SLOT, SLOT] }, 'slots.1', 'overlap on Monday'],
    [`PUT ${path}/schedule`, { slots: [1, 2, 3, 4, 5].map(day => ({ ...SLOT, days: [day] })) }, 'slots', 'at most 4'],
    [`POST ${path}/grants`, grant({ from: DAY, to: 1000 }), 'endsAt', 'after start'],
    [`POST ${path}/grants`, grant({ to: 366 * DAY }), 'endsAt', '365 days'],
    [`POST ${path}/grants`, rig.window({ email: owner.email.toUpperCase() }), 'guestEmail', 'your own'],
    ['GET /alerts?limit=0', undefined, 'limit', '1 to 200'],
    ['GET /machines/%00/oil', undefined, 'id', 'an id'],
  ]) {
    const [method, url] = call.split(' ');
    const refusal = { code: 'invalid', field, message: expect.stringContaining(cause) };
    expect(await owner.call(method)(url, body), `${call}: ${field}`).toMatchObject({ status: 400, body: refusal });
  }
  expect(await owner.post('/commands', '{"commands": ['))
    .toMatchObject({ status: 400, body: { code: 'invalid', message: expect.stringContaining('JSON') } });
  const deeplyNested = '['.repeat(100_000) + ']'.repeat(100_000);
  expect(await owner.post('/commands', `{"commands":${deeplyNested}}`)).toMatchObject({ status: 400 });
  expect(await owner.patch(path, { name: 'x'.repeat(20_000) }))
    .toMatchObject({ status: 413, body: { message: expect.stringContaining('16384 bytes') } });
  expect(await everything()).toEqual(before);
});

it('takes input as people type it, and keeps their text as text', async () => {
  const rig = await testServer();
  const { owner, machine } = await rig.ownerWithMachine();
  const name = `'; -- "$t(x)" +/# 🌿`;
  const typed = { name: ` ${name} `, place: 'Cafe\u0301   terrace', timeZone: 'europe/paris' };
  expect((await owner.patch(machine.path, typed)).body)
    .toMatchObject({ name, place: 'Café terrace', timeZone: 'Europe/Paris' });
  await expect.poll(() => machine.flash.name).toBe(name);
  expect((await owner.patch(machine.path, { name: '🌿'.repeat(24) })).status).toBe(200);
  expect((await owner.patch(`${machine.path}/oil`, { capacityMl: '250 ml' })).body.capacityMl).toBe(250);

  await owner.put(`${machine.path}/schedule`, { slots: [{ ...SLOT, start: '9:00', days: [3, 1, 1] }] }, WAIT);
  expect((await owner.get(`${machine.path}/schedule`)).body.slots)
    .toMatchObject([{ index: 0, machineId: machine.id, start: '09:00', days: [1, 3] }]);
});

it('slows a flood of other calls without getting in the way of switching', async () => {
  const rig = await testServer();
  const { owner, machine } = await rig.ownerWithMachine();
  let answers;
  for (let round = 0; round < 31; round++)
    answers = await Promise.all(Array.from({ length: 100 }, () => owner.get('/me')));
  expect(answers.at(-1).status).toBe(429);
  expect(Number(answers.at(-1).headers.get('Retry-After'))).toBeGreaterThan(0);
  expect((await owner.post(`${machine.path}/commands`, power('on'), WAIT)).body.command.state).toBe('acked');
});

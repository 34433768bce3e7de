import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@scent/core';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { PASSWORD, power, signIn, WAIT } from '../testing/http-client';
import { codeIn, testServer } from '../testing/test-server';

const OK = 'ok';
const ROLES = ['nobody', 'stranger', 'pending', 'unconfirmed', 'expired', 'revoked', 'guest', 'scheduler', 'owner'];
const outsiders = {
  nobody: 'unauthorized',
  stranger: 'not_found',
  pending: 'access_expired',
  unconfirmed: 'access_expired',
  expired: 'access_expired',
  revoked: 'access_expired',
};
const forAll = outcome => Object.fromEntries(ROLES.map(role => [role, outcome]));

const ANYONE = forAll(OK);
const SIGNED_IN = { ...ANYONE, nobody: 'unauthorized' };
const GUESTS = { ...ANYONE, ...outsiders };
const SCHEDULERS = { ...GUESTS, guest: 'forbidden' };
const OWNER = { ...SCHEDULERS, scheduler: 'forbidden' };
const onlyOwnerOr = refusal => ({ ...forAll(refusal), nobody: 'unauthorized', owner: OK });

const newAddress = () => ({ email: `${randomUUID()}@example.com`, password: PASSWORD });

async function freshCode(rig, ask) {
  const sent = rig.mails.length;
  await ask();
  await expect.poll(() => rig.mails.length).toBe(sent + 1);
  return codeIn(rig.mails.at(-1));
}

/** Every route, with who may use it and how to call it. Those that take something away come last. */
const TABLE = {
  'GET /health': { may: ANYONE },
  'GET /openapi.json': { may: ANYONE },
  'POST /auth/register': { may: ANYONE, body: newAddress },
  'POST /auth/login': { may: ANYONE, body: ({ owner }) => ({ email: owner.email, password: PASSWORD }) },
  'POST /auth/reset': { may: ANYONE, body: () => ({ email: `${randomUUID()}@example.com` }) },
  'POST /auth/reset/complete': {
    may: ANYONE,
    async body({ rig }) {
      const { email } = await rig.signUp();
      return { email, password: PASSWORD, code: await freshCode(rig, () => rig.nobody.post('/auth/reset', { email })) };
    },
  },
  'GET /me': { may: SIGNED_IN },
  'GET /me/mail': { may: SIGNED_IN },
  'PATCH /me': { may: SIGNED_IN, body: () => ({ displayName: 'Someone' }) },
  'GET /machines': { may: SIGNED_IN },
  'POST /claims': {
    may: onlyOwnerOr('owned_by_other'),
    body: ({ machine }) => ({ serial: machine.serial, secret: machine.flash.secret }),
  },
  'POST /machines': {
    may: onlyOwnerOr('owned_by_other'),
    body: ({ machine }) => ({ serial: machine.serial, timeZone: 'UTC' }),
  },
  'PATCH /machines/{id}': { may: OWNER, body: () => ({ name: 'Renamed' }) },
  'POST /machines/{id}/commands': { may: GUESTS, body: () => power('on') },
  'POST /machines/{id}/commands (schedule)': {
    may: SCHEDULERS,
    body: () => ({ id: randomUUID(), type: 'schedule', payload: { slots: [] } }),
  },
  'POST /commands': { may: GUESTS, body: ({ machine }) => ({ commands: [power('off', { machineId: machine.id })] }) },
  'POST /commands (schedule)': {
    may: SCHEDULERS,
    body: ({ machine }) => (
      { commands: [{ id: randomUUID(), machineId: machine.id, type: 'schedule', payload: { slots: [] } }] }
    ),
  },
  'POST /actions': { may: GUESTS, body: ({ machine }) => power('off', { machineIds: [machine.id] }) },
  'POST /actions (schedule)': {
    may: SCHEDULERS,
    body: ({ machine }) => ({ id: randomUUID(), machineIds: [machine.id], type: 'schedule', payload: { slots: [] } }),
  },
  'POST /actions/put-back': {
    may: GUESTS,
    async body({ owner, machine }) {
      const level = intensity => ({ id: randomUUID(), type: 'intensity', payload: { intensity } });
      await owner.post(`${machine.path}/commands`, level(2), WAIT);
      await owner.post(`${machine.path}/commands`, level(3), WAIT);
      const [{ id: action }] = (await owner.get('/activity')).body.entries;
      return { id: randomUUID(), action, machineIds: [machine.id] };
    },
  },
  'GET /actions/{id}': { may: SIGNED_IN, id: ({ commandId }) => commandId },
  'GET /activity': { may: SIGNED_IN },
  'GET /activity?machineId={id} (one machine)': { may: GUESTS },
  'GET /activity/{id}': {
    may: { ...onlyOwnerOr('not_found'), guest: OK, scheduler: OK },
    id: ({ entryId }) => entryId,
  },
  'DELETE /machines/{id}/missed/{type}': { may: GUESTS, type: 'power' },
  'DELETE /machines/{id}/missed/{type} (schedule)': { may: SCHEDULERS, type: 'schedule' },
  // Nothing was missed here, so those who may give the order are told that.
  'PUT /machines/{id}/off-when-back': { may: { ...forAll('no_missed_off'), ...outsiders } },
  'PUT /off-when-back': {
    may: { ...forAll('no_missed_off'), ...outsiders },
    body: ({ machine }) => ({ machineIds: [machine.id] }),
  },
  'DELETE /machines/{id}/off-when-back': { may: GUESTS },
  'PUT /machines/{id}/on-when-back': { may: { ...forAll('no_missed_on'), ...outsiders } },
  'PUT /on-when-back': {
    may: { ...forAll('no_missed_on'), ...outsiders },
    body: ({ machine }) => ({ machineIds: [machine.id] }),
  },
  'DELETE /machines/{id}/on-when-back': { may: GUESTS },
  'GET /commands/{id}': { may: onlyOwnerOr('not_found'), id: ({ commandId }) => commandId },
  'GET /machines/{id}/schedule': { may: GUESTS },
  'PUT /machines/{id}/schedule': { may: SCHEDULERS, body: () => ({ slots: [] }) },
  'GET /machines/{id}/oil': { may: GUESTS },
  'PATCH /machines/{id}/oil': { may: OWNER, body: () => ({ capacityMl: 300 }) },
  'POST /machines/{id}/oil/reset': { may: OWNER },
  'POST /machines/oil/reset': { may: OWNER, body: ({ machine }) => ({ machineIds: [machine.id] }) },
  'PATCH /machines': { may: OWNER, body: ({ machine }) => ({ machineIds: [machine.id], place: 'Spa' }) },
  'GET /machines/{id}/grants': { may: OWNER },
  'POST /machines/{id}/grants': { may: OWNER, body: ({ rig }) => rig.window({ email: 'friend@example.com' }) },
  'DELETE /machines/{id}/grants/{grantId}': { may: OWNER },
  'POST /grants': {
    may: OWNER,
    body: ({ rig, machine }) => ({ ...rig.window({ email: 'visitor@example.com' }), machineIds: [machine.id] }),
  },
  'GET /guests': { may: SIGNED_IN },
  'POST /guests/extend': {
    may: onlyOwnerOr('not_found'),
    body: ({ rig }) => rig.window({ email: 'visitor@example.com' }, { to: 2 * DAY }),
  },
  'POST /guests/revoke': { may: SIGNED_IN, body: () => ({ guestEmail: 'visitor@example.com' }) },
  'GET /alerts': { may: SIGNED_IN },
  'POST /alerts/{id}/read': { may: onlyOwnerOr('not_found'), id: ({ alertId }) => alertId },
  'POST /alerts/read': { may: SIGNED_IN, body: ({ alertId }) => ({ upTo: alertId }) },
  'POST /guests/leave': {
    // Neither of these two has confirmed their address.
    may: { ...SIGNED_IN, unconfirmed: 'not_found', owner: 'not_found' },
    async body({ rig, lender }, user) {
      await lender.owner.post(`${lender.machine.path}/grants`, rig.window(user));
      return { ownerId: lender.owner.id };
    },
  },
  'GET /guests/left': { may: SIGNED_IN },
  'DELETE /guests/left/{id}': { may: SIGNED_IN, id: ({ lender }) => lender.owner.id },
  'DELETE /machines/{id}': { may: OWNER },
  'POST /auth/confirm': { may: SIGNED_IN },
  'POST /auth/confirm/complete': {
    may: SIGNED_IN,
    body: async ({ rig }, user) => ({ code: user.token && await freshCode(rig, () => user.post('/auth/confirm')) }),
  },
  'POST /me/password': { may: SIGNED_IN, body: () => ({ password: PASSWORD, newPassword: PASSWORD }) },
  'POST /me/email': { may: SIGNED_IN, body: newAddress },
  'POST /me/email/complete': {
    may: SIGNED_IN,
    async body({ rig }, user) {
      const change = newAddress();
      user.email = change.email;
      return { code: user.token && await freshCode(rig, () => user.post('/me/email', change)) };
    },
  },
  'POST /me/delete': { may: SIGNED_IN, spareAccount: true, body: () => ({ password: PASSWORD }) },
  'POST /auth/logout': { may: SIGNED_IN, spareToken: true },
  'POST /auth/logout-all': { may: SIGNED_IN },
};

async function cast(rig) {
  const { owner, machine } = await rig.ownerWithMachine();
  const users = { nobody: rig.nobody, owner, stranger: await rig.confirmedUser(), unconfirmed: await rig.signUp() };
  const share = async (guest, window) => (await owner.post(`${machine.path}/grants`, rig.window(guest, window))).body;
  const windows = {
    unconfirmed: {},
    pending: { from: DAY, to: 2 * DAY },
    expired: { to: MINUTE / 2 },
    revoked: {},
    guest: {},
    scheduler: { canEditSchedule: true },
  };
  const grants = {};
  for (const [role, window] of Object.entries(windows))
    grants[role] = await share(users[role] ??= await rig.confirmedUser(), window);
  await owner.delete(`${machine.path}/grants/${grants.revoked.id}`);
  await rig.clock.skip(MINUTE / 2);

  machine.diffuser.setFault('fan');
  const commandId = (await owner.post(`${machine.path}/commands`, power('on'), WAIT)).body.command.id;
  const [{ id: alertId }] = (await owner.get('/alerts')).body.alerts;
  const [{ id: entryId }] = (await owner.get('/activity')).body.entries;
  const lender = await rig.ownerWithMachine();
  return { rig, users, owner, machine, lender, commandId, alertId, entryId, grantId: grants.pending.id };
}

it('lets each kind of user do on each route just what the table says, and answers as described', async () => {
  const rig = await testServer();
  const scene = await cast(rig);
  const { paths } = (await rig.nobody.get('/openapi.json')).body;
  const routes = Object.entries(paths)
    .flatMap(([path, methods]) => Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`));
  const tabled = Object.keys(TABLE).filter(route => !route.includes('('));
  expect(tabled.sort(), 'every route is in the table').toEqual(routes.sort());

  for (const [route, row] of Object.entries(TABLE)) {
    const { may, body, id = () => scene.machine.id, type, spareToken, spareAccount } = row;
    const [method, pattern] = route.split(' ');
    const outcomes = {};
    for (const role of ROLES) {
      const user = spareAccount && role !== 'nobody' ? await rig.signUp() : scene.users[role];
      const spare = spareToken && user.token && (await signIn(rig.url, user)).token;
      const path = pattern.replace('{id}', id(scene)).replace('{grantId}', scene.grantId).replace('{type}', type);
      const headers = { ...method !== 'GET' && WAIT, ...spare && { Authorization: `Bearer ${spare}` } };
      const answer = await user.call(method)(path, await body?.(scene, user), headers);
      const firstResult = (answer.body?.commands ?? answer.body?.results)?.[0];
      outcomes[role] = answer.status < 300 ? firstResult?.reason ?? OK : answer.body.code;

      if (role in outsiders && route.startsWith('GET /act') && answer.status === 200)
        expect(answer.body.entries ?? answer.body.results, `${route} is empty for ${role}`).toEqual([]);
      expect(Number(answer.headers.get('Server-Time'))).toBeGreaterThan(0);
      if (role in outsiders)
        expect(answer.text, `${route} tells ${role} nothing of the machine`).not.toContain(scene.machine.serial);
      const { responses } = paths[pattern.split('?')[0]][method.toLowerCase()];
      const described = responses[answer.status]?.content?.['application/json'].schema;
      const schema = described && z.fromJSONSchema(described, { defaultTarget: 'openapi-3.0' });
      if (described && answer.body)
        expect(schema.safeParse(answer.body).error, route).toBeUndefined();
    }
    expect(outcomes, route).toEqual(may);
  }
});

it('has no stand-in routes', async () => {
  const { nobody } = await testServer();
  expect((await nobody.get('/sim/machines')).status).toBe(404);
});

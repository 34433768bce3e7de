import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { DAY, MINUTE } from '@scent/core';
import { expect, it } from 'vitest';
import { backUp } from '../cli/backup';
import { restore } from '../cli/restore';
import { pairedMachine } from '../testing/machines';
import { scratchFolder } from '../testing/scratch';
import { testServer } from '../testing/test-server';
import { mailAlerts } from './alert-mail';
import { alertMailText } from './alert-mail-text';

const DUE = 2 * MINUTE + 1000;
const NEXT_TURN = 10 * MINUTE + 1000;

async function hall({ confirmed = true } = {}) {
  const rig = await testServer();
  const owner = await (confirmed ? rig.confirmedUser() : rig.signUp());
  const view = async ({ id }) => (await owner.get('/machines')).body.machines.find(each => each.id === id);
  async function add(details) {
    const machine = await pairedMachine(owner, { clock: rig.clock });
    await owner.patch(machine.path, details);
    return machine;
  }
  const machine = await add({ name: 'Hall' });
  const mailed = () => rig.mails.filter(({ subject }) => subject.endsWith('attention'));
  return {
    rig,
    owner,
    machine,
    add,
    view,
    mailed,
    async report(fault, from = machine) {
      from.diffuser.setFault(fault);
      await expect.poll(() => view(from)).toMatchObject({ fault });
    },
    /** What has been mailed once a server has looked, that much later. Only the mail's own clock moves. */
    async lookAfter(ms) {
      const clock = { now: () => rig.clock.now() + ms };
      await mailAlerts({ ...rig.context(), clock, mailer: rig.mailer });
      return mailed().map(({ text }) => text.split('\n\nOpen')[0]);
    },
  };
}

it('mails an unread alert by itself, across a restart', async () => {
  const { rig, owner, report, mailed } = await hall();
  await report('pump');
  await rig.stop();
  await rig.start();
  await rig.clock.skip(DUE + MINUTE);
  await expect.poll(mailed).toMatchObject([{ to: owner.email, subject: 'A diffuser needs attention' }]);
});

it('waits 2 minutes, mails all that is new by its current name, and then waits 10 minutes', async () => {
  const { owner, machine, add, report, lookAfter } = await hall();
  const bar = await add({ name: 'Bar', place: 'Ground floor' });
  await report('pump');
  await report('fan', bar);
  await owner.patch(machine.path, { name: '<b>Hall</b>' });
  expect(await lookAfter(MINUTE)).toEqual([]);
  const first = 'Pump fault\n- <b>Hall</b>\n\nFan fault\n- Ground floor: Bar';
  expect(await lookAfter(DUE)).toEqual([first]);

  await report('oil_empty', bar);
  expect(await lookAfter(DUE + 9 * MINUTE)).toEqual([first]);
  expect(await lookAfter(DUE + NEXT_TURN)).toEqual([first, 'Out of oil\n- Ground floor: Bar']);
  expect(await lookAfter(DAY)).toHaveLength(2);
});

it.each([
  ['was read', async ({ owner }) => owner.post(`/alerts/${(await owner.get('/alerts')).body.alerts[0].id}/read`)],
  ['is over', ({ report }) => report('none')],
  ['is of a machine that was removed', ({ owner, machine }) => owner.delete(machine.path)],
  ['is of an owner with Notifications off', ({ owner }) => owner.patch('/me', { notifications: false })],
  ['is of an address that is not confirmed', () => {}, { confirmed: false }],
])('mails no alert that %s, and forgets it', async (_name, happen, options = {}) => {
  const made = await hall(options);
  await made.report('pump');
  await happen(made);
  expect([await made.lookAfter(DUE), await made.lookAfter(NEXT_TURN)]).toEqual([[], []]);
  expect(await made.rig.rows('alertsToMail')).toEqual([]);
});

it('mails a fault that seemed over and is back, which raises no second alert', async () => {
  const { report, lookAfter } = await hall();
  await report('pump');
  await report('none');
  expect(await lookAfter(DUE)).toEqual([]);
  await report('pump');
  expect(await lookAfter(DUE)).toEqual(['Pump fault\n- Hall']);
});

it('mails an Off that was missed while the machine still runs', async () => {
  const { rig, owner, machine, view, lookAfter } = await hall();
  const power = value => owner.post(`${machine.path}/commands`, {
    id: randomUUID(),
    type: 'power',
    payload: { power: value },
  });
  await power('on');
  await expect.poll(() => view(machine)).toMatchObject({ power: 'on' });
  machine.unplug();
  await expect.poll(() => view(machine)).toMatchObject({ connected: false });
  await power('off');
  await rig.clock.skip(MINUTE / 2);
  machine.plugIn();
  await expect.poll(() => rig.rows('alerts'), { timeout: 10_000 }).toMatchObject([{ kind: 'missed' }]);
  expect(await lookAfter(DUE)).toEqual(['Didn\'t switch off\n- Hall']);
});

it('keeps an alert through a mail outage and a refused mail, and gives up after a week', async () => {
  const { rig, report, lookAfter } = await hall();
  const { send, isWorking } = rig.mailer;
  await report('pump');
  rig.mailer.isWorking = async () => false;
  expect(await lookAfter(DUE)).toEqual([]);
  rig.mailer.isWorking = isWorking;
  rig.mailer.send = () => Promise.reject(new Error('451 Try later'));
  expect(await lookAfter(DUE)).toEqual([]);
  expect(rig.logs.join()).toContain('451 Try later');
  rig.mailer.send = send;
  expect(await lookAfter(DUE + NEXT_TURN)).toEqual(['Pump fault\n- Hall']);

  await report('fan');
  expect(await lookAfter(8 * DAY)).toHaveLength(1);
});

it('sends one mail when several servers look at the same moment', async () => {
  const { rig, report, lookAfter, mailed } = await hall();
  const SERVERS = 4;
  // None goes on until all have found the alert.
  let arrived = [];
  rig.mailer.isWorking = () => new Promise((resolve) => {
    if (arrived.push(resolve) === SERVERS)
      arrived.forEach(goOn => goOn(true));
  });
  for (const [fault, ms] of [['pump', DUE], ['fan', DUE + NEXT_TURN]]) {
    arrived = [];
    await report(fault);
    await Promise.all(Array.from({ length: SERVERS }, () => lookAfter(ms)));
  }
  expect(mailed()).toHaveLength(2);
});

it('is not held up by a clock that was set back', async () => {
  const { report, lookAfter } = await hall();
  await report('pump');
  await lookAfter(DUE);
  await report('fan');
  expect(await lookAfter(-DAY)).toHaveLength(2);
});

it('mails nothing from before a restore', async () => {
  const { rig, report, lookAfter } = await hall();
  const file = join(scratchFolder(), 'backup.db');
  await report('pump');
  await rig.stop();
  await backUp(rig.settings, file);
  await restore(rig.settings, file, { replace: true });
  await rig.start();
  expect(await rig.rows('alerts')).toMatchObject([{ kind: 'pump', read: 0 }]);
  expect(await lookAfter(DUE)).toEqual([]);
});

it('counts machines in the subject, and cuts a very long list', () => {
  const machines = Array.from({ length: 203 }, (_, index) => ({ id: String(index), name: `Room ${index}`, place: '' }));
  const troubles = machines.map(machine => ({ kind: 'offline', machine }));
  const { subject, text } = alertMailText([...troubles, { kind: 'pump', machine: machines[0] }]);
  expect(subject).toBe('203 diffusers need attention');
  expect(text).toContain('- Room 9\n- Room 10\n');
  expect(text).toContain('- Room 199\n- and 3 more\n');
});

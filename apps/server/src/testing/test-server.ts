import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, isoTime } from '@scent/core';
import { pino } from 'pino';
import { expect, onTestFinished } from 'vitest';
import { startServer } from '../server';
import { readSettings } from '../settings';
import { httpClient, signUp } from './http-client';
import { pairedMachine } from './machines';
import { freePort, scratchFolder } from './scratch';
import { sharedServices } from './services';
import { SkippingClock } from './skipping-clock';

export const codeIn = mail => /\d{8}/.exec(mail.text)[0];

/** The real server on loopback, with its own database, for one test. */
export async function testServer({ env, start, ...options } = {}) {
  const clock = new SkippingClock(start);
  const ports = { PORT: await freePort(), MQTT_PORT: await freePort() };
  const settings = readSettings({ ...ports, DATA_DIR: scratchFolder(), ...await sharedServices(), ...env });
  const mails = [];
  const logs = [];
  const log = pino({ level: 'debug' }, { write: line => logs.push(line) });
  const mailer = { send: async mail => void mails.push(mail), isWorking: async () => true };
  const launch = () => startServer(settings, { clock, log, mailer, ...options });
  let server = await launch();
  onTestFinished(() => server.close());

  const rig = {
    clock,
    settings,
    mailer,
    mails,
    logs,
    url: server.url,
    nobody: httpClient(server.url),
    context: () => server.context,
    rows: table => server.context.db.sql.selectFrom(table).selectAll().execute(),
    signUp: email => signUp(server.url, email),
    // The pause lets `fetch` notice that its kept connections are gone.
    stop: () => server.close().then(() => sleep(50)),
    start: async () => server = await launch(),

    async ownerWithMachine(machineSettings) {
      const owner = await rig.signUp();
      const machine = await pairedMachine(owner, { clock, ...machineSettings });
      const view = async () => (await owner.get('/machines')).body.machines.find(({ id }) => id === machine.id);
      return { owner, machine, view };
    },

    async confirmedUser(email) {
      const user = await rig.signUp(email);
      await user.post('/auth/confirm');
      expect((await user.post('/auth/confirm/complete', { code: codeIn(mails.at(-1)) })).status).toBe(200);
      return user;
    },

    /** A grant's body. Times are in ms from now. */
    window: (guest, { from = 0, to = DAY, canEditSchedule = false } = {}) => (
      {
        guestEmail: guest.email,
        startsAt: isoTime(clock.now() + from),
        endsAt: isoTime(clock.now() + to),
        canEditSchedule,
      }
    ),
  };
  return rig;
}

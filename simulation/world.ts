import { serialOf } from '@scent/core';
import { newFlash } from '@scent/simulator';
import { updateMachine } from '../apps/server/src/control/machine-settings';
import { issueClaim, registerMachine } from '../apps/server/src/control/pairing';
import { migrate } from '../apps/server/src/db/migrations/migrate';
import { openSqlite } from '../apps/server/src/db/sqlite';
import { admitMachine } from '../apps/server/src/fleet/admission';
import { takeReport } from '../apps/server/src/fleet/reports';
import { FakeClock } from '../packages/core/src/testing/fake-clock';
import { SimMachine } from './sim-machine';
import { SimPhone } from './sim-phone';
import { SimServer } from './sim-server';

export const OWNER = { id: 'owner', email: 'owner@example.com', emailConfirmed: true };
export const GUEST = { id: 'guest', email: 'guest@example.com', emailConfirmed: true };

/** Phones, a server and machines, all the real logic, on one fake clock with no sockets between them. */
export class World {
  clock;
  db = openSqlite(':memory:');
  server;
  machines = [];
  phones = [];
  onSend = (_machine, _command) => {};

  constructor(start) {
    this.clock = new FakeClock(start ? Date.parse(start) : undefined);
    this.server = new SimServer(this.db, this.clock, (serial, command) => {
      const machine = this.machines.find(each => each.serial === serial);
      this.onSend(machine, command);
      machine?.deliver(command);
    });
  }

  advance(ms) {
    return this.clock.advance(ms);
  }

  advanceTo(time) {
    return this.advance(Date.parse(time) - this.clock.now());
  }

  /** Waits for a call into the server, which needs the clock to give it its turns. */
  async run(call) {
    const result = call(this.server.context);
    const progress = { done: false };
    result.catch(() => {}).then(() => progress.done = true);
    while (!progress.done)
      await this.advance(0);
    return result;
  }

  /** Pairs a machine with the owner by the real steps, and plugs it in. */
  async addMachine({ timeZone = 'UTC', ...settings } = {}) {
    const secret = `secret ${this.machines.length}`;
    const serial = serialOf(secret);
    const { id, claim } = await this.run(async (context) => {
      const claim = await issueClaim(context, OWNER, { serial, secret });
      await takeReport(context, await admitMachine(context, serial, claim), JSON.stringify({ boot: 0, rev: 0, uptimeMs: 0, seq: 0, power: 'off' }));
      const { id } = await registerMachine(context, OWNER, { serial, timeZone });
      await updateMachine(context, { caller: OWNER, id }, { name: `Machine ${this.machines.length + 1}` });
      return { id, claim };
    });
    const machine = Object.assign(new SimMachine(this, id, { ...newFlash(secret), binding: { broker: '', claim }, ...settings }), { serial });
    this.machines.push(machine);
    machine.plugIn();
    await this.advance(50);
    return machine;
  }

  async addPhone(caller = OWNER) {
    const phone = new SimPhone(this, caller, `phone ${this.phones.length}`);
    this.phones.push(phone);
    phone.control.resume();
    await this.advance(50);
    return phone;
  }

  killServer() {
    this.server.kill();
    this.machines.forEach(machine => machine.serverDied());
  }

  async restartServer() {
    this.killServer();
    await this.server.start();
  }

  rows(table) {
    return this.db.sql.selectFrom(table).selectAll().execute();
  }
}

/** `machines` is a number, or each machine's starting settings. */
export async function createWorld({ machines = 1, start } = {}) {
  const world = new World(start);
  await migrate(world.db);
  await world.db.sql.insertInto('users').values([OWNER, GUEST].map(({ id, email }) => (
    { id, email, emailConfirmed: 1, passwordHash: '', displayName: id, timeZone: 'UTC', pushToken: null, notifications: 1, createdAt: 0 }
  ))).execute();
  await world.server.start();
  for (const settings of Array.isArray(machines) ? machines : Array.from({ length: machines }))
    await world.addMachine(settings);
  return { world, phone: await world.addPhone(), machines: [...world.machines], machine: world.machines[0] };
}

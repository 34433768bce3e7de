import type { MachineCommand } from '@scent/core';
import type { Flash } from '@scent/simulator';
import type { Caller } from '../apps/server/src/accounts/caller';
import type { ActionContext } from '../apps/server/src/control/actions';
import type { Database } from '../apps/server/src/db/database';
import type { Tables } from '../apps/server/src/db/tables';
import { serialOf } from '@scent/core';
import { newFlash } from '@scent/simulator';
import { sql } from 'kysely';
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

export const OWNER: Caller = { id: 'owner', email: 'owner@example.com', emailConfirmed: true };
export const GUEST: Caller = { id: 'guest', email: 'guest@example.com', emailConfirmed: true };

type MachineSettings = Partial<Flash> & { timeZone?: string };
type WorldSettings = { machines?: number | MachineSettings[]; start?: string; db?: Database };

/** Phones, a server and machines, all the real logic, on one fake clock with no sockets between them. */
export class World {
  readonly clock: FakeClock;
  readonly server: SimServer;
  readonly machines: SimMachine[] = [];
  readonly phones: SimPhone[] = [];
  onSend: (machine: SimMachine, command: MachineCommand) => void = () => {};

  constructor(readonly db: Database, start?: string) {
    this.clock = new FakeClock(start ? Date.parse(start) : undefined);
    this.server = new SimServer(this.db, this.clock, (serial, command) => {
      const machine = this.machines.find(each => each.serial === serial);
      if (machine) {
        this.onSend(machine, command);
        machine.deliver(command);
      }
    });
  }

  advance(ms: number): Promise<void> {
    return this.clock.advance(ms);
  }

  advanceTo(time: string): Promise<void> {
    return this.advance(Date.parse(time) - this.clock.now());
  }

  /** Waits for a call into the server, which needs the clock to run its jobs. */
  async run<Result>(call: (context: ActionContext) => Promise<Result>): Promise<Result> {
    const result = call(this.server.context!);
    const progress = { done: false };
    void result.catch(() => {}).then(() => progress.done = true);
    while (!progress.done)
      await this.advance(0);
    return result;
  }

  /** Pairs a machine with the owner by the real steps, and plugs it in. */
  async addMachine({ timeZone = 'UTC', ...settings }: MachineSettings = {}): Promise<SimMachine> {
    const secret = `secret ${this.machines.length}`;
    const serial = serialOf(secret);
    const flash = { ...newFlash(secret), ...settings };
    const { id, claim } = await this.run(async (context) => {
      const claim = await issueClaim(context, OWNER, { serial, secret });
      const session = await admitMachine(context, serial, claim);
      await takeReport(context, session!, { boot: 0, rev: 0, uptimeMs: 0, seq: 0, power: flash.power });
      const { id } = await registerMachine(context, OWNER, { serial, timeZone });
      await updateMachine(context, { caller: OWNER, id }, { name: `Machine ${this.machines.length + 1}` });
      return { id, claim };
    });
    const machine = new SimMachine(this, id, { ...flash, binding: { broker: '', claim } });
    this.machines.push(machine);
    machine.plugIn();
    await this.advance(50);
    return machine;
  }

  async addPhone(caller = OWNER): Promise<SimPhone> {
    const phone = new SimPhone(this, caller, `phone ${this.phones.length}`);
    this.phones.push(phone);
    phone.comeBack();
    await this.advance(50);
    return phone;
  }

  killServer(): void {
    this.server.kill();
    this.machines.forEach(machine => machine.serverDied());
  }

  async restartServer(): Promise<void> {
    this.killServer();
    await this.server.start();
  }

  rows<Table extends keyof Tables>(table: Table): Promise<Tables[Table][]> {
    return this.db.sql.selectFrom(table as keyof Tables).selectAll().execute() as Promise<Tables[Table][]>;
  }
}

function userRow({ id, email }: Caller): Tables['users'] {
  const settings = { timeZone: 'UTC', pushToken: null, notifications: 1 } as const;
  return { id, email, emailConfirmed: 1, passwordHash: '', displayName: id, createdAt: 0, ...settings };
}

export async function newDatabase(): Promise<Database> {
  const db = openSqlite(':memory:');
  await migrate(db);
  return db;
}

async function emptied(db: Database): Promise<Database> {
  const tables = sql<{ name: keyof Tables }>`select name from sqlite_schema where type = 'table' and name != 'format'`;
  for (const { name } of (await tables.execute(db.sql)).rows)
    await db.sql.deleteFrom(name).execute();
  return db;
}

/** `machines` is a number, or each machine's starting settings. A `db` is emptied, which is quicker than a new one. */
export async function createWorld({ machines = 1, start, db }: WorldSettings = {}) {
  const world = new World(await (db ? emptied(db) : newDatabase()), start);
  await world.db.sql.insertInto('users').values([OWNER, GUEST].map(userRow)).execute();
  await world.server.start();
  for (const settings of Array.isArray(machines) ? machines : Array.from({ length: machines }, () => ({})))
    await world.addMachine(settings);
  return { world, phone: await world.addPhone(), machines: [...world.machines], machine: world.machines[0]! };
}

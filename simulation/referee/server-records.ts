import type { CommandRow } from '../../apps/server/src/db/tables';
import type { World } from '../world';
import { sql } from 'kysely';

export type StoredCommand = CommandRow & {
  source: string;
  /** By the server's clock, whereas `createdAt` is the true time. */
  serverAt: number;
  settledAt: number;
  /** It was taken as a later try of the machine's latest action. */
  joined: boolean;
};

/** How far the server's clock was from the true time, from when on. */
export type Skew = { from: number; fromRow: number; skewMs: number };

/** Reads the server's commands with their true times, however its clock was set when it stored them. */
export class ServerRecords {
  readonly skews: Skew[] = [{ from: 0, fromRow: 0, skewMs: 0 }];

  constructor(private readonly world: World) {}

  async stepClock(skewMs: number): Promise<void> {
    const { server, clock } = this.world;
    await this.world.advance(0);
    this.skews.push({ from: clock.now(), fromRow: (await this.world.rows('commands')).length, skewMs });
    server.skewMs = skewMs;
  }

  /** The sizes of its steps, added up. */
  get steppedMs(): number {
    const skews = this.skews.map(({ skewMs }) => skewMs);
    return skews.reduce((sum, skewMs, index) => sum + Math.abs(skewMs - (skews[index - 1] ?? 0)), 0);
  }

  /** `settledAt` gives the true time at which a command ended. */
  async commands(settledAt: (row: CommandRow) => number | undefined): Promise<StoredCommand[]> {
    const sourceOf = new Map((await this.world.rows('actions')).map(({ id, source }) => [id, source]));
    const rows = await this.world.db.sql.selectFrom('commands').selectAll().orderBy(sql`rowid`).execute();
    return rows.map((row, index) => {
      const createdAt = row.createdAt - this.skews.findLast(({ fromRow }) => fromRow <= index)!.skewMs;
      const times = { createdAt, serverAt: row.createdAt, settledAt: settledAt(row) ?? createdAt };
      const joined = row.order !== null && row.result === null;
      return { ...row, ...times, joined, source: sourceOf.get(row.actionId) ?? '' };
    });
  }
}

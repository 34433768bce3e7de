import type { CommandRow } from '../../apps/server/src/db/tables';
import type { World } from '../world';
import { sql } from 'kysely';

export type StoredCommand = CommandRow & { source: string };

/** Reads the server's commands with their true times, however its clock was set when it stored them. */
export class ServerRecords {
  private readonly settings: { upToRow: number; skewMs: number }[] = [];

  constructor(private readonly world: World) {}

  async stepClock(skewMs: number): Promise<void> {
    const { server } = this.world;
    await this.world.advance(0);
    this.settings.push({ upToRow: (await this.world.rows('commands')).length, skewMs: server.skewMs });
    server.skewMs = skewMs;
  }

  /** How far the clock has gone back in all. */
  get steppedBackMs(): number {
    const skews = [...this.settings.map(({ skewMs }) => skewMs), this.world.server.skewMs];
    return skews.reduce((sum, skewMs, index) => sum + Math.max(0, (skews[index - 1] ?? skewMs) - skewMs), 0);
  }

  async commands(): Promise<StoredCommand[]> {
    const { db, server } = this.world;
    const sourceOf = new Map((await this.world.rows('actions')).map(({ id, source }) => [id, source]));
    const rows = await db.sql.selectFrom('commands').selectAll().orderBy(sql`rowid`).execute();
    return rows.map((row, index) => {
      const skewMs = this.settings.find(({ upToRow }) => index < upToRow)?.skewMs ?? server.skewMs;
      return { ...row, createdAt: row.createdAt - skewMs, source: sourceOf.get(row.actionId) ?? '' };
    });
  }
}

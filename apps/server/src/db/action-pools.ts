import type { Database } from './database';
import type { ActionRow } from './tables';
import { sql } from 'kysely';
import { keyList } from './many';

// Stored actions are bounded by pool, so that one kind of author can't push out another's history.
// Each function here does a little, and resolves true if there may be more to do.

/** How many commands each of an account's pools keeps. */
export const POOL_SIZES = {
  /** Its own actions on its own machines. */
  own: 100_000,
  /** Those of all its guests together. */
  guests: 50_000,
  /** Its machines' buttons, timers and empty bottles. */
  machines: 20_000,
  /** What it sent that is in nobody's activity: refusals and new tries. */
  unlisted: 20_000,
};

/** Each may lie on pages of its own in every index. */
const COMMANDS_AT_ONCE = 250;

type PoolKind = keyof typeof POOL_SIZES;
export type Period = { after: number; before: number };
type Sized = Pick<ActionRow, 'id' | 'ownerId' | 'size'>;

export function poolOf({ ownerId, userId, source }: Pick<ActionRow, 'ownerId' | 'userId' | 'source'>): string {
  if (ownerId === '')
    return `unlisted ${userId}`;
  if (source !== 'user')
    return `machines ${ownerId}`;
  return `${userId === ownerId ? 'own' : 'guests'} ${ownerId}`;
}

export const poolsOf = (userId: string): string[] => Object.keys(POOL_SIZES).map(kind => `${kind} ${userId}`);
export const sizeOfPool = (pool: string): number => POOL_SIZES[pool.split(' ')[0] as PoolKind];

/** The first actions that hold this many commands between them. */
export function firstHolding<Action extends Pick<ActionRow, 'size'>>(actions: Action[], commands: number): Action[] {
  let room = commands;
  const filledAt = actions.findIndex(({ size }) => (room -= size) <= 0);
  return filledAt < 0 ? actions : actions.slice(0, filledAt + 1);
}

/** For actions of one pool, which have one owner. */
async function deleteSome(db: Database, actions: Sized[], commands = COMMANDS_AT_ONCE): Promise<boolean> {
  if (!actions[0])
    return false;
  const ids = keyList(db, firstHolding(actions, commands).map(({ id }) => id));
  // Joined to an empty text, so that the database goes by the ids and not through all that the owner has.
  const isOwners = sql<boolean>`"ownerId" || '' = ${actions[0].ownerId}`;
  await db.sql.deleteFrom('commands').where('actionId', 'in', ids).where(isOwners).execute();
  await db.sql.deleteFrom('actions').where('id', 'in', ids).where(isOwners).execute();
  return true;
}

const inPool = (db: Database, pool: string) => db.sql.selectFrom('actions').where('pool', '=', pool);
const isIn = ({ after, before }: Period) => sql<boolean>`(at > ${after} and at < ${before})`;

/** A pool that is too large loses the oldest actions of whoever has the most in it. */
export async function deleteSomeExcess(db: Database, pool: string): Promise<boolean> {
  const total = inPool(db, pool).select(({ fn }) => fn.sum<number>('size').as('total'));
  const largest = inPool(db, pool).select('userId').groupBy('userId').orderBy(sql`sum(size)`, 'desc').limit(1);
  // One statement, or a pruning that runs beside this one could have the same excess deleted twice.
  const oldest = await inPool(db, pool)
    .select(['id', 'ownerId', 'size', total.as('total')])
    .where('userId', '=', largest)
    .where(total, '>', sizeOfPool(pool))
    .orderBy('at')
    .orderBy('id')
    .limit(COMMANDS_AT_ONCE)
    .execute();
  return deleteSome(db, oldest, Math.min(COMMANDS_AT_ONCE, (oldest[0]?.total ?? 0) - sizeOfPool(pool)));
}

/** Without a period, whatever their age. */
export async function deleteSomeActions(db: Database, pool: string, period?: Period): Promise<boolean> {
  const some = inPool(db, pool).select(['id', 'ownerId', 'size']).limit(COMMANDS_AT_ONCE);
  return deleteSome(db, await (period ? some.where(isIn(period)) : some).execute());
}

export async function poolsToPrune(db: Database, tooOld: Period): Promise<string[]> {
  const pools = await db.sql.selectFrom('actions')
    .select(({ fn }) => ['pool', fn.sum<number>('size').as('total')])
    .select(({ fn }) => fn.count<number>('id').filterWhere(isIn(tooOld)).as('old'))
    .groupBy('pool')
    .execute();
  return pools.filter(({ pool, total, old }) => old > 0 || total > sizeOfPool(pool)).map(({ pool }) => pool);
}

export async function deleteSomeCommandsTo(db: Database, machineId: string): Promise<boolean> {
  const key = ['id', 'userId', 'machineId', 'createdAt'] as const;
  const some = db.sql.selectFrom('commands').select(key).where('machineId', '=', machineId).limit(COMMANDS_AT_ONCE);
  const { numDeletedRows } = await db.sql.deleteFrom('commands')
    .where(sql<boolean>`(${sql.join(key.map(sql.ref))}) in ${some}`)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** What a person did to others' machines stays in their owners' activity, as nobody's. */
export async function disownSomeActions(db: Database, userId: string): Promise<boolean> {
  const theirs = db.sql.selectFrom('actions').select(['id', 'size']).where('userId', '=', userId);
  const some = firstHolding(await theirs.limit(COMMANDS_AT_ONCE).execute(), COMMANDS_AT_ONCE);
  const ids = keyList(db, some.map(({ id }) => id));
  await db.sql.updateTable('commands').set({ userId: '' }).where('actionId', 'in', ids).execute();
  await db.sql.updateTable('actions').set({ userId: '' }).where('id', 'in', ids).execute();
  return some.length > 0;
}

/** The same for their Retries and orders in other people's actions. */
export async function disownTries(db: Database, userId: string, machineId: string): Promise<void> {
  const gaveOrder = sql<boolean>`"beforeOrder" like ${`%${userId}%`}`;
  await db.sql.updateTable('commands')
    .set({
      retriedBy: sql`nullif("retriedBy", ${userId})`,
      orderedBy: sql`nullif("orderedBy", ${userId})`,
      beforeOrder: sql`case when not ${gaveOrder} then "beforeOrder" end`,
    })
    .where('machineId', '=', machineId)
    .where(({ eb, or }) => or([eb('retriedBy', '=', userId), eb('orderedBy', '=', userId), gaveOrder]))
    .execute();
}

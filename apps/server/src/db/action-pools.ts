import type { Database } from './database';
import type { Round } from './rounds';
import type { ActionRow } from './tables';
import { sql } from 'kysely';
import { keyList } from './many';
import { ROWS_PER_ROUND } from './rounds';

// Stored actions are bounded by pool, so that one kind of author can't push out another's history.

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

/** Adding a pool up reads all of it, so that is done once for this many of its actions, */
const EXCESS_AT_ONCE = 2500;
/** and for this much of what its busiest author has, as another may then have more. */
const SHARE_AT_ONCE = 1 / 10;
const ACTIONS_COUNTED_AT_ONCE = 10_000;

type PoolKind = keyof typeof POOL_SIZES;
export type Period = { after: number; before: number };
type Sized = Pick<ActionRow, 'id' | 'ownerId' | 'size'>;

export const poolNamed = (kind: PoolKind, userId: string): string => `${kind} ${userId}`;

export function poolOf({ ownerId, userId, source }: Pick<ActionRow, 'ownerId' | 'userId' | 'source'>): string {
  if (ownerId === '')
    return poolNamed('unlisted', userId);
  if (source !== 'user')
    return poolNamed('machines', ownerId);
  return poolNamed(userId === ownerId ? 'own' : 'guests', ownerId);
}

export const sizeOfPool = (pool: string): number => POOL_SIZES[pool.split(' ')[0] as PoolKind];

/** The first actions that hold this many commands between them. */
export function firstHolding<Action extends Pick<ActionRow, 'size'>>(actions: Action[], commands: number): Action[] {
  let room = commands;
  const filledAt = actions.findIndex(({ size }) => (room -= size) <= 0);
  return filledAt < 0 ? actions : actions.slice(0, filledAt + 1);
}

/** Deletes the first of these actions of one pool, each of them whole, and takes them off the list. */
async function deleteFirst(db: Database, actions: Sized[]): Promise<boolean> {
  const first = actions.splice(0, firstHolding(actions, ROWS_PER_ROUND).length);
  if (!first[0])
    return false;
  const ids = keyList(db, first.map(({ id }) => id));
  // Joined to an empty text, so that the database goes by the ids and not through all that the owner has.
  const isOwners = sql<boolean>`"ownerId" || '' = ${first[0].ownerId}`;
  await db.sql.deleteFrom('commands').where('actionId', 'in', ids).where(isOwners).execute();
  await db.sql.deleteFrom('actions').where('id', 'in', ids).where(isOwners).execute();
  return true;
}

const inPool = (db: Database, pool: string) => db.sql.selectFrom('actions').where('pool', '=', pool);
const isIn = ({ after, before }: Period) => sql<boolean>`(at > ${after} and at < ${before})`;

/** In one statement, or a pruning that runs beside this one could have the same excess deleted twice. */
async function findExcess(db: Database, pool: string): Promise<Sized[]> {
  const authors = inPool(db, pool).select(({ fn }) => ['userId', fn.sum<number>('size').as('held')]).groupBy('userId');
  const excess = sql<number>`(select cast(sum(held) as bigint) from authors) - ${sizeOfPool(pool)}`;
  const oldest = await db.sql.with('authors', () => authors)
    .selectFrom('actions')
    .select(['id', 'ownerId', 'size', excess.as('excess'), sql<number>`(select max(held) from authors)`.as('held')])
    .where('pool', '=', pool)
    .where('userId', '=', query => query.selectFrom('authors').select('userId').orderBy('held', 'desc').limit(1))
    .where(excess, '>', 0)
    .orderBy('at')
    .orderBy('id')
    .limit(EXCESS_AT_ONCE)
    .execute();
  return oldest[0] ? firstHolding(oldest, Math.min(oldest[0].excess, oldest[0].held * SHARE_AT_ONCE)) : [];
}

/** A pool that is too large loses the oldest actions of whoever has the most in it. */
export function deleteExcess(db: Database, pool: string): Round {
  const found: Sized[] = [];
  return async () => await deleteFirst(db, found) || found.push(...await findExcess(db, pool)) > 0;
}

/** Without a period, whatever their age. */
export function deleteActions(db: Database, pool: string, period?: Period): Round {
  const some = inPool(db, pool).select(['id', 'ownerId', 'size']).limit(ROWS_PER_ROUND);
  return async () => deleteFirst(db, await (period ? some.where(isIn(period)) : some).execute());
}

/** Goes through all pools, and adds to `found` those that are too large or hold something too old. */
export function findPoolsToPrune(db: Database, tooOld: Period, found: string[]): Round {
  let after = '';
  return async () => {
    const rest = db.sql.selectFrom('actions').select('pool').where('pool', '>', after);
    const last = await rest.orderBy('pool').offset(ACTIONS_COUNTED_AT_ONCE).limit(1).executeTakeFirst();
    const pools = await (last ? rest.where('pool', '<=', last.pool) : rest)
      .select(({ fn }) => fn.sum<number>('size').as('total'))
      .select(({ fn }) => fn.count<number>('id').filterWhere(isIn(tooOld)).as('old'))
      .groupBy('pool')
      .execute();
    found.push(...pools.filter(({ pool, total, old }) => old > 0 || total > sizeOfPool(pool)).map(({ pool }) => pool));
    after = last?.pool ?? after;
    return last !== undefined;
  };
}

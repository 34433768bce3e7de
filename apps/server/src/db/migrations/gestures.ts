import type { MigrationStep } from './step';
import { rewriteMachines } from './rewrite-machines';

type Key = { actionId: string; order: number };
type Format2Ask = Key & {
  setting: { payload: { power?: string } };
  source: string;
  state: keyof typeof RESULT_OF;
  followers?: Key[];
};
type Format2Machine = {
  profile: Record<string, unknown>;
  state: {
    open: { from: object | null; key?: Key }[];
    latest?: Record<string, Format2Ask>;
    unanswered?: { setting: { type: string }; order?: number }[];
    offOrder?: object | null;
    nextOffAt?: number;
  };
};

const RESULT_OF = { open: 'waiting', confirmed: 'done', failed: 'failed', unanswered: 'unconfirmed' };

function newAsk({ source, state, followers, ...kept }: Format2Ask, offOrder: object | null | undefined) {
  const byServer = kept.actionId.endsWith('-oil_empty') ? 'oil_empty' : undefined;
  return {
    ...kept,
    result: RESULT_OF[state],
    cause: source === 'machine' ? 'button' : byServer,
    followers: followers?.map(({ actionId }) => actionId).filter(actionId => actionId !== kept.actionId),
    whenBack: (kept.setting.payload.power === 'off' && state !== 'confirmed' && offOrder) || undefined,
  };
}

/** An order becomes a flag on its ask. One that had outlived a refused On ends, as it would now. */
function newState({ latest = {}, open, unanswered = [], offOrder, nextOffAt, ...kept }: Format2Machine['state']) {
  const askOf = (type: string, order?: number) => (
    latest[type]?.order === order && order !== undefined ? { actionId: latest[type]!.actionId, order } : undefined
  );
  return {
    ...kept,
    latest: Object.fromEntries(Object.entries(latest).map(([type, ask]) => [type, newAsk(ask, offOrder)])),
    open: open.map(({ key, from, ...command }) => (
      { ...command, ask: key, from: from && { ...from, actionId: key?.actionId } }
    )),
    unanswered: unanswered.map(({ order, ...sent }) => ({ ...sent, ask: askOf(sent.setting.type, order) })),
    nextTryAt: nextOffAt ?? 0,
  };
}

const DAY_MS = 86_400_000;

/**
 * An action keeps the time of its first try, and its machines' parts what became of them. Tries that a later one
 * had replaced move to an unlisted action of their sender's. The ids of requests get a table of their own.
 */
export const GESTURES: MigrationStep[] = [
  `create table requests (
    "userId" text not null, id text not null, content text not null, "actionId" text not null, joined text,
    stored integer not null, at bigint not null, "keptUntil" bigint not null, primary key ("userId", id))`,
  `insert into requests
    select "userId", id,
      max(case when exists (select 1 from actions where actions.id = "actionId" and cause = 'put_back')
        then 'put_back' else type || payload end),
      max("actionId"), null, count(*), max("createdAt"), max("createdAt") + ${DAY_MS}
    from commands where id <> "actionId" and "userId" <> '' group by "userId", id`,
  `create index requests_by_age on requests ("keptUntil")`,
  `create index requests_by_joined on requests ("userId", joined, at) where joined is not null`,

  `create table "newCommands" (
    "userId" text not null, id text not null, "machineId" text not null, "actionId" text not null,
    "ownerId" text not null, type text not null, payload text not null, state text not null, reason text,
    "createdAt" bigint not null, "order" bigint, before text, "beforeOrder" text, result text, "missReason" text,
    "madeChange" integer not null, at bigint, "retriedBy" text, "retriedAt" bigint, "orderedBy" text,
    "orderedAt" bigint, primary key (id, "userId", "machineId", "createdAt"))`,
  `insert into "newCommands"
    select "userId", id, "machineId",
      case when result is null then 'unlisted-' || "actionId" else "actionId" end,
      case when result is null then ''
        else coalesce((select "ownerId" from machines where machines.id = "machineId"), '') end,
      type, payload, state, reason, "createdAt", "order", before, null, result,
      case when result in ('failed', 'unconfirmed') then reason end,
      case when result = 'done' and coalesce(before, '') <> payload then 1 else 0 end,
      case when result is not null then "order" end, null, null, null, null
    from commands`,
  `drop table commands`,
  `alter table "newCommands" rename to commands`,
  `create index commands_by_action on commands ("actionId", "machineId")`,
  `create index commands_by_machine on commands ("machineId", at)`,

  `create table "newActions" (
    id text not null, "ownerId" text not null, "userId" text not null, pool text not null, source text not null,
    cause text, type text not null, place text, size integer not null, at bigint not null,
    primary key (id, "ownerId"))`,
  `insert into "newActions"
    select id, "ownerId", "userId",
      case when source <> 'user' then 'machines ' when "userId" = "ownerId" then 'own ' else 'guests ' end || "ownerId",
      source, cause, type, place, size, "startedAt"
    from actions where "ownerId" <> ''`,
  `insert into "newActions"
    select "actionId", '', max("userId"), 'unlisted ' || max("userId"), 'user', null, max(type), null, count(*),
      max("createdAt")
    from commands where "ownerId" = '' group by "actionId"`,
  `drop table actions`,
  `alter table "newActions" rename to actions`,
  `create index actions_by_owner on actions ("ownerId", at, id)`,
  `create index actions_by_user on actions ("userId")`,
  `create index actions_by_pool on actions (pool, "userId", at, id, size)`,

  rewriteMachines<Format2Machine>(({ profile, state }) => ({ profile, state: newState(state) })),
];

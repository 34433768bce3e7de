import type { MigrationStep } from './step';
import { rewriteMachines } from './rewrite-machines';

type Format1Machine = {
  profile: Record<string, unknown>;
  state: { open: unknown[]; taps: { state: string }[] };
};

const isOpen = ({ state }: { state: string }): boolean => state === 'queued' || state === 'sent';
const WAS_OPEN = `state in ('queued', 'sent')`;

/**
 * Commands become the parts of actions. Those of format 1 don't say who else was addressed or what was before,
 * so they are kept without a result, which leaves them out of the activity. One that was open has timed out.
 */
export const ACTIONS: MigrationStep[] = [
  `create table actions (
    id text not null, "ownerId" text not null, "userId" text not null, source text not null, cause text,
    type text not null, payload text not null, place text, size integer not null,
    "startedAt" bigint not null, at bigint not null, primary key (id, "ownerId"))`,
  `create index actions_by_owner on actions ("ownerId", at, id)`,
  `create index actions_by_user on actions ("userId", at)`,
  `insert into actions
    select 'format-1-' || row_number() over (order by "userId"),
      '', "userId", 'user', null, 'power', '{}', null, count(*),
      min("createdAt"), max("createdAt")
    from commands group by "userId"`,

  `create table format_1_commands as select * from commands`,
  `drop table commands`,
  `create table commands (
    "userId" text not null, id text not null, "machineId" text not null, "actionId" text not null,
    type text not null, payload text not null, before text, "order" bigint, state text not null, reason text,
    result text, "createdAt" bigint not null, primary key (id, "userId", "machineId", "createdAt"))`,
  `create index commands_by_action on commands ("actionId", "machineId")`,
  `insert into commands
    select "userId", id, "machineId", (select id from actions where actions."userId" = stored."userId"),
      type, payload, null, null,
      case when ${WAS_OPEN} then 'failed' else state end, case when ${WAS_OPEN} then 'timeout' else reason end,
      null, "createdAt"
    from format_1_commands stored`,
  `drop table format_1_commands`,

  rewriteMachines<Format1Machine>(({ profile, state }) => {
    const taps = state.taps.map(tap => (isOpen(tap) ? { ...tap, state: 'failed', reason: 'timeout' } : tap));
    return { profile, state: { ...state, open: [], taps } };
  }),
];

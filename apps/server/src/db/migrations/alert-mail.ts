import type { MigrationStep } from './step';

/** They start empty and no backup holds them, so nothing from before an upgrade or a restore is mailed. */
export type AlertMailTables = {
  /** Alerts that may still have to be mailed. */
  alertsToMail: { id: string; userId: string; at: number };
  /** When a server last set out to mail each owner. */
  alertMails: { userId: string; at: number };
};

export const ALERT_MAIL: MigrationStep[] = [
  `create table "alertsToMail" (
    id text primary key references alerts (id) on delete cascade, "userId" text not null, at bigint not null)`,
  `create index alerts_to_mail_by_user on "alertsToMail" ("userId")`,
  `create table "alertMails" ("userId" text primary key references users (id) on delete cascade, at bigint not null)`,
];

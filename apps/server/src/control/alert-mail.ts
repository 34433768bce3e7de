import type { AlertKind, Cancel } from '@scent/core';
import type { Context } from '../fleet/context';
import type { MachineRecord } from '../machine/record';
import type { Mailer } from '../mail/mailer';
import { DAY, MINUTE, SECOND } from '@scent/core';
import { sql } from 'kysely';
import { messageOf } from '../base/startup-error';
import { keyList } from '../db/many';
import { QUIET_MS } from '../machine/incidents';
import { isMiss } from '../machine/misses';
import { alertMailText } from './alert-mail-text';

/** The time that an owner has to see an alert in the app, and its cause to go by itself. */
const UNREAD_FOR_MS = 2 * MINUTE;
const BETWEEN_MAILS_MS = 10 * MINUTE;
/** So that an address which takes no mail isn't tried for ever. */
const GIVE_UP_AFTER_MS = 7 * DAY;
const LOOK_EVERY_MS = 10 * SECOND;

type MailContext = Context & { mailer: Mailer };

/** A time as far ahead counts too: it is from before the clock was set back, and must not hold mail up. */
function olderThan(column: string, ms: number, now: number) {
  return sql<boolean>`${sql.ref(column)} not between ${now - ms} and ${now + ms}`;
}

function stillHolds(machine: MachineRecord, kind: AlertKind): boolean {
  const { power } = machine.latest;
  return kind === 'missed' ? power?.alerted === true && isMiss(machine, power) : machine.alerted.includes(kind);
}

function findOwnersDue({ db }: Context, now: number) {
  const waiting = db.sql.selectFrom('alertsToMail').select('userId').where(olderThan('at', UNREAD_FOR_MS, now));
  return db.sql.selectFrom('users')
    .leftJoin('alertMails', 'alertMails.userId', 'users.id')
    .select('users.id')
    .where('users.id', 'in', waiting)
    .where(row => row.or([row('alertMails.at', 'is', null), olderThan('alertMails.at', BETWEEN_MAILS_MS, now)]))
    .execute();
}

/** Sorts an owner's waiting alerts into those to mail now and those never to mail. The rest wait on. */
async function sortAlerts({ db, fleet }: Context, userId: string, now: number) {
  const alerts = await db.sql.selectFrom('alertsToMail')
    .innerJoin('alerts', 'alerts.id', 'alertsToMail.id')
    .innerJoin('users', 'users.id', 'alertsToMail.userId')
    .select(['alerts.id', 'machineId', 'kind', 'alerts.at', 'read', 'email', 'emailConfirmed', 'notifications'])
    .where('alertsToMail.userId', '=', userId)
    .orderBy('alerts.id')
    .execute();
  const machines = new Map((await fleet.read(alerts.map(alert => alert.machineId))).map(each => [each.id, each]));
  const newest = new Map(alerts.map(({ id, machineId, kind }) => [`${machineId} ${kind}`, id]));

  const toMail = [];
  const toDrop = [];
  for (const alert of alerts) {
    const { id, machineId, kind } = alert;
    const machine = machines.get(machineId);
    const wanted = alert.emailConfirmed && alert.notifications && !alert.read;
    if (!wanted || machine?.ownerId !== userId || newest.get(`${machineId} ${kind}`) !== id)
      toDrop.push(alert);
    else if (stillHolds(machine, kind))
      toMail.push({ ...alert, machine });
    // A fault that is back soon raises no new alert, so this one waits until it is over for good.
    else if (now >= (machine.clearedAt[kind] ?? -Infinity) + QUIET_MS)
      toDrop.push(alert);
  }
  return { toMail, toDrop };
}

async function stopWaiting({ db }: Context, alerts: { id: string }[]): Promise<void> {
  if (alerts.length > 0)
    await db.sql.deleteFrom('alertsToMail').where('id', 'in', keyList(db, alerts.map(({ id }) => id))).execute();
}

/** Of several servers, one gets an owner's turn. If its mail fails or it dies, the next turn has the same alerts. */
async function takeTurn({ db, clock }: Context, userId: string): Promise<boolean> {
  const at = clock.now();
  const taken = await db.sql.insertInto('alertMails')
    .values({ userId, at })
    .onConflict(conflict => conflict.column('userId')
      .doUpdateSet({ at })
      .where(olderThan('alertMails.at', BETWEEN_MAILS_MS, at)))
    .returning('userId')
    .executeTakeFirst();
  return taken !== undefined;
}

/** False while no mail can be sent. */
async function mailOwner(context: MailContext, userId: string): Promise<boolean> {
  const now = context.clock.now();
  const { toMail, toDrop } = await sortAlerts(context, userId, now);
  await stopWaiting(context, toDrop);
  // Younger ones go along with it, or the rest of an outage would come ten minutes after its first machine.
  const due = toMail.find(({ at }) => Math.abs(now - at) > UNREAD_FOR_MS);
  if (!due)
    return true;
  // Before the turn, so that an outage doesn't use it up.
  if (!await context.mailer.isWorking())
    return false;
  if (await takeTurn(context, userId)) {
    await context.mailer.send({ to: due.email, ...alertMailText(toMail) });
    await stopWaiting(context, toMail);
  }
  return true;
}

export async function mailAlerts(context: MailContext, signal?: AbortSignal): Promise<void> {
  const { db, clock, log } = context;
  const owners = await findOwnersDue(context, clock.now());
  if (owners.length > 0)
    await db.sql.deleteFrom('alertsToMail').where('at', '<', clock.now() - GIVE_UP_AFTER_MS).execute();
  for (const { id } of owners) {
    try {
      if (signal?.aborted || !await mailOwner(context, id))
        return;
    }
    catch (error) {
      log.error({ reason: messageOf(error), userId: id }, 'An alert could not be mailed');
    }
  }
}

/** Returns what stops it. That waits for a mail under way, which the next start would otherwise send again. */
export function startAlertMail(context: MailContext): () => Promise<void> {
  const stopping = new AbortController();
  let round: Promise<void> | undefined;
  let cancel: Cancel;
  function lookLater() {
    cancel = context.clock.after(LOOK_EVERY_MS, () => {
      lookLater();
      round ??= mailAlerts(context, stopping.signal)
        .catch((error: unknown) => context.log.error({ reason: messageOf(error) }, 'Alerts could not be mailed'))
        .finally(() => round = undefined);
    });
  }
  lookLater();
  return async () => {
    stopping.abort();
    cancel();
    await round;
  };
}

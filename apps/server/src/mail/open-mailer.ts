import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { Carrier, Mailer } from './mailer';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@scent/core';
import { messageOf } from '../base/startup-error';
import { openOutbox } from './outbox';
import { openSmtp } from './smtp';

/** Well inside the time that the app waits for an answer. */
const TOO_SLOW_MS = 5 * SECOND;
/** Anyone can ask for a code, so a crowd of requests must not become a crowd of sign-ins at the mail server. */
const CHECK_HOLDS_MS = SECOND;

const NO_MAIL: Mailer = {
  isWorking: async () => false,
  send: () => Promise.reject(new Error('Neither SMTP_URL nor MAIL_OUTBOX is set')),
};

/** Resolves with what is wrong, if anything. */
function problemOf(carrier: Carrier): Promise<string | undefined> {
  return Promise.race([
    carrier.check().then(() => undefined, messageOf),
    sleep(TOO_SLOW_MS, `No answer in ${TOO_SLOW_MS / SECOND} s`, { ref: false }),
  ]);
}

function withHealth(carrier: Carrier, log: Logger): Mailer {
  let latest: Promise<boolean> | undefined;
  let loggedProblem: string | undefined;

  async function check(): Promise<boolean> {
    const reason = await problemOf(carrier);
    if (reason && reason !== loggedProblem)
      log.error({ reason }, 'Mail can\'t be sent');
    if (!reason && loggedProblem)
      log.info('Mail can be sent again');
    loggedProblem = reason;
    setTimeout(() => latest = undefined, CHECK_HOLDS_MS).unref();
    return !reason;
  }

  // At the start too, so that whoever set it up learns of a mistake before a user does.
  latest = check();
  return { send: carrier.send, isWorking: () => latest ??= check() };
}

/** Logs where mail goes. */
export function openMailer({ smtpUrl, mailOutbox, mailFrom }: Settings, log: Logger): Mailer {
  if (smtpUrl) {
    const { protocol, host } = new URL(smtpUrl);
    log.info({ smtp: `${protocol}//${host}`, from: mailFrom }, 'Mail goes to the SMTP server');
    return withHealth(openSmtp(smtpUrl, mailFrom), log);
  }
  if (mailOutbox) {
    log.info({ folder: mailOutbox }, 'Mail goes to files, and is not delivered');
    return withHealth(openOutbox(mailOutbox, mailFrom), log);
  }
  log.warn('Mail goes nowhere, so nobody can reset a password or confirm an address. Set SMTP_URL or MAIL_OUTBOX');
  return NO_MAIL;
}

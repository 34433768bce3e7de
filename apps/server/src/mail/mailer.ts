import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';

export type Mail = { to: string; subject: string; text: string };
export type Mailer = (mail: Mail) => Promise<void>;

function message(from: string, { to, subject, text }: Mail) {
  // As an object, the address is never parsed as a list.
  return { from, to: { name: '', address: to }, subject, text };
}

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({ url, connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 20_000 });
  return async mail => void await transport.sendMail(message(from, mail));
}

/** Without an SMTP server, each mail becomes an .eml file. */
export function outboxMailer(folder: string, from: string): Mailer {
  const transport = createTransport({ streamTransport: true, buffer: true });
  return async (mail) => {
    const sent = await transport.sendMail(message(from, mail));
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFile(join(folder, `${Date.now()}-${randomUUID()}.eml`), sent.message, { mode: 0o600 });
  };
}

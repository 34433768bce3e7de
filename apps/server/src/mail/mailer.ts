export type Mail = { to: string; subject: string; text: string };

export type Mailer = {
  send: (mail: Mail) => Promise<void>;
  /** Whether mail can be sent now. It never depends on how a `send` ended, which would tell who has an account. */
  isWorking: () => Promise<boolean>;
};

/** A way for mail to leave. `check` rejects with the reason why it can't. */
export type Carrier = Pick<Mailer, 'send'> & { check: () => Promise<unknown> };

/** The mail as nodemailer takes it. */
export function addressed(from: string, { to, subject, text }: Mail) {
  // As an object, the address is never parsed as a list.
  return { from, to: { name: '', address: to }, subject, text };
}

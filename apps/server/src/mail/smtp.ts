import type { Carrier } from './mailer';
import { SECOND } from '@scent/core';
import { createTransport } from 'nodemailer';
import { isLoopback } from '../network';
import { addressed } from './mailer';

export function openSmtp(url: string, from: string): Carrier {
  const transport = createTransport({
    url,
    // Otherwise smtp:// sends the password and our codes in clear to whoever offers no STARTTLS.
    requireTLS: !isLoopback(new URL(url).hostname),
    connectionTimeout: 8 * SECOND,
    greetingTimeout: 8 * SECOND,
    socketTimeout: 20 * SECOND,
  });
  return {
    check: () => transport.verify(),
    send: async mail => void await transport.sendMail(addressed(from, mail)),
  };
}

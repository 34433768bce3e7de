import type { Carrier } from './mailer';
import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import { addressed } from './mailer';

/** Each mail becomes an .eml file. */
export function openOutbox(folder: string, from: string): Carrier {
  const transport = createTransport({ streamTransport: true, buffer: true });
  const makeFolder = () => mkdir(folder, { recursive: true, mode: 0o700 });
  return {
    check: () => makeFolder().then(() => access(folder, constants.W_OK)),
    async send(mail) {
      const sent = await transport.sendMail(addressed(from, mail));
      await makeFolder();
      await writeFile(join(folder, `${Date.now()}-${randomUUID()}.eml`), sent.message, { mode: 0o600 });
    },
  };
}

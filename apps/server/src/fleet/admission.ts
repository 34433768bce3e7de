import type { MachineRecord } from '../machine/record';
import type { Context } from './context';
import { randomBytes, randomUUID } from 'node:crypto';
import { hashOf } from '../base/secrets';
import { belongsToAnother, recordOfJoined } from '../machine/ownership';
import { findBySerial } from './machine-store';

/** One connection of one machine. */
export type MachineSession = { machineId: string; serial: string; claimHash: string; link: string; account: string };

/** Lets a machine in by its claim. The first use of a claim makes it the machine's only password. */
export async function admitMachine(
  { db, fleet }: Context,
  serial: string,
  password: string,
): Promise<MachineSession | undefined> {
  const hash = hashOf(password);
  const link = randomBytes(6).toString('base64url');
  const sessionFor = ({ id, claim }: MachineRecord): MachineSession => (
    { machineId: id, serial, claimHash: hash, link, account: claim.userId }
  );
  const known = await findBySerial(db, serial);
  if (known?.claim.hash === hash)
    return sessionFor(known);

  return fleet.change(known ? [known.id] : [], async (workspace) => {
    const { tx, now } = workspace;
    const unused = await tx.sql.deleteFrom('claims')
      .where('hash', '=', hash)
      .where('serial', '=', serial)
      .where('expiresAt', '>', now)
      .returning('userId')
      .executeTakeFirst();
    const existing = known && workspace.find(known.id);
    if (!unused || (existing && belongsToAnother(existing, unused.userId)))
      return;

    const claim = { hash, userId: unused.userId };
    if (existing?.ownerId) {
      workspace.apply(existing.id, { type: 'pairAgain', claim });
      return sessionFor(existing);
    }
    if (existing)
      workspace.apply(existing.id, { type: 'discard' });
    const record = recordOfJoined({ id: randomUUID(), serial, claim }, now, existing);
    workspace.add(record);
    return sessionFor(record);
  });
}

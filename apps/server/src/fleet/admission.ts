import type { Context } from './context';
import { randomBytes } from 'node:crypto';
import { hashOf } from '../base/secrets';
import { newMachineRecord } from '../features/machines/machine-record';
import { findBySerial } from './machine-store';

/** One connection of one machine. */
export type MachineSession = { machineId: string; serial: string; claimHash: string; link: string };

/** Lets a machine in by its claim. The first use of a claim makes it the machine's only password. */
export async function admitMachine({ db, fleet }: Context, serial: string, claim: string): Promise<MachineSession | undefined> {
  const hash = hashOf(claim);
  const sessionFor = (machineId: string) => ({ machineId, serial, claimHash: hash, link: randomBytes(6).toString('base64url') });
  const known = await findBySerial(db, serial);
  if (known?.claim.hash === hash)
    return sessionFor(known.id);

  return fleet.change(known ? [known.id] : [], async ({ tx, now, machines }) => {
    const unused = await tx.sql.deleteFrom('claims')
      .where('hash', '=', hash)
      .where('serial', '=', serial)
      .where('expiresAt', '>', now)
      .returning('userId')
      .executeTakeFirst();
    const existing = known && machines.get(known.id);
    if (!unused || (existing?.ownerId && existing.ownerId !== unused.userId))
      return;

    const binding = { hash, userId: unused.userId };
    if (existing?.ownerId) {
      // Paired again by its owner: all its data stays, and the order of its reports starts over.
      Object.assign(existing, { claim: binding, boot: -1, link: null });
      return sessionFor(existing.id);
    }
    if (existing)
      machines.delete(existing.id);
    const record = newMachineRecord(serial, binding, now);
    machines.set(record.id, record);
    return sessionFor(record.id);
  });
}

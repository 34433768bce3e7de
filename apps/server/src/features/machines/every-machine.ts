import type { Context } from '../../fleet/context';
import type { MachineRecord } from './machine-record';
import type { Turn } from './turn';
import { MACHINES_PER_TURN } from './turn';

export async function changeEveryMachine({ db, fleet }: Context, work: (record: MachineRecord, turn: Turn) => void): Promise<void> {
  const ids = (await db.sql.selectFrom('machines').select('id').execute()).map(({ id }) => id);
  for (let from = 0; from < ids.length; from += MACHINES_PER_TURN)
    await fleet.change(ids.slice(from, from + MACHINES_PER_TURN), turn => turn.machines.forEach(record => work(record, turn)));
}

import type { Context } from '../fleet/context';

type OfMachine = { machineId: string };

/** Looks up, at one go, the name of each row's machine. */
export async function loadMachineNames({ fleet }: Context, rows: OfMachine[]): Promise<(row: OfMachine) => string> {
  const records = await fleet.read(rows.map(({ machineId }) => machineId));
  const names = new Map(records.map(({ id, name }) => [id, name]));
  return ({ machineId }) => names.get(machineId) ?? '';
}

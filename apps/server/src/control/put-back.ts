import type { PutBackRequest, PutBackSkip, Setting } from '@scent/core';
import type { Part } from '../db/command-queries';
import type { ActionRow } from '../db/tables';
import type { Workspace } from '../fleet/workspace';
import type { MachineRecord, Order } from '../machine/record';
import type { Access } from '../machine/view';
import type { AccessLookup } from '../sharing/access';
import type { Plan } from './accept-commands';
import { asOf, asSetting, isChangedSince, sameSetting, whatToPutBack } from '@scent/core';
import { parsePayload, partsOn } from '../db/command-queries';
import { keyList } from '../db/many';
import { machineView } from '../machine/view';
import { isInWindow, loadAccess } from '../sharing/access';

type Undone = { action: ActionRow; part: Part | undefined; machine: MachineRecord; access: Access };
type Choice = Pick<PutBackRequest, 'includeChanged'>;

/** What putting an action back asks of one of its machines now. */
export function putBackFor(undone: Undone, choice: Choice & { now: number }): Setting | PutBackSkip {
  const { action, part, machine, access } = undone;
  if (!isInWindow(action, access))
    return 'before_unknown';
  if (!part)
    return 'no_change';
  const asked = asSetting(part.type, parsePayload(part.payload)!);
  const before = parsePayload(part.before);
  const made = { setting: asked, order: part.order, done: part.result === 'done' };
  const changedSince = isChangedSince(machineView(machine, access), made);
  return whatToPutBack({ asked, before: before && asSetting(part.type, before), changedSince }, choice);
}

const orderBefore = (part: Part | undefined) => (parsePayload(part?.beforeOrder ?? null) as Order | null) ?? undefined;

/** By user id, what those who had given an order may do now. */
async function accessOfGivers(workspace: Workspace, parts: Part[]): Promise<Map<string, AccessLookup>> {
  const { tx, now } = workspace;
  const ordered = parts.filter(orderBefore);
  const lookups = new Map<string, AccessLookup>();
  if (ordered.length === 0)
    return lookups;
  const records = workspace.findAll(ordered.map(({ machineId }) => machineId));
  const giverIds = keyList(tx, ordered.map(part => orderBefore(part)!.userId));
  const givers = await tx.sql.selectFrom('users').selectAll().where('id', 'in', giverIds).execute();
  for (const { id, email, emailConfirmed } of givers)
    lookups.set(id, await loadAccess(tx, { id, email, emailConfirmed: emailConfirmed === 1 }, { records, now }));
  return lookups;
}

/** `actions` are the rows of what is put back: mostly one action. If a machine is in several, the first counts. */
export async function planPutBack(
  workspace: Workspace,
  machineIds: string[],
  { actions, includeChanged }: Choice & { actions: ActionRow[] },
): Promise<Plan> {
  const { tx, now } = workspace;
  const found = await partsOn(tx, actions.map(({ id }) => id), machineIds);
  const rank = ({ actionId }: Part) => actions.findIndex(({ id }) => id === actionId);
  const parts = new Map(found.sort((left, right) => rank(right) - rank(left)).map(part => [part.machineId, part]));
  const givers = await accessOfGivers(workspace, found);

  function orderToRestore(machine: MachineRecord): Order | undefined {
    const order = orderBefore(parts.get(machine.id));
    const access = order && givers.get(order.userId)?.(machine);
    if (order && typeof access === 'object')
      return { ...order, until: Math.min(order.until, access.grant?.endsAt ?? Infinity) };
  }

  return (machine, access, joined) => {
    const part = parts.get(machine.id);
    const action = actions.find(({ id }) => id === part?.actionId) ?? actions[0]!;
    const decide = (choice: Choice) => putBackFor({ action, part, machine, access }, { ...choice, now });
    // A new try would find the machine "changed since" by the first, so it repeats what that asked.
    const before = joined && decide({ includeChanged: true });
    if (joined && typeof before === 'object' && sameSetting(before, asOf(joined.setting, now)))
      return { setting: joined.setting, joins: joined };
    const setting = decide({ includeChanged });
    return typeof setting === 'string' ? setting : { setting, restores: orderToRestore(machine) };
  };
}

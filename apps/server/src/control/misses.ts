import type { Machine, ManyResults, Power, SettingType } from '@scent/core';
import type { Context } from '../fleet/context';
import type { Access } from '../machine/view';
import type { OwnedMachine } from '../sharing/guarded-machines';
import type { Refusals, Selection } from '../sharing/many-machines';
import { currentSetting } from '@scent/core';
import { ApiError } from '../base/api-error';
import { Refusal } from '../machine/change';
import { machineView } from '../machine/view';
import { maySend } from '../sharing/access';
import { withAccess } from '../sharing/guarded-machines';
import { changeAllowed, resultsOf } from '../sharing/many-machines';

export function dismissMiss(context: Context, machine: OwnedMachine, { type, at }: { type: SettingType; at?: string }) {
  return withAccess(context, machine, (workspace, access) => {
    const record = workspace.get(machine.id);
    if (!maySend(access, record.latest[type]?.setting ?? currentSetting(record, type)))
      throw new ApiError('forbidden');
    workspace.apply(machine.id, { type: 'dismissMiss', setting: type, order: at ? Date.parse(at) : undefined });
  });
}

function orderFrom({ userId, grant }: Access, power: Power) {
  return { type: 'giveOrder', power, userId, accessEndsAt: grant?.endsAt ?? Infinity } as const;
}

export function giveOrder(context: Context, machine: OwnedMachine, power: Power): Promise<Machine> {
  return withAccess(context, machine, (workspace, access) => {
    workspace.apply(machine.id, orderFrom(access, power));
    return machineView(workspace.get(machine.id), access);
  });
}

export async function giveOrders(context: Context, selection: Selection, power: Power): Promise<ManyResults> {
  const refusals = await changeAllowed(context, selection, {
    allows: access => maySend(access, { type: 'power', payload: { power } }),
    run(workspace, machines) {
      const refused: Refusals = new Map();
      for (const [id, access] of machines) {
        const answer = workspace.attempt(id, orderFrom(access, power));
        if (answer instanceof Refusal)
          refused.set(id, answer.code);
      }
      return refused;
    },
  });
  return resultsOf(selection.machineIds, refusals);
}

export function cancelOrder(context: Context, machine: OwnedMachine, power: Power): Promise<void> {
  return withAccess(context, machine, (workspace, { userId }) => {
    workspace.apply(machine.id, { type: 'cancelOrder', power, userId });
  });
}

import type { Machine, ManyResults, SettingType } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Context } from '../fleet/context';
import type { Access } from '../machine/view';
import type { OwnedMachine } from '../sharing/guarded-machines';
import type { Refusals } from '../sharing/many-machines';
import { currentSetting } from '@scent/core';
import { ApiError } from '../base/api-error';
import { Refusal } from '../machine/change';
import { machineView } from '../machine/view';
import { maySend } from '../sharing/access';
import { withAccess } from '../sharing/guarded-machines';
import { changeAllowed, resultsOf } from '../sharing/many-machines';

export function dismissMiss(context: Context, machine: OwnedMachine, { type, at }: { type: SettingType; at?: string }) {
  return withAccess(context, machine, (workspace, access) => {
    const machineNow = workspace.get(machine.id);
    if (!maySend(access, machineNow.latest[type]?.setting ?? currentSetting(machineNow, type)))
      throw new ApiError('forbidden');
    workspace.apply(machine.id, { type: 'dismissMiss', setting: type, order: at ? Date.parse(at) : undefined });
  });
}

function orderFrom({ userId, grant }: Access) {
  return { type: 'giveOrder', userId, accessEndsAt: grant?.endsAt ?? Infinity } as const;
}

export function giveOrder(context: Context, machine: OwnedMachine): Promise<Machine> {
  return withAccess(context, machine, (workspace, access) => {
    workspace.apply(machine.id, orderFrom(access));
    return machineView(workspace.get(machine.id), access);
  });
}

export async function giveOrders(context: Context, caller: Caller, machineIds: string[]): Promise<ManyResults> {
  const refusals = await changeAllowed(context, { caller, machineIds }, {
    allows: access => maySend(access, { type: 'power', payload: { power: 'off' } }),
    run(workspace, machines) {
      const refused: Refusals = new Map();
      for (const [id, access] of machines) {
        const answer = workspace.attempt(id, orderFrom(access));
        if (answer instanceof Refusal)
          refused.set(id, answer.code);
      }
      return refused;
    },
  });
  return resultsOf(machineIds, refusals);
}

export function cancelOrder(context: Context, machine: OwnedMachine): Promise<void> {
  return withAccess(context, machine, (workspace, { userId }) => {
    workspace.apply(machine.id, { type: 'cancelOrder', userId });
  });
}

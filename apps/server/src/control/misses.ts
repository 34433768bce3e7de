import type { Machine, ManyResults, SettingType } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Context } from '../fleet/context';
import type { Workspace } from '../fleet/workspace';
import type { Access } from '../machine/view';
import type { OwnedMachine } from '../sharing/guarded-machines';
import { ApiError } from '../base/api-error';
import { machineView } from '../machine/view';
import { loadAccess, maySend } from '../sharing/access';
import { withAccess } from '../sharing/guarded-machines';

export function dismissMiss(context: Context, machine: OwnedMachine, { type, at }: { type: SettingType; at?: string }) {
  return withAccess(context, machine, (workspace, access) => {
    if (!maySend(access, type))
      throw new ApiError('forbidden');
    workspace.apply(machine.id, { type: 'dismissMiss', setting: type, order: at ? Date.parse(at) : undefined });
  });
}

function applyOrder(workspace: Workspace, id: string, { userId, grant }: Access): void {
  workspace.apply(id, { type: 'giveOrder', userId, accessEndsAt: grant?.endsAt ?? Infinity });
}

export function giveOrder(context: Context, machine: OwnedMachine): Promise<Machine> {
  return withAccess(context, machine, (workspace, access) => {
    applyOrder(workspace, machine.id, access);
    return machineView(workspace.get(machine.id), access);
  });
}

export async function giveOrders({ fleet }: Context, caller: Caller, machineIds: string[]): Promise<ManyResults> {
  const results = await fleet.change(machineIds, async (workspace) => {
    const records = machineIds.flatMap(id => workspace.find(id) ?? []);
    const accessTo = await loadAccess(workspace.tx, caller, { records, now: workspace.now });
    return machineIds.map((machineId) => {
      const access = accessTo(workspace.find(machineId));
      if (typeof access === 'string')
        return { machineId, ok: false, reason: access };
      try {
        applyOrder(workspace, machineId, access);
        return { machineId, ok: true };
      }
      catch (error) {
        return { machineId, ok: false, reason: (error as ApiError).body.code };
      }
    });
  });
  return { results };
}

export function cancelOrder(context: Context, machine: OwnedMachine): Promise<void> {
  return withAccess(context, machine, (workspace, { userId }) => {
    workspace.apply(machine.id, { type: 'cancelOrder', userId });
  });
}

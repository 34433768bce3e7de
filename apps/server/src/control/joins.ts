import type { Setting, SettingType } from '@scent/core';
import type { RequestRow } from '../db/tables';
import type { Workspace } from '../fleet/workspace';
import type { CommandAsked } from '../machine/commands';
import type { MachineRecord } from '../machine/record';
import type { Access } from '../machine/view';
import { PairMap } from '../base/pair-map';
import { findActions } from '../db/action-queries';
import { parsePayload, partsOn } from '../db/command-queries';
import { isInWindow } from '../sharing/access';
import { actionsNamed } from './requests';

/** The ask that a new try repeats. */
export type Joined = NonNullable<CommandAsked['joins']> & { setting: Setting };

export type Joins = {
  /** What it names is stored, so this is not the first try to arrive. */
  isKnown: boolean;
  /** The action that it names, if that has only later tries, as its own request never arrived. */
  lost?: string;
  on: (machine: MachineRecord, access: Access) => Joined | undefined;
};

type Asked = { request: RequestRow; joins?: string; type: SettingType; machineIds: string[] };

/** A request joins an earlier action only on machines whose latest ask is still that action's. */
export async function loadJoins({ tx, now }: Workspace, { request, joins, type, machineIds }: Asked): Promise<Joins> {
  const named = joins === undefined ? [] : await actionsNamed(tx, { userId: request.userId, id: joins, now });
  const ids = request.joined ? [...named, request.joined] : named;
  if (ids.length === 0)
    return { isKnown: false, on: () => undefined };

  const actions = new Map((await findActions(tx, ids)).map(action => [action.id, action]));
  const befores = new PairMap<string, string, string | null>();
  for (const { actionId, machineId, before } of await partsOn(tx, ids, machineIds))
    befores.set(actionId, machineId, before);
  return {
    isKnown: actions.size > 0,
    lost: actions.size > 0 && !actions.has(named[0]!) ? named[0] : undefined,
    on(machine, access) {
      const ask = machine.latest[type];
      const [action, before] = ask ? [actions.get(ask.actionId), befores.get(ask.actionId, machine.id)] : [];
      if (ask && action && before !== undefined && isInWindow(action, access))
        return { actionId: ask.actionId, before: parsePayload(before), setting: ask.setting };
    },
  };
}

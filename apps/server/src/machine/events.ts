import type { Change, Refusal } from './change';
import { takeCommand } from './commands';
import { editDetails } from './details';
import { forgetUser } from './forget-user';
import { extendAccess, revokeAccess } from './guests';
import { dismissMiss } from './misses';
import { refill, setCapacity } from './oil';
import { cancelOrder, giveOrder } from './orders';
import { discard, discardIfAbandoned, pairAgain, register, remove } from './ownership';
import { closeLink, loseLinkUnseen } from './presence';
import { takeReport } from './reports';
import { restoreFromBackup } from './restore';

/** All that can happen to a machine, and the rule for each. A rule's second parameter is its event's fields. */
export const RULES = {
  // From a user.
  command: takeCommand,
  dismissMiss,
  giveOrder,
  cancelOrder,
  editDetails,
  refill,
  setCapacity,
  extendAccess,
  revokeAccess,
  register,
  remove,
  forgetUser,

  // From its connection.
  report: takeReport,
  closeLink,
  pairAgain,
  discard,

  // From the server. Every step catches up with the time, so `due` needs nothing more.
  due: (_change: Change): void => {},
  serverStarted: loseLinkUnseen,
  restoreFromBackup,
  discardIfAbandoned,
};

type Rules = typeof RULES;
type FieldsOf<Rule> = Rule extends (change: Change, fields: infer Fields) => unknown ? Fields : never;

export type MachineEvent = { [Type in keyof Rules]: { type: Type } & FieldsOf<Rules[Type]> }[keyof Rules];

/** What the event's rule answers when it doesn't refuse. */
export type ResultOf<Event extends MachineEvent> = Exclude<ReturnType<Rules[Event['type']]>, Refusal>;

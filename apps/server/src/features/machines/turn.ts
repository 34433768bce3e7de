import type { MachineCommand } from '@scent/core';
import type { Database } from '../../db/database';
import type { AlertRow } from '../../db/tables';
import type { UserOutcome } from '../../fleet/change-feed';
import type { MachineRecord } from './machine-record';

export type Outgoing = { serial: string; command: MachineCommand };

/** One transaction over some machines. What it gathers is stored together, and sent only after the commit. */
export type Turn = {
  tx: Database;
  now: number;
  /** The machines asked for, locked. Edit them in place, add one, or delete one. */
  machines: Map<string, MachineRecord>;
  outcomes: UserOutcome[];
  /** The machines on which a phone's latest tap has ended. Polls tell of that, and of no tap that is still open. */
  tapsEnded: Set<string>;
  alerts: AlertRow[];
  outgoing: Outgoing[];
};

/** Work on very many machines goes in turns of this size, so that commands get in between. */
export const MACHINES_PER_TURN = 1000;

import type { Ack, Outcome, Reason } from '@scent/core';
import type { Change } from './change';
import type { Failure, LatestTap, MachinesReason, OpenCommand } from './record';
import { REPEAT_EVERY_MS, RETRY_EXPIRED_MS } from '@scent/core';
import { confirm, miss, noteProgress } from './asks';
import { isSetting } from './record';

type Ending = { state: Outcome['state']; reason?: Failure };
type NewCommand = Pick<OpenCommand, 'what' | 'from' | 'ask' | 'expiresAt' | 'failsAs'>;

/** Has a command's new state stored, and told to whoever waits for it. */
export function tell(change: Change, { from }: OpenCommand, { state, reason }: Ending): void {
  if (!from)
    return;
  const outcome = { userId: from.userId, id: from.id, machineId: change.machine.id, state, reason };
  change.effects.push({ type: 'outcome', outcome });
  noteProgress(change, [from.actionId], { state, reason });
}

/** Does nothing for a command that a newer ask has replaced. */
function endAsk(change: Change, command: OpenCommand, { state, reason = 'refused' }: Ending): void {
  const ask = isSetting(command.what) ? change.machine.latest[command.what.type] : undefined;
  if (!ask || ask.order !== command.ask?.order)
    return;
  const heardNothing = reason === 'timeout' || (reason === 'access_expired' && command.sendings > 0);
  if (state === 'acked')
    confirm(change, ask);
  // The server's own further tries tell nothing new by failing.
  else if (ask.result === 'waiting')
    miss(change, ask, { result: heardNothing ? 'unconfirmed' : 'failed', reason });
}

/** Every command that ends, ends here. */
function settle(change: Change, command: OpenCommand, { state, reason }: Ending): void {
  const { machine } = change;
  machine.open = machine.open.filter(other => other !== command);
  tell(change, command, { state, reason });
  endAsk(change, command, { state, reason });
  const { from } = command;
  if (from) {
    const isThisOne = (tap: LatestTap) => tap.id === from.id && tap.userId === from.userId;
    machine.taps = machine.taps.map(tap => (isThisOne(tap) ? { ...tap, state, reason } : tap));
  }
}

export function failCommands(change: Change, reasonFor: (command: OpenCommand) => Reason | false): void {
  for (const command of change.machine.open) {
    const reason = reasonFor(command);
    if (reason)
      settle(change, command, { state: 'failed', reason });
  }
}

/** The next number, and an id for it. A restored database may give a number out again, but at another time. */
export function nextNumber({ machine, now }: Change): Pick<OpenCommand, 'seq' | 'wireId'> {
  const seq = ++machine.seq;
  return { seq, wireId: `${machine.id.slice(0, 8)}-${now.toString(36)}-${seq}` };
}

/** A machine has at most one open command of a type: the newest. */
export function openCommand(change: Change, { what, from, ask, expiresAt, failsAs }: NewCommand): OpenCommand {
  const { machine, now } = change;
  failCommands(change, older => older.what.type === what.type && 'superseded');
  // Numbered only once the machine has reported on this link, as it may be ahead of a restored database.
  const { seq, wireId } = machine.link === null ? { seq: 0, wireId: '' } : nextNumber(change);
  const command = { what, wireId, from, ask, seq, sendings: 0, expiresAt, failsAs, sendAt: now };
  // The time goes out first, as a timer is read by the machine's clock.
  machine.open = what.type === 'time' ? [command, ...machine.open] : [...machine.open, command];
  return command;
}

export function expireCommands(change: Change): void {
  failCommands(change, command => change.now >= command.expiresAt && command.failsAs);
}

/** Returns the command that the acknowledgement settled, if it settled one. */
export function takeAck(change: Change, ack: Ack): OpenCommand | undefined {
  const { machine, now } = change;
  const command = machine.open.find(open => open.wireId === ack.id);
  if (!command)
    return;
  if (!ack.ok && ack.reason === 'expired') {
    // Not final: the report around it has a fresh reading of the machine's clock.
    const lastSent = command.sendAt - REPEAT_EVERY_MS;
    const sendAt = Math.max(now, lastSent + RETRY_EXPIRED_MS);
    machine.open = machine.open.map(open => (open === command ? { ...open, sendAt } : open));
    return;
  }
  const reason = ack.reason as MachinesReason | undefined ?? 'refused';
  settle(change, command, ack.ok ? { state: 'acked' } : { state: 'failed', reason });
  return command;
}

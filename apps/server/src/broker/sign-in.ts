import type { ConnectPacket } from 'aedes';
import type { MachineProblem } from './problem-log';
import { serialSchema } from '@scent/core';

const MQTT_5 = 5;

/** The serial that a client means, however it spelled it. Any other text stays out of the log: it may be a password. */
export function serialMeant({ username, clientId }: ConnectPacket): string | undefined {
  return serialSchema.safeParse(username).data ?? serialSchema.safeParse(clientId).data;
}

/** What keeps a client out, before its claim is looked up. */
export function mistakeIn(packet: ConnectPacket): Pick<MachineProblem, 'problem' | 'reason'> | undefined {
  const { protocolVersion, username, clientId, password } = packet;
  if (protocolVersion === MQTT_5)
    return { problem: 'protocol', reason: 'It speaks MQTT 5. Use 3.1.1' };
  if (!username || serialSchema.safeParse(username).data !== username)
    return { problem: 'user_name', reason: 'Its user name must be its serial, in upper case' };
  if (clientId !== username)
    return { problem: 'client_id', reason: 'Its client id must be its serial, as its user name is' };
  if (!password?.length)
    return { problem: 'claim', reason: 'It gave no password, which must be its claim' };
}

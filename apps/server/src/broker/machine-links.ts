import type { AuthenticateError, Client } from 'aedes';
import type { MQEmitter } from 'mqemitter';
import type { Socket } from 'node:net';
import type { MachineSession } from '../fleet/admission';
import type { Outgoing } from '../machine/change';
import type { BrokerHost } from './host';
import { commandsTopic, reportsTopic, SECOND } from '@scent/core';
import { Aedes } from 'aedes';
import createEmitter from 'mqemitter';
import { generate } from 'mqtt-packet';
import { ReportAllowance } from './report-allowance';
import { mistakeIn, serialMeant } from './sign-in';

const SERVER_UNAVAILABLE = 3;
const NOT_AUTHORIZED = 5;
const WRONG_CLAIM = 'Its claim is wrong, was replaced, or lay unused for 10 minutes. Pair it again';
const AT_MOST_ONCE = { cmd: 'publish', qos: 0, dup: false, retain: false } as const;

type Connection = { session: MachineSession; subscribed: boolean; allowance: ReportAllowance };

export type MachineLinks = { aedes: Aedes; send: (commands: Outgoing[]) => void; close: () => Promise<void> };

const addressOf = (client: Client) => (client.conn as Socket).remoteAddress;

function refusal(returnCode: number): AuthenticateError {
  return Object.assign(new Error('Connection refused'), { returnCode });
}

/** A report is taken where it arrives and nobody may subscribe to one, so routing it would be wasted work. */
function withoutReports(emitter: MQEmitter): MQEmitter {
  const emit = emitter.emit.bind(emitter);
  emitter.emit = (message, done) => (message.topic.endsWith('/reports') ? done?.() : emit(message, done));
  return emitter;
}

/** Each machine may publish its own reports and hear its own commands, no more. */
export async function openMachineLinks(host: BrokerHost, cluster?: MQEmitter): Promise<MachineLinks> {
  const connections = new WeakMap<Client, Connection>();
  const mistaken = new WeakSet<Client>();
  const bySerial = new Map<string, Client>();

  const aedes: Aedes = await Aedes.createBroker({
    mq: withoutReports(cluster ?? createEmitter({ concurrency: 100, matchEmptyLevels: true })),
    connectTimeout: 10 * SECOND,
    preConnect(client, packet, done) {
      // Nothing is kept for a machine that is away: no stored session, and no last will.
      packet.clean = true;
      delete packet.will;
      const mistake = mistakeIn(packet);
      if (mistake) {
        mistaken.add(client);
        host.noteProblem({ ...mistake, serial: serialMeant(packet), address: addressOf(client) });
      }
      done(null, true);
    },
    // eslint-disable-next-line max-params -- aedes's signature
    authenticate(client, _username, password, done) {
      if (mistaken.has(client))
        return done(refusal(NOT_AUTHORIZED), false);
      const address = addressOf(client);
      host.admit(client.id, String(password)).then((session) => {
        if (session)
          connections.set(client, { session, subscribed: false, allowance: new ReportAllowance() });
        else
          host.noteProblem({ problem: 'claim', reason: WRONG_CLAIM, serial: client.id, address });
        done(session ? null : refusal(NOT_AUTHORIZED), Boolean(session));
      }, () => done(refusal(SERVER_UNAVAILABLE), false));
    },
    authorizeSubscribe(client, subscription, done) {
      const connection = connections.get(client);
      if (!connection || subscription.topic !== commandsTopic(client.id)) {
        const reason = `Only ${commandsTopic(client.id)} is allowed, and it asked for ${subscription.topic}`;
        host.noteProblem({ problem: 'subscription', reason, serial: client.id, link: connection?.session.link });
        return done(null, null);
      }
      connection.subscribed = true;
      done(null, subscription);
    },
    authorizePublish(client, packet, done) {
      const connection = client && connections.get(client);
      if (!connection || packet.topic !== reportsTopic(client.id))
        return done(new Error(`It may publish only to its reports, and published to ${packet.topic}`));
      const bytes = packet.payload.length;
      const excess = connection.allowance.spend(bytes);
      if (excess)
        return done(new Error(excess));
      packet.retain = false;
      void host.take(connection.session, packet.payload.toString()).then((stillKnown) => {
        connection.allowance.taken(bytes);
        if (!stillKnown)
          client.close();
      });
      done(null);
    },
  });

  function noteDropped(client: Client, error: Error): void {
    const serial = connections.get(client)?.session.serial;
    // A refusal ends here too, with the code of its CONNACK, and has been logged with its cause.
    if (!('errorCode' in error))
      host.noteProblem({ problem: 'dropped', reason: error.message, serial, address: addressOf(client) });
  }

  aedes.on('client', client => bySerial.set(client.id, client));
  aedes.on('clientError', noteDropped).on('connectionError', noteDropped);
  aedes.on('clientDisconnect', (client) => {
    if (bySerial.get(client.id) === client)
      bySerial.delete(client.id);
    const connection = connections.get(client);
    // A stopping server leaves the links on record, so that its own downtime raises no alerts.
    if (connection && !aedes.closed)
      host.closed(connection.session);
  });

  return {
    aedes,
    close: () => new Promise(resolve => aedes.close(resolve)),
    send(commands) {
      for (const { serial, command } of commands) {
        const packet = { topic: commandsTopic(serial), payload: JSON.stringify(command), ...AT_MOST_ONCE };
        const client = bySerial.get(serial);
        // QoS 0 may lose a message, so none is queued for a stalled socket: the command is repeated.
        if (!client || !connections.get(client)?.subscribed)
          aedes.publish(packet, () => {});
        else if (!client.conn.writableNeedDrain)
          client.conn.write(generate(packet));
      }
    },
  };
}

import type { AuthenticateError, Client } from 'aedes';
import type { MQEmitter } from 'mqemitter';
import type { MachineSession } from '../fleet/admission';
import type { Arrival, Broker, BrokerHost } from './contract';
import { commandsTopic, reportsTopic, SECOND, serialSchema } from '@scent/core';
import { Aedes } from 'aedes';
import createEmitter from 'mqemitter';
import { generate } from 'mqtt-packet';
import { ReportAllowance } from './report-allowance';

const SERVER_UNAVAILABLE = 3;
const NOT_AUTHORIZED = 5;

type Connection = { session: MachineSession; subscribed: boolean; allowance: ReportAllowance };

export type MachineLinks = Pick<Broker, 'send' | 'drop' | 'close'> & { aedes: Aedes };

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
  const bySerial = new Map<string, Client>();
  let batch: { arrivals: Arrival[]; taken: Promise<unknown> } | undefined;

  const aedes: Aedes = await Aedes.createBroker({
    mq: withoutReports(cluster ?? createEmitter({ concurrency: 100, matchEmptyLevels: true })),
    connectTimeout: 10 * SECOND,
    preConnect(_client, packet, done) {
      // Nothing is kept for a machine that is away: no stored session, and no last will.
      packet.clean = true;
      delete packet.will;
      done(null, true);
    },
    // eslint-disable-next-line max-params -- aedes's signature
    authenticate(client, username, password, done) {
      if (!password || username !== client.id || serialSchema.safeParse(username).data !== username)
        return done(refusal(NOT_AUTHORIZED), false);
      host.admit(username, password.toString()).then((session) => {
        if (session)
          connections.set(client, { session, subscribed: false, allowance: new ReportAllowance() });
        done(session ? null : refusal(NOT_AUTHORIZED), Boolean(session));
      }, () => done(refusal(SERVER_UNAVAILABLE), false));
    },
    authorizeSubscribe(client, subscription, done) {
      const connection = connections.get(client);
      if (!connection || subscription.topic !== commandsTopic(client.id))
        return done(null, null);
      connection.subscribed = true;
      done(null, subscription);
    },
    authorizePublish(client, packet, done) {
      const connection = client && connections.get(client);
      if (!connection || packet.topic !== reportsTopic(client.id))
        return done(new Error('It published to a topic that is not its own'));
      const bytes = packet.payload.length;
      const excess = connection.allowance.spend(bytes);
      if (excess)
        return done(new Error(excess));
      packet.retain = false;
      void handOver({ session: connection.session, report: packet.payload.toString() }).then(() => connection.allowance.taken(bytes));
      done(null);
    },
  });

  /** What arrives in one turn of the event loop goes over together. */
  function handOver(arrival: Arrival): Promise<unknown> {
    batch ??= {
      arrivals: [],
      taken: new Promise(resolve => setImmediate(() => {
        // A stopping server leaves the links on record, so that its own downtime raises no alerts.
        resolve(aedes.closed || host.take(batch!.arrivals));
        batch = undefined;
      })),
    };
    batch.arrivals.push(arrival);
    return batch.taken;
  }

  aedes.on('client', client => bySerial.set(client.id, client));
  aedes.on('clientError', (client, error) => host.warn({ serial: connections.get(client)?.session.serial, reason: error.message }, 'Dropped a machine\'s connection'));
  aedes.on('clientDisconnect', (client) => {
    if (bySerial.get(client.id) === client)
      bySerial.delete(client.id);
    const connection = connections.get(client);
    if (connection)
      void handOver({ session: connection.session, report: null });
  });

  return {
    aedes,
    close: () => new Promise(resolve => aedes.close(resolve)),
    drop({ serial, link }) {
      const client = bySerial.get(serial);
      if (client && connections.get(client)?.session.link === link)
        client.close();
    },
    send(commands) {
      for (const { serial, command } of commands) {
        const packet = { cmd: 'publish', topic: commandsTopic(serial), payload: JSON.stringify(command), qos: 0, dup: false, retain: false } as const;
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

import type { AuthenticateError, Client } from 'aedes';
import type { MQEmitter } from 'mqemitter';
import type { MachineSession } from '../features/pairing/admission';
import type { Arrival, Broker, BrokerHost } from './contract';
import { commandsTopic, MAX_MQTT_MESSAGE_BYTES, MINUTE, reportsTopic, SECOND, serialSchema } from '@scent/core';
import { Aedes } from 'aedes';
import createEmitter from 'mqemitter';
import { generate } from 'mqtt-packet';

/** Far above a machine's need, and low enough that one gone wild can't crowd out the rest. */
const MAX_REPORTS_PER_MINUTE = 12_000;

const SERVER_UNAVAILABLE = 3;
const NOT_AUTHORIZED = 5;

type Connection = { session: MachineSession; subscribed: boolean; reports: number; countedSince: number };

export type MachineLinks = Pick<Broker, 'send' | 'drop' | 'close'> & { aedes: Aedes };

function refusal(returnCode: number): AuthenticateError {
  return Object.assign(new Error('Connection refused'), { returnCode });
}

function isFlooding(connection: Connection): boolean {
  if (Date.now() - connection.countedSince > MINUTE)
    Object.assign(connection, { reports: 0, countedSince: Date.now() });
  return ++connection.reports > MAX_REPORTS_PER_MINUTE;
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
          connections.set(client, { session, subscribed: false, reports: 0, countedSince: Date.now() });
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
      if (packet.payload.length > MAX_MQTT_MESSAGE_BYTES)
        return done(new Error(`A report was over ${MAX_MQTT_MESSAGE_BYTES} bytes`));
      if (isFlooding(connection))
        return done(new Error(`It sent over ${MAX_REPORTS_PER_MINUTE} reports in a minute`));
      packet.retain = false;
      // aedes reads no further from this machine until then, so a busy server's backlog stays in the sockets.
      void handOver({ session: connection.session, report: packet.payload.toString() }).then(() => done(null));
    },
  });

  let batch: { arrivals: Arrival[]; taken: Promise<unknown> } | undefined;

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

import type { AuthenticateError, Client } from 'aedes';
import type { MQEmitter } from 'mqemitter';
import type { Context } from '../context';
import type { SendToMachine } from '../features/machines/fleet';
import type { MachineSession } from '../features/pairing/admission';
import { commandsTopic, MAX_MQTT_MESSAGE_BYTES, MINUTE, reportsTopic, SECOND, serialSchema } from '@scent/core';
import { Aedes } from 'aedes';
import createEmitter from 'mqemitter';
import { generate } from 'mqtt-packet';
import { admitMachine } from '../features/pairing/admission';
import { linkClosed } from '../features/reports/presence';
import { takeReport } from '../features/reports/take-report';
import { messageOf } from '../startup-error';

/** Far above a machine's need, and low enough that one gone wild can't crowd out the rest. */
const MAX_REPORTS_PER_MINUTE = 12_000;

const SERVER_UNAVAILABLE = 3;
const NOT_AUTHORIZED = 5;

type Connection = { session: MachineSession; subscribed: boolean; reports: number; countedSince: number };

export type Broker = { aedes: Aedes; send: SendToMachine; close: () => Promise<void> };

function refusal(returnCode: number): AuthenticateError {
  return Object.assign(new Error('Connection refused'), { returnCode });
}

/** A report is taken where it arrives and nobody may subscribe to one, so routing it would be wasted work. */
function withoutReports(emitter: MQEmitter): MQEmitter {
  const emit = emitter.emit.bind(emitter);
  emitter.emit = (message, done) => (message.topic.endsWith('/reports') ? done?.() : emit(message, done));
  return emitter;
}

/** The embedded MQTT broker. Each machine may publish its own reports and hear its own commands, no more. */
export async function startBroker(context: Context, cluster?: MQEmitter): Promise<Broker> {
  const { clock, log } = context;
  const connections = new WeakMap<Client, Connection>();
  const bySerial = new Map<string, Client>();
  const logFailure = (error: unknown) => log.error({ reason: messageOf(error) }, 'A machine\'s message could not be handled');

  function isFlooding(connection: Connection): boolean {
    if (clock.now() - connection.countedSince > MINUTE)
      Object.assign(connection, { reports: 0, countedSince: clock.now() });
    return ++connection.reports > MAX_REPORTS_PER_MINUTE;
  }

  const aedes = await Aedes.createBroker({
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
      admitMachine(context, username, password.toString()).then((session) => {
        if (session)
          connections.set(client, { session, subscribed: false, reports: 0, countedSince: clock.now() });
        done(session ? null : refusal(NOT_AUTHORIZED), Boolean(session));
      }, (error: unknown) => {
        logFailure(error);
        done(refusal(SERVER_UNAVAILABLE), false);
      });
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
      takeReport(context, connection.session, packet.payload.toString()).then(stillKnown => stillKnown || client.close(), logFailure);
      done(null);
    },
  });

  aedes.on('client', client => bySerial.set(client.id, client));
  aedes.on('clientError', (client, error) => log.warn({ serial: connections.get(client)?.session.serial, reason: error.message }, 'Dropped a machine\'s connection'));
  aedes.on('clientDisconnect', (client) => {
    if (bySerial.get(client.id) === client)
      bySerial.delete(client.id);
    const connection = connections.get(client);
    // A stopping server leaves the links on record, so that its own downtime raises no alerts.
    if (connection && !aedes.closed)
      linkClosed(context, connection.session).catch(logFailure);
  });

  return {
    aedes,
    close: () => new Promise(resolve => aedes.close(resolve)),
    send(serial, command) {
      const packet = { cmd: 'publish', topic: commandsTopic(serial), payload: JSON.stringify(command), qos: 0, dup: false, retain: false } as const;
      const client = bySerial.get(serial);
      // QoS 0 may lose a message, so none is queued for a stalled socket: the command is repeated.
      if (!client || !connections.get(client)?.subscribed)
        aedes.publish(packet, () => {});
      else if (!client.conn.writableNeedDrain)
        client.conn.write(generate(packet));
    },
  };
}

import type { MQEmitter } from 'mqemitter';
import type { WakeUp } from '../fleet/change-feed';
import type { Context } from '../fleet/context';
import { randomUUID } from 'node:crypto';
import { Redis } from 'ioredis';
import redisEmitter from 'mqemitter-redis';
import { messageOf, StartupError } from '../base/startup-error';

const CHANGES_CHANNEL = 'scent/changes';

export type Cluster = { emitter: MQEmitter; close: () => void };

/**
 * Joins the other servers through Redis: aedes's cluster mode carries commands to the server that
 * holds a machine's connection, and wake-ups to held polls. Redis stores nothing. While it is away
 * messages are dropped rather than queued, since commands are repeated and polls look again.
 */
export async function joinCluster({ feed, log }: Context, url: string): Promise<Cluster> {
  const connect = () => new Redis(url, { lazyConnect: true, maxRetriesPerRequest: null, retryStrategy: () => 250 });
  const [subConn, pubConn] = [connect(), connect()];
  const close = () => [subConn, pubConn].forEach(connection => connection.disconnect());
  const emitter = redisEmitter({ subConn, pubConn, matchEmptyLevels: true });
  let lastError: unknown;
  (emitter as unknown as { state: NodeJS.EventEmitter }).state.on('error', (error: unknown) => {
    if (!lastError)
      log.warn({ reason: messageOf(error) }, 'Redis is not reachable');
    lastError = error;
  });
  try {
    await Promise.all([subConn.connect(), pubConn.connect()]);
  }
  catch (error) {
    close();
    throw new StartupError(`Can't reach Redis (${messageOf(lastError ?? error)}). Check REDIS_URL.`);
  }
  subConn.on('ready', () => {
    lastError = undefined;
    feed.wakeAll();
  });

  // aedes stops reading from a machine until these call back, so they must not wait for Redis.
  const patient = Object.create(emitter) as MQEmitter;
  patient.emit = (message, done) => {
    if (pubConn.status === 'ready')
      emitter.emit(message, () => {});
    done?.();
  };
  patient.on = (topic, listener, done) => {
    emitter.on(topic, listener);
    setImmediate(() => done?.());
    return patient;
  };
  patient.removeListener = (topic, listener, done) => {
    emitter.removeListener(topic, listener);
    setImmediate(() => done?.());
  };
  patient.close = done => done();

  const serverId = randomUUID();
  patient.on(CHANGES_CHANNEL, (message, done) => {
    if (message.serverId !== serverId)
      feed.hear(JSON.parse(message.wakeUp as string) as WakeUp);
    done();
  });
  feed.relay = wakeUp => patient.emit({ topic: CHANGES_CHANNEL, serverId, wakeUp: JSON.stringify(wakeUp) });
  return { emitter: patient, close };
}

import type { MessagePort } from 'node:worker_threads';
import type { Broker, BrokerHost } from './contract';
import { Worker } from 'node:worker_threads';
import { createBirpc } from 'birpc';
import { messageOf, StartupError } from '../base/startup-error';

/** Calls over a thread's channel. One that waits for the database may take any time. */
export function channel(port: MessagePort | Worker) {
  return {
    post: (message: unknown) => port.postMessage(message),
    on: (listener: (message: unknown) => void) => port.on('message', listener),
    timeout: -1,
  };
}

/**
 * The broker on a thread of its own, which runs `program`. Machines' sockets are then read and
 * written while this thread stores a batch. If that thread fails, so does the process.
 */
export function brokerOnThread(program: URL, host: BrokerHost): Broker {
  const thread = new Worker(program);
  const broker = createBirpc<Broker, BrokerHost>(host, channel(thread));
  return {
    // An error loses its class on the way.
    start: settings => broker.start(settings).catch((error: unknown) => {
      throw new StartupError(messageOf(error));
    }),
    send: broker.send.asEvent,
    drop: broker.drop.asEvent,
    takeCertificate: broker.takeCertificate.asEvent,
    relayChanges: broker.relayChanges.asEvent,
    close: () => broker.close().then(() => thread.terminate()).then(() => {}),
  };
}

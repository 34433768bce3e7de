import type { Server, Socket } from 'node:net';
import type { Context } from '../fleet/context';
import type { Settings } from '../settings';
import type { MachineLinks } from './machine-links';
import { listen } from '../network';
import { joinCluster } from './cluster';
import { brokerHost } from './host';
import { openMachineLinks } from './machine-links';
import { createMqttPort } from './mqtt-port';

export type Broker = Pick<MachineLinks, 'send' | 'close'> & { server: Server; port: number };

/** The embedded MQTT broker. */
export async function startBroker(context: Context, settings: Settings): Promise<Broker> {
  const host = brokerHost(context);
  const cluster = settings.redisUrl ? await joinCluster(context, settings.redisUrl) : undefined;
  const links = await openMachineLinks(host, cluster?.emitter);
  const { server, close: closePort } = createMqttPort(links.aedes, settings.tls);
  server.on('tlsClientError', ({ code, message }: NodeJS.ErrnoException, socket: Socket) => {
    host.noteProblem({ problem: 'tls', reason: code ?? message, address: socket.remoteAddress });
  });

  async function close(): Promise<void> {
    await links.close();
    closePort();
    cluster?.close();
  }

  try {
    const address = { host: settings.host, port: settings.mqttPort };
    const port = await listen(server, { ...address, setting: 'MQTT_PORT', onlyFrom: settings.trustedProxies });
    return { server, port, send: links.send, close };
  }
  catch (error) {
    await close();
    throw error;
  }
}

import type { Server as TlsServer } from 'node:tls';
import type { Cluster } from './cluster';
import type { Broker, BrokerHost } from './contract';
import type { MachineLinks } from './machine-links';
import { listen } from '../network';
import { joinCluster } from './cluster';
import { openMachineLinks } from './machine-links';
import { createMqttPort } from './mqtt-port';

/** The embedded MQTT broker, on the thread that calls this. */
export function createBroker(host: BrokerHost): Broker {
  let cluster: Cluster | undefined;
  let links: MachineLinks | undefined;
  let port: ReturnType<typeof createMqttPort> | undefined;

  return {
    async start(settings) {
      cluster = settings.redisUrl ? await joinCluster(host, settings.redisUrl) : undefined;
      links = await openMachineLinks(host, cluster?.emitter);
      port = createMqttPort(links.aedes, settings.tls);
      const address = { host: settings.host, port: settings.mqttPort };
      return listen(port.server, { ...address, setting: 'MQTT_PORT', onlyFrom: settings.trustedProxies });
    },
    send: commands => links?.send(commands),
    drop: session => links?.drop(session),
    takeCertificate: tls => (port?.server as TlsServer).setSecureContext(tls),
    relayChanges: notice => cluster?.relayChanges(notice),
    async close() {
      await links?.close();
      port?.close();
      cluster?.close();
    },
  };
}

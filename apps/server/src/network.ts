import type { AddressInfo, Server, Socket } from 'node:net';
import type { Server as TlsServer } from 'node:tls';
import { once } from 'node:events';
import { BlockList, isIP } from 'node:net';
import { SECOND } from '@scent/core';
import { messageOf, StartupError } from './base/startup-error';

/** Both in PEM. */
export type Tls = { cert: string; key: string };

const MAX_CONNECTIONS = 25_000;

const familyOf = (address: string) => (isIP(address) === 6 ? 'ipv6' : 'ipv4');

/** Takes addresses and CIDR ranges, and throws on anything else. */
export function addressSet(ranges: string[]): (address: string | undefined) => boolean {
  const list = new BlockList();
  for (const range of ranges) {
    const [address = '', bits] = range.split('/');
    list.addSubnet(address, bits ? Number(bits) : isIP(address) === 6 ? 128 : 32, familyOf(address));
  }
  return address => Boolean(address && isIP(address) && list.check(address, familyOf(address)));
}

const isLoopbackAddress = addressSet(['127.0.0.0/8', '::1']);

/** Takes a URL's host name too, where an IPv6 address has brackets. */
export function isLoopback(host: string): boolean {
  return host.toLowerCase() === 'localhost' || isLoopbackAddress(host.replace(/^\[|\]$/g, ''));
}

export function hostInUrl(host: string): string {
  return isIP(host) === 6 ? `[${host}]` : host;
}

export const secureOptions = (tls: Tls) => ({ ...tls, handshakeTimeout: 10 * SECOND });

/** For a server that was made with TLS. Connections that are up stay up. */
export function serveCertificate(server: Server, tls: Tls): void {
  (server as TlsServer).setSecureContext(tls);
}

export type Listening = {
  host: string;
  port: number;
  /** The setting to name if the port can't be had. */
  setting: string;
  /** Behind a proxy that ends TLS, nobody else may reach the plain port. */
  onlyFrom?: string[];
};

/** Resolves with the port, which matters when 0 was asked for. */
export async function listen(server: Server, { host, port, setting, onlyFrom }: Listening): Promise<number> {
  server.maxConnections = MAX_CONNECTIONS;
  // Node.js only reports a handshake that has timed out, and keeps its socket.
  server.on('tlsClientError', (_error, socket: Socket) => socket.destroy());
  if (onlyFrom) {
    const isProxy = addressSet(onlyFrom);
    server.prependListener('connection', (socket: Socket) => isProxy(socket.remoteAddress) || socket.destroy());
  }
  try {
    await once(server.listen({ host, port, backlog: 4096 }), 'listening');
    return (server.address() as AddressInfo).port;
  }
  catch (error) {
    throw new StartupError((error as NodeJS.ErrnoException).code === 'EADDRINUSE'
      ? `Port ${port} is in use. Stop what is using it, or set ${setting} to another port.`
      : `Can't listen on ${host} port ${port} (${messageOf(error)}). Check HOST and ${setting}.`);
  }
}

import type { Aedes, Client } from 'aedes';
import type { Server, Socket } from 'node:net';
import type { Tls } from '../network';
import { createServer } from 'node:net';
import { createServer as createTlsServer } from 'node:tls';
import { MINUTE } from '@scent/core';
import { secureOptions } from '../network';

/** aedes buffers a packet of any declared length, so a socket that sends this much without ending one is cut. */
const MAX_UNFINISHED_BYTES = 128 * 1024;

export function createMqttPort(aedes: Aedes, tls?: Tls): { server: Server; close: () => void } {
  const sockets = new Map<Socket, { parsedUpTo: number }>();
  const packetEnded = (_packet: unknown, client: Client | null) => {
    const socket = client?.conn as Socket;
    const progress = sockets.get(socket);
    if (progress)
      progress.parsedUpTo = socket.bytesRead;
  };
  aedes.on('publish', packetEnded).on('ping', packetEnded);

  function accept(socket: Socket): void {
    const progress = { parsedUpTo: 0 };
    sockets.set(socket, progress);
    // Nagle's algorithm would hold a small command back for 40 ms or more.
    socket.setNoDelay(true);
    // A machine may turn MQTT's own keep-alive off, and then lose power.
    socket.setKeepAlive(true, MINUTE);
    aedes.handle(socket);
    socket.on('readable', () => socket.bytesRead - progress.parsedUpTo > MAX_UNFINISHED_BYTES && socket.destroy());
    socket.once('close', () => sockets.delete(socket));
  }

  const server = tls ? createTlsServer(secureOptions(tls), accept) : createServer(accept);
  return {
    server,
    close() {
      server.close();
      sockets.forEach((_progress, socket) => socket.destroy());
    },
  };
}

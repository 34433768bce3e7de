import type { FastifyInstance } from 'fastify';
import type { Socket } from 'node:net';
import { once } from 'node:events';
import { SECOND } from '@scent/core';

const MAX_REQUESTS_WAITING = 32;
const LONGEST_SILENCE_MS = 15 * SECOND;

/**
 * HTTP lets a caller send requests without waiting for the answers, and Node.js starts on them all at once. Here each
 * waits until the answer before it has gone out, so a caller who reads nothing has the server hold one answer.
 */
export function serveConnectionsInTurn(app: FastifyInstance): void {
  const waiting = new WeakMap<Socket, number>();
  const count = (socket: Socket, change: number) => waiting.set(socket, (waiting.get(socket) ?? 0) + change);

  app.addHook('onRequest', async ({ raw: { socket } }, { raw: answer }) => {
    // An answer is given the socket when its turn comes, which it never does if the connection closes first.
    if (answer.socket)
      return;
    if (count(socket, 1).get(socket)! > MAX_REQUESTS_WAITING)
      socket.destroy();
    await once(answer, 'socket');
    count(socket, -1);
  });
}

/** For a caller who sends no request, or stops reading an answer. Between requests, the keep-alive time counts. */
export function closeSilentConnections(app: FastifyInstance): void {
  app.server.setTimeout(LONGEST_SILENCE_MS);
  app.addHook('onRequest', async ({ raw: { socket } }, { raw: answer }) => {
    // Until the answer has begun, as in a held poll, the silence is the server's.
    answer.on('timeout', () => answer.headersSent && socket.destroy());
  });
}

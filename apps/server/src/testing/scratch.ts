import { createSocket } from 'node:dgram';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'scent-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

function isFree(socket, take) {
  return new Promise((resolve) => {
    socket.once('error', () => resolve(false));
    take(() => resolve(true));
  });
}

/** For a server that must come back on the same port. It is below the range that the system hands out by itself. */
export async function freePort() {
  const port = 10_000 + Math.floor(Math.random() * 20_000);
  // This process keeps the number on UDP, so no other test is given it while the TCP port is not in use.
  const [claim, server] = [createSocket('udp4').unref(), createServer()];
  const free = await isFree(claim, done => claim.bind(port, '127.0.0.1', done))
    && await isFree(server, done => server.listen(port, '127.0.0.1', () => server.close(done)));
  return free ? String(port) : freePort();
}

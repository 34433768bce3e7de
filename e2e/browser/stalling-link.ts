import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { onTestFinished } from 'vitest';

/** TCP's handshake and TLS 1.2's. */
const ROUND_TRIPS_TO_CONNECT = 3;

/** A phone whose way to the server can stall as mobile data does: nothing is refused, and nothing arrives. */
export async function phoneOnStallingLink(stand, account) {
  const stalled = { requests: false, answers: false };
  const sockets = new Set();
  let roundTripMs = 0;

  const proxy = createServer((phoneSide) => {
    const connectedAt = Date.now() + ROUND_TRIPS_TO_CONNECT * roundTripMs;
    const serverSide = connect(Number(new URL(stand.url).port), '127.0.0.1');
    for (const [from, to, direction] of [[phoneSide, serverSide, 'requests'], [serverSide, phoneSide, 'answers']]) {
      sockets.add(from);
      let underWay = Promise.resolve();
      const carry = (arrive) => {
        const dueAt = Math.max(Date.now(), connectedAt) + roundTripMs / 2;
        underWay = underWay.then(() => dueAt > Date.now() && sleep(dueAt - Date.now())).then(arrive);
      };
      from.on('data', data => stalled[direction] || carry(() => to.write(data))).on('error', () => {});
      from.on('close', () => carry(() => to.destroy()));
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const dropConnections = () => sockets.forEach(socket => socket.destroy());
  onTestFinished(() => {
    dropConnections();
    proxy.close();
  });

  const phone = await stand.phone();
  await phone.page.goto(`http://127.0.0.1:${proxy.address().port}`);
  await phone.signIn(account);
  const link = {
    slowDown: ms => roundTripMs = ms,
    stallAnswers: () => Object.assign(stalled, { answers: true }),
    stall: () => Object.assign(stalled, { requests: true, answers: true }),
    /** What was held up is lost. */
    recover() {
      Object.assign(stalled, { requests: false, answers: false });
      dropConnections();
    },
  };
  return { phone, link };
}

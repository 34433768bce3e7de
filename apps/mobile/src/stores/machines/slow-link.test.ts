import { machine, startControl } from '@/testing/control';
import { FakeClock } from '../../../../../packages/core/src/testing/fake-clock';

function controlOnSlowLink() {
  const clock = new FakeClock();
  const calls = { poll: [], send: [] };
  const note = kind => (_request, options) => new Promise(answer => calls[kind].push({ ...options, answer }));
  const control = startControl(clock, { poll: note('poll'), send: note('send') }, { machines: [machine('Hall')] });

  async function trickle(call, seconds) {
    for (let second = 0; second < seconds; second++) {
      await clock.advance(1000);
      call.onProgress();
    }
  }
  return { clock, calls, control, trickle };
}

it('lets a list take as long as it keeps arriving, and asks again once it has stalled', async () => {
  const { clock, calls, control, trickle } = controlOnSlowLink();
  await trickle(calls.poll[0], 60);
  expect([calls.poll.length, calls.poll[0].signal.aborted]).toEqual([1, false]);
  expect(control.store.getState().server).toBe('unknown');
  await clock.advance(10_000);
  expect(calls.poll).toHaveLength(2);
  calls.poll[1].onProgress();
  expect(calls.poll[0].signal.aborted).toBe(true);
});

it('does not repeat a tap whose answer is still arriving', async () => {
  const { clock, calls, control, trickle } = controlOnSlowLink();
  calls.poll[0].answer({ status: 304, serverTime: clock.now() });
  await clock.advance(0);
  control.set('Hall', { type: 'power', payload: { power: 'on' } });
  await trickle(calls.send[0], 6);
  expect(calls.send).toHaveLength(1);
  await clock.advance(2000);
  expect(calls.send).toHaveLength(2);
});

/** Each call takes a round trip, and three more if no answered call has left its connection open. */
function controlOverTls(roundTripMs) {
  const clock = new FakeClock();
  const link = { roundTripMs, open: 1, dead: false, pending: new Set(), arrived: [] };
  const call = (answer, { signal, waitSec = 0 }) => new Promise((resolve, reject) => {
    const roundTrips = link.open > 0 ? 1 : 4;
    link.open = Math.max(0, link.open - 1);
    const tookMs = link.dead ? Infinity : roundTrips * link.roundTripMs + waitSec * 1000;
    const cancel = clock.after(tookMs, () => {
      link.open += Number(link.pending.delete(fail));
      resolve({ ...answer(), etag: 'list', serverTime: clock.now() - link.roundTripMs / 2 });
    });
    function fail() {
      link.pending.delete(fail);
      cancel();
      reject(new Error('No answer'));
    }
    link.pending.add(fail);
    signal.addEventListener('abort', fail);
  });
  const control = startControl(clock, {
    poll: ({ etag }, options) => call(() => ({ status: etag ? 304 : 200 }), options),
    send: (request, { signal }) => call(() => ({ status: link.arrived.push(request) && 200 }), { signal }),
  }, { machines: [machine('Hall')] });
  const seen = new Set();
  control.store.subscribe(({ server }) => seen.add(server));
  function dropConnections() {
    link.open = 0;
    link.pending.forEach(fail => fail());
  }
  return { clock, link, control, seen, dropConnections, server: () => control.store.getState().server };
}

describe('on a link with a round trip of 1.5 s and costly connections', () => {
  it('a dropped connection is made again, and the switches are never disabled', async () => {
    const { clock, seen, dropConnections } = controlOverTls(1500);
    await clock.advance(20_000);
    dropConnections();
    await clock.advance(60_000);
    expect([...seen]).toEqual(['reachable']);
  });

  it('a tap that needs a new connection arrives, and still has only its ten seconds', async () => {
    const { clock, link, control, server } = controlOverTls(1500);
    await clock.advance(20_000);
    control.set('Hall', { type: 'power', payload: { power: 'on' } });
    await clock.advance(9999);
    expect([link.arrived.length > 0, control.store.getState().entries.get('Hall').shown.power]).toEqual([true, 'on']);
    await clock.advance(1);
    expect([control.store.getState().entries.get('Hall').shown.power, server()]).toEqual(['off', 'reachable']);
  });
});

it.each([1500, 5000])('recovers when a fast link gives way to one with a round trip of %i ms', async (roundTripMs) => {
  const { clock, link, seen, dropConnections, server } = controlOverTls(20);
  await clock.advance(20_000);
  link.roundTripMs = roundTripMs;
  dropConnections();
  await clock.advance(4 * roundTripMs + 250);
  expect(server()).toBe('reachable');
  seen.clear();
  await clock.advance(120_000);
  expect(seen).not.toContain('unreachable');
});

it('notices within 10 s that a link is back, however long it was silent, with two polls at most', async () => {
  const { clock, link, server } = controlOverTls(20);
  await clock.advance(20_000);
  link.dead = true;
  await clock.advance(600_000);
  expect([server(), link.pending.size <= 2]).toEqual(['unreachable', true]);
  link.dead = false;
  await clock.advance(10_000);
  expect(server()).toBe('reachable');
});

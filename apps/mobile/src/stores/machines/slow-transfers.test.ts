import { machine } from '@/testing/machines';
import { FakeClock } from '../../../../../packages/core/src/testing/fake-clock';
import { MachineControl } from './machine-control';

function controlOnSlowLink() {
  const clock = new FakeClock();
  const calls = { poll: [], send: [] };
  const note = kind => (_request, options) => new Promise(answer => calls[kind].push({ ...options, answer }));
  const control = new MachineControl({
    clock,
    wallNow: clock.now,
    random: () => 0,
    numberTap: () => ({ id: 'tap', clientId: 'phone', seq: 1 }),
    saved: { machines: [machine('Hall')] },
    transport: { poll: note('poll'), send: note('send') },
    onNotice: () => {},
    onSignedOut: () => {},
  });
  control.resume();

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
  expect([calls.poll.length, calls.poll[0].signal.aborted]).toEqual([2, true]);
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

import { randomBytes, randomUUID } from 'node:crypto';
import { SECOND } from '@scent/core';
import { newFlash, SimulatedMachine } from '@scent/simulator';
import { describe, expect, it, onTestFinished } from 'vitest';
import { pairMachine } from '../../apps/mobile/src/features/add-machine/pair-machine';
import { testServer } from '../../apps/server/src/testing/test-server';

/** The app's pairing logic, a simulated diffuser and the real server, with a function call for a radio. */
async function scene(conditions) {
  const rig = await testServer();
  const owner = await rig.signUp();
  const machine = new SimulatedMachine({ flash: { ...newFlash(randomUUID()), pairing: true }, clock: rig.clock });
  Object.assign(machine.conditions, conditions);
  onTestFinished(() => machine.unplug());
  const link = { exchange: async (endpoint, request) => machine.exchange(endpoint, request), close: () => {} };
  const radio = { connect: async () => link };

  function pair({ user = owner, ...request } = {}) {
    const post = path => async (body) => {
      const answer = await user.post(path, body);
      if (answer.status !== 200)
        throw Object.assign(new Error(answer.body.message), answer.body);
      return answer.body;
    };
    const register = claimed => post('/machines')({ ...claimed, timeZone: 'UTC' });
    const server = { claim: post('/claims'), register };
    const { signal } = new AbortController();
    const usual = { radioId: '', wifi: machine.conditions.wifi, onStage: () => {}, signal };
    return pairMachine({ radio, clock: rig.clock, randomBytes, server }, { ...usual, ...request });
  }
  return { rig, machine, pair, listed: async () => (await owner.get('/machines')).body.machines };
}

describe('pairing', () => {
  it('a wrong password makes no machine, and then the right one makes exactly one', async () => {
    const { machine, pair, listed } = await scene();
    const pairWith = (ssid, password) => pair({ wifi: { ssid, password } });
    await expect(pairWith('Demo', 'not the password')).rejects.toMatchObject({ reason: 'wrong_password' });
    await expect(pairWith('demo', 'demo-wifi')).rejects.toMatchObject({ reason: 'network_not_found' });
    expect([await listed(), machine.flash.binding]).toEqual([[], null]);

    const stages = [];
    await pair({ onStage: stage => stages.push(stage) });
    expect(stages).toEqual(['sending', 'joining', 'registering']);
    expect(await listed()).toMatchObject([{ serial: machine.serial, online: true }]);
    await expect.poll(() => machine.advertising).toBe(false);
  });

  it.each([
    { ssid: 'Café’s 2.4G ', password: ' #,=+"\\'.repeat(9) },
    { ssid: 'é'.repeat(16), password: '' },
  ])('the network %j is joined byte for byte, and never reaches the server', async (wifi) => {
    const { rig, pair, listed } = await scene({ wifi });
    await pair();
    expect(await listed()).toHaveLength(1);
    expect(JSON.stringify([rig.logs, await rig.rows('machines')])).not.toContain(wifi.ssid);
  });

  it('a machine can still be added after the phone died between joining and registering', async () => {
    const { machine, pair, listed } = await scene();
    const phone = new AbortController();
    const died = pair({ signal: phone.signal, onStage: stage => stage === 'joining' && phone.abort() });
    await expect(died).rejects.toThrow();
    await expect.poll(() => machine.connected).toBe(true);
    expect([await listed(), machine.advertising]).toEqual([[], true]);

    await pair();
    expect(await listed()).toMatchObject([{ serial: machine.serial }]);
  });

  it('times out after 90 s, and works on the retry', async () => {
    const { rig, machine, pair } = await scene({ pairingScript: 'timeout' });
    let failure;
    await new Promise((joining) => {
      pair({ onStage: stage => stage === 'joining' && joining() }).catch(error => failure = error);
    });
    await rig.clock.skip(70 * SECOND);
    expect(failure).toBeUndefined();
    await rig.clock.skip(20 * SECOND);
    await expect.poll(() => failure?.reason).toBe('timeout');

    machine.conditions.pairingScript = 'none';
    expect((await pair()).serial).toBe(machine.serial);
  });

  it('is given up after 10 minutes by a machine that has a network to go back to', async () => {
    const { rig, machine, pair } = await scene();
    await pair();
    await expect.poll(() => machine.advertising).toBe(false);
    machine.holdButton();
    rig.clock.jump(600 * SECOND);
    await expect.poll(() => [machine.connected, machine.advertising]).toEqual([true, false]);
  });

  it('changes nothing on a machine of another account, or on another machine than was meant', async () => {
    const { rig, machine, pair } = await scene();
    await pair();
    await expect.poll(() => machine.advertising).toBe(false);
    machine.holdButton();
    const before = structuredClone(machine.flash);
    const refusal = { reason: 'server', message: 'Machine belongs to another account' };
    await expect(pair({ user: await rig.signUp() })).rejects.toMatchObject(refusal);
    await expect(pair({ serials: ['0'.repeat(20)] })).rejects.toMatchObject({ reason: 'other_machine' });
    expect(machine.flash).toEqual(before);
  });
});

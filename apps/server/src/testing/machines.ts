import { randomUUID } from 'node:crypto';
import { commandsTopic, reportsTopic, serialOf } from '@scent/core';
import { newFlash, SimulatedMachine } from '@scent/simulator';
import mqtt from 'mqtt';
import { expect, onTestFinished } from 'vitest';
import { systemClock } from '../base/clock';

async function register(owner, serial) {
  let answer;
  const attempt = async () => answer = await owner.post('/machines', { serial, timeZone: 'Europe/Berlin' });
  await expect.poll(attempt).toMatchObject({ status: 200 });
  return answer.body.id;
}

/** A simulated diffuser, paired with the owner through the API. */
export async function pairedMachine(owner, { clock = systemClock, ca, ...settings } = {}) {
  const machine = new SimulatedMachine({ flash: { ...newFlash(randomUUID()), ...settings, pairing: true }, clock, ca });
  onTestFinished(() => machine.unplug());
  machine.bind((await owner.post('/claims', { serial: machine.serial, secret: machine.flash.secret })).body);
  const id = await register(owner, machine.serial);
  await expect.poll(() => machine.flash.pairing).toBe(false);
  return Object.assign(machine, { id, path: `/machines/${id}` });
}

export async function connectAs({ serial, claim, broker }, options = {}) {
  const identity = { clientId: serial, username: serial, password: claim };
  const settings = { protocolVersion: 4, reconnectPeriod: 0, ...identity, ...options };
  const client = await mqtt.connectAsync(broker, settings, false);
  onTestFinished(() => client.endAsync(true));
  return client.on('error', () => {});
}

export async function claimFor(user, secret = randomUUID()) {
  const serial = serialOf(secret);
  return { serial, secret, ...(await user.post('/claims', { serial, secret })).body };
}

/** Firmware written from the contract alone: a bare MQTT client that says only what a test tells it to. */
export async function handMadeMachine(owner) {
  const binding = await claimFor(owner);
  const client = await connectAs(binding);
  const commands = [];
  client.on('message', (_topic, payload) => commands.push(JSON.parse(payload)));
  await client.subscribeAsync(commandsTopic(binding.serial));
  let rev = 0;
  const publish = payload => client.publishAsync(reportsTopic(binding.serial), payload);
  const state = { firmware: '1.0.0', power: 'off', intensity: 5, slots: [], fault: 'none' };
  const counters = () => ({ boot: 1, rev: rev++, uptimeMs: 1000, seq: 0 });
  const report = fields => publish(JSON.stringify({ ...counters(), ...state, ...fields }));
  await report();
  const id = await register(owner, binding.serial);
  return { ...binding, id, path: `/machines/${id}`, client, commands, publish, report };
}

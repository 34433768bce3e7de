import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { describe, expect, it } from 'vitest';
import { floor, ON } from '../testing/floor';
import { power, signIn, WAIT } from '../testing/http-client';
import { pairedMachine } from '../testing/machines';
import { scratchFolder } from '../testing/scratch';
import { testServer } from '../testing/test-server';
import { backUp } from './backup';
import { restore } from './restore';

describe('backup and restore', () => {
  it('signs everyone out, fails open commands, lists grants, resets no machine, and the truth returns', async () => {
    const rig = await testServer();
    const { owner, machine, view } = await rig.ownerWithMachine();
    const removed = await pairedMachine(owner);
    removed.unplug();
    await owner.delete(removed.path);
    const grant = (await owner.post(`${machine.path}/grants`, rig.window({ email: 'guest@example.com' }))).body;
    machine.conditions.withholdAcks = true;
    const level = { ...power(), type: 'intensity', payload: { intensity: 9 } };
    const { command } = (await owner.post(`${machine.path}/commands`, level)).body;
    const file = join(scratchFolder(), 'backup.db');
    await backUp(rig.settings, file);
    expect(statSync(file).mode & 0o077).toBe(0);

    await owner.post(`${machine.path}/commands`, { ...power(), type: 'intensity', payload: { intensity: 2 } });
    machine.conditions.withholdAcks = false;
    for (const state of ['on', 'off', 'on'])
      await owner.post(`${machine.path}/commands`, power(state), WAIT);
    await owner.delete(`${machine.path}/grants/${grant.id}`);
    await expect.poll(view).toMatchObject({ intensity: 2 });
    const { version } = await view();
    await rig.stop();

    await expect(restore(rig.settings, file, { replace: false })).rejects.toThrow(/--replace/);
    const grantsBack = await restore(rig.settings, file, { replace: true });
    expect(grantsBack).toMatchObject([{ owner: owner.email, guestEmail: 'guest@example.com' }]);
    await rig.start();
    removed.plugIn();
    expect((await owner.get('/me')).status).toBe(401);

    const back = await signIn(rig.url, owner);
    expect((await back.get(`/commands/${command.id}`)).body.command.state).toBe('failed');
    const answer = (await back.post(`${machine.path}/commands`, power('off'), WAIT)).body;
    expect(answer).toMatchObject({ command: { state: 'acked' }, machine: { power: 'off', intensity: 2 } });
    expect(answer.machine.version).toBeGreaterThan(version);
    expect(removed.flash.binding).not.toBeNull();
  });

  it('charges no work since the backup to the bottle, blames no button, and dates the level', async () => {
    const { rig, owner, machines: [machine], tap, shows } = await floor({});
    machine.diffuser.addWork(10, 18_000);
    await shows(machine, { oilPercent: 10 });
    const file = join(scratchFolder(), 'backup.db');
    await backUp(rig.settings, file);
    await owner.post(`${machine.path}/oil/reset`);
    machine.diffuser.addWork(10, 3000);
    await tap(ON);
    await rig.stop();
    await restore(rig.settings, file, { replace: true });
    await rig.start();

    const back = await signIn(rig.url, owner);
    const view = async () => (await back.get('/machines')).body.machines[0];
    await expect.poll(view).toMatchObject({ connected: true, power: 'on', oilPercent: 10, latest: {} });
    expect((await back.get('/activity')).body.entries).toEqual([]);
    expect((await back.get('/alerts')).body.alerts.map(({ kind }) => kind)).toEqual(['oil_low']);
    expect((await back.get(`${machine.path}/oil`)).body.levelAsOf).toEqual(expect.any(String));
    expect((await back.post(`${machine.path}/oil/reset`)).body.levelAsOf).toBeNull();
  });

  it('refuses to overwrite a file, and to restore one that is no backup or is from a newer release', async () => {
    const rig = await testServer();
    const user = await rig.signUp();
    const folder = scratchFolder();
    const [good, text, empty, cut, newer] = ['good', 'text', 'empty', 'cut', 'newer'].map(name => join(folder, name));
    await backUp(rig.settings, good);
    await expect(backUp(rig.settings, good)).rejects.toThrow(/exists already/);
    writeFileSync(text, 'name,place\nHall,Home\n');
    writeFileSync(empty, '');
    writeFileSync(cut, readFileSync(good).subarray(0, 20_000));
    await backUp(rig.settings, newer);
    new Sqlite(newer).exec('update format set version = 99').close();

    await rig.stop();
    for (const file of [text, empty, cut, `${good}.missing`])
      await expect(restore(rig.settings, file, { replace: true })).rejects.toThrow(/as a backup/);
    await expect(restore(rig.settings, newer, { replace: true })).rejects.toThrow(/newer release/);
    await rig.start();
    expect((await user.get('/me')).status).toBe(200);
  });
});

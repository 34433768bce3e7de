import { DAY, MINUTE, SECOND } from '@scent/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { longHistory, times, watched } from '../testing/long-history';
import { testServer } from '../testing/test-server';
import { listActivity } from './activity';

async function scene() {
  const rig = await testServer();
  const past = longHistory(rig);
  const start = rig.clock.now() - 20 * DAY;
  let people = 0;

  async function pageFor(reader, request) {
    const { db, statements } = watched(rig.context().db);
    const page = await listActivity({ ...rig.context(), db }, reader, { limit: 20, ...request });
    return { ...page, statements, rowsRead: statements.reduce((sum, { given }) => sum + given, 0) };
  }
  const person = () => ({ id: `person-${++people}`, email: `${people}@example.com`, emailConfirmed: true });
  return { rig, past, start, person, pageFor };
}

it('shows each reader the actions on what they may see, in order, whenever those were retried', async () => {
  const { past, start, person, pageFor } = await scene();
  const owners = times(3, person);
  const machines = (await Promise.all(owners.map(owner => past.machines(owner, 20)))).flat();
  const some = most => fc.shuffledSubarray(machines, { minLength: 1, maxLength: most });
  const drawn = fc.record({
    machines: fc.oneof({ arbitrary: some(1), weight: 12 }, some(3), some(60)),
    second: fc.nat(400),
    lateMs: fc.constantFrom(0, 0, 1, 500, 3 * SECOND, DAY),
  });
  const actions = fc.sample(fc.noBias(drawn), { seed: 1, numRuns: 600 }).map(({ machines, second, lateMs }) => {
    const at = start + second * SECOND;
    return { machines, at, part: index => ({ at: at + lateMs * ((index + 1) % 3) }) };
  });
  await past.add(actions);

  for (const [index, shared] of fc.sample(fc.oneof(some(2), some(8), some(60)), { seed: 2, numRuns: 9 }).entries()) {
    const reader = owners[index] ?? person();
    const since = new Map(machines.filter(({ ownerId }) => ownerId === reader.id).map(machine => [machine, 0]));
    for (const [place, machine] of shared.filter(machine => !since.has(machine)).entries()) {
      since.set(machine, start + (place % 3) * 2 * MINUTE);
      await past.share([machine], reader, since.get(machine));
    }
    const expected = actions
      .map(({ machines, at }) => ({ at, count: machines.filter(machine => at >= since.get(machine)).length }))
      .filter(({ count }) => count > 0)
      .sort((left, right) => left.at - right.at)
      .reverse();

    const shown = [];
    for (let before; before !== null;) {
      const page = await pageFor(reader, { before, limit: [30, 7, 2][Math.floor(index / 3)] });
      shown.push(...page.entries.map(({ at, count }) => ({ at: Date.parse(at), count })));
      before = page.next;
    }
    expect(shown).toEqual(expected);
  }
});

describe('a page costs what it returns', () => {
  const MACHINES = 300;
  const PASSED_OVER = 6000;

  /** The first 100 machines were used long ago, and the others since. */
  async function busyOwner() {
    const { past, start, person, ...rest } = await scene();
    const machines = await past.machines(person(), MACHINES);
    await past.add(times(3000, index => ({ machines: [machines[index % 100]], at: start + index })));
    await past.add(times(PASSED_OVER, index => ({ machines: [machines[100 + index % 200]], at: start + DAY + index })));
    return { ...rest, past, start, machines, guest: person() };
  }

  it.each([1, 10, 100])('for a guest of %i machines, on the first page and the next', async (count) => {
    const { rig, past, machines, guest, pageFor } = await busyOwner();
    await past.share(machines.slice(0, count), guest);
    const first = await pageFor(guest);
    const second = await pageFor(guest, { before: first.next });
    expect(first.entries).toHaveLength(20);
    for (const { rowsRead, statements } of [first, second]) {
      expect(rowsRead).toBeLessThan(300 + 3 * count);
      // PostgreSQL's plans follow its statistics, which a new table doesn't have.
      const plans = rig.context().db.shared ? [] : await Promise.all(statements.map(({ plan }) => plan()));
      for (const step of plans.flat().filter(step => /^\w+ (?:commands|actions)\b/.test(step)))
        expect(step).toMatch(/^SEARCH .*\((?:id=\?|actionId=\?|(?:machineId|ownerId)=\? AND at>\?)/);
    }
  });

  it('for a guest of one machine in large actions', async () => {
    const { past, start, machines, guest, pageFor } = await busyOwner();
    await past.add(times(21, index => ({ machines, at: start + 2 * DAY + index })));
    await past.share([machines[0]], guest);
    expect((await pageFor(guest)).rowsRead).toBeLessThan(100);
  });

  it('for a guest to whom a busy machine was shared only just now', async () => {
    const { past, start, machines, guest, pageFor } = await busyOwner();
    await past.share([machines[0]], guest);
    await past.share(machines.slice(100, 110), guest, start + 2 * DAY);
    expect((await pageFor(guest)).rowsRead).toBeLessThan(200);
  });

  it('for a guest of many owners', async () => {
    const { past, start, person, pageFor } = await scene();
    const guest = person();
    for (let host = 0; host < 40; host++) {
      const machines = await past.machines(person(), 1);
      await past.add(times(25, index => ({ machines, at: start + index * 40 + host })));
      await past.share(machines, guest);
    }
    const { rowsRead, statements } = await pageFor(guest);
    expect(rowsRead).toBeLessThan(200);
    expect(statements.length).toBeLessThan(15);
  });
});

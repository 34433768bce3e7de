import { DAY, HOUR, MINUTE, SECOND } from '@scent/core';
import { expect, it } from 'vitest';
import { steppedMachine } from '../testing/stepped-machine';

/** A machine that has reported 2,000 s, at a rate that makes a second of work a millilitre. */
function metered() {
  const machine = steppedMachine({ oil: { capacityMl: 5000 } });
  function read(seconds, afterMs, fields) {
    const workSec = [seconds, 0, 0, 0, 0, 0, 0, 0, 0, 0];
    machine.report({ workSec, mlPerWorkSecAtLevel1: 1, power: 'on', ...fields }, afterMs);
    return machine.record.oil.usedMl;
  }
  read(2000, 0);
  return { machine, read };
}

it.each([2_000_000, 2100, 0])('ignores and logs one glitch of %i s, and counts on as if it never came', (glitch) => {
  const { machine, read } = metered();
  expect([read(glitch, SECOND), read(2001, SECOND), read(2031, MINUTE)]).toEqual([0, 1, 31]);
  expect(machine.warnings()).toMatchObject([{ serial: 'SERIAL' }]);
  expect([machine.record.alerted, machine.sent('power')]).toEqual([[], []]);
});

it.each([2_000_000, 0])('counts on from a leap to %i s if the machine stays with it', (leap) => {
  const { read } = metered();
  expect([read(leap, SECOND), read(leap + 15, MINUTE), read(leap + 45, MINUTE)]).toEqual([0, 15, 45]);
});

it('loses none of an outage\'s work to a glitch in the first report after it', () => {
  const { read } = metered();
  expect([read(2_000_000, HOUR), read(5000, SECOND)]).toEqual([0, 3000]);
});

it('judges by uptime within a boot, so reports that were held up still count', () => {
  const { read } = metered();
  expect(read(2060, 0, { uptimeMs: MINUTE })).toBe(60);
});

it('judges by the clock across boots', () => {
  const { read } = metered();
  expect(read(5000, HOUR, { boot: 2, uptimeMs: SECOND })).toBe(3000);
  expect(read(6000, MINUTE, { boot: 3, uptimeMs: DAY })).toBe(3000);
});

it('takes a stretch of work that is added only when it ends, but no more for having been idle', () => {
  const { read } = metered();
  read(2000, DAY);
  expect(read(2600, SECOND)).toBe(600);
  read(2600, DAY);
  expect(read(4600, SECOND)).toBe(600);
});

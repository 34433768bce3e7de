import { MINUTE } from '@scent/core';
import { expect, it, onTestFinished, vi } from 'vitest';
import { ReportAllowance } from './report-allowance';

function reportsUntilRefused(allowance, { bytes, taken = false }) {
  let count = 0;
  for (; count < 20_000 && !allowance.spend(bytes); count++) {
    if (taken)
      allowance.taken(bytes);
  }
  return count;
}

it('bounds what waits for the server, by number and by size', () => {
  expect([10, 16 * 1024].map(bytes => reportsUntilRefused(new ReportAllowance(), { bytes }))).toEqual([500, 16]);
});

it('allows 12,000 in each minute while the server keeps up', () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => vi.useRealTimers());
  const allowance = new ReportAllowance();
  expect(reportsUntilRefused(allowance, { bytes: 16 * 1024, taken: true })).toBe(12_000);
  vi.advanceTimersByTime(MINUTE + 1);
  expect(reportsUntilRefused(allowance, { bytes: 300, taken: true })).toBe(12_000);
});

import { MINUTE } from '@scent/core';
import { expect, it, onTestFinished, vi } from 'vitest';
import { ProblemLog } from './problem-log';

function scene() {
  let now = 1;
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => now);
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => {
    clock.mockRestore();
    vi.useRealTimers();
  });
  const lines = [];
  const problems = new ProblemLog({ warn: fields => lines.push(fields) });
  /** Notes a problem every second, for an hour. */
  function forAnHour(problemAt) {
    for (let second = 0; second < 3600; second++) {
      problems.note(problemAt(second));
      now += MINUTE / 60;
      vi.advanceTimersByTime(1000);
    }
    return lines.length;
  }
  return forAnHour;
}

it.each([
  ['a refused machine every 10 minutes', () => ({ problem: 'claim', reason: 'wrong', serial: 'A' }), 6],
  ['a connection\'s problem once', () => ({ problem: 'malformed', reason: 'no JSON', serial: 'A', link: '1' }), 1],
  ['so much of one that keeps reconnecting', at => ({ problem: 'seq', reason: '', serial: 'A', link: `${at}` }), 120],
  ['so much of invented serials', at => ({ problem: 'claim', reason: 'wrong', serial: `${at}` }), 1200],
])('logs %s', (_what, problemAt, linesInAnHour) => {
  expect(scene()(problemAt)).toBe(linesInAnHour);
});

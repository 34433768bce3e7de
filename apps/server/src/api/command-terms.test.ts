import { randomUUID } from 'node:crypto';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { expect, it, onTestFinished, vi } from 'vitest';
import { floor, OFF, ON } from '../testing/floor';

/** Has each id count as this many, as sending a day's worth would take minutes. */
function weighIds(weight) {
  const { consume } = RateLimiterMemory.prototype;
  const spy = vi.spyOn(RateLimiterMemory.prototype, 'consume').mockImplementation(function (key, points) {
    return consume.call(this, key, this.points === 200_000 ? points * weight : points);
  });
  onTestFinished(() => spy.mockRestore());
}

it('refuses a sender who has used up the day\'s ids, but never an Off', async () => {
  const { tap, putBack, powers } = await floor({});
  weighIds(100_000);
  await tap(OFF);
  const opening = await tap(ON);
  expect([(await tap(ON)).status, (await putBack(opening)).status]).toEqual([429, 429]);

  const id = randomUUID();
  const off = await tap(OFF, { id });
  expect([off.endings, off.headers.get('Retry-After'), powers()]).toEqual([['acked'], null, ['off']]);
  expect((await tap(OFF, { id })).results).toMatchObject([{ order: off.results[0].order }]);
});

import { describe, expect, it } from 'vitest';
import { putBackOf, verdictOf } from './verdict';

const ON = { type: 'power', payload: { power: 'on' } };
const OFF = { type: 'power', payload: { power: 'off' } };
const TAPPED = 100_000;

/** An Off, on a connected machine that is on unless `machine` says otherwise. */
function verdict(attempt, { latest, now = TAPPED + 1000, ...machine } = {}) {
  const known = { power: 'on', intensity: 5, slots: [], connected: true, missed: [], ...machine };
  const last = latest && { power: { ...OFF, order: TAPPED, otherOrder: 0, ...latest } };
  return verdictOf({ ...known, latest: last ?? {} }, { setting: OFF, order: TAPPED, ...attempt }, now);
}

const later = fields => ({ order: TAPPED + 3000, ...fields });
const timedOut = { state: 'unanswered', reason: 'timeout' };

describe('the verdict of an Off', () => {
  it.each([
    ['someone has since asked for On', { state: 'confirmed' }, { latest: later({ ...ON, state: 'open' }) }],
    ['an On came between it and a later Off', timedOut, { latest: later({ otherOrder: TAPPED + 1, ...timedOut }) }],
    ['the button was pressed', timedOut, { power: 'off', latest: later({ otherOrder: TAPPED + 3000 }) }],
    ['it was confirmed, and the machine is on again', { state: 'confirmed' }, {}],
  ])('is "changed" if %s', (_when, attempt, machine) => {
    expect(verdict(attempt, machine)).toEqual({ kind: 'changed' });
  });

  it.each([
    ['it was confirmed, even if the machine has gone', { state: 'confirmed' }, { power: 'off', connected: false }],
    ['a later Off failed after it', { state: 'confirmed' }, { power: 'off', latest: later(timedOut) }],
    ['it timed out, and the connected machine reports off', timedOut, { power: 'off' }],
    ['a later Off was confirmed', timedOut, { power: 'off', latest: later({ state: 'confirmed' }) }],
  ])('is "done" if %s', (_when, attempt, machine) => {
    expect(verdict(attempt, machine)).toEqual({ kind: 'done' });
  });

  it('waits for itself, and for a later Off only while that has time', () => {
    const latest = later({ state: 'open' });
    expect(verdict({ state: 'open', order: undefined }, { power: 'off' }).kind).toBe('waiting');
    expect(verdict({ state: 'unheard' }, { latest, now: TAPPED + 12_999 }).kind).toBe('waiting');
    expect(verdict({ state: 'unheard' }, { latest, now: TAPPED + 13_000 }).kind).toBe('unconfirmed');
  });

  it.each([
    ['the phone never learned', { state: 'unheard', reason: 'network', order: undefined }, { power: 'off' }],
    ['the server heard nothing', timedOut, {}],
    ['a disconnected machine was last known as off', timedOut, { power: 'off', connected: false }],
    ['an earlier On may have been carried out unseen', timedOut, { power: 'off', missed: [OFF] }],
  ])('is "unconfirmed", with its cause, if %s', (_when, attempt, machine) => {
    expect(verdict(attempt, machine)).toEqual({ kind: 'unconfirmed', reason: attempt.reason });
  });

  it('is "failed" or "not sent" only when that is known', () => {
    const refuted = { state: 'failed', reason: 'timeout' };
    expect(verdict(timedOut, { latest: refuted })).toEqual({ kind: 'failed', reason: 'timeout' });
    expect(verdict({ state: 'not_sent', reason: 'left' })).toEqual({ kind: 'not_sent', reason: 'left' });
  });
});

describe('putting an Off back', () => {
  it.each([
    ['done', ON, ON],
    ['unconfirmed', ON, ON],
    ['done', OFF, 'no_change'],
    ['done', null, 'before_unknown'],
    ['failed', ON, 'no_change'],
    ['changed', ON, 'changed_since'],
  ])('on a machine that is %s, and was %j, gives %j', (kind, before, expected) => {
    expect(putBackOf({ kind }, OFF, before)).toEqual(expected);
  });
});

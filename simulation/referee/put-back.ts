import type { Findings, Tap } from './evidence';
import { sameSetting } from '@scent/core';
import { asksOf, has, rowOf, statesDuring } from './evidence';

// Promise 13: Put back gives a machine the value that it had before the action, unless it was changed since.

function checkPutBack(findings: Findings, tap: Tap): boolean {
  const { commands, expect } = findings;
  const asks = asksOf(findings, tap.machine, tap.setting.type);
  const actionId = commands.find(({ id }) => id === tap.putsBack)?.actionId;
  const putBack = asks.find(({ id }) => id === tap.id);
  const row = rowOf(findings, tap);
  const earlier = commands.slice(0, row ? commands.indexOf(row) : 0).map(({ id }) => id);
  const tries = asks.filter(ask => ask.actionId === actionId && earlier.includes(ask.id));
  const [first, last] = [tries[0], tries.at(-1)];
  if (!putBack) {
    const wronglySkipped = row?.reason === 'no_change' && last?.state === 'acked';
    expect(13, !wronglySkipped, 'Put back skipped a machine that the action had changed');
    return false;
  }
  expect(13, first !== undefined, 'Put back changed a machine that the action had not addressed');
  if (!first || !last)
    return false;

  const before = statesDuring(tap.machine.reported, first.createdAt, first.createdAt);
  expect(13, sameSetting(putBack.setting, tap.setting), 'Put back asked for another value than the phone showed');
  expect(13, before.some(state => has(state, putBack.setting)), 'Put back asked for a value that was not there before');
  const overridden = asks.some(ask => ask.order > last.order && ask.order < putBack.order
    && ask.source !== 'machine' && !sameSetting(ask.setting, last.setting));
  expect(13, !overridden, 'Put back undid what someone had asked for since');
  return true;
}

export function checkPutBacks(findings: Findings): Record<string, number> {
  return { 'put back': findings.taps.filter(tap => tap.putsBack && checkPutBack(findings, tap)).length };
}

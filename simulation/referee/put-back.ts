import type { Setting } from '@scent/core';
import type { Findings, PutBackOffer, Tap } from './evidence';
import type { Want, Wanted } from './wanted';
import { asOf, COMMAND_LIFETIME_MS, endOf, isPutBackSkip, sameSetting } from '@scent/core';
import { has, isSwitchOff, mayHaveChangedUnasked, rowOf, statesDuring, tapsOn } from './evidence';

// Promise 13: Put back returns each machine to what was wanted just before the gesture, unless it was changed since.

/** When it is decided: by the true time, by the server's clock, and after how many of the machine's asks. */
type When = { at: number; serverAt: number; earlier: Want[] };
type Allowed = { values: Setting[]; maySkip: boolean };

/** Undefined if the button or a timer may have changed it, but that need not have been known. */
function wasChangedSince(findings: Findings, first: Want, { at, earlier }: When): boolean | undefined {
  const { setting, tap: { machine } } = first;
  const since = earlier.slice(earlier.indexOf(first));
  if (since.some(want => !sameSetting(want.setting, setting)))
    return true;
  if (!mayHaveChangedUnasked(findings, first, at))
    return false;
  const reportsOther = statesDuring(machine.reported, at, at).every(state => !has(state, setting));
  return reportsOther && since.every(want => want.settledAt < at && want.state === 'acked') ? true : undefined;
}

function allowedFor(findings: Findings, { wanted, putsBack, when }: Case): Allowed {
  const first = wanted.firstOf(putsBack);
  if (!first || !when.earlier.includes(first))
    return { values: [], maySkip: true };
  const befores = first.befores.map(before => asOf(before, when.serverAt));
  if (putsBack.includeChanged)
    return { values: befores, maySkip: false };
  const changed = wasChangedSince(findings, first, when);
  const values = changed ? [] : befores.filter(before => !sameSetting(before, asOf(first.setting, when.serverAt)));
  return { values, maySkip: changed !== false || values.length < befores.length };
}

type Case = { wanted: Wanted; putsBack: NonNullable<Tap['putsBack']>; when: When };

function checkPutBack(findings: Findings, wanted: Wanted, tap: Tap): boolean {
  const { commands, expect } = findings;
  const row = rowOf(findings, tap);
  const asked = wanted.wants.find(want => want.tap === tap);
  if (!row || !tap.putsBack || !(asked || isPutBackSkip(row.reason)))
    return false;
  const earlier = wanted.wants.filter(want => commands.indexOf(rowOf(findings, want.tap)!) < commands.indexOf(row));
  const when = { at: row.createdAt, serverAt: row.serverAt, earlier };
  const allowed = allowedFor(findings, { wanted, putsBack: tap.putsBack, when });

  // A Retry repeats what the Put back asked, although that has itself changed the machine since.
  const last = earlier.at(-1);
  if (last && tap.repeats && (last.tap.repeats ?? last.tap.id) === tap.repeats) {
    allowed.values.push(last.setting, asOf(last.setting, when.serverAt));
    allowed.maySkip = mayHaveChangedUnasked(findings, last, when.at);
  }
  if (!asked) {
    expect(13, allowed.maySkip, 'Put back skipped a machine that it should have put back');
    return false;
  }
  const isRight = allowed.values.some(value => sameSetting(value, asked.setting));
  expect(13, isRight, allowed.values.length > 0
    ? 'Put back asked for another value than was wanted before'
    : 'Put back changed a machine that it should have left alone');
  const wasShown = sameSetting(asked.setting, tap.setting) || tap.setting.type === 'timer';
  expect(13, wasShown, 'Put back asked for another value than the phone showed');
  return true;
}

/** At its time, a switch-off that never left the phone is that phone's latest ask for the power. */
function unsentOffCameAfter(findings: Findings, { tap, serverAt }: Want, offer: PutBackOffer): boolean {
  const timer = tapsOn(findings, { ...tap, type: 'timer' }).findLast(({ at }) => at <= offer.at);
  if (tap.setting.type !== 'power' || !timer || !isSwitchOff(timer.setting) || rowOf(findings, timer))
    return false;
  const [dueAt, slackMs] = [endOf(timer.setting), COMMAND_LIFETIME_MS + findings.steppedMs];
  return dueAt <= offer.serverAt + slackMs && (dueAt > serverAt - slackMs || !tap.clockWasGood);
}

/** With someone else's ask between, the very same tap is a gesture of its own, which may have changed nothing. */
function isRepeatAfterAnother(earlier: Want[], gesture: string): boolean {
  const isOwn = ({ tap }: Want) => (tap.repeats ?? tap.id) === gesture;
  const since = earlier.slice(earlier.findIndex(isOwn));
  const repeat = since[since.findLastIndex(want => !isOwn(want)) + 1];
  return repeat !== since[0] && Boolean(repeat?.befores.some(before => sameSetting(before, repeat.setting)));
}

/** A phone that knows all there is to know leaves out no machine that is to be put back. */
function checkOffer(findings: Findings, wanteds: Wanted[], offer: PutBackOffer): void {
  const { gesture, at, serverAt, machines } = offer;
  const cases = machines.map(({ machine, lastTap, knewOrder, addressed }) => {
    const wanted = wanteds.find(each => each.machine === machine && each.type === lastTap.setting.type)!;
    const earlier = wanted.wants.filter(({ createdAt }) => createdAt <= at);
    const last = earlier.at(-1);
    const knewAll = last?.tap === lastTap && last.order === knewOrder && (lastTap.repeats ?? lastTap.id) === gesture
      && !unsentOffCameAfter(findings, last, offer);
    const putsBack = { gesture, includeChanged: false };
    const { maySkip } = allowedFor(findings, { wanted, putsBack, when: { at, serverAt, earlier } });
    return { knewAll, addressed, maySkip: maySkip || isRepeatAfterAnother(earlier, gesture) };
  });
  if (cases.some(({ addressed }) => addressed) || cases.every(({ knewAll }) => knewAll)) {
    const leftOut = cases.some(({ knewAll, addressed, maySkip }) => knewAll && !addressed && !maySkip);
    findings.expect(13, !leftOut, 'the phone left a machine out of Put back');
  }
}

export function checkPutBacks(findings: Findings, wanteds: Wanted[]): Record<string, number> {
  findings.offers.forEach(offer => checkOffer(findings, wanteds, offer));
  const made = wanteds.flatMap(wanted => findings.taps.filter(tap => (
    tap.machine === wanted.machine && tap.setting.type === wanted.type && checkPutBack(findings, wanted, tap)
  )));
  return {
    'put back': made.length,
    'put back from Activity': made.filter(({ putsBack }) => putsBack?.entry).length,
    'put back by Retry': made.filter(({ repeats }) => repeats).length,
  };
}

import type { Verdict } from '../../apps/mobile/src/stores/machines/verdict';
import type { SimMachine } from '../sim-machine';
import type { Ask, Findings, Showing } from './evidence';
import { COMMAND_LIFETIME_MS, endOf, isPutBackSkip, sameSetting, SECOND } from '@scent/core';
import { wasNotSent } from '../../apps/mobile/src/stores/machines/verdict';
import { asksOf, carriedOutAt, has, rowOf, statesDuring, tapOf, wasPressed, whenServerReached } from './evidence';

// Promise 11. Each verdict that a phone showed is held against what the machine really did.

/** A verdict that waits on someone else's command is looked at again this often. */
const REVIEW_MS = SECOND;

type Case = Showing & {
  findings: Findings;
  asks: Ask[];
  /** When it was asked for. */
  since: number;
  /** The tap's own command, or the later one for the same value that the phone knew to speak for it. */
  speaking: Ask[];
};

function caseOf(findings: Findings, showing: Showing): Case {
  const { machine, setting, tap, latestOrder } = showing;
  const asks = asksOf(findings, machine, setting.type);
  const own = asks.find(({ id }) => id === tap?.id);
  // A press that replaced nothing can share its order with the next command.
  const atOrder = asks.filter(({ order }) => order === latestOrder);
  const latest = atOrder.find(({ source }) => source !== 'machine') ?? atOrder[0];
  const followed = latest && sameSetting(latest.setting, setting) && latest.order > (own?.order ?? tap?.knewOrder ?? 0);
  const speaking = followed ? [latest] : own ? [own] : [];
  return { ...showing, findings, asks, speaking, since: tap?.at ?? latest?.createdAt ?? 0 };
}

/** It really had the value, or it had last reported that and only its button has changed it unseen. */
function isDone({ machine, setting, since, from }: Case): boolean {
  if (statesDuring(machine.timeline, since, from).some(state => has(state, setting)))
    return true;
  const lastReport = statesDuring(machine.reported, since, from).find(state => has(state, setting));
  const hadIt = machine.timeline.findLast(state => state.at <= from && has(state, setting));
  const next = hadIt && machine.timeline[machine.timeline.indexOf(hadIt) + 1];
  return Boolean(lastReport && next && wasPressed(machine, setting, { from: next.at, until: from }));
}

/** The command never took effect, or the button undid it before any report showed that it had. */
function hasFailed({ findings, machine, setting, speaking, tap, from, verdict }: Case): boolean {
  const row = tap && rowOf(findings, tap);
  const wasTurnedAway = row?.order === null && row.reason === verdict.reason;
  const taps = speaking.length > 0 && !wasTurnedAway ? speaking.map(ask => tapOf(findings, ask)) : [tap];
  return taps.every((each) => {
    const at = each && carriedOutAt(findings, each);
    return at === undefined || wasPressed(machine, setting, { from: at, until: from });
  });
}

function wasChangedSince({ findings, machine, setting, asks, tap, from, latestOrder }: Case): boolean {
  if (!tap)
    return false;
  const after = asks.find(({ id }) => id === tap.id)?.order ?? tap.knewOrder;
  // Presses that follow each other share a row, whose `at` is the last one's order.
  const orderOf = ({ source, order, at }: Ask) => (
    source === 'machine' ? Math.max(order, Math.min(at ?? order, latestOrder)) : order
  );
  const askedAnew = asks.some(ask => orderOf(ask) > after && ask.createdAt <= from
    && (ask.source === 'machine' || !sameSetting(ask.setting, setting))
    && (tapOf(findings, ask)?.phone !== tap.phone || tapOf(findings, ask)!.number > tap.number));
  const skipped = isPutBackSkip(rowOf(findings, tap)?.reason);
  const ordered = machine.carriedOut.some(({ command, at }) => (
    command.type === setting.type && !findings.tapByWireId.has(command.id) && tap.at <= at && at <= from
  ));
  return askedAnew || skipped || ordered || wasPressed(machine, setting, { from: tap.at, until: from });
}

function isWaiting({ findings, tap, asks, setting, until, lagMs }: Case): boolean {
  const endOf = (at: number) => at + COMMAND_LIFETIME_MS;
  const slackMs = REVIEW_MS + lagMs + findings.steppedMs + asks.length;
  return (tap !== undefined && (tap.phoneLeft || until <= endOf(tap.at)))
    || asks.some(ask => sameSetting(ask.setting, setting) && until <= endOf(ask.createdAt) + slackMs);
}

function wasNeverTaken({ findings, tap }: Case): boolean {
  return tap !== undefined && (rowOf(findings, tap)?.order ?? null) === null;
}

const IS_TRUE: Record<Verdict['kind'], (shown: Case) => boolean> = {
  done: isDone,
  failed: shown => (wasNotSent(shown.verdict) ? wasNeverTaken(shown) : hasFailed(shown)),
  changed: wasChangedSince,
  waiting: isWaiting,
  unconfirmed: () => true,
};

function blamesRightly({ findings, verdict, phone, speaking, tap, since, from }: Case): boolean {
  if (verdict.reason === 'timeout')
    return speaking.some(ask => ask.reason === 'timeout' || ask.reason === 'access_expired' || ask.source === 'server');
  if (verdict.reason !== 'network')
    return true;
  // A late reading of the server's clock outlasts the trouble that delayed it.
  const linkFailed = findings.troubles.some(({ party, from: began }) => party === phone && began <= from);
  return linkFailed || (tap?.phoneLeft === true && since <= from);
}

/** All is quiet now, so whatever a phone still counts as done must be so, and little can be unknown. */
function checkLastWords(findings: Findings, machine: SimMachine): void {
  const { world, skews, expect } = findings;
  const wentBack = skews.some(({ skewMs }, index) => skewMs < (skews[index - 1]?.skewMs ?? 0));
  for (const { attempts, verdicts } of world.phones.flatMap(phone => phone.entry(machine) ?? [])) {
    for (const { setting } of Object.values(attempts)) {
      const kind = verdicts[setting.type]?.kind;
      const isAsAsked = has(machine.flash, setting) || (endOf(setting) < Infinity && machine.flash.timer === null);
      expect(11, kind !== 'done' || isAsAsked, 'a machine counts as done, and is not as asked');
      // No report tells whether a timer was ever there, once it has ended by some setting of the clock.
      const hasEnded = whenServerReached(findings, endOf(setting), 0) <= world.clock.now();
      const mayHaveEnded = hasEnded || (endOf(setting) < Infinity && wentBack && machine.flash.timer === null);
      const isUnknown = kind === 'waiting' || (kind === 'unconfirmed' && !mayHaveEnded);
      expect(11, !isUnknown, 'a verdict stayed unknown when all was known');
    }
  }
}

export function checkWords(findings: Findings): Record<string, number> {
  const { world, showings, expect } = findings;
  const counts: Record<string, number> = {};
  for (const showing of showings) {
    const shown = caseOf(findings, showing);
    const { kind, reason } = showing.verdict;
    expect(11, IS_TRUE[kind](shown), `"${kind}" was shown, and was not true`);
    expect(11, blamesRightly(shown), `"${reason}" was blamed, and was not the cause`);
    const name = `shown as ${wasNotSent(showing.verdict) ? 'not sent' : kind}`;
    counts[name] = (counts[name] ?? 0) + 1;
  }

  for (const machine of world.machines) {
    const noted = findings.commands.filter(row => row.machineId === machine.id && row.source === 'machine');
    const real = (index: number) => machine.pressedAt[index] ?? Infinity;
    expect(11, noted.every(({ createdAt }, index) => real(index) <= createdAt), 'the button was blamed unpressed');
    if (machine.isThere)
      checkLastWords(findings, machine);
  }
  return counts;
}

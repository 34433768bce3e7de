const MACHINE = 'apps/server/src/machine';
const PUT_BACK = 'packages/core/src/control/put-back.ts';
const DIFFUSER = 'packages/simulator/src/diffuser.ts';
const PUMP = 'packages/simulator/src/pump.ts';
const PHONE = 'apps/mobile/src/stores/machines';

const rule = (breaks, file, [text, replacement]) => ({ breaks, file, text, with: replacement });

/** Rules that the simulation must miss. Each is taken out by replacing a piece of the source while bundling. */
export const RULES = {
  'machine-deadline': rule(4, DIFFUSER, ['applyBy < now ||', '']),
  'server-deadline': rule(4, 'apps/server/src/control/deadline.ts', ['Date.parse(expiresAt)', 'Infinity']),
  'server-ordering': rule(5, `${MACHINE}/commands.ts`, ['clientSeq < latestSeq', 'false']),
  'machine-ordering': rule(5, DIFFUSER, ['last && seq <= last.seq', 'false']),
  'phone-version-check': rule(6, `${PHONE}/state-change.ts`, ['!(patch.version > known.version)', 'false']),
  'report-ordering': rule(6, `${MACHINE}/reports.ts`, ['isNewer(report, machine);', 'true;']),
  'phone-repeats': rule(3, `${PHONE}/tap-sender.ts`, ['this.repeatIn(REPEAT_EVERY_MS + ', 'this.repeatIn(60_000 + ']),
  'server-repeats': rule(3, `${MACHINE}/sending.ts`, ['now + REPEAT_EVERY_MS', 'now + 60_000']),
  'clock-names': rule(4, `${PHONE}/server-time.ts`, ['clock: reading.clockName', 'clock: undefined']),

  'timeout-is-unknown': rule(11, `${MACHINE}/open-commands.ts`, ['heardNothing ?', 'false ?']),
  'failure-needs-a-late-report': rule(11, `${MACHINE}/asks.ts`, [' && !mayStillHappen', '']),
  'commands-explain-changes': rule(11, `${MACHINE}/button.ts`, ['setting.type === \'power\'', 'false']),
  'switch-off-is-no-press': rule(11, `${MACHINE}/reports.ts`, ['newer && takeSwitchOff(change, report)', 'false']),
  'link-is-blamed': rule(11, `${PHONE}/open-taps.ts`, ['return \'network\'', 'return \'timeout\'']),
  'unheard-is-unknown': rule(11, `${PHONE}/open-taps.ts`, ['(sender.sent', '(!isUnanswered(attempt.progress)']),
  'same-value-speaks-for-it': rule(11, PUT_BACK, ['sameSetting(latest, setting) ?', 'false ?']),
  'doubt-is-not-done': rule(11, `${MACHINE}/asks.ts`, [' && !inDoubt', '']),

  'server-marks': rule(12, `${MACHINE}/asks.ts`, ['reason, marked: true }', 'reason }']),
  'button-leaves-marks': rule(12, `${MACHINE}/button.ts`, ['if (!leavesOwed)', 'if (true)']),
  'phone-marks': rule(12, `${PHONE}/machine-entry.ts`, ['unresolved &&', 'false &&']),
  'phone-saves-marks': rule(12, `${PHONE}/machines-state.ts`, [' || marked', '']),
  'own-taps-are-earlier': rule(12, `${PHONE}/attempt.ts`, ['=== attempt.tap.clientId', '=== 0']),
  'phone-marks-end': rule(12, `${PHONE}/attempt.ts`, ['askedAt >= tap.deadline', 'false']),
  'orders-are-kept': rule(12, `${MACHINE}/orders.ts`, ['tryAgain(change, ask);', 'endOrder(change);']),
  'switch-off-is-missed': rule(12, `${MACHINE}/run-out.ts`, ['takeMissedSwitchOff(change, ask);', '']),
  'put-back-restores-orders': rule(12, `${MACHINE}/commands.ts`, ['if (restores)', 'if (false)']),
  'pause-ends-on-order': rule(12, `${MACHINE}/commands.ts`, ['endOrderAgainst(change, setting);', '']),

  'put-back-skips-changed': rule(13, PUT_BACK, ['changedSince && !includeChanged', 'false']),
  'put-back-all': rule(13, PUT_BACK, ['changedSince && !includeChanged', 'changedSince']),
  'before-is-what-was-wanted': rule(13, `${MACHINE}/asks.ts`, ['isTried || isOwedOff ?', 'isOwedOff ?']),
  'missed-off-is-wanted': rule(13, `${MACHINE}/asks.ts`, ['isTried || isOwedOff ?', 'isTried ?']),
  'missed-on-is-not-wanted': rule(13, `${MACHINE}/asks.ts`, ['isTried || isOwedOff ?', 'isTried || ask?.marked ?']),
  'likeness-does-not-join': rule(13, `${PHONE}/gestures.ts`, [', ...wish.targets.map(idOf).sort()', '']),
  'double-tap-has-ten-seconds': rule(13, `${PHONE}/gestures.ts`, ['<= COMMAND_LIFETIME_MS', '<= Infinity']),
  'retry-joins': rule(13, `${PHONE}/gestures.ts`, ['joins: actionId,', '']),

  'timers-need-no-link': rule(14, DIFFUSER, ['this.send = undefined;', 'this.send = this.cancelAlarm?.();']),
  'no-scent-without-the-time': rule(14, PUMP, ['utcMs === undefined || (timer.from', '(timer.from']),
  'boost-has-its-level': rule(14, PUMP, ['(this.boost ?? this.flash)', 'this.flash']),
  'pause-starts-on-time': rule(14, PUMP, ['timer.fromUtcMs <= utcMs &&', '']),
};

const tap = wish => ({ do: 'tap', phone: 0, machine: 0, wish });
const switchTo = power => tap({ type: 'power', payload: { power } });
const lose = direction => ({ do: 'machineFaults', machine: 0, direction, fates: [[]] });
const pause = tap({ type: 'pause', forMs: 1_800_000, startsInMs: 0 });
const orderOn = { do: 'miss', phone: 0, machine: 0, power: 'on', order: true, staysAway: true };
const wait = ms => ({ do: 'wait', ms });

/** Chance needs hundreds of scenarios to miss these rules, so these steps are played first. */
export const SHORTCUTS = {
  'clock-names': [
    { do: 'phoneFaults', phone: 0, direction: 'up', fates: [[11_000]] },
    switchTo('on'),
    { do: 'stepServerClock', skewMs: -5000 },
    wait(12_000),
  ],
  'doubt-is-not-done': [lose('up'), switchTo('on'), wait(100), lose('down'), switchTo('off'), wait(11_000)],
  'no-scent-without-the-time': [
    switchTo('on'),
    pause,
    wait(100),
    lose('down'),
    { do: 'reboot', machine: 0, skewMs: 0, downMs: 0 },
    wait(5000),
  ],
  'orders-are-kept': [orderOn, { do: 'reconnect', machine: 0 }],
  'pause-ends-on-order': [orderOn, pause],
};

const MACHINE = 'apps/server/src/machine';
const VERDICT = 'packages/core/src/control/verdict.ts';
const PHONE = 'apps/mobile/src/stores/machines';

const rule = (breaks, file, [text, replacement]) => ({ breaks, file, text, with: replacement });

/** Rules that the simulation must miss. Each is taken out by replacing a piece of the source while bundling. */
export const RULES = {
  'machine-deadline': rule(4, 'packages/simulator/src/diffuser.ts', ['applyBy < now ||', '']),
  'server-deadline': rule(4, 'apps/server/src/control/deadline.ts', ['Date.parse(expiresAt)', 'Infinity']),
  'server-ordering': rule(5, `${MACHINE}/commands.ts`, ['clientSeq < latestSeq', 'false']),
  'machine-ordering': rule(5, 'packages/simulator/src/diffuser.ts', ['last && seq <= last.seq', 'false']),
  'phone-version-check': rule(6, `${PHONE}/state-change.ts`, ['!(patch.version > known.version)', 'false']),
  'report-ordering': rule(6, `${MACHINE}/reports.ts`, ['isNewer(report, machine);', 'true;']),
  'phone-repeats': rule(3, `${PHONE}/tap-sender.ts`, ['this.repeatIn(REPEAT_EVERY_MS + ', 'this.repeatIn(60_000 + ']),
  'server-repeats': rule(3, `${MACHINE}/sending.ts`, ['now + REPEAT_EVERY_MS', 'now + 60_000']),
  'clock-names': rule(4, `${PHONE}/server-time.ts`, ['clock: reading.setting', 'clock: undefined']),

  'timeout-is-unknown': rule(11, `${MACHINE}/open-commands.ts`, ['heardNothing ?', 'false ?']),
  'failure-needs-a-late-report': rule(11, `${MACHINE}/latest.ts`, [' && !mayStillHappen', '']),
  'commands-explain-changes': rule(11, `${MACHINE}/button.ts`, ['setting.type === \'power\'', 'false']),
  'link-is-blamed': rule(11, `${PHONE}/open-taps.ts`, ['return \'network\'', 'return \'timeout\'']),
  'unheard-is-unknown': rule(11, `${PHONE}/open-taps.ts`, ['sender.sent', 'false']),
  'same-value-speaks-for-it': rule(11, VERDICT, ['!sameSetting(latest, setting))', 'true)']),
  'doubt-is-not-done': rule(11, `${MACHINE}/latest.ts`, [' && !inDoubt', '']),

  'server-marks': rule(12, `${MACHINE}/latest.ts`, ['{ state, reason, marked: true }', '{ state, reason }']),
  'button-leaves-marks': rule(12, `${MACHINE}/button.ts`, ['if (!leavesOwed)', 'if (true)']),
  'phone-marks': rule(12, `${PHONE}/machine-entry.ts`, ['unresolved &&', 'false &&']),
  'phone-saves-marks': rule(12, `${PHONE}/machines-state.ts`, [' || marked', '']),
  'own-taps-are-earlier': rule(12, `${PHONE}/own-attempt.ts`, ['=== known.tap.clientId', '=== 0']),
  'phone-marks-end': rule(12, `${PHONE}/own-attempt.ts`, ['listAskedAt >= attempt.tap.deadline', 'false']),
  'orders-are-kept': rule(12, `${MACHINE}/step.ts`, ['  keepOrder(change);', '']),

  'put-back-skips-changed': rule(13, 'apps/server/src/control/put-back.ts', [
    'verdictOf(machineView(machine, access), attempt, now)',
    '{ kind: \'done\' }',
  ]),
  'first-before-is-kept': rule(13, `${MACHINE}/commands.ts`, ['asked.firstBefore === undefined', 'true']),
};

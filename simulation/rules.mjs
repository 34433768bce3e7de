/** Rules that the simulation must miss. Each is taken out by replacing a piece of the source while bundling. */
export const RULES = {
  'machine-deadline': { file: 'packages/simulator/src/diffuser.ts', text: 'applyBy < now ||', with: '', breaks: 4 },
  'server-deadline': { file: 'apps/server/src/control/submit-commands.ts', text: 'Date.parse(submission.expiresAt)', with: 'Infinity', breaks: 4 },
  'server-ordering': { file: 'apps/server/src/features/commands/accept-command.ts', text: 'tap.clientSeq < latestSeq', with: 'false', breaks: 5 },
  'machine-ordering': { file: 'packages/simulator/src/diffuser.ts', text: 'last && seq <= last.seq', with: 'false', breaks: 5 },
  'phone-version-check': { file: 'apps/mobile/src/stores/machines/state-change.ts', text: 'machine.version > known.version', with: 'true', breaks: 6 },
  'report-ordering': { file: 'apps/server/src/features/reports/take-report.ts', text: 'isNewer(report, record);', with: 'true;', breaks: 6 },
  'phone-repeats': { file: 'apps/mobile/src/stores/machines/tap-batch.ts', text: 'this.repeatIn(REPEAT_EVERY_MS);', with: '', breaks: 3 },
  'server-repeats': { file: 'apps/server/src/features/commands/sending.ts', text: 'turn.now + REPEAT_EVERY_MS', with: 'turn.now + 60_000', breaks: 3 },
};

/** Rules that the simulation must miss. Each is taken out by replacing a piece of the source while bundling. */
export const RULES = {
  'machine-deadline': { file: 'packages/simulator/src/diffuser.ts', text: 'applyBy < now ||', with: '', breaks: 4 },
  'server-deadline': { file: 'apps/server/src/control/submit-commands.ts', text: 'Date.parse(submission.expiresAt)', with: 'Infinity', breaks: 4 },
  'server-ordering': { file: 'apps/server/src/machine/commands.ts', text: 'clientSeq < latestSeq', with: 'false', breaks: 5 },
  'machine-ordering': { file: 'packages/simulator/src/diffuser.ts', text: 'last && seq <= last.seq', with: 'false', breaks: 5 },
  'phone-version-check': { file: 'apps/mobile/src/stores/machines/state-change.ts', text: 'machine.version > known.version', with: 'true', breaks: 6 },
  'report-ordering': { file: 'apps/server/src/machine/reports.ts', text: 'isNewer(report, machine);', with: 'true;', breaks: 6 },
  'phone-repeats': { file: 'apps/mobile/src/stores/machines/tap-batch.ts', text: 'this.repeatIn(REPEAT_EVERY_MS);', with: '', breaks: 3 },
  'server-repeats': { file: 'apps/server/src/machine/sending.ts', text: 'now + REPEAT_EVERY_MS', with: 'now + 60_000', breaks: 3 },
};

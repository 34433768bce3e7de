const MACHINE = 'apps/server/src/machine';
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
};

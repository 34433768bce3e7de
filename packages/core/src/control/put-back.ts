import type { Latest, Setting } from '../contracts/setting';
import type { PutBackSkip } from '../rules/outcome';
import type { SettingValues } from './settings';
import { asOf, endOf, hasSetting, sameSetting } from './settings';

type KnownMachine = SettingValues & {
  latest: Partial<Record<Setting['type'], Setting & Pick<Latest, 'order' | 'otherOrder'>>>;
};

/** What an action asked of one machine. `done` says that it, or a later ask for the same value, was confirmed. */
export type AskMade = { setting: Setting; order: number; done: boolean };

/** Another value has been asked since, or set by the button, empty oil or a timer. */
export function isChangedSince(machine: KnownMachine, { setting, order, done }: AskMade): boolean {
  const latest = machine.latest[setting.type];
  if (latest && (sameSetting(latest, setting) ? latest.otherOrder : latest.order) > order)
    return true;
  // A timer that the machine has dropped has run its course.
  return done && !hasSetting(machine, setting) && endOf(setting) === Infinity;
}

/** `before` is null if it is not known. */
type Undone = { asked: Setting; before: Setting | null; changedSince: boolean };

/** What Put back asks of a machine, or why it leaves it alone. `now` is on the server's clock. */
export function whatToPutBack(
  { asked, before, changedSince }: Undone,
  { now, includeChanged = false }: { now: number; includeChanged?: boolean },
): Setting | PutBackSkip {
  if (changedSince && !includeChanged)
    return 'changed_since';
  if (!before)
    return 'before_unknown';
  const wanted = asOf(before, now);
  return includeChanged || !sameSetting(wanted, asOf(asked, now)) ? wanted : 'no_change';
}

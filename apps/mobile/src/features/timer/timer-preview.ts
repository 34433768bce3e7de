import type { Machine, Setting, Timer } from '@scent/core';
import type { WallClock } from '@/lib/wall-clock';
import { givesScent, isPausedAt, needsOil, powerAt, sameTimer, timerAt, timerEnd } from '@scent/core';
import { formatWallTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { daysBetween, spokenTime } from '@/lib/wall-clock';
import { mayAsk } from '@/stores/machines/machine-entry';

const OBSTACLES = ['noTimers', 'noBoost', 'accessEnds', 'noOil'] as const;

type Obstacle = typeof OBSTACLES[number];

/** The machines of the sheet as they are shown, with their clock and the server's time. */
export type Scene = { machines: Machine[]; clock: WallClock; now: number };

export const timerSetting = (timer: Timer | null): Setting => ({ type: 'timer', payload: { timer } });

export const mayBoost = ({ grant }: Machine): boolean => grant?.canEditSchedule ?? true;

function obstacleTo(machine: Machine, timer: Timer): Obstacle | undefined {
  if (!machine.hasTimers)
    return 'noTimers';
  if (!mayAsk(machine, timerSetting(timer)))
    return timer.kind === 'boost' && !mayBoost(machine) ? 'noBoost' : 'accessEnds';
  return needsOil(timerSetting(timer)) && machine.faults.includes('oil_empty') ? 'noOil' : undefined;
}

/** Those that can be given it. The server would refuse the others. */
export function takersOf(machines: Machine[], timer: Timer): Machine[] {
  return machines.filter(machine => !obstacleTo(machine, timer));
}

/** A sentence's subject: "It" in a sheet about one machine, and otherwise how many. */
function subject(some: Machine[], { machines }: Scene) {
  return { count: some.length, who: machines.length === 1 ? t('timer.it') : some.length };
}

/** "No scent from now until 07:00 tomorrow." */
export function effectText(timer: Timer, { clock, now }: Scene): string {
  const end = spokenTime(clock, timerEnd(timer), now);
  if (timer.kind !== 'pause' || timer.fromUtcMs <= now)
    return t(`timer.effect.${timer.kind}`, { end, ...timer });
  const sameDay = daysBetween(clock, timer.fromUtcMs, timer.untilUtcMs) === 0;
  const from = sameDay ? formatWallTime(clock.read(timer.fromUtcMs)) : spokenTime(clock, timer.fromUtcMs, now);
  return t('timer.effect.comingPause', { from, end });
}

/** Who won't get it, and why. `name` names a few machines. */
export function leftOutTexts(timer: Timer, scene: Scene, name: (machines: Machine[]) => string): string[] {
  return OBSTACLES.flatMap((obstacle) => {
    const left = scene.machines.filter(machine => obstacleTo(machine, timer) === obstacle);
    if (left.length === 0)
      return [];
    const accessEnds = Math.min(...left.map(({ grant }) => (grant ? Date.parse(grant.endsAt) : Infinity)));
    const when = obstacle === 'accessEnds' ? spokenTime(scene.clock, accessEnds, scene.now) : '';
    return t(`timer.leftOut.${obstacle}`, { names: name(left), count: left.length, when });
  });
}

/** What becomes of the timers that these machines have now, kind by kind. */
function replacedTexts(takers: Machine[], timer: Timer, scene: Scene): string[] {
  const { clock, now } = scene;
  return (['pause', 'boost', 'off'] as const).flatMap((kind) => {
    const losers = takers.filter(({ timer: old }) => timerAt(old, now)?.kind === kind && !sameTimer(old, timer));
    const [end, ...otherEnds] = new Set(losers.map(({ timer: old }) => timerEnd(old!)));
    if (end === undefined)
      return [];
    const words = { ...subject(losers, scene), end: spokenTime(clock, end, now) };
    return t(`timer.replaces.${otherEnds.length > 0 ? 'various' : 'alike'}.${kind}`, words);
  });
}

/** What the user may not expect of the machines that get it. */
export function surpriseTexts(timer: Timer, scene: Scene): string[] {
  const { now } = scene;
  const takers = takersOf(scene.machines, timer);
  const online = takers.filter(machine => machine.online);
  const working = online.filter(({ faults }) => faults.length === 0);
  const groups = {
    resumes: working.filter(machine => isPausedAt(machine.timer, now) && givesScent({ ...machine, timer }, now)),
    faulty: timer.kind === 'boost' ? online.filter(({ faults }) => faults.length > 0) : [],
    staysOff: online.filter(machine => powerAt(machine, now) === 'off'),
    offline: takers.filter(machine => !machine.online),
  };
  const told = (['resumes', 'faulty', 'staysOff', 'offline'] as const).filter(group => groups[group].length > 0);
  return [
    ...replacedTexts(takers, timer, scene),
    ...told.map(group => t(`timer.surprise.${group}`, subject(groups[group], scene))),
  ];
}

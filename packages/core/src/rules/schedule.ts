import { DAY, MINUTE } from '../clock';

export type Slot = {
  start: string;
  end: string;
  workSec: number;
  pauseSec: number;
  /** 1 is Monday, 7 is Sunday. */
  days: number[];
  enabled: boolean;
};

export const MAX_SLOTS = 4;
/** The longest stretch of work without a pause. */
export const MAX_WORK_SEC = 600;
export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** The rhythm of a machine that has no slots. */
export const ALL_DAY_RHYTHM = { workSec: 15, pauseSec: 120 };

const DIGIT = /\p{Nd}/u;

/** Turns any script's digits into 0 to 9, and full-width signs into plain ones. */
export function plainDigits(typed: string): string {
  return typed.normalize('NFKC').replace(/\p{Nd}/gu, (digit) => {
    // Unicode keeps each script's ten digits together and in order.
    let before = 0;
    while (DIGIT.test(String.fromCodePoint(digit.codePointAt(0)! - before - 1)))
      before++;
    return String(before % 10);
  });
}

/** Turns `9:00`, `9.00`, `0900`, `9h`, `9 pm`, `오후 9:00` and `٢١:٠٠` into `HH:mm`. Other text comes back as it is. */
export function normaliseTimeOfDay(typed: string): string {
  const bare = plainDigits(typed)
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/^(?:오전|午前|上午)(.+)/, '$1am')
    .replace(/^(?:오후|午後|下午)(.+)/, '$1pm')
    .toLowerCase();
  const match = /^(\d{1,2}?)[:.,h\u066B]?(\d{2})?(?:([ap])\.?m\.?)?$/.exec(bare);
  if (!match)
    return typed;
  const [, hourText, minutes = '00', half] = match;
  let hour = Number(hourText);
  if (half) {
    if (hour < 1 || hour > 12)
      return typed;
    hour = (hour % 12) + (half === 'p' ? 12 : 0);
  }
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/** Two slots by their index, and the first day on which they share time. */
export type Overlap = { first: number; second: number; day: number };

/** Every pair of enabled slots that share time on some day. Slots that only touch don't. */
export function findOverlaps(slots: Slot[]): Overlap[] {
  const overlaps: Overlap[] = [];
  for (const [second, later] of slots.entries()) {
    for (const [first, earlier] of slots.slice(0, second).entries()) {
      const day = earlier.days.find(each => later.days.includes(each));
      if (day && earlier.enabled && later.enabled && earlier.start < later.end && later.start < earlier.end)
        overlaps.push({ first, second, day });
    }
  }
  return overlaps;
}

function sameItems<Item>(left: Item[], right: Item[], same: (left: Item, right: Item) => boolean): boolean {
  return left.length === right.length && left.every((item, index) => same(item, right[index]!));
}

function sameSlot(left: Slot, right: Slot): boolean {
  const sameTimes = left.start === right.start && left.end === right.end && sameItems(left.days, right.days, Object.is);
  const sameRhythm = left.workSec === right.workSec && left.pauseSec === right.pauseSec;
  return sameTimes && sameRhythm && left.enabled === right.enabled;
}

export function sameSlots(left: Slot[], right: Slot[]): boolean {
  return sameItems(left, right, sameSlot);
}

// Below, a "wall" time is Unix ms plus the zone's offset, so plain arithmetic reads the wall clock.

/** Of `HH:mm`, in ms. */
export function sinceMidnight(time: string): number {
  return (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) * MINUTE;
}

function weekdayAt(wallMs: number): number {
  // Day 0, 1 January 1970, was a Thursday.
  return ((Math.floor(wallMs / DAY) + 3) % 7) + 1;
}

export function slotAt(slots: Slot[], wallMs: number): Slot | undefined {
  const time = wallMs % DAY;
  const day = weekdayAt(wallMs);
  const covers = ({ start, end }: Slot) => sinceMidnight(start) <= time && time < sinceMidnight(end);
  return slots.find(slot => slot.enabled && slot.days.includes(day) && covers(slot));
}

/** The first wall time, from the given one on, that is inside an enabled slot. Infinity without one. */
export function firstTimeInSlot(slots: Slot[], wallMs: number): number {
  const midnight = wallMs - (wallMs % DAY);
  const today = weekdayAt(wallMs);
  let first = Infinity;
  for (const slot of slots) {
    for (const day of slot.enabled ? slot.days : []) {
      let dayStart = midnight + ((day - today + 7) % 7) * DAY;
      if (dayStart + sinceMidnight(slot.end) <= wallMs)
        dayStart += 7 * DAY;
      first = Math.min(first, Math.max(wallMs, dayStart + sinceMidnight(slot.start)));
    }
  }
  return first;
}

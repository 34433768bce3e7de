// The second tap of a double tap must not press whatever has come to lie under the finger since the first.

export const SECOND_TAP_MS = 500;
/** A control that switches many machines waits longer, as a stray tap on it costs most. */
export const SECOND_TAP_ON_MANY_MS = 1000;
/** How far apart the two taps of a double tap may land. */
export const SECOND_TAP_REACH = 48;

type Spot = { x: number; y: number };
type Frame = { left: number; right: number; top: number; bottom: number };

/** One control with one meaning. Under another name or role it is another control. */
export type Control = {
  name?: string;
  /** Whether its own quick taps all count, as a switch's do. A double tap on a button is one tap. */
  repeats: boolean;
  /** For how long after a tap the next one may be its second. */
  guardMs: number;
  /** The last tap before it appeared. */
  appearedAfter?: Tap;
};

export type Tap = Spot & { at: number; control: Control; frame: Frame };

function holds({ left, right, top, bottom }: Frame, { x, y }: Spot): boolean {
  return x >= left && x <= right && y >= top && y <= bottom;
}

/** Each tap lies in its own control and outside the other's, so neither control took the other's place. */
function sideBySide(first: Tap, next: Tap): boolean {
  return holds(first.frame, first) && holds(next.frame, next) && !holds(first.frame, next) && !holds(next.frame, first);
}

export function isSecondTap(first: Tap, next: Tap): boolean {
  const distance = Math.hypot(next.x - first.x, next.y - first.y);
  if (next.at - first.at > next.control.guardMs || distance > SECOND_TAP_REACH)
    return false;
  if (next.control === first.control)
    return !next.control.repeats;
  return next.control.appearedAfter === first || !sideBySide(first, next);
}

import type { GestureResponderEvent, Role, View } from 'react-native';
import type { Control, Tap } from './second-tap';
import { createContext, use, useMemo } from 'react';
import { create } from 'zustand';
import { isSecondTap, SECOND_TAP_MS, SECOND_TAP_ON_MANY_MS } from './second-tap';

/** The last tap that counted, and whether a second one may still follow. */
const useLastTap = create<{ tap?: Tap; recent: boolean }>(() => ({ recent: false }));
let fading: ReturnType<typeof setTimeout> | undefined;

/** Around controls that switch many machines. They count a double tap once, a switch too, and a slow one as well. */
export const SwitchesManyContext = createContext(false);

export const useJustTapped = (): boolean => useLastTap(state => state.recent);

function counts(control: Control, event?: GestureResponderEvent, view?: View | null): boolean {
  // A key or a screen reader presses a control at no spot. For Enter on a switch, a browser gives its bare event.
  if (!event?.nativeEvent?.pageX && !event?.nativeEvent?.pageY)
    return true;
  // The event's own time, as drawing what the first tap did may hold the second one up.
  const { pageX: x, pageY: y, timestamp: at = event.timeStamp } = event.nativeEvent;
  const tap = { x, y, at, control, frame: (view ?? event.currentTarget).getBoundingClientRect() };
  const first = useLastTap.getState().tap;
  const ignored = first !== undefined && isSecondTap(first, tap);
  // An ignored tap renews the guard, or the third of three quick taps would count.
  useLastTap.setState({ tap: ignored ? Object.assign(first, { at }) : tap, recent: true });
  clearTimeout(fading);
  fading = setTimeout(() => useLastTap.setState({ recent: false }), SECOND_TAP_MS);
  return !ignored;
}

function newControl(role: Role, name: string | undefined, switchesMany = false): Control {
  return {
    name,
    repeats: role !== 'button' && !switchesMany,
    guardMs: switchesMany ? SECOND_TAP_ON_MANY_MS : SECOND_TAP_MS,
    appearedAfter: useLastTap.getState().tap,
  };
}

/** Every control asks this whether a touch counts. */
export function useTapGuard(role: Role, name: string | undefined): (event?: GestureResponderEvent) => boolean {
  const switchesMany = use(SwitchesManyContext);
  const control = useMemo(() => newControl(role, name, switchesMany), [role, name, switchesMany]);
  return event => counts(control, event);
}

function gestureGuard(control: Control) {
  let counted = true;
  let view: View | null;
  return {
    counts: () => counted,
    /** For the control's view. The touch is left to the gestures. On a phone this event has no `currentTarget`. */
    props: {
      ref: (mounted: View | null) => void (view = mounted),
      onStartShouldSetResponderCapture(event: GestureResponderEvent) {
        counted = counts(control, event, view);
        return false;
      },
    },
  };
}

/** For a control made of gestures. Their events have no time, so a touch is judged as it starts. */
export function useGestureGuard(role: Role, name: string) {
  return useMemo(() => gestureGuard(newControl(role, name)), [role, name]);
}

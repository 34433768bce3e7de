import type { PressableProps } from 'react-native';
import { Pressable } from 'react-native';
import { onKeys } from './keys';
import { useTapGuard } from './use-tap-guard';

export type TouchableProps = Omit<PressableProps, 'onPress'> & {
  onPress: () => void;
  /** For one that shows a press in its own way, or is not seen at all. */
  undimmed?: boolean;
};

/** Whatever can be tapped. It shows the press, has a role, and ignores a tap that was meant for another control. */
export function Touchable({ role = 'button', className = '', onPress, undimmed = false, ...props }: TouchableProps) {
  const counts = useTapGuard(role, props['aria-label']);
  // A browser presses only buttons with the space bar, and users expect it of switches too.
  const keys = role === 'button' || props.disabled ? undefined : onKeys({ ' ': onPress });
  return (
    <Pressable
      role={role}
      className={undimmed ? className : `active:opacity-60 ${className}`}
      onPress={event => counts(event) && onPress()}
      // Without it VoiceOver touches the centre, where the dock may lie over a card.
      onAccessibilityTap={() => props.disabled || onPress()}
      {...keys}
      {...props}
    />
  );
}

/** Fills its parent, for fingers alone: a keyboard and a screen reader have another way. */
export function TouchCover({ className = '', onPress }: { className?: string; onPress: () => void }) {
  return <Touchable undimmed aria-hidden tabIndex={-1} className={`absolute inset-0 ${className}`} onPress={onPress} />;
}

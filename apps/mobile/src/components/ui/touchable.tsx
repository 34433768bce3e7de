import type { PressableProps } from 'react-native';
import { Pressable } from 'react-native';
import { onKeys } from './keys';

export type TouchableProps = Omit<PressableProps, 'onPress'> & { onPress: () => void };

/** Whatever can be tapped. It shows the press, and has a role. */
export function Touchable({ role = 'button', className = '', onPress, disabled, ...props }: TouchableProps) {
  // A browser presses only buttons with the space bar, and users expect it of switches too.
  const keys = role === 'button' || disabled ? undefined : onKeys({ ' ': onPress });
  return <Pressable role={role} disabled={disabled} className={`active:opacity-60 ${className}`} onPress={() => onPress()} {...keys} {...props} />;
}

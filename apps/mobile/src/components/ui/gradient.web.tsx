import type { ViewStyle } from 'react-native';
import type * as Native from './gradient';
import { View } from 'react-native';

/** Expo's gradient measures itself in a browser, and then draws again. */
export const Gradient: typeof Native.Gradient = ({ from, to, style }) => (
  <View style={[style, { backgroundImage: `linear-gradient(${from}, ${to})` } as ViewStyle]} />
);

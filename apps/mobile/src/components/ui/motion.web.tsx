import type * as Native from './motion';
import { View } from 'react-native';

// In a browser, Animated would draw each frame through React. CSS moves these without any script.

export const Fade: typeof Native.Fade = ({ shown, children }) => (
  <View className={`pointer-events-none absolute inset-0 [transition:opacity_300ms] ${shown ? '' : 'opacity-0'}`}>
    {children}
  </View>
);

export const Slide: typeof Native.Slide = ({ x, className }) => (
  <View className={`[transition:transform_150ms] ${className}`} style={{ transform: [{ translateX: x }] }} />
);

export const Lift: typeof Native.Lift = ({ y, children }) => (
  <View className="[transition:transform_150ms]" style={{ transform: [{ translateY: y }] }}>{children}</View>
);

export const Spin: typeof Native.Spin = ({ testID, className }) => (
  <View testID={testID} className={`absolute inset-0 animate-[turn_1100ms_linear_infinite] ${className}`} />
);

export const Pulse: typeof Native.Pulse = ({ children }) => (
  <View className="animate-[dim_800ms_infinite_alternate]">{children}</View>
);

import type { ViewStyle } from 'react-native';
import { LinearGradient } from 'expo-linear-gradient';

/** From top to bottom. */
export function Gradient({ from, to, style }: { from: string; to: string; style: ViewStyle }) {
  return <LinearGradient colors={[from, to]} style={style} />;
}

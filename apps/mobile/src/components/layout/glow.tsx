import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '@/components/ui/colors';

const SPOTS = [
  { color: 'glow-far', cx: '0.85', cy: '0.2', r: '0.78' },
  { color: 'glow-near', cx: '0.12', cy: '0.02', r: '0.7' },
] as const;

/** The soft light at the top of every page. */
export const Glow = memo(() => {
  const colors = useColors();
  // In a browser, ids are shared with the hidden screens below this one.
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 top-0 h-130">
      <Svg width="100%" height="100%">
        <Defs>
          {SPOTS.map(({ color, ...spot }) => (
            <RadialGradient key={color} id={color + id} {...spot}>
              <Stop offset="0" stopColor={colors[color]} stopOpacity={0.55} />
              <Stop offset="0.5" stopColor={colors[color]} stopOpacity={0.22} />
              <Stop offset="1" stopColor={colors[color]} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {SPOTS.map(({ color }) => <Rect key={color} width="100%" height="100%" fill={`url(#${color}${id})`} />)}
      </Svg>
    </View>
  );
});

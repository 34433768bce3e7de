import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useColors } from '@/components/ui/colors';

type DiffuserPictureProps = { size: number; on?: boolean; faded?: boolean };

export const DiffuserPicture = memo(({ size, on = false, faded = false }: DiffuserPictureProps) => {
  const colors = useColors();
  const glaze = `glaze${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden className={faded ? 'opacity-40' : ''}>
      <Svg width={size} height={size} viewBox="3 4 50 50">
        <Defs>
          <LinearGradient id={glaze} x1="0.15" y1="0" x2="1" y2="0.6">
            <Stop offset="0" stopColor={colors['vase-light']} />
            <Stop offset="1" stopColor={colors.vase} />
          </LinearGradient>
        </Defs>
        <Path
          d="M28 17c-3-4 3-6 0-11M21 18c-3-2.5 0-4.5-2-8M35 18c3-2.5 0-4.5 2-8"
          fill="none"
          stroke={colors['accent-bar']}
          strokeWidth={1.6}
          strokeLinecap="round"
          opacity={on ? 1 : 0}
        />
        <Path d="M24.5 21h7c.5 6 12.5 9 12.5 20 0 8-6 12-11 12H23c-5 0-11-4-11-12 0-11 12-14 12.5-20Z" fill={`url(#${glaze})`} stroke={colors.edge} strokeOpacity={0.45} strokeWidth={0.6} />
        <Path d="M12.7 45.5h30.6C41.6 50.6 37 53 33 53H23c-4 0-8.6-2.4-10.3-7.5Z" fill={colors.wood} />
        <Circle cx={28} cy={40} r={1.7} fill={on ? colors['accent-bar'] : colors.edge} />
      </Svg>
    </View>
  );
});

import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useColors } from '@/components/ui/colors';

const VIEW_BOX = '3 4 50 50';
const BODY = 'M24.5 21h7c.5 6 12.5 9 12.5 20 0 8-6 12-11 12H23c-5 0-11-4-11-12 0-11 12-14 12.5-20Z';
const WISPS = 'M28 17c-3-4 3-6 0-11M21 18c-3-2.5 0-4.5-2-8M35 18c3-2.5 0-4.5 2-8';

const Vase = memo(({ size }: { size: number }) => {
  const colors = useColors();
  const glaze = `glaze${useId().replace(/\W/g, '')}`;
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Defs>
        <LinearGradient id={glaze} x1="0.15" y1="0" x2="1" y2="0.6">
          <Stop offset="0" stopColor={colors['vase-light']} />
          <Stop offset="1" stopColor={colors.vase} />
        </LinearGradient>
      </Defs>
      <Path d={BODY} fill={`url(#${glaze})`} stroke={colors.edge} strokeOpacity={0.45} strokeWidth={0.6} />
      <Path d="M12.7 45.5h30.6C41.6 50.6 37 53 33 53H23c-4 0-8.6-2.4-10.3-7.5Z" fill={colors.wood} />
      <Circle cx={28} cy={40} r={1.7} fill={colors.edge} />
    </Svg>
  );
});

const Mist = memo(({ size }: { size: number }) => {
  const color = useColors()['accent-bar'];
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Path d={WISPS} fill="none" stroke={color} strokeWidth={1.6} strokeLinecap="round" />
      <Circle cx={28} cy={40} r={1.8} fill={color} />
    </Svg>
  );
});

type PictureProps = { size: number; on?: boolean; faded?: boolean; className?: string };

/** In two layers, so that switching only shows or hides one and draws neither again. */
export const DiffuserPicture = memo(({ size, on = false, faded = false, className = '' }: PictureProps) => (
  <View aria-hidden className={`${className} ${faded ? 'opacity-40' : ''}`}>
    <Vase size={size} />
    <View className={`absolute ${on ? '' : 'opacity-0'}`}><Mist size={size} /></View>
  </View>
));

import { useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { SkyPalette } from '@/constants/skies';
import { colors } from '@/constants/theme';

import { Hills, Registan } from './Landscape';
import { GROUND, HEIGHT, WIDTH } from './shapes';
import { SkyObjects } from './SkyObjects';

interface Props {
  palette: SkyPalette;
  width: number;
  isAbroad: boolean;
  isSkyBare: boolean;
}

export function Picture({ palette, width, isAbroad, isSkyBare }: Props): ReactElement {
  const sky = useId();
  const shadow = useId();
  return (
    <Svg
      width={width}
      height={Math.round((width * HEIGHT) / WIDTH)}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Defs>
        <LinearGradient id={sky} x2={0} y2={1}>
          {[0, 0.6, 0.85].map((offset, stop) => (
            <Stop key={offset} offset={offset} stopColor={palette.sky[stop]} />
          ))}
        </LinearGradient>
        <LinearGradient id={shadow} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.ground} stopOpacity={0} />
          <Stop offset={0.45} stopColor={colors.ground} stopOpacity={0.8} />
          <Stop offset={0.9} stopColor={colors.ground} />
        </LinearGradient>
      </Defs>
      <Rect width={WIDTH} height={HEIGHT - 2} fill={`url(#${sky})`} />
      {!isSkyBare && <SkyObjects palette={palette} />}
      <Hills palette={palette} />
      {!isAbroad && <Registan palette={palette} />}
      <Rect y={GROUND} width={WIDTH} height={HEIGHT - GROUND - 2} fill={palette.shade} />
      <Rect y={346} width={WIDTH} height={75} fill={`url(#${shadow})`} />
    </Svg>
  );
}

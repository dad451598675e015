import { useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { SkyPalette } from '@/constants/skies';
import { colors } from '@/constants/theme';
import type { Skyline } from '@/lib/places/skyline';

import { GROUND, HEIGHT, WIDTH } from './shapes';
import { SKYLINES } from './skylines';
import { SkyObjects } from './SkyObjects';

interface Props {
  palette: SkyPalette;
  skyline: Skyline;
  width: number;
  hasSun: boolean;
  isSkyBare: boolean;
}

export function Picture({ palette, skyline, width, hasSun, isSkyBare }: Props): ReactElement {
  const inks = { ...palette, dark: colors.ground, snow: colors.white };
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
      {!isSkyBare && <SkyObjects palette={hasSun ? palette : { ...palette, sun: undefined }} />}
      {SKYLINES[skyline]().map(({ ink, d, opacity, line, dashes }, layer) => (
        <Path
          // A path of its own for each skyline: iOS keeps some props that a reused one has lost.
          key={skyline + layer}
          d={d}
          opacity={opacity}
          {...(line
            ? { fill: 'none', stroke: inks[ink], strokeWidth: line, strokeDasharray: dashes }
            : { fill: inks[ink] })}
        />
      ))}
      <Rect y={GROUND} width={WIDTH} height={HEIGHT - GROUND - 2} fill={palette.shade} />
      <Rect y={346} width={WIDTH} height={75} fill={`url(#${shadow})`} />
    </Svg>
  );
}

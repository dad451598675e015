import { useId, type ReactElement } from 'react';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import type { SkyPalette } from '@/constants/skies';
import { colors } from '@/constants/theme';

import { scatter } from './shapes';

const MOON = 'M340 133a17 17 0 1 0 16 26a15.5 15.5 0 0 1-16-26Z';

// At the edges, where they cannot lighten the sky behind the small text.
const CLOUDS =
  'M-24 166a22 22 0 0 1 18-28a30 30 0 0 1 52-2a22 22 0 0 1 24 14a15 15 0 0 1 14 16Z' +
  'M312 190a19 19 0 0 1 19-20a26 26 0 0 1 48-6a22 22 0 0 1 28 26Z' +
  'M14 280a11 11 0 0 1 11-12a15 15 0 0 1 28-4a12 12 0 0 1 16 7a9 9 0 0 1 11 9Z';

function Specks({
  d,
  width,
  opacity,
}: {
  d: string;
  width: number;
  opacity: number;
}): ReactElement {
  return (
    <Path
      d={d}
      stroke={colors.white}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinecap="round"
    />
  );
}

function Sun({ x, y, color }: NonNullable<SkyPalette['sun']>): ReactElement {
  const glow = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={glow}>
          <Stop offset={0.2} stopColor={color} stopOpacity={0.55} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={54} fill={`url(#${glow})`} />
      <Circle cx={x} cy={y} r={16} fill={color} />
    </>
  );
}

/** All that is in the sky: sun, moon and stars, clouds, rain or snow. */
export function SkyObjects({
  palette: { sun, moon, clouds, fall },
}: {
  palette: SkyPalette;
}): ReactElement {
  return (
    <>
      {sun && <Sun {...sun} />}
      {moon && (
        <>
          <Specks d={scatter(34, 270, 'h.01')} width={1.2} opacity={0.45} />
          <Specks d={scatter(14, 190, 'h.01', 90)} width={1.8} opacity={0.8} />
          <Path d={MOON} fill={colors.moon} />
        </>
      )}
      {clouds && <Path d={CLOUDS} fill={clouds} opacity={0.3} />}
      {fall === 'rain' && <Specks d={scatter(64, 330, 'l-3 11')} width={1} opacity={0.28} />}
      {fall === 'snow' && (
        <>
          <Specks d={scatter(44, 330, 'h.01')} width={2.2} opacity={0.45} />
          <Specks d={scatter(20, 190, 'h.01', 90)} width={3.4} opacity={0.7} />
        </>
      )}
    </>
  );
}

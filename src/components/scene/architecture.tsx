import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { SkyPalette } from '@/constants/skies';

import { arch, box, GROUND } from './shapes';

interface Part {
  palette: SkyPalette;
  /** The part's centre line. */
  x: number;
}

export function Portal({
  palette,
  x,
  half,
  top,
}: Part & { half: number; top: number }): ReactElement {
  return (
    <>
      <Path d={box(x, half, top)} fill={palette.wall} />
      <Path
        d={box(x, half - 4, top + 4) + box(x, half - 7, top + 11)}
        fillRule="evenodd"
        fill={palette.tile}
      />
      <Path d={arch(x, half * 0.64, top + 15)} fill={palette.shade} />
      <Path d={arch(x, half * 0.52, top + 20)} fill={palette.niche} />
    </>
  );
}

export function Dome({
  palette,
  x,
  half,
  base,
}: Part & { half: number; base: number }): ReactElement {
  const onion = (reach: number): string =>
    `M${x - reach} ${base}C${x - reach * 1.47} ${base - half * 0.9} ${x - reach * 0.57} ${base - half * 1.36} ${x} ${base - half * 1.7}` +
    `C${x + reach * 0.57} ${base - half * 1.36} ${x + reach * 1.47} ${base - half * 0.9} ${x + reach} ${base}Z`;
  return (
    <>
      <Path d={box(x, half - 0.4, base)} fill={palette.shade} />
      <Path d={box(x, half - 0.4, base + 2, base + 7)} fill={palette.tile} />
      <Path d={onion(half)} fill={palette.dome} />
      <Path
        d={onion(half * 0.62) + onion(half * 0.24)}
        fill="none"
        stroke={palette.tile}
        strokeOpacity={0.55}
        strokeWidth={0.8}
      />
    </>
  );
}

export function Minaret({ palette, x }: Part): ReactElement {
  const bands = [0, 1, 2].map((band) => box(x, 3.7 + band / 2, 307 + band * 17, 310 + band * 17));
  return (
    <>
      <Path d={`M${x - 5.5} ${GROUND}l2-72l-2.5-7h12l-2.5 7l2 72Z`} fill={palette.wall} />
      <Path d={`M${x + 1} ${GROUND}v-72h2.5l2 72Z`} fill={palette.shade} />
      <Path d={bands.join('')} fill={palette.tile} />
    </>
  );
}

/** Two storeys of niches. */
export function Arcade({ palette, x, bays }: Part & { bays: number }): ReactElement {
  const centres = Array.from({ length: bays }, (_, bay) => x + 12 * bay - 6 * (bays - 1));
  return (
    <>
      <Path d={box(x, 6 * bays + 1, 338)} fill={palette.wall} />
      <Path
        d={centres.map((at) => arch(at, 3.5, 342, 353) + arch(at, 3.5, 358)).join('')}
        fill={palette.niche}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { SkyPalette } from '@/constants/skies';

import { arch, box, GROUND, onion, repeat } from './shapes';

interface Part {
  palette: SkyPalette;
  /** The centre line of each copy. All copies share their paths, which keeps the drawing light. */
  at: number[];
}

export function Portals({
  palette,
  at,
  half,
  top,
}: Part & { half: number; top: number }): ReactElement {
  const frame = (x: number): string => box(x, half - 4, top + 4) + box(x, half - 7, top + 11);
  return (
    <>
      <Path d={repeat(at, (x) => box(x, half, top))} fill={palette.wall} />
      <Path d={repeat(at, frame)} fillRule="evenodd" fill={palette.tile} />
      <Path d={repeat(at, (x) => arch(x, half * 0.64, top + 15))} fill={palette.shade} />
      <Path d={repeat(at, (x) => arch(x, half * 0.52, top + 20))} fill={palette.niche} />
    </>
  );
}

export function Domes({
  palette,
  at,
  half,
  base,
}: Part & { half: number; base: number }): ReactElement {
  const shell = (share: number): string =>
    repeat(at, (x) => onion(x, half * share, base, half * 1.7));
  return (
    <>
      <Path d={repeat(at, (x) => box(x, half - 0.4, base))} fill={palette.shade} />
      <Path d={repeat(at, (x) => box(x, half - 0.4, base + 2, base + 7))} fill={palette.tile} />
      <Path d={shell(1)} fill={palette.dome} />
      <Path
        d={shell(0.62) + shell(0.24)}
        fill="none"
        stroke={palette.tile}
        strokeOpacity={0.55}
        strokeWidth={0.8}
      />
    </>
  );
}

export function Minarets({ palette, at }: Part): ReactElement {
  const bands = (x: number): string =>
    box(x, 3.7, 307, 310) + box(x, 4.2, 324, 327) + box(x, 4.7, 341, 344);
  return (
    <>
      <Path
        d={repeat(at, (x) => `M${x - 5.5} ${GROUND}l2-72l-2.5-7h12l-2.5 7l2 72Z`)}
        fill={palette.wall}
      />
      <Path d={repeat(at, (x) => `M${x + 1} ${GROUND}v-72h2.5l2 72Z`)} fill={palette.shade} />
      <Path d={repeat(at, bands)} fill={palette.tile} />
    </>
  );
}

/** Two storeys of niches. */
export function Arcades({ palette, at, bays }: Part & { bays: number }): ReactElement {
  const niches = at.flatMap((x) =>
    Array.from({ length: bays }, (_, bay) => x + 12 * bay - 6 * (bays - 1)),
  );
  return (
    <>
      <Path d={repeat(at, (x) => box(x, 6 * bays + 1, 338))} fill={palette.wall} />
      <Path
        d={repeat(niches, (x) => arch(x, 3.5, 342, 353) + arch(x, 3.5, 358))}
        fill={palette.niche}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { SkyPalette } from '@/constants/skies';
import { colors } from '@/constants/theme';

import { Arcade, Dome, Minaret, Portal } from './architecture';
import { poplar } from './shapes';

interface Props {
  palette: SkyPalette;
}

export function Hills({ palette }: Props): ReactElement {
  return (
    <>
      <Path
        d="M0 318l34-20 26 12 42-28 44 30 40-14 50 18 52-34 38 26 28-12 36 20V373H0Z"
        fill={palette.far}
      />
      <Path d="M0 342q60-22 120-6t130-2t140 2V373H0Z" fill={palette.near} />
      <Path
        d={poplar(90, 34) + poplar(99, 26) + poplar(291, 26) + poplar(300, 34)}
        fill={colors.ground}
        opacity={0.6}
      />
    </>
  );
}

export function Registan({ palette }: Props): ReactElement {
  return (
    <>
      {[143, 247].map((x) => (
        <Dome key={x} palette={palette} x={x} half={15} base={322} />
      ))}
      {[22, 368].map((x) => (
        <Dome key={x} palette={palette} x={x} half={11.4} base={334} />
      ))}
      {[139, 251].map((x) => (
        <Arcade key={x} palette={palette} x={x} bays={4} />
      ))}
      {[19, 371].map((x) => (
        <Arcade key={x} palette={palette} x={x} bays={3} />
      ))}
      {[110, 280].map((x) => (
        <Minaret key={x} palette={palette} x={x} />
      ))}
      {[58, 332].map((x) => (
        <Portal key={x} palette={palette} x={x} half={22} top={314} />
      ))}
      <Portal palette={palette} x={195} half={33} top={290} />
    </>
  );
}

import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { SkyPalette } from '@/constants/skies';
import { colors } from '@/constants/theme';

import { Arcades, Domes, Minarets, Portals } from './architecture';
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
      <Domes palette={palette} at={[143, 247]} half={15} base={322} />
      <Domes palette={palette} at={[22, 368]} half={11.4} base={334} />
      <Arcades palette={palette} at={[139, 251]} bays={4} />
      <Arcades palette={palette} at={[19, 371]} bays={3} />
      <Minarets palette={palette} at={[110, 280]} />
      <Portals palette={palette} at={[58, 332]} half={22} top={314} />
      <Portals palette={palette} at={[195]} half={33} top={290} />
    </>
  );
}

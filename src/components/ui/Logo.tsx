import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={colors.ground} />
      <Path d="M22 80V44Q22 26 48 13Q74 26 74 44V80Z" fill={colors.accent} />
      <Circle cx={48} cy={38} r={8} fill={colors.moon} />
      <Path
        d="M31 59H58a5.5 5.5 0 1 0-5-8M31 68H62"
        fill="none"
        stroke={colors.ground}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}

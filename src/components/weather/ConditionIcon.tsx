import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/constants/theme';
import type { Measure } from '@/lib/numbers';
import { conditionOf, type ConditionFamily } from '@/lib/weather/conditions';

interface Props {
  code: Measure;
  isDay?: boolean | null;
  size?: number;
}

/** A path that is both filled and stroked in one colour, so that it can hold lines and shapes. */
interface Layer {
  d: string;
  color: string;
  transform?: string;
}

const SUN: Layer = {
  d: 'M11 16a5 5 0 1 0 10 0a5 5 0 1 0-10 0M16 3.5v3M16 25.5v3M3.5 16h3M25.5 16h3M7.2 7.2l2 2M22.8 22.8l2 2M7.2 24.8l2-2M22.8 9.2l2-2',
  color: colors.sun,
};
const MOON: Layer = {
  d: 'M13.5 7a9.3 9.3 0 1 0 11 12.5A9.5 9.5 0 0 1 13.5 7Z',
  color: colors.moon,
};
const CLOUD: Layer = {
  d: 'M9.5 24a4.6 4.6 0 0 1-.4-9.2a7 7 0 0 1 13.6-.6a4.9 4.9 0 0 1-.2 9.8Z',
  color: colors.cloud,
};
const HIGH_CLOUD: Layer = { ...CLOUD, color: colors.darkCloud, transform: 'translate(0 -4.5)' };

const LAYERS: Record<ConditionFamily, (orb: Layer) => Layer[]> = {
  clear: (orb) => [orb],
  mostlyClear: (orb) => [orb, { ...CLOUD, transform: 'translate(-1 13) scale(0.6)' }],
  partlyCloudy: (orb) => [
    { ...orb, transform: 'translate(8.5 -1) scale(0.76)' },
    { ...CLOUD, transform: 'translate(-1 4) scale(0.95)' },
  ],
  overcast: () => [
    { ...HIGH_CLOUD, transform: 'translate(9 1) scale(0.72)' },
    { ...CLOUD, transform: 'translate(-1 1)' },
  ],
  fog: () => [HIGH_CLOUD, { d: 'M6 24h20M10 28.5h12', color: colors.muted }],
  drizzle: () => [
    HIGH_CLOUD,
    { d: 'M10.5 24l-.4 1.2M16.5 26l-.4 1.2M22.5 24l-.4 1.2', color: colors.rain },
  ],
  rain: () => [
    HIGH_CLOUD,
    { d: 'M11 24l-1.6 5M16.8 24l-1.6 5M22.6 24l-1.6 5', color: colors.rain },
  ],
  snow: () => [
    HIGH_CLOUD,
    {
      d: 'M9.5 24h.6v.6h-.6ZM15.7 24h.6v.6h-.6ZM21.9 24h.6v.6h-.6ZM12.6 28.4h.6v.6h-.6ZM18.8 28.4h.6v.6h-.6Z',
      color: colors.white,
    },
  ],
  thunder: () => [HIGH_CLOUD, { d: 'M16.6 18l-3.2 6h2.8l-.8 5l3.6-6.4h-3Z', color: colors.sun }],
  unknown: () => [{ d: 'M12 16h8', color: colors.muted }],
};

export function ConditionIcon({ code, isDay, size = 28 }: Props): ReactElement {
  const layers = LAYERS[conditionOf(code).family](isDay === false ? MOON : SUN);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      {layers.map(({ color, ...shape }, layer) => (
        <Path
          key={layer}
          {...shape}
          fill={color}
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

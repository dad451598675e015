import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useLayout } from '@/components/ui/useLayout';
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

const HEAVY_CLOUD: Layer = { ...HIGH_CLOUD, color: colors.heavyCloud };

function flakes(...spots: string[]): Layer {
  return { d: spots.map((spot) => `M${spot}h.6v.6h-.6Z`).join(''), color: colors.white };
}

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
  heavyRain: () => [
    HEAVY_CLOUD,
    {
      d: 'M8.5 23l-2.4 7.5M13 23l-2.4 7.5M17.5 23l-2.4 7.5M22 23l-2.4 7.5M26.5 23l-2.4 7.5',
      color: colors.rain,
    },
  ],
  ice: () => [
    HIGH_CLOUD,
    { d: 'M9.5 24l-1.6 5M14 24l-1.6 5', color: colors.rain },
    { d: 'M22 22.6v8M18.5 24.6l7 4M25.5 24.6l-7 4', color: colors.ice },
  ],
  snow: () => [HIGH_CLOUD, flakes('10 24', '15.7 27', '21.4 24')],
  heavySnow: () => [
    HEAVY_CLOUD,
    flakes(
      '7 23',
      '12.8 23',
      '18.6 23',
      '24.4 23',
      '9.9 26.4',
      '15.7 26.4',
      '21.5 26.4',
      '12.8 29.8',
      '18.6 29.8',
    ),
  ],
  dust: () => [
    { d: 'M11 12.5a6 6 0 1 1 10 0ZM4 17h17M25 17h3M8 22h20M5 27h3M12 27h12', color: colors.dust },
  ],
  thunder: () => [HIGH_CLOUD, { d: 'M16.6 18l-3.2 6h2.8l-.8 5l3.6-6.4h-3Z', color: colors.sun }],
  unknown: () => [{ d: 'M12 16h8', color: colors.muted }],
};

export function ConditionIcon({ code, isDay, size = 28 }: Props): ReactElement {
  const { family } = conditionOf(code);
  const layers = LAYERS[family](isDay === false ? MOON : SUN);
  const side = size * useLayout().iconScale;
  return (
    // Keyed, because iOS keeps a transform that a reused path has lost.
    <Svg
      key={family}
      aria-hidden
      width={side}
      height={side}
      viewBox="0 0 32 32"
      style={{ flexShrink: 0 }}
    >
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

import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AccessibleGroup } from '@/components/ui/AccessibleGroup';
import { useEntrance } from '@/components/ui/motion';
import { Text } from '@/components/ui/Text';
import { colors, radius, space, swatches } from '@/constants/theme';
import { AIR_LEVELS, airLevel, gaugePosition } from '@/lib/air/levels';
import type { Figure } from '@/lib/air/verdict';
import { useLocale } from '@/lib/hooks/useLocale';

import { AIR_SWATCHES, airLevelName } from './levelStyles';

const SIZE = 136;
const OUTER = 64;
const INNER = 54;
const MARKER = 20;
const SWEEP = 270;
const BAND_GAP = 0.006;

/** Degrees clockwise from straight up, for a position from 0 to 1 along the gauge. */
function angleAt(position: number): number {
  return (position - 0.5) * SWEEP;
}

function pointAt(position: number, reach: number): string {
  const radians = (angleAt(position) * Math.PI) / 180;
  return `${SIZE / 2 + reach * Math.sin(radians)} ${SIZE / 2 - reach * Math.cos(radians)}`;
}

function bandPath(band: number): string {
  const from = band / AIR_LEVELS.length + BAND_GAP;
  const to = (band + 1) / AIR_LEVELS.length - BAND_GAP;
  return (
    `M${pointAt(from, OUTER)}A${OUTER} ${OUTER} 0 0 1 ${pointAt(to, OUTER)}` +
    `L${pointAt(to, INNER)}A${INNER} ${INNER} 0 0 0 ${pointAt(from, INNER)}Z`
  );
}

function Marker({ index }: { index: number }): ReactElement {
  const outputRange = [0, gaugePosition(index)].map((position) => `${angleAt(position)}deg`);
  const rotate = useEntrance(450).interpolate({ inputRange: [0, 1], outputRange });
  return (
    <Animated.View testID="gauge-marker" style={[styles.dial, { transform: [{ rotate }] }]}>
      <View style={styles.marker} />
    </Animated.View>
  );
}

export function Gauge({ figure: { kind, index } }: { figure: Figure }): ReactElement {
  const { t, format } = useLocale();
  const number = format.whole(index);
  return (
    <AccessibleGroup
      label={[
        t('air.index'),
        t(`air.scale.${kind}`),
        index !== null && number,
        airLevelName(t, index),
      ]}
      style={styles.gauge}
    >
      <View aria-hidden style={styles.dial}>
        <Svg width={SIZE} height={SIZE}>
          {AIR_LEVELS.map((level, band) => {
            const { fill, outline } = index === null ? swatches.grey : AIR_SWATCHES[level];
            return (
              <Path
                key={level}
                d={bandPath(band)}
                fill={fill}
                stroke={level === airLevel(index) ? outline : fill}
                strokeLinejoin="round"
              />
            );
          })}
        </Svg>
      </View>
      {index !== null && <Marker index={index} />}
      <Text testID="aqi" size={number.length > 3 ? 'title' : 'gauge'} maxScale={1} bold>
        {number}
      </Text>
      <Text size="fixed" color="muted">
        {t(`air.scale.${kind}`)}
      </Text>
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  gauge: {
    width: SIZE,
    height: SIZE - space.card,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.xl,
  },
  dial: { position: 'absolute', top: 0, left: 0, width: SIZE, height: SIZE, alignItems: 'center' },
  marker: {
    width: MARKER,
    height: MARKER,
    marginTop: (SIZE - OUTER - INNER - MARKER) / 2,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.white,
  },
});

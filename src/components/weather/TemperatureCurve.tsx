import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLayout } from '@/components/ui/useLayout';
import { colors } from '@/constants/theme';
import { typeScale } from '@/constants/typography';
import type { Measure } from '@/lib/numbers';

import { CURVE_RISE, POINT_ROOM } from './HourCell';

/** Drawn across a row of hour cells. A missing temperature leaves a gap. */
export function TemperatureCurve({
  lifts,
  cellWidth,
}: {
  lifts: Measure[];
  cellWidth: number;
}): ReactElement {
  const { textScale } = useLayout();
  const points = lifts.map((lift, cell) =>
    lift === null ? '' : `${(cell + 0.5) * cellWidth} ${CURVE_RISE - lift + POINT_ROOM / 3}`,
  );
  const line = points
    .map((point, cell) => point && (points[cell - 1] ? 'L' : 'M') + point)
    .join('');
  const dots = points.map((point) => point && `M${point}h.01`).join('');
  const aboveWindAndHumidity = { bottom: 2 * typeScale.caption.line * textScale };

  return (
    <View aria-hidden style={[styles.curve, aboveWindAndHumidity]}>
      <Svg width={lifts.length * cellWidth} height={CURVE_RISE + POINT_ROOM}>
        <Path d={line} fill="none" stroke={colors.accent} strokeOpacity={0.55} strokeWidth={2} />
        <Path d={dots} stroke={colors.accent} strokeWidth={6} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  curve: { position: 'absolute', left: 0 },
});

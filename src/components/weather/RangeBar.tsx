import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radius, temperatureRamp } from '@/constants/theme';
import type { Range } from '@/lib/numbers';
import type { DayExtremes } from '@/lib/weather/types';

const LEFT_TO_RIGHT = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

function placement(part: Range, whole: Range): ViewStyle {
  const percentPerDegree = 100 / Math.max(1, whole.max - whole.min);
  return {
    left: `${(part.min - whole.min) * percentPerDegree}%`,
    width: `${(part.max - part.min) * percentPerDegree}%`,
  };
}

/** A day's low to high on the scale of all the days: a window onto one fixed ramp of colours. */
export function RangeBar({
  day: { min, max },
  scale,
}: {
  day: DayExtremes;
  scale: Range | null;
}): ReactElement {
  return (
    <View style={styles.track}>
      {scale && min !== null && max !== null && (
        <View style={[styles.layer, styles.window, placement({ min, max }, scale)]}>
          <LinearGradient
            {...LEFT_TO_RIGHT}
            colors={temperatureRamp.colors}
            locations={temperatureRamp.locations}
            style={[styles.layer, placement(temperatureRamp, { min, max })]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 6, borderRadius: radius.bar, backgroundColor: colors.hairline },
  layer: { position: 'absolute', top: 0, bottom: 0 },
  window: { minWidth: 6, borderRadius: radius.bar, overflow: 'hidden' },
});

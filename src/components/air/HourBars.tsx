import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { spoken } from '@/components/ui/AccessibleGroup';
import { Text } from '@/components/ui/Text';
import { colors, radius, space, type Swatch } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';
import { highestBy, type Measure } from '@/lib/numbers';
import { localHour, localTime, type Zone } from '@/lib/zone';

import { ChartLabel, useChartWidth } from './ChartLabel';
import { HourAxis } from './HourAxis';
import { painted } from './LevelBadge';

export interface Bar {
  time: number;
  value: Measure;
  swatch: Swatch;
}

interface Props {
  title: string;
  bars: Bar[];
  zone: Zone;
  /** The hour to ring; earlier ones are dimmed. */
  now?: number;
  formatValue: (value: Measure) => string;
  height: number;
  /** The least value that fills the height, so that clean air looks low. */
  fullAt: number;
}

const SHORTEST_BAR = 5;
const RING = 3;
const LABEL = { width: 40, height: 16 };
const DIGIT_WIDTH = 9.5;
const READOUT_WIDTH = 100;

/** Labels now and the peak. A touch shows any other hour's time and value. */
export function HourBars({
  title,
  bars,
  zone,
  now,
  formatValue,
  height,
  fullAt,
}: Props): ReactElement {
  const { t } = useLocale();
  const [touchedTime, setTouchedTime] = useState<number>();
  const pitch = useChartWidth() / bars.length;
  const peak = highestBy(bars, ({ value }) => value);
  const low = highestBy(bars, ({ value }) => value && -value);
  if (!peak || !low) return <Text color="muted">{t('common.noData')}</Text>;

  const present = bars.find(({ time }) => time === now);
  const touched = bars.find(({ time }) => time === touchedTime && time !== now);
  const ringed = touched ?? present;
  const midnight = bars.slice(1).find(({ time }) => localHour(time, zone) === 0);

  const centreOf = (bar: Bar): number => (bars.indexOf(bar) + 0.5) * pitch;
  const distance = (a: Bar, b: Bar): number => Math.abs(centreOf(a) - centreOf(b));
  const heightOf = ({ value }: Bar): number =>
    SHORTEST_BAR + ((value ?? 0) / Math.max(fullAt, peak.value ?? 0)) * (height - SHORTEST_BAR);
  // A label is wider than its bar, so it must clear the neighbours too.
  const above = (bar: Bar): number =>
    RING +
    1 +
    Math.max(...bars.filter((other) => distance(bar, other) < LABEL.width / 2).map(heightOf));
  const peakLift =
    present && present !== peak && distance(present, peak) < LABEL.width - space.xs
      ? LABEL.height
      : 0;

  const touch = ({ nativeEvent }: GestureResponderEvent): void =>
    setTouchedTime(bars[Math.floor(nativeEvent.locationX / pitch)]?.time);

  const summary = spoken(
    t('air.chartSummary', {
      title,
      low: formatValue(low.value),
      lowTime: localTime(low.time, zone),
      high: formatValue(peak.value),
      highTime: localTime(peak.time, zone),
    }),
    present && `${t('common.now')} ${formatValue(present.value)}`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onStartShouldSetResponder={() => true}
      onResponderGrant={touch}
      onResponderMove={touch}
      // The touch was the start of a scroll.
      onResponderTerminate={() => setTouchedTime(undefined)}
      style={styles.chart}
    >
      <View style={[styles.bars, { height: height + RING + LABEL.height + peakLift }]}>
        {midnight && (
          <View
            style={[
              styles.dayLine,
              { left: centreOf(midnight) - pitch / 2, height: above(midnight) + space.sm },
            ]}
          />
        )}
        {bars.map((bar) => (
          <View
            key={bar.time}
            style={[
              styles.bar,
              painted(bar.swatch),
              { height: heightOf(bar) },
              bar.time < (now ?? 0) && styles.past,
            ]}
          />
        ))}
        {ringed && (
          <View
            style={[
              styles.ring,
              {
                left: centreOf(ringed) - (pitch + RING) / 2,
                width: pitch + RING,
                height: heightOf(ringed) + 2 * RING,
              },
            ]}
          />
        )}
        {touched && (
          <ChartLabel
            x={centreOf(touched)}
            width={READOUT_WIDTH}
            bold
            color="ground"
            style={styles.readout}
          >
            {localTime(touched.time, zone)} · {formatValue(touched.value)}
          </ChartLabel>
        )}
        {!touched &&
          bars
            .filter((bar) => bar === present || bar === peak)
            .map((bar) => (
              <ChartLabel
                key={bar.time}
                x={centreOf(bar)}
                width={Math.max(2, formatValue(bar.value).length) * DIGIT_WIDTH}
                bold
                style={{ bottom: above(bar) + (bar === peak ? peakLift : 0) }}
              >
                {formatValue(bar.value)}
              </ChartLabel>
            ))}
      </View>
      <HourAxis times={bars.map(({ time }) => time)} zone={zone} now={now} />
    </View>
  );
}

const styles = StyleSheet.create({
  // So that a touch's `locationX` counts from the chart's edge, not from a bar's.
  chart: { pointerEvents: 'box-only' },
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flex: 1, marginHorizontal: RING / 2, borderRadius: radius.bar },
  past: { opacity: 0.5 },
  ring: {
    position: 'absolute',
    bottom: -RING,
    borderRadius: radius.bar + RING,
    borderWidth: 2,
    borderColor: colors.white,
  },
  dayLine: {
    position: 'absolute',
    bottom: -space.sm,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: colors.muted,
  },
  readout: {
    top: -space.xxs,
    borderRadius: radius.tile,
    overflow: 'hidden',
    backgroundColor: colors.text,
  },
});

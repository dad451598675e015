import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, radius, space, type Swatch } from '@/constants/theme';
import { useLocale, type Locale } from '@/lib/hooks/useLocale';
import { highest, rangeOf, type Measure } from '@/lib/numbers';
import { localTime, type Zone } from '@/lib/zone';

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
  height: number;
  /** The least value that fills the height, so that clean air looks low. */
  fullAt: number;
}

const SHORTEST_BAR = 5;
const LABEL_WIDTH = 56;

function summaryOf({ t, format }: Locale, { title, bars, zone }: Props): string {
  const range = rangeOf(bars.map(({ value }) => value));
  const [low, high] = [range?.min, range?.max].map((end) =>
    bars.find(({ value }) => value === end),
  );
  if (!low || !high) return `${title}: ${t('common.noData')}`;
  return t('air.chartSummary', {
    title,
    low: format.whole(low.value),
    lowTime: localTime(low.time, zone),
    high: format.whole(high.value),
    highTime: localTime(high.time, zone),
  });
}

function labelPlacement(bar: number, bars: number): TextStyle {
  if (bar === 0) return { left: 0 };
  if (bar === bars - 1) return { right: 0, textAlign: 'right' };
  return {
    left: `${((bar + 0.5) / bars) * 100}%`,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  };
}

export function HourBars(props: Props): ReactElement {
  const { bars, zone, now, height, fullAt } = props;
  const labelEvery = bars.length > 13 ? 6 : 3;
  const locale = useLocale();
  const top = highest([fullAt, ...bars.map(({ value }) => value)]) || 1;

  return (
    <View accessible role="img" aria-label={summaryOf(locale, props)}>
      <View style={[styles.bars, { height }]}>
        {bars.map(({ time, value, swatch }) => (
          <View
            key={time}
            style={[
              styles.bar,
              painted(swatch),
              { height: SHORTEST_BAR + ((value ?? 0) / top) * (height - SHORTEST_BAR) },
              time < (now ?? 0) && styles.past,
              time === now && styles.now,
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {bars.map(
          ({ time }, bar) =>
            bar % labelEvery === 0 && (
              <Text
                key={time}
                size="fixed"
                color={time === now ? 'text' : 'muted'}
                style={[styles.label, labelPlacement(bar, bars.length)]}
              >
                {time === now ? locale.t('common.now') : localTime(time, zone)}
              </Text>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs, marginTop: space.xs },
  bar: { flex: 1, borderRadius: radius.bar },
  past: { opacity: 0.5 },
  now: { boxShadow: `0 0 0 1px ${colors.card}, 0 0 0 3px ${colors.white}` },
  axis: { height: 18, marginTop: space.sm },
  label: { position: 'absolute', width: LABEL_WIDTH },
});

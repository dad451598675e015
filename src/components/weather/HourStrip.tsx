import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayout } from '@/components/ui/useLayout';
import { useScrollReset } from '@/components/ui/useScrollReset';
import { space } from '@/constants/theme';
import { usePlaceIdentity } from '@/lib/hooks/useActivePlace';
import { useLocale } from '@/lib/hooks/useLocale';
import { rangeOf, shareOf, type Measure } from '@/lib/numbers';
import type { WeatherHour } from '@/lib/weather/types';
import { localTime, type Zone } from '@/lib/zone';

import { CURVE_RISE, HourCell } from './HourCell';
import { TemperatureCurve } from './TemperatureCurve';

interface Props {
  hours: WeatherHour[];
  zone: Zone;
  startsNow?: boolean;
  /** The position of the hour to open at. */
  openAt?: number;
  /** What follows the last hour. */
  children?: ReactNode;
}

const CELL_WIDTH = 53;

// A smaller change must not look like a steep one.
const DEGREES_FOR_FULL_RISE = 5;

function liftsOf(hours: WeatherHour[]): Measure[] {
  const { min = 0, max = 0 } = rangeOf(hours.map(({ temp }) => temp)) ?? {};
  const scale = { min, max: Math.max(max, min + DEGREES_FOR_FULL_RISE) };
  return hours.map(({ temp }) =>
    temp === null ? null : Math.round(shareOf(temp, scale) * CURVE_RISE),
  );
}

export function HourStrip({
  hours,
  zone,
  startsNow = false,
  openAt = 0,
  children,
}: Props): ReactElement {
  const { t } = useLocale();
  const { textScale } = useLayout();
  const strip = useScrollReset(usePlaceIdentity());

  const cellWidth = Math.round(CELL_WIDTH * textScale);
  const lifts = liftsOf(hours);

  return (
    <ScrollView
      ref={strip}
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() =>
        openAt > 0 && strip.current?.scrollTo({ x: openAt * cellWidth, animated: false })
      }
      contentContainerStyle={styles.content}
    >
      <View style={styles.cells}>
        <TemperatureCurve lifts={lifts} cellWidth={cellWidth} />
        {hours.map((hour, cell) => {
          const isNow = startsNow && cell === 0;
          const title = isNow ? t('common.now') : localTime(hour.time, zone);
          return (
            <HourCell
              key={hour.time}
              hour={hour}
              title={title}
              isNow={isNow}
              width={cellWidth}
              lift={lifts[cell] ?? 0}
            />
          );
        })}
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.sm, paddingBottom: space.edge },
  cells: { flexDirection: 'row' },
});

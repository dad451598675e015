import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollIntoView } from '@/components/layout/ScrollScreen';
import { spoken } from '@/components/ui/AccessibleGroup';
import { InlineIcon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TouchableGroup } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { colors, space } from '@/constants/theme';
import { isWeekend, type IsoDate } from '@/lib/calendar';
import { useStateAtPlace } from '@/lib/hooks/useActivePlace';
import { useLocale } from '@/lib/hooks/useLocale';
import type { Locale } from '@/lib/i18n/locale';
import type { Range } from '@/lib/numbers';
import { isWet } from '@/lib/weather/conditions';
import type { DaySummary } from '@/lib/weather/day';
import { isFrost, isHeat, isStrongGust, showsChance } from '@/lib/weather/thresholds';
import type { Zone } from '@/lib/zone';

import { ConditionIcon } from './ConditionIcon';
import { DayDetails } from './DayDetails';
import { RangeBar } from './RangeBar';
import { chanceOfRain, conditionName, highAndLow, strongGusts, temperatureColor } from './wording';

interface FiguresProps {
  day: DaySummary;
  today: IsoDate;
  scale: Range | null;
}

function shownAmount({ format }: Locale, { code, amount }: DaySummary): string | undefined {
  return amount && isWet(code) ? format.amount(amount) : undefined;
}

function labelOf(locale: Locale, day: DaySummary, today: IsoDate): string {
  const { t, format } = locale;
  return spoken(
    format.dayName(day.date, today, 'long'),
    format.day(day.date),
    conditionName(locale, day.code),
    chanceOfRain(locale, day),
    shownAmount(locale, day),
    strongGusts(locale, day.gustKmh),
    ...highAndLow(locale, day),
    isFrost(day.min) && t('weather.frost'),
    isHeat(day.max) && t('weather.heat'),
  );
}

export function DayRow({ day, today, scale, zone }: FiguresProps & { zone: Zone }): ReactElement {
  const label = labelOf(useLocale(), day, today);
  const [isOpen, setOpen] = useStateAtPlace(false);
  return (
    <ScrollIntoView isEnabled={isOpen} style={[styles.day, isOpen && styles.open]}>
      <TouchableGroup
        label={label}
        testID="day"
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.row}
      >
        <DayFigures day={day} today={today} scale={scale} />
      </TouchableGroup>
      {isOpen && <DayDetails day={day} zone={zone} isToday={day.date === today} />}
    </ScrollIntoView>
  );
}

function DayFigures({ day, today, scale }: FiguresProps): ReactElement {
  const locale = useLocale();
  const { format } = locale;
  const { textScale, isNarrow, isCramped } = useLayout();
  const amount = shownAmount(locale, day);
  const rain = [showsChance(day) && format.percent(day.rainChance), amount]
    .filter(Boolean)
    .join(isCramped ? ' · ' : '\n');
  const hasGusts = !amount && isStrongGust(day.gustKmh);
  // The same in every row, so that the bars line up. Inches are a long word in two languages.
  const rainWidth = 7 * format.amount({ kind: 'rain', value: 8.8 }).length + space.xs;
  const figure = [styles.figure, { minWidth: (isNarrow ? 32 : 36) * textScale }];

  return (
    <>
      <View style={{ width: 77 * textScale }}>
        <Text bold color={isWeekend(day.date) ? 'accent' : 'text'}>
          {format.dayName(day.date, today, 'short')}
        </Text>
        <Text size="caption" color="muted">
          {format.day(day.date)}
        </Text>
      </View>
      <ConditionIcon code={day.code} />
      <Text size="caption" color="rain" style={!isCramped && { minWidth: rainWidth * textScale }}>
        {rain}
        {hasGusts && (
          <Text size="caption" color="gust">
            {rain && '\n'}
            <InlineIcon name="weather-wind" /> {format.speed(day.gustKmh)}
          </Text>
        )}
      </Text>
      <View style={[styles.range, { flexBasis: isCramped ? '100%' : 92 * textScale }]}>
        <Text
          color={temperatureColor(day.min, 'muted')}
          bold={isFrost(day.min)}
          tabular
          style={figure}
        >
          {format.temperature(day.min)}
        </Text>
        <RangeBar day={day} scale={scale} />
        <Text color={temperatureColor(day.max)} bold tabular style={figure}>
          {format.temperature(day.max)}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  day: { borderTopWidth: 1, borderTopColor: colors.hairline },
  open: { backgroundColor: colors.raised },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    paddingHorizontal: space.card,
    paddingVertical: space.sm,
  },
  range: { flexDirection: 'row', alignItems: 'center', gap: space.xs + space.xxs, flexGrow: 1 },
  figure: { flexShrink: 0, textAlign: 'right' },
});

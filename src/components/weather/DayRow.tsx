import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spoken } from '@/components/ui/AccessibleGroup';
import { commonStyles } from '@/components/ui/commonStyles';
import { Text } from '@/components/ui/Text';
import { TouchableGroup } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { colors, space } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';
import type { Range } from '@/lib/numbers';
import type { Forecast, WeatherDay } from '@/lib/weather/types';

import { ConditionIcon } from './ConditionIcon';
import { DayDetails } from './DayDetails';
import { RangeBar } from './RangeBar';
import { chanceOfRain, conditionName, highAndLow } from './wording';

interface Props {
  forecast: Forecast;
  day: WeatherDay;
  isToday: boolean;
  scale: Range | null;
}

interface FiguresProps extends Pick<Props, 'day' | 'scale'> {
  name: string;
  mayRain: boolean;
}

function DayFigures({ name, day, scale, mayRain }: FiguresProps): ReactElement {
  const { format } = useLocale();
  const { textScale } = useLayout();
  const figure = { minWidth: 36 * textScale };

  return (
    <>
      <View style={[styles.outlook, { width: 32 + 100 * textScale }]}>
        <View style={{ width: 66 * textScale }}>
          <Text bold>{name}</Text>
          <Text size="caption" color="muted">
            {format.day(day.date)}
          </Text>
        </View>
        <ConditionIcon code={day.code} />
        {mayRain && (
          <Text size="caption" color="rain">
            {format.percent(day.rainChance)}
          </Text>
        )}
      </View>
      <View style={[styles.range, { flexBasis: 120 * textScale }]}>
        <Text color="muted" tabular style={[styles.figure, figure]}>
          {format.temperature(day.min)}
        </Text>
        <RangeBar day={day} scale={scale} />
        <Text bold tabular style={[styles.figure, figure]}>
          {format.temperature(day.max)}
        </Text>
      </View>
    </>
  );
}

export function DayRow({ forecast, day, isToday, scale }: Props): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const [isOpen, setOpen] = useState(false);

  const name = (length: 'short' | 'long'): string =>
    isToday ? t('common.today') : format.weekday(day.date, length);
  const rain = chanceOfRain(locale, day.rainChance);
  const label = spoken(
    name('long'),
    format.day(day.date),
    conditionName(locale, day.code),
    rain,
    ...highAndLow(locale, day),
  );

  return (
    <View style={isOpen && styles.open}>
      <View style={commonStyles.divider} />
      <TouchableGroup
        label={label}
        testID="day"
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={[commonStyles.spread, styles.row]}
      >
        <DayFigures name={name('short')} day={day} scale={scale} mayRain={Boolean(rain)} />
      </TouchableGroup>
      {isOpen && <DayDetails forecast={forecast} day={day} />}
    </View>
  );
}

const styles = StyleSheet.create({
  open: { backgroundColor: colors.raised },
  row: { columnGap: 0, paddingHorizontal: space.card, paddingVertical: space.sm },
  outlook: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
  range: { flexDirection: 'row', alignItems: 'center', gap: space.sm, flexGrow: 1, flexShrink: 1 },
  figure: { flexShrink: 0, textAlign: 'right' },
});

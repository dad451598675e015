import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { frames } from '@/components/ui/frames';
import { spoken } from '@/components/ui/Phrase';
import { Text } from '@/components/ui/Text';
import { TouchableFigures } from '@/components/ui/Touchable';
import { useRoom } from '@/components/ui/useRoom';
import { colors, space } from '@/constants/theme';
import { useWords } from '@/lib/hooks/useWords';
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

const DayFigures = memo(function DayFigures({
  name,
  day,
  scale,
  mayRain,
}: FiguresProps): ReactElement {
  const { format } = useWords();
  const { textScale } = useRoom();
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
});

export function DayRow({ forecast, day, isToday, scale }: Props): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const [isOpen, setOpen] = useState(false);

  const name = (length: 'short' | 'long'): string =>
    isToday ? t('common.today') : format.weekday(day.date, length);
  const rain = chanceOfRain(words, day.rainChance);
  const label = spoken(
    name('long'),
    format.day(day.date),
    conditionName(words, day.code),
    rain,
    ...highAndLow(words, day),
  );

  return (
    <View style={isOpen && styles.open}>
      <View style={frames.divider} />
      <TouchableFigures
        label={label}
        testID="day"
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={[frames.spread, styles.row]}
      >
        <DayFigures name={name('short')} day={day} scale={scale} mayRain={Boolean(rain)} />
      </TouchableFigures>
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

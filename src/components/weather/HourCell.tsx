import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { InlineIcon } from '@/components/ui/Icon';
import { Phrase } from '@/components/ui/Phrase';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useWords } from '@/lib/hooks/useWords';
import type { WeatherHour } from '@/lib/weather/types';

import { ConditionIcon } from './ConditionIcon';
import { chanceOfRain, conditionName } from './wording';

/** How far the temperature curve climbs from the coldest hour to the warmest. */
export const CURVE_RISE = 18;

/** The room that a point of the curve takes under its temperature. */
export const POINT_ROOM = 12;

interface Props {
  hour: WeatherHour;
  title: string;
  isNow: boolean;
  width: number;
  /** How far this hour's point lies above the curve's lowest. */
  lift: number;
}

export const HourCell = memo(function HourCell({
  hour,
  title,
  isNow,
  width,
  lift,
}: Props): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rain = chanceOfRain(words, hour.rainChance);
  const says = [
    title,
    format.temperature(hour.temp),
    conditionName(words, hour.code),
    rain,
    `${t('weather.wind')} ${format.wind(hour.windKmh)}`,
    `${t('weather.humidity')} ${format.percent(hour.humidity)}`,
  ];
  const onTheCurve = { paddingTop: CURVE_RISE - lift, paddingBottom: POINT_ROOM + lift };

  return (
    <Phrase says={says} testID="hour" style={[styles.cell, { width }]}>
      <Text size="small" color={isNow ? 'accent' : 'muted'} tabular style={styles.title}>
        {title}
      </Text>
      <ConditionIcon code={hour.code} isDay={hour.isDay} />
      {rain && (
        <Text size="caption" color="rain">
          {format.percent(hour.rainChance)}
        </Text>
      )}
      <Text bold style={[styles.temperature, onTheCurve]}>
        {format.temperature(hour.temp)}
      </Text>
      <Text size="caption" color="muted" centered>
        <InlineIcon name="wind" />
        {` ${format.speed(hour.windKmh)}\n`}
        <InlineIcon name="water-outline" />
        {` ${format.percent(hour.humidity)}`}
      </Text>
    </Phrase>
  );
});

const styles = StyleSheet.create({
  cell: { alignItems: 'center' },
  title: { paddingBottom: space.xxs },
  temperature: { marginTop: 'auto' },
});

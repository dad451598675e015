import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AccessibleGroup } from '@/components/ui/AccessibleGroup';
import { InlineIcon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';
import type { WeatherHour } from '@/lib/weather/types';

import { ConditionIcon } from './ConditionIcon';
import {
  chanceOfRain,
  conditionName,
  strongGusts,
  temperatureColor,
  windIcon,
  windName,
} from './wording';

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

export function HourCell({ hour, title, isNow, width, lift }: Props): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const rain = chanceOfRain(locale, hour);
  const gusts = strongGusts(locale, hour.gustKmh);
  const label = [
    title,
    format.temperature(hour.temp),
    conditionName(locale, hour.code),
    rain,
    `${windName(locale, hour.windFrom)} ${format.wind(hour.windKmh)}`,
    gusts,
    `${t('weather.humidity')} ${format.percent(hour.humidity)}`,
  ];
  const onTheCurve = { paddingTop: CURVE_RISE - lift, paddingBottom: POINT_ROOM + lift };

  return (
    <AccessibleGroup label={label} testID="hour" style={[styles.cell, { width }]}>
      <Text size="small" color={isNow ? 'accent' : 'muted'} tabular style={styles.title}>
        {title}
      </Text>
      <ConditionIcon code={hour.code} isDay={hour.isDay} />
      {rain && (
        <Text size="caption" color="rain">
          {format.percent(hour.rainChance)}
        </Text>
      )}
      <Text bold color={temperatureColor(hour.temp)} style={[styles.temperature, onTheCurve]}>
        {format.temperature(hour.temp)}
      </Text>
      <Text size="caption" color={gusts ? 'gust' : 'muted'}>
        <InlineIcon name={windIcon(hour.windFrom)} />
        {` ${format.speed(hour.windKmh)}`}
      </Text>
      <Text size="caption" color="muted">
        <InlineIcon name="weather-humidity" />
        {` ${format.percent(hour.humidity)}`}
      </Text>
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center' },
  title: { paddingBottom: space.xxs },
  temperature: { marginTop: 'auto' },
});

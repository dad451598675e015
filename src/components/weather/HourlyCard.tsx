import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spoken } from '@/components/ui/AccessibleGroup';
import { Card } from '@/components/ui/Card';
import { commonStyles } from '@/components/ui/commonStyles';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TouchableGroup } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { colors, radius, space } from '@/constants/theme';
import { dayAfter } from '@/lib/calendar';
import { useLocale } from '@/lib/hooks/useLocale';
import { dayOn, hoursToMidnight, isLateEvening } from '@/lib/weather/outlook';
import type { Forecast, Weather, WeatherDay, WeatherHour } from '@/lib/weather/types';
import { localDate } from '@/lib/zone';

import { ConditionIcon } from './ConditionIcon';
import { DayDetails } from './DayDetails';
import { HourStrip } from './HourStrip';
import { conditionName, highAndLow } from './wording';

interface Props {
  forecast: Forecast;
  hour: WeatherHour;
  /** Shown as "Now", so that the strip agrees with the big temperature. */
  weather: Weather;
}

export function HourlyCard({ forecast, hour, weather }: Props): ReactElement {
  const { t, unit } = useLocale();
  const [isTomorrowOpen, setTomorrowOpen] = useState(false);
  const hours = [{ ...hour, ...weather }, ...hoursToMidnight(forecast, hour).slice(1)];
  const tomorrow =
    isLateEvening(forecast, hour) && dayOn(forecast, dayAfter(localDate(hour.time, forecast.zone)));

  return (
    <Card
      flush
      icon="time-outline"
      title={t('weather.hourly')}
      aside={t('weather.windIn', { unit: t(`units.speed.${unit}`) })}
    >
      <HourStrip hours={hours} zone={forecast.zone} startsNow>
        {tomorrow && (
          <TomorrowTile
            day={tomorrow}
            isOpen={isTomorrowOpen}
            onPress={() => setTomorrowOpen(!isTomorrowOpen)}
          />
        )}
      </HourStrip>
      {tomorrow && isTomorrowOpen && (
        <View style={styles.tomorrow}>
          <DayDetails forecast={forecast} day={tomorrow} />
        </View>
      )}
    </Card>
  );
}

interface TileProps {
  day: WeatherDay;
  isOpen: boolean;
  onPress: () => void;
}

function TomorrowTile({ day, isOpen, onPress }: TileProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { isNarrow } = useLayout();
  const label = spoken(
    t('common.tomorrow'),
    conditionName(locale, day.code),
    ...highAndLow(locale, day),
  );

  return (
    <TouchableGroup
      label={label}
      aria-expanded={isOpen}
      onPress={onPress}
      style={[!isNarrow && commonStyles.row, styles.tile]}
    >
      <ConditionIcon code={day.code} size={38} />
      <View>
        <Text size="small" color="muted" centered={isNarrow}>
          {t('common.tomorrow')}
        </Text>
        <Text bold>
          {format.temperature(day.max)} <Text color="muted">{format.temperature(day.min)}</Text>
        </Text>
      </View>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} color="muted" />
    </TouchableGroup>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.raised,
  },
  tomorrow: { paddingTop: space.edge, backgroundColor: colors.raised },
});

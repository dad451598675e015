import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles } from '@/components/ui/commonStyles';
import { FadeIn } from '@/components/ui/motion';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { space } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';
import { MISSING } from '@/lib/i18n/formats';
import type { Forecast, WeatherDay } from '@/lib/weather/types';
import { hoursOn, localTime } from '@/lib/zone';

import { HourStrip } from './HourStrip';
import { conditionName, highAndLow } from './wording';

const MORNING = 7;

export function DayDetails({
  forecast: { hours, zone },
  day,
}: {
  forecast: Forecast;
  day: WeatherDay;
}): ReactElement {
  const locale = useLocale();
  const { isNarrow, isCramped } = useLayout();
  const sunTimes = (['sunrise', 'sunset'] as const).map((event) => {
    const time = day[event];
    return `${locale.t(`weather.${event}`)} ${time === null ? MISSING : localTime(time, zone)}`;
  });

  return (
    <FadeIn testID="day-details">
      <View style={styles.summary}>
        <View style={commonStyles.spread}>
          <Text size={isCramped ? 'small' : 'body'} bold>
            {conditionName(locale, day.code)}
          </Text>
          <Text size="small">{highAndLow(locale, day).join(' · ')}</Text>
        </View>
        <Text size="small" color="muted">
          {sunTimes.join(isNarrow ? '\n' : ' · ')}
        </Text>
      </View>
      <HourStrip hours={hoursOn(day.date, hours, zone)} zone={zone} openAt={MORNING} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xxs, paddingHorizontal: space.card, paddingBottom: space.gap },
});

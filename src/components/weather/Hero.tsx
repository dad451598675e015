import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Scene } from '@/components/scene/Scene';
import { AccessibleGroup } from '@/components/ui/AccessibleGroup';
import { commonStyles } from '@/components/ui/commonStyles';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { space } from '@/constants/theme';
import { fonts } from '@/constants/typography';
import { useClock } from '@/lib/hooks/useClock';
import { useLocale } from '@/lib/hooks/useLocale';
import { isAbroad } from '@/lib/places/abroad';
import type { Place } from '@/lib/places/types';
import { skyAt } from '@/lib/weather/sky';
import type { Forecast, Weather, WeatherDay } from '@/lib/weather/types';

import { ConditionIcon } from './ConditionIcon';
import { conditionName, highAndLow } from './wording';

interface Props {
  place: Place;
  forecast: Forecast;
  weather: Weather;
  day?: WeatherDay;
}

export function Hero({ place, forecast, weather, day }: Props): ReactElement {
  const locale = useLocale();
  const { isCramped } = useLayout();
  const sky = useClock((now) => skyAt(forecast, now));
  const temperature = locale.format.temperature(weather.temp);
  const condition = conditionName(locale, weather.code);
  const extremes = day ? highAndLow(locale, day) : [];

  return (
    <Scene sky={sky} isAbroad={isAbroad(place, forecast.zone)}>
      <AccessibleGroup label={[temperature, condition, ...extremes]} style={styles.hero}>
        <Text testID="temperature" size="temperature" color="white" style={styles.temperature}>
          {temperature}
        </Text>
        <View style={[!isCramped && commonStyles.row, styles.condition]}>
          <ConditionIcon code={weather.code} isDay={weather.isDay} />
          <Text size={isCramped ? 'body' : 'heading'} color="white" bold centered>
            {condition}
          </Text>
        </View>
        <Text color="white" centered>
          {extremes.join(isCramped ? '\n' : ' · ')}
        </Text>
      </AccessibleGroup>
    </Scene>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', alignSelf: 'stretch', gap: space.xxs },
  // The padding balances the degree sign, so that the digits look centred.
  temperature: {
    fontFamily: fonts.thin,
    paddingLeft: space.xl,
    paddingRight: space.sm,
    letterSpacing: -3,
  },
  condition: { alignItems: 'center', maxWidth: '100%' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessibleGroup } from '@/components/ui/AccessibleGroup';
import { commonStyles } from '@/components/ui/commonStyles';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { space } from '@/constants/theme';
import { fonts } from '@/constants/typography';
import { useLocale } from '@/lib/hooks/useLocale';
import type { DayExtremes, Weather } from '@/lib/weather/types';

import { ConditionIcon } from './ConditionIcon';
import { conditionName, highAndLow, highAndLowArrows } from './wording';

const LONG_NAME = 16;

export function Hero({ weather, day }: { weather: Weather; day?: DayExtremes }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { isNarrow, isCramped } = useLayout();
  const temperature = format.temperature(weather.temp);
  const condition = conditionName(locale, weather.code);
  const longNameSize = isNarrow ? 'body' : 'lead';
  const conditionSize = condition.length > LONG_NAME ? longNameSize : 'heading';
  const feelsLike =
    weather.feelsLike !== null &&
    `${t('weather.feelsLike')} ${format.temperature(weather.feelsLike)}`;

  return (
    <AccessibleGroup
      label={[temperature, condition, feelsLike, ...(day ? highAndLow(locale, day) : [])]}
      style={styles.hero}
    >
      <Text
        testID="temperature"
        size={isNarrow ? 'narrowTemperature' : 'temperature'}
        color="white"
        style={styles.temperature}
      >
        {temperature}
      </Text>
      <View style={[!isCramped && commonStyles.row, styles.condition]}>
        <ConditionIcon code={weather.code} isDay={weather.isDay} />
        <Text size={isCramped ? 'body' : conditionSize} color="white" bold centered>
          {condition}
        </Text>
      </View>
      <Text size={isNarrow ? 'small' : 'body'} color="white" centered>
        {[feelsLike, day && highAndLowArrows(locale, day)]
          .filter(Boolean)
          .join(isCramped ? '\n' : ' · ')}
      </Text>
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', alignSelf: 'stretch' },
  // The padding balances the degree sign, so that the digits look centred.
  temperature: {
    fontFamily: fonts.thin,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    letterSpacing: -3,
  },
  condition: { alignItems: 'center', maxWidth: '100%' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AccessibleGroup } from '@/components/ui/AccessibleGroup';
import { Grid } from '@/components/ui/Grid';
import { InlineIcon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { colors, radius, space } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';
import type { Weather } from '@/lib/weather/types';

export function Readings({ weather }: { weather: Weather }): ReactElement {
  const { t, format } = useLocale();
  const { isNarrow, isCramped } = useLayout();
  const readings = [
    ['weather-wind', t('weather.wind'), format.wind(weather.windKmh)],
    ['weather-humidity', t('weather.humidity'), format.percent(weather.humidity)],
    ['thermometer-outline', t('weather.feelsLike'), format.temperature(weather.feelsLike)],
  ] as const;

  return (
    <Grid columns={isCramped ? 1 : 3}>
      {readings.map(([icon, name, value]) => (
        <AccessibleGroup key={icon} label={[`${name} ${value}`]} style={styles.chip}>
          <Text size="caption">
            {!isNarrow && <InlineIcon name={icon} />} {name}
          </Text>
          <Text bold centered>
            {value}
          </Text>
        </AccessibleGroup>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.glassEdge,
    backgroundColor: colors.glass,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Grid } from '@/components/ui/Grid';
import { InlineIcon } from '@/components/ui/Icon';
import { Phrase } from '@/components/ui/Phrase';
import { Text } from '@/components/ui/Text';
import { useRoom } from '@/components/ui/useRoom';
import { colors, radius, space } from '@/constants/theme';
import { useWords } from '@/lib/hooks/useWords';
import type { Weather } from '@/lib/weather/types';

export function Readings({ weather }: { weather: Weather }): ReactElement {
  const { t, format } = useWords();
  const { isNarrow, isCramped } = useRoom();
  const readings = [
    ['wind', t('weather.wind'), format.wind(weather.windKmh)],
    ['water-outline', t('weather.humidity'), format.percent(weather.humidity)],
    ['thermometer-outline', t('weather.feelsLike'), format.temperature(weather.feelsLike)],
  ] as const;

  return (
    <Grid columns={isCramped ? 1 : 3}>
      {readings.map(([icon, name, value]) => (
        <Phrase key={icon} says={[`${name} ${value}`]} style={styles.chip}>
          <Text size="caption">
            {!isNarrow && <InlineIcon name={icon} />} {name}
          </Text>
          <Text bold centered>
            {value}
          </Text>
        </Phrase>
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

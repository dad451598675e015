import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { painted } from '@/components/air/LevelBadge';
import { airLevelName, airSwatch } from '@/components/air/levelStyles';
import { AccessibleGroup, spoken } from '@/components/ui/AccessibleGroup';
import { InlineIcon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { colors, radius, space } from '@/constants/theme';
import { isAbove } from '@/lib/air/levels';
import { verdictOf } from '@/lib/air/verdict';
import type { AirBeside } from '@/lib/hooks/useAir';
import { useLocale } from '@/lib/hooks/useLocale';
import type { Weather } from '@/lib/weather/types';
import { localDate } from '@/lib/zone';

import { windIcon, windName } from './wording';

/** The three chips under the hero. */
export function Readings({ weather, air }: { weather: Weather; air: AirBeside }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const readings = [
    [
      windIcon(weather.windFrom),
      t('weather.wind'),
      format.wind(weather.windKmh),
      windName(locale, weather.windFrom),
    ],
    ['weather-humidity', t('weather.humidity'), format.percent(weather.humidity)],
  ] as const;

  return (
    <View style={styles.chips}>
      {readings.map(([icon, name, value, spokenName]) => (
        <AccessibleGroup key={name} label={[`${spokenName ?? name} ${value}`]} style={styles.chip}>
          <Text size="caption">
            <InlineIcon name={icon} /> {name}
          </Text>
          <Text bold>{value}</Text>
        </AccessibleGroup>
      ))}
      <AirChip air={air} />
    </View>
  );
}

function AirChip({ air: { moment, oldSince, isLoading } }: { air: AirBeside }): ReactElement {
  const { t, format } = useLocale();
  const { isNarrow } = useLayout();
  const lead = moment && verdictOf(moment).lead;
  const value = t(`air.figure.${lead?.kind ?? 'aqi'}`, { value: format.whole(lead?.index) });
  // Old air has its date in place of a level and a colour.
  const age =
    moment &&
    oldSince &&
    t('status.asOf', {
      time: format.age(oldSince, moment.zone, localDate(moment.hour.time, moment.zone)),
    });
  const index = age || !lead ? null : lead.index;
  const caption =
    age ||
    (isLoading ? t('common.loading') : airLevelName(t, index, isNarrow ? 'Shortest' : 'Short'));
  const swatch = airSwatch(index);
  const isFilled = isAbove('moderate', index);
  const ink = isFilled ? swatch.ink : 'text';

  return (
    <Touchable
      label={spoken(t('tabs.air'), caption, value)}
      testID="air-chip"
      onPress={() => router.navigate('/air')}
      style={[styles.chip, isFilled && painted(swatch)]}
    >
      <View style={styles.level}>
        {!isFilled && <View style={[styles.dot, painted(swatch)]} />}
        <Text size="caption" color={age ? 'offline' : ink}>
          {caption}
        </Text>
      </View>
      <Text bold color={ink}>
        {value}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.xs + space.xxs,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.glassEdge,
    backgroundColor: colors.glass,
  },
  level: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: { width: 8, height: 8, borderRadius: radius.round },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spoken } from '@/components/ui/AccessibleGroup';
import { commonStyles } from '@/components/ui/commonStyles';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ConditionIcon } from '@/components/weather/ConditionIcon';
import { conditionName } from '@/components/weather/wording';
import { space } from '@/constants/theme';
import { isOld } from '@/lib/freshness';
import { useIsActive } from '@/lib/hooks/useActivePlace';
import { useSavedAirMoment } from '@/lib/hooks/useAir';
import { useClock } from '@/lib/hooks/useClock';
import { useSavedForecast, useWeatherMoment } from '@/lib/hooks/useForecast';
import { useLocale } from '@/lib/hooks/useLocale';
import type { Favourite } from '@/lib/places/types';
import { usePlaces } from '@/lib/stores/places';
import { weatherNow } from '@/lib/weather/moment';
import { withAir } from '@/lib/weather/outlook';
import { localDate, localTime, TASHKENT } from '@/lib/zone';

import { PlaceName } from './PlaceName';
import { useTapNotSwipe } from './useTapNotSwipe';

interface Props {
  favourite: Favourite;
  onPress: (id: string) => void;
}

export function FavouriteRow({ favourite, onPress }: Props): ReactElement {
  const tap = useTapNotSwipe(() => onPress(favourite.id));
  const isActive = useIsActive(favourite.id);
  const locale = useLocale();
  const { t, format } = locale;
  const forecast = useSavedForecast(favourite);
  const moment = useWeatherMoment(forecast);
  const air = useSavedAirMoment(favourite, forecast);
  const weather = moment && withAir(weatherNow(moment), air);
  const zone = forecast?.zone ?? TASHKENT;
  const ownTime = useClock(
    (now) => localTime(now, zone) !== localTime(now, TASHKENT) && localTime(now, zone),
  );
  const age = useClock(
    (now) =>
      weather &&
      forecast &&
      isOld(forecast, now) &&
      t('status.asOf', { time: format.age(forecast.fetchedAt, zone, localDate(now, zone)) }),
  );
  const name = format.placeName(favourite);
  const area = usePlaces(({ favourites }) => format.placeArea(favourite, favourites));
  const outside = weather
    ? [format.temperature(weather.temp), age, conditionName(locale, weather.code)]
    : [];

  return (
    <Touchable
      label={spoken(name, ownTime, area, ...outside, isActive && t('places.active'))}
      testID="favourite"
      {...tap}
      style={[commonStyles.spread, styles.row]}
    >
      <PlaceName
        name={name}
        detail={[ownTime, area].filter(Boolean).join(' · ')}
        isActive={isActive}
      />
      {weather && (
        <View style={styles.weather}>
          <View style={[commonStyles.row, Boolean(age) && styles.old]}>
            <ConditionIcon code={weather.code} isDay={weather.isDay} />
            <Text size="heading" bold tabular style={styles.temperature}>
              {format.temperature(weather.temp)}
            </Text>
          </View>
          {age && (
            <Text size="caption" color="offline">
              {age}
            </Text>
          )}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, minHeight: 64, paddingVertical: space.sm, paddingRight: space.card },
  weather: { alignItems: 'flex-end' },
  old: { opacity: 0.55 },
  temperature: { minWidth: 44, textAlign: 'right' },
});

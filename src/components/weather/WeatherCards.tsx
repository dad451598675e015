import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OutOfDate } from '@/components/layout/dataStates';
import { LastLocationNotice } from '@/components/location/locationNotices';
import { commonStyles } from '@/components/ui/commonStyles';
import { CreditLink } from '@/components/ui/CreditLink';
import { useClock } from '@/lib/hooks/useClock';
import { useLocale } from '@/lib/hooks/useLocale';
import type { Place } from '@/lib/places/types';
import { dayOn, hourAt, lastStoredHour, weatherAt } from '@/lib/weather/outlook';
import type { Forecast } from '@/lib/weather/types';
import { localDate } from '@/lib/zone';

import { Figures } from './Figures';
import { Hero } from './Hero';
import { HourlyCard } from './HourlyCard';
import { LastYearCard } from './LastYearCard';
import { OutlookCard } from './OutlookCard';
import { Readings } from './Readings';

interface Props {
  place: Place;
  forecast: Forecast;
}

export function WeatherCards({ place, forecast }: Props): ReactElement | null {
  const { t } = useLocale();
  const currentHour = useClock((now) => hourAt(forecast, now));
  const currentWeather = useClock((now) => weatherAt(forecast, now));

  const hour = currentHour ?? lastStoredHour(forecast);
  if (!hour) return null;
  const weather = currentWeather ?? hour;
  const date = localDate(hour.time, forecast.zone);
  const day = dayOn(forecast, date);

  return (
    <>
      <Hero place={place} forecast={forecast} weather={weather} day={day} />
      <View style={commonStyles.stack}>
        {!currentHour && <OutOfDate lastHour={hour.time} zone={forecast.zone} />}
        <Readings weather={weather} />
        <LastLocationNotice />
        {currentHour && <HourlyCard forecast={forecast} hour={hour} weather={weather} />}
        <Figures place={place} />
        {currentHour && day && <LastYearCard place={place} today={day} />}
        {currentHour && <OutlookCard forecast={forecast} today={date} />}
        <CreditLink source="openMeteo" label={t('weather.credit')} />
      </View>
    </>
  );
}

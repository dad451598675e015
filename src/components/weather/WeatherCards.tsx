import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { OutOfDate } from '@/components/layout/dataStates';
import { LastLocationNotice } from '@/components/location/locationNotices';
import { Scene } from '@/components/scene/Scene';
import { commonStyles } from '@/components/ui/commonStyles';
import { CreditLink } from '@/components/ui/CreditLink';
import { useLayout } from '@/components/ui/useLayout';
import { space } from '@/constants/theme';
import { useAirBeside } from '@/lib/hooks/useAir';
import { useWeatherMoment } from '@/lib/hooks/useForecast';
import { useLocale } from '@/lib/hooks/useLocale';
import { skylineOf } from '@/lib/places/skyline';
import type { Place } from '@/lib/places/types';
import { dayAt, lastStoredHour } from '@/lib/weather/moment';
import { outlookOf } from '@/lib/weather/outlook';
import { isSunVisible, NEUTRAL_SKY, skyOf } from '@/lib/weather/sky';
import type { Forecast } from '@/lib/weather/types';

import { DollarCard } from './DollarCard';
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
  const { isCramped } = useLayout();
  const moment = useWeatherMoment(forecast);
  const air = useAirBeside(place, forecast);
  const outlook = moment && outlookOf(forecast, moment, air.oldSince ? undefined : air.moment);

  const weather = outlook?.now ?? lastStoredHour(forecast);
  if (!weather) return null;
  const today = outlook?.days.find(({ date }) => date === outlook.today);

  return (
    <>
      <Scene
        sky={outlook ? skyOf(outlook.now, moment.twilight) : NEUTRAL_SKY}
        hasSun={outlook && isSunVisible(outlook.now)}
        skyline={skylineOf(place, forecast)}
      >
        <Hero weather={weather} day={today ?? dayAt(forecast, weather.time)} />
      </Scene>
      <View style={commonStyles.stack}>
        {!outlook && <OutOfDate lastHour={weather.time} zone={forecast.zone} />}
        <Readings weather={weather} air={air} />
        <LastLocationNotice />
        {outlook && (
          // A new day starts at "Now" again, with no day open.
          <Fragment key={outlook.today}>
            <HourlyCard outlook={outlook} />
            <View style={{ flexDirection: isCramped ? 'column' : 'row', gap: space.sm }}>
              {today && <LastYearCard place={place} today={today} />}
              <DollarCard />
            </View>
            <OutlookCard outlook={outlook} />
          </Fragment>
        )}
        <CreditLink source="openMeteo" label={t('weather.credit')} />
      </View>
    </>
  );
}

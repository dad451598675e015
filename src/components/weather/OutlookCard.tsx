import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import type { IsoDate } from '@/lib/calendar';
import { useLocale } from '@/lib/hooks/useLocale';
import { rangeOf } from '@/lib/numbers';
import { daysFrom } from '@/lib/weather/outlook';
import type { Forecast } from '@/lib/weather/types';

import { DayRow } from './DayRow';

export function OutlookCard({
  forecast,
  today,
}: {
  forecast: Forecast;
  today: IsoDate;
}): ReactElement {
  const { t } = useLocale();
  const days = daysFrom(forecast, today);
  const scale = rangeOf(days.flatMap(({ min, max }) => [min, max]));

  return (
    <Card flush icon="calendar-number-outline" title={t('weather.days', { count: days.length })}>
      {days.map((day) => (
        <DayRow
          key={day.date}
          forecast={forecast}
          day={day}
          isToday={day.date === today}
          scale={scale}
        />
      ))}
    </Card>
  );
}

import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { indexedHours } from '@/lib/air/hourlyIndex';
import type { AirMoment } from '@/lib/air/types';
import { useLocale } from '@/lib/hooks/useLocale';

import { HourBars } from './HourBars';
import { airSwatch } from './levelStyles';

export function NextHoursCard({ moment }: { moment: AirMoment }): ReactElement {
  const { t, format } = useLocale();
  const title = t('air.next24Hours');
  const bars = indexedHours(moment, 24).map(({ time, index }) => ({
    time,
    value: index,
    swatch: airSwatch(index),
  }));

  return (
    <Card icon="stats-chart-outline" title={title} aside={t('air.hourlyIndex')}>
      <HourBars
        title={title}
        bars={bars}
        zone={moment.zone}
        now={moment.hour.time}
        formatValue={format.whole}
        height={68}
        fullAt={100}
      />
    </Card>
  );
}

import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { bestHours, next24Hours } from '@/lib/air/ahead';
import type { AirMoment } from '@/lib/air/types';
import { useToday } from '@/lib/hooks/useClock';
import { useLocale } from '@/lib/hooks/useLocale';
import { localDate, localTimeSpan } from '@/lib/zone';

import { AdviceRow } from './AdviceRow';
import { HourBars } from './HourBars';
import { airLevelName, airSwatch } from './levelStyles';

export function NextHoursCard({ moment }: { moment: AirMoment }): ReactElement {
  const { t } = useLocale();
  const { hour, zone } = moment;
  const today = useToday(zone);
  const hours = next24Hours(moment);
  const best = bestHours(hours, zone);
  const bars = hours.map(({ time, score }) => ({ time, value: score, swatch: airSwatch(score) }));

  return (
    <Card icon="stats-chart-outline" title={t('air.next24Hours')} aside={t('air.hourlyIndex')}>
      <HourBars
        title={t('air.next24Hours')}
        bars={bars}
        zone={zone}
        now={hour.time}
        height={68}
        fullAt={100}
      />
      {best?.kind === 'steady' && <AdviceRow icon="walk-outline">{t('air.steady')}</AdviceRow>}
      {best && best.kind !== 'steady' && (
        <AdviceRow icon="walk-outline">
          {t(`air.${best.kind}`)}
          {'\n'}
          <Text bold>
            {t(localDate(best.from, zone) === today ? 'air.todayAt' : 'air.tomorrowAt', {
              hours: localTimeSpan(best, zone),
            })}
          </Text>
          {best.kind === 'leastPolluted' && ` · ${airLevelName(t, best.mean, 'short')}`}
        </AdviceRow>
      )}
    </Card>
  );
}

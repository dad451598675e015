import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { commonStyles } from '@/components/ui/commonStyles';
import { Text } from '@/components/ui/Text';
import { useLastYear } from '@/lib/hooks/useLastYear';
import { useLocale } from '@/lib/hooks/useLocale';
import type { Place } from '@/lib/places/types';
import type { WeatherDay } from '@/lib/weather/types';
import { shownDifference } from '@/lib/weather/units';

function comparisonOf(difference: number): 'warmer' | 'cooler' | 'same' {
  if (difference === 0) return 'same';
  return difference > 0 ? 'warmer' : 'cooler';
}

export function LastYearCard({
  place,
  today,
}: {
  place: Place;
  today: WeatherDay;
}): ReactElement | null {
  const { t, format, unit } = useLocale();
  const past = useLastYear(place, today.date);
  if (!past) return null;
  const difference = today.max === null ? null : shownDifference(today.max, past.max, unit);

  return (
    <Card icon="calendar-outline" title={t('weather.lastYear')} aside={format.date(past.date)}>
      <View style={commonStyles.spread}>
        <Text>
          {t('weather.high')} <Text bold>{format.temperature(past.max)}</Text>
          {' · '}
          {t('weather.low')} <Text bold>{format.temperature(past.min)}</Text>
        </Text>
        {difference !== null && (
          <Text size="heading" bold>
            {format.change(difference, 0)}°{' '}
            <Text size="small" color="muted">
              {t(`weather.${comparisonOf(difference)}`)}
            </Text>
          </Text>
        )}
      </View>
    </Card>
  );
}

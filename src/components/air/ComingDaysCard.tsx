import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessibleGroup } from '@/components/ui/AccessibleGroup';
import { Card } from '@/components/ui/Card';
import { commonStyles } from '@/components/ui/commonStyles';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { comingDays } from '@/lib/air/ahead';
import type { AirMoment } from '@/lib/air/types';
import { useToday } from '@/lib/hooks/useClock';
import { useLocale } from '@/lib/hooks/useLocale';

import { LevelBadge } from './LevelBadge';
import { airLevelName, airSwatch } from './levelStyles';

export function ComingDaysCard({ moment }: { moment: AirMoment }): ReactElement | null {
  const { t, format } = useLocale();
  const { textScale } = useLayout();
  const days = comingDays(moment, useToday(moment.zone));
  if (days.length === 0) return null;

  return (
    <Card icon="calendar-outline" title={t('air.comingDays')} aside={t('air.highestAqi')}>
      {days.map(({ date, aqi }) => (
        <AccessibleGroup
          key={date}
          label={[
            format.weekday(date, 'long'),
            format.day(date),
            airLevelName(t, aqi),
            format.whole(aqi),
          ]}
          style={[commonStyles.spread, commonStyles.ruled]}
        >
          <View style={{ width: 60 * textScale }}>
            <Text bold>{format.weekday(date, 'short')}</Text>
            <Text size="caption" color="muted">
              {format.day(date)}
            </Text>
          </View>
          <LevelBadge swatch={airSwatch(aqi)}>{airLevelName(t, aqi, 'short')}</LevelBadge>
          <Text bold tabular style={styles.index}>
            {format.whole(aqi)}
          </Text>
        </AccessibleGroup>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  index: { marginLeft: 'auto' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessibleGroup } from '@/components/ui/AccessibleGroup';
import { Card } from '@/components/ui/Card';
import { commonStyles } from '@/components/ui/commonStyles';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { comingDays, type AirDay } from '@/lib/air/ahead';
import type { AirMoment } from '@/lib/air/types';
import type { IsoDate } from '@/lib/calendar';
import { useToday } from '@/lib/hooks/useClock';
import { useLocale } from '@/lib/hooks/useLocale';
import { localTimeSpan, type Zone } from '@/lib/zone';

import { painted } from './LevelBadge';
import { airLevelName, airSwatch } from './levelStyles';

const AXIS = ['00', '06', '12', '18', '24'];

export function ComingDaysCard({ moment }: { moment: AirMoment }): ReactElement | null {
  const { t } = useLocale();
  const today = useToday(moment.zone);
  const days = comingDays(moment, today);
  if (days.length === 0) return null;

  return (
    <Card icon="calendar-outline" title={t('air.comingDays')} aside={t('air.worstHours')}>
      {days.map((day) => (
        <DayRow key={day.date} day={day} today={today} zone={moment.zone} />
      ))}
      <View aria-hidden style={commonStyles.spread}>
        {AXIS.map((hour) => (
          <Text key={hour} size="fixed" color="muted">
            {hour}
          </Text>
        ))}
      </View>
    </Card>
  );
}

interface RowProps {
  day: AirDay;
  today: IsoDate;
  zone: Zone;
}

function DayRow({ day: { date, hours, worst, worstSpan }, today, zone }: RowProps): ReactElement {
  const { t, format } = useLocale();
  const when = worstSpan ? localTimeSpan(worstSpan, zone) : t('air.allDay');
  return (
    <AccessibleGroup
      label={[format.dayName(date, today, 'long'), airLevelName(t, worst), when]}
      style={[commonStyles.ruled, styles.day]}
    >
      <View style={commonStyles.spread}>
        <Text bold>{format.dayName(date, today, 'short')}</Text>
        <Text size="small">
          {airLevelName(t, worst, 'Shortest')}{' '}
          <Text size="small" color="muted">
            {when}
          </Text>
        </Text>
      </View>
      <View style={styles.hours}>
        {hours.map(({ time, index }) => (
          <View key={time} style={[styles.hour, painted(airSwatch(index))]} />
        ))}
      </View>
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  day: { gap: space.xs + space.xxs },
  hours: { flexDirection: 'row', gap: space.xxs },
  hour: { flex: 1, height: 11, borderRadius: 3 },
});

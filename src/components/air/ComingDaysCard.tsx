import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { frames } from '@/components/ui/frames';
import { Phrase } from '@/components/ui/Phrase';
import { Text } from '@/components/ui/Text';
import { useRoom } from '@/components/ui/useRoom';
import { comingDays } from '@/lib/air/ahead';
import type { AirMoment } from '@/lib/air/types';
import { useToday } from '@/lib/hooks/useClock';
import { useWords } from '@/lib/hooks/useWords';

import { LevelBadge } from './LevelBadge';
import { airLevelName, airSwatch } from './levelLook';

export function ComingDaysCard({ moment }: { moment: AirMoment }): ReactElement | null {
  const { t, format } = useWords();
  const { textScale } = useRoom();
  const days = comingDays(moment, useToday(moment.zone));
  if (days.length === 0) return null;

  return (
    <Card icon="calendar-outline" title={t('air.comingDays')} aside={t('air.highestAqi')}>
      {days.map(({ date, aqi }) => (
        <Phrase
          key={date}
          says={[
            format.weekday(date, 'long'),
            format.day(date),
            airLevelName(t, aqi),
            format.whole(aqi),
          ]}
          style={[frames.spread, frames.ruled]}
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
        </Phrase>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  index: { marginLeft: 'auto' },
});

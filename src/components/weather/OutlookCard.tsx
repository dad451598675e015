import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';
import { rangeOf } from '@/lib/numbers';
import type { Outlook } from '@/lib/weather/outlook';

import { DayRow } from './DayRow';

const SURER_DAYS = 7;

export function OutlookCard({
  outlook: { days, today, zone },
}: {
  outlook: Outlook;
}): ReactElement {
  const { t } = useLocale();
  const scale = rangeOf(days.flatMap(({ min, max }) => [min, max]));

  return (
    <Card flush icon="calendar-number-outline" title={t('weather.days', { count: days.length })}>
      {days.map((day, position) => (
        <Fragment key={day.date}>
          {position === SURER_DAYS && (
            <Text size="caption" color="muted" style={styles.caption}>
              {t('weather.lessCertain')}
            </Text>
          )}
          <DayRow day={day} today={today} zone={zone} scale={scale} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: {
    paddingHorizontal: space.card,
    paddingVertical: space.sm,
    backgroundColor: colors.bar,
  },
});

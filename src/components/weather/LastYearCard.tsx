import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessibleGroup } from '@/components/ui/AccessibleGroup';
import { commonStyles } from '@/components/ui/commonStyles';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { space } from '@/constants/theme';
import { useLastYear } from '@/lib/hooks/useLastYear';
import { useLocale } from '@/lib/hooks/useLocale';
import type { Locale } from '@/lib/i18n/locale';
import type { Place } from '@/lib/places/types';
import type { DayExtremes } from '@/lib/weather/types';
import { shownDifference } from '@/lib/weather/units';

import { highAndLow, highAndLowArrows } from './wording';

function comparisonOf({ t }: Locale, difference: number): string {
  if (difference === 0) return t('weather.same');
  return t(difference > 0 ? 'weather.warmer' : 'weather.cooler', { degrees: Math.abs(difference) });
}

export function LastYearCard({
  place,
  today,
}: {
  place: Place;
  today: DayExtremes;
}): ReactElement | null {
  const locale = useLocale();
  const { t, format, unit } = locale;
  const { isNarrow, isCramped } = useLayout();
  const { lastYear, isLoading } = useLastYear(place, today.date);
  const frame = [commonStyles.card, !isCramped && styles.wide];
  // Its place is held, so that the dollar does not jump.
  if (!lastYear) return isLoading ? <View style={frame} /> : null;

  const title = t('weather.lastYear');
  const date = format.date(lastYear.date);
  const difference = today.max === null ? null : shownDifference(today.max, lastYear.max, unit);

  const caption = (
    <Text size="caption" color="muted" style={isNarrow && styles.ownLine}>
      {title}
    </Text>
  );

  return (
    <View role="region" aria-label={title} style={frame}>
      <AccessibleGroup
        label={[
          title,
          date,
          ...highAndLow(locale, lastYear),
          difference !== null && comparisonOf(locale, difference),
        ]}
        style={[commonStyles.spread, styles.content]}
      >
        {isNarrow && caption}
        <View style={isCramped ? styles.ownLine : commonStyles.fill}>
          {!isNarrow && caption}
          <View style={styles.extremes}>
            <Text bold>{highAndLowArrows(locale, lastYear)}</Text>
            <Text size="caption" color="muted">
              {date}
            </Text>
          </View>
        </View>
        {difference !== null && (
          <View style={isCramped ? commonStyles.row : styles.difference}>
            {/* Alone, "+3°" would read as a temperature. */}
            <Text size="caption" color="muted">
              {t('weather.difference')}
            </Text>
            <Text size="lead" bold>
              {format.change(difference, 0)}°
            </Text>
          </View>
        )}
      </AccessibleGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  // Far more than the dollar, which so gets only the room that it needs.
  wide: { flex: 100 },
  content: { flexGrow: 1, rowGap: 0, paddingHorizontal: space.edge, paddingVertical: space.sm },
  ownLine: { width: '100%' },
  extremes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
  difference: { alignItems: 'flex-end' },
});

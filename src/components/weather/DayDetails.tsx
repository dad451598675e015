import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles } from '@/components/ui/commonStyles';
import { Icon } from '@/components/ui/Icon';
import { FadeIn } from '@/components/ui/motion';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { space } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';
import { isWet } from '@/lib/weather/conditions';
import type { DaySummary } from '@/lib/weather/day';
import type { Zone } from '@/lib/zone';

import { dayFacts } from './dayFacts';
import { HourStrip } from './HourStrip';
import { conditionName, highAndLow } from './wording';

const MORNING = 7;

interface Props {
  day: DaySummary;
  zone: Zone;
  isToday?: boolean;
}

export function DayDetails({ day, zone, isToday }: Props): ReactElement {
  const locale = useLocale();
  const { isCramped } = useLayout();
  const firstWetHour = day.hours.findIndex(({ code }) => isWet(code));
  const openAt = firstWetHour < 0 ? MORNING : firstWetHour;

  return (
    <FadeIn testID="day-details">
      <View style={styles.summary}>
        <View style={commonStyles.spread}>
          <Text size={isCramped ? 'small' : 'body'} bold>
            {conditionName(locale, day.code)}
          </Text>
          <Text size="small">{highAndLow(locale, day).join(' · ')}</Text>
        </View>
        {dayFacts(locale, day, zone).map(({ icon, text }) => (
          <View key={icon} style={commonStyles.row}>
            {!isCramped && (
              <Icon name={icon} size={16} color={icon === 'umbrella-outline' ? 'rain' : 'muted'} />
            )}
            <Text size="small">{text}</Text>
          </View>
        ))}
      </View>
      <HourStrip hours={day.hours} zone={zone} openAt={isToday ? 0 : openAt} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs, paddingHorizontal: space.card, paddingBottom: space.gap },
});

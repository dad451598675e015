import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { commonStyles } from '@/components/ui/commonStyles';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { isFierceUv, uvDay } from '@/lib/air/uv';
import type { ShownAirMoment } from '@/lib/hooks/useAir';
import { useToday } from '@/lib/hooks/useClock';
import { useLocale } from '@/lib/hooks/useLocale';
import { localTime, localTimeSpan } from '@/lib/zone';

import { AdviceRow } from './AdviceRow';
import { HourBars } from './HourBars';
import { LevelBadge } from './LevelBadge';
import { uvLevelName, uvSwatch } from './levelStyles';

export function UvCard({ moment }: { moment: ShownAirMoment }): ReactElement {
  const { t, format } = useLocale();
  const { isNarrow } = useLayout();
  const { hour, zone, isOutOfDate } = moment;
  const today = useToday(zone);
  const { daylight = [], peak, protection } = isOutOfDate ? {} : uvDay(moment, today);
  const advice = t(peak && isFierceUv(peak.uv) ? 'uv.stayIn' : 'uv.takeCare');
  const aside = peak
    ? t('uv.peak', { value: format.whole(peak.uv), time: localTime(peak.time, zone) })
    : undefined;
  const bars = daylight.map(({ time, uv }) => ({ time, value: uv, swatch: uvSwatch(uv) }));

  return (
    <Card icon="sunny-outline" title={t('uv.title')} aside={aside}>
      <View style={[commonStyles.spread, styles.reading]}>
        <Text testID="uv" size="title" bold>
          {format.whole(hour.uv)}
        </Text>
        <LevelBadge swatch={uvSwatch(hour.uv)}>{uvLevelName(t, hour.uv)}</LevelBadge>
      </View>
      {bars.length > 0 && (
        <HourBars
          title={t('uv.title')}
          bars={bars}
          zone={zone}
          now={hour.time}
          height={48}
          fullAt={6}
        />
      )}
      {protection === 'notNeeded' && (
        <AdviceRow icon="sunny-outline">{t('uv.notNeeded')}</AdviceRow>
      )}
      {typeof protection === 'object' && (
        <AdviceRow icon="sunny-outline">
          {t('uv.protect')}
          {isNarrow ? '\n' : ' '}
          <Text bold>{localTimeSpan(protection, zone)}</Text>
          {hour.time <= protection.to && <Text size="small" color="muted">{`\n${advice}`}</Text>}
        </AdviceRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  reading: { justifyContent: 'flex-start' },
});

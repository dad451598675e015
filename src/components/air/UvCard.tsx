import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { commonStyles } from '@/components/ui/commonStyles';
import { Icon } from '@/components/ui/Icon';
import { RichText } from '@/components/ui/RichText';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { space } from '@/constants/theme';
import type { TypeSize } from '@/constants/typography';
import type { AirMoment } from '@/lib/air/types';
import { uvOutlook, type SunnyDay } from '@/lib/air/uv';
import type { ShownAirMoment } from '@/lib/hooks/useAir';
import { useToday } from '@/lib/hooks/useClock';
import { useLocale } from '@/lib/hooks/useLocale';
import type { Measure } from '@/lib/numbers';
import { localEndTime, localTime } from '@/lib/zone';

import { AdviceRow } from './AdviceRow';
import { HourBars } from './HourBars';
import { LevelBadge } from './LevelBadge';
import { uvLevelName, uvSwatch } from './levelStyles';

/** One line, unless there is strong sun still to come today. */
export function UvCard({ moment }: { moment: ShownAirMoment }): ReactElement {
  const { t, format } = useLocale();
  const { isCramped } = useLayout();
  const today = useToday(moment.zone);
  const outlook = moment.isOutOfDate ? undefined : uvOutlook(moment, today);
  if (outlook?.kind === 'sunny') return <SunnyCard moment={moment} day={outlook} />;

  const aside =
    outlook?.kind === 'tomorrow'
      ? t('uv.tomorrow', { value: format.whole(outlook.peak.uv) })
      : outlook?.kind === 'lowAllDay' && t('uv.lowAllDay');

  return (
    <View
      role="region"
      aria-label={t('uv.title')}
      style={[commonStyles.card, styles.line, !isCramped && commonStyles.row]}
    >
      <Icon name="sunny-outline" color="accent" />
      <View style={[commonStyles.spread, styles.fromTheLeft, !isCramped && commonStyles.fill]}>
        <Text role="heading" bold>
          {t('uv.title')}
        </Text>
        {aside && (
          <Text size="small" color="muted">
            {aside}
          </Text>
        )}
      </View>
      <Reading uv={moment.hour.uv} size="lead" />
    </View>
  );
}

function SunnyCard({
  moment: { hour, zone },
  day,
}: {
  moment: AirMoment;
  day: SunnyDay;
}): ReactElement {
  const { t, format } = useLocale();
  const { daylight, peak, protection, isFierce } = day;
  const aside =
    peak && t('uv.peak', { value: format.whole(peak.uv), time: localTime(peak.time, zone) });
  const bars = daylight.map(({ time, uv }) => ({ time, value: uv, swatch: uvSwatch(uv) }));
  const [closed, open] =
    protection.from > hour.time ? (['between', 'from'] as const) : (['until', 'now'] as const);
  const times = { from: localTime(protection.from, zone), to: localEndTime(protection.to, zone) };

  return (
    <Card icon="sunny-outline" title={t('uv.title')} aside={aside}>
      <Reading uv={hour.uv} size="title" />
      <HourBars
        title={t('uv.title')}
        bars={bars}
        zone={zone}
        now={hour.time}
        formatValue={format.whole}
        height={48}
        fullAt={6}
      />
      <AdviceRow icon="sunny-outline">
        <RichText text={`uv.protect.${protection.isOpenEnded ? open : closed}`} values={times} />
        <Text size="small" color="muted">{`\n${t(isFierce ? 'uv.stayIn' : 'uv.takeCare')}`}</Text>
      </AdviceRow>
    </Card>
  );
}

function Reading({ uv, size }: { uv: Measure; size: TypeSize }): ReactElement {
  const { t, format } = useLocale();
  return (
    <View style={[commonStyles.spread, styles.fromTheLeft]}>
      <Text testID="uv" size={size} bold>
        {format.whole(uv)}
      </Text>
      <LevelBadge swatch={uvSwatch(uv)}>{uvLevelName(t, uv)}</LevelBadge>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.sm, paddingHorizontal: space.card, paddingVertical: space.edge },
  fromTheLeft: { justifyContent: 'flex-start' },
});

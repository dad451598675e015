import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OutOfDate } from '@/components/layout/dataStates';
import { AccessibleGroup } from '@/components/ui/AccessibleGroup';
import { Panel } from '@/components/ui/Card';
import { commonStyles } from '@/components/ui/commonStyles';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { periodMean, WHO_GUIDELINES } from '@/lib/air/guidelines';
import { pollutantIndex } from '@/lib/air/hourlyIndex';
import { hoursAround } from '@/lib/air/moment';
import type { AirMoment, Pollutant } from '@/lib/air/types';
import { useAir, useAirMoment } from '@/lib/hooks/useAir';
import { useLocale } from '@/lib/hooks/useLocale';
import type { Measure } from '@/lib/numbers';
import type { Place } from '@/lib/places/types';

import { HourBars, type Bar } from './HourBars';
import { LevelBadge } from './LevelBadge';
import { airLevelName, airSwatch } from './levelStyles';

function barsOf(moment: AirMoment, pollutant: Pollutant): Bar[] {
  return hoursAround(moment, -12, 12).map((hour) => ({
    time: hour.time,
    value: hour.concentration[pollutant],
    swatch: airSwatch(pollutantIndex({ ...moment, hour }, pollutant)),
  }));
}

export function PollutantDetails({
  place,
  pollutant,
}: {
  place: Place;
  pollutant: Pollutant;
}): ReactElement | null {
  const { t, format } = useLocale();
  const moment = useAirMoment(useAir(place).data);
  if (!moment) return null;

  const { hour, zone, isOutOfDate } = moment;
  const value = hour.concentration[pollutant];
  const index = pollutantIndex(moment, pollutant);
  const { hours, limit } = WHO_GUIDELINES[pollutant];

  return (
    <>
      {isOutOfDate && <OutOfDate lastHour={hour.time} zone={zone} />}
      <View style={commonStyles.spread}>
        <View style={styles.amount}>
          <Text size="gauge" bold>
            {format.concentration(value)}
          </Text>
          <Text color="muted">{t('units.concentration')}</Text>
        </View>
        {(index !== null || value === null) && (
          <LevelBadge swatch={airSwatch(index)}>{airLevelName(t, index, 'Short')}</LevelBadge>
        )}
      </View>
      <Panel>
        <HourBars
          title={t(`pollutants.${pollutant}.symbol`)}
          bars={barsOf(moment, pollutant)}
          zone={zone}
          now={isOutOfDate ? undefined : hour.time}
          formatValue={format.concentration}
          height={84}
          fullAt={10}
        />
      </Panel>
      <Panel>
        <Amount name={t('air.mean', { count: hours })} value={periodMean(moment, pollutant)} />
        <View style={commonStyles.ruled}>
          {limit === null ? (
            <Text color="muted">{t('air.noGuideline')}</Text>
          ) : (
            <Amount name={t('air.guideline', { hours })} value={limit} />
          )}
        </View>
      </Panel>
    </>
  );
}

function Amount({ name, value }: { name: string; value: Measure }): ReactElement {
  const { t, format } = useLocale();
  const amount =
    value === null
      ? t('common.noData')
      : `${format.concentration(value)} ${t('units.concentration')}`;
  return (
    <AccessibleGroup label={[name, amount]} style={commonStyles.spread}>
      <Text color="muted">{name}</Text>
      <Text bold>{amount}</Text>
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  amount: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
});

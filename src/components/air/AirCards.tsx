import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OutOfDate } from '@/components/layout/dataStates';
import { LastLocationNotice } from '@/components/location/locationNotices';
import { commonStyles } from '@/components/ui/commonStyles';
import { colors } from '@/constants/theme';
import type { AirSeries } from '@/lib/air/types';
import { pastVerdictOf, verdictOf } from '@/lib/air/verdict';
import { useAirMoment } from '@/lib/hooks/useAir';
import type { Place } from '@/lib/places/types';

import { AirAdvice } from './AirAdvice';
import { AirCredit } from './AirCredit';
import { ComingDaysCard } from './ComingDaysCard';
import { airSwatch } from './levelStyles';
import { NextHoursCard } from './NextHoursCard';
import { PollutantsCard } from './PollutantsCard';
import { UvCard } from './UvCard';
import { VerdictCard } from './VerdictCard';

interface Props {
  place: Place;
  series: AirSeries;
}

export function AirCards({ place, series }: Props): ReactElement | null {
  const moment = useAirMoment(series);

  if (!moment) return null;

  const { isOutOfDate } = moment;
  const verdict = isOutOfDate ? pastVerdictOf(moment) : verdictOf(moment);
  const tint = airSwatch(isOutOfDate ? null : verdict.lead.index).fill;

  return (
    <View style={commonStyles.stack}>
      <LinearGradient colors={[tint, colors.ground]} locations={[0.55, 1]} style={styles.tint} />
      {isOutOfDate && <OutOfDate lastHour={moment.hour.time} zone={moment.zone} />}
      <LastLocationNotice />
      <VerdictCard verdict={verdict}>
        {!isOutOfDate && <AirAdvice place={place} moment={moment} verdict={verdict} />}
      </VerdictCard>
      <PollutantsCard moment={moment} />
      <UvCard moment={moment} />
      {!isOutOfDate && <NextHoursCard moment={moment} />}
      {!isOutOfDate && <ComingDaysCard moment={moment} />}
      <AirCredit />
    </View>
  );
}

const styles = StyleSheet.create({
  // It starts far enough up to lie behind the header and a pull to refresh.
  tint: { position: 'absolute', top: -700, left: 0, right: 0, height: 1050, opacity: 0.3 },
});

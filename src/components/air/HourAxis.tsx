import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';
import { localDate, localHour, localTime, type Zone } from '@/lib/zone';

import { ChartLabel, labelCentre, useChartWidth } from './ChartLabel';

const LABEL_WIDTH = 54;
const LEAST_DISTANCE = 46;

interface Props {
  times: number[];
  zone: Zone;
  now?: number;
}

/** Names now, the new day at its midnight, and the round hours that have room beside them. */
export function HourAxis({ times, zone, now }: Props): ReactElement {
  const { t, format } = useLocale();
  const width = useChartWidth();
  const every = times.length > 13 ? 6 : 3;
  const centreOf = (time: number): number =>
    labelCentre(((times.indexOf(time) + 0.5) * width) / times.length, LABEL_WIDTH, width);
  const hasRoom = (time: number): boolean =>
    !now || !times.includes(now) || Math.abs(centreOf(time) - centreOf(now)) >= LEAST_DISTANCE;

  function nameOf(time: number): string | undefined {
    if (time === now) return t('common.now');
    return localHour(time, zone) === 0 ? format.weekday(localDate(time, zone), 'short') : undefined;
  }

  return (
    <View style={styles.axis}>
      {times
        .filter((time) => time === now || (localHour(time, zone) % every === 0 && hasRoom(time)))
        .map((time) => (
          <ChartLabel
            key={time}
            x={centreOf(time)}
            width={LABEL_WIDTH}
            color={nameOf(time) ? 'text' : 'muted'}
          >
            {nameOf(time) ?? localTime(time, zone)}
          </ChartLabel>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 18, marginTop: space.sm },
});

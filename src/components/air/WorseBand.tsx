import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { frames } from '@/components/ui/frames';
import { Icon } from '@/components/ui/Icon';
import { Phrase } from '@/components/ui/Phrase';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { AirVerdict } from '@/lib/air/verdict';
import { useWords } from '@/lib/hooks/useWords';

import { painted } from './LevelBadge';
import { airLevelName, airSwatch } from './levelLook';

/** Runs from edge to edge of the card, so that it outweighs the calmer AQI above it. */
export function WorseBand({
  verdict: { aqi, leadingIndex },
}: {
  verdict: AirVerdict;
}): ReactElement {
  const { t, format } = useWords();
  const swatch = airSwatch(leadingIndex);
  const index = format.whole(leadingIndex);
  const level = airLevelName(t, leadingIndex);
  const reason = t(aqi === null ? 'air.worseWithoutAqi' : 'air.worseText');

  return (
    <Phrase says={[t('air.worse'), index, level, reason]} style={[painted(swatch), styles.band]}>
      <View style={frames.row}>
        <Icon name="warning" size={22} color={swatch.ink} />
        <Text size="lead" bold color={swatch.ink}>
          {t('air.worse')}
        </Text>
      </View>
      <View style={[frames.spread, styles.reading]}>
        <Text size="gauge" bold color={swatch.ink}>
          {index}
        </Text>
        <Text bold color={swatch.ink}>
          {level}
        </Text>
      </View>
      <Text size="small" color={swatch.ink}>
        {reason}
      </Text>
    </Phrase>
  );
}

const styles = StyleSheet.create({
  band: {
    gap: space.xxs,
    marginHorizontal: -space.card,
    padding: space.card,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  reading: { justifyContent: 'flex-start', columnGap: space.edge },
});

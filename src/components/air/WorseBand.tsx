import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessibleGroup } from '@/components/ui/AccessibleGroup';
import { commonStyles } from '@/components/ui/commonStyles';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { AirVerdict } from '@/lib/air/verdict';
import { useLocale } from '@/lib/hooks/useLocale';

import { painted } from './LevelBadge';
import { airLevelName, airSwatch } from './levelStyles';

/** Runs from edge to edge of the card, so that it outweighs the calmer AQI above it. */
export function WorseBand({
  verdict: { aqi, leadingIndex },
}: {
  verdict: AirVerdict;
}): ReactElement {
  const { t, format } = useLocale();
  const swatch = airSwatch(leadingIndex);
  const index = format.whole(leadingIndex);
  const level = airLevelName(t, leadingIndex);
  const reason = t(aqi === null ? 'air.worseWithoutAqi' : 'air.worseText');

  return (
    <AccessibleGroup
      label={[t('air.worse'), index, level, reason]}
      style={[painted(swatch), styles.band]}
    >
      <View style={commonStyles.row}>
        <Icon name="warning" size={22} color={swatch.ink} />
        <Text size="lead" bold color={swatch.ink}>
          {t('air.worse')}
        </Text>
      </View>
      <View style={[commonStyles.spread, styles.reading]}>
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
    </AccessibleGroup>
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

import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { colors, radius, size, space } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';

import { commonStyles } from './commonStyles';

export function SkeletonBlock({
  width,
  height,
}: {
  width: DimensionValue;
  height: number;
}): ReactElement {
  return <View style={[styles.block, { width, height }]} />;
}

/** Empty cards, as tall as the ones that are loading. */
export function SkeletonCards({
  label,
  heights,
}: {
  label?: string;
  heights: number[];
}): ReactElement {
  const { t } = useLocale();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label ?? t('common.loading')}
      style={commonStyles.stack}
    >
      {heights.map((height, position) => (
        <View key={position} style={[commonStyles.card, styles.card, { height }]}>
          <SkeletonBlock width="42%" height={14} />
          {height > size.touch * 2 && <View style={styles.content} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.tile, backgroundColor: colors.track },
  card: { justifyContent: 'center', gap: space.sm, padding: space.card },
  content: { flex: 1, borderRadius: radius.tile, backgroundColor: colors.raised },
});

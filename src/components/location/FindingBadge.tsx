import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { commonStyles } from '@/components/ui/commonStyles';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { colors, radius, space } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';
import { useIsFinding } from '@/lib/hooks/useLocation';

// Most fixes come sooner, and the badge would only flash.
const SLOW_FIX = 300;

/** Floats over the last fix's weather while a new fix is awaited, so that nothing shifts. */
export function FindingBadge(): ReactElement | null {
  const { t } = useLocale();
  const isFinding = useIsFinding();
  const [isSlow] = useDebounce(isFinding, SLOW_FIX);
  useAnnouncement(isFinding && isSlow && t('location.locating'));
  if (!isFinding || !isSlow) return null;

  return (
    <View role="status" style={[commonStyles.row, styles.badge]}>
      <ActivityIndicator aria-hidden color={colors.ground} />
      <Text size="small" color="ground" bold>
        {t('location.locating')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    bottom: space.edge,
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.card,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});

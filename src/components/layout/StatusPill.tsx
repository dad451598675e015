import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spoken } from '@/components/ui/AccessibleGroup';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { colors, radius } from '@/constants/theme';
import { useToday } from '@/lib/hooks/useClock';
import { useLocale } from '@/lib/hooks/useLocale';
import type { SavedQuery } from '@/lib/hooks/useSavedQuery';
import type { Zone } from '@/lib/zone';

import { Pill } from './Pill';

interface Props {
  query: SavedQuery<{ fetchedAt: number }>;
  zone: Zone;
  onRefresh: () => unknown;
}

/** When the data was fetched, and whether Sabo is offline. A tap refreshes, as a pull does. */
export function StatusPill({
  query: { data, isOffline, isFetching },
  zone,
  onRefresh,
}: Props): ReactElement {
  const { t, format } = useLocale();
  const { textScale } = useLayout();
  const today = useToday(zone);

  const time = data && format.stamp(data.fetchedAt, zone, today);
  const offline = time ? t('status.offlineSince', { time }) : t('status.offline');
  const online = time ? t('status.updated', { time }) : t('common.loading');

  return (
    // With less room than this beside its neighbour, the pill moves to a line of its own.
    <View style={[styles.slot, isOffline && data && { flexBasis: 178 * textScale }]}>
      <Pill
        label={spoken(isOffline ? offline : online, t('status.refresh'))}
        aria-busy={isFetching}
        onPress={() => onRefresh()}
      >
        {isOffline && <Icon name="cloud-offline-outline" size={16} color="offline" />}
        {!isOffline && data && <View style={[styles.dot, !isFetching && styles.confirmed]} />}
        <Text size={isOffline ? 'caption' : 'small'} color={isOffline ? 'offline' : 'text'}>
          {isOffline ? offline : (time ?? online)}
        </Text>
        <View aria-hidden style={styles.action}>
          {isFetching ? (
            <ActivityIndicator color={colors.text} style={styles.spinner} />
          ) : (
            <Icon name="refresh-outline" size={16} />
          )}
        </View>
      </Pill>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
  dot: { width: 7, height: 7, borderRadius: radius.round, backgroundColor: colors.muted },
  confirmed: { backgroundColor: colors.up },
  action: { minWidth: 20, alignItems: 'center' },
  spinner: { transform: [{ scale: 0.75 }] },
});

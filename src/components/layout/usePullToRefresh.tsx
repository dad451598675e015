import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, type RefreshControlProps } from 'react-native';

import { colors } from '@/constants/theme';

/** A scroll view's `refreshControl`. It spins for a pull only, not for a refresh behind the scenes. */
export function usePullToRefresh(
  refresh: () => Promise<unknown>,
  offset: number = 0,
): ReactElement<RefreshControlProps> {
  const [isPulled, setPulled] = useState(false);

  // On iOS, a spinner that leaves the screen while it turns comes back stuck.
  useFocusEffect(useCallback(() => () => setPulled(false), []));

  function onRefresh(): void {
    setPulled(true);
    void refresh().finally(() => setPulled(false));
  }

  return (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={onRefresh}
      progressViewOffset={offset}
      tintColor={colors.text}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
      style={styles.overTheSky}
    />
  );
}

const styles = StyleSheet.create({
  overTheSky: { zIndex: 1 },
});

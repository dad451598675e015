import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NothingSavedForPlace } from '@/components/places/emptyScreens';
import { commonStyles } from '@/components/ui/commonStyles';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, size, space } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';
import { usePlaceRefresh } from '@/lib/hooks/usePlaceRefresh';
import type { PlaceQuery } from '@/lib/hooks/useSavedQuery';
import { TASHKENT, type Zone } from '@/lib/zone';

import { Pill } from './Pill';
import { StatusPill } from './StatusPill';
import { usePullToRefresh } from './usePullToRefresh';

interface Props {
  query: PlaceQuery<{ fetchedAt: number; zone: Zone }>;
  skeleton: ReactElement;
  children: ReactNode;
}

/** The frame of Weather and Air: cards that scroll under the place chip and the status pill. */
export function PlaceScreen({ query, skeleton, children }: Props): ReactElement {
  const { t, format } = useLocale();
  const { top } = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(size.touch + 2 * space.sm);
  const [scrolled] = useState(() => new Animated.Value(0));
  const refresh = usePlaceRefresh(query);
  const refreshControl = usePullToRefresh(refresh, top + barHeight);

  const name = format.placeName(query.place);
  const withoutData = query.isOffline ? <NothingSavedForPlace query={query} /> : skeleton;
  const opacity = scrolled.interpolate({
    inputRange: [0, size.touch],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });

  return (
    <View style={commonStyles.fill}>
      <View style={[styles.header, { paddingTop: top }]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backing, { opacity }]} />
        <View
          style={[commonStyles.spread, styles.bar]}
          onLayout={({ nativeEvent }) => setBarHeight((last) => nativeEvent.layout.height || last)}
        >
          <Pill label={t('places.change', { name })} onPress={() => router.navigate('/locations')}>
            <Icon name="location" size={16} />
            <Text bold>{name}</Text>
            <Icon name="chevron-down" size={16} />
          </Pill>
          <StatusPill query={query} zone={query.data?.zone ?? TASHKENT} onRefresh={refresh} />
        </View>
      </View>
      <ScrollView
        refreshControl={refreshControl}
        onScroll={({ nativeEvent }) => scrolled.setValue(nativeEvent.contentOffset.y)}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingTop: top + barHeight }]}
      >
        {query.data ? children : withoutData}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 2 },
  backing: { backgroundColor: colors.ground },
  bar: { paddingHorizontal: space.edge, paddingVertical: space.sm },
  content: { gap: space.gap, paddingBottom: space.gap },
});

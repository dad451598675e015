import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NothingSavedForPlace } from '@/components/places/emptyScreens';
import { frames } from '@/components/ui/frames';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, size, space } from '@/constants/theme';
import type { PlaceFeed } from '@/lib/hooks/useFeed';
import { usePlaceRefresh } from '@/lib/hooks/usePlaceRefresh';
import { useWords } from '@/lib/hooks/useWords';
import { TASHKENT, type Zone } from '@/lib/zone';

import { Pill } from './Pill';
import { StatusPill } from './StatusPill';
import { usePullToRefresh } from './usePullToRefresh';

interface Props {
  feed: PlaceFeed<{ fetchedAt: number; zone: Zone }>;
  skeleton: ReactElement;
  children: ReactNode;
}

/** The frame of Weather and Air: cards that scroll under the place chip and the status pill. */
export function PlaceScreen({ feed, skeleton, children }: Props): ReactElement {
  const { t, format } = useWords();
  const { top } = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(size.touch + 2 * space.sm);
  const [scrolled] = useState(() => new Animated.Value(0));
  const refresh = usePlaceRefresh(feed);
  const refreshControl = usePullToRefresh(refresh, top + barHeight);

  const name = format.placeName(feed.place);
  const withoutData = feed.isOffline ? <NothingSavedForPlace feed={feed} /> : skeleton;
  const opacity = scrolled.interpolate({
    inputRange: [0, size.touch],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });

  return (
    <View style={frames.fill}>
      <View style={[styles.header, { paddingTop: top }]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backing, { opacity }]} />
        <View
          style={[frames.spread, styles.bar]}
          onLayout={({ nativeEvent }) => setBarHeight((last) => nativeEvent.layout.height || last)}
        >
          <Pill label={t('places.change', { name })} onPress={() => router.navigate('/locations')}>
            <Icon name="location" size={16} />
            <Text bold>{name}</Text>
            <Icon name="chevron-down" size={16} />
          </Pill>
          <StatusPill feed={feed} zone={feed.data?.zone ?? TASHKENT} onRefresh={refresh} />
        </View>
      </View>
      <ScrollView
        refreshControl={refreshControl}
        onScroll={({ nativeEvent }) => scrolled.setValue(nativeEvent.contentOffset.y)}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingTop: top + barHeight }]}
      >
        {feed.data ? children : withoutData}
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

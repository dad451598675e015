import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NothingSaved } from '@/components/layout/dataStates';
import { Pill } from '@/components/layout/Pill';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { StatusPill } from '@/components/layout/StatusPill';
import { usePullToRefresh } from '@/components/layout/usePullToRefresh';
import { FindingBadge } from '@/components/location/FindingBadge';
import { LastLocationNotice } from '@/components/location/locationNotices';
import { Scene } from '@/components/scene/Scene';
import { commonStyles } from '@/components/ui/commonStyles';
import { Icon } from '@/components/ui/Icon';
import { HAS_NATIVE_DRIVER } from '@/components/ui/nativeDriver';
import { Text } from '@/components/ui/Text';
import { colors, size, space } from '@/constants/theme';
import { usePlaceIdentity } from '@/lib/hooks/useActivePlace';
import { useLocale } from '@/lib/hooks/useLocale';
import { usePlaceRefresh } from '@/lib/hooks/usePlaceRefresh';
import type { PlaceQuery } from '@/lib/hooks/useSavedQuery';
import { skylineOf } from '@/lib/places/skyline';
import { NEUTRAL_SKY } from '@/lib/weather/sky';
import { TASHKENT, type Zone } from '@/lib/zone';

interface Props {
  query: PlaceQuery<{ fetchedAt: number; zone: Zone }>;
  skeleton: ReactElement;
  children: ReactNode;
}

/** The frame of Weather and Air: cards that scroll under the place chip and the status pill. */
export function PlaceScreen({ query, skeleton, children }: Props): ReactElement {
  const { t, format } = useLocale();
  const { top } = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(size.touch + 2 * space.xs);
  const [scrolled] = useState(() => new Animated.Value(0));
  const identity = usePlaceIdentity();
  const refresh = usePlaceRefresh(query);
  // iOS adds the offset to the length of the pull, so there the spinner stays between the pills.
  const refreshControl = usePullToRefresh(refresh, top + (Platform.OS === 'ios' ? 0 : barHeight));

  const name = format.placeName(query.place);
  const withoutData = query.isOffline ? <NothingSavedHere query={query} /> : skeleton;
  const opacity = scrolled.interpolate({
    inputRange: [0, size.touch],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  const onScroll = Animated.event([{ nativeEvent: { contentOffset: { y: scrolled } } }], {
    useNativeDriver: HAS_NATIVE_DRIVER,
  });

  return (
    <View style={commonStyles.fill}>
      <View style={[styles.header, { paddingTop: top }]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backing, { opacity }]} />
        <View
          style={[commonStyles.spread, styles.bar]}
          onLayout={({ nativeEvent: { layout } }) =>
            layout.height > 0 && setBarHeight(layout.height)
          }
        >
          <Pill label={t('places.change', { name })} onPress={() => router.navigate('/locations')}>
            <Icon name="location" size={16} />
            <Text bold>{name}</Text>
            <Icon name="chevron-down" size={16} />
          </Pill>
          <StatusPill query={query} zone={query.data?.zone ?? TASHKENT} onRefresh={refresh} />
        </View>
      </View>
      <ScrollScreen
        subject={identity}
        paddingTop={top + barHeight}
        paddingBottom={space.gap}
        refreshControl={refreshControl}
        onScroll={onScroll}
      >
        {query.data ? children : withoutData}
      </ScrollScreen>
      <FindingBadge />
    </View>
  );
}

function NothingSavedHere({ query }: { query: PlaceQuery<unknown> }): ReactElement {
  return (
    <>
      <Scene sky={NEUTRAL_SKY} skyline={skylineOf(query.place)} />
      <NothingSaved query={query} />
      <View style={commonStyles.stack}>
        <LastLocationNotice />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 2 },
  backing: { backgroundColor: colors.ground },
  bar: { paddingHorizontal: space.edge, paddingVertical: space.xs },
});

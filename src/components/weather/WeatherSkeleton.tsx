import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Scene } from '@/components/scene/Scene';
import { commonStyles } from '@/components/ui/commonStyles';
import { Grid } from '@/components/ui/Grid';
import { SkeletonBlock, SkeletonCards } from '@/components/ui/Skeleton';
import { space } from '@/constants/theme';
import { skylineOf } from '@/lib/places/skyline';
import type { Place } from '@/lib/places/types';
import { NEUTRAL_SKY } from '@/lib/weather/sky';

/** The hours, last year and the days. */
const CARD_HEIGHTS = [186, 54, 818];

export function WeatherSkeleton({ place }: { place: Place }): ReactElement {
  return (
    <>
      <Scene sky={NEUTRAL_SKY} skyline={skylineOf(place)}>
        <View style={styles.hero}>
          <SkeletonBlock width={132} height={80} />
          <SkeletonBlock width={104} height={22} />
          <SkeletonBlock width={148} height={14} />
        </View>
      </Scene>
      <View style={commonStyles.stack}>
        <Grid columns={3}>
          {[0, 1, 2].map((chip) => (
            <SkeletonBlock key={chip} width="100%" height={50} />
          ))}
        </Grid>
      </View>
      <SkeletonCards heights={CARD_HEIGHTS} />
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.edge },
});

import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadeIn } from '@/components/ui/motion';
import { useLayout } from '@/components/ui/useLayout';
import { skies } from '@/constants/skies';
import { space } from '@/constants/theme';
import type { Skyline } from '@/lib/places/skyline';
import type { Sky } from '@/lib/weather/sky';

import { Picture } from './Picture';
import { GROUND, HEIGHT, WIDTH } from './shapes';

interface Props {
  sky: Sky;
  skyline?: Skyline;
  hasSun?: boolean;
  /** White text, which stands in the sky. */
  children?: ReactNode;
}

// Below this line of the drawing, the sky is too light for white text.
const TEXT_FLOOR = 250;

// These reach above that line at the sides: text keeps between them or, if enlarged, above them.
const TALL: Skyline[] = ['tashkent', 'mountains'];
const TALL_SIDES = { width: 58, top: 188 };

/** The sky reaches up behind the header, and the ground down behind whatever follows. */
export function Scene({
  sky,
  skyline = 'samarkand',
  hasSun = true,
  children,
}: Props): ReactElement {
  const { width, isCramped } = useLayout();
  const zoom = width / WIDTH;
  const palette = skies[sky];
  // Only a change of sky fades: a new screen appears whole.
  const [firstSky, setFirstSky] = useState<Sky | null>(sky);
  if (firstSky && firstSky !== sky) setFirstSky(null);
  const isTall = TALL.includes(skyline);
  const floor = isTall && isCramped ? TALL_SIDES.top : TEXT_FLOOR;
  const paddingHorizontal = isTall && !isCramped ? TALL_SIDES.width * zoom : space.edge;
  const bottom = Math.round((GROUND - HEIGHT) * zoom) - space.card;

  return (
    <View style={{ paddingBottom: Math.round((GROUND - floor) * zoom) - space.card }}>
      <FadeIn
        trigger={!firstSky && sky}
        testID="sky"
        aria-hidden
        style={[styles.backdrop, { bottom }]}
      >
        <View style={[styles.zenith, { backgroundColor: palette.sky[0] }]} />
        {/* Enlarged text would run into the sun and the clouds. */}
        <Picture
          palette={palette}
          width={width}
          skyline={skyline}
          hasSun={hasSun}
          isSkyBare={isCramped}
        />
      </FadeIn>
      <View style={[styles.content, { paddingHorizontal }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Far enough up to fill a pull to refresh as well.
  backdrop: { position: 'absolute', top: -700, left: 0, right: 0 },
  zenith: { flex: 1, marginBottom: -1 },
  content: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: 144,
  },
});

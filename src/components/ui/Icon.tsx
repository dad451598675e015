import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, type ColorName } from '@/constants/theme';
import { fonts } from '@/constants/typography';
import glyphs from '@assets/fonts/icons.json';

/** To add one, name it in `scripts/build-fonts.mts` and run that script. */
export type IconName = keyof typeof glyphs | 'wind';

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

// Ionicons has no wind.
const WIND = 'M2 8h10a3 3 0 1 0-2.8-4M2 12.5h17a3 3 0 1 0-2.8-4M2 17h11a2.8 2.8 0 1 1-2.6 3.8';

/** Decoration only: the control or text beside it carries the spoken name. */
export function Icon({ name, size = 18, color = 'text' }: Props): ReactElement {
  if (name === 'wind') {
    return (
      <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
        <Path d={WIND} fill="none" stroke={colors[color]} strokeWidth={1.8} strokeLinecap="round" />
      </Svg>
    );
  }
  const look = { fontSize: size, lineHeight: size, width: size, color: colors[color] };
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={[styles.glyph, look]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: fonts.icons, includeFontPadding: false },
});

import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { colors, type ColorName } from '@/constants/theme';
import { fonts } from '@/constants/typography';
import glyphs from '@assets/fonts/icons.json';

import { useLayout } from './useLayout';

/** To add one, name it in `scripts/build-fonts.mts` and run that script. */
export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control or text beside it carries the spoken name. */
export function Icon({ name, size = 18, color = 'text' }: Props): ReactElement {
  const side = size * useLayout().iconScale;
  const look = { fontSize: side, lineHeight: side, width: side, color: colors[color] };
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={[fontOf(name), look]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

/** An icon inside a line of text, in that text's size and colour. */
export function InlineIcon({ name }: { name: IconName }): ReactElement {
  return (
    <Text aria-hidden style={fontOf(name)}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

function fontOf(name: IconName): TextStyle {
  return name.startsWith('weather-') ? styles.weather : styles.ionicons;
}

const styles = StyleSheet.create({
  ionicons: { fontFamily: fonts.icons, includeFontPadding: false },
  weather: { fontFamily: fonts.weatherIcons, includeFontPadding: false },
});

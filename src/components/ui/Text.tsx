import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { colors, type ColorName } from '@/constants/theme';
import { fonts, typeScale, type TypeSize } from '@/constants/typography';

import { useLayout } from './useLayout';

interface Props extends TextProps {
  size?: TypeSize;
  color?: ColorName;
  bold?: boolean;
  centered?: boolean;
  /** Digits of one width, for columns. */
  tabular?: boolean;
  /** Limits growth under large-text settings, in a slot that cannot grow. */
  maxScale?: number;
}

export function Text({
  size = 'body',
  color = 'text',
  bold,
  centered,
  tabular,
  maxScale,
  style,
  ...rest
}: Props): ReactElement {
  const type = typeScale[size];
  const scale = Math.min(useLayout().textScale, maxScale ?? type.maxScale);
  return (
    <NativeText
      // Scaled here: Android's `maxFontSizeMultiplier` caps the size but not the line's height.
      allowFontScaling={false}
      style={[
        sizes[size],
        scale > 1 && { fontSize: type.size * scale, lineHeight: type.line * scale },
        inks[color],
        bold ? styles.bold : styles.regular,
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
      {...rest}
    />
  );
}

function stylePerToken<T>(
  tokens: Record<string, T>,
  styleOf: (token: T) => TextStyle,
): Record<string, TextStyle> {
  return StyleSheet.create(
    Object.fromEntries(Object.entries(tokens).map(([name, token]) => [name, styleOf(token)])),
  );
}

const inks = stylePerToken(colors, (color) => ({ color }));

const sizes = stylePerToken(typeScale, ({ size, line }) => ({
  fontSize: size,
  lineHeight: line,
  flexShrink: 1,
  minWidth: 0,
}));

const styles = StyleSheet.create({
  regular: { fontFamily: fonts.regular },
  bold: { fontFamily: fonts.bold },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

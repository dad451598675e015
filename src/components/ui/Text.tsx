import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { colors, type ColorName } from '@/constants/theme';
import { browserTextScale, fonts, typeScale, type TypeSize } from '@/constants/typography';

interface Props extends TextProps {
  size?: TypeSize;
  color?: ColorName;
  bold?: boolean;
  centered?: boolean;
  /** Digits of one width, for columns. */
  tabular?: boolean;
}

export function Text({
  size = 'body',
  color = 'text',
  bold,
  centered,
  tabular,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={typeScale[size].maxScale}
      style={[
        sizes[size],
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

const sizes = stylePerToken(typeScale, ({ size, line, maxScale }) => {
  const scale = Math.min(browserTextScale, maxScale);
  return { fontSize: size * scale, lineHeight: line * scale, flexShrink: 1, minWidth: 0 };
});

const styles = StyleSheet.create({
  regular: { fontFamily: fonts.regular },
  bold: { fontFamily: fonts.bold },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

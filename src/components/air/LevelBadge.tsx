import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radius, space, type Swatch } from '@/constants/theme';

export function painted({ fill, outline }: Swatch): ViewStyle {
  return { backgroundColor: fill, borderColor: outline, borderWidth: 1 };
}

export function LevelBadge({
  swatch,
  large,
  children,
}: {
  swatch: Swatch;
  large?: boolean;
  children: string;
}): ReactElement {
  return (
    <View style={[large ? styles.large : styles.small, painted(swatch)]}>
      <Text size={large ? 'body' : 'small'} bold color={swatch.ink}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  small: {
    flexShrink: 1,
    paddingHorizontal: space.gap,
    paddingVertical: space.xxs,
    borderRadius: radius.card,
  },
  large: {
    maxWidth: '100%',
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
  },
});

import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';

type Props = ComponentProps<typeof Touchable> & { children: ReactNode };

/** A glass button that reads on any sky. It is drawn smaller than it is to the touch. */
export function Pill({ children, ...control }: Props): ReactElement {
  return (
    <Touchable {...control} style={styles.target}>
      <View style={styles.glass}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  glass: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + space.xxs,
    minHeight: 40,
    paddingHorizontal: space.edge,
    paddingVertical: space.xxs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.glassEdge,
    backgroundColor: colors.glass,
  },
});

import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

/** Tiles of equal width. Those left over in the last row share it. */
export function Grid({
  columns,
  children,
}: {
  columns: number;
  children: ReactNode;
}): ReactElement {
  const share = { flexBasis: `${100 / (columns + 1)}%` } as const;
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={[styles.cell, share]}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1 },
});

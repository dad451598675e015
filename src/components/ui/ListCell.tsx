import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

interface Props extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a card, for lists that draw their rows one by one. */
export function ListCell({ isFirst, isLast, style, ...rest }: Props): ReactElement {
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  cell: {
    marginHorizontal: space.edge,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});

import { StyleSheet } from 'react-native';

import { colors, radius, size, space } from '@/constants/theme';

/** The layouts and surfaces that recur across the screens. */
export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  /** Cards, one under another. */
  stack: { gap: space.gap, paddingHorizontal: space.edge },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  /** Two ends of a line, which stack when they do not fit. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    rowGap: space.xxs,
  },
  card: {
    borderRadius: radius.card,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    color: colors.text,
    // The border of the field around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  listRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.edge,
    minHeight: size.row,
    paddingHorizontal: space.card,
    paddingVertical: space.gap,
  },
  /** A line above a row, inset from the card's edges. */
  divider: { height: 1, marginHorizontal: space.card, backgroundColor: colors.hairline },
  /** A line across a card's content, above this block. */
  ruled: { paddingTop: space.gap, borderTopWidth: 1, borderTopColor: colors.hairline },
});

import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { commonStyles } from '@/components/ui/commonStyles';
import { Icon } from '@/components/ui/Icon';
import { colors, size, space } from '@/constants/theme';
import { useAfterPaint } from '@/lib/hooks/useAfterPaint';
import type { Favourite } from '@/lib/places/types';

export interface ListProps {
  /** Scrolls with the rows. */
  header: ReactElement;
  favourites: Favourite[];
  renderRow: (favourite: Favourite) => ReactElement;
}

const ROWS_IN_FIRST_FRAME = 9;

export const Grip = memo(function Grip({ testID }: { testID?: string }): ReactElement {
  return (
    <View testID={testID} style={listStyles.grip}>
      <Icon name="reorder-two-outline" size={20} color="muted" />
    </View>
  );
});

/** The favourites as `GestureList` draws them, but with nothing to load first. */
export function StillList({
  header,
  favourites,
  renderRow,
  onScroll,
}: ListProps & { onScroll: (offset: number) => void }): ReactElement {
  const drawn = useAfterPaint() ? favourites : favourites.slice(0, ROWS_IN_FIRST_FRAME);
  return (
    <ScrollView
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      scrollEventThrottle={50}
      contentContainerStyle={listStyles.content}
    >
      {header}
      <View style={favourites.length > 0 && commonStyles.card}>
        {drawn.map((favourite) => (
          <View key={favourite.id} style={listStyles.row}>
            <Grip />
            {renderRow(favourite)}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

export const listStyles = StyleSheet.create({
  content: { paddingHorizontal: space.edge },
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.card,
  },
  grip: { width: size.touch, alignItems: 'center', justifyContent: 'center' },
  /** As tall as the rows, until the sheet has no more room. */
  fitted: { flexShrink: 1 },
});

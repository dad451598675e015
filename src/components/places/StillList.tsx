import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { frames } from '@/components/ui/frames';
import { Icon } from '@/components/ui/Icon';
import { colors, size, space } from '@/constants/theme';
import type { Favourite } from '@/lib/places/types';

export interface FavouriteListProps {
  /** Scrolls with the rows. */
  header: ReactElement;
  favourites: Favourite[];
  renderRow: (favourite: Favourite) => ReactElement;
}

export function Grip({ testID }: { testID?: string }): ReactElement {
  return (
    <View testID={testID} style={listStyles.grip}>
      <Icon name="reorder-two-outline" size={20} color="muted" />
    </View>
  );
}

/** The favourites as `GestureList` draws them, but with nothing to load first. */
export function StillList({ header, favourites, renderRow }: FavouriteListProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={listStyles.content}>
      {header}
      <View style={favourites.length > 0 && frames.card}>
        {favourites.map((favourite) => (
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
});

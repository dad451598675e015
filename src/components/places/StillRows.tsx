import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { colors, size } from '@/constants/theme';
import type { Favourite } from '@/lib/places/types';

export interface RowsProps {
  favourites: Favourite[];
  renderRow: (favourite: Favourite) => ReactElement;
}

export function Grip({ testID }: { testID?: string }): ReactElement {
  return (
    <View testID={testID} style={rowStyles.grip}>
      <Icon name="reorder-two-outline" size={20} color="muted" />
    </View>
  );
}

/** The favourites as `GestureRows` draws them, but with nothing to load first. */
export function StillRows({ favourites, renderRow }: RowsProps): ReactElement[] {
  return favourites.map((favourite) => (
    <View key={favourite.id} style={rowStyles.row}>
      <Grip />
      {renderRow(favourite)}
    </View>
  ));
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.card,
  },
  grip: { width: size.touch, alignItems: 'center', justifyContent: 'center' },
});

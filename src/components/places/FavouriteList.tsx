import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import DragList, { type DragListRenderItemInfo } from 'react-native-draglist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/Icon';
import { ListCell } from '@/components/ui/ListCell';
import { colors, size } from '@/constants/theme';
import type { Favourite } from '@/lib/places/types';

import { reorder } from './reorder';

interface Props {
  /** Scrolls with the rows. */
  header: ReactElement;
  favourites: Favourite[];
  renderRow: (favourite: Favourite) => ReactElement;
}

/** Dragging a row's grip reorders the list. */
export function FavouriteList({ header, favourites, renderRow }: Props): ReactElement {
  const renderItem = ({
    item,
    index,
    isActive,
    onDragStart,
    onDragEnd,
  }: DragListRenderItemInfo<Favourite>): ReactElement => (
    <ListCell
      isFirst={index === 0}
      isLast={index === favourites.length - 1}
      style={[styles.row, isActive && styles.lifted]}
    >
      {/* Screen readers and keyboards have the Edit buttons. */}
      <View
        aria-hidden
        testID="grip"
        onStartShouldSetResponder={() => true}
        onResponderGrant={() => {
          onDragStart();
          // Keeps Android's scroll view from taking the touch.
          return true;
        }}
        onResponderRelease={onDragEnd}
        onTouchCancel={onDragEnd}
        style={styles.grip}
      >
        <Icon name="reorder-two-outline" size={20} color="muted" />
      </View>
      {renderRow(item)}
    </ListCell>
  );

  return (
    <GestureHandlerRootView style={styles.fitted}>
      <DragList
        data={favourites}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        onReordered={(from, to) => favourites[from] && reorder(favourites[from].id, to)}
        ListHeaderComponent={header}
        containerStyle={styles.fitted}
        contentContainerStyle={styles.content}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  /** As tall as the rows, until the sheet has no more room. */
  fitted: { flexShrink: 1 },
  // A row dragged past the end must not lengthen the list.
  content: { overflow: 'hidden' },
  row: { flexDirection: 'row', overflow: 'hidden' },
  lifted: { backgroundColor: colors.raised },
  grip: { width: size.touch, alignItems: 'center', justifyContent: 'center' },
});

import {
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { Pressable, StyleSheet, View, type ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/ui/Icon';
import { colors } from '@/constants/theme';
import type { Favourite } from '@/lib/places/types';
import { deleteFavourite } from '@/lib/stores/places';

import { reorder } from './reorder';
import { Grip, rowStyles, type RowsProps } from './StillRows';

export interface GestureRowsProps extends RowsProps {
  /** Scrolled when a row is dragged to its edge. */
  scrollView: RefObject<ScrollView | null>;
}

/** Hidden from screen readers and keyboards, which have the Edit buttons. */
function DeleteAction({ id }: { id: string }): ReactElement {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="swipe-delete"
      onPress={() => deleteFavourite(id)}
      style={({ pressed }) => [styles.delete, pressed && styles.pressed]}
    >
      <Icon name="trash-outline" size={22} color="white" />
    </Pressable>
  );
}

function SwipeRow({ id, children }: { id: string; children: ReactNode }): ReactElement {
  const [isSwiped, setSwiped] = useState(false);
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={() => <DeleteAction id={id} />}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
    >
      <View style={rowStyles.row}>
        <Sortable.Handle style={styles.handle}>
          <Grip testID="grip" />
        </Sortable.Handle>
        {children}
        {/* A browser would otherwise take the end of a swipe for a click on the row. */}
        {isSwiped && <View style={StyleSheet.absoluteFill} />}
      </View>
    </Swipeable>
  );
}

/** Drag a grip to reorder; swipe a row left to delete. */
export function GestureRows({ favourites, renderRow, scrollView }: GestureRowsProps): ReactElement {
  const scroller = useAnimatedRef<ScrollView>();
  useLayoutEffect(() => {
    scroller(scrollView.current);
  }, [scroller, scrollView]);

  const renderItem = ({ item }: { item: Favourite }): ReactElement => (
    <SwipeRow id={item.id}>{renderRow(item)}</SwipeRow>
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <Sortable.Grid
        data={favourites}
        renderItem={renderItem}
        onDragEnd={({ key, fromIndex, toIndex }) => fromIndex !== toIndex && reorder(key, toIndex)}
        scrollableRef={scroller}
        customHandle
        dragActivationDelay={0}
        overDrag="vertical"
        activeItemScale={1}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // Without a style of its own, the root would take all the height there is.
  root: { flexGrow: 0 },
  handle: { flexDirection: 'row' },
  delete: {
    width: 80,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
  pressed: { opacity: 0.6 },
});

import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { frames } from '@/components/ui/frames';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/constants/theme';
import type { Favourite } from '@/lib/places/types';
import { deleteFavourite } from '@/lib/stores/places';

import { reorder } from './reorder';
import { Grip, listStyles, type FavouriteListProps } from './StillList';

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

/** Drag a grip to reorder; swipe a row left to delete. */
export default function GestureList({
  header,
  favourites,
  renderRow,
}: FavouriteListProps): ReactElement {
  const scroller = useAnimatedRef<Animated.ScrollView>();

  const renderItem = ({ item }: { item: Favourite }): ReactElement => (
    <Swipeable overshootRight={false} renderRightActions={() => <DeleteAction id={item.id} />}>
      <View style={listStyles.row}>
        <Sortable.Handle style={styles.handle}>
          <Grip testID="grip" />
        </Sortable.Handle>
        {renderRow(item)}
      </View>
    </Swipeable>
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <Animated.ScrollView ref={scroller} contentContainerStyle={listStyles.content}>
        {header}
        <View style={frames.card}>
          <Sortable.Grid
            data={favourites}
            renderItem={renderItem}
            onDragEnd={({ key, fromIndex, toIndex }) =>
              fromIndex !== toIndex && reorder(key, toIndex)
            }
            scrollableRef={scroller}
            customHandle
            dragActivationDelay={0}
            overDrag="vertical"
            activeItemScale={1}
            enableActiveItemSnap={false}
            itemEntering={null}
            itemExiting={null}
          />
        </View>
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flexShrink: 1 },
  handle: { flexDirection: 'row' },
  delete: {
    width: 80,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
  pressed: { opacity: 0.6 },
});

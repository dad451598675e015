import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode, type RefObject } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { commonStyles } from '@/components/ui/commonStyles';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/constants/theme';
import { useFrameLate } from '@/lib/hooks/useAfterPaint';
import type { Favourite } from '@/lib/places/types';
import { deleteFavourite } from '@/lib/stores/favourites';

import { reorder } from './reorder';
import { Grip, listStyles, type ListProps } from './StillList';

interface Props extends ListProps {
  /** How far the list that this one replaces was scrolled. */
  startAt: RefObject<number>;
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
  return (
    <Swipeable overshootRight={false} renderRightActions={() => <DeleteAction id={id} />}>
      <View style={listStyles.row}>
        <Sortable.Handle style={styles.handle}>
          <Grip testID="grip" />
        </Sortable.Handle>
        {children}
      </View>
    </Swipeable>
  );
}

/** Drag a grip to reorder; swipe a row left to delete. */
export function GestureList({ header, favourites, renderRow, startAt }: Props): ReactElement {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const isInFront = useFrameLate(useIsFocused());
  useEffect(() => {
    scroller.current?.scrollTo({ y: startAt.current, animated: false });
  }, [scroller, startAt]);

  const renderItem = ({ item }: { item: Favourite }): ReactElement => (
    <SwipeRow id={item.id}>{renderRow(item)}</SwipeRow>
  );

  return (
    // Around the scroll view, which on Android would otherwise steal a drag.
    <GestureHandlerRootView style={listStyles.fitted}>
      <Animated.ScrollView ref={scroller} contentContainerStyle={listStyles.content}>
        {header}
        <View style={commonStyles.card}>
          <Sortable.Grid
            data={favourites}
            renderItem={renderItem}
            onDragEnd={({ key, fromIndex, toIndex }) =>
              fromIndex !== toIndex && reorder(key, toIndex)
            }
            scrollableRef={scroller}
            // It runs at every frame, which would slow the typing in a screen above.
            autoScrollEnabled={isInFront}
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
  handle: { flexDirection: 'row' },
  delete: {
    width: 80,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
  pressed: { opacity: 0.6 },
});

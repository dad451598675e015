import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/Icon';
import { easeTo } from '@/components/ui/motion';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';

const BIN_WIDTH = 96;
const SWIPE_STARTS_AT = 12;

interface Props {
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onDelete: () => void;
  children: ReactNode;
}

/** A swipe draws the bin over the row's end. The row itself stays, so its name stays in view. */
export function SwipeToDelete({ isOpen, onOpenChange, onDelete, children }: Props): ReactElement {
  const [hidden] = useState(() => new Animated.Value(BIN_WIDTH));
  const [finger, setFinger] = useState<'unseen' | 'down' | 'lifted'>('unseen');
  const hiddenAtRest = isOpen ? 0 : BIN_WIDTH;

  useEffect(() => {
    if (finger === 'lifted') easeTo(hidden, hiddenAtRest).start();
  }, [finger, hidden, hiddenAtRest]);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_STARTS_AT, SWIPE_STARTS_AT])
    .failOffsetY([-SWIPE_STARTS_AT, SWIPE_STARTS_AT])
    .onStart(() => setFinger('down'))
    .onUpdate(({ translationX }) => hidden.setValue(Math.max(0, hiddenAtRest + translationX)))
    .onEnd(({ translationX }) => {
      setFinger('lifted');
      onOpenChange(translationX < 0);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.row}>
        {children}
        {finger !== 'unseen' && (
          // Screen readers and keyboards have the Edit buttons.
          <Animated.View
            aria-hidden
            style={[styles.drawer, { transform: [{ translateX: hidden }] }]}
          >
            <Touchable
              label=""
              tabIndex={-1}
              testID="swipe-delete"
              disabled={!isOpen}
              onPress={onDelete}
              style={styles.bin}
            >
              <Icon name="trash-outline" size={22} color="white" />
            </Touchable>
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  drawer: { position: 'absolute', top: 0, right: 0, bottom: 0, width: BIN_WIDTH },
  bin: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.danger },
});

import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, PanResponder, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStyles } from '@/components/ui/commonStyles';
import { useEntrance } from '@/components/ui/motion';
import { colors, radius, size, space } from '@/constants/theme';
import { afterPaint } from '@/lib/hooks/useAfterPaint';

import { ClosableTitle, useClose } from './ClosableTitle';

const PULL_TO_CLOSE = 80;

// Less than half a row, so that no row slides out from under an early tap.
const RISE = 20;

interface Props {
  title: string;
  /** Hides the sheet at once, and takes it apart only after the screen beneath is drawn. */
  isDone?: boolean;
  children: ReactNode;
}

/** A panel over the dimmed screen, as tall as its content. Pulling its title down closes it. */
export function Sheet({ title, isDone = false, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const close = useClose();
  const rise = useEntrance(220).interpolate({ inputRange: [0, 1], outputRange: [RISE, 0] });
  const [pull] = useState(() => new Animated.Value(0));
  const [{ panHandlers }] = useState(() =>
    PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_, { dy }) => pull.setValue(Math.max(0, dy)),
      onPanResponderRelease: (_, { dy }) => (dy > PULL_TO_CLOSE ? close() : pull.setValue(0)),
      onPanResponderTerminate: () => pull.setValue(0),
    }),
  );
  useEffect(() => (isDone ? afterPaint(close) : undefined), [isDone, close]);

  const placement = {
    paddingBottom: insets.bottom,
    transform: [{ translateY: Animated.add(rise, pull) }],
  };

  return (
    <View
      aria-hidden={isDone}
      style={[
        styles.scrim,
        isDone && [styles.hidden, commonStyles.asleep],
        { paddingTop: insets.top + size.touch },
      ]}
    >
      {/* Screen readers and keyboards have the close button. */}
      <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={close}
        style={[commonStyles.column, styles.panel, placement]}
      >
        <View {...panHandlers} style={styles.top}>
          <View style={styles.grabber} />
          <ClosableTitle>{title}</ClosableTitle>
        </View>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.scrim },
  hidden: { opacity: 0 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.ground,
    boxShadow: `0 -1px 0 ${colors.glassEdge}`,
  },
  top: { paddingHorizontal: space.edge, paddingVertical: space.sm },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: radius.round,
    backgroundColor: colors.glassEdge,
  },
});

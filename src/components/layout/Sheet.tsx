import type { ReactElement, ReactNode } from 'react';
import { Animated, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStyles } from '@/components/ui/commonStyles';
import { ignoreSecondTap } from '@/components/ui/doubleTap';
import { colors, radius, space } from '@/constants/theme';

import { ClosableTitle, useClose } from './ClosableTitle';
import { useBottomInset } from './useBottomInset';
import { useSheetMotion } from './useSheetMotion';

/** A panel over the dimmed screen, as tall as its content. Pulling its title down closes it. */
export function Sheet({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const { height } = useWindowDimensions();
  const close = useClose();
  const { shown, pulled, panHandlers } = useSheetMotion();
  const slide = shown.interpolate({ inputRange: [0, 1], outputRange: [height, 0] });
  const placement = {
    paddingBottom,
    transform: [{ translateY: Animated.add(slide, pulled) }],
  };

  return (
    <View style={[styles.screen, { paddingTop: top + space.xl }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: shown }]}>
        {/* Screen readers and keyboards have the close button. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={ignoreSecondTap(close)}
          style={commonStyles.fill}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={close}
        testID="sheet"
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
  screen: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.ground,
    borderTopWidth: 1,
    borderColor: colors.glassEdge,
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

import { createContext, use, useRef, type ReactElement, type ReactNode } from 'react';
import { Animated, View, type ScrollViewProps, type ViewProps } from 'react-native';

import { useScrollReset } from '@/components/ui/useScrollReset';
import { space } from '@/constants/theme';

const RevealContext = createContext<(view: View) => void>(() => undefined);

interface Props extends Pick<ScrollViewProps, 'refreshControl' | 'onScroll'> {
  /** The room to leave for what lies over the top and the bottom of the screen. */
  paddingTop: number;
  paddingBottom: number;
  /** A new one starts from the top. */
  subject?: string;
  children: ReactNode;
}

/** A scroll view from the very top of the window, in which `ScrollIntoView` works. */
export function ScrollScreen({
  paddingTop,
  paddingBottom,
  subject,
  children,
  ...rest
}: Props): ReactElement {
  const scroller = useScrollReset(subject);
  const content = useRef<View>(null);
  const height = useRef(Infinity);

  function reveal(view: View): void {
    const { top, bottom } = view.getBoundingClientRect();
    const scrolled = -(content.current?.getBoundingClientRect().top ?? 0);
    // Its top matters more than its bottom.
    const distance = Math.min(bottom + paddingBottom - height.current, top - paddingTop);
    if (distance > 0) scroller.current?.scrollTo({ y: scrolled + distance });
  }

  return (
    <Animated.ScrollView
      ref={scroller}
      onLayout={({ nativeEvent }) => {
        height.current = nativeEvent.layout.height;
      }}
      scrollEventThrottle={16}
      showsVerticalScrollIndicator={false}
      {...rest}
    >
      <View ref={content} style={{ gap: space.gap, paddingTop, paddingBottom }}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </Animated.ScrollView>
  );
}

/** A view that scrolls itself into sight when it changes size, while `isEnabled`. */
export function ScrollIntoView({
  isEnabled,
  ...rest
}: ViewProps & { isEnabled: boolean }): ReactElement {
  const reveal = use(RevealContext);
  const view = useRef<View>(null);
  const height = useRef(0);
  return (
    <View
      ref={view}
      onLayout={({ nativeEvent: { layout } }) => {
        if (isEnabled && view.current && layout.height !== height.current) reveal(view.current);
        height.current = layout.height;
      }}
      {...rest}
    />
  );
}

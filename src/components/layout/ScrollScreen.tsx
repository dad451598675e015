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

/** A scroll view in which `ScrollIntoView` works. */
export function ScrollScreen({
  paddingTop,
  paddingBottom,
  subject,
  children,
  ...rest
}: Props): ReactElement {
  const scroller = useScrollReset(subject);
  const content = useRef<View>(null);
  function reveal(view: View): void {
    const frame = scroller.current?.getNativeScrollRef()?.getBoundingClientRect();
    if (!frame || !content.current) return;
    const { top, bottom } = view.getBoundingClientRect();
    const scrolled = frame.top - content.current.getBoundingClientRect().top;
    // Its top matters more than its bottom.
    const distance = Math.min(bottom + paddingBottom - frame.bottom, top - paddingTop - frame.top);
    if (distance > 0) scroller.current?.scrollTo({ y: scrolled + distance });
  }

  return (
    <Animated.ScrollView
      ref={scroller}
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

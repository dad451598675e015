import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** A ref for a scroll view that returns to its start when what it is about changes. */
export function useScrollReset(subject: string | undefined): RefObject<ScrollView | null> {
  const scroller = useRef<ScrollView>(null);
  const shown = useRef(subject);

  useLayoutEffect(() => {
    if (shown.current !== subject) scroller.current?.scrollTo({ x: 0, y: 0, animated: false });
    shown.current = subject;
  }, [subject]);

  return scroller;
}

import { useQuery } from '@tanstack/react-query';
import { startTransition, useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { useAfterPaint } from '@/lib/hooks/useAfterPaint';

import { listStyles, StillList, type ListProps } from './StillList';

const SETTLE_TIME = 300;

/** The gesture libraries are heavy, so a list that only answers taps serves until they load. */
export function FavouriteList(props: ListProps): ReactElement {
  const isPainted = useAfterPaint();
  const { data } = useQuery({
    queryKey: ['gestures'],
    queryFn: () => import('./GestureList'),
    staleTime: 'static',
    enabled: isPainted,
  });
  const loaded = useDeferredValue(isPainted ? data : undefined);

  // Replacing the list under a finger would lose the tap or stop the scroll.
  const [isInUse, setInUse] = useState(false);
  const [gestures, setGestures] = useState(loaded);
  if (loaded && !gestures && !isInUse) setGestures(loaded);

  const scrolledTo = useRef(0);
  const release = useDebouncedCallback(() => startTransition(() => setInUse(false)), SETTLE_TIME);

  function hold(): void {
    release.cancel();
    setInUse(true);
  }

  function onScroll(offset: number): void {
    scrolledTo.current = offset;
    hold();
    release();
  }

  if (gestures && props.favourites.length > 0)
    return <gestures.GestureList {...props} startAt={scrolledTo} />;
  return (
    <View
      style={listStyles.fitted}
      onTouchStart={hold}
      onPointerDown={hold}
      onTouchEnd={release}
      onTouchCancel={release}
      onPointerUp={release}
    >
      <StillList {...props} onScroll={onScroll} />
    </View>
  );
}

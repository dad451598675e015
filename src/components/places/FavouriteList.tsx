import { useQuery } from '@tanstack/react-query';
import { startTransition, useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { frames } from '@/components/ui/frames';
import { useAfterPaint } from '@/lib/hooks/useAfterPaint';

import type { GestureRowsProps } from './GestureRows';
import { StillRows } from './StillRows';

const ROWS_IN_FIRST_FRAME = 9;

/** The gesture libraries are heavy, so rows that only answer a tap stand in until they load. */
export function FavouriteList(props: GestureRowsProps): ReactElement {
  const isPainted = useAfterPaint();
  const { data } = useQuery({
    queryKey: ['gestures'],
    queryFn: () => import('./GestureRows'),
    staleTime: 'static',
    enabled: isPainted,
  });
  const loaded = useDeferredValue(isPainted ? data : undefined);

  // Replacing a row under a finger would lose the tap.
  const [isTouched, setTouched] = useState(false);
  const [gestures, setGestures] = useState(loaded);
  if (loaded && !gestures && !isTouched) setGestures(loaded);
  const touch = (): void => setTouched(true);
  const release = (): void => startTransition(() => setTouched(false));

  return (
    <View
      style={frames.card}
      {...(!gestures && { onTouchStart: touch, onPointerDown: touch })}
      {...(!gestures && { onTouchEnd: release, onTouchCancel: release, onPointerUp: release })}
    >
      {gestures ? (
        <gestures.GestureRows {...props} />
      ) : (
        <StillRows
          {...props}
          favourites={props.favourites.slice(0, isPainted ? undefined : ROWS_IN_FIRST_FRAME)}
        />
      )}
    </View>
  );
}

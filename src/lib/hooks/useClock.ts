import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { SECOND, type IsoDate } from '../calendar';
import { currentTime } from '../clock';
import { localDate, type Zone } from '../zone';

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, 10 * SECOND);
  // Timers sleep in the background.
  const stopWatchingFocus = focusManager.subscribe(onTick);
  return () => {
    clearInterval(timer);
    stopWatchingFocus();
  };
}

/**
 * Something that depends on the time. The component renders again only when it changes, so
 * `select` must give a primitive or an object that exists already.
 */
export function useClock<T>(select: (now: number) => T): T {
  return useSyncExternalStore(subscribe, () => select(currentTime()));
}

export function useToday(zone: Zone): IsoDate {
  return useClock((now) => localDate(now, zone));
}

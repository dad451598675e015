import { startTransition, useEffect, useState } from 'react';

/** Runs `act` once the next frame is painted, unless the returned function is called first. */
export function afterPaint(act: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // An animation frame's callback runs just before the paint, and a timer set in it just after.
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(act);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** The value as it was at the last painted frame; undefined before the first. */
export function useLastPainted<T>(value: T): T | undefined {
  const [painted, setPainted] = useState<T>();
  useEffect(() => afterPaint(() => startTransition(() => setPainted(() => value))), [value]);
  return painted;
}

/** The value at first, and then each change of it one frame late. */
export function useFrameLate<T>(value: T): T {
  return useLastPainted(value) ?? value;
}

/** False until a frame has been painted with `isShown` true. What can wait, waits for this. */
export function useAfterPaint(isShown: boolean = true): boolean {
  return useLastPainted(isShown) === true;
}

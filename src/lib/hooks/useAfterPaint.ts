import { startTransition, useEffect, useState } from 'react';

/** False until a frame has been painted with `isShown` true. What can wait, waits for this. */
export function useAfterPaint(isShown: boolean = true): boolean {
  const [isPainted, setPainted] = useState(false);

  useEffect(() => {
    if (!isShown) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    // An animation frame's callback runs just before the paint, and a timer set in it just after.
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setPainted(true)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [isShown]);

  return isPainted;
}

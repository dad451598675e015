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

/** False until a frame has been painted with `isShown` true. What can wait, waits for this. */
export function useAfterPaint(isShown: boolean = true): boolean {
  const [isPainted, setPainted] = useState(false);
  useEffect(
    () => (isShown ? afterPaint(() => startTransition(() => setPainted(true))) : undefined),
    [isShown],
  );
  return isPainted;
}

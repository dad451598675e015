import type { ReactNode } from 'react';

/** A phone keeps covered screens out of reach by itself: see the `.web` file. */
export function InertWhenCovered({ children }: { children: ReactNode }): ReactNode {
  return children;
}

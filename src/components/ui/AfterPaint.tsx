import type { ReactNode } from 'react';

import { useAfterPaint } from '@/lib/hooks/useAfterPaint';

/** For the lower part of a screen, which need not hold up its first frame. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  return useAfterPaint() ? children : null;
}

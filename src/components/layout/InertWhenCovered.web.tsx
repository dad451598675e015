import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

/** Keeps the keyboard's focus out of a hidden tab, and out of what a sheet covers. */
export function InertWhenCovered({ children }: { children: ReactNode }): ReactNode {
  return (
    <div inert={!useIsFocused()} style={{ display: 'contents' }}>
      {children}
    </div>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/constants/theme';

import { ScrollScreen } from './ScrollScreen';

/** A screen with no header, whose sky runs on under the status bar. */
export function SceneScreen({ children }: { children: ReactNode }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollScreen paddingTop={top} paddingBottom={bottom + space.edge}>
      {children}
    </ScrollScreen>
  );
}

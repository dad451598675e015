import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/constants/theme';

/** A screen with no header, whose sky runs on under the status bar. */
export function SceneScreen({ children }: { children: ReactNode }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const clearOfTheBars = { paddingTop: top, paddingBottom: bottom + space.edge };
  return <ScrollView contentContainerStyle={clearOfTheBars}>{children}</ScrollView>;
}

import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStyles } from '@/components/ui/commonStyles';
import { space } from '@/constants/theme';

/** A full screen, clear of the status bar and the keyboard. */
export function Page({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    // Padding on Android too: edge to edge, the system no longer resizes the window.
    <KeyboardAvoidingView
      behavior="padding"
      style={[commonStyles.column, styles.page, { paddingTop: top + space.sm }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.gap },
});

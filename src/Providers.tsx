import { IsRestoringProvider, QueryClientProvider } from '@tanstack/react-query';
import { loadAsync, useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { ErrorScreen } from '@/components/layout/ErrorScreen';
import { commonStyles } from '@/components/ui/commonStyles';
import { LayoutProvider } from '@/components/ui/useLayout';
import { colors } from '@/constants/theme';
import { fontFiles } from '@/constants/typography';
import { useAfterPaint } from '@/lib/hooks/useAfterPaint';
import { useLaunch } from '@/lib/hooks/useLaunch';
import { LocaleProvider } from '@/lib/hooks/useLocale';
import { SourcesContext } from '@/lib/hooks/useSources';
import { createQueryClient } from '@/lib/queries/client';
import type { Sources } from '@/lib/sources/types';
import { useSettings } from '@/lib/stores/settings';

// Asked for early, to arrive while the router's code runs. `useFonts` reports a failure.
loadAsync(fontFiles).catch(() => undefined);

export function Providers({
  sources,
  children,
}: {
  sources: Sources;
  children: ReactNode;
}): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <SourcesContext value={sources}>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="light" />
        <View style={styles.ground}>
          <View style={[commonStyles.fill, commonStyles.column]}>
            <LayoutProvider>
              <OnceLaunched>{children}</OnceLaunched>
            </LayoutProvider>
          </View>
        </View>
      </QueryClientProvider>
    </SourcesContext>
  );
}

/** Keeps the splash screen up until the first real frame is drawn. */
function OnceLaunched({ children }: { children: ReactNode }): ReactElement | null {
  const { status, isFullyRestored, retry } = useLaunch();
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  // A browser redraws text when its font arrives; a phone does not.
  const canDrawText = Platform.OS === 'web' || areFontsLoaded || fontError !== null;
  const isReady = canDrawText && status !== 'pending';
  const language = useSettings((settings) => settings.language);
  const isPainted = useAfterPaint(isReady);

  useEffect(() => {
    if (isPainted) hideSplashScreen();
  }, [isPainted]);

  useEffect(() => {
    // A browser's screen reader picks its voice by this.
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  if (!isReady) return null;
  return (
    <LocaleProvider>
      <IsRestoringProvider value={!isFullyRestored}>
        {status === 'error' ? <ErrorScreen onRetry={retry} /> : children}
      </IsRestoringProvider>
    </LocaleProvider>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.ground },
});

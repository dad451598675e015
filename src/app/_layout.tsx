import { DarkTheme, Stack, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { CrashScreen } from '@/components/layout/CrashScreen';
import { ErrorScreen } from '@/components/layout/ErrorScreen';
import { colors } from '@/constants/theme';

export const unstable_settings = {
  // A link straight to a sheet opens it over the tabs, so that closing it leads somewhere.
  anchor: '(tabs)',
  screenErrorBoundary: CrashScreen,
};

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.ground } };

// A sheet moves by itself, so that the dimmed screen does not slide with it.
const SHEET = { presentation: 'transparentModal', animation: 'none' } as const;

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return <ErrorScreen onRetry={() => void retry()} />;
}

export default function RootStack(): ReactElement {
  return (
    <ThemeProvider value={THEME}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="locations" options={SHEET} />
        <Stack.Screen name="pollutant/[id]" options={SHEET} />
        <Stack.Screen name="currency/[code]" options={SHEET} />
        <Stack.Screen name="add-place" options={{ presentation: 'fullScreenModal' }} />
      </Stack>
    </ThemeProvider>
  );
}

import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorScreen } from '@/components/layout/ErrorScreen';
import { commonStyles } from '@/components/ui/commonStyles';
import { colors } from '@/constants/theme';
import { fontFiles } from '@/constants/typography';
import { useDocumentLanguage } from '@/lib/hooks/useDocumentLanguage';
import { SourcesContext } from '@/lib/hooks/useSources';
import { createQueryClient, watchDevice } from '@/lib/queries/client';
import { keepStored, launch } from '@/lib/queries/launch';
import { keepFresh } from '@/lib/queries/schedule';
import type { Sources } from '@/lib/sources/types';

type Status = 'launching' | 'ready' | 'failed';

interface Props {
  sources: Sources;
  children: ReactNode;
}

// Asked for early, to arrive while the router's code runs. Should one fail, the system's will do.
const fonts = loadAsync(fontFiles).catch(() => undefined);

async function start(queryClient: QueryClient): Promise<Status> {
  const [data] = await Promise.allSettled([launch(queryClient), fonts]);
  return data.status === 'fulfilled' ? 'ready' : 'failed';
}

/** Keeps the splash screen up until the first screen can be drawn whole. */
export function Providers({ sources, children }: Props): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const [status, setStatus] = useState<Status>('launching');

  useDocumentLanguage();
  useEffect(() => void start(queryClient).then(setStatus), [queryClient]);
  useEffect(() => watchDevice(sources), [sources]);
  useEffect(() => keepFresh(queryClient), [queryClient]);
  useEffect(
    () => (status === 'ready' ? keepStored(queryClient) : undefined),
    [status, queryClient],
  );

  if (status === 'launching') return null;
  return (
    <SourcesContext value={sources}>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="light" />
        <View style={styles.ground} onLayout={() => hideSplashScreen()}>
          <View style={[commonStyles.fill, commonStyles.column]}>
            {status === 'ready' ? (
              children
            ) : (
              <ErrorScreen onRetry={() => void start(queryClient).then(setStatus)} />
            )}
          </View>
        </View>
      </QueryClientProvider>
    </SourcesContext>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.ground },
});

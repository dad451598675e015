import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { Sources } from '@/lib/sources/types';

import { Providers } from './Providers';

void preventAutoHideAsync();

const routes = require.context('./app');

export function App({ sources }: { sources: Sources }): ReactElement {
  return (
    <Providers sources={sources}>
      <ExpoRoot context={routes} />
    </Providers>
  );
}

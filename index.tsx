import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { liveSources } from '@/lib/sources/live';

registerRootComponent(() => <App sources={liveSources} />);

import '@expo/metro-runtime';

import { App } from '@/App';
import { registerRootComponent } from 'expo';

import { SampleMark } from './SampleMark';
import { standIns } from './standIns';

registerRootComponent(() => (
  <>
    <App sources={standIns} />
    <SampleMark />
  </>
));

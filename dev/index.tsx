import '@expo/metro-runtime';

import { App } from '@/App';
import { frames } from '@/components/ui/frames';
import { registerRootComponent } from 'expo';
import { View } from 'react-native';

import { SampleMark } from './SampleMark';
import { standIns } from './standIns';

registerRootComponent(() => (
  <View style={frames.fill}>
    <App sources={standIns} />
    <SampleMark />
  </View>
));

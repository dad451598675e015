import '@expo/metro-runtime';

import { App } from '@/App';
import { commonStyles } from '@/components/ui/commonStyles';
import { registerRootComponent } from 'expo';
import { View } from 'react-native';

import { SampleMark } from './SampleMark';
import { standIns } from './standIns';

registerRootComponent(() => (
  <View style={commonStyles.fill}>
    <App sources={standIns} />
    <SampleMark />
  </View>
));

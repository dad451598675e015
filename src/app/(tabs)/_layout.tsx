import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { Activity, type ReactElement } from 'react';
import { View } from 'react-native';

import { SaveWarning } from '@/components/layout/SaveWarning';
import { TabBar } from '@/components/layout/TabBar';
import { Welcome } from '@/components/places/Welcome';
import { frames } from '@/components/ui/frames';
import { useSilentFix } from '@/lib/hooks/useLocation';
import { useSettings } from '@/lib/stores/settings';

export default function Home(): ReactElement {
  const onboarded = useSettings((settings) => settings.onboarded);
  // In a browser, this keeps the keyboard's focus out of what a sheet covers.
  const whileCovered = { inert: !useIsFocused() };
  useSilentFix();

  return (
    <View style={frames.fill} {...whileCovered}>
      {onboarded ? <FourTabs /> : <Welcome />}
    </View>
  );
}

function FourTabs(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      // A hidden tab keeps its state, but neither renders nor fetches until it is opened again.
      screenLayout={({ navigation, route, children }) => {
        const { routes, index } = navigation.getState();
        return (
          <Activity mode={routes[index]?.key === route.key ? 'visible' : 'hidden'}>
            {children}
          </Activity>
        );
      }}
      tabBar={(props) => (
        <>
          <SaveWarning />
          <TabBar {...props} />
        </>
      )}
    />
  );
}

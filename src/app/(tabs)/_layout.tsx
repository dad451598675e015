import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { SaveWarning } from '@/components/layout/SaveWarning';
import { TabBar } from '@/components/layout/TabBar';
import { TabPage } from '@/components/layout/TabPage';
import { Welcome } from '@/components/places/Welcome';
import { commonStyles } from '@/components/ui/commonStyles';
import { useAfterPaint } from '@/lib/hooks/useAfterPaint';
import { useSilentFix } from '@/lib/hooks/useLocation';
import { useSettings } from '@/lib/stores/settings';

export default function Home(): ReactElement {
  const onboarded = useSettings((settings) => settings.onboarded);
  return (
    <InertUnderSheets>
      {onboarded ? <FourTabs /> : <Welcome />}
      <PositionFollower />
    </InertUnderSheets>
  );
}

/** In a browser, keeps the keyboard's focus out of what a sheet covers. */
function InertUnderSheets({ children }: { children: ReactNode }): ReactElement {
  const webProps = { inert: useDeferredValue(!useIsFocused()) };
  return (
    <View style={commonStyles.fill} {...webProps}>
      {children}
    </View>
  );
}

function PositionFollower(): null {
  useSilentFix();
  return null;
}

function FourTabs(): ReactElement {
  const isPainted = useAfterPaint();
  return (
    <Tabs
      screenOptions={{ headerShown: false, lazy: !isPainted }}
      detachInactiveScreens={Platform.OS !== 'web'}
      screenLayout={({ navigation, route, children }) => {
        const { routeNames, index } = navigation.getState();
        const position = routeNames.indexOf(route.name);
        return (
          <TabPage position={position} isOpen={position === index}>
            {children}
          </TabPage>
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

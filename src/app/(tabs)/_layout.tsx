import { useQueryClient } from '@tanstack/react-query';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { InertWhenCovered } from '@/components/layout/InertWhenCovered';
import { SaveWarning } from '@/components/layout/SaveWarning';
import { TabBar } from '@/components/layout/TabBar';
import { Welcome } from '@/components/places/Welcome';
import { useSilentFix } from '@/lib/hooks/useLocation';
import { refreshDue } from '@/lib/queries/schedule';
import { useSettings } from '@/lib/stores/settings';

export default function TabsLayout(): ReactElement {
  const queryClient = useQueryClient();
  const onboarded = useSettings((settings) => settings.onboarded);
  useSilentFix();

  if (!onboarded) return <Welcome />;
  return (
    <Tabs
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      screenListeners={{ focus: () => refreshDue(queryClient, 'screenOpened') }}
      screenLayout={({ children }) => <InertWhenCovered>{children}</InertWhenCovered>}
      tabBar={(props) => (
        <>
          <SaveWarning />
          <TabBar {...props} />
        </>
      )}
    />
  );
}

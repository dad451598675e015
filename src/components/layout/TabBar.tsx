import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, space } from '@/constants/theme';
import { useLocale } from '@/lib/hooks/useLocale';

const TABS = [
  { route: 'index', title: 'tabs.weather', icon: 'partly-sunny' },
  { route: 'air', title: 'tabs.air', icon: 'leaf' },
  { route: 'rates', title: 'tabs.rates', icon: 'cash' },
  { route: 'settings', title: 'tabs.settings', icon: 'settings' },
] as const;

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  isOpen: boolean;
}

function Tab({ tab: { route, title, icon }, isOpen, navigation }: TabProps): ReactElement {
  const { t } = useLocale();
  const color = isOpen ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      label={t(title)}
      aria-selected={isOpen}
      onPress={() => navigation.navigate(route)}
      style={styles.tab}
    >
      <Icon name={isOpen ? icon : `${icon}-outline`} size={24} color={color} />
      <Text size="fixed" bold={isOpen} centered color={color}>
        {t(title)}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const openRoute = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => (
        <Tab key={tab.route} tab={tab} isOpen={tab.route === openRoute} navigation={navigation} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.bar,
  },
  tab: { flex: 1, alignItems: 'center', gap: space.xxs, paddingVertical: space.sm },
});

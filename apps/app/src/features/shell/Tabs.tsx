import { Tabs as TabNavigator } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useLayout, useTheme } from '@/ui/theme';
import { TabBar } from './TabBar';

export function Tabs(): ReactNode {
  const { color } = useTheme();
  const tabBarPosition = useLayout() === 'phone' ? 'bottom' : 'left';
  return (
    <TabNavigator
      tabBar={({ state, navigation }) => (
        <TabBar current={state.routes[state.index]?.name} onSelect={(name) => navigation.navigate(name)} />
      )}
      detachInactiveScreens
      screenOptions={{ headerShown: false, tabBarPosition, sceneStyle: { backgroundColor: color.surface } }}
    />
  );
}

import { Navigator, TabRouter } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/ui/theme';
import { BareNavigator, Screens } from './navigator.web';
import { TabBar } from './TabBar';
import type * as Native from './Tabs';

function TabsAndScreens() {
  const { state, navigation } = Navigator.useContext();
  const phone = useLayout() === 'phone';
  const select = useCallback((name: string) => navigation.navigate(name), [navigation]);
  const bar = <TabBar current={state.routes[state.index]?.name} onSelect={select} />;
  return (
    <View style={[styles.fill, !phone && styles.row]}>
      {!phone && bar}
      <Screens />
      {phone && bar}
    </View>
  );
}

export const Tabs: typeof Native.Tabs = () => (
  <BareNavigator router={TabRouter}>
    <TabsAndScreens />
  </BareNavigator>
);

const styles = StyleSheet.create({ fill: { flex: 1 }, row: { flexDirection: 'row' } });

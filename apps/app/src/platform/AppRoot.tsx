import type { ReactNode } from 'react';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

/** What a phone needs around the whole app. */
export function AppRoot({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <StatusBar />
      {children}
    </GestureHandlerRootView>
  );
}

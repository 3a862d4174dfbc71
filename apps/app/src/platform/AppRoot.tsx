import { LocaleDirContext } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useDirection } from '@/ui/direction';

/** What a phone needs around the whole app. */
export function AppRoot({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <StatusBar />
      {/* Tells the native stack from which edge a swipe goes back. */}
      <LocaleDirContext value={useDirection()}>{children}</LocaleDirContext>
    </GestureHandlerRootView>
  );
}

import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTheme } from '@/ui/theme';

/** The tabs, and the pages that open over them. */
export function Pages(): ReactNode {
  const { color } = useTheme();
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: color.surface },
        // That page only passes a widget's link on.
        animation: route.name === 'open' ? 'none' : 'default',
      })}
    />
  );
}

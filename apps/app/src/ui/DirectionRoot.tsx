import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useDirection } from './direction';
import { webProps } from './keys';

/** Wraps the app once, and lays all of it out in the language's direction. */
export function DirectionRoot({ children }: { children: ReactNode }) {
  const direction = useDirection();
  return (
    <View {...webProps({ dir: direction })} style={[styles.fill, Platform.OS !== 'web' && { direction }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

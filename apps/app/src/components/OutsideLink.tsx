import type { ReactNode } from 'react';
import { Linking, Platform, StyleSheet, Text } from 'react-native';
import { webProps } from '@/ui/keys';

/** A link within running text, to a page outside the app. It needs no router, so it also works in a layer. */
export function OutsideLink({ href, children }: { href: string; children: ReactNode }) {
  return (
    <Text
      role="link"
      style={styles.link}
      onPress={Platform.OS === 'web' ? undefined : () => void Linking.openURL(href).catch(() => undefined)}
      {...webProps({ href, hrefAttrs: { target: '_blank', rel: 'noreferrer' } })}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });

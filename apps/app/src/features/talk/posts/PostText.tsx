import { useMemo } from 'react';
import { Linking, Platform, Text as NativeText } from 'react-native';
import { IS_TOUCH } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { textParts } from './text-parts';

const opening = (href: string): object =>
  Platform.OS === 'web'
    ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
    : { onPress: () => void Linking.openURL(href).catch(() => undefined) };

/** A post's words, with their addresses as links. On touch screens a long press opens the menu, which has Copy. */
export function PostText({ text }: { text: string }) {
  const styles = useStyles();
  const parts = useMemo(() => textParts(text), [text]);
  return (
    <Text selectable={!IS_TOUCH} style={styles.text}>
      {parts.map((part, index) =>
        part.href ? (
          <NativeText key={index} role="link" {...opening(part.href)} style={styles.link}>
            {part.text}
          </NativeText>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

const useStyles = makeStyles(({ color }) => ({
  // Paragraphs stand on the side where their own script begins.
  text: { textAlign: 'auto' },
  link: { color: color.accent, textDecorationLine: 'underline' },
}));

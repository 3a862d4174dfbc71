import { Link, type Href } from 'expo-router';
import { useMemo } from 'react';
import { IS_TOUCH } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { textParts } from './text-parts';

/** A post's words, with their addresses as links. On touch screens a long press opens the menu, which has Copy. */
export function PostText({ text }: { text: string }) {
  const styles = useStyles();
  const parts = useMemo(() => textParts(text), [text]);
  return (
    <Text selectable={!IS_TOUCH} style={styles.text}>
      {parts.map((part, index) =>
        part.href ? (
          <Link key={index} href={part.href as Href} target="_blank" rel="noopener noreferrer" style={styles.link}>
            {part.text}
          </Link>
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

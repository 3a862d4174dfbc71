import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Icon } from './icon';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';
import { RADIUS } from './tokens';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: Icon;
  /** In place of an icon. */
  picture?: ReactNode;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon: Glyph, picture, children }: EmptyStateProps) {
  const styles = useStyles();
  const { color } = useTheme();
  return (
    <View style={styles.state}>
      {picture}
      {Glyph && (
        <View style={styles.disc}>
          <Glyph size={24} color={color.accent} />
        </View>
      )}
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant={picture ? 'title' : 'heading'} style={styles.centred}>
          {title}
        </Text>
        {message && (
          <Text tone="muted" style={styles.centred}>
            {message}
          </Text>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: 24 },
  disc: { padding: 16, borderRadius: RADIUS.round, backgroundColor: color.accentTint },
  words: { maxWidth: 360, gap: 8 },
  centred: { textAlign: 'center' },
  actions: { gap: 8 },
}));

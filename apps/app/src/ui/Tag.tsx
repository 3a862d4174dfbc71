import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS } from './tokens';

const GROUNDS = { accent: 'accentTint', due: 'dueTint', late: 'lateTint', muted: 'chip' } as const;

/** A word or two in a small pill, such as a plan's name. */
export function Tag({ label, tone = 'accent' }: { label: string; tone?: keyof typeof GROUNDS }) {
  const { color } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: color[GROUNDS[tone]] }]}>
      <Text variant="tiny" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 8, paddingVertical: 1, borderRadius: RADIUS.round },
  label: { fontWeight: '600' },
});

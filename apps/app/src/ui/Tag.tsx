import { View } from 'react-native';
import { Text } from './Text';
import { makeStyles } from './theme';
import { RADIUS } from './tokens';

/** A word or two in a small pill, such as a plan's name. */
export function Tag({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <Text variant="tiny" tone="accent" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  tag: { paddingHorizontal: 8, paddingVertical: 1, borderRadius: RADIUS.round, backgroundColor: color.accentTint },
  label: { fontWeight: '600' },
}));

import { View } from 'react-native';
import { CONTROL } from './metrics';
import { Text } from './Text';
import { makeStyles } from './theme';
import { RADIUS, SHADOW } from './tokens';
import { Touchable } from './Touchable';

interface ToastProps {
  message: string;
  /** Changes with each message, so that a screen reader also hears one that repeats the last. */
  turn?: number;
  actions?: readonly { label: string; onPress: () => void }[];
}

/** Only the look: its host places it, times it and holds the live region. It does not animate, as it follows every edit. */
export function Toast({ message, turn, actions = [] }: ToastProps) {
  const styles = useStyles();
  return (
    <View style={[styles.toast, actions.length > 1 && styles.wrapping]}>
      <Text key={turn} tone="onInverse" variant="control" style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Touchable key={label} filled onPress={onPress} style={styles.action}>
            <Text variant="strong" tone="accentOnInverse">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  toast: {
    maxWidth: 560,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    borderRadius: RADIUS.card,
    backgroundColor: color.inverse,
    boxShadow: SHADOW.floating,
  },
  wrapping: { flexWrap: 'wrap' },
  actions: { flexDirection: 'row', marginStart: 'auto' },
  message: { flexShrink: 1, paddingHorizontal: 8, paddingVertical: 12, fontWeight: '400' },
  action: {
    minHeight: CONTROL,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
    outlineColor: color.accentOnInverse,
  },
}));

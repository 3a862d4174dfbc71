import { ActivityIndicator } from 'react-native';
import type { Icon } from './icon';
import { CONTROL, ICON, IS_TOUCH } from './metrics';
import { Text, type Tone } from './Text';
import { makeStyles, useTheme } from './theme';
import { RADIUS } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  primary: 'onAccent',
  outline: 'text',
  plain: 'accent',
  quiet: 'muted',
  danger: 'late',
  /** The button that confirms what cannot be undone. */
  destructive: 'onAccent',
} satisfies Record<string, Tone>;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'filled'> {
  label: string;
  variant?: keyof typeof TONES;
  icon?: Icon;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
}

export function Button({ label, variant = 'outline', icon: Glyph, busy, onPress, style, ...props }: ButtonProps) {
  const styles = useStyles();
  const tone = TONES[variant];
  const tint = useTheme().color[tone];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...props}
      filled={tone === 'onAccent'}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
    >
      {busy ? <ActivityIndicator aria-hidden size="small" color={tint} /> : Glyph && <Glyph size={ICON} color={tint} />}
      <Text variant="control" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ color }) => ({
  button: {
    minHeight: CONTROL,
    minWidth: CONTROL,
    paddingHorizontal: IS_TOUCH ? 16 : 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: color.accent, outlineOffset: 2, paddingHorizontal: IS_TOUCH ? 20 : 16 },
  destructive: { backgroundColor: color.late, outlineOffset: 2 },
  outline: { borderWidth: 1, borderColor: color.edge },
  plain: { paddingHorizontal: 8 },
  quiet: { paddingHorizontal: 8 },
  danger: { paddingHorizontal: 8 },
}));

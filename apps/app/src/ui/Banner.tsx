import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Icon } from './icon';
import { IconButton } from './IconButton';
import { CONTROL, ICON } from './metrics';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';
import { RADIUS } from './tokens';
import { Touchable } from './Touchable';

const TONES = {
  info: { ink: 'accent', ground: 'accentTint' },
  warning: { ink: 'due', ground: 'dueTint' },
  error: { ink: 'late', ground: 'lateTint' },
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: Icon;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Rounds the corners, for a banner inside a form or a sheet rather than across a screen. */
  inset?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, tone = 'info', icon: Glyph, action, onDismiss, inset, style }: BannerProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const { color } = useTheme();
  const { ink, ground } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, inset && styles.inset, { backgroundColor: color[ground] }, style]}
    >
      {Glyph && <Glyph size={ICON} color={color[ink]} />}
      <Text variant="label" style={[styles.message, Glyph && styles.afterIcon]}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" tone={ink} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && <IconButton icon={X} label={t`Dismiss`} onPress={onDismiss} />}
    </View>
  );
}

/** Above every screen. The screen leaves room for the status bar too, and the banner lies over that room. */
export function AppBanner(props: Omit<BannerProps, 'inset' | 'style'>) {
  const { top } = useSafeAreaInsets();
  return <Banner {...props} style={{ paddingTop: top, marginBottom: -top, zIndex: 1 }} />;
}

const useStyles = makeStyles(() => ({
  banner: { minHeight: 40, flexDirection: 'row', alignItems: 'center', paddingStart: 16, paddingEnd: 4 },
  inset: { paddingStart: 12, borderRadius: RADIUS.control },
  message: { flex: 1, paddingVertical: 8, paddingEnd: 8, fontWeight: '400' },
  afterIcon: { paddingStart: 8 },
  action: {
    minHeight: CONTROL,
    maxWidth: '40%',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
  },
  actionLabel: { fontWeight: '600' },
}));

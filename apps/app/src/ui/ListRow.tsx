import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { ChevronForward } from './arrows';
import type { Icon } from './icon';
import { ICON, IS_TOUCH } from './metrics';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';
import { RADIUS } from './tokens';
import { Touchable } from './Touchable';

interface ListRowProps {
  ref?: Ref<View>;
  title: string;
  subtitle?: string;
  icon?: Icon;
  /** In place of an icon, such as a colour's dot. */
  leading?: ReactNode;
  /** The present setting, shown at the end. */
  value?: string;
  /** A control at the end, for a row that is not itself pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ ref, title, subtitle, icon: Glyph, leading, value, trailing, onPress }: ListRowProps) {
  const styles = useStyles();
  const { color } = useTheme();
  const content = (
    <>
      {Glyph ? <Glyph size={ICON + 2} color={color.muted} /> : leading}
      <View style={styles.words}>
        <Text>{title}</Text>
        {subtitle && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {value && (
        <Text tone="muted" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {onPress && <ChevronForward size={ICON} color={color.arrow} />}
    </>
  );
  return onPress ? (
    <Touchable ref={ref} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View ref={ref} style={styles.row}>
      {content}
    </View>
  );
}

/** Rows under a small heading and a hairline. */
export function ListSection({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View>
      <Text role="heading" aria-level={2} variant="label" tone="muted" style={styles.section}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  row: {
    minHeight: IS_TOUCH ? 52 : 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
  },
  words: { flex: 1, paddingVertical: 8 },
  value: { maxWidth: '45%' },
  section: { paddingBottom: 8, marginBottom: 4, borderBottomWidth: 1, borderColor: color.line },
}));

import { View } from 'react-native';
import type { Icon } from '@/ui/icon';
import { Text } from '@/ui/Text';
import { makeStyles, useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { initialsOf } from './initials';

interface AvatarProps {
  name: string;
  /** In place of the initials. */
  icon?: Icon;
  size?: number;
}

/** Initials in a disc. Screen readers skip it, so the name belongs beside it. */
export function Avatar({ name, icon: Glyph, size = 24 }: AvatarProps) {
  const styles = useStyles();
  const { color } = useTheme();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      {Glyph ? (
        <Glyph size={size * 0.45} color={color.text} />
      ) : (
        <Text allowFontScaling={false} style={[styles.initials, { fontSize: Math.max(10, size * 0.38) }]}>
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round, backgroundColor: color.pressed },
  initials: { fontWeight: '600' },
}));

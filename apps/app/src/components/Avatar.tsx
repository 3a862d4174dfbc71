import { View } from 'react-native';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { initialsOf } from './initials';

/** Initials in a disc. Screen readers skip it, so the name belongs beside it. */
export function Avatar({ name, size = 24 }: { name: string; size?: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: Math.max(10, size * 0.38) }]}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round, backgroundColor: color.pressed },
  initials: { fontWeight: '600' },
}));

import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { makeStyles, useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

export function ChatAvatar({ title, isGroup, size }: { title: string; isGroup: boolean; size: number }) {
  const styles = useStyles();
  const { color } = useTheme();
  if (!isGroup) return <Avatar name={title} size={size} />;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Users size={size * 0.45} color={color.text} />
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round, backgroundColor: color.pressed },
}));

import type { Attachment } from '@team-gantt/core/model/posts';
import File from 'lucide-react-native/icons/file';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinFacts } from '@/i18n/facts';
import { Text, type Tone } from '@/ui/Text';
import { makeStyles, useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { extensionOf, formatBytes } from './wording';

interface Props {
  attachment: Attachment;
  /** In place of its kind and size. */
  note?: string;
  noteTone?: Tone;
  /** In place of the icon. */
  badge?: ReactNode;
}

/** An icon, a name and a line under it, for a parent that is a row. */
export function FileLabel({ attachment: { name, bytes }, note, noteTone = 'muted', badge }: Props) {
  const styles = useStyles();
  const { color } = useTheme();
  return (
    <>
      <View style={styles.icon}>{badge ?? <File size={18} color={color.accent} />}</View>
      <View style={styles.words}>
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="caption" tone={noteTone} numberOfLines={1}>
          {note ?? joinFacts([extensionOf(name), formatBytes(bytes)])}
        </Text>
      </View>
    </>
  );
}

const useStyles = makeStyles(({ color }) => ({
  icon: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: color.accentTint,
  },
  words: { flex: 1 },
}));

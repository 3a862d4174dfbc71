import { useLingui } from '@lingui/react/macro';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { media } from '@/platform/media';
import type { Picked } from '@/platform/media.types';
import { Text } from '@/ui/Text';
import { makeStyles, useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import type { AttachmentDraft } from './use-attachment-draft';

interface Props {
  draft: AttachmentDraft;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A view that attaches the files dropped on it or pasted inside it. Put it around a thread and its composer. */
export function AttachmentDropZone({ draft, style, children }: Props) {
  const { t } = useLingui();
  const styles = useStyles();
  const { color } = useTheme();
  const zone = useRef<View>(null);
  const [hovering, setHovering] = useState(false);
  const take = useEffectEvent((files: Picked[]) => void draft.add(files));
  useEffect(() => media.watch(zone.current as View, { onHover: setHovering, onFiles: (files) => take(files) }), []);

  return (
    <View ref={zone} style={style}>
      {children}
      {hovering && (
        <View style={styles.target}>
          <Paperclip size={20} color={color.accent} />
          <Text variant="strong" tone="accent">{t`Drop to attach`}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  target: {
    position: 'absolute',
    inset: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: color.accent,
    backgroundColor: color.accentTint,
    opacity: 0.96,
    pointerEvents: 'none',
  },
}));

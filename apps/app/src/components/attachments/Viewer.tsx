import { useLingui } from '@lingui/react/macro';
import type { Attachment } from '@team-gantt/core/model/posts';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { Platform, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinFacts } from '@/i18n/facts';
import { ChevronBack, ChevronForward } from '@/ui/arrows';
import type { Icon } from '@/ui/icon';
import { keyProps } from '@/ui/keys';
import { Appear } from '@/ui/layers/Appear';
import { Layer } from '@/ui/layers/Layer';
import { Text } from '@/ui/Text';
import { RADIUS, THEMES } from '@/ui/tokens';
import { Touchable, type TouchableProps } from '@/ui/Touchable';
import { Picture } from './Picture';
import { Stage } from './Stage';
import { DOWNLOADS, useSave } from './use-save';
import { formatBytes } from './wording';

// Photos are shown on black in both themes.
const { color } = THEMES.dark;

function Control({ icon: Glyph, style, ...props }: TouchableProps & { icon: Icon }) {
  return (
    <Touchable filled {...props} style={[styles.control, style]}>
      <Glyph size={20} color={color.text} />
    </Touchable>
  );
}

interface Props {
  projectId: string;
  pictures: readonly Attachment[];
  firstId: string;
  onClose: () => void;
}

function Page({ projectId, pictures, picture, onTurn, onClose }: Omit<Props, 'firstId'> & PageProps) {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const { saving, toggle } = useSave(projectId, picture);
  const close = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS === 'web') close.current?.focus();
  }, []);

  const [position, count] = [pictures.indexOf(picture) + 1, pictures.length];
  const facts = joinFacts([count > 1 && t`${position} of ${count}`, formatBytes(picture.bytes)]);
  const clear = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <View {...keyProps({ ArrowLeft: () => onTurn(-1), ArrowRight: () => onTurn(1) })} style={[styles.page, clear]}>
      {Platform.OS !== 'web' && <StatusBar barStyle="light-content" />}
      <View style={styles.bar}>
        <View aria-live="polite" style={styles.words}>
          <Text variant="strong" numberOfLines={1} style={styles.name}>
            {picture.name}
          </Text>
          <Text variant="caption" style={styles.facts}>
            {typeof saving === 'object' && saving ? saving.note : facts}
          </Text>
        </View>
        <Control icon={DOWNLOADS ? Download : Share} aria-label={DOWNLOADS ? t`Download` : t`Share`} onPress={toggle} />
        <Control ref={close} icon={X} aria-label={t`Close`} onPress={onClose} />
      </View>
      <View style={styles.middle}>
        <Stage key={picture.id} picture={picture} onTurn={onTurn} onClose={onClose}>
          <Picture projectId={projectId} picture={picture} fit="contain" tint={color.muted} />
        </Stage>
        {count > 1 && (
          <>
            <Control icon={ChevronBack} aria-label={t`Previous`} onPress={() => onTurn(-1)} style={styles.previous} />
            <Control
              icon={ChevronForward}
              aria-label={t({ message: 'Next', context: 'photo' })}
              onPress={() => onTurn(1)}
              style={styles.next}
            />
          </>
        )}
      </View>
    </View>
  );
}

interface PageProps {
  picture: Attachment;
  onTurn: (by: number) => void;
}

/** A post's pictures, one at a time on the whole screen. It is open for as long as it is mounted. */
export function Viewer({ firstId, ...props }: Props) {
  const { t } = useLingui();
  const { pictures, onClose } = props;
  const [index, setIndex] = useState(() => pictures.findIndex(({ id }) => id === firstId));
  const picture = pictures[index];
  if (!picture) return null;
  const onTurn = (by: number) => setIndex((index + by + pictures.length) % pictures.length);
  return (
    <Layer label={t`Photo viewer`} onClose={onClose}>
      <Appear motion="fade" style={styles.backdrop}>
        <Page {...props} picture={picture} onTurn={onTurn} />
      </Appear>
    </Layer>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: '#000000' },
  page: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingStart: 16, paddingEnd: 12, paddingVertical: 8 },
  words: { flex: 1 },
  name: { color: color.text },
  facts: { color: color.muted },
  middle: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  control: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    outlineColor: color.accent,
    backgroundColor: color.raised,
  },
  previous: { position: 'absolute', start: 12 },
  next: { position: 'absolute', end: 12 },
});

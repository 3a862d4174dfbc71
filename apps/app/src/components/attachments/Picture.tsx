import { isPlainImage } from '@team-gantt/core/formats/image-type';
import type { Attachment } from '@team-gantt/core/model/posts';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { showAttachment } from '@/data/attachments/read';
import type { DownloadFailure } from '@/data/attachments/replies';
import { Text } from '@/ui/Text';
import { THEMES } from '@/ui/tokens';
import { describeDownloadFailure } from './wording';

const ICONS = { waiting: Clock, unreachable: CloudOff, gone: ImageOff };

export const isPicture = ({ mime }: Attachment): boolean => isPlainImage(mime);

interface Props {
  projectId: string;
  picture: Attachment;
  fit: 'cover' | 'contain';
  /** The colour of what stands in for it. */
  tint: string;
  /** Too small for words. */
  small?: boolean;
}

function Loading({ projectId, picture: { id, mime }, fit, tint, small }: Props) {
  const [state, setState] = useState<{ uri: string } | DownloadFailure | null>(null);
  useEffect(() => {
    const leaving = new AbortController();
    const { signal } = leaving;
    const showing = showAttachment(projectId, id, { signal, onDelay: setState, onProgress: () => setState(null) });
    void showing.then((shown) => signal.aborted || setState(shown ?? 'gone'));
    return () => {
      leaving.abort();
      void showing.then((shown) => shown?.release());
    };
  }, [projectId, id]);

  if (state === null) return null;
  if (typeof state === 'object') {
    return (
      <Image
        aria-hidden
        source={{ uri: state.uri }}
        resizeMode={fit}
        // Android would otherwise hold every thumbnail at full size.
        resizeMethod={fit === 'cover' ? 'resize' : 'none'}
        onError={() => setState('gone')}
        style={[StyleSheet.absoluteFill, mime !== 'image/jpeg' && styles.backing]}
      />
    );
  }
  const Glyph = ICONS[state];
  return (
    <View style={styles.standIn}>
      <Glyph size={20} color={tint} />
      {!small && (
        <Text variant="caption" numberOfLines={2} style={[styles.words, { color: tint }]}>
          {describeDownloadFailure(state)}
        </Text>
      )}
    </View>
  );
}

/** Fills its parent with an attached image, as soon as there is one to be had, and until then says why not. */
export const Picture = (props: Props) => <Loading key={`${props.projectId} ${props.picture.id}`} {...props} />;

const styles = StyleSheet.create({
  standIn: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', gap: 4, padding: 8 },
  // Behind what is clear in it, so that both black and white lines show in either theme.
  backing: { backgroundColor: THEMES.light.color.edge },
  words: { textAlign: 'center' },
});

import type { Attachment } from '@team-gantt/core/model/posts';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { FailedUpload } from './FailedUpload';
import { FileRow } from './FileRow';
import { isPicture } from './Picture';
import { PictureGrid } from './PictureGrid';

interface Props {
  projectId: string;
  attachments: readonly Attachment[];
  /** For the post's own menu. */
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The files of a comment or message. It is 280 wide where there is room, and brings its own backgrounds. */
export function PostAttachments({ projectId, attachments, onLongPress, style }: Props) {
  const [first] = attachments;
  if (!first) return null;
  const pictures = attachments.filter(isPicture);
  return (
    // The key keeps a recycled row from carrying one post's open viewer over to another.
    <View key={first.id} style={[styles.stack, style]}>
      {pictures.length > 0 && <PictureGrid projectId={projectId} pictures={pictures} onLongPress={onLongPress} />}
      {attachments
        .filter((each) => !isPicture(each))
        .map((file) => (
          <FileRow key={file.id} projectId={projectId} attachment={file} onLongPress={onLongPress} />
        ))}
      {attachments.map((each) => (
        <FailedUpload key={each.id} projectId={projectId} attachment={each} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { width: 280, maxWidth: '100%', gap: 4 } });

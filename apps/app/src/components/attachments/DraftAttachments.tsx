import { useLingui } from '@lingui/react/macro';
import type { Attachment } from '@team-gantt/core/model/posts';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { Linking, ScrollView, View } from 'react-native';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { CONTROL } from '@/ui/metrics';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';
import { makeStyles, useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { FileLabel } from './FileLabel';
import { isPicture, Picture } from './Picture';
import type { AttachmentDraft } from './use-attachment-draft';
import { Viewer } from './Viewer';

const SIDE = 72;

interface Props {
  draft: AttachmentDraft;
}

function Problems({ draft: { problems, cameraDenied, dismissProblems } }: Props) {
  const { t } = useLingui();
  const styles = useStyles();
  const lines = cameraDenied ? [t`Team Gantt is not allowed to use the camera.`] : problems;
  if (lines.length === 0) return null;
  return (
    <View role="alert" style={styles.problems}>
      <Text variant="caption" tone="late" numberOfLines={6} style={styles.problemWords}>
        {lines.join('\n')}
      </Text>
      {cameraDenied && <Button variant="plain" label={t`Open Settings`} onPress={() => Linking.openSettings()} />}
      <IconButton icon={X} small label={t`Dismiss`} onPress={dismissProblems} />
    </View>
  );
}

function Item({ draft, attachment, onView }: Props & { attachment: Attachment; onView: () => void }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { color } = useTheme();
  const { name } = attachment;
  return (
    <View role="listitem">
      {isPicture(attachment) ? (
        <Touchable filled aria-label={t`View ${name}`} onPress={onView} style={styles.thumbnail}>
          <Picture projectId={draft.projectId} picture={attachment} fit="cover" tint={color.muted} small />
        </Touchable>
      ) : (
        <View style={styles.file}>
          <FileLabel attachment={attachment} />
        </View>
      )}
      <Touchable filled aria-label={t`Remove ${name}`} onPress={() => draft.remove(attachment)} style={styles.remove}>
        <View style={styles.cross}>
          <X size={12} strokeWidth={3} color={color.onInverse} />
        </View>
      </Touchable>
    </View>
  );
}

/** The strip above a composer's field. It takes no room while there is nothing to show. */
export function DraftAttachments({ draft }: Props) {
  const { t } = useLingui();
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  const [viewing, setViewing] = useState<string | null>(null);
  const { projectId, attachments, preparing } = draft;
  return (
    <>
      <Problems draft={draft} />
      {attachments.length + preparing > 0 && (
        <ScrollView
          ref={strip}
          horizontal
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={() => preparing > 0 && strip.current?.scrollToEnd()}
          style={styles.strip}
        >
          <View role="list" aria-label={t`Attachments`} style={styles.items}>
            {attachments.map((each) => (
              <Item key={each.id} draft={draft} attachment={each} onView={() => setViewing(each.id)} />
            ))}
            {Array.from({ length: preparing }, (_, index) => (
              <View key={index} role="listitem" style={styles.thumbnail}>
                <Spinner label={t`Preparing a file`} />
              </View>
            ))}
          </View>
        </ScrollView>
      )}
      {viewing && (
        <Viewer
          projectId={projectId}
          pictures={attachments.filter(isPicture)}
          firstId={viewing}
          onClose={() => setViewing(null)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ color }) => {
  const frame = { height: SIDE, borderRadius: RADIUS.control, borderWidth: 1, borderColor: color.line };
  return {
    strip: { flexGrow: 0, flexShrink: 0 },
    items: { flexDirection: 'row', gap: 12, paddingVertical: 8, paddingEnd: 8 },
    thumbnail: { ...frame, width: SIDE, justifyContent: 'center', overflow: 'hidden', backgroundColor: color.chip },
    file: { ...frame, width: 200, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 12 },
    remove: { position: 'absolute', top: -8, end: -8, width: CONTROL, height: CONTROL, alignItems: 'flex-end' },
    cross: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.round,
      borderWidth: 2,
      borderColor: color.surface,
      backgroundColor: color.inverse,
    },
    problems: {
      flexDirection: 'row',
      alignItems: 'center',
      marginVertical: 4,
      paddingStart: 12,
      borderRadius: RADIUS.control,
      backgroundColor: color.lateTint,
    },
    problemWords: { flex: 1, paddingVertical: 8 },
  };
});

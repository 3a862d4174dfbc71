import { useLingui } from '@lingui/react/macro';
import type { Attachment } from '@team-gantt/core/model/posts';
import { View } from 'react-native';
import { sendAttachments } from '@/data/attachments/send';
import { useUploadStatus } from '@/data/attachments/uploads';
import { notify } from '@/data/notices';
import { requirePlan } from '@/data/plan';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { describeUploadFailure } from './wording';

/** Says why a file's upload failed, if it did. */
export function FailedUpload({ projectId, attachment }: { projectId: string; attachment: Attachment }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { id, name } = attachment;
  const failure = useUploadStatus(projectId, id);
  if (typeof failure !== 'string' || failure === 'queued') return null;

  async function retry() {
    if (failure === 'plan' && !(await requirePlan('attachments'))) return;
    await sendAttachments(projectId, [attachment]).catch(() =>
      notify({ text: t`This device’s storage is not working. Keep the app open and try again.` }),
    );
  }

  return (
    <View role="alert" style={styles.box}>
      <View style={styles.words}>
        <Text variant="label" tone="late" numberOfLines={1}>{t`Not uploaded: ${name}`}</Text>
        <Text variant="caption">{describeUploadFailure(failure)}</Text>
      </View>
      {failure !== 'lost' && (
        <Button variant="plain" label={t`Retry`} aria-label={t`Retry uploading ${name}`} onPress={retry} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingStart: 12,
    paddingEnd: 4,
    borderRadius: RADIUS.card,
    backgroundColor: color.lateTint,
  },
  words: { flex: 1, paddingVertical: 8 },
}));

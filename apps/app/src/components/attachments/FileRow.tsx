import { useLingui } from '@lingui/react/macro';
import type { Attachment } from '@team-gantt/core/model/posts';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import type { View } from 'react-native';
import { useUploadStatus } from '@/data/attachments/uploads';
import { formatPercent } from '@/i18n/digits';
import { makeStyles, useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { useTooltip } from '@/ui/tooltip';
import { Touchable } from '@/ui/Touchable';
import { FileLabel } from './FileLabel';
import { ProgressRing } from './ProgressRing';
import { UploadMark } from './UploadMark';
import { DOWNLOADS, useSave } from './use-save';

interface Props {
  projectId: string;
  attachment: Attachment;
  onLongPress?: () => void;
}

export function FileRow({ projectId, attachment, onLongPress }: Props) {
  const { t } = useLingui();
  const styles = useStyles();
  const { color } = useTheme();
  const { id, name } = attachment;
  const upload = useUploadStatus(projectId, id);
  const { saving, busy, toggle } = useSave(projectId, attachment);
  const row = useRef<View>(null);
  useTooltip(row, name);

  function standing() {
    if (typeof saving === 'number')
      return { badge: <ProgressRing share={saving} color={color.accent} label={t`Downloading`} /> };
    if (saving) return { note: saving.note, noteTone: saving.failed ? ('late' as const) : undefined };
    if (upload === null) return {};
    const failed = typeof upload !== 'number' && upload !== 'queued';
    const badge = <UploadMark status={upload} color={failed ? color.late : color.accent} />;
    if (typeof upload !== 'number') return { badge, note: failed ? undefined : t`Waiting to upload` };
    const share = formatPercent(upload * 100);
    return { badge, note: t`Uploading, ${share}` };
  }

  const [Glyph, label] = busy
    ? [X, t`Cancel downloading ${name}`]
    : DOWNLOADS
      ? [Download, t`Download ${name}`]
      : [Share, t`Open ${name}`];
  return (
    <Touchable ref={row} filled aria-label={label} onPress={toggle} onLongPress={onLongPress} style={styles.row}>
      <FileLabel attachment={attachment} {...standing()} />
      <Glyph size={16} color={color.muted} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ color }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 8,
    paddingEnd: 12,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.surface,
  },
}));

import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import type { UploadStatus } from '@/data/attachments/uploads';
import { ProgressRing } from './ProgressRing';

/** How far a file's upload has got, as a glyph. */
export function UploadMark({ status, color }: { status: NonNullable<UploadStatus>; color: string }) {
  const { t } = useLingui();
  if (typeof status === 'number') return <ProgressRing share={status} color={color} label={t`Uploading`} />;
  const [Glyph, label] = status === 'queued' ? [Clock, t`Waiting to upload`] : [CircleAlert, t`Not uploaded`];
  return (
    <View role="img" aria-label={label}>
      <Glyph size={20} color={color} />
    </View>
  );
}

import { useLingui } from '@lingui/react/macro';
import Camera from 'lucide-react-native/icons/camera';
import File from 'lucide-react-native/icons/file';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { requirePlan } from '@/data/plan';
import { media } from '@/platform/media';
import { IconButton } from '@/ui/IconButton';
import { MenuTrigger } from '@/ui/Menu';
import type { AttachmentDraft } from './use-attachment-draft';

export function AttachButton({ draft: { pick } }: { draft: AttachmentDraft }) {
  const { t } = useLingui();
  const label = t`Attach a photo or file`;
  if (media.sources.length === 1) return <IconButton icon={Paperclip} label={label} onPress={() => pick('files')} />;

  const choices = {
    camera: { label: t`Take a photo`, icon: Camera },
    photos: { label: t`Photo library`, icon: Images },
    files: { label: t`Files`, icon: File },
  };
  const items = media.sources.map((source) => ({ ...choices[source], onSelect: () => void pick(source) }));
  return (
    <MenuTrigger label={t`Attach`} items={items}>
      {({ onPress, ...trigger }) => (
        <IconButton
          {...trigger}
          icon={Paperclip}
          label={label}
          onPress={async () => (await requirePlan('attachments')) && onPress()}
        />
      )}
    </MenuTrigger>
  );
}

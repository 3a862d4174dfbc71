import { useLingui } from '@lingui/react/macro';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { notify } from '@/data/notices';
import { copyText } from '@/platform/share';
import { Dialog } from '@/ui/Dialog';
import { Menu } from '@/ui/Menu';
import type { Post } from './post';

export interface PostActionsProps {
  post: Post;
  anchor: RefObject<View | null>;
  /** Absent if the user may not. */
  onDelete?: () => void;
}

/** A post's menu, and the question that follows Delete. Give it a new key each time that it should open. */
export function PostActions({ post, anchor, onDelete }: PostActionsProps) {
  const { t } = useLingui();
  const [step, setStep] = useState<'menu' | 'confirm' | null>('menu');
  const close = () => setStep(null);
  async function copy() {
    notify((await copyText(post.body)) ? { text: t`Copied.` } : { text: t`The text could not be copied.` });
  }

  if (step === 'confirm') {
    return (
      <Dialog
        danger
        title={t`Delete this for good?`}
        message={
          post.state === 'failed'
            ? t`It was never sent, so this is the only copy.`
            : t`It goes for everyone, with its attachments.`
        }
        confirmLabel={t`Delete`}
        onCancel={close}
        onConfirm={() => {
          close();
          onDelete?.();
        }}
      />
    );
  }
  const items = [
    { label: t`Copy text`, icon: Copy, disabled: post.body === '', onSelect: () => void copy() },
    ...(onDelete ? [{ label: t`Delete`, icon: Trash, danger: true, onSelect: () => setStep('confirm') }] : []),
  ];
  return step && <Menu label={t`More actions`} anchor={anchor} items={items} onClose={close} />;
}

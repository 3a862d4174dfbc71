import { useLingui } from '@lingui/react/macro';
import type { Member } from '@team-gantt/core/model/records';
import { api } from '@/data/api';
import { describeInviteError } from '@/data/invite-errors';
import { syncNow } from '@/data/sync';
import { Dialog } from '@/ui/Dialog';
import { useAction } from '@/ui/use-action';

interface RemoveMemberDialogProps {
  projectId: string;
  member: Member;
  onClose: () => void;
}

export function RemoveMemberDialog({ projectId, member: { id, name, status }, onClose }: RemoveMemberDialogProps) {
  const { t } = useLingui();
  const { busy, error, run } = useAction(describeInviteError);

  async function remove() {
    await api('DELETE', `/projects/${projectId}/members/${id}`);
    await syncNow(projectId);
    onClose();
  }

  const words =
    status === 'invited'
      ? {
          title: t`Withdraw the invite to ${name}?`,
          message: t`It will go from their inbox. You can invite them again later.`,
          confirmLabel: t`Withdraw invite`,
        }
      : {
          title: t`Remove ${name}?`,
          message: t`They will lose the project at once, and their tasks in it will be unassigned.`,
          confirmLabel: t`Remove member`,
        };
  return (
    <Dialog danger {...words} error={error} busy={busy !== null} onConfirm={() => run(id, remove)} onCancel={onClose} />
  );
}

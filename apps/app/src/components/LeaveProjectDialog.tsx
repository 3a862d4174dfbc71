import { useLingui } from '@lingui/react/macro';
import type { Project } from '@team-gantt/core/model/records';
import { api } from '@/data/api';
import { describeInviteError } from '@/data/invite-errors';
import { showMembers } from '@/data/members';
import { notify } from '@/data/notices';
import { closePanel } from '@/data/panel';
import { syncNow } from '@/data/sync';
import { Dialog } from '@/ui/Dialog';
import { useAction } from '@/ui/use-action';

export function LeaveProjectDialog({ project: { id, name }, onCancel }: { project: Project; onCancel: () => void }) {
  const { t } = useLingui();
  const { busy, error, run } = useAction(describeInviteError);

  async function leave() {
    // Queued edits go first, while they can still be taken.
    await syncNow(id);
    await api('POST', `/projects/${id}/leave`, {});
    showMembers(null);
    closePanel();
    await syncNow();
    notify({ text: t`You left “${name}”.` });
  }

  return (
    <Dialog
      danger
      title={t`Leave “${name}”?`}
      message={t`It will go from your devices, and your tasks in it will be unassigned. To come back you need a new invite.`}
      error={error}
      confirmLabel={t`Leave project`}
      busy={busy !== null}
      onConfirm={() => run('leave', leave)}
      onCancel={onCancel}
    />
  );
}

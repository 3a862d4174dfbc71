import { useLingui } from '@lingui/react/macro';
import type { Project } from '@team-gantt/core/model/records';
import { canEditAll, isOwner } from '@team-gantt/core/rules/access';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { duplicateTasks } from '@/data/duplicate';
import { openMembers } from '@/data/open-members';
import { showPanel } from '@/data/panel';
import { useUserId } from '@/data/replica';
import { reveal } from '@/data/reveal';
import { share } from '@/data/sharing';
import { IconButton } from '@/ui/IconButton';

interface TaskActionsProps {
  project: Project;
  taskId: string;
  /** Whether the form has unsaved changes. Both actions take the task as it is saved. */
  dirty: boolean;
}

export function TaskActions({ project, taskId, dirty }: TaskActionsProps) {
  const { t } = useLingui();
  const userId = useUserId();
  const projectId = project.id;
  const onInvite = isOwner(project, userId) ? () => void openMembers(project, dirty) : undefined;

  async function duplicate() {
    const [copyId] = await duplicateTasks(projectId, [taskId]);
    if (!copyId) return;
    reveal({ projectId, taskId: copyId });
    if (!dirty) await showPanel({ kind: 'task', projectId, taskId: copyId });
  }

  return (
    <>
      {canEditAll(project, userId) && !project.received && (
        <IconButton icon={Copy} label={t`Duplicate`} onPress={duplicate} />
      )}
      <IconButton icon={Share} label={t`Share`} onPress={() => share({ projectId, taskId, onInvite })} />
    </>
  );
}

import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Project } from '@team-gantt/core/model/records';
import { mutate, reportRefusal } from '@/data/mutate';
import { closePanel } from '@/data/panel';
import { useReplica } from '@/data/replica';
import { Dialog } from '@/ui/Dialog';

export function DeleteProjectDialog({ project, onCancel }: { project: Project; onCancel: () => void }) {
  const { t } = useLingui();
  const { id, name, members } = project;
  const others = members.filter(({ role, status }) => role === 'member' && status === 'accepted').length;
  const tasks = useReplica((state) => state.taskCount(id));

  async function remove() {
    closePanel();
    reportRefusal(await mutate('deleteProject', { id }, t`Project deleted.`));
  }

  const aboutTasks = plural(tasks, {
    0: 'It has no tasks.',
    one: 'Its # task will be deleted with it.',
    other: 'Its # tasks will be deleted with it.',
  });
  const aboutMembers = plural(others, { one: '# member will lose it too.', other: '# members will lose it too.' });
  return (
    <Dialog
      danger
      title={t`Delete “${name}”?`}
      message={others > 0 ? `${aboutTasks} ${aboutMembers}` : aboutTasks}
      confirmLabel={t`Delete project`}
      onConfirm={remove}
      onCancel={onCancel}
    />
  );
}

import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Project } from '@team-gantt/core/model/records';
import { mutate, reportRefusal } from '@/data/mutate';
import { closePanel } from '@/data/panel';
import { useReplica } from '@/data/replica';
import { Dialog } from '@/ui/Dialog';

export function DeleteProjectDialog({ project: { id, name }, onCancel }: { project: Project; onCancel: () => void }) {
  const { t } = useLingui();
  const tasks = useReplica((state) => state.taskCount(id));

  async function remove() {
    closePanel();
    reportRefusal(await mutate('deleteProject', { id }, t`Project deleted.`));
  }

  return (
    <Dialog
      danger
      title={t`Delete “${name}”?`}
      message={plural(tasks, {
        0: 'It has no tasks.',
        one: 'Its # task will be deleted with it.',
        other: 'Its # tasks will be deleted with it.',
      })}
      confirmLabel={t`Delete project`}
      onConfirm={remove}
      onCancel={onCancel}
    />
  );
}

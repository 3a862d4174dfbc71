import { useLingui } from '@lingui/react/macro';
import type { Project } from '@team-gantt/core/model/records';
import { mutate, reportRefusal } from '@/data/mutate';
import { ListRow, ListSection } from '@/ui/ListRow';
import { Switch } from '@/ui/Switch';
import { Text } from '@/ui/Text';

/** The owner's switch. A member is told where it stands. */
export function MembersCanEdit({ project: { id, membersCanEdit }, manages }: { project: Project; manages: boolean }) {
  const { t } = useLingui();
  const meaning = membersCanEdit
    ? t`Members add, edit, link, reorder and delete any task.`
    : t`Members see every task, and edit those assigned to them.`;
  if (!manages) return <Text tone="muted">{meaning}</Text>;

  const label = t`Members can edit all tasks`;
  const set = (on: boolean) => mutate('updateProject', { id, fields: { membersCanEdit: on } }).then(reportRefusal);
  return (
    <ListSection title={t`Permissions`}>
      <ListRow
        title={label}
        subtitle={meaning}
        trailing={<Switch label={label} value={membersCanEdit} onChange={set} />}
      />
    </ListSection>
  );
}

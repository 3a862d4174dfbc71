import { useLingui } from '@lingui/react/macro';
import type { Member } from '@team-gantt/core/model/records';
import { Avatar } from '@/components/Avatar';
import { matcher, type Option } from '@/ui/options';
import { Select } from '@/ui/Select';
import type { TaskForm } from './use-task-form';

/** More people than this get a search box. */
const FEW = 8;

interface AssigneeFieldProps {
  form: TaskForm;
  members: readonly Member[];
  readOnly: boolean;
}

/** Nothing while the owner is alone in the project. */
export function AssigneeField({ form, members, readOnly }: AssigneeFieldProps) {
  const { t } = useLingui();
  const { assigneeId } = form.values;
  const accepted = members.filter(({ status }) => status === 'accepted');
  if (accepted.length < 2 && assigneeId === null) return null;

  const options: Option<string | null>[] = [
    { value: null, label: t`Nobody` },
    ...accepted.map(({ userId, name, email }) => ({
      value: userId,
      label: name,
      detail: accepted.some((other) => other.name === name && other.userId !== userId) ? email : undefined,
      mark: <Avatar name={name} />,
    })),
  ];
  function search(query: string) {
    const matches = matcher(query);
    return options.filter(({ label }) => matches(label));
  }
  // Someone can leave between being picked and Save, which then says so.
  const name = assigneeId === null ? undefined : members.find(({ userId }) => userId === assigneeId)?.name;
  return (
    <Select<string | null>
      label={t`Assignee`}
      options={accepted.length > FEW ? search : options}
      value={assigneeId}
      valueLabel={name ?? t`Nobody`}
      valueMark={name !== undefined && <Avatar name={name} />}
      readOnly={readOnly}
      onChange={(id) => form.edit({ assigneeId: id })}
    />
  );
}

import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Project } from '@team-gantt/core/model/records';
import Users from 'lucide-react-native/icons/users';
import { openMembers } from '@/data/open-members';
import { ListRow } from '@/ui/ListRow';

export function MembersRow({ project, dirty }: { project: Project; dirty: boolean }) {
  const { t } = useLingui();
  const people = project.members.filter(({ status }) => status === 'accepted').length;
  return (
    <ListRow
      icon={Users}
      title={t`Members`}
      value={people > 1 ? plural(people, { one: '# person', other: '# people' }) : t`Only you`}
      onPress={() => openMembers(project, dirty)}
    />
  );
}

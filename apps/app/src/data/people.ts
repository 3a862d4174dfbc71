import { t } from '@lingui/core/macro';
import type { Project } from '@team-gantt/core/model/records';
import { replica } from './replica';

/** What to call the author of something in a project. Those who left keep their names, unless their account is gone. */
export function nameIn(project: Project | undefined, userId: string): string {
  const member = project?.members.find((each) => each.userId === userId);
  if (member) return member.name || member.email;
  return userId === replica.userId ? t`You` : t`Deleted user`;
}

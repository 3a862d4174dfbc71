import { t } from '@lingui/core/macro';
import type { ShownConversation } from '@team-gantt/core/chat/shown';
import type { Project } from '@team-gantt/core/model/records';
import { nameIn } from './people';
import { replica } from './replica';

/** The other person, the group's name, or else its other members. */
export function chatTitle(
  { kind, name, memberIds, formerIds }: Pick<ShownConversation, 'kind' | 'name' | 'memberIds' | 'formerIds'>,
  project: Project | undefined,
): string {
  const others = (kind === 'direct' ? [...memberIds, ...formerIds] : memberIds).filter((id) => id !== replica.userId);
  return (
    name ||
    (project &&
      others
        .map((id) => nameIn(project, id))
        .sort()
        .join(', ')) ||
    t`Chat`
  );
}

import { t } from '@lingui/core/macro';
import type { Project } from '@team-gantt/core/model/records';
import { isOwner } from '@team-gantt/core/rules/access';
import { showMembers } from '@/data/members';
import { notify } from '@/data/notices';
import { showPanel, usePanel } from '@/data/panel';
import { followSession, replica } from '@/data/replica';
import { useSession } from '@/data/session';
import { requireSignIn } from '@/data/sign-in';
import { localProjects } from '@/data/upload';

/** Uploading gives a project a new id. */
const uploadedCopy = ({ name, color }: Project): Project | undefined =>
  replica.state
    .projects()
    .filter((each) => isOwner(each, replica.userId) && each.name === name && each.color === color)
    .sort((a, b) => b.createdAt - a.createdAt)[0];

/** A project made without an account first has to get into one. `dirty` is whether its form has unsaved changes. */
export async function openMembers(project: Project, dirty: boolean): Promise<void> {
  if (useSession.getState()) return showMembers(project.id);

  // Signing in closes the form, so it must ask now.
  if (dirty) await showPanel(null);
  if ((dirty && usePanel.getState()) || !(await requireSignIn())) return;
  await followSession();
  const stayedLocal = (await localProjects()).some(({ id }) => id === project.id);
  const copy = stayedLocal ? undefined : uploadedCopy(project);
  const { name } = project;
  if (copy) showMembers(copy.id);
  else notify({ text: t`To share “${name}”, first upload it in My Page.` });
}

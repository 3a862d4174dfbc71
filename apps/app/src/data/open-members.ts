import { t } from '@lingui/core/macro';
import type { Project } from '@team-gantt/core/model/records';
import { showMembers } from './members';
import { notify } from './notices';
import { showPanel, usePanel } from './panel';
import { useSession } from './session';
import { requireSignIn } from './sign-in';
import { uploadedAs } from './upload';

/** A project made without an account first has to get into one. `dirty` is whether its form has unsaved changes. */
export async function openMembers(project: Project, dirty: boolean): Promise<void> {
  if (useSession.getState()) return showMembers(project.id);

  // Signing in closes the form, so it must ask now.
  if (dirty) await showPanel(null);
  if ((dirty && usePanel.getState()) || !(await requireSignIn())) return;
  const copyId = uploadedAs(project.id);
  const { name } = project;
  if (copyId) showMembers(copyId);
  else notify({ text: t`To share “${name}”, first upload it in My Page.` });
}

import { isOwner } from '@team-gantt/core/rules/access';
import { FREE_LIMITS } from '@team-gantt/core/rules/plans';
import { ownedTaskCount } from '@team-gantt/core/state/reader';
import { showPanel } from '@/data/panel';
import { requirePlan } from '@/data/plan';
import { replica } from '@/data/replica';
import type { Chart } from './chart';
import { mayArrange } from './rights';

// Both ask for the plan before the form is filled in. The mutation checks it again on saving.

const ownProjects = () => replica.state.projectsOwnedBy(replica.userId);

export async function newProject(): Promise<void> {
  if (ownProjects().length >= FREE_LIMITS.projects && !(await requirePlan('moreProjects'))) return;
  await showPanel({ kind: 'newProject' });
}

/** In the selected row's project, or else the one at the top of the screen, or else any that takes the user's tasks. */
export async function newTask({ scene, selectedRow, viewport }: Chart): Promise<void> {
  const rows = [selectedRow, scene.rowAt(Math.floor(viewport.position.row))];
  const section = [...rows.flatMap((row) => row?.section ?? []), ...scene.sections].find(mayArrange);
  if (!section) return newProject();
  const taskCount = ownedTaskCount(replica.state, replica.userId);
  const atLimit = isOwner(section.project, replica.userId) && taskCount >= FREE_LIMITS.tasks;
  if (!atLimit || (await requirePlan('moreTasks'))) await showPanel({ kind: 'newTask', projectId: section.id });
}

import { isOwner } from '@team-gantt/core/rules/access';
import { FREE_LIMITS } from '@team-gantt/core/rules/plans';
import { countedProjects, freeRoom } from '@team-gantt/core/rules/room';
import { showPanel } from '@/data/panel';
import { requirePlan } from '@/data/plan';
import { replica, takesNewTasks } from '@/data/replica';
import type { Chart } from './chart';

// Both ask for the plan before the form is filled in. The mutation checks it again on saving.

export async function newProject(): Promise<void> {
  if (
    countedProjects(replica.state, replica.userId).length >= FREE_LIMITS.projects &&
    !(await requirePlan('moreProjects'))
  )
    return;
  await showPanel({ kind: 'newProject' });
}

/** In the selected row's project, or else the one at the top of the screen, or else any that takes the user's tasks. */
export async function newTask({ scene, selectedRow, viewport }: Chart): Promise<void> {
  const rows = [selectedRow, scene.rowAt(Math.floor(viewport.position.row))];
  const inView = rows.flatMap((row) => row?.section.project ?? []);
  const project = [...inView, ...replica.state.projects()].find(takesNewTasks);
  if (!project) return newProject();
  const atLimit = isOwner(project, replica.userId) && freeRoom(replica.state, project) <= 0;
  if (!atLimit || (await requirePlan('moreTasks'))) await showPanel({ kind: 'newTask', projectId: project.id });
}

import { FREE_LIMITS } from '@team-gantt/core/rules/plans';
import { showPanel } from '@/data/panel';
import { requirePlan } from '@/data/plan';
import { replica } from '@/data/replica';
import type { Chart } from './chart';

// Both ask for the plan before the form is filled in. The mutation checks it again on saving.

export async function newProject(): Promise<void> {
  if (replica.state.projects().length >= FREE_LIMITS.projects && !(await requirePlan('moreProjects'))) return;
  await showPanel({ kind: 'newProject' });
}

/** In the selected row's project, or else the one at the top of the screen. */
export async function newTask(chart: Chart): Promise<void> {
  const { sections } = chart.scene;
  const section =
    (chart.selectedRow ?? chart.scene.rowAt(Math.floor(chart.viewport.position.row)))?.section ?? sections[0];
  if (!section) return newProject();
  const taskCount = sections.reduce((sum, each) => sum + each.taskCount, 0);
  if (taskCount >= FREE_LIMITS.tasks && !(await requirePlan('moreTasks'))) return;
  await showPanel({ kind: 'newTask', projectId: section.id });
}

import type { Day, DayRange } from '@team-gantt/core/model/day';
import type { Project, Task } from '@team-gantt/core/model/records';
import type { PlanState } from '@team-gantt/core/state/plan-state';

export interface DueTask {
  project: Project;
  task: Task;
  progress: number;
}

/** The unfinished tasks that end on each day of the range, project by project. A parent ends with its subtasks. */
export function dueTasksByDay(state: PlanState, { firstDay, lastDay }: DayRange): Map<Day, DueTask[]> {
  const byDay = new Map<Day, DueTask[]>();
  for (const project of state.projects().filter(({ archived }) => !archived)) {
    const tree = state.tree(project.id);
    for (const node of tree?.nodes ?? []) {
      const { endDate, progress } = node.summary;
      if (endDate < firstDay || endDate > lastDay || progress === 100 || tree?.node(node.task.id) !== node) continue;
      const due = byDay.get(endDate) ?? [];
      due.push({ project, task: node.task, progress });
      byDay.set(endDate, due);
    }
  }
  return byDay;
}

import type { Day, DayRange } from '@team-gantt/core/model/day';
import type { Dates } from '@team-gantt/core/model/records';
import { isMilestone } from '@team-gantt/core/rules/milestone';
import type { TaskNode } from '@team-gantt/core/state/nodes';

/** Days on which a person has the same number of tasks. */
export interface Run extends Dates {
  tasks: number;
}

const takesTime = (node: TaskNode) => node.task.progress < 100 && !isMilestone(node);

/** How many tasks one person has on each day. Finished tasks and milestones take none of it. */
export class Workload {
  /** How many of the tasks share a day with another. */
  readonly overlapping: number;
  private readonly first: Day;
  /** By days from the first, as is the next. */
  private readonly tasks: Int32Array;
  private readonly crowdedDaysBefore: Int32Array;

  constructor(lists: readonly (readonly TaskNode[])[]) {
    const forEachTask = (visit: (node: TaskNode) => void) => {
      for (const nodes of lists) for (const node of nodes) if (takesTime(node)) visit(node);
    };
    let [first, last] = [Infinity, -Infinity];
    forEachTask(({ task }) => {
      first = Math.min(first, task.startDate);
      last = Math.max(last, task.endDate);
    });
    const tasks = new Int32Array(Math.max(0, last - first + 2));
    const crowded = new Int32Array(tasks.length);
    forEachTask(({ task }) => {
      tasks[task.startDate - first]!++;
      tasks[task.endDate + 1 - first]!--;
    });
    for (let at = 1; at < tasks.length; at++) {
      crowded[at] = crowded[at - 1]! + Number(tasks[at - 1]! > 1);
      tasks[at]! += tasks[at - 1]!;
    }
    this.first = first;
    this.tasks = tasks;
    this.crowdedDaysBefore = crowded;

    let overlapping = 0;
    forEachTask((node) => (overlapping += Number(this.overlaps(node))));
    this.overlapping = overlapping;
  }

  overlaps(node: TaskNode): boolean {
    const { crowdedDaysBefore: before, first } = this;
    return takesTime(node) && before[node.task.endDate + 1 - first]! > before[node.task.startDate - first]!;
  }

  /** The busy stretches among the days. */
  runsIn({ firstDay, lastDay }: DayRange): Run[] {
    const runs: Run[] = [];
    for (let day = Math.max(firstDay, this.first); day <= lastDay; day++) {
      const tasks = this.tasks[day - this.first] ?? 0;
      const last = runs.at(-1);
      if (last?.tasks === tasks && last.endDate === day - 1) last.endDate = day;
      else if (tasks > 0) runs.push({ startDate: day, endDate: day, tasks });
    }
    return runs;
  }
}

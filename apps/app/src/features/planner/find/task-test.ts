import { startOfWeek, type Day, type Weekday } from '@team-gantt/core/model/day';
import type { Project } from '@team-gantt/core/model/records';
import { statusOf } from '@team-gantt/core/rules/status';
import type { TaskNode } from '@team-gantt/core/state/nodes';
import type { ProjectTree } from '@team-gantt/core/state/project-tree';
// Not by the app's alias, so that the benchmark can import this file.
import { fold, wordsOf } from '../../../ui/options';
import { personIn, type Criteria } from './criteria';

export type TaskTest = (node: TaskNode) => boolean;

/** By node index. Folding a title costs many times what searching it does, so it is done once. */
const folds = new WeakMap<ProjectTree, { titles: string[]; folded: string[] }>();

export function foldedTitles(tree: ProjectTree): (node: TaskNode) => string {
  const known = folds.get(tree) ?? { titles: [], folded: [] };
  folds.set(tree, known);
  const { titles, folded } = known;
  // Filled up front, since an array with wide gaps becomes a slow dictionary.
  while (titles.length < tree.nodes.length) folded[titles.push('') - 1] = '';
  return ({ index, task: { title } }) => {
    if (titles[index] !== title) folded[index] = fold((titles[index] = title));
    return folded[index] as string;
  };
}

/** Makes the test for each project. */
export function testFor(criteria: Criteria, today: Day, weekStart: Weekday) {
  const { personId, overdue, thisWeek, unfinished, byPerson } = criteria;
  const words = wordsOf(criteria.query);
  const week = startOfWeek(today, weekStart);
  return (project: Project, tree: ProjectTree): TaskTest => {
    const personOf = personIn(project);
    const titleOf = words.length > 0 && foldedTitles(tree);
    return (node) => {
      const { task, summary } = node;
      // A parent's dates and progress are its subtasks', which answer for themselves.
      if (node.children.length > 0 && (byPerson || (!titleOf && (!personId || task.assigneeId !== personId))))
        return false;
      if (personId !== null && personOf(task) !== personId) return false;
      if (unfinished && summary.progress === 100) return false;
      if (overdue && statusOf(summary, today) !== 'overdue') return false;
      if (thisWeek && (summary.endDate < week || summary.startDate > week + 6)) return false;
      if (!titleOf) return true;
      const title = titleOf(node);
      for (const word of words) if (!title.includes(word)) return false;
      return true;
    };
  };
}

export type TestFor = ReturnType<typeof testFor>;

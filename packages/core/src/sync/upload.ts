import type { Project } from '../model/records';
import type { ArgsOf } from '../mutations/run';
import { flatten } from '../state/nodes';
import type { ProjectTree } from '../state/project-tree';

/** The edit that makes a copy of a project. All its ids are new, so a second upload can never collide with a first. */
export function copyOf(
  { name, color, holidayRegion, workDays, archived }: Project,
  tree: ProjectTree,
  sortIndex: string,
  newId: () => string,
): ArgsOf<'importPlan'> {
  const nodes = flatten(tree.roots);
  const ids = new Map(nodes.map((node) => [node, newId()]));
  const idOf = (node: (typeof nodes)[number]) => ids.get(node) as string;
  return {
    projectId: newId(),
    newProject: { name, color, holidayRegion, workDays, archived, sortIndex },
    tasks: nodes.map((node) => {
      const { title, description, startDate, endDate, progress, milestone, sortIndex: key } = node.task;
      return {
        id: idOf(node),
        title,
        description,
        startDate,
        endDate,
        progress,
        milestone,
        sortIndex: key,
        parentId: node.parent && idOf(node.parent),
      };
    }),
    links: [...tree.edges()].map(({ from, to, link: { type, lag } }) => ({
      id: newId(),
      fromTaskId: idOf(from),
      toTaskId: idOf(to),
      type,
      lag,
    })),
    comments: nodes.flatMap((node) =>
      tree.comments.of(node.task.id).map(({ body, attachments, copiedFrom, createdAt }) => ({
        id: newId(),
        taskId: idOf(node),
        body,
        attachments,
        copiedFrom,
        createdAt,
      })),
    ),
  };
}

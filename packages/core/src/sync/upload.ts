import type { Project } from '../model/records';
import type { ArgsOf } from '../mutations/run';
import { flatten } from '../state/nodes';
import type { ProjectTree } from '../state/project-tree';

/**
 * The edit that copies a project under a new id, so that a second upload can never collide with a first. Its rows keep
 * their ids, by which a restore recognises them.
 */
export function copyOf(
  { name, color, holidayRegion, workDays, archived, received }: Project,
  tree: ProjectTree,
  sortIndex: string,
  projectId: string,
): ArgsOf<'importPlan'> {
  const tasks = flatten(tree.roots).map(({ task }) => task);
  return {
    projectId,
    newProject: { name, color, holidayRegion, workDays, archived, received, sortIndex },
    tasks: tasks.map(
      ({ projectId: _project, assigneeId: _assignee, updatedAt: _updated, deletedAt: _deleted, ...task }) => task,
    ),
    links: [...tree.edges()].map(({ link: { id, fromTaskId, toTaskId, type, lag } }) => ({
      id,
      fromTaskId,
      toTaskId,
      type,
      lag,
    })),
    comments: tasks.flatMap(({ id }) => tree.comments.of(id)),
  };
}

import type { TaskFields } from '@team-gantt/core/model/schemas';
import type { ArgsOf } from '@team-gantt/core/mutations/run';
import { fieldsAt, lastPlace } from '@team-gantt/core/rules/placement';
import type { ProjectTree } from '@team-gantt/core/state/project-tree';
import type { Saved } from './task-form';

/** A task's id → whether the user added it to "Depends on" or took it away. */
export type LinkEdits = ReadonlyMap<string, boolean>;

export interface Target {
  projectId: string;
  taskId: string;
  tree: ProjectTree;
  saved: Saved;
}

/** A predecessor's id → its link's id. */
function linksInto({ tree, taskId }: Target): Map<string, string> {
  const links = (tree.node(taskId)?.edges ?? []).map((edge) => edge.link).filter((link) => link.toTaskId === taskId);
  return new Map(links.map((link) => [link.fromTaskId, link.id]));
}

/** The tasks that "Depends on" shows, and how that differs from the plan. */
export function reviewLinks(target: Target, edits: LinkEdits) {
  const stored = linksInto(target);
  const added = [...edits.keys()].filter((id) => edits.get(id) && !stored.has(id) && target.tree.node(id));
  return {
    shown: [...stored.keys()].filter((id) => edits.get(id) !== false).concat(added),
    added,
    removedLinks: [...stored].filter(([id]) => edits.get(id) === false).map(([, linkId]) => linkId),
  };
}

/** The one edit that saves the form. A new or re-parented task goes last among its siblings. */
export function taskEdit(
  target: Target,
  changed: Partial<TaskFields>,
  links: LinkEdits,
  newId: () => string,
): ArgsOf<'editTasks'> {
  const { projectId, taskId, tree, saved } = target;
  const { added, removedLinks } = reviewLinks(target, links);
  const { parentId } = changed;
  const lastKey = () => fieldsAt(tree, lastPlace(tree, (parentId && tree.node(parentId)) || null)).sortIndex;
  const linkEdits = {
    projectId,
    addLinks: added.map((fromTaskId) => ({ id: newId(), fromTaskId, toTaskId: taskId })),
    removeLinks: removedLinks,
  };
  if (saved.isNew) {
    const { title, startDate, endDate } = saved;
    return { ...linkEdits, add: [{ id: taskId, title, startDate, endDate, ...changed, sortIndex: lastKey() }] };
  }
  const fields = parentId === undefined ? changed : { ...changed, sortIndex: lastKey() };
  return { ...linkEdits, update: [{ id: taskId, fields }] };
}

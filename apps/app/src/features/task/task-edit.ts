import type { LinkFields, TaskFields } from '@team-gantt/core/model/schemas';
import { holds } from '@team-gantt/core/mutations/mutation';
import type { ArgsOf } from '@team-gantt/core/mutations/run';
import { fieldsAt, lastPlace } from '@team-gantt/core/rules/placement';
import type { TaskNode } from '@team-gantt/core/state/nodes';
import type { ProjectTree } from '@team-gantt/core/state/project-tree';
import type { Saved } from './task-form';

/** A predecessor's id → what the user has set on its link, or null if they took it away. */
export type LinkEdits = ReadonlyMap<string, LinkFields | null>;

export interface Target {
  projectId: string;
  taskId: string;
  tree: ProjectTree;
  saved: Saved;
}

interface Dependency {
  from: TaskNode;
  link: LinkFields;
}

/** The links that "Depends on" shows, and how they differ from the plan. */
export function reviewLinks({ tree, taskId }: Target, edits: LinkEdits) {
  const stored = (tree.node(taskId)?.edges ?? []).filter(({ link }) => link.toTaskId === taskId);
  const shown: Dependency[] = [];
  const updated: { id: string; fromTaskId: string; fields: LinkFields }[] = [];
  const removed: string[] = [];
  for (const { from, link } of stored) {
    const fields = edits.get(link.fromTaskId);
    if (fields === null) removed.push(link.id);
    else shown.push({ from, link: { ...link, ...fields } });
    if (fields && !holds(link, fields)) updated.push({ id: link.id, fromTaskId: link.fromTaskId, fields });
  }
  const linked = new Set(stored.map(({ from }) => from));
  const added = [...edits].flatMap(([id, link]): Dependency | [] => {
    const from = tree.node(id);
    return from && link && !linked.has(from) ? { from, link } : [];
  });
  return { shown: shown.concat(added), added, updated, removed };
}

/** The one edit that saves the form. A new or re-parented task goes last among its siblings. */
export function taskEdit(
  target: Target,
  changed: Partial<TaskFields>,
  links: LinkEdits,
  newId: () => string,
): ArgsOf<'editTasks'> {
  const { projectId, taskId, tree, saved } = target;
  const { added, updated, removed } = reviewLinks(target, links);
  const { parentId } = changed;
  const lastKey = () => fieldsAt(tree, lastPlace(tree, (parentId && tree.node(parentId)) || null)).sortIndex;
  const linkEdits = {
    projectId,
    addLinks: added.map(({ from, link }) => ({ ...link, id: newId(), fromTaskId: from.task.id, toTaskId: taskId })),
    updateLinks: updated.map(({ id, fields }) => ({ id, fields })),
    removeLinks: removed,
  };
  if (saved.isNew) {
    const { title, startDate, endDate } = saved;
    return { ...linkEdits, add: [{ id: taskId, title, startDate, endDate, ...changed, sortIndex: lastKey() }] };
  }
  const fields = parentId === undefined ? changed : { ...changed, sortIndex: lastKey() };
  return { ...linkEdits, update: [{ id: taskId, fields }] };
}

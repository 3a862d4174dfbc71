import { isMilestone } from '@team-gantt/core/rules/milestone';
import { isSortKey, keyBetween } from '@team-gantt/core/rules/order';
import type { TaskNode } from '@team-gantt/core/state/nodes';
import type { ProjectTree } from '@team-gantt/core/state/project-tree';
import type { z } from 'zod';
import { HttpError } from '../http/errors';
import { refusalError } from './refusal-error';
import type { taskBody } from './schemas';

type SentTask = z.infer<typeof taskBody>;

const fieldsOf = ({ id: _id, updatedAt: _updated, deletedAt: _deleted, description, ...fields }: SentTask) => ({
  ...fields,
  description: description === null ? '' : description,
});

function updateOf(sent: SentTask, { task, summary, children }: TaskNode) {
  const fields = fieldsOf(sent);
  // A parent is listed with its roll-up, and sending that back is no edit.
  if (children.length > 0 && fields.progress === summary.progress) delete fields.progress;
  const { startDate, endDate, ...rest } = fields;
  const isRollup = children.length > 0 && startDate === summary.startDate && endDate === summary.endDate;
  if (isRollup || (startDate === undefined && endDate === undefined)) return { id: task.id, fields: rest };
  return { id: task.id, fields: { ...rest, startDate: startDate ?? task.startDate, endDate: endDate ?? task.endDate } };
}

/** The flag would be stored and then not count. A milestone that is sent back longer just stops being one. */
function checkMilestone({ milestone, startDate, endDate }: SentTask, node: TaskNode | undefined): void {
  if (!milestone || (node && isMilestone(node))) return;
  if (node?.children.length || (startDate ?? node?.task.startDate) !== (endDate ?? node?.task.endDate))
    throw new HttpError(400, 'invalid', 'A milestone starts and ends on one day, and has no subtasks.');
}

/** Gives a key to each new task that has none, after its siblings both stored and sent. */
function appending(tree: ProjectTree, sent: SentTask[]): (task: SentTask) => string {
  const lastKeys = new Map<string | null, string>();
  const lastKeyUnder = (parentId: string | null) =>
    lastKeys.get(parentId) ?? (parentId ? tree.node(parentId)?.children : tree.roots)?.at(-1)?.task.sortIndex;
  for (const { id, parentId = tree.task(id)?.parentId ?? null, sortIndex } of sent) {
    if (sortIndex && isSortKey(sortIndex) && sortIndex > (lastKeyUnder(parentId) ?? ''))
      lastKeys.set(parentId, sortIndex);
  }
  return ({ parentId = null }) => {
    const key = keyBetween(lastKeyUnder(parentId) ?? null, null);
    lastKeys.set(parentId, key);
    return key;
  };
}

/** The arguments of `editTasks` for a PUT. Edits of deleted tasks are left out, since a delete wins. */
export function taskEdits(projectId: string, tree: ProjectTree, sent: SentTask[]) {
  if (new Set(sent.map(({ id }) => id)).size < sent.length) throw refusalError({ code: 'exists' });
  const keyFor = appending(tree, sent);
  const [add, update, remove]: [object[], object[], string[]] = [[], [], []];
  for (const task of sent) {
    const node = tree.node(task.id);
    if (node || !tree.task(task.id)) checkMilestone(task, node);
    if (typeof task.deletedAt === 'number') remove.push(task.id);
    else if (node) update.push(updateOf(task, node));
    else if (!tree.task(task.id))
      add.push({ ...fieldsOf(task), id: task.id, sortIndex: task.sortIndex ?? keyFor(task) });
  }
  return { projectId, add, update, remove };
}

import { DEFAULTS } from '@team-gantt/core/model/defaults';
import type { Link } from '@team-gantt/core/model/records';
import { typeOf } from '@team-gantt/core/rules/link-rules';
import type { TaskNode } from '@team-gantt/core/state/nodes';
import type { ProjectTree } from '@team-gantt/core/state/project-tree';
import type { z } from 'zod';
import { HttpError } from '../http/errors';
import { cursorAfter, tasksAfter } from './list-tasks';
import { refusalError } from './refusal-error';
import type { linkBody, linkReply } from './schemas';

const PAGE_LINKS = 1000;

export const linkJson = (link: Link): z.infer<typeof linkReply> => ({
  id: link.id,
  projectId: link.projectId,
  fromTaskId: link.fromTaskId,
  toTaskId: link.toTaskId,
  type: typeOf(link),
  lag: link.lag ?? DEFAULTS.lag,
});

/** A page of live links, in the display order of their successors. One task's are never split. */
export function listLinks(tree: ProjectTree, cursor: string | undefined) {
  const links = [];
  let last: TaskNode | null = null;
  for (const node of tasksAfter(tree, cursor)) {
    if (links.length >= PAGE_LINKS) return { links, next: cursorAfter(last) };
    for (const { to, link } of node.edges) if (to === node) links.push(linkJson(link));
    last = node;
  }
  return { links };
}

/** The arguments of `editTasks` for a PUT. Edits of deleted links are left out, since a delete wins. */
export function linkEdits(projectId: string, tree: ProjectTree, sent: z.infer<typeof linkBody>[]) {
  if (new Set(sent.map(({ id }) => id)).size < sent.length) throw refusalError({ code: 'exists' });
  const [addLinks, updateLinks, removeLinks]: [object[], object[], string[]] = [[], [], []];
  for (const { id, fromTaskId, toTaskId, type, lag, deletedAt } of sent) {
    const link = tree.edge(id)?.link;
    if (typeof deletedAt === 'number') removeLinks.push(id);
    else if (link) {
      if ((fromTaskId ?? link.fromTaskId) !== link.fromTaskId || (toTaskId ?? link.toTaskId) !== link.toTaskId)
        throw new HttpError(400, 'invalid', "A link's tasks cannot change. Delete it and add another.");
      updateLinks.push({ id, fields: { type, lag } });
    } else if (!tree.link(id)) addLinks.push({ id, fromTaskId, toTaskId, type, lag });
  }
  return { projectId, addLinks, updateLinks, removeLinks };
}

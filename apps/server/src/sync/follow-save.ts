import { isLive } from '@team-gantt/core/model/records';
import { claimAttachments } from '../attachments/claim';
import type { Db } from '../db/database';
import { queueNotices } from '../notifications/queue';
import type { ProjectCopy } from './project-copy';

/** What else a user's saved changes bring about in their transaction. Resolves to who has notices to read. */
export async function followSave(
  trx: Db,
  { id: projectId, changes }: ProjectCopy,
  actorId: string,
  now: number,
): Promise<string[]> {
  const comments = changes.flatMap(({ table, before, after }) => (table === 'comments' && !before ? after : []));
  for (const { id, attachments } of comments)
    await claimAttachments(trx, { projectId, authorId: actorId, parent: { type: 'comment', id }, attachments });
  const assigned = changes.flatMap(({ table, before, after }) =>
    table === 'tasks' && isLive(after) && after.assigneeId !== null && after.assigneeId !== before?.assigneeId
      ? after
      : [],
  );
  return queueNotices(trx, { actorId, projectId, now, assigned, comments });
}

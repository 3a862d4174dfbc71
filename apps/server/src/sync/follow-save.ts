import { isLive, type Change } from '@team-gantt/core/model/records';
import { claimAttachments } from '../attachments/claim';
import type { Db } from '../db/database';
import { queueNotices } from '../notifications/queue';
import type { ProjectCopy } from './project-copy';

const newComments = (changes: Change[]) =>
  changes.flatMap(({ table, before, after }) => (table === 'comments' && !before ? after : []));

const newlyAssigned = (changes: Change[]) =>
  changes.flatMap(({ table, before, after }) =>
    table === 'tasks' && isLive(after) && after.assigneeId !== null && after.assigneeId !== before?.assigneeId
      ? after
      : [],
  );

/** What else a user's saved edits bring about in their transaction. Resolves to who has notices to read. */
export async function followSave(
  trx: Db,
  { id: projectId, edits }: ProjectCopy,
  actorId: string,
  now: number,
): Promise<string[]> {
  for (const { id, authorId, attachments } of newComments(edits.flatMap(({ changes }) => changes)))
    await claimAttachments(trx, { projectId, authorId, parent: { type: 'comment', id }, attachments });
  // What a backup brings back is no news.
  const news = edits.flatMap(({ name, changes }) => (name === 'restorePlan' ? [] : changes));
  return queueNotices(trx, { actorId, projectId, now, assigned: newlyAssigned(news), comments: newComments(news) });
}

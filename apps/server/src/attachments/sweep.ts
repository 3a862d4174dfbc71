import { MS_PER_DAY } from '@team-gantt/core/model/day';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import type { Services } from '../services';
import { withParents } from './parents';
import { addUsage } from './quota';
import type { FileStorage } from './storage';

export type Filing = Pick<Services, 'db' | 'now' | 'settings'> & { storage: FileStorage };

const UNDO_DAYS = 30;
const UNCLAIMED_DAYS = 7;
const BATCH = 200;

/** When its task or project was deleted, or null. */
const deletedAt = sql<number | null>`greatest(p.deleted_at, t.deleted_at)`;

const isGarbage = (now: number) => {
  const undoEnded = now - UNDO_DAYS * MS_PER_DAY;
  return sql<boolean>`(p.id is null
    or (${deletedAt} < ${undoEnded} and a.hidden_at < ${undoEnded})
    or case a.parent_type
      when 'comment' then t.id is null or c.deleted_at is not null
      when 'message' then m.id is null or m.deleted_at is not null
      else a.created_at < ${now - UNCLAIMED_DAYS * MS_PER_DAY} end)`;
};

/** Undo's days count from a deletion's arrival, and one made offline may bear a much older time. */
async function noteHidden(db: Db, now: number): Promise<void> {
  const changed = withParents(db)
    .select(['a.project_id', 'a.id', sql<number | null>`case when a.hidden_at is null then ${now}::int8 end`.as('at')])
    .where(sql<boolean>`(a.hidden_at is null) <> (${deletedAt} is null)`)
    .forUpdate('a')
    .skipLocked();
  await sql`update attachments set hidden_at = changed.at from (${changed}) changed
    where attachments.project_id = changed.project_id and attachments.id = changed.id`.execute(db);
}

/** The files go while their rows are locked and before those do, so a crash leaves nothing that no row names. */
async function removeBatch({ db, now, storage }: Filing, projectId: string, ids: string[]): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const inBatch = withParents(trx).where('a.project_id', '=', projectId);
    const locked = await inBatch.select('a.id').where('a.id', 'in', ids).forUpdate('a').skipLocked().execute();
    // Judged again in a statement of its own, which sees every post that had claimed a row before the lock.
    const garbage = inBatch
      .select('a.id')
      .where('a.id', '=', sql<string>`any(${locked.map(({ id }) => id)}::uuid[])`)
      .where(isGarbage(now()));
    const removed = await trx
      .deleteFrom('attachments')
      .where('project_id', '=', projectId)
      .where('id', 'in', garbage)
      .returning(['id', 'owner_id', 'bytes'])
      .execute();
    if (!removed[0]) return;
    await storage.remove(removed.map(({ id }) => ({ projectId, id })));
    await addUsage(trx, removed[0].owner_id, -removed.reduce((sum, { bytes }) => sum + (bytes ?? 0), 0));
  });
}

/** Removes the files that nobody can get back to, of one owner or of all. Any number of nodes may do so at once. */
export async function removeGarbage(filing: Filing, ownerId?: string): Promise<void> {
  const garbage = withParents(filing.db).where(isGarbage(filing.now()));
  const projects = await (ownerId ? garbage.where('a.owner_id', '=', ownerId) : garbage)
    .select(['a.project_id', sql<string[]>`json_agg(a.id)`.as('ids')])
    .groupBy('a.project_id')
    .execute();
  for (const { project_id: projectId, ids } of projects) {
    for (let start = 0; start < ids.length; start += BATCH)
      await removeBatch(filing, projectId, ids.slice(start, start + BATCH));
  }
}

export async function sweep(filing: Filing): Promise<void> {
  await noteHidden(filing.db, filing.now());
  await removeGarbage(filing);
  await filing.storage.dropStaged(filing.now() - MS_PER_DAY);
}

import { sql } from 'kysely';
import type { Db } from '../db/database';
import { HttpError } from '../http/errors';
import { projectDeleted, requireMember } from '../projects/membership';
import { withParents } from './parents';
import type { FileKey } from './storage';

export const noSuchFile = () => new HttpError(404, 'not_found', 'There is no such file, or it is not yours to read.');

export async function requireLiveProject(db: Db, projectId: string, userId: string): Promise<void> {
  const { deleted } = await requireMember(db, projectId, userId);
  if (deleted) throw projectDeleted();
}

/** The file's row, for those who can read its post, or for its uploader while it has none. */
export async function requireReadable(db: Db, { projectId, id }: FileKey, userId: string) {
  await requireLiveProject(db, projectId, userId);
  const file = await withParents(db)
    .select(['a.name', 'a.bytes', 'a.served_as'])
    .where('a.project_id', '=', projectId)
    .where('a.id', '=', id)
    .where(
      sql<boolean>`case a.parent_type
        when 'comment' then t.id is not null and t.deleted_at is null and c.deleted_at is null
        when 'message' then m.id is not null and m.deleted_at is null and exists (
          select from conversation_members where conversation_id = m.conversation_id and user_id = ${userId} and active)
        else a.uploader_id = ${userId} end`,
    )
    .executeTakeFirst();
  if (!file) throw noSuchFile();
  return file;
}

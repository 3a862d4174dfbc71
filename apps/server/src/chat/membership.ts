import { sql } from 'kysely';
import type { Db } from '../db/database';

/** The conversations that the user can read, as `c`, with the user's own row as `m`. */
export const readableBy = (userId: unknown) => sql`conversation_members m
  join conversations c on c.id = m.conversation_id and m.user_id = ${userId} and m.active
  join projects on projects.id = c.project_id and projects.deleted_at is null`;

export async function membersOf(db: Db, conversationIds: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('conversation_members')
    .select('user_id')
    .distinct()
    .where(sql<boolean>`conversation_id = any(${conversationIds}::uuid[]) and active`)
    .execute();
  return rows.map(({ user_id }) => user_id);
}

/**
 * Someone who leaves a project is out of all its chats. If they come back, so do their direct chats, while a group
 * has to add them again. Resolves to the users whose chats have changed. The transaction must hold the project's lock.
 */
export async function followMembership(trx: Db, projectId: string, userId: string, joined: boolean): Promise<string[]> {
  const changed = await trx
    .updateTable('conversations')
    .set({ seq: sql`seq + 1` })
    .where('project_id', '=', projectId)
    .where('kind', 'in', joined ? ['direct'] : ['direct', 'group'])
    .where('id', 'in', trx.selectFrom('conversation_members').select('conversation_id').where('user_id', '=', userId))
    .returning('id')
    .execute();
  if (changed.length === 0) return [];
  const ids = changed.map(({ id }) => id);
  await trx
    .updateTable('conversation_members')
    .set({ active: joined })
    .where('user_id', '=', userId)
    .where('conversation_id', 'in', ids)
    .execute();
  return [userId, ...(await membersOf(trx, ids))];
}

import type { Attachment } from '@team-gantt/core/model/posts';
import { sql } from 'kysely';
import type { Db } from '../db/database';

export interface Claim {
  projectId: string;
  authorId: string;
  parent: { type: 'comment' | 'message'; id: string; conversationId?: string };
  attachments: readonly Attachment[];
}

/**
 * Binds files to a post, in the transaction that stores it, whether or not their bytes have arrived. An id that is
 * someone else's, or that has a post already, stays as it is, so naming a file never widens who can read it.
 */
export async function claimAttachments(trx: Db, { projectId, authorId, parent, attachments }: Claim): Promise<void> {
  if (attachments.length === 0) return;
  const json = JSON.stringify(attachments.map(({ id, name }) => ({ id, name })));
  // In one order, so that two posts that name the same files cannot deadlock.
  await sql`insert into attachments as a
      (project_id, id, owner_id, uploader_id, parent_type, parent_id, conversation_id, name, created_at)
    select distinct on (file.id) p.id, file.id, p.owner_id, ${authorId}::uuid, ${parent.type}, ${parent.id}::uuid,
      ${parent.conversationId ?? null}::uuid, file.name, (extract(epoch from now()) * 1000)::int8
    from projects p, json_to_recordset(${json}::text::json) as file (id uuid, name text)
    where p.id = ${projectId} order by file.id
    on conflict (project_id, id) do update set parent_type = excluded.parent_type, parent_id = excluded.parent_id,
      conversation_id = excluded.conversation_id, name = excluded.name
    where a.parent_id is null and a.uploader_id = excluded.uploader_id`.execute(trx);
}

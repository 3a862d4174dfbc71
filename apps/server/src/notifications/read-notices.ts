import type { NoticeKind } from '@team-gantt/core/api/notifications';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import type { NotificationTables } from './tables';

export type NoticeRow = Omit<NotificationTables['notices'], 'id' | 'tries'> & { id: string; tries: number };

/** A notice with all that it tells of, as that stands now. What its kind lacks is empty. */
export interface Notice {
  id: string;
  kind: NoticeKind;
  count: number;
  language: string;
  pushToken: string | null;
  actor: string;
  actorEmail: string;
  projectId: string;
  project: string;
  subjectId: string;
  /** The task's title or the group's name. */
  subject: string;
  isGroup: boolean;
  text: string;
  files: number;
}

/**
 * Leaves out what no longer holds: the post or task is deleted, the invite is answered, the reader has left, muted or
 * read it, or their device has turned that kind off. Oldest first.
 */
export async function readNotices(db: Db, notices: readonly NoticeRow[]): Promise<Notice[]> {
  if (notices.length === 0) return [];
  const { rows } = await sql<Notice>`
    select n.id, n.kind, n.count, device.language, device.push_token as "pushToken",
      actor.display_name as actor, actor.email as "actorEmail", p.id as "projectId", p.name as project,
      coalesce(n.subject_id::text, '') as "subjectId", coalesce(task.title, chat.name, '') as subject,
      coalesce(chat.kind = 'group', false) as "isGroup",
      left(coalesce(comment.body, message.body, ''), 1000) as text,
      jsonb_array_length(coalesce(comment.attachments, message.attachments, '[]')) as files
    from json_populate_recordset(null::notices, ${JSON.stringify(notices)}::text::json) n
    join notice_devices device on device.session_id = n.session_id and n.kind = any(device.kinds)
    join users reader on reader.id = device.user_id
    join users actor on actor.id = n.actor_id
    join projects p on p.id = n.project_id and p.deleted_at is null
    join memberships member on member.project_id = p.id and member.email = reader.email
      and member.status = case n.kind when 'invite' then 'invited' else 'accepted' end
    left join tasks task on n.kind <> 'message' and task.project_id = p.id and task.id = n.subject_id
      and task.deleted_at is null
    left join comments comment on n.kind = 'comment' and comment.project_id = p.id and comment.id = n.post_id
      and comment.deleted_at is null
    left join conversations chat on n.kind = 'message' and chat.id = n.subject_id
    left join conversation_members seat on seat.conversation_id = chat.id and seat.user_id = reader.id
    left join messages message on message.conversation_id = chat.id and message.id = n.post_id
      and message.deleted_at is null
    where case n.kind
      when 'assignment' then n.count > 1 or task.assignee_id = reader.id
      when 'comment' then task.id is not null and comment.id is not null
      when 'message' then seat.active and not seat.muted and message.n > seat.read_to
      else true
    end
    order by n.created_at, message.n`.execute(db);
  return rows;
}

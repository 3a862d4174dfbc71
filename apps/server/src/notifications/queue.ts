import type { NoticeKind } from '@team-gantt/core/api/notifications';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import type { Events } from '../events/events';

/** Long enough for another device of the reader's to say that it has the thread in view. */
export const PUSH_DELAY_MS = 2000;

/** What one user has just done in a project. */
export interface News {
  actorId: string;
  projectId: string;
  now: number;
  /** Live tasks whose assignee has changed. Rows of tasks fit. */
  assigned?: readonly { id: string; assigneeId: string | null }[];
  /** New comments, oldest first. Rows of comments fit, and restored copies are passed over. */
  comments?: readonly { id: string; taskId: string; copiedFrom?: unknown }[];
  /** New messages, in the same way. */
  messages?: readonly { id: string; conversationId: string; copiedFrom?: unknown }[];
  /** An address that has been invited. */
  invited?: string;
}

interface Item {
  /** The reader, where it is known beforehand. */
  user_id?: string;
  subject_id?: string;
  post_id?: string;
  count: number;
}

/** Who hears of `item`. Whether they are still in the project is asked when the notice goes out. */
const READERS: Record<NoticeKind, (news: News) => RawBuilder<unknown>> = {
  invite: ({ invited }) => sql`select id from users where email = ${invited}`,
  assignment: () => sql`select item.user_id`,
  comment: ({ projectId }) => sql`
    select owner_id from projects where id = ${projectId}
    union select assignee_id from tasks where project_id = ${projectId} and id = item.subject_id
    union select author_id from comments
      where project_id = ${projectId} and task_id = item.subject_id and deleted_at is null`,
  message: () => sql`
    select user_id from conversation_members where conversation_id = item.subject_id and active and not muted`,
};

/** One for each assignee, however many tasks they got. */
function assignments({ assigned = [], actorId }: News): Item[] {
  const byAssignee = new Map<string, Item>();
  for (const { id, assigneeId } of assigned) {
    if (assigneeId === null || assigneeId === actorId) continue;
    const count = (byAssignee.get(assigneeId)?.count ?? 0) + 1;
    byAssignee.set(assigneeId, { user_id: assigneeId, subject_id: id, count });
  }
  return [...byAssignee.values()];
}

/** Posts that arrive together, as from a device that was offline, make one notice for each thread. */
function lastPosts<Post extends { id: string; copiedFrom?: unknown }>(
  posts: readonly Post[] = [],
  threadOf: (post: Post) => string,
): Item[] {
  const last = new Map(posts.filter((post) => !post.copiedFrom).map((post) => [threadOf(post), post.id]));
  return [...last].map(([thread, id]) => ({ subject_id: thread, post_id: id, count: 1 }));
}

async function insert(trx: Db, news: News, kind: NoticeKind, items: Item[]): Promise<string[]> {
  if (items.length === 0) return [];
  const { actorId, projectId, now } = news;
  // The lock makes a device that signs out meanwhile drop out here, rather than fail the edit on the foreign key.
  const { rows } = await sql<{ user_id: string }>`
    with wanted as (
      select device.session_id, device.user_id, device.push_token, item.subject_id, item.post_id, item.count
      from json_to_recordset(${JSON.stringify(items)}::text::json)
        as item (user_id uuid, subject_id uuid, post_id uuid, count int)
      cross join lateral (${READERS[kind](news)}) as reader (id)
      join notice_devices device on device.user_id = reader.id
      where reader.id <> ${actorId} and ${kind} = any(device.kinds)
      for key share of device
    ), queued as (
      insert into notices (session_id, kind, actor_id, project_id, subject_id, post_id, count, created_at, push_at)
      select session_id, ${kind}, ${actorId}, ${projectId}, subject_id, post_id, count, ${now},
        case when push_token is not null then ${now + PUSH_DELAY_MS}::int8 end
      from wanted
    )
    select distinct user_id from wanted`.execute(trx);
  return rows.map((row) => row.user_id);
}

/**
 * Call it in the transaction that holds the news, once its rows are written. It runs no query if there is none.
 * Resolves to the readers, for `announceNotices`.
 */
export async function queueNotices(trx: Db, news: News): Promise<string[]> {
  const comments = lastPosts(news.comments, (comment) => comment.taskId);
  const messages = lastPosts(news.messages, (message) => message.conversationId);
  return [
    ...(await insert(trx, news, 'invite', news.invited ? [{ count: 1 }] : [])),
    ...(await insert(trx, news, 'assignment', assignments(news))),
    ...(await insert(trx, news, 'comment', comments)),
    ...(await insert(trx, news, 'message', messages)),
  ];
}

/** Call it after the commit. It wakes the readers' open devices, and the sender of pushes. */
export function announceNotices(events: Pick<Events, 'publish'>, readers: readonly string[]): void {
  for (const id of new Set(readers)) events.publish({ kind: 'notices', id });
}

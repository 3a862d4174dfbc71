import {
  MAX_UNREAD,
  PAGE_MESSAGES,
  type ChatExchange,
  type ChatRequest,
  type MessagePage,
} from '@team-gantt/core/chat/protocol';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { HttpError } from '../http/errors';
import { sealConversation, sealMessages } from '../recovery/chat';
import type { Services } from '../services';
import { readableBy } from './membership';

/** A device that is further behind than this starts again from the newest messages. */
const MAX_CHANGES = 200;
const FRESH_MESSAGES = 50;
const UPDATES_PER_REPLY = 20;

/** The `messages` row named `x`. */
const messageJson = sql`json_strip_nulls(json_build_object('copiedFrom', x.copied_from))::jsonb || jsonb_build_object(
  'id', x.id, 'n', x.n, 'senderId', x.sender_id, 'body', x.body, 'attachments', x.attachments,
  'createdAt', x.created_at, 'deletedAt', x.deleted_at
)`;

const messagesWhere = (condition: RawBuilder<unknown>) => sql`(
  select coalesce(jsonb_agg(${messageJson} order by x.n), '[]') from messages x
  where x.conversation_id = c.id and ${condition}
)`;

const membersWhere = (active: boolean) => sql`(
  select coalesce(json_agg(user_id order by user_id), '[]') from conversation_members
  where conversation_id = c.id and active = ${sql.lit(active)}
)`;

const knownRows = (known: ChatRequest['known']) => {
  const json = JSON.stringify(Object.entries(known).map(([id, cursor]) => ({ ...cursor, id })));
  return sql`json_to_recordset(${json}::text::json) as k (id uuid, epoch text, seq int8, "readTo" int8)`;
};

/** Moves the user's read marks up to the device's. Resolves to whether any moved. */
export async function advanceReadMarks(db: Db, userId: string, known: ChatRequest['known']): Promise<boolean> {
  if (Object.keys(known).length === 0) return false;
  const { rows } = await sql`
    update conversation_members m set read_to = least(k."readTo", c.length)
    from ${knownRows(known)} join conversations c on c.id = k.id and c.epoch::text = k.epoch
    where m.conversation_id = k.id and m.user_id = ${userId} and m.active and m.read_to < least(k."readTo", c.length)
    returning 1`.execute(db);
  return rows.length > 0;
}

/** How the user's chats differ from what the device knows, from one snapshot. */
export async function pullChats(
  { db, keys }: Services,
  userId: string,
  known: ChatRequest['known'],
): Promise<Omit<ChatExchange, 'results'>> {
  const { rows } = await sql<Pick<ChatExchange, 'updates'> & { readable: string[] }>`
    with readable as (
      select c.*, m.read_to, m.muted, k.seq as known_seq, k."readTo" as known_read_to,
        k.epoch is distinct from c.epoch::text or k.seq not between c.seq - ${MAX_CHANGES} and c.seq as fresh
      from ${readableBy(userId)} left join ${knownRows(known)} on k.id = c.id
    ), changed as (
      select * from readable where fresh or seq > known_seq or read_to > known_read_to limit ${UPDATES_PER_REPLY}
    )
    select (select coalesce(json_agg(id), '[]') from readable) as readable, (
      select coalesce(json_agg(json_build_object(
        'fresh', c.fresh,
        'messages', case when c.fresh then ${messagesWhere(sql`x.n > c.length - ${FRESH_MESSAGES}`)}
          else ${messagesWhere(sql`x.seq > c.known_seq`)} end,
        'conversation', json_build_object(
          'id', c.id, 'projectId', c.project_id, 'kind', c.kind, 'name', c.name, 'createdAt', c.created_at,
          'epoch', c.epoch, 'seq', c.seq, 'readTo', c.read_to, 'muted', c.muted,
          'memberIds', ${membersWhere(true)}, 'formerIds', ${membersWhere(false)},
          'last', ${messagesWhere(sql`x.n = c.length`)} -> 0,
          'unread', (select count(*) from (
            select from messages
            where conversation_id = c.id and n > c.read_to and sender_id <> ${userId} and deleted_at is null
            order by n limit ${MAX_UNREAD}
          ) unread)
        )
      )), '[]') from changed c
    ) as updates`.execute(db);
  const [readable, updates] = [new Set(rows[0]?.readable), rows[0]?.updates ?? []];
  return {
    updates: updates.map(({ fresh, conversation, messages }) => ({
      fresh,
      conversation: sealConversation(keys.seals, conversation),
      messages: sealMessages(keys.seals, conversation, messages),
    })),
    gone: Object.keys(known).filter((id) => !readable.has(id)),
    more: updates.length === UPDATES_PER_REPLY,
  };
}

export async function readMessages(
  { db, keys }: Services,
  userId: string,
  id: string,
  before?: number,
): Promise<MessagePage> {
  const end = sql`least(${before ?? null}::int8, c.length + 1)::int`;
  const { rows } = await sql<MessagePage>`
    select c.epoch, c.seq, ${messagesWhere(sql`x.n >= ${end} - ${PAGE_MESSAGES} and x.n < ${end}`)} as messages
    from ${readableBy(userId)} where c.id = ${id}`.execute(db);
  if (!rows[0]) throw new HttpError(403, 'forbidden', 'You are not in this conversation.');
  return { ...rows[0], messages: sealMessages(keys.seals, { ...rows[0], id }, rows[0].messages) };
}

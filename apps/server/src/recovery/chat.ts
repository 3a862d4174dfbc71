import { randomUUID } from 'node:crypto';
import { sharedPartOf, type ChatRequest, type Conversation, type Message } from '@team-gantt/core/chat/protocol';
import { sql } from 'kysely';
import { z } from 'zod';
import { claimAttachments } from '../attachments/claim';
import { membersOf } from '../chat/membership';
import type { Db } from '../db/database';
import type { Services } from '../services';
import { anyEpoch } from '../sync/schemas';
import { firstSeqAt, lastRestore } from './epoch';
import { sealed, Sealer, type Unsealed } from './seals';

type Shared = ReturnType<typeof sharedPartOf>;

export const chatOffer = z.object({ epoch: anyEpoch, conversation: sealed, messages: z.array(sealed) });

export function sealMessages(
  key: Buffer,
  { id, epoch, seq }: Pick<Conversation, 'id' | 'epoch' | 'seq'>,
  messages: Message[],
): Message[] {
  const sealer = new Sealer(key, id, epoch);
  return messages.map((message) => ({ ...message, seal: sealer.seal('messages', message, seq) }));
}

export const sealConversation = (key: Buffer, conversation: Conversation): Conversation => ({
  ...conversation,
  seal: new Sealer(key, conversation.id, conversation.epoch).seal(
    'conversations',
    sharedPartOf(conversation),
    conversation.seq,
  ),
});

/** The conversations that the device knows from before a restore, and has yet to hand back. */
export async function restoredChats(db: Db, known: ChatRequest['known']): Promise<string[]> {
  const held = Object.entries(known).flatMap(([id, { epoch }]) => (epoch ? { id, epoch } : []));
  if (held.length === 0) return [];
  const { rows } = await sql<{ id: string }>`
    select k.id from json_to_recordset(${JSON.stringify(held)}::text::json) as k (id uuid, epoch text)
    left join conversations c on c.id = k.id
    where c.epoch::text is distinct from k.epoch and exists (select from restores)`.execute(db);
  return rows.map(({ id }) => id);
}

/** Nobody who has left comes back by this, so it can only be wrong on the safe side. */
async function recoverMembers(
  trx: Db,
  { row: { id, projectId, name, memberIds, formerIds }, seq }: Unsealed<Shared>,
): Promise<void> {
  await sql`insert into conversation_members as m (conversation_id, user_id, active, read_to, muted)
    select ${id}, seat, seat = any(${memberIds}::uuid[]) and exists (
      select from memberships where project_id = ${projectId} and user_id = seat and status = 'accepted'
    ), 0, false from unnest(${[...memberIds, ...formerIds]}::uuid[]) as seat
    on conflict (conversation_id, user_id) do update set active = m.active and excluded.active`.execute(trx);
  await trx.updateTable('conversations').set({ name, restored_seq: seq }).where('id', '=', id).execute();
}

/** Resolves to whether any was missing or has been deleted. The missing ones go last for now. */
async function addMessages(trx: Db, id: string, seq: number, messages: Message[]): Promise<boolean> {
  const { rows } = await sql`
    insert into messages as m (conversation_id, n, seq, id, sender_id, body, attachments, copied_from, created_at, deleted_at)
    select ${id}, (select coalesce(max(n), 0) from messages where conversation_id = ${id}) + row_number() over (order by n),
      ${seq}, id, "senderId", body, attachments, "copiedFrom", "createdAt", "deletedAt"
    from json_to_recordset(${JSON.stringify(messages)}::text::json) as x (n int, id uuid, "senderId" uuid, body text,
      attachments jsonb, "copiedFrom" jsonb, "createdAt" int8, "deletedAt" int8)
    on conflict (conversation_id, id) do update set seq = excluded.seq, body = '', attachments = '[]',
      deleted_at = excluded.deleted_at where m.deleted_at is null and excluded.deleted_at is not null
    returning 1`.execute(trx);
  return rows.length > 0;
}

/** Numbers the messages by their time, without gaps. Resolves to whether any moved. */
async function renumber(trx: Db, id: string): Promise<boolean> {
  // Through negative numbers, since two may never have the same one.
  const { rows } = await sql`update messages m set n = -places.place
    from (select n, row_number() over (order by created_at, n) as place from messages where conversation_id = ${id}) places
    where m.conversation_id = ${id} and m.n = places.n and m.n <> places.place returning 1`.execute(trx);
  await sql`update messages set n = -n where conversation_id = ${id} and n < 0`.execute(trx);
  return rows.length > 0;
}

export async function recoverChat(
  { db, keys, events, now }: Services,
  userId: string,
  id: string,
  offer: z.infer<typeof chatOffer>,
): Promise<void> {
  const sealer = new Sealer(keys.seals, id, offer.epoch);
  const conversation = sealer.open<Shared>('conversations', offer.conversation.row, offer.conversation.seal);
  if (!conversation?.row.memberIds.includes(userId) || (await lastRestore(db)) === null) return;
  const opened = offer.messages.flatMap(({ row, seal }) => sealer.open<Message>('messages', row, seal)?.row ?? []);
  const messages = [...new Map(opened.map((message) => [message.id, message])).values()];
  const { projectId, kind, createdAt } = conversation.row;

  const hearers = await db.transaction().execute(async (trx) => {
    if (!(await trx.selectFrom('projects').select('id').where('id', '=', projectId).forShare().executeTakeFirst()))
      return [];
    const made = {
      id,
      project_id: projectId,
      kind,
      name: '',
      epoch: randomUUID(),
      seq: firstSeqAt(now()),
      length: 0,
      created_at: createdAt,
    };
    const head = await trx
      .insertInto('conversations')
      .values(made)
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ seq: sql`conversations.seq + 1` }))
      .returningAll()
      .executeTakeFirstOrThrow();
    if (head.epoch === offer.epoch || head.project_id !== projectId) return [];
    if (conversation.seq > head.restored_seq) await recoverMembers(trx, conversation);
    if (await addMessages(trx, id, head.seq, messages)) {
      for (const { id: messageId, senderId, attachments } of messages)
        await claimAttachments(trx, {
          projectId,
          authorId: senderId,
          parent: { type: 'message', id: messageId, conversationId: id },
          attachments,
        });
      // Devices hold messages by their numbers, so new numbers need a new epoch.
      const epoch = (await renumber(trx, id)) ? randomUUID() : head.epoch;
      const length = sql<number>`(select max(n) from messages where conversation_id = ${id})`;
      await trx.updateTable('conversations').set({ epoch, length }).where('id', '=', id).execute();
    }
    return membersOf(trx, [id]);
  });
  for (const hearer of hearers) events.publish({ kind: 'chats', id: hearer });
}

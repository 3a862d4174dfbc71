import { randomUUID } from 'node:crypto';
import { directChatId, isDirectChatId, type ChatAction } from '@team-gantt/core/chat/operations';
import type { Message } from '@team-gantt/core/chat/protocol';
import type { Refusal } from '@team-gantt/core/mutations/refusal';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { malformed } from '../sync/operations';
import { readableBy } from './membership';
import type { ChatTables } from './tables';

type Head = Omit<ChatTables['conversations'], 'restored_seq'>;
type Args<Name> = Extract<ChatAction, { name: Name }>['args'];

const MISSING: Refusal = { code: 'missing' };
const FORBIDDEN: Refusal = { code: 'forbidden' };

/** One user's actions in one conversation, within a transaction. */
export class OpenConversation {
  /** Undefined while the user cannot read it, or it does not exist. */
  head: Head | undefined;
  readonly sent: Omit<Message, 'senderId' | 'deletedAt'>[] = [];
  private firstSeq: number | undefined;
  private hasLeft = false;

  constructor(
    private readonly trx: Db,
    readonly id: string,
    private readonly userId: string,
    private readonly now: number,
  ) {}

  get hasChanged(): boolean {
    return this.head?.seq !== this.firstSeq;
  }

  /**
   * `admitsTo` are the projects whose members the actions may add. Their locks keep anyone from leaving meanwhile,
   * and come first, as they do when someone leaves.
   */
  async lock(admitsTo: string[]): Promise<void> {
    const { trx, id } = this;
    if (admitsTo.length > 0)
      await trx.selectFrom('projects').select('id').where('id', 'in', admitsTo).orderBy('id').forShare().execute();
    // A new conversation has no row to lock.
    await sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`.execute(trx);
    await trx.selectFrom('conversations').select('id').where('id', '=', id).forNoKeyUpdate().execute();
    // A statement of its own, so that it sees whatever the lock's last holder did.
    this.head = (await sql<Head>`select c.* from ${readableBy(this.userId)} where c.id = ${id}`.execute(trx)).rows[0];
    this.firstSeq = this.head?.seq;
  }

  async apply(action: ChatAction): Promise<Refusal | null> {
    if (action.name === 'create') return this.create(action.args);
    const { head } = this;
    if (!head || this.hasLeft) return MISSING;
    const refusal = await this.change(head, head.seq + 1, action);
    if (!refusal) head.seq++;
    return refusal;
  }

  async save(): Promise<void> {
    if (!this.head || !this.hasChanged) return;
    const { seq, length, name } = this.head;
    await this.trx.updateTable('conversations').set({ seq, length, name }).where('id', '=', this.id).execute();
  }

  private async change(
    head: Head,
    seq: number,
    { name, args }: Exclude<ChatAction, { name: 'create' }>,
  ): Promise<Refusal | null> {
    if (name === 'send') return this.send(head, seq, args);
    if (name === 'remove') return this.remove(seq, args.id);
    if (name === 'mute') return this.setOwn({ muted: args.muted });
    if (head.kind === 'direct') return FORBIDDEN;
    if (name === 'addMembers')
      return (await this.areMembers(head.project_id, args.memberIds))
        ? this.admit(head, args.memberIds)
        : { code: 'not_assignable' };
    if (name === 'rename') head.name = args.name;
    else this.hasLeft = true;
    return this.hasLeft ? this.setOwn({ active: false }) : null;
  }

  private async create({ projectId, kind, name, memberIds: others }: Args<'create'>): Promise<Refusal | null> {
    const { trx, id, userId } = this;
    const memberIds = [...new Set([userId, ...others])];
    const isFitting =
      kind === 'direct' ? memberIds.length === 2 && id === directChatId(projectId, memberIds) : !isDirectChatId(id);
    if (!isFitting) return malformed('conversationId');
    // The other person may have started it first.
    if (this.head) return this.head.project_id === projectId ? null : { code: 'exists' };
    if (!(await this.areMembers(projectId, [userId]))) return MISSING;
    const head = {
      id,
      project_id: projectId,
      kind,
      name: kind === 'group' ? name : '',
      epoch: randomUUID(),
      seq: 1,
      length: 0,
      created_at: this.now,
    };
    // Someone who has left the project since a group was made offline is left out of it.
    const present = await this.membersAmong(projectId, memberIds);
    if (kind === 'direct' && present.length < 2) return { code: 'not_assignable' };
    const made = await trx
      .insertInto('conversations')
      .values(head)
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!made) return { code: 'exists' };
    this.head = head;
    return this.admit(head, present);
  }

  private async membersAmong(projectId: string, userIds: string[]): Promise<string[]> {
    const { rows } = await sql<{ user_id: string }>`
      select user_id from memberships join projects on projects.id = project_id and deleted_at is null
      where project_id = ${projectId} and status = 'accepted' and user_id = any(${userIds}::uuid[])`.execute(this.trx);
    return rows.map(({ user_id }) => user_id);
  }

  private async areMembers(projectId: string, userIds: string[]): Promise<boolean> {
    return (await this.membersAmong(projectId, userIds)).length === new Set(userIds).size;
  }

  /** They can read the history, but none of it counts as unread. */
  private async admit({ length }: Head, userIds: string[]): Promise<null> {
    await sql`insert into conversation_members as m (conversation_id, user_id, active, read_to, muted)
      select distinct ${this.id}::uuid, user_id, true, ${length}::int, false from unnest(${userIds}::uuid[]) as user_id
      on conflict (conversation_id, user_id) do update set active = true, read_to = excluded.read_to
      where not m.active`.execute(this.trx);
    return null;
  }

  private async setOwn(fields: { muted: boolean } | { active: false }): Promise<null> {
    await this.trx
      .updateTable('conversation_members')
      .set(fields)
      .where('conversation_id', '=', this.id)
      .where('user_id', '=', this.userId)
      .execute();
    return null;
  }

  private async send(head: Head, seq: number, post: Args<'send'>): Promise<null> {
    const n = head.length + 1;
    const stored = await this.trx
      .insertInto('messages')
      .values({
        conversation_id: this.id,
        n,
        id: post.id,
        seq,
        sender_id: this.userId,
        body: post.body,
        attachments: JSON.stringify(post.attachments),
        copied_from: post.copiedFrom ? JSON.stringify(post.copiedFrom) : null,
        created_at: this.now,
        deleted_at: null,
      })
      .onConflict((conflict) => conflict.columns(['conversation_id', 'id']).doNothing())
      .returning('n')
      .executeTakeFirst();
    if (stored) {
      head.length = n;
      this.sent.push({ ...post, n, createdAt: this.now });
    }
    return null;
  }

  private async remove(seq: number, messageId: string): Promise<Refusal | null> {
    const removed = await this.trx
      .updateTable('messages')
      .set({ seq, body: '', attachments: '[]', deleted_at: sql`coalesce(deleted_at, ${this.now})` })
      .where('conversation_id', '=', this.id)
      .where('id', '=', messageId)
      .where('sender_id', '=', this.userId)
      .returning('n')
      .executeTakeFirst();
    return removed ? null : FORBIDDEN;
  }
}

import assert from 'node:assert/strict';
import { directChatId, type ChatAction } from '@team-gantt/core/chat/operations';
import { isMember } from '@team-gantt/core/rules/access';
import type { Cluster } from './cluster';
import type { Model } from './model';
import type { Random } from './random';
import type { Tab } from './tab';
import type { Timeline } from './timeline';

/** Does something in a chat that the tab shows, or starts one. */
export async function chatAtRandom({ chats, replica, said, getPage }: Tab, random: Random): Promise<unknown> {
  const { userId, state } = replica;
  const conversation = chats.list.length > 0 && random.chance(0.8) ? random.pick(chats.list) : undefined;
  const project = conversation ? state.project(conversation.projectId) : state.projects()[0];
  const others = (project?.members ?? []).flatMap((member) => (member.userId === userId ? [] : (member.userId ?? [])));
  const send = (): ChatAction => {
    const id = random.id();
    said.add(id);
    return { name: 'send', args: { id, body: id, attachments: [] } };
  };
  if (!conversation) {
    if (!project || others.length === 0) return;
    const [kind, memberIds] = [random.pick(['direct', 'group'] as const), [random.pick(others)]];
    const id = kind === 'direct' ? directChatId(project.id, [userId, ...memberIds]) : random.id();
    return chats.act(id, [{ name: 'create', args: { projectId: project.id, kind, name: '', memberIds } }, send()]);
  }

  const { id } = conversation;
  await chats.open(id);
  const own = (chats.thread(id)?.messages ?? []).filter(({ senderId }) => senderId === userId);
  const message = own.length > 0 ? random.pick(own) : undefined;
  const act = async (...actions: ChatAction[]) => {
    if (await chats.act(id, actions)) for (const { args } of actions) if ('body' in args) said.delete(args.id);
  };
  const roll = random.below(100);
  if (message?.state === 'failed' && roll < 40) return chats.retry(id, message.id);
  if (message && message.state !== 'failed' && roll < 15) return act({ name: 'remove', args: { id: message.id } });
  if (roll < 25) return chats.markRead(id);
  if (roll < 32) return act({ name: 'mute', args: { muted: !conversation.muted } });
  if (roll < 38) return act({ name: 'addMembers', args: { memberIds: others } });
  if (roll < 41) return act({ name: 'leave', args: {} });
  // More than a new device is first given, so that it has older pages to fetch.
  if (roll < 44) return act(...Array.from({ length: 55 }, send));
  if (roll < 55) return void chats.showOlder(id, getPage).catch(() => undefined);
  return act(send());
}

/** Each device shows exactly its user's conversations as the server has them, and each message is there once or failed. */
export async function assertChatsConverged(
  { services: { db } }: Cluster,
  model: Model,
  tabs: Tab[],
  timeline: Timeline,
): Promise<void> {
  const userIds = tabs.map(({ replica }) => replica.userId);
  const seats = await db
    .selectFrom('conversation_members')
    .innerJoin('conversations', 'id', 'conversation_id')
    .selectAll()
    .where('user_id', 'in', userIds)
    .execute();
  const stored = await db.selectFrom('messages').selectAll().where('sender_id', 'in', userIds).orderBy('n').execute();
  assert.equal(new Set(stored.map(({ id }) => id)).size, stored.length, 'A message is there twice');
  for (const { active, project_id, user_id } of seats) {
    const project = model.state.project(project_id);
    assert(!active || (project && isMember(project, user_id)), 'Someone who left is still in a chat');
  }

  for (const { chats, replica, said, getPage } of tabs) {
    assert(!chats.isWaiting, 'Messages are stuck');
    const own = seats.filter(
      (seat) =>
        seat.user_id === replica.userId && seat.active && model.state.project(seat.project_id)?.deletedAt === null,
    );
    const listed = chats.list.filter((each) => each.last?.state !== 'failed' || own.some(({ id }) => id === each.id));
    assert.deepEqual(listed.map(({ id }) => id).sort(), own.map(({ id }) => id).sort(), 'A device lists other chats');

    for (const { id } of chats.list) await chats.open(id);
    for (const { id, muted, read_to } of own) {
      while (chats.thread(id)?.hasOlder) await Promise.all([chats.showOlder(id, getPage), timeline.pass(1000)]);
      const messages = stored.filter((message) => message.conversation_id === id);
      assert.deepEqual(
        chats
          .thread(id)
          ?.messages.flatMap(({ n, id: messageId, senderId, body }) => (n ? [[n, messageId, senderId, body]] : [])),
        messages.map((message, index) => [index + 1, message.id, message.sender_id, message.body]),
        'A thread differs from the server',
      );
      const unread = messages.filter(
        ({ n, sender_id, deleted_at }) => n > read_to && sender_id !== replica.userId && !deleted_at,
      );
      const shown = chats.list.find((each) => each.id === id);
      assert.deepEqual([shown?.muted, shown?.unread], [muted, Math.min(100, unread.length)], 'Mute or unread differs');
    }
    const failed = chats.list.flatMap(
      ({ id }) => chats.thread(id)?.messages.filter(({ state }) => state === 'failed') ?? [],
    );
    const found = new Set([...stored, ...failed].map(({ id }) => id));
    for (const id of said) assert(found.has(id), 'A message was neither sent nor shown as failed');
  }
}

import { randomUUID } from 'node:crypto';
import { directChatId } from '@team-gantt/core/chat/operations';
import type { ChatExchange, ChatRequest } from '@team-gantt/core/chat/protocol';
import { must } from './teams';
import type { TestUser } from './test-server';

type Action = [name: string, args: unknown];

export const say = (body: string, more: object = {}): Action => [
  'send',
  { id: randomUUID(), body, attachments: [], ...more },
];

/** Pushes the actions, and pulls what differs from `known`. */
export const chat = (
  user: TestUser,
  conversationId: string,
  actions: Action[] = [],
  known: ChatRequest['known'] = {},
) =>
  must<ChatExchange>(user, 'POST', '/conversations/sync', {
    known,
    operations: actions.map(([name, args]) => ({ id: randomUUID(), conversationId, name, args })),
  });

/** A direct chat with one other, or a group with more. Resolves to its id. */
export async function startChat(projectId: string, user: TestUser, ...others: TestUser[]): Promise<string> {
  const memberIds = others.map(({ id }) => id);
  const kind = others.length === 1 ? 'direct' : 'group';
  const id = kind === 'direct' ? directChatId(projectId, [user.id, ...memberIds]) : randomUUID();
  const { results } = await chat(user, id, [['create', { projectId, kind, name: '', memberIds }]]);
  if (results[0]?.refusal) throw new Error(JSON.stringify(results));
  return id;
}

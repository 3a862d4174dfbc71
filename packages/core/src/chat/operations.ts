import { v5 } from 'uuid';
import * as z from 'zod/mini';
import { LIMITS } from '../model/limits';
import { postFields, saysSomething } from '../model/posts';
import { id, text } from '../model/schemas';
import type { Feature } from '../rules/plans';

const name = text(LIMITS.chatName).check(z.trim());
const memberIds = z.array(id).check(z.maxLength(LIMITS.chatMembers));

/** The arguments of each thing that a member can do in a conversation. */
export const CHAT_ARGS = {
  /** `memberIds` are the others. */
  create: z.object({ projectId: id, kind: z.enum(['direct', 'group']), name, memberIds }),
  send: z.extend(postFields, { id }).check(saysSomething),
  remove: z.object({ id }),
  mute: z.object({ muted: z.boolean() }),
  rename: z.object({ name }),
  addMembers: z.object({ memberIds }),
  leave: z.object({}),
};

export type ChatActionName = keyof typeof CHAT_ARGS;

export type ChatAction = {
  [Name in ChatActionName]: { name: Name; args: z.infer<(typeof CHAT_ARGS)[Name]> };
}[ChatActionName];

export type ChatOperation = ChatAction & { id: string; conversationId: string };

/** What the user's plan must have. Taking back, muting and leaving need none. */
export function featureFor(action: ChatAction): Feature | null {
  if (action.name === 'send' && action.args.attachments.length > 0) return 'attachments';
  return ['remove', 'mute', 'leave'].includes(action.name) ? null : 'chat';
}

/** Two people have one direct chat in a project, even if both start it offline. */
export const directChatId = (projectId: string, userIds: readonly string[]): string =>
  v5([projectId, ...[...userIds].sort()].join(' '), v5.URL);

/** A group may not have such an id, or it could pose as two other people's direct chat. */
export const isDirectChatId = (conversationId: string): boolean => conversationId[14] === '5';

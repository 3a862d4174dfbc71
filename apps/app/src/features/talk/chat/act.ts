import type { ChatAction } from '@team-gantt/core/chat/operations';
import { useChats } from '@/data/chat';
import { notify } from '@/data/notices';
import { describeChatFailure } from '../posts/wording';

/** Queues the action. Resolves to what is wrong, in words, if it could not be. */
export async function tryAction(conversationId: string, action: ChatAction): Promise<string | null> {
  const chats = useChats.getState();
  const failure = chats ? await chats.act(conversationId, [action]) : ({ code: 'missing' } as const);
  return failure && describeChatFailure(failure);
}

/** As `tryAction`, but it says what is wrong itself. Resolves to whether the action was queued. */
export async function act(conversationId: string, action: ChatAction): Promise<boolean> {
  const problem = await tryAction(conversationId, action);
  if (problem) notify({ text: problem });
  return !problem;
}

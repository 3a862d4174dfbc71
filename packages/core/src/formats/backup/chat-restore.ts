/** What a restore brings to one project's chats. Messages return as copies, in groups that only the restorer is in. */
import type { ChatAction } from '../../chat/operations';
import { LIMITS } from '../../model/limits';
import type { HeldChat } from './chat-history';
import type { SavedChat } from './contents';
import { derivedId, firstFitting } from './derived-ids';
import { isRestorer, type Restoring } from './plan-restore';
import { missingPosts, rewritten, type ReturningFile } from './returning-posts';

export interface ReturningChat {
  conversationId: string;
  actions: ChatAction[];
  files: ReturningFile[];
}

/** `mark` words the name of a copy. */
function nameOf(restoring: Restoring, { name, memberIds, messages }: SavedChat, mark: (name: string) => string) {
  const { names, fields } = restoring.plan;
  const others = memberIds.filter((userId) => !isRestorer(restoring, userId)).flatMap((userId) => names[userId] ?? []);
  const title = name || others.join(', ') || fields.name;
  if (name && messages.every(({ copiedFrom }) => copiedFrom)) return name;
  const cut = (text: string, length: number) => Array.from(text).slice(0, length).join('');
  return cut(mark(cut(title, LIMITS.chatName - mark('').length)), LIMITS.chatName);
}

/** `refusedIds` are those under which the server would start no group, as for a copy that the restorer has left. */
export function chatRestore(
  restoring: Restoring,
  held: readonly HeldChat[],
  refusedIds: ReadonlySet<string>,
  mark: (name: string) => string,
): ReturningChat[] {
  const { backup, plan, projectId, restorer } = restoring;
  const all = (chats: readonly SavedChat[]) => chats.flatMap((chat) => chat.messages);
  const missing = new Set(missingPosts(all(plan.chats), all(held)));
  const heldAs = (id: string) => held.find((chat) => chat.id === id);

  return plan.chats.flatMap((chat) => {
    // An earlier restore's group will do only while nobody else has been let in.
    const conversationId = firstFitting(derivedId(chat.id, projectId, restorer.userId), (id) =>
      heldAs(id) ? heldAs(id)?.memberIds.join() === restorer.userId : !refusedIds.has(id),
    );
    const copy = heldAs(conversationId);
    const usedIds = new Set(copy && [...copy.deletedIds, ...copy.messages.map(({ id }) => id)]);
    const posts = chat.messages
      .filter((saved) => missing.has(saved))
      .flatMap((saved) =>
        rewritten(saved, {
          id: firstFitting(derivedId(conversationId, saved.id), (id) => !usedIds.has(id)),
          copyOf: plan.names[saved.authorId] ?? '',
          hasFile: (fileId) => backup.hasFile(plan.id, fileId),
        }),
      );
    if (posts.length === 0) return [];

    const actions = posts.map(({ post }): ChatAction => ({ name: 'send', args: post }));
    const name = nameOf(restoring, chat, mark);
    if (!copy) actions.unshift({ name: 'create', args: { projectId, kind: 'group', name, memberIds: [] } });
    return [{ conversationId, actions, files: posts.flatMap(({ files }) => files) }];
  });
}

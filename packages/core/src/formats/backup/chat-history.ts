import type { ChatStore } from '../../chat/chat-store';
import type { Message, MessagePage } from '../../chat/protocol';
import { shownConversations, shownMessages } from '../../chat/shown';
import type { SavedChat } from './contents';
import { savedMessage } from './snapshot';

/** A conversation that the user can read, with its messages from the first to those not sent yet. */
export interface HeldChat extends SavedChat {
  deletedIds: readonly string[];
  /** False if older messages could not be fetched. */
  isWhole: boolean;
}

/** The messages before that one, or null if the server cannot give them. */
export type FetchPage = (conversationId: string, before: number) => Promise<MessagePage | null>;

async function historyOf(store: ChatStore, id: string, fetchPage: FetchPage): Promise<Message[]> {
  const held = store.conversation(id);
  if (!held) return [];
  await store.loadMessages(held, 1);
  const pages = [store.messages(held, 1)];
  for (let before = pages[0]?.[0]?.n ?? 1; before > 1;) {
    const older = (await fetchPage(id, before))?.messages ?? [];
    pages.push(older);
    before = older[0]?.n ?? 1;
  }
  return pages.reverse().flat();
}

/** A project's chats: what the device holds, and the older messages from the server. The store is only read. */
export async function readChats(
  store: ChatStore,
  userId: string,
  projectId: string,
  fetchPage: FetchPage,
): Promise<HeldChat[]> {
  await store.load();
  const outbox = store.outbox();
  const chats: HeldChat[] = [];
  const shown = shownConversations(store.conversations(), outbox, userId).filter(
    (each) => each.projectId === projectId,
  );
  for (const { id, kind, name, memberIds, formerIds } of shown) {
    const history = await historyOf(store, id, fetchPage);
    const unsent = outbox.filter(({ operation }) => operation.conversationId === id);
    const messages = shownMessages(history, unsent, userId);
    chats.push({
      id,
      kind,
      name,
      // A direct chat goes by the other person's name, also after they have left.
      memberIds: kind === 'direct' ? [...memberIds, ...formerIds] : memberIds,
      messages: messages.filter(({ deletedAt }) => deletedAt === null).map(savedMessage),
      deletedIds: messages.filter(({ deletedAt }) => deletedAt !== null).map((message) => message.id),
      isWhole: (history[0]?.n ?? 1) === 1,
    });
  }
  return chats;
}

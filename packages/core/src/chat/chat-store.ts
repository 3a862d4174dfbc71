/**
 * How chats lie in an account's key-value store, beside its plans. Values are JSON.
 *
 *   chat/head             { format, mark }
 *   chat/list/ID          a conversation, and the oldest of its messages that is held
 *   chat/outbox/ID        an operation that waits for the server, or that it refused
 *   chat/page/ID/N/       the held messages from N × 100 up to the next hundred
 *
 * The messages held of a conversation run without a gap up to its last, and are right as of its cursor. Pages are
 * read only for a thread that is opened, so a long history costs nothing at the start.
 */
import type { Refusal } from '../mutations/refusal';
import type { KeyValueStore } from '../sync/key-value';
import { Mirror, type Writes } from './mirror';
import type { ChatOperation } from './operations';
import { PAGE_MESSAGES, type ChatUpdate, type Conversation, type Message } from './protocol';

const LIST = 'chat/list/';
const OUTBOX = 'chat/outbox/';
const LAYOUT = { head: 'chat/head', format: 1, resident: [LIST, OUTBOX] };

export interface Held extends Conversation {
  oldest: number;
}

export interface Queued {
  operation: ChatOperation;
  projectId: string;
  /** Its place in the outbox. */
  order: number;
  at: number;
  refusal: Refusal | null;
}

const pageOf = (n: number) => Math.floor(n / PAGE_MESSAGES);
const pagePrefix = (id: string) => `chat/page/${id}/`;
const pageKey = (id: string, page: number) => `${pagePrefix(id)}${page}/`;

export const heldKey = (id: string): string => LIST + id;
export const queuedKey = ({ id }: { id: string }): string => OUTBOX + id;

export const lengthOf = ({ last }: Conversation): number => last?.n ?? 0;

export class ChatStore extends Mirror {
  constructor(
    private readonly entries: KeyValueStore,
    newId: () => string,
  ) {
    super(entries, LAYOUT, newId);
  }

  conversations(): Held[] {
    return this.under<Held>(LIST);
  }

  conversation(id: string): Held | undefined {
    return this.get<Held>(heldKey(id));
  }

  outbox(): Queued[] {
    return this.under<Queued>(OUTBOX).sort((a, b) => a.order - b.order);
  }

  /** Reads the pages from message `from` on. */
  loadMessages(held: Held, from: number): Promise<void> {
    return this.load(this.pageKeys(held, from));
  }

  /** Those from `from` on, which must have been loaded. */
  messages(held: Held, from: number): Message[] {
    return this.pageKeys(held, from).flatMap((key) => this.get<Message[]>(key)?.filter(({ n }) => n >= from) ?? []);
  }

  /** Straight from the store, so that they do not stay in memory. */
  async allMessages(id: string): Promise<Message[]> {
    const pages = await this.entries.read([pagePrefix(id)]);
    return [...pages.values()].flatMap((json) => JSON.parse(json) as Message[]).sort((a, b) => a.n - b.n);
  }

  async dropMessages(id: string, writes: Writes): Promise<void> {
    for (const key of await this.entries.keys(pagePrefix(id))) writes.set(key, null);
  }

  async putMessages(id: string, messages: readonly Message[], writes: Writes): Promise<void> {
    const keyOf = ({ n }: Message) => pageKey(id, pageOf(n));
    await this.load([...new Set(messages.map(keyOf))]);
    for (const message of messages) {
      const key = keyOf(message);
      const page = ((writes.has(key) ? writes.get(key) : this.get(key)) ?? []) as Message[];
      writes.set(
        key,
        [...page.filter(({ n }) => n !== message.n), message].sort((a, b) => a.n - b.n),
      );
    }
  }

  async putUpdate({ conversation, fresh, messages }: ChatUpdate, writes: Writes): Promise<void> {
    const { id } = conversation;
    const held = this.conversation(id);
    const oldest = fresh || !held ? (messages[0]?.n ?? 1) : held.oldest;
    if (fresh) await this.dropMessages(id, writes);
    await this.putMessages(
      id,
      messages.filter(({ n }) => n >= oldest),
      writes,
    );
    // The user may have read on while the reply was under way.
    const readTo = Math.max(conversation.readTo, Math.min(held?.readTo ?? 0, lengthOf(conversation)));
    const unread = Math.max(0, Math.min(conversation.unread, lengthOf(conversation) - readTo));
    writes.set(heldKey(id), { ...conversation, readTo, unread, oldest } satisfies Held);
  }

  private pageKeys(held: Held, from: number): string[] {
    const first = pageOf(Math.max(from, held.oldest));
    return Array.from({ length: pageOf(lengthOf(held)) - first + 1 }, (_, i) => pageKey(held.id, first + i));
  }
}

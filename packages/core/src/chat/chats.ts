import type { Refusal } from '../mutations/refusal';
import { refusalOf } from '../mutations/refusal-of';
import { failureOf, type KeyValueStore, type StorageFailure } from '../sync/key-value';
import type { Post } from '../sync/project-exchange';
import type { OnHandedBack } from '../sync/recovery';
import { ChatStore, heldKey, lengthOf, queuedKey, type Queued } from './chat-store';
import { isStillAsked, isWorthKeeping, requestOf, writesOf } from './exchange';
import type { Writes } from './mirror';
import { offersOf } from './offers';
import { CHAT_ARGS, type ChatAction } from './operations';
import { PAGE_MESSAGES, type ChatExchange, type MessagePage } from './protocol';
import { shownConversations, shownMessages, type ShownConversation, type ShownMessage } from './shown';

const FIRST_WINDOW = 50;

export interface ChatsOptions {
  store: KeyValueStore;
  userId: string;
  now: () => number;
  newId: () => string;
}

export interface Thread {
  /** Oldest first. Those not yet sent come last. */
  messages: ShownMessage[];
  hasOlder: boolean;
}

/** `queued`: there is something to tell the server. */
export type ChatsEvent = 'changed' | 'queued';

/** Fetches a path from the server, as the account's user. */
export type GetPage = (path: string) => Promise<MessagePage>;

export const pagePath = (id: string, before: number): string => `/conversations/${id}/messages?before=${before}`;

/** One account's chats on one device. An action shows once the store has it, and waits there for the server. */
export class Chats {
  /** False until the store has been read. */
  ready = false;
  private readonly store: ChatStore;
  /** For each open thread, its first message on show. */
  private readonly windows = new Map<string, number>();
  private readonly listeners = new Set<(event: ChatsEvent) => void>();
  private readonly stopWatching: () => void;
  private shown: { list: ShownConversation[]; outbox: Queued[]; threads: Map<string, Thread> } = {
    list: [],
    outbox: [],
    threads: new Map(),
  };
  private shownVersion = -1;
  private queue: Promise<unknown> = Promise.resolve();
  private closed = false;

  constructor(private readonly options: ChatsOptions) {
    this.store = new ChatStore(options.store, options.newId);
    const refresh = () => void this.attempt(() => this.store.load());
    this.stopWatching = options.store.onOutsideWrite(refresh);
    refresh();
  }

  /** Resolves once nothing more will be written. */
  close(): Promise<unknown> {
    this.closed = true;
    this.stopWatching();
    return this.queue;
  }

  subscribe(listener: (event: ChatsEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** The latest first. The same list until something changes. */
  get list(): readonly ShownConversation[] {
    return this.shown.list;
  }

  /** Messages that the server does not have, failed ones too. */
  get unsent(): number {
    return this.shown.outbox.filter(({ operation }) => operation.name === 'send').length;
  }

  /** Whether an operation waits for the server. */
  get isWaiting(): boolean {
    return this.shown.outbox.some(({ refusal }) => !refusal);
  }

  /** Undefined until `open` has read it. The same object until something changes. */
  thread(id: string): Thread | undefined {
    return this.shown.threads.get(id);
  }

  /** Reads the newest messages, and keeps the thread up to date until `shut`. */
  open(id: string): Promise<StorageFailure | null> {
    return this.attempt(async () => {
      const held = this.store.conversation(id);
      this.setWindow(id, this.windows.get(id) ?? (held ? lengthOf(held) - FIRST_WINDOW + 1 : 1));
    });
  }

  shut(id: string): void {
    void this.attempt(async () => void this.windows.delete(id));
  }

  /** Shows a page more, from the device or else the server. Rejects if neither can give it. */
  async showOlder(id: string, get: GetPage): Promise<void> {
    const from = this.thread(id)?.messages[0]?.n ?? 1;
    if (from > 1 && this.store.conversation(id)?.oldest === from)
      await this.keepOlder(id, from, await get(pagePath(id, from)));
    await this.run(async () => {
      if (this.windows.has(id)) this.setWindow(id, from - PAGE_MESSAGES);
    });
  }

  /** Queues the actions, all or none. Resolves to why not, if so. */
  async act(conversationId: string, actions: readonly ChatAction[]): Promise<Refusal | StorageFailure | null> {
    const refusal = actions.map(({ name, args }) => refusalOf(CHAT_ARGS[name], args)).find(Boolean);
    if (refusal) return refusal;
    let isKnown = true;
    const failure = await this.change(() => {
      const [first] = actions;
      const projectId =
        first?.name === 'create' ? first.args.projectId : this.list.find(({ id }) => id === conversationId)?.projectId;
      isKnown = projectId !== undefined;
      return projectId === undefined ? new Map() : this.queued(conversationId, projectId, actions);
    });
    return failure ?? (isKnown ? null : { code: 'missing' });
  }

  /** Sends a failed message again. It is a new operation, since the server would answer the old one as before. */
  retry(conversationId: string, messageId: string): Promise<StorageFailure | null> {
    return this.change(() => {
      const again = this.failedIn(conversationId).filter(
        ({ operation }) => operation.name === 'create' || isSendOf(messageId, operation),
      );
      const writes = this.queued(
        conversationId,
        again[0]?.projectId ?? '',
        again.map(({ operation }) => operation),
      );
      for (const { operation } of again) writes.set(queuedKey(operation), null);
      return writes;
    });
  }

  discard(conversationId: string, messageId: string): Promise<StorageFailure | null> {
    return this.change(() => {
      const rest = this.store.outbox().filter(({ operation, refusal }) => !refusal || !isSendOf(messageId, operation));
      const going = this.failedIn(conversationId).filter(
        (queued) => !rest.includes(queued) || !isWorthKeeping(queued, rest),
      );
      return new Map(going.map(({ operation }) => [queuedKey(operation), null]));
    });
  }

  markRead(id: string): Promise<StorageFailure | null> {
    return this.change(() => {
      const held = this.store.conversation(id);
      return new Map(held && held.unread > 0 ? [[heldKey(id), { ...held, readTo: lengthOf(held), unread: 0 }]] : []);
    });
  }

  /** Pushes the outbox and pulls what has changed. Rejects if the server or the store fails. */
  async exchange(
    post: Post,
    syncProject: (projectId: string) => Promise<boolean>,
    onHandedBack?: OnHandedBack,
  ): Promise<void> {
    for (let again = true; again && !this.closed;) {
      await this.run(() => this.store.load());
      const request = requestOf(this.store);
      const reply = await post<ChatExchange>('/conversations/sync', request);
      for (const id of reply.restored ?? []) await this.handBack(id, post, syncProject, onHandedBack);
      if (reply.restored) continue;
      await this.write(() => {
        again = !isStillAsked(this.store, request);
        return again ? new Map() : writesOf(this.store, reply);
      });
      again ||= reply.more || (this.isWaiting && reply.results.length > 0);
    }
  }

  /** Its project goes first, since a restored server may lack that too. */
  private async handBack(
    id: string,
    post: Post,
    syncProject: (projectId: string) => Promise<boolean>,
    onHandedBack?: OnHandedBack,
  ): Promise<void> {
    const held = this.store.conversation(id);
    if (!held?.epoch) return;
    if (!(await syncProject(held.projectId))) throw new Error('Its project could not be synced');
    for (const offer of await offersOf(this.store, held)) await post(`/conversations/${id}/recovery`, offer, true);
    const messages = await this.store.allMessages(id);
    await onHandedBack?.(
      held.projectId,
      messages.map(({ senderId, attachments }) => ({ authorId: senderId, attachments })),
    );
    await this.write(() => {
      const now = this.store.conversation(id);
      return new Map(now?.epoch === held.epoch ? [[heldKey(id), { ...now, epoch: '' }]] : []);
    });
  }

  /** A page that is older than the cursor may lack a deletion that the device has passed over, and is not kept. */
  private keepOlder(id: string, before: number, { epoch, seq, messages }: MessagePage): Promise<void> {
    return this.write(async () => {
      const held = this.store.conversation(id);
      const writes: Writes = new Map();
      if (held?.oldest !== before || held.epoch !== epoch || seq < held.seq || !messages[0]) return writes;
      await this.store.putMessages(id, messages, writes);
      return writes.set(heldKey(id), { ...held, oldest: messages[0].n });
    });
  }

  private failedIn(conversationId: string): Queued[] {
    return this.store
      .outbox()
      .filter(({ operation, refusal }) => refusal && operation.conversationId === conversationId);
  }

  private queued(conversationId: string, projectId: string, actions: readonly ChatAction[]): Writes {
    const { now, newId } = this.options;
    let order = this.store.outbox().at(-1)?.order ?? 0;
    const operations = actions.map((action) => ({ ...action, id: newId(), conversationId }));
    return new Map(
      operations.map((operation) => [
        queuedKey(operation),
        { operation, projectId, order: ++order, at: now(), refusal: null } satisfies Queued,
      ]),
    );
  }

  private setWindow(id: string, from: number): void {
    this.windows.set(id, Math.max(1, from));
    this.shownVersion = -1;
  }

  private write(build: () => Writes | Promise<Writes>): Promise<void> {
    return this.run(() => this.store.write(() => (this.closed ? new Map() : build())));
  }

  private async change(build: () => Writes): Promise<StorageFailure | null> {
    const before = this.store.version;
    const failure = await this.attempt(() => this.store.write(build));
    if (!failure && this.store.version !== before) this.emit('queued');
    return failure;
  }

  private attempt(job: () => Promise<void>): Promise<StorageFailure | null> {
    return this.run(job).then(() => null, failureOf);
  }

  /** Runs the jobs one at a time, and shows the outcome of each. */
  private run(job: () => Promise<void>): Promise<void> {
    const done = this.queue.then(async () => {
      if (this.closed) throw new Error('The account is closed');
      await job();
      if (this.shownVersion !== this.store.version) await this.show();
    });
    this.queue = done.catch(() => undefined);
    return done;
  }

  private async show(): Promise<void> {
    const { store, windows } = this;
    const { userId } = this.options;
    // Loading a page may bring another tab's writes, which may need another page.
    while (this.shownVersion !== store.version) {
      this.shownVersion = store.version;
      for (const held of store.conversations())
        if (windows.has(held.id)) await store.loadMessages(held, windows.get(held.id) ?? 1);
    }
    const outbox = store.outbox();
    const threads = new Map<string, Thread>();
    for (const [id, from] of windows) {
      const held = store.conversation(id);
      const confirmed = held ? store.messages(held, from) : [];
      const messages = shownMessages(
        confirmed,
        outbox.filter(({ operation }) => operation.conversationId === id),
        userId,
      );
      threads.set(id, { messages, hasOlder: (confirmed[0]?.n ?? 1) > 1 });
    }
    this.shown = { list: shownConversations(store.conversations(), outbox, userId), outbox, threads };
    this.ready = true;
    this.emit('changed');
  }

  private emit(event: ChatsEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}

const isSendOf = (messageId: string, { name, args }: ChatAction) => name === 'send' && args.id === messageId;

/** Conversations and threads as the user sees them: what the server has confirmed, with the outbox on top. */
import { BLANK_POST } from '../model/posts';
import type { Refusal } from '../mutations/refusal';
import type { Queued } from './chat-store';
import type { Conversation, Message } from './protocol';

export interface ShownMessage extends Omit<Message, 'n'> {
  /** Null until the server has it. */
  n: number | null;
  state: 'sending' | 'sent' | 'failed';
  refusal?: Refusal;
}

export interface ShownConversation extends Omit<Conversation, 'last' | 'epoch' | 'seq'> {
  last: ShownMessage | null;
  /** The user is not in it, and sees only their own messages that were not sent. */
  closed: boolean;
  failed: number;
}

const sentForms = new WeakMap<Message, ShownMessage>();

/** The same object for the same message, so that a list redraws only what is new. */
function asSent(message: Message): ShownMessage {
  let shown = sentForms.get(message);
  if (!shown) sentForms.set(message, (shown = { ...message, state: 'sent' }));
  return shown;
}

/** `outbox` is the conversation's own. */
export function shownMessages(messages: readonly Message[], outbox: readonly Queued[], userId: string): ShownMessage[] {
  const shown = new Map(messages.map((message) => [message.id, asSent(message)]));
  for (const { operation, at, refusal } of outbox) {
    const { name, args } = operation;
    const held = 'id' in args ? shown.get(args.id) : undefined;
    if (name === 'remove' && held) shown.set(held.id, { ...held, ...BLANK_POST, deletedAt: at });
    if (name !== 'send' || held) continue;
    const state = refusal ? ({ state: 'failed', refusal } as const) : ({ state: 'sending' } as const);
    shown.set(args.id, { ...args, ...state, n: null, senderId: userId, createdAt: at, deletedAt: null });
  }
  return [...shown.values()];
}

function standIn({ operation, projectId, at }: Queued, userId: string): Omit<Conversation, 'epoch' | 'seq'> {
  const made = operation.name === 'create' ? operation.args : null;
  return {
    id: operation.conversationId,
    projectId,
    kind: made?.kind ?? 'group',
    name: made?.name ?? '',
    memberIds: made ? [userId, ...made.memberIds] : [],
    formerIds: [],
    createdAt: at,
    last: null,
    readTo: 0,
    unread: 0,
    muted: false,
  };
}

function withOutbox(
  held: Conversation | undefined,
  outbox: readonly Queued[],
  userId: string,
): ShownConversation | null {
  const [first] = outbox;
  const base = held ?? (first && standIn(first, userId));
  if (!base) return null;
  const messages = shownMessages(base.last ? [base.last] : [], outbox, userId);
  const shown: ShownConversation = {
    ...base,
    last: messages.at(-1) ?? null,
    closed: !base.memberIds.includes(userId),
    failed: messages.filter(({ state }) => state === 'failed').length,
  };
  for (const { name, args } of outbox.map(({ operation }) => operation)) {
    if (name === 'mute') shown.muted = args.muted;
    else if (name === 'rename') shown.name = args.name;
    else if (name === 'addMembers') shown.memberIds = [...new Set([...shown.memberIds, ...args.memberIds])];
    else if (name === 'leave') shown.closed = true;
  }
  return shown.closed && shown.failed === 0 ? null : shown;
}

const activeAt = ({ last, createdAt }: ShownConversation) => last?.createdAt ?? createdAt;

/** The latest first. */
export function shownConversations(
  held: readonly Conversation[],
  outbox: readonly Queued[],
  userId: string,
): ShownConversation[] {
  const confirmed = new Map(held.map((conversation) => [conversation.id, conversation]));
  const queues = new Map<string, Queued[]>(held.map(({ id }) => [id, []]));
  for (const queued of outbox) {
    const id = queued.operation.conversationId;
    if (!queues.get(id)?.push(queued)) queues.set(id, [queued]);
  }
  return [...queues]
    .flatMap(([id, queue]) => withOutbox(confirmed.get(id), queue, userId) ?? [])
    .sort((a, b) => activeAt(b) - activeAt(a) || (a.id < b.id ? -1 : 1));
}

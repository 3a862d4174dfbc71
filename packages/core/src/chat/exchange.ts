/** The two ends of one exchange: the request that a store gives, and the writes that its reply gives. */
import { BATCH_OPERATIONS, BATCH_TEXT } from '../sync/protocol';
import { heldKey, queuedKey, type ChatStore, type Queued } from './chat-store';
import type { Writes } from './mirror';
import type { ChatExchange, ChatRequest } from './protocol';

export function requestOf(store: ChatStore): ChatRequest {
  const request: ChatRequest = { known: {}, operations: [] };
  for (const { id, epoch, seq, readTo } of store.conversations()) request.known[id] = { epoch, seq, readTo };
  let size = 0;
  for (const { operation, refusal } of store.outbox()) {
    if (refusal) continue;
    size += JSON.stringify(operation).length;
    if (size > BATCH_TEXT || request.operations.length === BATCH_OPERATIONS) break;
    request.operations.push(operation);
  }
  return request;
}

/** False if another tab has stored a reply since the request was made, which may be newer than this one. */
export function isStillAsked(store: ChatStore, { known }: ChatRequest): boolean {
  const held = store.conversations();
  return (
    held.length === Object.keys(known).length &&
    held.every(({ id, epoch, seq }) => known[id]?.epoch === epoch && known[id].seq === seq)
  );
}

/** A refused message stays, to retry or discard, and with it the refused start of its conversation. */
export function isWorthKeeping({ operation: { name, conversationId } }: Queued, outbox: readonly Queued[]): boolean {
  if (name !== 'create') return name === 'send';
  return outbox.some(({ operation }) => operation.conversationId === conversationId && operation.name === 'send');
}

/** An operation leaves the outbox only in the write that has its outcome. */
export async function writesOf(store: ChatStore, { results, updates, gone, more }: ChatExchange): Promise<Writes> {
  const writes: Writes = new Map();
  for (const update of updates) await store.putUpdate(update, writes);
  for (const id of gone) await store.dropMessages(id, writes.set(heldKey(id), null));

  const outbox = store.outbox();
  for (const { id, refusal } of results) {
    const key = queuedKey({ id });
    const queued = store.get<Queued>(key);
    if (!queued || (more && !writes.has(heldKey(queued.operation.conversationId)))) continue;
    writes.set(key, refusal && isWorthKeeping(queued, outbox) ? { ...queued, refusal } : null);
  }
  return writes;
}

import { CHAT_ARGS, featureFor, type ChatAction, type ChatActionName } from '@team-gantt/core/chat/operations';
import type { ChatExchange } from '@team-gantt/core/chat/protocol';
import { id, isId } from '@team-gantt/core/model/schemas';
import type { Refusal } from '@team-gantt/core/mutations/refusal';
import { invalid } from '@team-gantt/core/mutations/refusal-of';
import { allows, tierOf } from '@team-gantt/core/rules/plans';
import { BATCH_OPERATIONS, type SentOperation } from '@team-gantt/core/sync/protocol';
import { z } from 'zod';
import { claimAttachments } from '../attachments/claim';
import { entitlementOf } from '../billing/entitlements';
import type { Db } from '../db/database';
import { announceNotices, queueNotices } from '../notifications/queue';
import { restoredChats } from '../recovery/chat';
import type { Services } from '../services';
import { malformed, OperationLog, runOperations } from '../sync/operations';
import { anyEpoch } from '../sync/schemas';
import { membersOf } from './membership';
import { OpenConversation } from './open-conversation';
import { advanceReadMarks, pullChats } from './read';

export const chatRequest = z.object({
  known: z.record(id, z.object({ epoch: anyEpoch, seq: z.int().min(0), readTo: z.int().min(0) })),
  // The rest of each is checked when its turn comes, so that a malformed one is refused alone.
  operations: z
    .array(z.looseObject({ id: z.string(), conversationId: id }).describe('{ id, conversationId, name, args }'))
    .max(BATCH_OPERATIONS),
});

type Request = z.infer<typeof chatRequest>;
type Operations = Request['operations'];

function actionOf({ name, args }: SentOperation): ChatAction | Refusal {
  if (!Object.hasOwn(CHAT_ARGS, name)) return malformed('name');
  const parsed = CHAT_ARGS[name as ChatActionName].safeParse(args);
  return parsed.success ? ({ name, args: parsed.data } as ChatAction) : invalid(parsed.error);
}

/** The projects whose members the operations may add to the conversation. */
async function admittedTo(trx: Db, conversationId: string, operations: Operations): Promise<string[]> {
  const named = operations.map(
    ({ name, args }) => name === 'create' && (args as { projectId?: unknown } | null)?.projectId,
  );
  const own = operations.some(({ name }) => name === 'addMembers')
    ? await trx.selectFrom('conversations').select('project_id').where('id', '=', conversationId).executeTakeFirst()
    : undefined;
  return [...named, own?.project_id].filter(isId);
}

/** What else new messages bring about in their transaction. Resolves to who has notices to read. */
async function followSent(trx: Db, { id: conversationId, head, sent }: OpenConversation, actorId: string, now: number) {
  if (!head) return [];
  const projectId = head.project_id;
  for (const { id: messageId, attachments } of sent)
    await claimAttachments(trx, {
      projectId,
      authorId: actorId,
      parent: { type: 'message', id: messageId, conversationId },
      attachments,
    });
  const messages = sent.map((message) => ({ ...message, conversationId }));
  return queueNotices(trx, { actorId, projectId, now, messages });
}

async function push(services: Services, userId: string, conversationId: string, operations: Operations) {
  const { db, events } = services;
  const now = services.now();
  const { results, hearers, readers } = await db.transaction().execute(async (trx) => {
    const tier = tierOf(await entitlementOf(trx, userId), now);
    const conversation = new OpenConversation(trx, conversationId, userId, now);
    await conversation.lock(await admittedTo(trx, conversationId, operations));
    // Order of arrival decides here, so no operation needs a time.
    const batch = {
      cursor: null,
      clock: now,
      floor: 0,
      operations: operations.map((each) => ({ ...each, stamp: now, seen: 0 })),
    };
    const log = new OperationLog(trx, { userId, streamId: conversationId });
    const results = await runOperations(log, batch, now, async (operation) => {
      const action = actionOf(operation);
      if ('code' in action) return { refusal: action };
      const feature = featureFor(action);
      return {
        refusal: feature && !allows(tier, feature) ? { code: 'plan', feature } : await conversation.apply(action),
      };
    });
    await conversation.save();
    const readers = await followSent(trx, conversation, userId, now);
    return {
      results,
      readers,
      hearers: conversation.hasChanged ? [userId, ...(await membersOf(trx, [conversationId]))] : [],
    };
  });
  for (const hearer of new Set(hearers)) events.publish({ kind: 'chats', id: hearer });
  announceNotices(events, readers);
  return results.map(({ id: operationId, refusal }) => ({ id: operationId, refusal }));
}

/** Pushes each conversation's operations in a transaction of its own, then pulls. */
export async function exchangeChats(
  services: Services,
  userId: string,
  { known, operations }: Request,
): Promise<ChatExchange> {
  const { db, events } = services;
  const restored = await restoredChats(db, known);
  if (restored.length > 0) return { results: [], updates: [], gone: [], more: false, restored };
  const results: ChatExchange['results'] = [];
  for (const conversationId of new Set(operations.map((operation) => operation.conversationId))) {
    const own = operations.filter((operation) => operation.conversationId === conversationId);
    results.push(...(await push(services, userId, conversationId, own)));
  }
  if (await advanceReadMarks(db, userId, known)) events.publish({ kind: 'chats', id: userId });
  return { results, ...(await pullChats(services, userId, known)) };
}

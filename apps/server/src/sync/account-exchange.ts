import { randomUUID } from 'node:crypto';
import type { View } from '@team-gantt/core/model/records';
import { isId } from '@team-gantt/core/model/schemas';
import { runMutation, type ArgsOf } from '@team-gantt/core/mutations/run';
import { PlanState } from '@team-gantt/core/state/plan-state';
import { noRows, rowsOf } from '@team-gantt/core/state/rows';
import type { AccountExchange, OperationResult } from '@team-gantt/core/sync/protocol';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { summarizeAccounts } from './account-summary';
import { inChunks } from './in-chunks';
import { malformed, OperationLog, runOperations } from './operations';
import type { Exchange } from './schemas';
import { StampBook, type Win } from './stamps';

const viewsOf = (db: Db, userId: string) =>
  db
    .selectFrom('views')
    .select(['id', 'collapsed', 'sort_index as sortIndex', 'updated_at as updatedAt', sql<null>`null`.as('deletedAt')])
    .where('user_id', '=', userId);

/** Starts or locks the user's stream, and raises its seq by `step`. */
const advance = (db: Db, userId: string, step: number) =>
  db
    .insertInto('view_streams')
    .values({ user_id: userId, epoch: randomUUID(), seq: step })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ seq: sql`view_streams.seq + ${step}` }))
    .returning(['epoch', 'seq'])
    .executeTakeFirstOrThrow();

async function push(trx: Db, userId: string, request: Exchange, now: number): Promise<OperationResult[]> {
  const { seq } = await advance(trx, userId, 1);
  const ids = request.operations.map(({ args }) => (args as { id?: unknown } | null)?.id).filter(isId);
  const stored = await viewsOf(trx, userId)
    .select('stamps')
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .execute();
  const [state, stamps, written] = [new PlanState(), new StampBook(), new Map<string, number>()];
  state.write({ ...noRows(), views: stamps.load<View>('views', stored) });

  const log = new OperationLog(trx, { userId, streamId: userId });
  const results = await runOperations(log, request, now, ({ name, args }, stamp) => {
    if (name !== 'arrange') return { refusal: malformed('name') };
    const wins: Win[] = [];
    const outcome = runMutation(state, name, args as ArgsOf<'arrange'>, {
      userId,
      stamp,
      tierOf: () => 'free',
      wins: (table, id, group) => stamps.contest({ table, id, group, stamp }, wins),
    });
    if (outcome.refusal) return outcome;
    state.write(rowsOf(outcome.changes));
    for (const win of wins) {
      stamps.record(win);
      written.set(win.id, stamp);
    }
    return { refusal: null };
  });

  await inChunks(
    [...written].map(([id, updatedAt]) => ({ id, updatedAt, ...state.view(id), stamps: stamps.of('views', id) })),
    (json) =>
      sql`insert into views (user_id, seq, id, collapsed, sort_index, updated_at, stamps)
        select ${userId}, ${seq}, id, coalesce(collapsed, false), "sortIndex", "updatedAt", stamps
        from json_to_recordset(${json}) as v (id uuid, collapsed bool, "sortIndex" text, "updatedAt" int8, stamps jsonb)
        on conflict (user_id, id) do update set seq = excluded.seq, collapsed = excluded.collapsed,
          sort_index = excluded.sort_index, updated_at = excluded.updated_at, stamps = excluded.stamps`.execute(trx),
  );
  return results;
}

/** Pushes and pulls the user's views, and says where their projects stand. */
export async function exchangeAccount(
  { db, events, now }: Services,
  userId: string,
  request: Exchange,
): Promise<AccountExchange> {
  const arrival = now();
  let results: OperationResult[] = [];
  if (request.operations.length > 0) {
    results = await db.transaction().execute((trx) => push(trx, userId, request, arrival));
    events.publish({ kind: 'user', id: userId });
  }
  const [summary] = await summarizeAccounts(db, [userId]);
  if (!summary) throw new HttpError(401, 'unauthorized', 'This account has been deleted.');
  const { projects, entitlement, pendingInvites } = summary;
  const { epoch, seq } = summary.stream ?? (await advance(db, userId, 0));

  // Views stand alone, so one that is newer than the cursor does no harm: it comes again.
  const from = request.cursor?.epoch === epoch && request.cursor.seq <= seq ? request.cursor.seq : 0;
  const views = from === seq ? [] : await viewsOf(db, userId).where('seq', '>', from).execute();
  return { results, cursor: { epoch, seq, at: now() }, views, projects, entitlement, pendingInvites };
}

/** Runs a batch of operations at most once each, whatever their stream. */
import { MS_PER_DAY } from '@team-gantt/core/model/day';
import { isId } from '@team-gantt/core/model/schemas';
import type { Refusal } from '@team-gantt/core/mutations/refusal';
import { settledStamp, type OperationResult, type SentOperation } from '@team-gantt/core/sync/protocol';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Db } from '../db/database';
import { inChunks } from './in-chunks';
import { sentOperation, type Exchange } from './schemas';
import { RESULT_DAYS } from './upkeep';

export interface Stream {
  userId: string;
  /** The project's id, or the user's own. */
  streamId: string;
}

export interface Ran {
  refusal: Refusal | null;
  inverse?: string | null;
}

/** Resolves to null if the operation cannot run yet, which holds back those behind it too. */
export type Run = (operation: SentOperation, stamp: number, log: OperationLog) => Promise<Ran | null> | Ran;

export const malformed = (field: string): Refusal => ({ code: 'invalid', field, problem: 'malformed' });

type Logged = OperationResult & { inverse?: string | null };

/** One user's operations in one stream. The transaction must hold the stream's lock. */
export class OperationLog {
  private readonly added = new Map<string, Logged>();
  private forgottenUntil: Promise<number> | undefined;

  constructor(
    private readonly trx: Db,
    private readonly stream: Stream,
  ) {}

  async resultsOf(ids: string[]): Promise<Map<string, OperationResult>> {
    const rows = await this.trx
      .selectFrom('operations')
      .select(['id', 'refusal', 'stamp'])
      .where(this.among(ids))
      .execute();
    return new Map(rows.map((row) => [row.id, row]));
  }

  /** Whether an unknown operation of this time may be one whose result has been dropped. See `dropOldResults`. */
  async mayHaveForgotten(stamp: number, now: number): Promise<boolean> {
    const keptSince = now - RESULT_DAYS * MS_PER_DAY;
    // A repeat is stamped anew, by a clock that may have drifted.
    const earliest = stamp - MS_PER_DAY;
    if (earliest >= keptSince) return false;
    const { userId, streamId } = this.stream;
    const until = await (this.forgottenUntil ??= this.trx
      .selectFrom('operations')
      .select(sql<number | null>`max(stamp)`.as('stamp'))
      .where(sql<boolean>`user_id = ${userId} and stream_id = ${streamId} and created_at < ${keptSince}`)
      .executeTakeFirstOrThrow()
      .then((row) => row.stamp ?? -Infinity));
    return earliest <= until;
  }

  add(operation: Logged): void {
    this.added.set(operation.id, operation);
  }

  async inverseOf(id: string): Promise<string | null> {
    const found =
      this.added.get(id) ??
      (await this.trx
        .selectFrom('operations')
        .select('inverse')
        .where(this.among([id]))
        .executeTakeFirst());
    return found?.inverse ?? null;
  }

  async dropInverse(id: string): Promise<void> {
    const added = this.added.get(id);
    if (added) added.inverse = null;
    else {
      await this.trx
        .updateTable('operations')
        .set({ inverse: null })
        .where(this.among([id]))
        .execute();
    }
  }

  save(now: number): Promise<void> {
    const { userId, streamId } = this.stream;
    // A project that does not exist has no lock, so a repeat may be storing the same refusals.
    return inChunks([...this.added.values()], (json) =>
      sql`insert into operations (user_id, stream_id, created_at, id, refusal, stamp, inverse)
        select ${userId}, ${streamId}, ${now}, *
        from json_to_recordset(${json}) as operation (id uuid, refusal jsonb, stamp int8, inverse text)
        on conflict do nothing`.execute(this.trx),
    );
  }

  private among(ids: string[]) {
    const { userId, streamId } = this.stream;
    return sql<boolean>`user_id = ${userId} and stream_id = ${streamId} and id = any(${ids}::uuid[])`;
  }
}

const fieldOf = ({ issues }: z.ZodError) => String(issues[0]?.path[0] ?? '');

/** `now` is when the request arrived. */
export async function runOperations(
  log: OperationLog,
  { operations, clock, floor: firstFloor }: Exchange,
  now: number,
  run: Run,
): Promise<OperationResult[]> {
  const known = await log.resultsOf(operations.map(({ id }) => id).filter(isId));
  const results: OperationResult[] = [];
  let floor = Math.min(firstFloor, now);
  for (const sent of operations) {
    const { id } = sent;
    let result = known.get(id);
    if (!result) {
      const { data: operation, error } = sentOperation.safeParse(sent);
      const stamp = Math.round(operation ? settledStamp(operation, clock, floor, now) : floor);
      let ran: Ran | null;
      if (!operation) ran = { refusal: malformed(fieldOf(error)) };
      else if (await log.mayHaveForgotten(stamp, now)) ran = { refusal: { code: 'too_old' } };
      else ran = await run(operation, stamp, log);
      if (!ran) break;
      result = { id, refusal: ran.refusal, stamp };
      known.set(id, result);
      if (isId(id)) log.add({ inverse: ran.inverse, ...result });
    }
    results.push(result);
    floor = Math.max(floor, result.stamp);
  }
  await log.save(now);
  return results;
}

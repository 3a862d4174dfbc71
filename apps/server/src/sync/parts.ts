/** The arguments of an operation too large for one request, uploaded ahead of it. */
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { HttpError } from '../http/errors';

/** In UTF-16 units, over all of a user's unfinished uploads. The largest file that can be imported fits. */
export const PARTS_TEXT = 150_000_000;

export interface Upload {
  userId: string;
  projectId: string;
  operationId: string;
}

const partsOf = ({ userId, projectId, operationId }: Upload) =>
  sql<boolean>`user_id = ${userId} and project_id = ${projectId} and operation_id = ${operationId}`;

export async function listParts(db: Db, upload: Upload): Promise<number[]> {
  const rows = await db.selectFrom('operation_parts').select('n').where(partsOf(upload)).orderBy('n').execute();
  return rows.map(({ n }) => n);
}

export async function isDone(db: Db, { userId, projectId, operationId }: Upload): Promise<boolean> {
  const found = await db
    .selectFrom('operations')
    .select('id')
    .where('user_id', '=', userId)
    .where('stream_id', '=', projectId)
    .where('id', '=', operationId)
    .executeTakeFirst();
  return found !== undefined;
}

export async function putPart(db: Db, upload: Upload, n: number, text: string, now: number): Promise<void> {
  const { userId, projectId, operationId } = upload;
  await db.transaction().execute(async (trx) => {
    // Parallel uploads would otherwise pass the limit together.
    await trx.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
    if (await isDone(trx, upload)) return;
    // A short part counts as a long one, which also bounds the number of rows.
    const part = { json: JSON.stringify(text), length: Math.max(text.length, PARTS_TEXT / 10_000), created_at: now };
    await trx
      .insertInto('operation_parts')
      .values({ user_id: userId, project_id: projectId, operation_id: operationId, n, ...part })
      .onConflict((conflict) => conflict.columns(['user_id', 'project_id', 'operation_id', 'n']).doUpdateSet(part))
      .execute();
    const { total } = await trx
      .selectFrom('operation_parts')
      .select(sql<number>`sum(length)`.as('total'))
      .where('user_id', '=', userId)
      .executeTakeFirstOrThrow();
    if (total > PARTS_TEXT) {
      throw new HttpError(413, 'too_large', `Unfinished uploads may hold ${PARTS_TEXT / 1e6} million characters.`);
    }
  });
}

/** Removes the parts and returns their text, or returns null if any of the first `count` is missing. */
export async function takeParts(trx: Db, upload: Upload, count: number): Promise<string | null> {
  if ((await listParts(trx, upload))[count - 1] !== count - 1) return null;
  const parts = await trx.deleteFrom('operation_parts').where(partsOf(upload)).returning(['n', 'json']).execute();
  return parts
    .sort((a, b) => a.n - b.n)
    .slice(0, count)
    .map(({ json }) => JSON.parse(json) as string)
    .join('');
}

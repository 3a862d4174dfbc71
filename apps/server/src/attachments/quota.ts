import { QUOTA_FULL } from '@team-gantt/core/api/attachments';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { HttpError } from '../http/errors';

export class QuotaFull extends HttpError {
  constructor(quotaBytes: number) {
    const gigabytes = Number((quotaBytes / 1024 ** 3).toPrecision(3));
    super(413, QUOTA_FULL, `The files in this owner's projects may take ${gigabytes} GB at most.`);
  }
}

export async function usageOf(db: Db, ownerId: string): Promise<number> {
  const row = await db
    .selectFrom('attachment_usage')
    .select('bytes')
    .where('owner_id', '=', ownerId)
    .executeTakeFirst();
  return row?.bytes ?? 0;
}

/** Resolves to the new total. The owner's other uploads wait until the transaction ends. */
export async function addUsage(trx: Db, ownerId: string, bytes: number): Promise<number> {
  const row = await trx
    .insertInto('attachment_usage')
    .values({ owner_id: ownerId, bytes })
    .onConflict((conflict) =>
      conflict.column('owner_id').doUpdateSet({ bytes: sql`attachment_usage.bytes + excluded.bytes` }),
    )
    .returning('bytes')
    .executeTakeFirstOrThrow();
  if (row.bytes === 0) await trx.deleteFrom('attachment_usage').where('owner_id', '=', ownerId).execute();
  return row.bytes;
}

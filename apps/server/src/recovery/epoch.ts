import { sql } from 'kysely';
import type { Db } from '../db/database';

export interface RecoveryTables {
  /** When the database was loaded from a backup. */
  restores: { at: number };
}

/** Where the streams of an epoch begin. It lies above every seq of the epochs before, so seals stay in order. */
export const firstSeqAt = (now: number): number => now * 1000;

/**
 * Call it in the transaction that loads a backup. Every stream gets a new epoch, which makes devices hand back what
 * the backup lacked, and every session ends, since one that was revoked after the backup would work again.
 */
export async function beginEpoch(trx: Db, now: number): Promise<void> {
  const anew = { epoch: sql<string>`gen_random_uuid()`, seq: firstSeqAt(now) };
  await trx
    .insertInto('restores')
    .values({ at: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await trx
    .updateTable('projects')
    .set({ ...anew, restored_seq: sql`seq`, members_seq: sql`seq` })
    .execute();
  await trx
    .updateTable('conversations')
    .set({ ...anew, restored_seq: sql`seq` })
    .execute();
  await trx.updateTable('view_streams').set(anew).execute();
  await trx.deleteFrom('sessions').execute();
  await trx.deleteFrom('sign_in_codes').execute();
}

/** Null if the database has never been loaded from a backup. */
export async function lastRestore(db: Db): Promise<number | null> {
  const row = await db.selectFrom('restores').select('at').orderBy('at', 'desc').limit(1).executeTakeFirst();
  return row?.at ?? null;
}

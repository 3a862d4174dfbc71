import { MS_PER_DAY } from '@team-gantt/core/model/day';
import { sql } from 'kysely';
import type { Services } from '../services';

const INVERSE_DAYS = 30;
export const RESULT_DAYS = 90;
const PART_DAYS = 2;

export const UPKEEP_MS = 3600_000;

/**
 * Of a user's old results in a stream, the last stays, and marks up to when a repeat would go unrecognized. A chat's
 * all stay: its operations carry no time, and nearly each is a message that is kept too.
 */
export async function dropOldResults({ db, now }: Pick<Services, 'db' | 'now'>): Promise<void> {
  const keptSince = now() - RESULT_DAYS * MS_PER_DAY;
  await sql`
    delete from operations o using (
      select user_id, stream_id, max(stamp) as stamp from operations
      where created_at < ${keptSince} and not exists (select from conversations where id = stream_id)
      group by user_id, stream_id having count(*) > 1
    ) last
    where (o.user_id, o.stream_id) = (last.user_id, last.stream_id) and o.created_at < ${keptSince} and o.stamp < last.stamp
  `.execute(db);
}

/** Forgets how to undo old operations, and uploads that were given up. */
export async function dropStale({ db, now }: Pick<Services, 'db' | 'now'>): Promise<void> {
  await db
    .updateTable('operations')
    .set({ inverse: null })
    .where('inverse', 'is not', null)
    .where('created_at', '<', now() - INVERSE_DAYS * MS_PER_DAY)
    .execute();
  await db
    .deleteFrom('operation_parts')
    .where('created_at', '<', now() - PART_DAYS * MS_PER_DAY)
    .execute();
}

import { MS_PER_DAY } from '@team-gantt/core/model/day';
import type { Services } from '../services';

const INVERSE_DAYS = 30;
const PART_DAYS = 2;

export const UPKEEP_MS = 3600_000;

/** Forgets how to undo old operations, and uploads that were given up. Results stay, so a repeat is always known. */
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

import { claimsOf } from '../auth/sessions';
import type { Services } from '../services';
import { lastRestore } from './epoch';

/**
 * The id of an account that was made after the backup and lost with the restore, by a token of its own. Its device
 * keeps its plans and unsent edits under that id.
 */
export async function formerAccountId({ db, keys }: Services, token: string | undefined): Promise<string | undefined> {
  const restoredAt = token ? await lastRestore(db) : null;
  if (!token || restoredAt === null) return undefined;
  const claims = await claimsOf(keys, token);
  if (!claims || claims.iat * 1000 > restoredAt) return undefined;
  const id = claims.sub;
  return (await db.selectFrom('users').select('id').where('id', '=', id).executeTakeFirst()) ? undefined : id;
}

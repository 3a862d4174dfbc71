import { randomUUID } from 'node:crypto';
import type { Account } from '@team-gantt/core/api/account';
import { LIMITS } from '@team-gantt/core/model/limits';
import type { Services } from '../services';

export const ACCOUNT_COLUMNS = ['users.id', 'users.email', 'users.display_name as displayName'] as const;

/** The account of a proven address, made now if this is its first sign-in. */
export async function accountFor({ db, now }: Services, email: string): Promise<Account> {
  const name = email.slice(0, Math.min(email.indexOf('@'), LIMITS.displayName));
  await db
    .insertInto('users')
    .values({ id: randomUUID(), email, display_name: name, created_at: now() })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .execute();
  return db.selectFrom('users').select(ACCOUNT_COLUMNS).where('email', '=', email).executeTakeFirstOrThrow();
}

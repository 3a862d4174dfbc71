import { randomUUID } from 'node:crypto';
import type { Account } from '@team-gantt/core/api/account';
import { LIMITS } from '@team-gantt/core/model/limits';
import { settle } from '../billing/entitlements';
import type { Db } from '../db/database';
import { refreshProjectsOf, removeUserFromPlans } from '../projects/change-project';
import type { Services } from '../services';

export const ACCOUNT_COLUMNS = ['users.id', 'users.email', 'users.display_name as displayName'] as const;

export const userIdOf = async (db: Db, email: string): Promise<string | undefined> =>
  (await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst())?.id;

/** The account of a proven address, made now if this is its first sign-in. */
export async function accountFor(services: Services, email: string, id: string = randomUUID()): Promise<Account> {
  const { db, now } = services;
  const name = email.slice(0, Math.min(email.indexOf('@'), LIMITS.displayName));
  await db
    .insertInto('users')
    .values({ id, email, display_name: name, created_at: now() })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .execute();
  const account = await db
    .selectFrom('users')
    .select(ACCOUNT_COLUMNS)
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  // A grant may have been waiting for this address.
  await settle(services, account.id);
  return account;
}

export async function renameAccount(services: Services, id: string, name: string): Promise<void> {
  await services.db.updateTable('users').set({ display_name: name }).where('id', '=', id).execute();
  await refreshProjectsOf(services, id);
}

/** Its sessions, passkeys and plan go with the user's row. That goes last, so an interrupted deletion can be repeated. */
export async function deleteAccount(services: Services, { id, email }: Account): Promise<void> {
  await removeUserFromPlans(services, id);
  const sessions = await services.db.transaction().execute(async (trx) => {
    const ended = await trx.deleteFrom('sessions').where('user_id', '=', id).returning('id').execute();
    await trx.deleteFrom('sign_in_codes').where('email', '=', email).execute();
    await trx.deleteFrom('grants').where('email', '=', email).execute();
    await trx.deleteFrom('users').where('id', '=', id).execute();
    return ended;
  });
  for (const session of sessions) services.events.publish({ kind: 'session', id: session.id });
}

import type { NoticeSettings } from '@team-gantt/core/api/notifications';
import type { User } from '../auth/sessions';
import type { Db } from '../db/database';
import type { Services } from '../services';

/** The device gets no more pushes, and goes back to taking its notices while it is open. */
export async function forgetPushTokens(db: Db, tokens: readonly string[]): Promise<void> {
  if (tokens.length > 0)
    await db.updateTable('notice_devices').set({ push_token: null }).where('push_token', 'in', tokens).execute();
}

export function registerDevice({ db, now, settings }: Services, user: User, wanted: NoticeSettings): Promise<void> {
  const pushToken = settings.push === 'off' ? null : wanted.pushToken;
  const values = { language: wanted.language, kinds: wanted.kinds, push_token: pushToken, updated_at: now() };
  return db.transaction().execute(async (trx) => {
    // A phone that signed out while offline left its token with a session that may be someone else's.
    if (pushToken) await forgetPushTokens(trx, [pushToken]);
    await trx
      .insertInto('notice_devices')
      .values({ session_id: user.sessionId, user_id: user.id, ...values })
      .onConflict((conflict) => conflict.column('session_id').doUpdateSet(values))
      .execute();
  });
}

/** The language of the device that the address's user opened last. */
export async function languageOf(db: Db, email: string): Promise<string | undefined> {
  const device = await db
    .selectFrom('notice_devices')
    .innerJoin('users', 'users.id', 'user_id')
    .select('language')
    .where('email', '=', email)
    .orderBy('updated_at', 'desc')
    .executeTakeFirst();
  return device?.language;
}

import type { Services } from '../../services';

export const CHALLENGE_MS = 300_000;

/** `userId` is null for signing in, where the passkey will say who it is. */
export async function keepChallenge({ db, now }: Services, challenge: string, userId: string | null): Promise<void> {
  await db
    .insertInto('passkey_challenges')
    .values({ challenge, user_id: userId, expires_at: now() + CHALLENGE_MS })
    .execute();
}

/** True once at most, for a live challenge that was made for this purpose. */
export async function spendChallenge(
  { db, now }: Services,
  challenge: string,
  userId: string | null,
): Promise<boolean> {
  const used = await db
    .deleteFrom('passkey_challenges')
    .where('challenge', '=', challenge)
    .returningAll()
    .executeTakeFirst();
  return used?.user_id === userId && used.expires_at > now();
}

import { randomUUID } from 'node:crypto';
import type { Account, SignedIn } from '@team-gantt/core/api/account';
import { MS_PER_DAY } from '@team-gantt/core/model/day';
import { jwtVerify, SignJWT } from 'jose';
import type { Services } from '../services';

export interface User extends Account {
  sessionId: string;
}

/** A session ends when it has not been used for this long. */
export const IDLE_MS = 180 * MS_PER_DAY;
/** Use is noted no more often than this, so that reading does not write. */
const NOTE_USE_MS = 3600_000;

export async function startSession({ db, keys, now }: Services, user: Account, device: string): Promise<SignedIn> {
  const id = randomUUID();
  await db
    .insertInto('sessions')
    .values({ id, user_id: user.id, device, created_at: now(), last_used_at: now() })
    .execute();
  const token = await new SignJWT({ sid: id })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(user.id)
    .setIssuedAt(new Date(now()))
    .sign(keys.sessions);
  return { token, user };
}

/** What a token that this server signed says, whether or not its session has ended. */
export const claimsOf = (keys: Services['keys'], token: string) =>
  jwtVerify<{ sub: string; sid: string; iat: number }>(token, keys.sessions, { algorithms: ['HS256'] }).then(
    ({ payload }) => payload,
    () => null,
  );

/** Whose token this is, or null if it is not ours or its session has ended. */
export async function authenticate({ db, keys, now }: Services, token: string): Promise<User | null> {
  const claims = await claimsOf(keys, token);
  if (!claims) return null;
  const { sub, sid } = claims;
  const found = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(['email', 'display_name', 'last_used_at'])
    .where('sessions.id', '=', sid)
    .where('users.id', '=', sub)
    .where('last_used_at', '>', now() - IDLE_MS)
    .executeTakeFirst();
  if (!found) return null;
  if (found.last_used_at < now() - NOTE_USE_MS) {
    await db.updateTable('sessions').set({ last_used_at: now() }).where('id', '=', sid).execute();
  }
  return { id: sub, email: found.email, displayName: found.display_name, sessionId: sid };
}

/** Returns whether the user had that session. Its sockets close on every node. */
export async function endSession({ db, events }: Services, userId: string, id: string): Promise<boolean> {
  const ended = await db
    .deleteFrom('sessions')
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .returning('id')
    .executeTakeFirst();
  if (ended) events.publish({ kind: 'session', id });
  return ended !== undefined;
}

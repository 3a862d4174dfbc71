import { createHmac, randomInt } from 'node:crypto';
import { CODE_DIGITS, CODE_MINUTES } from '@team-gantt/core/api/account';
import { sql } from 'kysely';
import { RateLimited } from '../http/errors';
import type { Services } from '../services';

const TRIES_PER_CODE = 5;
const CODES_PER_WINDOW = 10;
export const CODE_WINDOW_MS = 3600_000;

const hashOf = ({ keys }: Services, email: string, code: string) =>
  createHmac('sha256', keys.codes).update(`${email} ${code}`).digest('base64url');

export const randomCode = (): string => String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');

/** Makes `code` the address's only one. With null, the request is counted and no code will do. */
export async function storeCode(services: Services, email: string, code: string | null): Promise<void> {
  const now = services.now();
  const fresh = { hash: code && hashOf(services, email, code), expires_at: now + CODE_MINUTES * 60_000, tries: 0 };
  const windowOver = sql<boolean>`sign_in_codes.counted_since <= ${now - CODE_WINDOW_MS}`;
  const stored = await services.db
    .insertInto('sign_in_codes')
    .values({ email, ...fresh, sent: 1, counted_since: now })
    .onConflict((conflict) =>
      conflict
        .column('email')
        .doUpdateSet({
          ...fresh,
          sent: sql`case when ${windowOver} then 1 else sign_in_codes.sent + 1 end`,
          counted_since: sql`case when ${windowOver} then ${now} else sign_in_codes.counted_since end`,
        })
        .where((where) => where.or([windowOver, where('sign_in_codes.sent', '<', CODES_PER_WINDOW)])),
    )
    .returning('email')
    .executeTakeFirst();
  if (!stored) throw new RateLimited(`This address has asked for ${CODES_PER_WINDOW} codes within an hour. Try later.`);
}

/** Whether this is the address's code. A right one works once, however many try it at the same time. */
export async function spendCode(services: Services, email: string, code: string): Promise<boolean> {
  const { db, now } = services;
  // The try is counted before it is looked at, so parallel guesses get no more than others.
  const stored = await db
    .updateTable('sign_in_codes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', TRIES_PER_CODE)
    .where('expires_at', '>', now())
    .returning('email')
    .executeTakeFirst();
  if (!stored) return false;
  const used = await db
    .deleteFrom('sign_in_codes')
    .where('email', '=', email)
    .where('hash', '=', hashOf(services, email, code))
    .returning('email')
    .executeTakeFirst();
  return used !== undefined;
}

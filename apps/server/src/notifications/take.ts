import type { WordedNotice } from '@team-gantt/core/api/notifications';
import { MS_PER_DAY } from '@team-gantt/core/model/day';
import type { User } from '../auth/sessions';
import { inLanguage } from '../i18n/languages';
import type { Services } from '../services';
import { readNotices } from './read-notices';
import { wordNotice } from './wording';

/** A device that was closed for longer finds the news in the app, and is spared a pile of notifications. */
export const FRESH_MS = 120_000;
const MOST_AT_ONCE = 10;

/**
 * Hands each of the session's notices out once, so only one of a browser's tabs shows it. News of the threads in view
 * is dropped for all of the user's devices.
 */
export async function takeNotices({ db, now }: Services, user: User, inView: string[]): Promise<WordedNotice[]> {
  if (inView.length > 0) {
    await db
      .deleteFrom('notices')
      .where('session_id', 'in', db.selectFrom('notice_devices').select('session_id').where('user_id', '=', user.id))
      .where('subject_id', 'in', inView)
      .where('post_id', 'is not', null)
      .execute();
  }
  const taken = await db
    .deleteFrom('notices')
    .where('session_id', '=', user.sessionId)
    .where('push_at', 'is', null)
    .returningAll()
    .execute();
  const fresh = taken.filter((notice) => notice.created_at > now() - FRESH_MS);
  const notices = (await readNotices(db, fresh)).slice(-MOST_AT_ONCE);
  return notices.map((notice) => wordNotice(inLanguage(notice.language), notice));
}

/** Forgets the notices that nobody came for, and the pushes that a day of tries did not deliver. */
export async function dropStaleNotices({ db, now }: Services): Promise<void> {
  await db
    .deleteFrom('notices')
    .where((eb) =>
      eb.or([
        eb.and([eb('push_at', 'is', null), eb('created_at', '<', now() - FRESH_MS)]),
        eb('created_at', '<', now() - MS_PER_DAY),
      ]),
    )
    .execute();
}

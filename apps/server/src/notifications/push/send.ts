import { MS_PER_DAY } from '@team-gantt/core/model/day';
import { sql } from 'kysely';
import { inLanguage } from '../../i18n/languages';
import type { Services } from '../../services';
import { forgetPushTokens } from '../devices';
import { readNotices, type Notice } from '../read-notices';
import { wordNotice } from '../wording';
import { logFailures, PUSHES_PER_REQUEST, type ExpoService, type Push } from './expo-service';
import { RECEIPT_WAIT_MS } from './receipts';

/** How long a batch is this node's alone. If the node dies, another takes it up after that. */
const LEASE_MS = 600_000;
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 3600_000;

function pushOf(notice: Notice, to: string): Push {
  const { id, kind, title, body, destination } = wordNotice(inLanguage(notice.language), notice);
  return {
    to,
    title,
    body,
    data: destination,
    channelId: kind,
    sound: 'default',
    priority: 'high',
    ttl: MS_PER_DAY / 1000,
    // A push that is sent again, after its answer was lost, replaces the first on the phone.
    collapseId: id,
    tag: id,
  };
}

/** Sends one batch of the pushes that are due. Resolves to whether more may be waiting. */
export async function sendBatch({ db, now }: Services, expo: ExpoService): Promise<boolean> {
  const claimed = await db
    .with(
      (cte) => cte('due').materialized(),
      (query) =>
        query
          .selectFrom('notices')
          .select('id as due_id')
          .where('push_at', '<=', now())
          .orderBy('push_at')
          .limit(PUSHES_PER_REQUEST)
          .forUpdate()
          .skipLocked(),
    )
    .updateTable('notices')
    .from('due')
    .set({ push_at: now() + LEASE_MS })
    .whereRef('id', '=', 'due_id')
    .returningAll('notices')
    .execute();
  if (claimed.length === 0) return false;

  const noticeIds = new Map<Push, string>();
  for (const notice of await readNotices(db, claimed))
    if (notice.pushToken) noticeIds.set(pushOf(notice, notice.pushToken), notice.id);
  const outcomes = noticeIds.size > 0 ? await expo.send([...noticeIds.keys()]) : undefined;

  const tickets = [];
  const dead: string[] = [];
  const again: string[] = [];
  const failures: string[] = [];
  for (const [push, id] of noticeIds) {
    const outcome = outcomes?.get(push);
    const cause = outcome?.status === 'error' ? outcome.details?.error : undefined;
    if (outcome?.status === 'ok')
      tickets.push({ id: outcome.id, push_token: push.to, sent_at: now(), check_at: now() + RECEIPT_WAIT_MS });
    else if (cause === 'DeviceNotRegistered') dead.push(push.to);
    else if (outcome) failures.push(outcome.message);
    if (outcome?.status === 'retry' || cause === 'MessageRateExceeded') again.push(id);
  }
  logFailures(failures);

  const done = claimed.map(({ id }) => id).filter((id) => !again.includes(id));
  await sql`delete from notices where id = any(${done}::uuid[])`.execute(db);
  await sql`update notices set tries = tries + 1,
      push_at = ${now()}::int8 + least(${FIRST_RETRY_MS} * power(2, tries), ${LONGEST_RETRY_MS})::int8
    where id = any(${again}::uuid[])`.execute(db);
  if (tickets.length > 0) await db.insertInto('push_tickets').values(tickets).execute();
  await forgetPushTokens(db, dead);
  return claimed.length === PUSHES_PER_REQUEST && again.length < claimed.length;
}

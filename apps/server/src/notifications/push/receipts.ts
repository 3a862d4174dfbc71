import { MS_PER_DAY } from '@team-gantt/core/model/day';
import { sql } from 'kysely';
import type { Services } from '../../services';
import { logFailures, RECEIPTS_PER_REQUEST, type ExpoService } from './expo-service';

/** Expo asks for this wait, and keeps a receipt for a day. */
export const RECEIPT_WAIT_MS = 15 * 60_000;

/** Asks what Apple and Google made of one batch of pushes. Resolves to whether more may be waiting. */
export async function checkReceipts({ db, now }: Services, expo: ExpoService): Promise<boolean> {
  const { rows: tickets } = await sql<{ id: string; push_token: string; sent_at: number }>`
    with due as materialized (
      select id from push_tickets where check_at <= ${now()} limit ${RECEIPTS_PER_REQUEST} for update skip locked
    )
    update push_tickets ticket set check_at = ${now() + RECEIPT_WAIT_MS} from due where ticket.id = due.id
    returning ticket.*`.execute(db);
  if (tickets.length === 0) return false;

  const receipts = await expo.receipts(tickets.map(({ id }) => id));
  const failures: string[] = [];
  for (const { id, push_token: token, sent_at: sentAt } of tickets) {
    const receipt = receipts[id];
    if (receipt?.status !== 'error') continue;
    if (receipt.details?.error !== 'DeviceNotRegistered') failures.push(receipt.message);
    // A phone that has registered since the push has shown that it is alive.
    else
      await sql`update notice_devices set push_token = null
        where push_token = ${token} and updated_at <= ${sentAt}`.execute(db);
  }
  logFailures(failures);

  const settled = tickets.filter(({ id, sent_at: sentAt }) => id in receipts || sentAt < now() - MS_PER_DAY);
  await sql`delete from push_tickets where id = any(${settled.map(({ id }) => id)}::text[])`.execute(db);
  return tickets.length === RECEIPTS_PER_REQUEST;
}

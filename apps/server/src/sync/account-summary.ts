import type { AccountExchange } from '@team-gantt/core/sync/protocol';
import { sql } from 'kysely';
import { readableBy } from '../chat/membership';
import type { Db } from '../db/database';
import { entitlementJson } from './entitlement-json';

export interface AccountSummary extends Pick<AccountExchange, 'projects' | 'entitlement' | 'pendingInvites'> {
  userId: string;
  /** Null before the user's first exchange. */
  stream: { epoch: string; seq: number } | null;
  /** Changes whenever any of the user's conversations does. */
  chats: string;
}

/** Where everything stands that each of the users follows. */
export async function summarizeAccounts(db: Db, userIds: string[]): Promise<AccountSummary[]> {
  const { rows } = await sql<AccountSummary>`
    select u.id as "userId", ${entitlementJson('u.id')} as entitlement,
      (select json_build_object('epoch', epoch, 'seq', seq) from view_streams where user_id = u.id) as stream,
      (select coalesce(json_agg(
          json_build_object('id', p.id, 'epoch', p.epoch, 'seq', p.seq, 'deleted', p.deleted_at is not null)
          order by p.id
        ), '[]')
        from memberships m join projects p on p.id = m.project_id
        where m.user_id = u.id and m.status = 'accepted') as projects,
      (select count(*) from memberships m join projects p on p.id = m.project_id
        where m.email = u.email and m.status = 'invited' and p.deleted_at is null) as "pendingInvites",
      (select count(*) || ' ' || coalesce(sum(c.seq + m.read_to), 0) from ${readableBy(sql`u.id`)}) as chats
    from users u where u.id = any(${userIds}::uuid[])`.execute(db);
  return rows;
}

import { randomUUID } from 'node:crypto';
import type { Db } from '../db/database';
import { HttpError } from '../http/errors';
import { changeProject } from '../projects/change-project';
import { notMember, requireMember } from '../projects/membership';
import type { Services } from '../services';
import { refusal } from './refusals';

export const membershipOf = (db: Db, projectId: string, email: string) =>
  db
    .selectFrom('memberships')
    .select(['id', 'status'])
    .where('project_id', '=', projectId)
    .where('email', '=', email)
    .executeTakeFirst();

/**
 * Makes the address's membership "invited", and resolves to its id. `userId` is given only when that user has acted:
 * members see it, and must not learn from an invite whether an address has an account.
 */
export async function putInvite(
  trx: Db,
  { projectId, email, userId }: { projectId: string; email: string; userId?: string },
  now: number,
): Promise<string> {
  const invited = { status: 'invited', user_id: userId, updated_at: now } as const;
  const { id } = await trx
    .insertInto('memberships')
    .values({ id: randomUUID(), project_id: projectId, email, role: 'member', ...invited })
    .onConflict((conflict) => conflict.columns(['project_id', 'email']).doUpdateSet(invited))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function leaveProject(services: Services, projectId: string, userId: string): Promise<void> {
  if ((await requireMember(services.db, projectId, userId)).role === 'owner') throw refusal('owner_cannot_leave');
  await changeProject(services, projectId, async (trx, { unassign }) => {
    const { numUpdatedRows } = await trx
      .updateTable('memberships')
      .set({ status: 'left', updated_at: services.now() })
      .where('project_id', '=', projectId)
      .where('user_id', '=', userId)
      .where('status', '=', 'accepted')
      .executeTakeFirst();
    if (!numUpdatedRows) throw notMember();
    await unassign(userId);
  });
}

/** Removes a member or withdraws an invite. An address that never answered one leaves no trace. */
export function removeMember(services: Services, projectId: string, memberId: string): Promise<void> {
  return changeProject(services, projectId, async (trx, { unassign }) => {
    const member = await trx
      .selectFrom('memberships')
      .select(['user_id', 'role', 'status'])
      .where('project_id', '=', projectId)
      .where('id', '=', memberId)
      .executeTakeFirst();
    if (!member) throw new HttpError(404, 'not_found', 'The project has no such member.');
    if (member.role === 'owner') throw refusal('owner_cannot_leave');
    if (member.user_id === null) {
      await trx.deleteFrom('memberships').where('id', '=', memberId).execute();
    } else if (member.status !== 'declined') {
      const left = { status: 'left', updated_at: services.now() } as const;
      await trx.updateTable('memberships').set(left).where('id', '=', memberId).execute();
      await unassign(member.user_id);
    }
  });
}

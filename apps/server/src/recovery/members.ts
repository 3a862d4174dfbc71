import { randomUUID } from 'node:crypto';
import type { Member, Project } from '@team-gantt/core/model/records';
import { userIdOf } from '../auth/users';
import type { Db } from '../db/database';
import { changeProject } from '../projects/change-project';
import type { Services } from '../services';
import { firstSeqAt } from './epoch';
import type { Unsealed } from './seals';

/** Brings back an account made after the backup. Resolves to the id that its address has now. */
async function accountOf(db: Db, { userId, email, name }: Member, now: number): Promise<string | null> {
  if (userId === null) return null;
  const user = { id: userId, email, display_name: name || email.slice(0, email.indexOf('@')), created_at: now };
  await db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await userIdOf(db, email)) ?? null;
}

/** Makes the row of a project that the backup lacked. Its fields come with the merge. */
export async function recreateProject({ db, now }: Services, project: Project): Promise<void> {
  const owner = project.members.find(({ role }) => role === 'owner');
  const ownerId = owner && (await accountOf(db, owner, now()));
  if (!ownerId) return;
  await db
    .insertInto('projects')
    .values({
      id: project.id,
      owner_id: ownerId,
      epoch: randomUUID(),
      seq: firstSeqAt(now()),
      name: project.name,
      color: project.color,
      holiday_region: null,
      members_can_edit: false,
      received: project.received,
      task_count: 0,
      created_at: project.createdAt,
      updated_at: project.updatedAt,
      deleted_at: null,
      stamps: {},
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Takes on the members of the newest copy offered so far. What was decided after the restore stands. */
export function recoverMembers(
  services: Services,
  { row: project, seq }: Unsealed<Project>,
  restoredAt: number,
): Promise<void> {
  return changeProject(services, project.id, async (trx, { unassign }) => {
    const isNewer = await trx
      .updateTable('projects')
      .set({ members_seq: seq })
      .where('id', '=', project.id)
      .where('members_seq', '<', seq)
      .returning('id')
      .executeTakeFirst();
    if (!isNewer) return;
    const stale = await trx
      .deleteFrom('memberships')
      .where('project_id', '=', project.id)
      .where('updated_at', '<=', restoredAt)
      .returning(['user_id', 'status'])
      .execute();
    for (const member of project.members) {
      const { id, email, role, status } = member;
      const userId = await accountOf(trx, member, services.now());
      await trx
        .insertInto('memberships')
        .values({ id, project_id: project.id, user_id: userId, email, role, status, updated_at: restoredAt })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    const present = await trx
      .selectFrom('memberships')
      .select('user_id')
      .where('project_id', '=', project.id)
      .where('status', '=', 'accepted')
      .execute();
    for (const { user_id: userId, status } of stale) {
      if (userId && status === 'accepted' && !present.some(({ user_id }) => user_id === userId)) await unassign(userId);
    }
  });
}

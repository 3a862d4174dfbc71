import type { Member } from '@team-gantt/core/model/records';
import type { Db } from '../db/database';
import { HttpError } from '../http/errors';

export const notMember = () => new HttpError(403, 'not_member', 'You are not a member of this project.');
export const projectDeleted = () => new HttpError(404, 'project_deleted', 'This project has been deleted.');

/** Refuses anyone who has not accepted, or has left. An unknown project gets the same answer. */
export async function requireMember(
  db: Db,
  projectId: string,
  userId: string,
): Promise<{ role: Member['role']; deleted: boolean }> {
  const found = await db
    .selectFrom('memberships')
    .innerJoin('projects', 'projects.id', 'project_id')
    .select(['role', 'deleted_at'])
    .where('project_id', '=', projectId)
    .where('user_id', '=', userId)
    .where('status', '=', 'accepted')
    .executeTakeFirst();
  if (!found) throw notMember();
  return { role: found.role, deleted: found.deleted_at !== null };
}

/** An erased project is not just unknown: its members' devices must drop it, and nobody may take its id. */
export async function refuseIfErased(db: Db, projectId: string): Promise<void> {
  if (await db.selectFrom('erased_projects').select('id').where('id', '=', projectId).executeTakeFirst())
    throw notMember();
}

/** The memberships of addresses that have an account, whether or not they had one when invited. */
export const membersWithAccounts = (db: Db, projectId: string) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.email', 'memberships.email')
    .select(['users.id as userId', 'status'])
    .where('project_id', '=', projectId)
    .execute();

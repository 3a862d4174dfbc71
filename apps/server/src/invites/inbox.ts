import type { PendingInvite } from '@team-gantt/core/api/invites';
import type { User } from '../auth/sessions';
import type { Db } from '../db/database';
import { changeProject } from '../projects/change-project';
import type { Services } from '../services';
import { membershipOf } from './memberships';
import { refusal } from './refusals';

/** Older invites come into view as newer ones are answered. */
const INBOX_SIZE = 500;

/** By address, so that an invite waits for an account that does not exist yet. The newest come first. */
export async function pendingInvites(db: Db, email: string): Promise<PendingInvite[]> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('projects', 'projects.id', 'project_id')
    .innerJoin('users as owners', 'owners.id', 'owner_id')
    .select(['project_id', 'projects.name', 'owners.display_name', 'owners.email'])
    .where('memberships.email', '=', email)
    .where('status', '=', 'invited')
    .where('deleted_at', 'is', null)
    .orderBy('memberships.updated_at', 'desc')
    .limit(INBOX_SIZE)
    .execute();
  return rows.map((row) => ({
    projectId: row.project_id,
    projectName: row.name,
    inviter: { name: row.display_name, email: row.email },
  }));
}

/** Giving the same answer again is no error, since the first reply may have been lost. */
export async function answerInvite(
  services: Services,
  projectId: string,
  user: User,
  answer: 'accepted' | 'declined',
): Promise<void> {
  async function openInvite(db: Db): Promise<string | null> {
    const membership = await membershipOf(db, projectId, user.email);
    if (membership?.status === answer) return null;
    if (membership?.status !== 'invited') throw refusal('no_invite');
    return membership.id;
  }
  // First without the lock, so that outsiders cannot hold it, nor tell a real project from an unknown one.
  if (!(await openInvite(services.db))) return;
  await changeProject(services, projectId, async (trx, { project }) => {
    const id = await openInvite(trx);
    if (project.deleted) throw refusal('no_invite');
    const answered = { status: answer, user_id: user.id, updated_at: services.now() };
    if (id) await trx.updateTable('memberships').set(answered).where('id', '=', id).execute();
  });
}

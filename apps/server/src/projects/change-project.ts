import { sql } from 'kysely';
import { followMembership } from '../chat/membership';
import type { Db } from '../db/database';
import type { Services } from '../services';
import { membersWithAccounts, notMember } from './membership';

type Changing = Pick<Services, 'db' | 'events' | 'now'>;

export interface ProjectChange {
  project: { name: string; ownerId: string; deleted: boolean };
  /** Takes the user off all their tasks. */
  unassign(this: void, userId: string): Promise<void>;
}

/**
 * The way to write memberships: runs `job` in a transaction that holds the project's lock and its next seq, then tells
 * the members, and each user whose membership changed. An unknown project is a 403 `not_member`; other access is for
 * `job` to check.
 */
export async function changeProject<T>(
  { db, events, now }: Changing,
  projectId: string,
  job: (trx: Db, change: ProjectChange) => Promise<T>,
): Promise<T> {
  const { result, moved, chatters } = await db.transaction().execute(async (trx) => {
    const row = await trx
      .updateTable('projects')
      .set({ seq: sql`seq + 1` })
      .where('id', '=', projectId)
      .returning(['seq', 'name', 'owner_id', 'deleted_at'])
      .executeTakeFirst();
    if (!row) throw notMember();
    const before = await membersWithAccounts(trx, projectId);
    const result = await job(trx, {
      project: { name: row.name, ownerId: row.owner_id, deleted: row.deleted_at !== null },
      async unassign(userId) {
        await trx
          .updateTable('tasks')
          .set({ assignee_id: null, seq: row.seq, updated_at: now() })
          .where('project_id', '=', projectId)
          .where('assignee_id', '=', userId)
          .execute();
      },
    });
    const statusIn = (members: typeof before) => new Map(members.map(({ userId, status }) => [userId, status]));
    const [was, is] = [statusIn(before), statusIn(await membersWithAccounts(trx, projectId))];
    const moved = [...new Set([...was.keys(), ...is.keys()])].filter((id) => was.get(id) !== is.get(id));
    const chatters: string[] = [];
    for (const id of moved) chatters.push(...(await followMembership(trx, projectId, id, is.get(id) === 'accepted')));
    return { result, moved, chatters };
  });

  events.publish({ kind: 'project', id: projectId });
  for (const id of moved) events.publish({ kind: 'user', id });
  for (const id of new Set(chatters)) events.publish({ kind: 'chats', id });
  return result;
}

const membershipsOf = (db: Db, userId: string) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.email', 'memberships.email')
    .select(['memberships.id', 'project_id', 'role'])
    .where('users.id', '=', userId)
    .execute();

/** Call it once a change to a user's name or plan has committed: projects carry both to their members. */
export async function refreshProjectsOf({ db, events }: Omit<Changing, 'now'>, userId: string): Promise<void> {
  // One at a time, since holding two projects' locks could deadlock.
  for (const { project_id: id } of await membershipsOf(db, userId)) {
    await db
      .updateTable('projects')
      .set({ seq: sql`seq + 1` })
      .where('id', '=', id)
      .execute();
    events.publish({ kind: 'project', id });
  }
  events.publish({ kind: 'user', id: userId });
}

async function eraseProject(trx: Db, projectId: string): Promise<void> {
  const members = trx.selectFrom('memberships').select('user_id').where('project_id', '=', projectId);
  await trx.deleteFrom('operations').where('user_id', 'in', members).where('stream_id', '=', projectId).execute();
  await trx.deleteFrom('projects').where('id', '=', projectId).execute();
  await trx.insertInto('erased_projects').values({ id: projectId }).execute();
}

/** Call it before deleting a user, outside any transaction. It erases their projects and takes them out of others'. */
export async function removeUserFromPlans(services: Changing, userId: string): Promise<void> {
  for (const { id, project_id: projectId, role } of await membershipsOf(services.db, userId)) {
    await changeProject(services, projectId, async (trx, { unassign }) => {
      if (role === 'owner') return eraseProject(trx, projectId);
      await unassign(userId);
      await trx.deleteFrom('memberships').where('id', '=', id).execute();
    });
  }
}

import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { exchange, must, newTeam, newUser } from './teams';
import type { TestServer, TestUser } from './test-server';

export const ROLES = ['outsider', 'invited', 'declined', 'left', 'member', 'owner'] as const;
export type People = Record<(typeof ROLES)[number], TestUser>;

/** Is in every task title of a scene, and so must be in no reply to someone without access. */
export const SECRET_TITLE = 'Confidential';

/** All have Pro, so that no refusal is only a matter of plans. */
export async function newPeople(server: TestServer): Promise<People> {
  const people: Partial<People> = {};
  for (const role of ROLES) people[role] = await newUser(server, role);
  return people as People;
}

/** A project with someone in each state, and one of everything that a route's path can name. */
export async function newScene(server: TestServer, { owner, invited, declined, left, member }: People) {
  // The same people are invited over and over.
  await server.db.deleteFrom('sent_invites').execute();
  const team = await newTeam(owner);
  const memberId = await team.admit(member);
  await team.admit(left);
  await team.invite(invited.email);
  await team.invite(declined.email);
  await must(declined, 'POST', `${team.path}/decline`, {});
  await team.addTask(SECRET_TITLE, left.id);
  await must(left, 'POST', `${team.path}/leave`, {});

  const [membersTask, ownersTask] = [await team.addTask(SECRET_TITLE, member.id), await team.addTask(SECRET_TITLE)];
  const link = { id: randomUUID(), fromTaskId: membersTask, toTaskId: ownersTask };
  const linking = exchange(['editTasks', { projectId: team.id, addLinks: [link] }]);
  await must(owner, 'POST', `${team.path}/sync`, linking);
  const upload = randomUUID();
  await must(owner, 'PUT', `${team.path}/operations/${upload}/parts/0`, { text: SECRET_TITLE });

  const [comment, file] = [randomUUID(), randomUUID()];
  await must(owner, 'PUT', `/attachments/${team.id}/${file}`, { text: SECRET_TITLE });
  const attachments = [{ id: file, name: SECRET_TITLE, mime: 'application/json', bytes: 1 }];
  await must(owner, 'PUT', `${team.path}/comments/${comment}`, { taskId: ownersTask, body: SECRET_TITLE, attachments });

  const ids = {
    comment,
    file,
    memberId,
    membersTask,
    ownersTask,
    upload,
    dependency: link.id,
    operation: linking.operations[0]?.id,
  };
  return { team, ...ids, inviteLink: (await team.link()).id };
}

/** Someone with a project of their own, from which to try another project's ids. */
export async function newNeighbour(server: TestServer) {
  const user = await newUser(server, 'owner');
  const team = await newTeam(user, 'Next door');
  return { user, team, task: await team.addTask('Own') };
}

/** Every stored row that belongs to the project, from whatever tables there are. */
export async function rowsOf({ db }: TestServer, projectId: string): Promise<string[]> {
  const { rows: tables } = await sql<{ name: string }>`
    select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name = 'project_id'`.execute(db);
  const selects = tables.map(
    ({ name }) => sql`select t::text from ${sql.table(name)} t where project_id = ${projectId}`,
  );
  const { rows } = await sql<{ t: string }>`
    select t::text from projects t where id = ${projectId} union all ${sql.join(selects, sql` union all `)}`.execute(
    db,
  );
  return rows.map(({ t }) => t).sort();
}

import { randomUUID } from 'node:crypto';
import type { ExchangeRequest, ProjectExchange, SentOperation } from '@team-gantt/core/sync/protocol';
import { changeProject } from '../projects/change-project';
import type { TestServer, TestUser } from './test-server';

export const newTask = (fields: object = {}) => ({
  id: randomUUID(),
  title: 'Task',
  startDate: 20_000,
  endDate: 20_004,
  sortIndex: 'a0',
  ...fields,
});

/** Speaks the protocol by hand, for tests that need requests no device would send. */
export function syncClient(server: TestServer) {
  const { now } = server.services;

  const operation = (name: string, args: unknown, more: Partial<SentOperation> = {}): SentOperation => ({
    id: randomUUID(),
    name,
    args,
    stamp: now(),
    seen: 0,
    ...more,
  });

  const bodyOf = (operations: SentOperation[], more: Partial<ExchangeRequest> = {}): ExchangeRequest => ({
    cursor: null,
    clock: now(),
    floor: 0,
    operations,
    ...more,
  });

  async function signUp(product: string | null = 'pro'): Promise<TestUser> {
    const user = await server.signIn(`${randomUUID()}@example.com`);
    if (product) await user.request('POST', '/entitlements/purchase', { product });
    return user;
  }

  function project(id: string = randomUUID()) {
    const post = (user: TestUser, ...body: Parameters<typeof bodyOf>) =>
      user.request('POST', `/projects/${id}/sync`, bodyOf(...body));
    async function push(...args: Parameters<typeof post>): Promise<ProjectExchange> {
      const reply = await post(...args);
      if (reply.statusCode !== 200) throw new Error(reply.body);
      return reply.json();
    }
    const edit = (edits: object, more?: Partial<SentOperation>) =>
      operation('editTasks', { projectId: id, ...edits }, more);
    return {
      id,
      post,
      push,
      edit,
      create: () =>
        operation('createProject', {
          id,
          name: 'Plan',
          color: 'blue',
          holidayRegion: null,
          membersCanEdit: true,
          sortIndex: 'a0',
        }),
      set: (taskId: string, fields: object, more?: Partial<SentOperation>) =>
        edit({ update: [{ id: taskId, fields }] }, more),
      /** Each operation's refusal code, or null. */
      codes: async (...args: Parameters<typeof post>) =>
        (await push(...args)).results.map(({ refusal }) => refusal?.code ?? null),
      task: async (user: TestUser, taskId: string) =>
        (await push(user, [])).update?.tasks.find((task) => task.id === taskId),
      /** Without the mail of an invite, and its rate limits. */
      setMember: ({ id: userId, email }: TestUser, status: 'invited' | 'accepted' | 'left' = 'accepted') =>
        changeProject(server.services, id, async (trx, { unassign }) => {
          await trx
            .insertInto('memberships')
            .values({ id: randomUUID(), project_id: id, user_id: userId, email, role: 'member', status, updated_at: 0 })
            .onConflict((conflict) => conflict.columns(['project_id', 'email']).doUpdateSet({ status }))
            .execute();
          if (status === 'left') await unassign(userId);
        }),
    };
  }

  /** A project of a Pro user's, with one member who may edit everything. */
  async function team(tasks: object[] = []) {
    const [owner, member, plan] = [await signUp(), await signUp(null), project()];
    await plan.push(owner, [plan.create(), plan.edit({ add: tasks })]);
    await plan.setMember(member);
    return { owner, member, plan };
  }

  return { operation, bodyOf, signUp, project, team };
}

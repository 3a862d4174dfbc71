import { randomUUID } from 'node:crypto';
import { secretOf, type NewInviteLink } from '@team-gantt/core/api/invites';
import type { Project, Task } from '@team-gantt/core/model/records';
import type { Product } from '@team-gantt/core/rules/plans';
import type { ProjectExchange } from '@team-gantt/core/sync/protocol';
import { unlock } from '../billing/entitlements';
import type { TestServer, TestUser } from './test-server';

/** Sends a request that has to succeed, and resolves to its reply. */
export async function must<T>(user: TestUser, ...request: Parameters<TestUser['request']>): Promise<T> {
  const reply = await user.request(...request);
  if (reply.statusCode >= 300) throw new Error(`${request[0]} ${request[1]}: ${reply.statusCode} ${reply.body}`);
  return (reply.body ? reply.json() : undefined) as T;
}

export const freshAddress = (name: string) => `${name}@${randomUUID().slice(0, 8)}.example.com`;

/** A new account with that plan, or with null on the free one. */
export async function newUser(server: TestServer, name: string, product: Product | null = 'pro'): Promise<TestUser> {
  const user = await server.signIn(freshAddress(name));
  if (product) await unlock(server.db, user.id, product);
  return user;
}

export const newOwner = (server: TestServer) => newUser(server, 'owner', 'starter');

/** A new project, with short ways to work its members. */
export async function newTeam(owner: TestUser, name = 'Kitchen') {
  const id = randomUUID();
  const path = `/projects/${id}`;
  await must(owner, 'PUT', path, { name });

  const invite = async (email: string) => (await must<{ id: string }>(owner, 'POST', `${path}/invites`, { email })).id;
  return {
    id,
    path,
    /** Resolves to the membership's id, as does `admit`. */
    invite,
    async admit(user: TestUser) {
      const memberId = await invite(user.email);
      await must(user, 'POST', `${path}/accept`, {});
      return memberId;
    },
    async link() {
      const link = await must<NewInviteLink>(owner, 'POST', `${path}/invites`, {});
      return { ...link, secret: secretOf(link.url) };
    },
    async addTask(title: string, assigneeId: string | null = null) {
      const task = { id: randomUUID(), title, assigneeId, startDate: '2027-06-03', endDate: '2027-06-05' };
      await must(owner, 'PUT', `${path}/tasks`, { tasks: [task] });
      return task.id;
    },
    /** The project as the owner's device gets it. */
    async pull(): Promise<{ project: Project; tasks: Task[] }> {
      const { update } = await must<ProjectExchange>(owner, 'POST', `${path}/sync`, exchange());
      if (!update) throw new Error('The server has no such project.');
      return update;
    },
  };
}

/** A first pull, which also pushes these operations. */
export const exchange = (...operations: [name: string, args: unknown][]) => ({
  cursor: null,
  clock: Date.now(),
  floor: 0,
  operations: operations.map(([name, args]) => ({ id: randomUUID(), name, args, stamp: Date.now(), seen: 0 })),
});

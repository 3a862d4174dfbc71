import { expect, test } from 'vitest';
import { FREE_LIMITS } from '../rules/plans';
import { copyOf } from '../sync/upload';
import { addProject, nextId, openReplica } from '../testing/projects';

const NEW_PROJECT = { name: 'Received', color: 'slate', holidayRegion: null, sortIndex: 'a5' };
const NEEDS_STARTER = { code: 'plan', feature: 'moreTasks' };

const task = () => ({ id: nextId(), title: 'Roof', description: 'Slate', startDate: 1, endDate: 2, sortIndex: 'a0' });

async function freeUser() {
  const plan = { tier: 'free' };
  const replica = await openReplica(undefined, plan);
  const receive = (projectId, received = task()) => {
    const newProject = replica.state.project(projectId) ? undefined : NEW_PROJECT;
    return replica.mutate('receiveTask', { projectId, newProject, task: received }).refusal;
  };
  return { plan, replica, receive, inbox: nextId() };
}

test('“Received” counts against no other limit, and keeps a description on the free plan', async () => {
  const { replica, receive, inbox } = await freeUser();
  const first = task();
  expect([receive(inbox, first), receive(inbox), receive(inbox)]).toEqual([null, null, null]);
  expect(replica.state.project(inbox).received).toBe(true);
  expect(replica.state.task(inbox, first.id).description).toBe('Slate');
  expect(receive(inbox, first)).toEqual({ code: 'exists' });

  const { Home } = addProject(replica, { name: 'Home', tasks: [{ title: 'A' }] });
  expect([receive(Home), receive(Home)]).toEqual([null, NEEDS_STARTER]);
});

test('it takes only received tasks, and on the free plan 50 in all', async () => {
  const { plan, replica, receive, inbox } = await freeUser();
  for (let count = 1; count < FREE_LIMITS.receivedTasks; count++) expect(receive(inbox)).toBeNull();
  const fromAnotherDevice = nextId();
  expect([receive(fromAnotherDevice), receive(inbox), receive(nextId())]).toEqual([null, NEEDS_STARTER, NEEDS_STARTER]);

  plan.tier = 'pro';
  expect(receive(inbox)).toBeNull();
  expect(replica.mutate('editTasks', { projectId: inbox, add: [task()] }).refusal).toEqual({ code: 'received_only' });
  expect(replica.mutate('importPlan', { projectId: inbox, tasks: [task()] }).refusal).toEqual({
    code: 'received_only',
  });
});

test('it uploads to a free account as what it is', async () => {
  const { replica, receive, inbox } = await freeUser();
  for (let count = 0; count < 3; count++) receive(inbox);
  const copy = copyOf(replica.state.project(inbox), replica.state.tree(inbox), 'a0', nextId());
  const account = (await freeUser()).replica;
  expect(account.mutate('importPlan', copy).refusal).toBeNull();
  expect([account.state.project(copy.projectId).received, account.state.taskCount(copy.projectId)]).toEqual([true, 3]);
});

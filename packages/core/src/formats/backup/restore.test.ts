import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '../../model/limits';
import { flatten } from '../../state/nodes';
import { LOCAL_USER, Replica } from '../../sync/replica';
import { copyOf } from '../../sync/upload';
import { backupOf, restoreInto } from '../../testing/backups';
import { memoryDevice } from '../../testing/memory-store';
import { addProject, nextId } from '../../testing/projects';
import { editSteps, runStep, visible, visibleComments } from '../../testing/random-edits';
import { planRestore } from './plan-restore';

const [ANN, BOB] = [nextId(), nextId()];
let time = 1000;

async function device(userId = LOCAL_USER, plan = { tier: 'pro' }) {
  const replica = new Replica({ tierOf: () => plan.tier, now: () => ++time, newId: nextId });
  await replica.open(memoryDevice().open(), userId);
  return replica;
}

const nodesOf = ({ state }) => state.projects().flatMap(({ id }) => flatten(state.tree(id).roots));
const outline = (replica) => nodesOf(replica).map(({ task, parent }) => `${parent?.task.title ?? ''}/${task.title}`);
const linksOf = ({ state }, projectId) =>
  [...state.tree(projectId).edges()].map(({ from, to }) => from.task.title + to.task.title).sort();
const commentsOf = (replica) => nodesOf(replica).flatMap(({ task }) => replica.state.comments(task.projectId, task.id));

async function launch(tasks, userId = LOCAL_USER) {
  const replica = await device(userId);
  const ids = addProject(replica, { name: 'Launch', tasks });
  const projectId = ids.Launch;
  const edit = (edits) => expect(replica.mutate('editTasks', { projectId, ...edits }).refusal).toBeNull();
  const comment = (title, body, attachments = []) =>
    replica.mutate('addComment', { projectId, id: nextId(), taskId: ids[title], body, attachments });
  return { replica, ids, projectId, edit, comment };
}

test('backup, reset and restore give back equal data, and a second restore changes nothing', async () => {
  const seen = ({ state }) => [visible(state), visibleComments(state)];
  const rows = async (replica) =>
    (await backupOf(replica)).plans.map((plan) => ({ ...plan, links: new Set(plan.links) }));
  await fc.assert(
    fc.asyncProperty(editSteps(40), async (steps) => {
      const [before, after] = [await device(), await device()];
      for (const step of steps) runStep(before, step);
      const backup = await backupOf(before);
      restoreInto(after, backup);
      expect(seen(after)).toEqual(seen(before));
      expect(await rows(after)).toEqual(await rows(before));
      expect(restoreInto(after, backup).changes).toEqual([]);
    }),
    { seed: 5, numRuns: 40 },
  );
});

test('over any later edits, a restore brings back every task and comment, and undoes no edit', async () => {
  await fc.assert(
    fc.asyncProperty(editSteps(30), editSteps(30), async (earlier, later) => {
      const replica = await device();
      for (const step of earlier) runStep(replica, step);
      const backup = await backupOf(replica);
      for (const step of later) runStep(replica, step);

      const { changes } = restoreInto(replica, backup);
      for (const { table, before, after } of changes.filter((change) => change.before?.deletedAt === null)) {
        const { parentId, sortIndex, updatedAt } = before;
        expect([table, { ...after, parentId, sortIndex, updatedAt }]).toEqual(['tasks', before]);
      }
      for (const { id, tasks, comments } of backup.plans) {
        expect(tasks.filter((task) => !replica.state.tree(id).node(task.id))).toEqual([]);
        for (const { taskId, createdAt } of comments)
          expect(replica.state.comments(id, taskId).filter((each) => each.createdAt === createdAt)).toHaveLength(1);
      }
      expect(restoreInto(replica, backup).changes).toEqual([]);
    }),
    { seed: 5, numRuns: 60 },
  );
});

describe('newer work', () => {
  test('a deleted task returns as it last was, with its links, in a project that was deleted too', async () => {
    const { replica, ids, projectId, edit } = await launch([{ title: 'A' }, { title: 'B', after: ['A'] }]);
    const backup = await backupOf(replica);
    edit({
      update: [
        { id: ids.A, fields: { title: 'X' } },
        { id: ids.B, fields: { title: 'Y' } },
      ],
    });
    edit({ remove: [ids.A] });
    replica.mutate('deleteProject', { id: projectId });
    restoreInto(replica, backup);
    expect([outline(replica), linksOf(replica, projectId)]).toEqual([['/X', '/Y'], ['XY']]);
  });

  test('a parent takes back its subtasks, but for one that was edited since', async () => {
    const under = (parent, ...titles) => titles.map((title) => ({ title, parent }));
    const { replica, ids, edit } = await launch([{ title: 'P' }, ...under('P', 'Q'), ...under('Q', 'A', 'B')]);
    const backup = await backupOf(replica);
    edit({ remove: [ids.Q] });
    edit({ remove: [ids.P] });
    edit({ update: [{ id: ids.B, fields: { sortIndex: 'b00' } }] });
    restoreInto(replica, backup);
    expect(outline(replica)).toEqual(['/P', 'P/Q', 'Q/A', '/B']);
  });

  test('of a loop, the old link is left out and never the new one', async () => {
    const { replica, ids, projectId, edit } = await launch([
      { title: 'A' },
      { title: 'B', after: ['A'] },
      { title: 'C', after: ['B'] },
      { title: 'D', after: ['B'] },
    ]);
    const backup = await backupOf(replica);
    edit({ removeLinks: backup.plans[0].links.slice(1).map(({ id }) => id) });
    edit({ addLinks: [{ id: nextId(), fromTaskId: ids.C, toTaskId: ids.A }] });
    restoreInto(replica, backup);
    expect(linksOf(replica, projectId)).toEqual(['AB', 'BD', 'CA']);
  });

  test('parents that form a ring or lie too deep still give a sound plan', async () => {
    const { replica } = await launch(Array.from({ length: 40 }, (_, n) => ({ title: `T${n}` })));
    const backup = await backupOf(replica);
    const { tasks } = backup.plans[0];
    tasks.forEach((task, n) => (task.parentId = tasks.at(n - 1).id));
    const fresh = await device();
    restoreInto(fresh, backup);
    expect(
      fresh.state
        .tree(backup.plans[0].id)
        .roots.map((root) => flatten([root]).length)
        .sort(),
    ).toEqual([LIMITS.parentDepth + 1, 7]);
  });

  test('a comment returns each time that it is deleted, with new ids for its files', async () => {
    const { replica, projectId, comment } = await launch([{ title: 'A' }]);
    const file = { id: nextId(), name: 'a.txt', mime: 'text/plain', bytes: 1 };
    comment('A', 'Look', [file]);
    const backup = await backupOf(replica, { files: { [file.id]: Uint8Array.of(1) } });
    const fileIds = new Set([file.id]);
    for (const round of [2, 3]) {
      replica.mutate('removeComment', { projectId, id: commentsOf(replica)[0].id });
      const [returned] = restoreInto(replica, backup).files;
      expect(commentsOf(replica)).toMatchObject([{ body: 'Look', attachments: [returned.file] }]);
      expect([returned.savedId, fileIds.add(returned.file.id).size]).toEqual([file.id, round]);
    }
  });
});

describe('other accounts', () => {
  async function annsBackup() {
    const { replica, ids, edit, comment } = await launch([{ title: 'A' }], ANN);
    edit({ update: [{ id: ids.A, fields: { assigneeId: ANN } }] });
    comment('A', 'Mine');
    const backup = await backupOf(replica, { email: 'ann@example.com' });
    backup.plans[0].names[ANN] = 'Ann';
    return { replica, backup };
  }

  test('someone else gets a project of their own, with marked copies and no assignees, on each device alike', async () => {
    const { backup } = await annsBackup();
    const [one, other] = [await device(BOB), await device(BOB)];
    for (const replica of [one, other]) restoreInto(replica, backup, 'bob@example.com');
    expect(one.state.projects()).toMatchObject([{ ownerId: BOB, members: [] }]);
    expect(one.state.projects()[0].id).not.toBe(backup.plans[0].id);
    expect(visible(one.state)).toEqual(visible(other.state));
    expect(nodesOf(one)[0].task.assigneeId).toBeNull();
    const at = backup.plans[0].comments[0].createdAt;
    expect(commentsOf(one)).toMatchObject([{ authorId: BOB, body: 'Mine', copiedFrom: { name: 'Ann', at } }]);
    expect(restoreInto(one, backup, 'bob@example.com').changes).toEqual([]);
  });

  test('the same person on another server keeps their comments and tasks, and can take them back home', async () => {
    const { replica, backup } = await annsBackup();
    const elsewhere = await device(nextId());
    restoreInto(elsewhere, backup, 'ann@example.com');
    expect(nodesOf(elsewhere)[0].task.assigneeId).toBe(elsewhere.userId);
    expect(commentsOf(elsewhere)[0].copiedFrom).toBeUndefined();
    expect(restoreInto(replica, await backupOf(elsewhere)).changes).toEqual([]);
  });

  test('a project that was uploaded since is recognised', async () => {
    const { replica, projectId, comment } = await launch([{ title: 'A' }, { title: 'B', after: ['A'] }]);
    comment('A', 'Before signing in');
    const account = await device(ANN);
    account.mutate(
      'importPlan',
      copyOf(replica.state.project(projectId), replica.state.tree(projectId), 'a0', nextId()),
    );
    expect(restoreInto(account, await backupOf(replica)).changes).toEqual([]);
  });

  test('it needs Pro, and the project must be the user’s own', async () => {
    const { replica, backup } = await annsBackup();
    const [plan] = backup.plans;
    const starter = await device(ANN, { tier: 'starter' });
    const { args } = planRestore(starter.state, { backup, plan, projectId: plan.id, restorer: backup.maker });
    expect(starter.check('restorePlan', args).refusal).toEqual({ code: 'plan', feature: 'backup' });

    const member = await device(BOB);
    const members = [{ userId: BOB, status: 'accepted' }];
    const shared = { ...replica.state.project(plan.id), members, membersCanEdit: true };
    member.state.write({ projects: [shared], views: [], tasks: [], links: [], comments: [] });
    expect(member.check('restorePlan', args).refusal).toEqual({ code: 'forbidden' });
  });
});

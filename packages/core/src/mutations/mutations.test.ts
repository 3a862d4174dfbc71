import { describe, expect, it } from 'vitest';
import { LAST_DAY, toIso } from '../model/day';
import { fieldsAt, lastPlace, shifted } from '../rules/placement';
import { flatten } from '../state/nodes';
import { addProject, day, nextId, openReplica } from '../testing/projects';
import { runMutation } from './run';

async function setUp(tasks, plan = { tier: 'pro' }) {
  const replica = await openReplica(undefined, plan);
  const ids = addProject(replica, { name: 'Plan', tasks });
  const tree = replica.state.tree(ids.Plan);
  const edit = (edits) => replica.mutate('editTasks', { projectId: ids.Plan, ...edits }).refusal;
  return {
    replica,
    ids,
    tree,
    edit,
    update: (title, fields) => edit({ update: [{ id: ids[title], fields }] }),
    link: (from, to) => edit({ addLinks: [{ id: nextId(), fromTaskId: ids[from], toTaskId: ids[to] }] }),
    add: (title, fields = {}) =>
      edit({ add: [{ id: nextId(), title, startDate: 1, endDate: 1, ...fieldsAt(tree, lastPlace(tree)), ...fields }] }),
    outline: () =>
      flatten(tree.roots).map(({ task, parent }) => (parent ? `${parent.task.title}/${task.title}` : task.title)),
  };
}

const titled = (...titles) => titles.map((title) => ({ title }));

describe('validation', () => {
  it.each([
    [{ title: '  ' }, 'title', 'required'],
    [{ title: 'x'.repeat(501) }, 'title', 'too_long'],
    [{ title: 'a\0b' }, 'title', 'malformed'],
    [{ description: 'x'.repeat(20_001) }, 'description', 'too_long'],
    [{ progress: 101 }, 'progress', 'out_of_range'],
    [{ progress: 0.5 }, 'progress', 'out_of_range'],
    [{ startDate: 5, endDate: 4 }, 'endDate', 'end_before_start'],
    [{ startDate: 5 }, 'endDate', 'required'],
    [{ startDate: -1, endDate: 4 }, 'startDate', 'out_of_range'],
    [{ startDate: 5, endDate: LAST_DAY + 1 }, 'endDate', 'out_of_range'],
    [{ sortIndex: 'a10' }, 'sortIndex', 'malformed'],
    [{ sortIndex: 'zz' }, 'sortIndex', 'malformed'],
  ])('refuses case %#', async (fields, field, problem) => {
    const { update } = await setUp(titled('A'));
    expect(update('A', fields)).toEqual({ code: 'invalid', field, problem });
  });

  it('counts characters, not code units', async () => {
    const { update } = await setUp(titled('A'));
    expect(update('A', { title: '🧱'.repeat(500) })).toBeNull();
  });

  it('keeps nothing of an edit with one bad part', async () => {
    const { edit, ids, outline } = await setUp(titled('A'));
    const update = [ids.A, nextId()].map((id) => ({ id, fields: { title: 'B' } }));
    expect(edit({ update })).toEqual({ code: 'missing' });
    expect(outline()).toEqual(['A']);
  });

  it('writes nothing when nothing differs', async () => {
    const { replica, ids } = await setUp(titled('A'));
    expect(
      replica.mutate('editTasks', { projectId: ids.Plan, update: [{ id: ids.A, fields: { title: 'A' } }] }).changes,
    ).toEqual([]);
  });

  it('refuses someone else, and tasks of another project', async () => {
    const { replica, ids, edit } = await setUp(titled('A'));
    const context = { userId: nextId(), stamp: 1, tierOf: () => 'pro' };
    expect(runMutation(replica.state, 'deleteProject', { id: ids.Plan }, context).refusal).toEqual({
      code: 'forbidden',
    });
    const { X } = addProject(replica, { name: 'Other', tasks: titled('X') });
    expect(edit({ addLinks: [{ id: nextId(), fromTaskId: X, toTaskId: ids.A }] })).toEqual({ code: 'missing' });
    expect(edit({ update: [{ id: ids.A, fields: { parentId: X } }] })).toEqual({ code: 'missing' });
  });
});

describe('loops', () => {
  const family = [{ title: 'P' }, { title: 'A', parent: 'P' }, { title: 'B', parent: 'P' }, { title: 'C' }];

  it('refuses a link back, to itself, or between a task and its ancestor', async () => {
    const { link, tree } = await setUp(family);
    expect(link('A', 'B')).toBeNull();
    for (const [from, to] of ['BA', 'AA', 'PA', 'AP']) expect(link(from, to)).toEqual({ code: 'loop' });
    expect([...tree.edges()]).toHaveLength(1);
  });

  it('counts paths through parents', async () => {
    const { link } = await setUp(family);
    expect(link('A', 'C')).toBeNull();
    expect(link('C', 'P')).toEqual({ code: 'loop' });
    expect(link('C', 'B')).toBeNull();
  });

  it('refuses a parent that is a descendant or is linked', async () => {
    const { link, update, ids } = await setUp(family);
    expect(update('P', { parentId: ids.P })).toEqual({ code: 'own_descendant' });
    expect(update('P', { parentId: ids.A })).toEqual({ code: 'own_descendant' });
    link('P', 'C');
    expect(update('C', { parentId: ids.A })).toEqual({ code: 'loop' });
    expect(update('A', { parentId: ids.C })).toBeNull();
  });

  it('links two tasks once', async () => {
    const { link, tree } = await setUp(family);
    link('A', 'C');
    link('A', 'C');
    expect([...tree.edges()]).toHaveLength(1);
  });
});

describe('parents', () => {
  const tasks = [
    { title: 'First' },
    { title: 'P' },
    { title: 'A', parent: 'P', start: '2027-06-01', end: '2027-06-03', progress: 100 },
    { title: 'B', parent: 'P', start: '2027-06-10', after: ['A'] },
    { title: 'Last', after: ['P'] },
  ];

  it('span their children, weigh progress by duration, and move them all', async () => {
    const { tree, ids, edit } = await setUp(tasks);
    const parent = tree.node(ids.P);
    expect(parent.summary).toMatchObject({ startDate: day('2027-06-01'), endDate: day('2027-06-10'), progress: 75 });
    edit({ update: shifted(parent, 2) });
    expect(parent.children.map(({ task }) => toIso(task.startDate))).toEqual(['2027-06-03', '2027-06-12']);
    expect(toIso(tree.summary.endDate)).toBe('2027-06-12');
  });

  it('are not done while any work is left', async () => {
    const { tree } = await setUp([
      { title: 'A', start: '2020-01-01', end: '2029-01-01', progress: 100 },
      { title: 'B' },
    ]);
    expect(tree.summary.progress).toBe(99);
  });

  it('leave their place to their children when deleted, and take their own links along', async () => {
    const { edit, ids, outline, tree } = await setUp(tasks);
    edit({ remove: [ids.P] });
    expect(outline()).toEqual(['First', 'A', 'B', 'Last']);
    expect([...tree.edges()].map(({ to }) => to.task.title)).toEqual(['B']);
  });

  it('nest 32 deep and no deeper, also by moving a subtree', async () => {
    const chain = Array.from({ length: 33 }, (_, i) => ({ title: `L${i}`, parent: i ? `L${i - 1}` : undefined }));
    const { add, update, ids } = await setUp([...chain, { title: 'Top' }]);
    expect(add('Deeper', { parentId: ids.L32 })).toEqual({ code: 'limit', limit: 'parentDepth' });
    expect(update('L0', { parentId: ids.Top })).toEqual({ code: 'limit', limit: 'parentDepth' });
  });
});

it('holds 100,000 tasks in a project and no more', async () => {
  const { add } = await setUp(
    Array.from({ length: 100_000 }, (_, i) => ({ title: `T${i}`, after: i ? [`T${i - 1}`] : [] })),
  );
  expect(add('One more')).toEqual({ code: 'limit', limit: 'tasksPerProject' });
});

describe('plans', () => {
  it('allow one project and two tasks for free, finished ones counted', async () => {
    const { add, edit, ids, replica } = await setUp([{ title: 'A', progress: 100 }, { title: 'B' }], { tier: 'free' });
    expect(add('C')).toEqual({ code: 'plan', feature: 'moreTasks' });
    expect(() => addProject(replica, { name: 'Second' })).toThrow('moreProjects');
    edit({ remove: [ids.A] });
    expect(add('C')).toBeNull();
  });

  it('name the dearest feature that an edit needs', async () => {
    const { add, ids } = await setUp(titled('A', 'B'), { tier: 'free' });
    expect(add('C', { parentId: ids.A })).toEqual({ code: 'plan', feature: 'parents' });
  });

  it('keep tasks editable after a lapse, with the locked fields read-only and cascades free', async () => {
    const plan = { tier: 'pro' };
    const { add, edit, update, ids } = await setUp([{ title: 'P' }, { title: 'A', parent: 'P' }, { title: 'B' }], plan);
    plan.tier = 'free';
    expect(update('A', { title: 'Renamed', progress: 5 })).toBeNull();
    expect(update('A', { description: 'x' })).toEqual({ code: 'plan', feature: 'descriptions' });
    expect(update('A', { parentId: null })).toEqual({ code: 'plan', feature: 'parents' });
    expect(add('C')).toEqual({ code: 'plan', feature: 'moreTasks' });
    expect(edit({ remove: [ids.P] })).toBeNull();
  });
});

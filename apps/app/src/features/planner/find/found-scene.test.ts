import { flatten, isWithin } from '@team-gantt/core/state/nodes';
import { noRows } from '@team-gantt/core/state/rows';
import { History } from '@team-gantt/core/sync/history';
import { addProject, day, nextId, openReplica } from '@team-gantt/core/testing/projects';
import { editSteps, runStep } from '@team-gantt/core/testing/random-edits';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { idOf, indexOf } from '../scene/scene';
import { NO_CRITERIA, NOBODY } from './criteria';
import { foundScene } from './found-scene';
import { Workload } from './workload';

/** On Wednesday, June 2. */
function find(replica, criteria, weekStart = 1) {
  const viewer = { userId: replica.userId, today: day('2027-06-02'), weekStart };
  const scene = foundScene(replica.state, { ...NO_CRITERIA, ...criteria }, viewer);
  replica.subscribe((event) => event.type === 'written' && scene.apply(event));
  return scene;
}

const rowsOf = (scene) => Array.from({ length: scene.rowCount }, (_, index) => scene.rowAt(index));
const titlesOf = (scene) =>
  rowsOf(scene).map(({ kind, node, section }) =>
    kind === 'person' ? `@${section.person.name}` : (node?.task.title ?? section.project.name),
  );

async function setUp() {
  const replica = await openReplica();
  const ids = {
    ...addProject(replica, {
      name: 'Café',
      tasks: [
        { title: 'Menu' },
        { title: 'Crème brûlée', parent: 'Menu', start: '2027-05-28', end: '2027-05-30', progress: 50 },
        { title: 'Smørrebrød', parent: 'Menu', start: '2027-05-30', end: '2027-05-31', progress: 100 },
        { title: 'STRASSE fegen', start: '2027-06-06', end: '2027-06-08', after: ['Crème brûlée'] },
      ],
    }),
    ...addProject(replica, { name: 'Shop', tasks: [{ title: 'Ｃｒｅｍｅ stock', start: '2027-06-08' }] }),
  };
  const edit = (project, title, fields) =>
    expect(
      replica.mutate('editTasks', { projectId: ids[project], update: [{ id: ids[title], fields }] }).refusal,
    ).toBeNull();
  return { replica, ids, edit };
}

describe('a filter', () => {
  it.each([
    [{ query: 'CREME' }, ['Café', 'Menu', 'Crème brûlée', 'Shop', 'Ｃｒｅｍｅ stock'], 2],
    [{ query: ' lée  cre ' }, ['Café', 'Menu', 'Crème brûlée'], 1],
    [{ query: 'smorre' }, ['Café', 'Menu', 'Smørrebrød'], 1],
    [{ query: 'straße' }, ['Café', 'STRASSE fegen'], 1],
    [{ query: 'menu' }, ['Café', 'Menu'], 1],
    [{ query: '.*' }, [], 0],
    [{ overdue: true }, ['Café', 'Menu', 'Crème brûlée'], 1],
    [{ thisWeek: true }, ['Café', 'Menu', 'Smørrebrød', 'STRASSE fegen'], 2],
    [{ thisWeek: true, unfinished: true }, ['Café', 'STRASSE fegen'], 1],
  ])('shows the matches of %o under their ancestors', async (criteria, titles, count) => {
    const scene = find((await setUp()).replica, criteria);
    expect([titlesOf(scene), scene.listing.finding.matchCount]).toEqual([titles, count]);
  });

  it('takes the week from where the user starts it', async () => {
    const scene = find((await setUp()).replica, { thisWeek: true }, 0);
    expect(titlesOf(scene)).toEqual(['Café', 'Menu', 'Crème brûlée', 'Smørrebrød']);
  });

  it('looks inside what is collapsed, and opens a matching parent to all its subtasks', async () => {
    const { replica, ids } = await setUp();
    for (const id of [ids.Café, ids.Menu]) replica.mutate('arrange', { id, fields: { collapsed: true } });
    const scene = find(replica, { query: 'menu' });
    const { section, node } = scene.rowAt(1);
    scene.listing.finding.setCollapsed(section, node, false);
    scene.layOut();
    expect(titlesOf(scene)).toEqual(['Café', 'Menu', 'Crème brûlée', 'Smørrebrød']);
    expect(replica.state.isCollapsed(ids.Menu)).toBe(true);
  });

  it('keeps a task that an edit makes fail, and takes in one that it makes pass', async () => {
    const { replica, edit } = await setUp();
    const scene = find(replica, { query: 'brulee' });
    edit('Café', 'Crème brûlée', { title: 'Flan' });
    edit('Shop', 'Ｃｒｅｍｅ stock', { title: 'Brûlée torch' });
    expect(titlesOf(scene)).toEqual(['Café', 'Menu', 'Flan', 'Shop', 'Brûlée torch']);
    expect(scene.listing.finding.matchCount).toBe(1);
  });
});

it('groups by person across projects, marks what overlaps, and follows a reassignment', async () => {
  const { replica, ids, edit } = await setUp();
  const ana = nextId();
  const members = [
    { userId: replica.userId, name: 'Zoe', role: 'owner', status: 'accepted' },
    { userId: ana, name: 'Ana', role: 'member', status: 'accepted' },
  ];
  replica.state.write({ ...noRows(), projects: [{ ...replica.state.project(ids.Café), members }] });
  edit('Café', 'STRASSE fegen', { assigneeId: replica.userId });
  const scene = find(replica, { byPerson: true, unfinished: true });
  const overlapping = () =>
    rowsOf(scene).flatMap(({ node, section }) => (node && section.overlaps(node) ? node.task.title : []));
  expect(titlesOf(scene)).toEqual([
    '@Zoe',
    'Café',
    'STRASSE fegen',
    'Shop',
    'Ｃｒｅｍｅ stock',
    '@',
    'Café',
    'Crème brûlée',
  ]);
  expect(overlapping()).toEqual(['STRASSE fegen', 'Ｃｒｅｍｅ stock']);

  edit('Café', 'STRASSE fegen', { assigneeId: ana });
  expect(titlesOf(scene).slice(0, 6)).toEqual(['@Zoe', 'Shop', 'Ｃｒｅｍｅ stock', '@Ana', 'Café', 'STRASSE fegen']);
  expect(overlapping()).toEqual([]);
  expect(titlesOf(find(replica, { personId: replica.userId }))).toEqual(['Shop', 'Ｃｒｅｍｅ stock']);
  expect(find(replica, { personId: NOBODY }).listing.finding.matchCount).toBe(2);
});

it.each([false, true])(
  'after any edits still has every match, in order, and their links (by person: %s)',
  async (byPerson) => {
    const criteria = { unfinished: true, byPerson };
    const property = fc.asyncProperty(editSteps(50), async (steps) => {
      const replica = await openReplica();
      const history = new History(replica);
      const scene = find(replica, criteria);
      for (const step of steps) {
        const outcome = runStep(replica, step);
        if (!outcome.refusal) history.record(outcome);
        if (step[1] % 7 === 0) history.step('undo');

        const projects = replica.state.projects().filter((project) => !project.archived);
        const all = projects.flatMap(({ id }) => flatten(replica.state.tree(id).roots));
        const matches = all.filter((node) => node.children.length === 0 && node.task.progress < 100);
        const needed = byPerson ? matches : all.filter((node) => matches.some((match) => isWithin(match, node)));
        const rows = rowsOf(scene);
        const shown = rows.flatMap((row) => row.node ?? []);
        const ids = (nodes) => nodes.map((node) => node.task.id).join();
        expect(ids(shown)).toBe(ids(all.filter((node) => needed.includes(node) || shown.includes(node))));
        expect(scene.listing.finding.matchCount).toBe(matches.length);
        expect(rows.every((row, index) => indexOf(scene.find(idOf(row))) === index)).toBe(true);

        for (const { links, rows: tasks, tree } of scene.sections.filter((section) => section.links)) {
          const drawn = new Set();
          links.forEachTouching(0, tasks.count, { days: { firstDay: 0, lastDay: 0 }, preview: null }, ({ edge }) =>
            drawn.add(edge),
          );
          const onShow = [...tree.edges()].filter(({ from, to }) => shown.includes(from) && shown.includes(to));
          expect(onShow.every((edge) => drawn.has(edge))).toBe(true);
          expect([...drawn].every(({ from, to }) => tasks.has(from) && tasks.has(to))).toBe(true);
        }
      }
    });
    await fc.assert(property, { seed: 9, numRuns: 40 });
  },
);

it('counts a workload as comparing every pair of tasks does', () => {
  const task = fc
    .tuple(fc.nat(30), fc.nat(4), fc.constantFrom(0, 0, 100))
    .map(([startDate, more, progress]) => ({ children: [], task: { startDate, endDate: startDate + more, progress } }));
  const property = fc.property(fc.array(task), (nodes) => {
    const load = new Workload([nodes]);
    const open = nodes.filter((node) => node.task.progress < 100);
    const on = (first, last = first) =>
      open.filter(({ task: each }) => each.startDate <= last && first <= each.endDate).length;
    expect(nodes.filter((node) => load.overlaps(node))).toEqual(
      open.filter(({ task: each }) => on(each.startDate, each.endDate) > 1),
    );
    const runs = load.runsIn({ firstDay: 5, lastDay: 40 });
    for (let at = 5; at <= 40; at++)
      expect(runs.find((run) => run.startDate <= at && at <= run.endDate)?.tasks ?? 0).toBe(on(at));
  });
  fc.assert(property, { seed: 2 });
});

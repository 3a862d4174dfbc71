import fc from 'fast-check';
import { expect, it } from 'vitest';
import { compareOrder } from '../rules/order';
import { openReplica } from '../testing/projects';
import { firstDueOf } from '../rules/rollup';
import { editSteps, runStep } from '../testing/random-edits';
import { flatten } from './nodes';

/** Whether the tasks can be put in time at all: by repeatedly taking away the points that nothing precedes. */
function canBeScheduled(tasks, links) {
  let rules = [
    ...tasks.map(({ id }) => [`start ${id}`, `end ${id}`]),
    ...tasks.flatMap(({ id, parentId }) =>
      parentId
        ? [
            [`start ${parentId}`, `start ${id}`],
            [`end ${id}`, `end ${parentId}`],
          ]
        : [],
    ),
    ...links.map(({ fromTaskId, toTaskId }) => [`end ${fromTaskId}`, `start ${toTaskId}`]),
  ];
  for (let count = Infinity; rules.length < count;) {
    count = rules.length;
    const waiting = new Set(rules.map(([, later]) => later));
    rules = rules.filter(([earlier]) => waiting.has(earlier));
  }
  return rules.length === 0;
}

const withFirstDue = (summary) => ({ ...summary, firstDue: firstDueOf(summary) });

function expectedSummary(nodes) {
  const leaves = flatten(nodes)
    .filter((node) => node.children.length === 0)
    .map((node) => node.task);
  const sum = (of) => leaves.reduce((total, task) => total + of(task) * (task.endDate - task.startDate + 1), 0);
  const progress = sum((task) => task.progress) / sum(() => 1);
  return {
    startDate: Math.min(...leaves.map((task) => task.startDate)),
    endDate: Math.max(...leaves.map((task) => task.endDate)),
    progress: progress === 100 ? 100 : Math.min(99, Math.round(progress)),
    firstDue: Math.min(...leaves.filter((task) => task.progress < 100).map((task) => task.endDate)),
  };
}

it('stays ordered, rolled up and free of loops through any edits, and refuses only real loops', async () => {
  const property = fc.asyncProperty(editSteps(50), async (steps) => {
    const replica = await openReplica();
    const mutate = replica.mutate.bind(replica);
    replica.mutate = (name, args) => {
      const outcome = mutate(name, args);
      if (outcome.refusal?.code !== 'loop') return outcome;
      const tree = replica.state.tree(args.projectId);
      const tasks = flatten(tree.roots).map(({ task }) => ({
        ...task,
        ...args.update?.find(({ id }) => id === task.id)?.fields,
      }));
      expect(canBeScheduled(tasks, [...[...tree.edges()].map((edge) => edge.link), ...(args.addLinks ?? [])])).toBe(
        false,
      );
      return outcome;
    };
    for (const step of steps) runStep(replica, step);

    for (const { id } of replica.state.projects()) {
      const tree = replica.state.tree(id);
      const nodes = flatten(tree.roots);
      expect(nodes).toHaveLength(tree.taskCount);
      expect(
        canBeScheduled(
          nodes.map((node) => node.task),
          [...tree.edges()].map((edge) => edge.link),
        ),
      ).toBe(true);
      if (nodes.length > 0) expect(withFirstDue(tree.summary)).toMatchObject(expectedSummary(tree.roots));
      else expect(tree.summary).toBeNull();
      for (const node of nodes) {
        expect(node.parent?.task.id ?? null).toBe(node.task.parentId);
        expect(withFirstDue(node.summary)).toMatchObject(expectedSummary([node]));
      }
      for (const siblings of [tree.roots, ...nodes.map((node) => node.children)]) {
        expect(siblings.every((node, i) => i === 0 || compareOrder(siblings[i - 1].task, node.task) < 0)).toBe(true);
      }
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 150 });
});

/** The edits that put tasks of one project elsewhere. Siblings that a filter hides are stepped over. */
import type { TaskEdit } from '@team-gantt/core/mutations/tasks';
import { compareOrder, keyBetween, keysBetween } from '@team-gantt/core/rules/order';
import { fieldsAt, lastPlace, siblingOf, type Place } from '@team-gantt/core/rules/placement';
import { positionAmong, type TaskNode } from '@team-gantt/core/state/nodes';
import type { Rows } from './row-index';

export type Step = 'up' | 'down' | 'in' | 'out';

/** Those with no ancestor among them. The others go wherever that ancestor does. */
export function outermost(nodes: readonly TaskNode[]): TaskNode[] {
  const all = new Set(nodes);
  const isInside = ({ parent }: TaskNode): boolean => parent !== null && (all.has(parent) || isInside(parent));
  return nodes.filter((node) => !isInside(node));
}

/** The nearest sibling above or below that belongs to the rows. */
function neighbourOf(rows: Rows, node: TaskNode, step: -1 | 1): TaskNode | null {
  const siblings = rows.tree.childrenOf(node.parent);
  let at = positionAmong(siblings, node.task) + step;
  while (siblings[at] && !rows.has(siblings[at] as TaskNode)) at += step;
  return siblings[at] ?? null;
}

/** The node, or the nearest sibling above it if a filter hides it. */
export const shownAtOrAbove = (rows: Rows, node: TaskNode | null): TaskNode | null =>
  node && (rows.has(node) ? node : neighbourOf(rows, node, -1));

/** Puts the nodes in the place, in the order given. */
export function placed({ tree }: Rows, nodes: readonly TaskNode[], place: Place): TaskEdit[] {
  const { parentId, sortIndex: first } = fieldsAt(tree, place);
  const next = (place.after ? siblingOf(tree, place.after, 1) : tree.childrenOf(place.parent)[0])?.task.sortIndex;
  // Two devices can give neighbours the same key, and then `first` lies beyond both.
  const limit = next === undefined ? null : next > first ? next : keyBetween(first, first);
  const keys = [first, ...keysBetween(first, limit, nodes.length - 1)];
  return nodes.map(({ task }, i) => ({ id: task.id, fields: { parentId, sortIndex: keys[i] } }));
}

/** Where siblings from `first` to `last` go in one step, or null if they cannot. */
function placeAfterStep(rows: Rows, first: TaskNode, last: TaskNode, step: Step): Place | null {
  const { parent } = first;
  if (step === 'out') return parent && { parent: parent.parent, after: parent };
  const beside = step === 'down' ? neighbourOf(rows, last, 1) : neighbourOf(rows, first, -1);
  if (!beside || step === 'in') return beside && lastPlace(rows.tree, beside);
  return { parent, after: step === 'down' ? beside : siblingOf(rows.tree, beside, -1) };
}

/** The nodes as lists of siblings in their order. With `unbroken`, a list ends where another sibling comes between. */
function runsOf(rows: Rows, nodes: readonly TaskNode[], unbroken: boolean): TaskNode[][] {
  const runs: TaskNode[][] = [];
  const latest = new Map<TaskNode | null, TaskNode[]>();
  for (const node of outermost(nodes).sort((a, b) => compareOrder(a.task, b.task))) {
    const run = latest.get(node.parent);
    if (run && (!unbroken || neighbourOf(rows, node, -1) === run.at(-1))) run.push(node);
    else latest.set(node.parent, (runs[runs.length] = [node]));
  }
  return runs;
}

/** Neighbours step together. Those that cannot go further stay. */
export const stepped = (rows: Rows, nodes: readonly TaskNode[], step: Step): TaskEdit[] =>
  runsOf(rows, nodes, step !== 'out').flatMap((run) => {
    const place = placeAfterStep(rows, run[0] as TaskNode, run.at(-1) as TaskNode, step);
    return place ? placed(rows, run, place) : [];
  });

/** A quick test for menus: false only if `stepped` is sure to do nothing. */
export const mayStep = (rows: Rows, nodes: readonly TaskNode[], step: Step): boolean =>
  nodes.some((node) => placeAfterStep(rows, node, node, step));

/** Which rows look different after a change, so that the others need not be drawn again. */
import { flatten, type TaskNode } from '@team-gantt/core/state/nodes';
import type { Written } from '@team-gantt/core/state/plan-state';
import { countRows } from '@team-gantt/core/state/rows';
import type { Scene } from './scene';
import type { Section } from './section';

/** The first and the last chart row. */
export type Reach = readonly [top: number, bottom: number];

export const NO_ROW: Reach = [Infinity, -Infinity];
export const EVERY_ROW: Reach = [0, Infinity];

/** Past this many tasks, drawing the screen again is quicker than finding their rows. */
const MOST_TASKS = 16;

export const joined = (a: Reach, b: Reach): Reach => [Math.min(a[0], b[0]), Math.max(a[1], b[1])];

/** The rows of the nodes' bars and arrows. */
function reachOf(section: Section, nodes: readonly TaskNode[]): Reach {
  let reach = NO_ROW;
  for (const node of nodes) {
    // The lane that leads to a bar runs along the edge of the next row.
    const spill = node.edges.length > 0 || node.children.length > 0 ? 1 : 0;
    for (const end of [node, ...node.edges.map((edge) => (edge.from === node ? edge.to : edge.from))]) {
      if (!section.rows?.has(end)) continue;
      const row = section.rowOf(end);
      reach = joined(reach, [row - spill, row + spill]);
    }
  }
  return reach;
}

export const reachOfDrag = (section: Section, node: TaskNode): Reach => reachOf(section, flatten([node]));

const lineageOf = (node: TaskNode | null): TaskNode[] => (node ? [node, ...lineageOf(node.parent)] : []);

/** Call it once the scene has applied the write. Only edits to the fields of a few tasks leave any row as it was. */
export function reachOfWrite(scene: Scene, { rows, moved }: Written): Reach {
  const { tasks } = rows;
  const inPlace = countRows(rows) === tasks.length && [...moved.values()].every((nodes) => nodes.length === 0);
  if (!inPlace || tasks.length > MOST_TASKS || scene.listing.finding) return EVERY_ROW;
  return tasks.reduce((reach, { projectId, id }) => {
    const { section, node } = scene.find({ projectId, taskId: id }) ?? {};
    if (!section || !node) return EVERY_ROW;
    // Its parents' bars and its project's sum it up. A collapsed parent's bar also holds its other tasks' arrows.
    const lineage = lineageOf(node);
    if (lineage.some((each) => section.isCollapsed(each))) return EVERY_ROW;
    return joined(joined(reach, [section.top, section.top]), reachOf(section, lineage));
  }, NO_ROW);
}

import type { Place } from '@team-gantt/core/rules/placement';
import type { TaskNode } from '@team-gantt/core/state/nodes';
import { clamp } from './clamp';
import type { Rows } from './row-index';

export interface Drop {
  /** The position that the task would land above. */
  position: number;
  depth: number;
  place: Place;
}

/** Where a task dropped above a position lands: at the depth nearest its own. Null if that is where it is. */
export function dropAt(rows: Rows, node: TaskNode, wanted: number): Drop | null {
  const position = clamp(wanted, 0, rows.count);
  if (position >= rows.positionOf(node) && position <= rows.endOf(node)) return null;

  let after = rows.nodeAt(position - 1) ?? null;
  const below = rows.nodeAt(position);
  const least = below ? rows.depthOf(below) : 0;
  if (!after || least > rows.depthOf(after)) return { position, depth: least, place: { parent: after, after: null } };

  const depth = clamp(rows.depthOf(node), least, rows.depthOf(after));
  while (after.parent && rows.depthOf(after) > depth) after = after.parent;
  return { position, depth, place: { parent: after.parent, after } };
}

import type { Dates } from '@team-gantt/core/model/records';
import type { TaskNode } from '@team-gantt/core/state/nodes';
import type { Reach } from './reach';

/** A bar in mid-drag, with all that lies under it. The shifts are in days and need not be whole. */
export interface Preview {
  node: TaskNode;
  /** The ids of the selected tasks that go with it. */
  along?: { has(taskId: string): boolean };
  startShift: number;
  endShift: number;
  /** The rows that look different because of it. */
  reach: Reach;
}

export const isDragged = (node: TaskNode | null, preview: Preview): boolean =>
  node !== null && (node === preview.node || preview.along?.has(node.task.id) || isDragged(node.parent, preview));

/** Where the node's bar is drawn. */
export function drawnDates(node: TaskNode, preview: Preview | null): Dates {
  const { summary } = node;
  if (!preview || !isDragged(node, preview)) return summary;
  return { startDate: summary.startDate + preview.startShift, endDate: summary.endDate + preview.endShift };
}

export const snapped = ({ startDate, endDate }: Dates): Dates => ({
  startDate: Math.round(startDate),
  endDate: Math.round(endDate),
});

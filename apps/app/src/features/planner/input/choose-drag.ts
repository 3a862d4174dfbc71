import type { Chart } from '../chart';
import { mayAdd, mayReorder } from '../rights';
import type { Row } from '../scene/scene';
import { isPicked } from '../select/picking';
import {
  dragBar,
  dragDivider,
  draggedWith,
  dragLink,
  dragStrip,
  dragToCreate,
  reorderProject,
  reorderTask,
  type Drag,
} from './drags';
import type { Hit, Point } from './hit-test';
import { editable } from './task-actions';

export const isOnBar = (hit: Hit): hit is Hit & { part: 'bar' | 'start' | 'end' } =>
  hit.zone === 'row' && (hit.part === 'bar' || hit.part === 'start' || hit.part === 'end');

export const mayLift = ({ kind, section }: Row): boolean =>
  kind === 'project' ? !section.person : kind === 'task' && mayReorder(section);

/** What a movement from the point does. `lifted` is after a long press. */
export function dragFor(chart: Chart, hit: Hit, origin: Point, lifted: boolean, sideways: boolean): Drag | null {
  if (hit.zone === 'divider') return dragDivider(chart);
  if (hit.zone === 'strip' || hit.zone === 'lane') return dragStrip(chart, origin);
  const section = hit.zone === 'row' ? hit.row.section : chart.scene.sections.at(-1);
  const mayCreate = section && mayAdd(section) && sideways && origin.x > chart.viewport.metrics.nameWidth;
  if (hit.zone !== 'row') return hit.zone === 'below' && mayCreate ? dragToCreate(chart, undefined, origin) : null;

  const { row, part } = hit;
  if (row.kind === 'project') return mayLift(row) ? reorderProject(chart, row, origin) : null;
  if (row.kind !== 'task') return row.kind === 'empty' && mayCreate ? dragToCreate(chart, row, origin) : null;
  if (part === 'startDot' || part === 'endDot') return dragLink(chart, row, part === 'startDot' ? 'S' : 'F');
  if (isOnBar(hit) && (sideways || !lifted)) {
    const allowed = draggedWith(chart, row).every(editable);
    // Picked bars have no edges: a finger that lands near one means to move them all.
    return allowed ? dragBar(chart, row, isPicked(chart, row) ? 'bar' : hit.part, origin) : null;
  }
  if (lifted || part === 'name' || part === 'toggle') return mayLift(row) ? reorderTask(chart, row, origin) : null;
  return mayCreate && (part === 'grid' || part === 'jump') ? dragToCreate(chart, row, origin) : null;
}

import type { Chart } from '../chart';
import { mayAdd } from '../rights';
import type { RowId } from '../scene/listing';
import type { Row } from '../scene/scene';
import { isPicked, pickUpTo, togglePicked } from '../select/picking';
import { openDetails, toggleCollapsed } from '../showing';
import { addAtEnd } from '../typing';
import { finishLinking } from './linking';
import type { Hit, Part, Point } from './hit-test';

/** What the key held with a click asks for. */
export type Picking = 'range' | 'toggle' | null;

const OPENS_DETAILS: readonly Part[] = ['edit', 'name', 'bar', 'start', 'end'];

function activate(chart: Chart, row: Row, part: Part, picking: Picking = null): void {
  if (row.kind === 'draft' || row.kind === 'loading' || (row.kind === 'empty' && !mayAdd(row.section))) return;
  if (row.kind === 'empty' || part === 'add') return void addAtEnd(chart, row.section);
  if (row.kind === 'task' && part !== 'toggle' && !chart.state.linkingFrom) {
    if (picking === 'range') return pickUpTo(chart, row);
    if (picking === 'toggle' || part === 'check' || chart.state.picked?.byTaps) return togglePicked(chart, row);
    chart.set({ picked: null });
  }
  chart.select(row);
  if (chart.state.linkingFrom && row.kind === 'task') return finishLinking(chart);
  if (part === 'toggle') return toggleCollapsed(chart, row);
  if (part === 'jump' || part === 'name') chart.showBar(row);
  if (part === 'comments') openDetails(row, part);
  else if (OPENS_DETAILS.includes(part)) openDetails(row);
}

/** A screen reader's way to tap part of a row. */
export function activateById(chart: Chart, id: RowId, part: Part): void {
  const row = chart.scene.find(id);
  if (row) activate(chart, row, part);
}

export function tap(chart: Chart, hit: Hit, picking: Picking): void {
  if (hit.zone === 'row') activate(chart, hit.row, hit.part, picking);
  else if (hit.zone === 'strip') chart.goToDay(hit.day);
  else if (hit.zone === 'lane') chart.set({ popup: { kind: 'agenda', day: hit.day } });
  else if (hit.zone === 'below') {
    chart.select(undefined);
    if (!chart.state.picked?.byTaps) chart.set({ picked: null });
  }
}

/** `at` is in the window. The menu is for all the picked tasks if the row is one of them. */
export function openMenu(chart: Chart, hit: Hit, at: Point): void {
  if (hit.zone !== 'row' || (hit.row.kind !== 'task' && hit.row.kind !== 'project')) return;
  if (chart.state.picked?.byTaps && !isPicked(chart, hit.row)) return togglePicked(chart, hit.row);
  chart.select(hit.row);
  chart.set({ picked: isPicked(chart, hit.row) ? chart.state.picked : null, popup: { kind: 'menu', ...at } });
}

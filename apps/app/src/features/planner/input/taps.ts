import type { Chart } from '../chart';
import { openDetails, toggleCollapsed } from '../edits';
import { mayArrange } from '../rights';
import type { Row, RowId } from '../scene/scene';
import { addAtEnd } from '../typing';
import { finishLinking } from './linking';
import type { Hit, Part } from './hit-test';

function activate(chart: Chart, row: Row, part: Part): void {
  if (row.kind === 'draft' || row.kind === 'loading' || (row.kind === 'empty' && !mayArrange(row.section))) return;
  if (row.kind === 'empty' || part === 'add') return void addAtEnd(chart, row.section);
  chart.select(row);
  if (chart.state.linkingFrom && row.kind === 'task') return finishLinking(chart);
  if (part === 'toggle') return toggleCollapsed(row);
  if (part === 'jump' || part === 'name') chart.showBar(row);
  if (part !== 'jump' && part !== 'grid' && part !== 'dot') openDetails(row);
}

/** A screen reader's way to tap part of a row. */
export function activateById(chart: Chart, id: RowId, part: Part): void {
  const row = chart.scene.find(id);
  if (row) activate(chart, row, part);
}

export function tap(chart: Chart, hit: Hit): void {
  if (hit.zone === 'row') activate(chart, hit.row, hit.part);
  else if (hit.zone === 'strip') chart.goToDay(hit.day);
  else if (hit.zone === 'lane') chart.set({ popup: { kind: 'agenda', day: hit.day } });
  else if (hit.zone === 'below') chart.select(undefined);
}

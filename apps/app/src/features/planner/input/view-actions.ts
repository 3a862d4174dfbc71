/** The commands that change what is selected or shown. */
import { t } from '@lingui/core/macro';
import { notify } from '@/data/notices';
import { showPanel } from '@/data/panel';
import { setPrefs } from '@/data/prefs';
import type { Chart } from '../chart';
import type { Popup } from '../chart-state';
import { NO_CRITERIA } from '../find/criteria';
import { clamp } from '../scene/clamp';
import { indexOf, type Row } from '../scene/scene';
import { pickUpTo } from '../select/picking';
import { HEADER_HEIGHT, type Zoom } from '../viewport/metrics';
import { always, type Action } from './action';
import { stopLinking } from './linking';

type Choose = (chart: Chart, row: Row) => void;

const select: Choose = (chart, row) => chart.select(row);

/** Selects the nearest heading or task from a chart row on. */
export function selectFrom(chart: Chart, index: number, step: -1 | 1, choose = select): void {
  const at = clamp(index, 0, chart.scene.rowCount - 1);
  const row = chart.scene.rowAt(at);
  if (row?.kind === 'empty' && at === index) return selectFrom(chart, at + step, step, choose);
  if (row && row.kind !== 'loading') choose(chart, row);
  chart.showRow(at);
}

export const walk =
  (rows: (chart: Chart) => number, choose = select): Action =>
  (chart, row) =>
  () => {
    const step = rows(chart);
    const top = Math.ceil(chart.viewport.position.row);
    const index = row || !Number.isFinite(step) ? (row ? indexOf(row) : 0) + step : top;
    selectFrom(chart, index, step > 0 ? 1 : -1, choose);
  };

export const extend = (step: -1 | 1): Action => walk(() => step, pickUpTo);

export const screenful = ({ viewport }: Chart): number =>
  Math.max(1, Math.floor(viewport.y.screen / viewport.metrics.rowHeight) - 2);

export const slide = (screens: number): Action =>
  always(({ viewport: { x, y }, viewport }) => viewport.moveTo(x.position + screens * x.screen, y.position));

/** Takes back one thing at a time, the filter last. */
export function escape(chart: Chart): void {
  const { linkingFrom, picked } = chart.state;
  if (linkingFrom) return stopLinking(chart);
  if (picked) return chart.set({ picked: null });
  if (!chart.selectedRow) chart.find(NO_CRITERIA);
  chart.select(undefined);
  void showPanel(null);
}

export const zoom = (level: Zoom): Action =>
  always(({ viewport }) => viewport.zoomTo(viewport.metrics.dayWidths[level]));

export const zoomBy = (factor: number): Action => always(({ viewport }) => viewport.zoomTo(viewport.dayWidth * factor));

export const widenNames =
  (by: number): Action =>
  ({ viewport: { metrics } }) =>
    metrics.nameWidth > 0 && (() => void setPrefs({ nameColumnWidth: metrics.nameWidth + by }));

export const open = (popup: Popup): Action => always((chart) => chart.set({ popup }));

/** The row's menu, for the keyboard and for screen readers. Its focus goes back to the row, which is then read out. */
export const menu: Action = (chart, row) =>
  (row?.kind === 'task' || row?.kind === 'project') &&
  (() => {
    chart.select(row);
    chart.focus?.();
    chart.set({ popup: { kind: 'menu', x: chart.viewport.metrics.nameWidth, y: HEADER_HEIGHT, nudges: true } });
  });

export const agenda: Action = (chart, row) => () =>
  chart.set({ popup: { kind: 'agenda', day: row?.node?.summary.endDate ?? chart.focusDay } });

export function search(chart: Chart): void {
  chart.set({ searching: true });
  chart.focusSearch?.();
}

export function toggleCritical(chart: Chart): void {
  const showsCritical = !chart.state.showsCritical;
  chart.set({ showsCritical });
  const text = showsCritical
    ? t`Tasks marked “Critical” cannot slip without delaying their project.`
    : t`The critical path is hidden.`;
  notify({ text });
}

import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanel } from '@/data/panel';
import { usePrefs } from '@/data/prefs';
import { replica } from '@/data/replica';
import { reveal, useRevealRequest, type RevealTarget } from '@/data/reveal';
import { IS_TOUCH } from '@/ui/metrics';
import { useLayout } from '@/ui/theme';
import { Chart, useChart, useViewport } from './chart';
import { NO_CRITERIA } from './find/criteria';
import { indexOf } from './scene/scene';
import { admit, expandTo } from './showing';
import { metricsFor, type Metrics } from './viewport/metrics';

async function show(chart: Chart, target: RevealTarget) {
  if ('day' in target) return chart.goToDay(target.day);
  if (!replica.state.tree(target.projectId)) await replica.load([target.projectId]);
  // A project, or a parent while grouped by person, shows only among all the rows.
  if (target.taskId === undefined || !admit(chart, target)) {
    chart.find(NO_CRITERIA);
    chart.showScene();
  }
  const row = chart.scene.find(target);
  if (!row) return;
  expandTo(chart, row.section, row.node?.parent ?? null);
  chart.select(row.node && row);
  // A project goes to the top, so that its tasks show.
  const { viewport } = chart;
  if (!row.node) viewport.moveTo(viewport.x.position, indexOf(row) * viewport.metrics.rowHeight);
  chart.showBar(row);
}

/** `draggedWidth` is the name column's, while its edge is being dragged. */
export function useMetrics(draggedWidth: number | null = null): Metrics {
  const layout = useLayout();
  const { fontScale } = useWindowDimensions();
  const chosenWidth = usePrefs((prefs) => prefs.nameColumnWidth);
  const nameWidth = draggedWidth ?? chosenWidth;
  return useMemo(() => metricsFor(layout, IS_TOUCH, nameWidth, fontScale), [layout, nameWidth, fontScale]);
}

/** The Planner's chart, kept in step with the replica, the window and what other screens ask of it. */
export function usePlannerChart() {
  const atRest = useMetrics();
  const [chart] = useState(() => new Chart(atRest));
  const metrics = useMetrics(useChart(chart, (state) => state.nameWidth));
  useLayoutEffect(() => chart.connect(), [chart]);

  const request = useRevealRequest();
  const due = useViewport(chart, (state) => !!request && state.frame.width > 0);
  useEffect(() => {
    if (!request || !due) return;
    reveal(null);
    void show(chart, request);
  }, [chart, request, due]);

  useEffect(
    () => usePanel.subscribe((panel) => panel?.kind === 'task' && chart.select(chart.scene.find(panel))),
    [chart],
  );
  return { chart, metrics };
}

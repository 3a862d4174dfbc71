import type { Chart } from '../chart';
import type { Row, TaskRow } from '../scene/scene';

/** What a command does with the row, which is undefined when none is selected. Nothing, if it does not apply. */
export type Action = (chart: Chart, row: Row | undefined) => (() => void) | false | null | undefined;

export const always =
  (run: (chart: Chart) => void): Action =>
  (chart) =>
  () =>
    run(chart);

export const onTask =
  (run: (row: TaskRow, chart: Chart) => void, applies: (row: TaskRow) => boolean = () => true): Action =>
  (chart, row) =>
    row?.kind === 'task' && applies(row) && (() => run(row, chart));

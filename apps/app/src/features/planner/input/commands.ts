import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { lastPlace, siblingOf } from '@team-gantt/core/rules/placement';
import { stepHistory } from '@/data/mutate';
import { showPanel } from '@/data/panel';
import { setPrefs } from '@/data/prefs';
import { today } from '@/data/today';
import type { Chart } from '../chart';
import {
  expandTo,
  openDetails,
  placeProject,
  placeTask,
  removeTask,
  shiftDates,
  toggleCollapsed,
  toggleDone,
} from '../edits';
import { newTask } from '../new-items';
import { mayArrange, mayEdit } from '../rights';
import { clamp } from '../scene/clamp';
import { stepPlace } from '../scene/drop';
import { idOf, indexOf, type Row, type TaskRow } from '../scene/scene';
import { addAtEnd, addBelow } from '../typing';
import type { Zoom } from '../viewport/metrics';
import { finishLinking, startLinking, stopLinking } from './linking';

export interface Command {
  label: MessageDescriptor;
  /** Such as `Shift+ArrowLeft`; `Mod` is Ctrl or ⌘. The first is the one shown. */
  keys: readonly string[];
  /** What it does with the row, which is undefined when none is selected. Nothing, if it does not apply. */
  action(chart: Chart, row: Row | undefined): (() => void) | false | null | undefined;
}

type Action = Command['action'];

const always =
  (run: (chart: Chart) => void): Action =>
  (chart) =>
  () =>
    run(chart);
const onRow =
  (run: (row: Row, chart: Chart) => void): Action =>
  (chart, row) =>
    row && (() => run(row, chart));
const onTask =
  (run: (row: TaskRow, chart: Chart) => void): Action =>
  (chart, row) =>
    row?.kind === 'task' && (() => run(row, chart));

const editing =
  (action: Action): Action =>
  (chart, row) =>
    row && mayEdit(row) && action(chart, row);
const arranging =
  (action: Action): Action =>
  (chart, row) =>
    row && mayArrange(row.section) && action(chart, row);

/** Selects the nearest project or task from a chart row on. */
function selectFrom(chart: Chart, index: number, step: -1 | 1): void {
  const at = clamp(index, 0, chart.scene.rowCount - 1);
  const row = chart.scene.rowAt(at);
  if (row?.kind === 'empty' && at === index) return selectFrom(chart, at + step, step);
  if (row?.kind !== 'loading') chart.select(row);
  chart.showRow(at);
}

const walk =
  (rows: (chart: Chart) => number): Action =>
  (chart, row) =>
  () => {
    const step = rows(chart);
    const top = Math.ceil(chart.viewport.position.row);
    selectFrom(chart, row || !Number.isFinite(step) ? (row ? indexOf(row) : 0) + step : top, step > 0 ? 1 : -1);
  };
const screenful = ({ viewport }: Chart) => Math.max(1, Math.floor(viewport.y.screen / viewport.metrics.rowHeight) - 2);

const slide = (screens: number) =>
  always(({ viewport: { x, y }, viewport }) => viewport.moveTo(x.position + screens * x.screen, y.position));

const shift =
  (start: number, end: number): Action =>
  (chart, row) =>
    row?.kind === 'task' &&
    mayEdit(row) &&
    (start === end || row.node.children.length === 0) &&
    (() => {
      shiftDates(row, start, end);
      chart.showBar(row);
    });

const reorder =
  (step: -1 | 1): Action =>
  (chart, row) => {
    if (!row) return null;
    const { sections } = chart.scene;
    const position = sections.indexOf(row.section) + step;
    const place =
      row.kind === 'task' && mayArrange(row.section) && row.section.rows && stepPlace(row.section.rows, row.node, step);
    if (row.kind === 'task' ? !place : !sections[position]) return null;
    return () => {
      if (row.kind === 'task' && place) placeTask(row, place);
      else placeProject(row.section, step > 0 ? position + 1 : position);
      chart.showRow(indexOf(row));
    };
  };

const indent: Action = (_chart, row) => {
  const tree = row?.section.tree;
  const above = tree && row.kind === 'task' && siblingOf(tree, row.node, -1);
  return (
    above &&
    (() => {
      expandTo(row.section, above);
      placeTask(row, lastPlace(tree, above));
    })
  );
};

const outdent: Action = (_chart, row) => {
  const parent = row?.kind === 'task' && row.node.parent;
  return parent && (() => placeTask(row, { parent: parent.parent, after: parent }));
};

function remove(row: TaskRow, chart: Chart): void {
  const index = indexOf(row);
  removeTask(row);
  selectFrom(chart, chart.scene.rowAt(index)?.section === row.section ? index : index - 1, -1);
}

const enter: Action = (chart, row) => {
  if (chart.state.linkingFrom) return () => finishLinking(chart);
  const section = row?.section ?? chart.scene.sections.at(-1);
  if (!section || !mayArrange(section)) return null;
  return row?.kind === 'task' ? () => addBelow(chart, row) : () => void addAtEnd(chart, section);
};

function escape(chart: Chart): void {
  if (chart.state.linkingFrom) return stopLinking(chart);
  chart.select(undefined);
  void showPanel(null);
}

const zoom = (level: Zoom) => always(({ viewport }) => viewport.zoomTo(viewport.metrics.dayWidths[level]));
const zoomBy = (factor: number) => always(({ viewport }) => viewport.zoomTo(viewport.dayWidth * factor));
const widenNames =
  (by: number): Action =>
  ({ viewport: { metrics } }) =>
    metrics.nameWidth > 0 && (() => void setPrefs({ nameColumnWidth: metrics.nameWidth + by }));
const agenda: Action = (chart, row) => () =>
  chart.set({ popup: { kind: 'agenda', day: row?.node?.summary.endDate ?? chart.focusDay } });

const command = (label: MessageDescriptor, action: Action, ...keys: string[]): Command => ({ label, action, keys });

/** One table behind the keys, their list, the toolbar and the row menu. */
export const COMMAND_GROUPS = {
  rows: {
    previous: command(
      msg`Select the row above`,
      walk(() => -1),
      'ArrowUp',
    ),
    next: command(
      msg`Select the row below`,
      walk(() => 1),
      'ArrowDown',
    ),
    pageUp: command(
      msg`Up one screen`,
      walk((chart) => -screenful(chart)),
      'PageUp',
    ),
    pageDown: command(msg`Down one screen`, walk(screenful), 'PageDown'),
    first: command(
      msg`First row`,
      walk(() => -Infinity),
      'Home',
    ),
    last: command(
      msg`Last row`,
      walk(() => Infinity),
      'End',
    ),
    showBar: command(
      msg`Scroll to the bar`,
      onRow((row, chart) => chart.showBar(row)),
      'G',
    ),
    collapse: command(
      msg`Collapse or expand`,
      (_chart, row) => row && row.node?.children.length !== 0 && (() => toggleCollapsed(row)),
      'C',
    ),
    escape: command(msg`Cancel or deselect`, always(escape), 'Escape'),
  },
  tasks: {
    open: command(msg`Open details`, onRow(openDetails), 'Space', 'E'),
    addBelow: command(msg`Add a task below`, enter, 'Enter'),
    newTask: command(
      msg`New task`,
      always((chart) => void newTask(chart)),
      'N',
    ),
    rename: command(
      msg`Rename`,
      editing(onTask((row, chart) => chart.type({ kind: 'rename', id: idOf(row) }))),
      'F2',
      'R',
    ),
    done: command(msg`Mark as done or not started`, editing(onTask(toggleDone)), 'D'),
    link: command(msg`Link to a following task`, arranging(onTask((row, chart) => startLinking(chart, row))), 'L'),
    remove: command(msg`Delete`, arranging(onTask(remove)), 'Delete', 'Backspace'),
    undo: command(
      msg`Undo`,
      always(() => stepHistory('undo')),
      'Mod+Z',
    ),
    redo: command(
      msg`Redo`,
      always(() => stepHistory('redo')),
      'Mod+Shift+Z',
      'Mod+Y',
    ),
  },
  schedule: {
    earlier: command(msg`Move a day earlier`, shift(-1, -1), 'ArrowLeft'),
    later: command(msg`Move a day later`, shift(1, 1), 'ArrowRight'),
    endEarlier: command(msg`End a day earlier`, shift(0, -1), 'Shift+ArrowLeft'),
    endLater: command(msg`End a day later`, shift(0, 1), 'Shift+ArrowRight'),
    startEarlier: command(msg`Start a day earlier`, shift(-1, 0), 'Alt+ArrowLeft'),
    startLater: command(msg`Start a day later`, shift(1, 0), 'Alt+ArrowRight'),
    moveUp: command(msg`Move up`, reorder(-1), 'Alt+ArrowUp'),
    moveDown: command(msg`Move down`, reorder(1), 'Alt+ArrowDown'),
    indent: command(msg`Indent`, arranging(indent), ']'),
    outdent: command(msg`Outdent`, arranging(outdent), '['),
  },
  view: {
    today: command(
      msg`Go to today`,
      always((chart) => chart.goToDay(today())),
      'T',
    ),
    back: command(msg`Earlier dates`, slide(-0.75), 'Shift+PageUp'),
    forward: command(msg`Later dates`, slide(0.75), 'Shift+PageDown'),
    month: command(
      msg`Month calendar`,
      always((chart) => chart.set({ popup: { kind: 'month' } })),
      'M',
    ),
    agenda: command(msg`The day’s events`, agenda, 'A'),
    days: command(msg`Days`, zoom('days'), '1'),
    weeks: command(msg`Weeks`, zoom('weeks'), '2'),
    months: command(msg`Months`, zoom('months'), '3'),
    zoomIn: command(msg`Zoom in`, zoomBy(1.25), '+', '='),
    zoomOut: command(msg`Zoom out`, zoomBy(0.8), '-'),
    narrowNames: command(msg`Narrow the name column`, widenNames(-24), '<'),
    widenNames: command(msg`Widen the name column`, widenNames(24), '>'),
    keys: command(
      msg`Keyboard shortcuts`,
      always((chart) => chart.set({ popup: { kind: 'keys' } })),
      '?',
    ),
  },
};

export const COMMANDS = {
  ...COMMAND_GROUPS.rows,
  ...COMMAND_GROUPS.tasks,
  ...COMMAND_GROUPS.schedule,
  ...COMMAND_GROUPS.view,
};

export type CommandName = keyof typeof COMMANDS;

/** Returns whether the command applied. */
export function runCommand(chart: Chart, name: CommandName, row = chart.selectedRow): boolean {
  const run = COMMANDS[name].action(chart, row);
  if (run) run();
  return !!run;
}

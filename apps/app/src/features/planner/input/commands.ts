import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { stepHistory } from '@/data/mutate';
import { today } from '@/data/today';
import type { Chart } from '../chart';
import { newTask } from '../new-items';
import { mayArrange, mayEdit } from '../rights';
import { idOf } from '../scene/scene';
import { pickAll, togglePicked } from '../select/picking';
import { openDetails, projectsToTurn, setAllCollapsed, toggleCollapsed } from '../showing';
import { always, onTask, type Action } from './action';
import { startLinking } from './linking';
import * as tasks from './task-actions';
import * as view from './view-actions';

interface Command {
  label: MessageDescriptor;
  /** Such as `Shift+ArrowLeft`; `Mod` is Ctrl or ⌘. The first is the one shown. */
  keys: readonly string[];
  action: Action;
}

const previous = view.walk(() => -1);
const next = view.walk(() => 1);
const pageUp = view.walk((chart) => -view.screenful(chart));
const first = view.walk(() => -Infinity);
const last = view.walk(() => Infinity);
const showBar: Action = (chart, row) => row && (() => chart.showBar(row));
const collapse: Action = (chart, row) => row && row.node?.children.length !== 0 && (() => toggleCollapsed(chart, row));
const turnAll =
  (collapsed: boolean): Action =>
  (chart) =>
    projectsToTurn(chart, collapsed).length > 0 && (() => setAllCollapsed(chart, collapsed));
const pick = onTask((row, chart) => togglePicked(chart, row));
const open: Action = (_chart, row) => row && row.kind !== 'person' && (() => openDetails(row));
const comments = onTask((row) => openDetails(row, 'comments'));
const add = always((chart) => void newTask(chart));
const rename = onTask((row, chart) => chart.type({ kind: 'rename', id: idOf(row) }), mayEdit);
const link = onTask(
  (row, chart) => startLinking(chart, row),
  (row) => mayArrange(row.section),
);
const undo = always(() => stepHistory('undo'));
const redo = always(() => stepHistory('redo'));
const goToToday = always((chart) => chart.goToDay(today()));
const byPerson = always((chart) => chart.find({ byPerson: !chart.state.criteria.byPerson }));

const command = (label: MessageDescriptor, action: Action, ...keys: string[]): Command => ({ label, action, keys });

/** One table behind the keys, their list, the toolbar, the row menu and a screen reader's actions. */
export const COMMAND_GROUPS = {
  rows: {
    previous: command(msg`Select the row above`, previous, 'ArrowUp'),
    next: command(msg`Select the row below`, next, 'ArrowDown'),
    pageUp: command(msg`Up one screen`, pageUp, 'PageUp'),
    pageDown: command(msg`Down one screen`, view.walk(view.screenful), 'PageDown'),
    first: command(msg`First row`, first, 'Home'),
    last: command(msg`Last row`, last, 'End'),
    showBar: command(msg`Scroll to the bar`, showBar, 'G'),
    collapse: command(msg`Collapse or expand`, collapse, 'C'),
    collapseAll: command(msg`Collapse all projects`, turnAll(true), 'O'),
    expandAll: command(msg`Expand all projects`, turnAll(false), 'Shift+O'),
    menu: command(msg`Row actions`, view.menu, 'Shift+F10', 'ContextMenu'),
    escape: command(msg`Cancel or deselect`, always(view.escape), 'Escape'),
  },
  tasks: {
    open: command(msg`Open details`, open, 'Space', 'E'),
    comments: command(msg`Open comments`, comments, 'Shift+C'),
    addBelow: command(msg`Add a task below`, tasks.enter, 'Enter'),
    newTask: command(msg`New task`, add, 'N'),
    rename: command(msg`Rename`, rename, 'F2', 'R'),
    duplicate: command(msg`Duplicate`, tasks.duplicate, 'Mod+D'),
    done: command(msg`Mark as done or not started`, tasks.complete, 'D'),
    assign: command(msg`Assign`, tasks.assign, 'I'),
    link: command(msg`Link to a following task`, link, 'L'),
    remove: command(msg`Delete`, tasks.remove, 'Delete', 'Backspace'),
    undo: command(msg`Undo`, undo, 'Mod+Z'),
    redo: command(msg`Redo`, redo, 'Mod+Shift+Z', 'Mod+Y'),
  },
  several: {
    pick: command(msg`Add to or remove from the selection`, pick, 'X'),
    pickUp: command(msg`Extend the selection up`, view.extend(-1), 'Shift+ArrowUp'),
    pickDown: command(msg`Extend the selection down`, view.extend(1), 'Shift+ArrowDown'),
    pickAll: command(msg`Select all`, always(pickAll), 'Mod+A'),
  },
  find: {
    search: command(msg`Find a task`, always(view.search), '/', 'Mod+F'),
    filter: command(msg`Filter`, view.open({ kind: 'filter' }), 'F'),
    byPerson: command(msg`Group by person`, byPerson, 'P'),
    critical: command(msg`Critical path`, always(view.toggleCritical), 'K'),
  },
  schedule: {
    earlier: command(msg`Move a day earlier`, tasks.move(-1), 'ArrowLeft'),
    later: command(msg`Move a day later`, tasks.move(1), 'ArrowRight'),
    endEarlier: command(msg`End a day earlier`, tasks.resize(0, -1), 'Shift+ArrowLeft'),
    endLater: command(msg`End a day later`, tasks.resize(0, 1), 'Shift+ArrowRight'),
    startEarlier: command(msg`Start a day earlier`, tasks.resize(-1, 0), 'Alt+ArrowLeft'),
    startLater: command(msg`Start a day later`, tasks.resize(1, 0), 'Alt+ArrowRight'),
    shiftFollowing: command(msg`Shift following`, tasks.shiftFollowing, 'S'),
    moveUp: command(msg`Move up`, tasks.reorder(-1), 'Alt+ArrowUp'),
    moveDown: command(msg`Move down`, tasks.reorder(1), 'Alt+ArrowDown'),
    indent: command(msg`Indent`, tasks.rearrange('in'), ']'),
    outdent: command(msg`Outdent`, tasks.rearrange('out'), '['),
  },
  view: {
    today: command(msg`Go to today`, goToToday, 'T'),
    back: command(msg`Earlier dates`, view.slide(-0.75), 'Shift+PageUp'),
    forward: command(msg`Later dates`, view.slide(0.75), 'Shift+PageDown'),
    month: command(msg`Month calendar`, view.open({ kind: 'month' }), 'M'),
    agenda: command(msg`The day’s events`, view.agenda, 'A'),
    days: command(msg`Days`, view.zoom('days'), '1'),
    weeks: command(msg`Weeks`, view.zoom('weeks'), '2'),
    months: command(msg`Months`, view.zoom('months'), '3'),
    zoomIn: command(msg`Zoom in`, view.zoomBy(1.25), '+', '='),
    zoomOut: command(msg`Zoom out`, view.zoomBy(0.8), '-'),
    narrowNames: command(msg`Narrow the name column`, view.widenNames(-24), '<'),
    widenNames: command(msg`Widen the name column`, view.widenNames(24), '>'),
    keys: command(msg`Keyboard shortcuts`, view.open({ kind: 'keys' }), '?'),
  },
};

export const COMMANDS = {
  ...COMMAND_GROUPS.rows,
  ...COMMAND_GROUPS.tasks,
  ...COMMAND_GROUPS.several,
  ...COMMAND_GROUPS.find,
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

/** The commands that edit: the picked tasks if there are any, or else the selected row. */
import { isMilestone } from '@team-gantt/core/rules/milestone';
import type { TaskNode } from '@team-gantt/core/state/nodes';
import { duplicateTasks } from '@/data/duplicate';
import { mayShift, shiftAfter } from '@/data/schedule';
import type { Chart } from '../chart';
import { moveTasks, placeProject, placeTasks, removeTasks, resizeTask, toggleDone } from '../edits';
import { mayAdd, mayArrange, mayEdit, mayReorder } from '../rights';
import { mayStep, stepped, type Step } from '../scene/rearrange';
import type { Rows } from '../scene/row-index';
import { indexOf, type Row } from '../scene/scene';
import { targetsOf, type Batch } from '../select/picking';
import { admit, expandTo } from '../showing';
import { addAtEnd, addBelow } from '../typing';
import { onTask, type Action } from './action';
import { finishLinking } from './linking';
import { selectFrom } from './view-actions';

/** It applies only if it is `allowed` for all of the tasks, so that none is left behind unnoticed. */
const onTargets =
  (allowed: (batch: Batch) => boolean, run: (targets: Batch[], chart: Chart, row: Row | undefined) => void): Action =>
  (chart, row) => {
    const targets = targetsOf(chart, row);
    return targets.length > 0 && targets.every(allowed) && (() => run(targets, chart, row));
  };

export const editable = ({ section, nodes }: Batch): boolean => nodes.every((node) => mayEdit({ section, node }));

export const isResizable = (node: TaskNode): boolean => node.children.length === 0 && !isMilestone(node);

function followNudge(chart: Chart, row: Row | undefined): void {
  if (row) chart.showBar(row);
  chart.set({ nudged: true });
}

export const move = (days: number): Action =>
  onTargets(editable, (targets, chart, row) => {
    moveTasks(targets, days);
    followNudge(chart, row);
  });

export const resize = (start: number, end: number): Action =>
  onTask(
    (row, chart) => {
      resizeTask(row, start, end);
      followNudge(chart, row);
    },
    (row) => mayEdit(row) && isResizable(row.node),
  );

const rowsOf = ({ section }: Batch) => section.rows as Rows;

async function stepTasks(chart: Chart, targets: Batch[], step: Step): Promise<void> {
  if (!(await placeTasks(targets, (batch) => stepped(rowsOf(batch), batch.nodes, step)))) return;
  for (const { section, nodes } of step === 'in' ? targets : [])
    for (const parent of new Set(nodes.map((node) => node.parent))) expandTo(chart, section, parent);
  if (chart.selectedRow) chart.showRow(indexOf(chart.selectedRow));
}

export const rearrange =
  (step: Step): Action =>
  (chart, row) => {
    const targets = targetsOf(chart, row);
    return (
      targets.every(({ section }) => mayReorder(section)) &&
      targets.some((batch) => mayStep(rowsOf(batch), batch.nodes, step)) &&
      (() => void stepTasks(chart, targets, step))
    );
  };

/** Moves tasks among their siblings, or a project among the others. */
export const reorder =
  (side: -1 | 1): Action =>
  (chart, row) => {
    if (chart.state.picked || row?.kind !== 'project') return rearrange(side > 0 ? 'down' : 'up')(chart, row);
    const { sections } = chart.scene;
    const other = !row.section.person && sections[sections.indexOf(row.section) + side];
    return (
      other &&
      (() => {
        placeProject(row.section, other, side);
        chart.showRow(indexOf(row));
      })
    );
  };

export const complete = onTargets(editable, toggleDone);

export const assign = onTargets(
  ({ section }) => mayArrange(section) && section.project.members.some(({ role }) => role !== 'owner'),
  (_targets, chart) => chart.set({ popup: { kind: 'assign' } }),
);

export const remove = onTargets(
  ({ section }) => mayArrange(section),
  (targets, chart, row) => {
    const index = row && indexOf(row);
    removeTasks(targets);
    chart.set({ picked: null });
    if (index === undefined || chart.selectedRow) return;
    selectFrom(chart, chart.scene.rowAt(index)?.section.id === row?.section.id ? index : index - 1, -1);
  },
);

async function duplicateBatch(chart: Chart, { section: { id: projectId }, nodes }: Batch): Promise<void> {
  const taskIds = nodes.map(({ task }) => task.id);
  const copies = await duplicateTasks(projectId, taskIds);
  const row = copies[0] && admit(chart, { projectId, taskId: copies[0] });
  if (!row) return;
  chart.set({ picked: null });
  chart.select(row);
  chart.showRow(indexOf(row));
}

/** In one project at a time. */
export const duplicate: Action = (chart, row) => {
  const [batch, another] = targetsOf(chart, row);
  return batch && !another && mayAdd(batch.section) && (() => void duplicateBatch(chart, batch));
};

export const shiftFollowing = onTask(
  ({ section, node }) => void shiftAfter([{ projectId: section.id, taskIds: [node.task.id] }]),
  ({ section, node }) => mayShift(section.id, [node.task.id]),
);

export const enter: Action = (chart, row) => {
  if (chart.state.linkingFrom) return () => finishLinking(chart);
  const section = row?.section ?? chart.scene.sections.at(-1);
  if (!section || !mayAdd(section)) return null;
  return row?.kind === 'task' ? () => addBelow(chart, row) : () => void addAtEnd(chart, section);
};

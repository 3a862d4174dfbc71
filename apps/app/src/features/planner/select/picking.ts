/** Selecting several tasks. */
import { flatten, type TaskNode } from '@team-gantt/core/state/nodes';
import { replica } from '@/data/replica';
import type { Chart } from '../chart';
import type { TaskIds } from '../chart-state';
import { idOf, indexOf, type Row, type Scene } from '../scene/scene';
import type { Section } from '../scene/section';

/** Tasks of one project that a command acts on. */
export interface Batch {
  section: Section;
  nodes: TaskNode[];
}

const batches = new WeakMap<TaskIds, { revision: number; list: Batch[] }>();

function batchesIn(scene: Scene, ids: TaskIds): Batch[] {
  const byProject = new Map<string, Batch>();
  for (const [taskId, projectId] of ids) {
    const row = scene.find({ projectId, taskId });
    if (!row?.node) continue;
    if (!byProject.has(projectId)) byProject.set(projectId, { section: row.section, nodes: [] });
    byProject.get(projectId)?.nodes.push(row.node);
  }
  return [...byProject.values()];
}

/** The picked tasks, or else the row's own. Those that have been deleted or filtered out since do not count. */
export function targetsOf({ scene, state: { picked, revision } }: Chart, row?: Row): Batch[] {
  if (!picked) return row?.node ? [{ section: row.section, nodes: [row.node] }] : [];
  const known = batches.get(picked.ids);
  const list = known?.revision === revision ? known.list : batchesIn(scene, picked.ids);
  batches.set(picked.ids, { revision, list });
  return list;
}

export const countOf = (targets: readonly Batch[]): number => targets.reduce((sum, { nodes }) => sum + nodes.length, 0);

export const isPicked = ({ state }: Chart, { node }: Row): boolean => !!node && !!state.picked?.ids.has(node.task.id);

function pick(chart: Chart, ids: TaskIds, anchor = { id: chart.state.selected, ids }): void {
  const byTaps = chart.state.picked?.byTaps ?? false;
  chart.set({ picked: ids.size > 0 || byTaps ? { ids, anchor, byTaps } : null });
}

/** From here on a tap picks a task. */
export function startPicking(chart: Chart, row?: Row): void {
  const ids = chart.state.picked?.ids ?? new Map(row?.node && [[row.node.task.id, row.section.id]]);
  chart.set({ picked: { ids, anchor: { id: chart.state.selected, ids }, byTaps: true } });
}

export function togglePicked(chart: Chart, row: Row): void {
  if (!row.node) return;
  const { picked } = chart.state;
  const before = picked ? undefined : chart.selectedRow;
  const ids = new Map(picked?.ids);
  // The task that was clicked without a key held is the first of the lot.
  if (before?.node && before.node !== row.node) ids.set(before.node.task.id, before.section.id);
  if (!ids.delete(row.node.task.id)) ids.set(row.node.task.id, row.section.id);
  chart.select(row);
  pick(chart, ids);
}

/** Runs at once unless some of the open sections must be read first. */
function whenLoaded(sections: readonly Section[], run: () => void): void {
  const ids = sections.filter((section) => !section.tree && !section.collapsed).map((section) => section.id);
  if (ids.length === 0) run();
  else void replica.load(ids).then(run);
}

/** A parent that a filter shows only as context is left out, or its hidden subtasks would go along. */
function add(ids: Map<string, string>, section: Section, node: TaskNode): void {
  if (!section.isContext(node)) ids.set(node.task.id, section.id);
}

/** Picks the tasks from the anchor to the row. */
export function pickUpTo(chart: Chart, row: Row): void {
  const anchor = chart.state.picked?.anchor ?? { id: chart.state.selected, ids: new Map() };
  const ends = () => [indexOf(chart.scene.find(anchor.id) ?? row), indexOf(row)];
  chart.select(row);
  whenLoaded(chart.scene.sectionsIn(Math.min(...ends()), Math.max(...ends()) + 1), () => {
    const ids = new Map(anchor.ids);
    for (let index = Math.min(...ends()), last = Math.max(...ends()); index <= last; index++) {
      const each = chart.scene.rowAt(index);
      if (each?.node) add(ids, each.section, each.node);
    }
    pick(chart, ids, { ...anchor, id: anchor.id ?? idOf(row) });
  });
}

/** Every task of the projects that are open, under collapsed parents too. */
export function pickAll(chart: Chart): void {
  whenLoaded(chart.scene.sections, () => {
    const ids = new Map<string, string>();
    for (const section of chart.scene.sections) {
      const rows = section.collapsed ? null : section.rows;
      for (let position = 0; rows && position < rows.count; position++) {
        const node = rows.nodeAt(position) as TaskNode;
        if (!section.isCollapsed(node)) add(ids, section, node);
        else for (const each of flatten([node])) if (rows.has(each)) add(ids, section, each);
      }
    }
    pick(chart, ids);
  });
}

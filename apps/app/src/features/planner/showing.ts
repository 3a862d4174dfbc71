/** Opening and closing rows, and bringing them into view. None of it is an edit to undo. */
import type { TaskNode } from '@team-gantt/core/state/nodes';
import { mutate, reportRefusal } from '@/data/mutate';
import { showPanel } from '@/data/panel';
import { replica } from '@/data/replica';
import type { Chart } from './chart';
import type { RowId } from './scene/listing';
import type { Row } from './scene/scene';
import type { Section } from './scene/section';

function setCollapsed(chart: Chart, section: Section, node: TaskNode | undefined, collapsed: boolean): void {
  const { finding } = chart.scene.listing;
  if (!finding)
    return void mutate('arrange', { id: node?.task.id ?? section.id, fields: { collapsed } }).then(reportRefusal);
  finding.setCollapsed(section, node, collapsed);
  chart.layOut();
}

export function toggleCollapsed(chart: Chart, { section, node }: Row): void {
  if (!node) setCollapsed(chart, section, node, !section.collapsed);
  else if (node.children.length > 0) setCollapsed(chart, section, node, !section.isCollapsed(node));
}

/** The projects that collapsing or expanding them all would change. */
export const projectsToTurn = (chart: Chart, collapsed: boolean): Section[] =>
  chart.scene.sections.filter((section) => !section.person && section.collapsed !== collapsed);

export function setAllCollapsed(chart: Chart, collapsed: boolean): void {
  for (const section of projectsToTurn(chart, collapsed)) setCollapsed(chart, section, undefined, collapsed);
}

/** Expands the project, and every task from `parent` up. */
export function expandTo(chart: Chart, section: Section, parent: TaskNode | null): void {
  if (section.collapsed) setCollapsed(chart, section, undefined, false);
  if (section.person) return;
  const isClosed = (node: TaskNode) =>
    chart.scene.listing.finding ? section.isCollapsed(node) : replica.state.isCollapsed(node.task.id);
  for (let node = parent; node; node = node.parent) if (isClosed(node)) setCollapsed(chart, section, node, false);
}

/** Finds the row, making a filter show it if it is a task that does not match. */
export function admit(chart: Chart, id: RowId): Row | undefined {
  const { finding } = chart.scene.listing;
  if (finding && !chart.scene.find(id)) {
    finding.admit(id);
    chart.layOut();
  }
  return chart.scene.find(id);
}

export function openDetails({ section, node }: Row, tab?: 'comments'): void {
  const projectId = section.id;
  void showPanel(node ? { kind: 'task', projectId, taskId: node.task.id, tab } : { kind: 'project', projectId });
}

/** What the chart can do to a row. Pointer, keys, menus and screen readers all come through here. */
import { plural, t } from '@lingui/core/macro';
import type { Dates } from '@team-gantt/core/model/records';
import type { ArgsOf } from '@team-gantt/core/mutations/run';
import { fieldsAt, projectKeyAt, shifted, type Place } from '@team-gantt/core/rules/placement';
import { lengthOf } from '@team-gantt/core/rules/rollup';
import { isViolated } from '@team-gantt/core/rules/status';
import { flatten, type TaskNode } from '@team-gantt/core/state/nodes';
import type { ProjectTree } from '@team-gantt/core/state/project-tree';
import { mutate, reportRefusal } from '@/data/mutate';
import { showPanel } from '@/data/panel';
import { newId, replica } from '@/data/replica';
import { drawnDates, type Preview } from './scene/preview';
import type { Row, TaskRow } from './scene/scene';
import type { Section } from './scene/section';

type TaskEdits = Omit<ArgsOf<'editTasks'>, 'projectId'>;

const edit = (section: Section, edits: TaskEdits, notice?: string) =>
  void mutate('editTasks', { projectId: section.id, ...edits }, notice).then(reportRefusal);

/** The tasks that a change of dates makes start before their predecessor ends. */
function countTooEarly(node: TaskNode, change: Preview): number {
  const broken = flatten([node])
    .flatMap((each) => each.edges)
    .filter(
      ({ from, to }) =>
        !isViolated(from.summary, to.summary) && isViolated(drawnDates(from, change), drawnDates(to, change)),
    );
  return new Set(broken.map((edge) => edge.to)).size;
}

function describeShift(node: TaskNode, startShift: number, endShift: number): string {
  const days = Math.abs(startShift);
  const length = lengthOf(node.summary) + endShift - startShift;
  let text = plural(length, { one: 'Now takes # day.', other: 'Now takes # days.' });
  if (startShift === endShift && startShift > 0)
    text = plural(days, { one: 'Moved # day later.', other: 'Moved # days later.' });
  if (startShift === endShift && startShift < 0)
    text = plural(days, { one: 'Moved # day earlier.', other: 'Moved # days earlier.' });

  const early = countTooEarly(node, { node, startShift, endShift, reach: [0, 0] });
  if (early === 0) return text;
  const warning = plural(early, { one: '# task now starts too early.', other: '# tasks now start too early.' });
  return `${text} ${warning}`;
}

/** Moves a bar's two ends by whole days. A parent's can only move together, and takes its tasks along. */
export function shiftDates({ section, node }: TaskRow, startShift: number, endShift: number): void {
  const moves = startShift === endShift;
  const fields: Dates = { startDate: node.summary.startDate + startShift, endDate: node.summary.endDate + endShift };
  if (moves ? startShift === 0 : node.children.length > 0 || fields.endDate < fields.startDate) return;
  const update = moves ? shifted(node, startShift) : [{ id: node.task.id, fields }];
  edit(section, { update }, describeShift(node, startShift, endShift));
}

export function placeTask({ section, node }: TaskRow, place: Place): void {
  const { title } = node.task;
  const fields = fieldsAt(section.tree as ProjectTree, place);
  edit(section, { update: [{ id: node.task.id, fields }] }, t`Moved “${title}”.`);
}

/** Puts the project above the one now at `position`. */
export function placeProject({ id, project: { name } }: Section, position: number): void {
  const fields = { sortIndex: projectKeyAt(replica.state, position) };
  void mutate('arrange', { id, fields }, t`Moved “${name}”.`).then(reportRefusal);
}

const linkArgs = (from: TaskRow, to: TaskRow): TaskEdits => ({
  addLinks: [{ id: newId(), fromTaskId: from.node.task.id, toTaskId: to.node.task.id }],
});

export const canLink = (from: TaskRow, to: TaskRow): boolean =>
  from.section === to.section &&
  !replica.check('editTasks', { projectId: from.section.id, ...linkArgs(from, to) }).refusal;

export function link(from: TaskRow, to: TaskRow): void {
  const [predecessor, successor] = [from.node.task.title, to.node.task.title];
  edit(from.section, linkArgs(from, to), t`“${successor}” now depends on “${predecessor}”.`);
}

export function toggleDone({ section, node }: TaskRow): void {
  const progress = node.summary.progress === 100 ? 0 : 100;
  const update = flatten([node]).map(({ task }) => ({ id: task.id, fields: { progress } }));
  edit(section, { update }, progress === 100 ? t`Marked as done.` : t`Marked as not started.`);
}

export function removeTask({ section, node }: TaskRow): void {
  const { id, title } = node.task;
  edit(section, { remove: [id] }, t`Deleted “${title}”.`);
}

export function setCollapsed(id: string, collapsed: boolean): void {
  void mutate('arrange', { id, fields: { collapsed } }).then(reportRefusal);
}

export function toggleCollapsed({ section, node }: Row): void {
  if (!node) setCollapsed(section.id, !section.collapsed);
  else if (node.children.length > 0) setCollapsed(node.task.id, !section.isCollapsed(node));
}

/** Expands the project, and every task from `parent` up. */
export function expandTo(section: Section, parent: TaskNode | null): void {
  if (section.collapsed) setCollapsed(section.id, false);
  for (let node = parent; node; node = node.parent)
    if (replica.state.isCollapsed(node.task.id)) setCollapsed(node.task.id, false);
}

export function openDetails({ section, node }: Row): void {
  const projectId = section.id;
  void showPanel(node ? { kind: 'task', projectId, taskId: node.task.id } : { kind: 'project', projectId });
}

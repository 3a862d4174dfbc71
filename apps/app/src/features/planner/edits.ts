/** What the chart can do to tasks. Pointer, keys, menus and screen readers all come through here. */
import { plural, t } from '@lingui/core/macro';
import type { LinkType } from '@team-gantt/core/model/schemas';
import type { ArgsOf } from '@team-gantt/core/mutations/run';
import type { TaskEdit } from '@team-gantt/core/mutations/tasks';
import { isBroken } from '@team-gantt/core/rules/link-rules';
import { projectKeyAt, shifted } from '@team-gantt/core/rules/placement';
import { lengthOf } from '@team-gantt/core/rules/rollup';
import { flatten, type TaskNode } from '@team-gantt/core/state/nodes';
import { mutate, mutateProjects, reportRefusal } from '@/data/mutate';
import { newId, replica } from '@/data/replica';
import { calendarOf, offerShifts } from '@/data/schedule';
import { drawnDates, type Preview } from './scene/preview';
import { outermost } from './scene/rearrange';
import type { TaskRow } from './scene/scene';
import type { Section } from './scene/section';
import { countOf, type Batch } from './select/picking';

type TaskEdits = Omit<ArgsOf<'editTasks'>, 'projectId'>;

/** One step to undo, however many projects it touches. Resolves to whether it was made. */
async function edit(
  targets: readonly Batch[],
  editsOf: (batch: Batch) => TaskEdits,
  notice: string,
  onMade?: () => void,
): Promise<boolean> {
  const edits = targets.map((batch) => ({ projectId: batch.section.id, ...editsOf(batch) }));
  const refusal = await mutateProjects(edits, notice, onMade);
  reportRefusal(refusal);
  return !refusal;
}

const idsOf = (nodes: readonly TaskNode[]) => nodes.map(({ task }) => task.id);

/** As `edit`, for what can leave the tasks that follow too early. */
async function editSchedule(targets: readonly Batch[], editsOf: (batch: Batch) => TaskEdits, notice: string) {
  const moves = targets.map(({ section, nodes }) => ({ projectId: section.id, taskIds: idsOf(nodes) }));
  await edit(targets, editsOf, notice, () => offerShifts(moves));
}

/** The title of a lone target. */
const titleOf = (targets: readonly Batch[]) => (countOf(targets) === 1 ? targets[0]?.nodes[0]?.task.title : undefined);

/** The tasks whose links a change of dates breaks. */
function countTooEarly({ section, nodes }: Batch, startShift: number, endShift: number): number {
  const calendar = calendarOf(section.project);
  const along = new Set(idsOf(nodes));
  const change: Preview = { node: nodes[0] as TaskNode, along, startShift, endShift, reach: [0, 0] };
  const broken = flatten(outermost(nodes))
    .flatMap((each) => each.edges)
    .filter(
      ({ link, from, to }) =>
        !isBroken(link, from.summary, to.summary, calendar) &&
        isBroken(link, drawnDates(from, change), drawnDates(to, change), calendar),
    );
  return new Set(broken.map((edge) => edge.to)).size;
}

function withWarning(text: string, early: number): string {
  if (early === 0) return text;
  const warning = plural(early, { one: '# task now starts too early.', other: '# tasks now start too early.' });
  return `${text} ${warning}`;
}

/** Moves the tasks by whole days. A parent takes its tasks along. */
export function moveTasks(targets: readonly Batch[], by: number): void {
  if (by === 0) return;
  const days = Math.abs(by);
  const text =
    by > 0
      ? plural(days, { one: 'Moved # day later.', other: 'Moved # days later.' })
      : plural(days, { one: 'Moved # day earlier.', other: 'Moved # days earlier.' });
  const early = targets.reduce((sum, batch) => sum + countTooEarly(batch, by, by), 0);
  const editsOf = ({ nodes }: Batch) => ({ update: outermost(nodes).flatMap((node) => shifted(node, by)) });
  void editSchedule(targets, editsOf, withWarning(text, early));
}

export function resizeTask({ section, node }: TaskRow, startShift: number, endShift: number): void {
  const { id, startDate, endDate } = node.task;
  const fields = { startDate: startDate + startShift, endDate: endDate + endShift };
  const length = lengthOf(fields);
  if (startShift === endShift || length < 1 || node.children.length > 0) return;
  const batch = { section, nodes: [node] };
  const text = plural(length, { one: 'Now takes # day.', other: 'Now takes # days.' });
  const notice = withWarning(text, countTooEarly(batch, startShift, endShift));
  void editSchedule([batch], () => ({ update: [{ id, fields }] }), notice);
}

/** `placesOf` comes from `scene/rearrange`. Resolves to whether the edit was made. */
export function placeTasks(targets: readonly Batch[], placesOf: (batch: Batch) => TaskEdit[]): Promise<boolean> {
  const [title, count] = [titleOf(targets), countOf(targets)];
  const notice = title ? t`Moved “${title}”.` : plural(count, { one: 'Moved # task.', other: 'Moved # tasks.' });
  return edit(targets, (batch) => ({ update: placesOf(batch) }), notice);
}

/** Puts the project right above or below another. */
export function placeProject({ id, project: { name } }: Section, other: Section, side: -1 | 1): void {
  const position = replica.state.projects().indexOf(other.project) + Number(side > 0);
  const fields = { sortIndex: projectKeyAt(replica.state, position) };
  void mutate('arrange', { id, fields }, t`Moved “${name}”.`).then(reportRefusal);
}

/** Two tasks have one link at most, so drawing it again changes its type. */
function linkEdits({ node: from }: TaskRow, { node: to }: TaskRow, type: LinkType): TaskEdits {
  const known = from.edges.find((edge) => edge.to === to);
  if (known) return { updateLinks: [{ id: known.link.id, fields: { type } }] };
  return { addLinks: [{ id: newId(), fromTaskId: from.task.id, toTaskId: to.task.id, type }] };
}

export const canLink = (from: TaskRow, to: TaskRow): boolean =>
  from.section.id === to.section.id &&
  !replica.check('editTasks', { projectId: from.section.id, ...linkEdits(from, to, 'FS') }).refusal;

export function linkTasks(from: TaskRow, to: TaskRow, type: LinkType): void {
  const [predecessor, successor] = [from.node.task.title, to.node.task.title];
  const notice = t`“${successor}” now depends on “${predecessor}”.`;
  void editSchedule([{ section: from.section, nodes: [from.node] }], () => linkEdits(from, to, type), notice);
}

export const areDone = (targets: readonly Batch[]): boolean =>
  targets.every(({ nodes }) => nodes.every((node) => node.summary.progress === 100));

export function toggleDone(targets: readonly Batch[]): void {
  const progress = areDone(targets) ? 0 : 100;
  void edit(
    targets,
    ({ nodes }) => ({ update: idsOf(flatten(outermost(nodes))).map((id) => ({ id, fields: { progress } })) }),
    progress === 100 ? t`Marked as done.` : t`Marked as not started.`,
  );
}

export function assignTasks(targets: readonly Batch[], assigneeId: string | null, name: string): void {
  const count = countOf(targets);
  const notice =
    assigneeId === null
      ? plural(count, { one: 'Unassigned # task.', other: 'Unassigned # tasks.' })
      : plural(count, { one: `Assigned # task to ${name}.`, other: `Assigned # tasks to ${name}.` });
  void edit(targets, ({ nodes }) => ({ update: idsOf(nodes).map((id) => ({ id, fields: { assigneeId } })) }), notice);
}

export function removeTasks(targets: readonly Batch[]): void {
  const [title, count] = [titleOf(targets), countOf(targets)];
  const notice = title ? t`Deleted “${title}”.` : plural(count, { one: 'Deleted # task.', other: 'Deleted # tasks.' });
  void edit(targets, ({ nodes }) => ({ remove: idsOf(nodes) }), notice);
}

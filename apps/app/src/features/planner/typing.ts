/** Typing a list of tasks in place. */
import type { Dates } from '@team-gantt/core/model/records';
import type { Refusal } from '@team-gantt/core/mutations/refusal';
import { isMember } from '@team-gantt/core/rules/access';
import { fieldsAt, lastPlace, type Place } from '@team-gantt/core/rules/placement';
import { mutate } from '@/data/mutate';
import { newId, replica } from '@/data/replica';
import type { Chart } from './chart';
import type { Typing } from './chart-state';
import { personIn } from './find/criteria';
import { idOfPlace, indexOf, type Row } from './scene/scene';
import { shownAtOrAbove } from './scene/rearrange';
import type { Section } from './scene/section';
import { admit, expandTo } from './showing';

/** The chart row of the title being typed. */
export function typingRow({ scene }: Chart, typing: Typing): number | undefined {
  if (typing.kind === 'rename') {
    const row = scene.find(typing.id);
    return row && indexOf(row);
  }
  const section = scene.listing.sectionOf(typing.place);
  return section && section.gap !== null && !section.collapsed ? section.top + 1 + section.gap : undefined;
}

export function showTyping(chart: Chart): void {
  const row = chart.state.typing && typingRow(chart, chart.state.typing);
  if (typeof row === 'number') chart.showRow(row);
}

function startAdding(
  chart: Chart,
  section: Section,
  place: Place,
  dates: Dates = { startDate: chart.focusDay, endDate: chart.focusDay },
): void {
  expandTo(chart, section, place.parent);
  chart.type({ kind: 'add', place: idOfPlace(section, place), dates });
  showTyping(chart);
}

/** Opens a row right below this one: inside it if it is an open parent or a project. */
export function addBelow(chart: Chart, { section, node }: Row, dates?: Dates): void {
  const inside = !node || (node.children.length > 0 && !section.isCollapsed(node));
  if (section.tree)
    startAdding(
      chart,
      section,
      inside ? { parent: node ?? null, after: null } : { parent: node.parent, after: node },
      dates,
    );
}

export async function addAtEnd(chart: Chart, section: Section, dates?: Dates): Promise<void> {
  if (!section.tree) await replica.load([section.id]);
  if (section.tree) startAdding(chart, section, lastPlace(section.tree), dates);
}

/** Moves the row being typed under the task above it, or out from under its parent. */
export function nestTyping(chart: Chart, direction: 'in' | 'out'): void {
  const { typing } = chart.state;
  if (typing?.kind !== 'add') return;
  const section = chart.scene.listing.sectionOf(typing.place);
  const place = chart.scene.place(typing.place);
  if (!section?.rows || section.person || !place) return;
  const { rows } = section;
  const { parent, after } = place;
  const above = shownAtOrAbove(rows, after);
  if (direction === 'in' && above) startAdding(chart, section, lastPlace(rows.tree, above), typing.dates);
  if (direction === 'out' && parent)
    startAdding(chart, section, { parent: parent.parent, after: parent }, typing.dates);
}

/** A task typed among one person's tasks is theirs. */
function assigneeIn({ state }: Chart, { project, person }: Section): string | null {
  const personId = person?.id ?? state.criteria.personId;
  const needsNone = personIn(project)({ assigneeId: null }) === personId;
  return personId && !needsNone && isMember(project, personId) ? personId : null;
}

/** The edit that saves the typed title, and the id of its task. */
function editFor(chart: Chart, typing: Typing, title: string) {
  if (typing.kind === 'rename') {
    const { projectId, taskId = '' } = typing.id;
    return { taskId, args: { projectId, update: [{ id: taskId, fields: { title } }] } };
  }
  const section = chart.scene.listing.sectionOf(typing.place);
  const place = chart.scene.place(typing.place);
  if (!section?.tree || !place) return null;
  const task = {
    id: newId(),
    title,
    assigneeId: assigneeIn(chart, section),
    ...typing.dates,
    ...fieldsAt(section.tree, place),
  };
  return { taskId: task.id, args: { projectId: section.id, add: [task] } };
}

/** Saves the title. With `goOn`, a new task's row is followed by the next. A refusal leaves the typing open. */
export async function commitTyping(chart: Chart, title: string, goOn: boolean): Promise<Refusal | null> {
  const { typing } = chart.state;
  const edit = typing && editFor(chart, typing, title);
  if (!edit) return { code: 'missing' };
  const refusal = await mutate('editTasks', edit.args);
  if (refusal || chart.state.typing !== typing) return refusal;

  const row = admit(chart, { projectId: edit.args.projectId, taskId: edit.taskId });
  chart.select(row);
  if (row && goOn && typing.kind === 'add') addBelow(chart, row, typing.dates);
  else chart.type(null);
  return null;
}

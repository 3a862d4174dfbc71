import { clampDay, type Day } from '@team-gantt/core/model/day';
import { linkFields, problemOf, type Problem, type TaskFields } from '@team-gantt/core/model/schemas';
import { taskPatch } from '@team-gantt/core/mutations/tasks';
import { marksMilestone } from '@team-gantt/core/rules/milestone';
import { formatDay } from '@/i18n/dates';
import { localDigits, plainDigits } from '@/i18n/digits';
import { readTypedDay, type TypedDayProblem } from '@/i18n/typed-day';

/** The task as the plan has it now, or what a new one starts from. */
export interface Saved extends Omit<TaskFields, 'sortIndex'> {
  isNew: boolean;
  /** Its dates and progress come from its subtasks. */
  isParent: boolean;
}

/** What the form's controls hold. Dates and progress are text, since they may be half typed. */
export interface Values extends Pick<TaskFields, 'title' | 'description' | 'parentId' | 'assigneeId'> {
  startDate: string;
  endDate: string;
  progress: string;
  milestone: boolean;
}

/** Only the controls that the user has changed. The others follow the plan. */
export type Edits = Partial<Values>;

export type FormProblem = Problem | TypedDayProblem;

export interface Review {
  values: Values;
  /** Null while the text is not a date. */
  start: Day | null;
  end: Day | null;
  /** What saving would write: the valid fields that differ from the saved task. */
  changed: Partial<TaskFields>;
  problems: Partial<Record<keyof Values, FormProblem>>;
  dirty: boolean;
}

export const dayText = (day: Day): string => formatDay(day, 'numeric');

const asDay = (read: Day | TypedDayProblem) => (typeof read === 'number' ? read : null);

/** An end that the user has left alone keeps the task's length when the start passes it, and always in a new task. */
function followingEnd(saved: Saved, start: Day | null): Day {
  const follows = start !== null && (saved.isNew || start > saved.endDate);
  return follows ? clampDay(start + saved.endDate - saved.startDate) : saved.endDate;
}

function readPercent(text: string): number {
  const digits = plainDigits(text).replace(/[%٪]/, '').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** Null unless it is a lag that can be saved. */
export function readLag(text: string): number | null {
  const digits = plainDigits(text).replace('−', '-').trim();
  const lag = /^([+-]?\d+)?$/.test(digits) ? Number(digits) || 0 : NaN;
  return linkFields.safeParse({ lag }).success ? lag : null;
}

export function review(saved: Saved, allEdits: Edits): Review {
  const { startDate, endDate, progress, milestone: marked, ...wordEdits } = allEdits;
  const edits: Edits = saved.isParent ? wordEdits : { startDate, endDate, progress, ...wordEdits };
  const wasMilestone = !saved.isParent && marksMilestone(saved);
  const milestone = !saved.isParent && (marked ?? wasMilestone);
  const readStart = edits.startDate === undefined ? saved.startDate : readTypedDay(edits.startDate);
  const start = asDay(readStart);
  const typedEnd = edits.endDate === undefined ? followingEnd(saved, start) : readTypedDay(edits.endDate);
  const readEnd = milestone ? readStart : typedEnd;
  const end = asDay(readEnd);
  const values: Values = {
    title: saved.title,
    description: saved.description,
    parentId: saved.parentId,
    assigneeId: saved.assigneeId,
    ...wordEdits,
    startDate: edits.startDate ?? dayText(saved.startDate),
    endDate: edits.endDate ?? dayText(followingEnd(saved, start)),
    progress: edits.progress ?? localDigits(saved.progress),
    milestone,
  };

  const problems: Review['problems'] = {};
  if (typeof readStart === 'string') problems.startDate = readStart;
  if (typeof readEnd === 'string') problems.endDate = readEnd;

  const changed: Partial<TaskFields> = {};
  let dirty = start === null || end === null;
  function offer(fields: Partial<TaskFields>) {
    const differs = Object.entries(fields).some(([name, value]) => value !== saved[name as keyof Values]);
    const result = taskPatch.safeParse(fields);
    for (const { path, message } of result.error?.issues ?? [])
      problems[path[0] as keyof Values] ??= problemOf(message);
    if (differs) Object.assign(changed, result.data);
    dirty ||= differs;
  }
  offer({ title: values.title });
  offer({ description: values.description });
  offer({ parentId: values.parentId });
  offer({ assigneeId: values.assigneeId });
  offer({ progress: readPercent(values.progress) });
  if (start !== null && end !== null) offer({ startDate: start, endDate: end });
  // A flag left on a longer task would make it a milestone again once it lasted a day.
  if (milestone !== wasMilestone || (saved.milestone && changed.startDate !== undefined)) {
    changed.milestone = milestone;
    dirty = true;
  }
  return { values, start, end, changed, problems, dirty };
}

/** A start picked from the calendar takes even a chosen end along, rather than pass it. */
export function pickStart({ start, end }: Review, edits: Edits, day: Day): Edits {
  const passesChosenEnd = edits.endDate !== undefined && end !== null && day > end;
  if (!passesChosenEnd) return { startDate: dayText(day) };
  return { startDate: dayText(day), endDate: dayText(clampDay(day + Math.max(0, end - (start ?? end)))) };
}

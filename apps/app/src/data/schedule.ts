import { plural, t } from '@lingui/core/macro';
import type { Project } from '@team-gantt/core/model/records';
import { criticalPath, type CriticalPath } from '@team-gantt/core/rules/critical-path';
import { isShiftOpenTo, shiftFollowing } from '@team-gantt/core/rules/shift';
import { WorkingCalendar } from '@team-gantt/core/rules/working-days';
import type { ProjectTree } from '@team-gantt/core/state/project-tree';
import { loadedHolidays, useHolidays, type RegionHolidays } from './holidays';
import { mutateProjects, reportRefusal } from './mutate';
import { notify, useNotice } from './notices';
import { replica } from './replica';

type CalendarFields = Pick<Project, 'workDays' | 'holidayRegion'>;

const NO_HOLIDAYS: RegionHolidays = new Map();
const calendars = new WeakMap<RegionHolidays, Map<number | undefined, WorkingCalendar>>();

/** The same object until the project's week or region changes, or the region's holidays arrive. */
export function calendarOf({ workDays, holidayRegion }: CalendarFields): WorkingCalendar {
  const holidays = (holidayRegion !== null && loadedHolidays(holidayRegion)) || NO_HOLIDAYS;
  const byWeek = calendars.get(holidays) ?? new Map<number | undefined, WorkingCalendar>();
  const calendar = byWeek.get(workDays) ?? new WorkingCalendar(workDays, holidays.keys());
  calendars.set(holidays, byWeek.set(workDays, calendar));
  return calendar;
}

/** Also loads the region's holidays, and renders again when they arrive. */
export function useWorkingCalendar(project: CalendarFields = { holidayRegion: null }): WorkingCalendar {
  const region = project.holidayRegion;
  useHolidays(region === null ? [] : [region]);
  return calendarOf(project);
}

const paths = new WeakMap<
  ProjectTree,
  Pick<ProjectTree, 'summary'> & { calendar: WorkingCalendar; path: CriticalPath }
>();

/** The same object until the project's tasks, links or calendar change. Working it out again reads the whole project. */
export function criticalPathOf(tree: ProjectTree, calendar: WorkingCalendar): CriticalPath {
  // Every write gives a tree a new summary.
  const { summary } = tree;
  const known = paths.get(tree);
  if (known?.summary === summary && known.calendar === calendar) return known.path;
  const path = criticalPath(tree, calendar);
  paths.set(tree, { summary, calendar, path });
  return path;
}

function moveOf(projectId: string, taskIds: readonly string[]) {
  const project = replica.state.project(projectId);
  const tree = replica.state.tree(projectId);
  if (!project || !tree) return null;
  return { project, tree, moved: taskIds.flatMap((id) => tree.node(id) ?? []), calendar: calendarOf(project) };
}

/** Whether there is something to shift after these tasks, and the user may edit all of it. */
export function mayShift(projectId: string, taskIds: readonly string[]): boolean {
  const move = moveOf(projectId, taskIds);
  return move !== null && isShiftOpenTo(replica.userId, move);
}

/** Tasks of one project that have moved. A parent stands for its tasks. */
interface Moved {
  projectId: string;
  taskIds: readonly string[];
}

/** Shifts what follows these tasks, from the plan as it is now, in one step. */
export async function shiftAfter(moves: readonly Moved[]): Promise<void> {
  const edits = moves.flatMap(({ projectId, taskIds }) => {
    const move = moveOf(projectId, taskIds);
    const update = move ? shiftFollowing(move.tree, move.moved, move.calendar) : [];
    return update.length > 0 ? { projectId, update } : [];
  });
  const count = edits.reduce((sum, { update }) => sum + update.length, 0);
  if (count === 0) return notify({ text: t`There is nothing left to shift.` });
  reportRefusal(await mutateProjects(edits, plural(count, { one: 'Shifted # task.', other: 'Shifted # tasks.' })));
}

/**
 * Adds "Shift following" to the toast of a move that has just been made, for the projects where `mayShift`.
 * `reason` is for a toast that has not said what the move broke.
 */
export function offerShifts(moves: readonly Moved[], reason?: string): void {
  const notice = useNotice.getState();
  const pressing = moves.filter(({ projectId, taskIds }) => mayShift(projectId, taskIds));
  if (!notice || pressing.length === 0) return;
  const text = reason ? `${notice.text} ${reason}` : notice.text;
  notify({ ...notice, text, offer: { label: t`Shift following`, run: () => void shiftAfter(pressing) } });
}

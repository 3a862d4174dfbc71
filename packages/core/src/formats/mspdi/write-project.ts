/** Writes MS Project XML. Everywhere, elements stand in the order of the schema, on which MS Project insists. */
import type { Project } from '../../model/records';
import type { WorkingCalendar } from '../../rules/working-days';
import type { ProjectTree } from '../../state/project-tree';
import { daysPerWeek } from '../plan/lags';
import { IN_DAYS, MINUTES_PER_DAY } from './codes';
import { dateTime, element, elements, escaped, EVENING, MORNING } from './elements';
import { CALENDAR_UID, calendarXml } from './write-calendar';
import { assignmentXml, snapshotOf, taskXml } from './write-task';

const OPENING =
  '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n<Project xmlns="http://schemas.microsoft.com/project">\n';
/** Project 2010, the first with manually scheduled tasks. */
const SAVE_VERSION = 14;
const LINES_AT_ONCE = 500;

function* list<T>(name: string, items: readonly T[], xmlOf: (item: T, index: number) => string): Generator<string> {
  if (items.length === 0) return;
  yield `<${name}>\n`;
  for (let at = 0; at < items.length; at += LINES_AT_ONCE) {
    yield items
      .slice(at, at + LINES_AT_ONCE)
      .map((item, offset) => `${xmlOf(item, at + offset)}\n`)
      .join('');
  }
  yield `</${name}>\n`;
}

/** The project as it is at the first piece, in pieces. `calendar` has its working week and holidays. */
export function* projectXml(
  { name, members }: Pick<Project, 'name' | 'members'>,
  tree: ProjectTree,
  calendar: WorkingCalendar,
): Generator<string> {
  const span = tree.summary;
  const tasks = snapshotOf(tree);
  const people = members.filter(({ status }) => status === 'accepted');
  const resourceUids = new Map(people.map(({ userId }, index) => [userId, index + 1]));

  yield (
    OPENING +
    elements({
      SaveVersion: SAVE_VERSION,
      Name: escaped(name),
      Title: escaped(name),
      ScheduleFromStart: 1,
      StartDate: span ? dateTime(span.startDate, MORNING) : undefined,
      FinishDate: span ? dateTime(span.endDate, EVENING) : undefined,
      CalendarUID: CALENDAR_UID,
      DefaultStartTime: MORNING,
      DefaultFinishTime: EVENING,
      MinutesPerDay: MINUTES_PER_DAY,
      MinutesPerWeek: MINUTES_PER_DAY * daysPerWeek(calendar.workDays),
      DurationFormat: IN_DAYS,
      Calendars: calendarXml(calendar, span),
    })
  );
  yield* list('Tasks', tasks, (task) => taskXml(task, calendar));
  yield* list('Resources', people, (person, index) => {
    const [Name, EmailAddress] = [escaped(person.name || person.email), escaped(person.email)];
    return element('Resource', elements({ UID: index + 1, ID: index + 1, Name, Type: 1, EmailAddress }));
  });
  const assigned = tasks.filter(({ task }) => task.assigneeId !== null && resourceUids.has(task.assigneeId));
  yield* list('Assignments', assigned, (each) =>
    assignmentXml(each, resourceUids.get(each.task.assigneeId)!, calendar),
  );
  yield '</Project>\n';
}

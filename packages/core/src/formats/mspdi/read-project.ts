import { toIso } from '../../model/day';
import type { Dates } from '../../model/records';
import { between, eachInSteps, type Steps } from '../../model/steps';
import { WorkingCalendar } from '../../rules/working-days';
import { checkPlan, checkRoom } from '../plan/check-plan';
import { wholeLag, type WrittenLag } from '../plan/lags';
import { parentsByDepth } from '../plan/nesting';
import { EXTRAS, type Extra, type Person, type Plan } from '../plan/plan';
import { refuse } from '../plan/refusal';
import { datesFrom, dayReader, idKey, type IdKey } from '../plan/values';
import type { WarningLog } from '../plan/warnings';
import type { TextPiece } from '../text';
import { readXml } from '../xml/read-xml';
import { LAG_UNITS_PER_MINUTE, MINUTES_PER_DAY } from './codes';
import { readWeek } from './read-calendar';
import { isNoTask, noteExtras, readTask, type WrittenLink, type WrittenTask } from './read-task';
import { recordListener, XmlRecord } from './records';

/** A resource's `Type`. The others are materials and costs. */
const WORK_RESOURCE = '1';
/** Adding this to a `LagFormat` marks an estimate. */
const ESTIMATED = 32;
const ELAPSED_FORMATS = [4, 6, 8, 10, 12];
const PERCENT_FORMATS = [19, 20];

interface Time {
  calendar: WorkingCalendar;
  minutesPerDay: number;
}

function writtenLag({ lag, lagFormat }: WrittenLink, { minutesPerDay }: Time): WrittenLag {
  const format = lagFormat % ESTIMATED;
  const minutes = lag / LAG_UNITS_PER_MINUTE;
  if (PERCENT_FORMATS.includes(format)) return { amount: lag, unit: 'percent' };
  if (ELAPSED_FORMATS.includes(format)) return { amount: minutes / (24 * 60), unit: 'calendar' };
  return { amount: minutes / minutesPerDay, unit: 'working' };
}

/** The file's own start and finish. The duration is used only in place of one that is missing. */
function datesOf({ task, start, finish, duration }: WrittenTask, time: Time, warnings: WarningLog): Dates | null {
  const { row, title } = task;
  if (start !== undefined && finish !== undefined) {
    if (finish < start) refuse({ code: 'end_before_start', row, text: `${toIso(start)} – ${toIso(finish)}` });
    return { startDate: start, endDate: finish };
  }
  const known = start ?? finish;
  if (known === undefined) return null;
  const end = start === undefined ? 'end' : 'start';
  const [matched, hours = 0, minutes = 0] = /^PT(?:([\d.]+)H)?(?:([\d.]+)M)?(?:[\d.]+S)?$/.exec(duration) ?? [];
  if (!task.milestone) warnings.add(matched ? 'from_file_calendar' : `only_${end}`, row, title);
  const days = (Number(hours) * 60 + Number(minutes)) / time.minutesPerDay;
  return datesFrom(known, end, days, time.calendar, { row, text: duration });
}

function* readItems(pieces: Iterable<TextPiece>, warnings: WarningLog) {
  const project = new XmlRecord('Project');
  const tasks: WrittenTask[] = [];
  const calendars: XmlRecord[] = [];
  const people = new Map<string, Person>();
  const assignments: [taskUid: string, resourceUid: string][] = [];
  const extras = new Set<Extra>();
  const readDay = dayReader();
  // Read once, since the root may have any number of fields to search.
  let projectCalendar: string | undefined;

  function onItem(item: XmlRecord): void {
    if (item.name === 'Calendar') calendars.push(item);
    else if (item.name === 'Assignment') assignments.push([item.text('TaskUID'), item.text('ResourceUID')]);
    else if (item.name === 'Resource' && ['', WORK_RESOURCE].includes(item.text('Type'))) {
      people.set(item.text('UID'), { name: item.text('Name'), email: item.text('EmailAddress') });
    } else if (item.name === 'Task' && !isNoTask(item)) {
      checkRoom(tasks.length);
      tasks.push(readTask(item, tasks.length + 1, readDay, warnings));
      noteExtras(item, (projectCalendar ??= project.text('CalendarUID')), extras);
    }
  }
  yield* readXml(pieces, recordListener(project, onItem));
  return { project, tasks, calendars, people, assignments, extras };
}

/** Reads MS Project XML, which ProjectLibre, GanttProject, Primavera and others write too. */
export function* readProjectXml(pieces: Iterable<TextPiece>, warnings: WarningLog): Steps<Plan> {
  const items = yield* between(0, 0.9, readItems(pieces, warnings));
  const { project, tasks: written, extras } = items;
  const { workDays, hasExceptions } = readWeek(items.calendars, project.text('CalendarUID'));
  if (hasExceptions) extras.add('days_off');
  const minutesPerDay = Number(project.text('MinutesPerDay'));
  const calendar = new WorkingCalendar(workDays);
  const time = { calendar, minutesPerDay: minutesPerDay > 0 ? minutesPerDay : MINUTES_PER_DAY };

  const tasks = written.map(({ task }) => task);
  const parents = parentsByDepth(written.map(({ level }) => level));
  const byUid = new Map<IdKey, number>();
  const placing = eachInSteps(written, (each, index) => {
    byUid.set(idKey(each.uid), index);
    each.task.parent = parents[index]!;
    each.task.dates = datesOf(each, time, warnings);
  });
  yield* between(0.9, 0.92, placing);

  const linking = eachInSteps(written, ({ task, links }) => {
    for (const link of links) {
      const from = byUid.get(idKey(link.predecessorUid));
      if (from === undefined) {
        warnings.add('unknown_link', task.row, task.title);
        continue;
      }
      const { dates, title } = tasks[from]!;
      const setting = { workDays, predecessorLength: () => (dates ? calendar.lengthOf(dates) : 1), warnings };
      const lag = wholeLag(writtenLag(link, time), { row: task.row, text: title }, setting);
      task.links.push({ from, type: link.type, lag });
    }
  });
  yield* between(0.92, 0.94, linking);

  const assigning = eachInSteps(items.assignments, ([taskUid, resourceUid]) => {
    const person = items.people.get(resourceUid);
    if (person) tasks[byUid.get(idKey(taskUid)) ?? -1]?.people.push(person);
  });
  yield* between(0.94, 0.95, assigning);
  const details = { name: project.text('Title'), workDays, extras: EXTRAS.filter((extra) => extras.has(extra)) };
  return yield* between(0.95, 1, checkPlan(tasks, warnings, details));
}

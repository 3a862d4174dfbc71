import type { Day } from '../../model/day';
import type { LinkType } from '../../model/schemas';
import type { Extra, PlanTask } from '../plan/plan';
import { refuse } from '../plan/refusal';
import { readPercent, readTitle, type ReadDay } from '../plan/values';
import type { WarningLog } from '../plan/warnings';
import { detached } from '../text';
import { LINK_TYPE_CODES, START_NO_EARLIER_THAN } from './codes';
import type { XmlRecord } from './records';

export interface WrittenLink {
  predecessorUid: string;
  type: LinkType;
  lag: number;
  lagFormat: number;
}

/** A task as far as it can be read without the rest of the file. */
export interface WrittenTask {
  task: PlanTask;
  uid: string;
  level: number;
  start: Day | undefined;
  finish: Day | undefined;
  /** Read only in place of a missing date. */
  duration: string;
  links: WrittenLink[];
}

const USUAL_PRIORITY = '500';

/** Notes what the task has that will not be carried. */
export function noteExtras(record: XmlRecord, projectCalendar: string, extras: Set<Extra>): void {
  const constraint = Number(record.text('ConstraintType'));
  // Tasks stay where they are put, so this one is met.
  const holdsStart = constraint === START_NO_EARLIER_THAN && record.text('ConstraintDate') <= record.text('Start');
  if (constraint > 0 && !holdsStart) extras.add('constraints');
  if (record.text('Deadline')) extras.add('deadlines');
  if (Number(record.text('Cost')) > 0 || Number(record.text('FixedCost')) > 0) extras.add('costs');
  if (!['', USUAL_PRIORITY].includes(record.text('Priority'))) extras.add('priorities');
  if (!['', '-1', projectCalendar].includes(record.text('CalendarUID'))) extras.add('task_calendars');
  if (record.text('HyperlinkAddress')) extras.add('web_links');
  for (const { name } of record.children) {
    if (name === 'Baseline') extras.add('baselines');
    if (name === 'ExtendedAttribute' || name === 'OutlineCode') extras.add('custom_fields');
  }
}

function readLink(link: XmlRecord, row: number): WrittenLink {
  const [code, lagText] = [link.text('Type') || '1', link.text('LinkLag')];
  const type = LINK_TYPE_CODES[Number(code)] ?? refuse({ code: 'bad_link', row, text: code });
  const lag = Number(lagText);
  if (!Number.isFinite(lag)) refuse({ code: 'bad_link', row, text: lagText });
  return { predecessorUid: link.text('PredecessorUID'), type, lag, lagFormat: Number(link.text('LagFormat')) };
}

function levelOf(record: XmlRecord, row: number): number {
  const text = record.text('OutlineLevel');
  if (text === '') return record.text('OutlineNumber').split('.').length;
  return Number(text) >= 0 ? Number(text) : refuse({ code: 'bad_level', row, text });
}

/** Whether it is an empty row, or the row that stands for the whole project. */
export const isNoTask = (record: XmlRecord): boolean =>
  record.isSet('IsNull') || (record.text('OutlineLevel') === '0' && !(Number(record.text('ID')) > 0));

/** `place` counts from 1, and stands in for a missing ID, which is the row that MS Project shows. */
export function readTask(record: XmlRecord, place: number, readDay: ReadDay, warnings: WarningLog): WrittenTask {
  const row = Number(record.text('ID')) || place;
  const title = readTitle({ row, text: detached(record.text('Name')) }, warnings);
  if (record.isUnset('Active')) warnings.add('inactive', row, title);
  const start = readDay({ row, text: record.text('Start') || record.text('ManualStart') });
  const finish = readDay({ row, text: record.text('Finish') || record.text('ManualFinish') });
  return {
    task: {
      row,
      title,
      dates: null,
      progress: readPercent({ row, text: record.text('PercentComplete') }),
      milestone: record.isSet('Milestone'),
      notes: detached(record.untrimmed('Notes')),
      parent: null,
      links: [],
      people: [],
    },
    uid: record.text('UID'),
    level: levelOf(record, row),
    start,
    finish,
    duration: start === undefined || finish === undefined ? record.text('Duration') : '',
    links: record.all('PredecessorLink').map((link) => readLink(link, row)),
  };
}

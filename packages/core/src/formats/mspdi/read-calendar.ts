import { DEFAULTS } from '../../model/defaults';
import { weekdayBit } from '../../rules/working-days';
import type { XmlRecord } from './records';

/** The project's calendar, then those that it is based on. */
function lineage(calendars: XmlRecord[], uid: string): XmlRecord[] {
  const byUid = new Map(calendars.map((calendar) => [calendar.text('UID'), calendar]));
  const line = new Set<XmlRecord>();
  let next = byUid.get(uid) ?? calendars[0];
  for (; next && !line.has(next); next = byUid.get(next.text('BaseCalendarUID'))) line.add(next);
  return [...line];
}

/** The working week of the calendar with that UID, and whether any days depart from it. */
export function readWeek(calendars: XmlRecord[], uid: string): { workDays: number; hasExceptions: boolean } {
  let workDays: number = DEFAULTS.workDays;
  let hasExceptions = false;
  for (const calendar of lineage(calendars, uid).reverse()) {
    hasExceptions ||= calendar.all('Exceptions', 'Exception').length + calendar.all('WorkWeeks', 'WorkWeek').length > 0;
    for (const day of calendar.all('WeekDays', 'WeekDay')) {
      // 1 is Sunday. Before 2007, an exception was a day of type 0.
      const type = Number(day.text('DayType'));
      if (!(type >= 1 && type <= 7)) hasExceptions = true;
      else if (day.isSet('DayWorking')) workDays |= weekdayBit(type - 1);
      else if (day.isUnset('DayWorking')) workDays &= ~weekdayBit(type - 1);
    }
  }
  return { workDays: workDays || DEFAULTS.workDays, hasExceptions };
}

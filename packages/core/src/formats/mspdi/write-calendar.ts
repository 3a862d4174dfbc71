import { weekdayOf } from '../../model/day';
import type { Dates } from '../../model/records';
import { weekdayBit, type WorkingCalendar } from '../../rules/working-days';
import { dateTime, element, elements, EVENING, MORNING } from './elements';

export const CALENDAR_UID = 1;

const WORKING_TIMES =
  element('WorkingTime', elements({ FromTime: MORNING, ToTime: '12:00:00' })) +
  element('WorkingTime', elements({ FromTime: '13:00:00', ToTime: EVENING }));

function weekDays({ workDays }: WorkingCalendar): string {
  const days = Array.from({ length: 7 }, (_, weekday) => {
    const works = (workDays & weekdayBit(weekday)) !== 0;
    const WorkingTimes = works ? WORKING_TIMES : undefined;
    return element('WeekDay', elements({ DayType: weekday + 1, DayWorking: Number(works), WorkingTimes }));
  });
  return days.join('');
}

function holidays(calendar: WorkingCalendar, { startDate, endDate }: Dates): string {
  let xml = '';
  for (let day = startDate; day <= endDate; day++) {
    if (!(calendar.workDays & weekdayBit(weekdayOf(day))) || calendar.isWorking(day)) continue;
    const TimePeriod = elements({ FromDate: dateTime(day, '00:00:00'), ToDate: dateTime(day, '23:59:00') });
    xml += element(
      'Exception',
      elements({ EnteredByOccurrences: 0, TimePeriod, Occurrences: 1, Type: 1, DayWorking: 0 }),
    );
  }
  return xml;
}

/** The working week, and the holidays that fall within `span`. */
export const calendarXml = (calendar: WorkingCalendar, span: Dates | null): string =>
  element(
    'Calendar',
    elements({
      UID: CALENDAR_UID,
      Name: 'Standard',
      IsBaseCalendar: 1,
      BaseCalendarUID: -1,
      WeekDays: weekDays(calendar),
      Exceptions: (span && holidays(calendar, span)) || undefined,
    }),
  );

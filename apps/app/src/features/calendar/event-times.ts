import { t } from '@lingui/core/macro';
import { localMidnight, type Day } from '@team-gantt/core/model/day';
import type { CalendarEvent } from '@/data/calendar';
import { formatDay, formatTime } from '@/i18n/dates';

/** When the event takes place, as seen from one of its days. */
export function eventTimes({ allDay, start, end, firstDay, lastDay }: CalendarEvent, day: Day): string {
  const [from, until] = [formatTime(start), formatTime(end)];
  const fillsDay = start <= localMidnight(day).getTime() && end >= localMidnight(day + 1).getTime();
  if (firstDay === lastDay) return allDay || fillsDay ? t`All day` : start === end ? from : t`${from} – ${until}`;

  const [first, last] = [formatDay(firstDay, 'short'), formatDay(lastDay, 'short')];
  if (allDay || fillsDay) return t`All day, ${first} – ${last}`;
  return day === firstDay ? t`From ${from}, until ${last}` : t`Until ${until}, from ${first}`;
}

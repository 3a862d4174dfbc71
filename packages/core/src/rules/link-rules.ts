/** A link ties one date of its predecessor, plus a lag in working days, to one date of its successor. */
import type { Day } from '../model/day';
import { DEFAULTS } from '../model/defaults';
import type { Dates } from '../model/records';
import type { LinkFields, LinkType } from '../model/schemas';
import type { WorkingCalendar } from './working-days';

export const typeOf = (link: LinkFields): LinkType => link.type ?? DEFAULTS.type;

/** Whether the link leaves its predecessor's start, and not its end. */
export const leavesStart = ({ type }: LinkFields): boolean => type === 'SS' || type === 'SF';

/** Whether the link reaches its successor's end, and not its start. */
export const reachesEnd = ({ type }: LinkFields): boolean => type === 'FF' || type === 'SF';

/** The successor's date that the link holds back. */
export const heldDate = (link: LinkFields, successor: Dates): Day =>
  reachesEnd(link) ? successor.endDate : successor.startDate;

/** The first day that `heldDate` may be. */
export const limitOf = (link: LinkFields, predecessor: Dates, calendar: WorkingCalendar): Day =>
  calendar.add(leavesStart(link) ? predecessor.startDate : predecessor.endDate, link.lag ?? DEFAULTS.lag);

/** Whether the arrow is red. A handover on the same day is allowed. */
export const isBroken = (link: LinkFields, predecessor: Dates, successor: Dates, calendar: WorkingCalendar): boolean =>
  heldDate(link, successor) < limitOf(link, predecessor, calendar);

/** The working days that the predecessor can slip before it presses on the successor. Never below 0. */
export function linkSlack(link: LinkFields, predecessor: Dates, successor: Dates, calendar: WorkingCalendar): number {
  const limit = limitOf(link, predecessor, calendar);
  const last = reachesEnd(link) ? successor.endDate : successor.startDate - 1;
  return calendar.count(link.type === 'SS' ? limit : limit + 1, last);
}

/**
 * Where a successor of `length` working days goes to follow a link's limit without slack. After a finish it starts on
 * the next working day. A milestone has the length 0, and takes no day of its own: it stands on the finish itself.
 */
export function earliestDates(type: LinkType, limit: Day, length: number, calendar: WorkingCalendar): Dates {
  if (length === 0) return calendar.span(limit, 1);
  if (reachesEnd({ type })) return calendar.span(calendar.add(calendar.onOrAfter(limit), 1 - length), length);
  return calendar.span(type === 'FS' ? limit + 1 : limit, length);
}

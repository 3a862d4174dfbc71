import { dayOf, weekdayOf } from '@team-gantt/core/model/day';
import { weekdayBit } from '@team-gantt/core/rules/working-days';
import { formatDay } from '@/i18n/dates';

const A_MONDAY = dayOf(2024, 1, 1);

/** The names of a working week's days. */
export const formatWeek = (workDays: number): string =>
  Array.from({ length: 7 }, (_, offset) => A_MONDAY + offset)
    .filter((day) => workDays & weekdayBit(weekdayOf(day)))
    .map((day) => formatDay(day, 'weekday'))
    .join(', ');

import { localDay } from '@team-gantt/core/model/day';
import { formatDay } from '@/i18n/dates';

/** The viewer's day at an ISO date-time. */
export const formatDate = (time: string): string => formatDay(localDay(new Date(time)), 'medium');

import type { Weekday } from '@team-gantt/core/model/day';
import { deviceWeekStart } from '@/platform/locale';
import { usePrefs } from './prefs';

/** What the device's region says. */
export const REGION_WEEK_START = deviceWeekStart();

/** The user's own choice, or else the region's. */
export const useWeekStart = (): Weekday => usePrefs((prefs) => prefs.weekStart) ?? REGION_WEEK_START;

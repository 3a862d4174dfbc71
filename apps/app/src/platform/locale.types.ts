import type { Weekday } from '@team-gantt/core/model/day';

export interface DeviceLocale {
  /** An ISO country, or null when the device names none. */
  deviceRegion: () => string | null;
  /** From the region or the system's own setting, never from the language. */
  deviceWeekStart: () => Weekday;
}

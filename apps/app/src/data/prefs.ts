import type { Weekday } from '@team-gantt/core/model/day';
import { persisted, setterOf } from './persisted';

export interface Prefs {
  tourSeenVersion: number;
  /** Null follows the device's region. */
  weekStart: Weekday | null;
  /** Null is the layout's own width. */
  nameColumnWidth: number | null;
  /** Null follows the system. */
  theme: 'light' | 'dark' | null;
  /** A key of `LANGUAGES`. Null follows the device. */
  language: string | null;
}

const prefs = persisted<Prefs>('prefs', {
  tourSeenVersion: 0,
  weekStart: null,
  nameColumnWidth: null,
  theme: null,
  language: null,
});

export const usePrefs = prefs.use;
export const prefsLoaded = prefs.loaded;

export const setPrefs = setterOf(prefs);

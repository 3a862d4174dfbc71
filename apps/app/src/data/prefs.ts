import { t } from '@lingui/core/macro';
import type { Weekday } from '@team-gantt/core/model/day';
import { notify } from './notices';
import { persisted } from './persisted';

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

export async function setPrefs(values: Partial<Prefs>): Promise<void> {
  if (await prefs.set(values)) notify({ text: t`This setting could not be saved on this device.`, tone: 'error' });
}

/** Reads what the Planner will show first while the app is still starting, so that it is drawn once, and whole. */
import { calendarStatusLoaded, useCalendars } from '@/data/calendar';
import { defaultHolidayRegion, loadRegion } from '@/data/holidays';
import { prefsLoaded } from '@/data/prefs';
import { followSession, replica } from '@/data/replica';
import { today } from '@/data/today';
import { formatDay } from '@/i18n/dates';
import { dueLabel } from '@/i18n/due';
import { preloadSoon } from '@/ui/deferred';
import { Scene } from './scene/scene';
import { lastPosition, lastPositionLoaded } from './viewport/last-position';

/** About what a large screen shows. */
const FIRST_ROWS = 40;
const FIRST_DAYS = 45;
/** A project that takes longer to read shows its rows as placeholders meanwhile. */
const PATIENCE_MS = 100;

const DAY_STYLES = ['weekdayInitial', 'month', 'monthYear', 'short', 'medium', 'full'] as const;

/** Nothing waits for them, and a failure is left to the timeline. */
const fetchHolidays = (region: string | null) => void (region && loadRegion(region).catch(() => undefined));

async function readFirstRows(): Promise<void> {
  // Most projects have the device's region, which is known before they are.
  fetchHolidays(defaultHolidayRegion());
  await Promise.all([followSession(), lastPositionLoaded]);
  const top = Math.floor(lastPosition().row ?? 0);
  const sections = new Scene(replica.state).sectionsIn(top, top + FIRST_ROWS);
  for (const { project } of sections) fetchHolidays(project.holidayRegion);
  const unread = sections.filter((section) => !section.tree);
  if (unread.length === 0) return;
  const patience = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  await Promise.race([replica.load(unread.map(({ id }) => id)), patience]);
}

/** Resolves once nothing would jump after the Planner's first paint. */
export const headStart = Promise.all([prefsLoaded, calendarStatusLoaded, readFirstRows()]);

preloadSoon(async () => {
  await headStart;
  // Each of Intl's formats takes long to set up.
  for (const style of DAY_STYLES) formatDay(today(), style);
  dueLabel(1);
  const firstDay = Math.floor(lastPosition().day ?? today());
  await useCalendars.getState().pages?.events({ firstDay, lastDay: firstDay + FIRST_DAYS }, () => true);
});

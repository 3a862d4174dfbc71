/** Reads what the Planner will show first while the app is still starting, so that it is drawn once, and whole. */
import { calendarStatusLoaded, useCalendars } from '@/data/calendar';
import { prefsLoaded } from '@/data/prefs';
import { followSession, replica } from '@/data/replica';
import { today } from '@/data/today';
import { preloadSoon } from '@/ui/deferred';
import { Scene } from './scene/scene';
import { lastPosition, lastPositionLoaded } from './viewport/last-position';

/** About what a large screen shows. */
const FIRST_ROWS = 40;
const FIRST_DAYS = 45;
/** A project that takes longer to read shows its rows as placeholders meanwhile. */
const PATIENCE_MS = 100;

async function readFirstRows(): Promise<void> {
  await Promise.all([followSession(), lastPositionLoaded]);
  const top = Math.floor(lastPosition().row ?? 0);
  const unread = new Scene(replica.state).sectionsIn(top, top + FIRST_ROWS).filter((section) => !section.tree);
  if (unread.length === 0) return;
  const patience = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  await Promise.race([replica.load(unread.map(({ id }) => id)), patience]);
}

/** Resolves once nothing would jump after the Planner's first paint. */
export const headStart = Promise.all([prefsLoaded, calendarStatusLoaded, readFirstRows()]);

preloadSoon(async () => {
  await headStart;
  const firstDay = Math.floor(lastPosition().day ?? today());
  await useCalendars.getState().pages?.events({ firstDay, lastDay: firstDay + FIRST_DAYS }, () => true);
});

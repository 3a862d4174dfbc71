import { localDay } from '@team-gantt/core/model/day';
import type { Reminder } from '../notifications.types';
import { openStore } from '../storage';

/** One long timer would not count the time that the computer sleeps. */
const LOOK_MS = 30_000;
/** The time of the last reminder shown. The 1 is the format version. */
const KEY = 'shown/1';

const store = openStore('reminders');

/** Every tab reaches the reminder's time. The one whose write goes through shows it. */
async function claim({ at }: Reminder): Promise<boolean> {
  const value = (await store.read([KEY])).get(KEY);
  return value !== String(at) && store.write(new Map([[KEY, String(at)]]), { key: KEY, value });
}

let timer: ReturnType<typeof setTimeout> | undefined;
let awaited = new Set<number>();

/** Takes them soonest first. One whose time came during sleep is shown on waking, if that is on the same day. */
export async function remindWhileOpen(
  reminders: readonly Reminder[],
  show: (reminder: Reminder) => Promise<void>,
): Promise<void> {
  clearTimeout(timer);
  const now = Date.now();
  const due = reminders.find(
    ({ at }) => at <= now && awaited.has(at) && localDay(new Date(at)) === localDay(new Date(now)),
  );
  const coming = reminders.filter(({ at }) => at > now);
  awaited = new Set(coming.map(({ at }) => at));
  if (coming[0]) {
    const look = () => void remindWhileOpen(coming, show).catch(console.warn);
    timer = setTimeout(look, Math.min(LOOK_MS, coming[0].at - now));
  }
  if (due && (await claim(due))) await show(due);
}

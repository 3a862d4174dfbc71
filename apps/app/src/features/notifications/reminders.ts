import { plural, t } from '@lingui/core/macro';
import { localMidnight, toIso } from '@team-gantt/core/model/day';
import { dayDestination, type DueDay, type DueDigest } from '@team-gantt/core/rules/due';
import { watchDue } from '@/data/due';
import { dueTodayLabel } from '@/i18n/due';
import { notifications } from '@/platform/notifications';
import type { Reminder } from '@/platform/notifications.types';
import { useAccess, useChoices } from './choices';

function listing({ count, tasks }: DueDay): string {
  const titles = tasks.map(({ title }) => title);
  const more = count - tasks.length;
  return (more > 0 ? [...titles, plural(more, { one: 'and # more', other: 'and # more' })] : titles).join('\n');
}

/** One for each day with tasks due, soonest first. */
const remindersOf = ({ days }: DueDigest, hour: number): Reminder[] =>
  [...days]
    .sort(([a], [b]) => a - b)
    .map(([day, due]) => ({
      id: `due-${toIso(day)}`,
      kind: 'reminder',
      at: localMidnight(day).setHours(hour),
      title: due.count === 1 ? t`Due today` : dueTodayLabel(due.count),
      body: listing(due),
      destination: dayDestination(due),
    }));

/** Keeps the device's reminders in step with the plans and the user's choices. Returns how to stop. */
export function keepReminders(): () => void {
  let hour: number | null | undefined;
  let stopWatching: (() => void) | undefined;
  function follow() {
    const [access, { reminder, reminderHour }] = [useAccess.getState(), useChoices.getState()];
    const wanted = access === 'granted' && reminder ? reminderHour : null;
    if (!access || wanted === hour) return;
    hour = wanted;
    stopWatching?.();
    if (wanted === null) notifications.setReminders([]).catch(console.warn);
    else stopWatching = watchDue((digest) => notifications.setReminders(remindersOf(digest, wanted)));
  }
  follow();
  const stops = [useAccess.subscribe(follow), useChoices.subscribe(follow), () => stopWatching?.()];
  return () => stops.forEach((stop) => stop());
}

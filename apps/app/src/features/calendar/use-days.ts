import type { Day, DayRange } from '@team-gantt/core/model/day';
import { useEffect, useMemo, useState } from 'react';
import { useLoadingEvents, type CalendarEvent } from '@/data/calendar';
import { useHolidays, useShownRegions } from '@/data/holidays';
import { replica } from '@/data/replica';
import { dueTasksByDay, type DueTask } from './due-tasks';

interface DayContents {
  holidays: string[];
  events: CalendarEvent[];
  due: readonly DueTask[];
}

function useDueTasks({ firstDay, lastDay }: DayRange) {
  const [loading, setLoading] = useState(true);
  const [revision, setRevision] = useState(0);
  useEffect(() => {
    void replica.loadAll().then(() => setLoading(false));
    return replica.subscribe(
      ({ type }) => (type === 'written' || type === 'loaded') && setRevision((count) => count + 1),
    );
  }, []);
  // oxlint-disable-next-line react/exhaustive-deps -- The replica's state changes in place.
  const byDay = useMemo(() => dueTasksByDay(replica.state, { firstDay, lastDay }), [firstDay, lastDay, revision]);
  return { byDay, loading };
}

/** What falls on each day of the range, and whether more may be on its way. */
export function useDays(range: DayRange): { on: (day: Day) => DayContents; loading: boolean } {
  const { events, loading } = useLoadingEvents(range);
  const due = useDueTasks(range);
  const regions = [...useHolidays(useShownRegions()).values()];
  return {
    on: (day) => ({
      holidays: [...new Set(regions.flatMap((holidays) => holidays.get(day) ?? []))],
      events: events.filter(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay),
      due: due.byDay.get(day) ?? [],
    }),
    loading: loading || due.loading,
  };
}

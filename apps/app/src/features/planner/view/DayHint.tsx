import { plural, t } from '@lingui/core/macro';
import type { DayRange } from '@team-gantt/core/model/day';
import { touches } from '@team-gantt/core/model/events';
import type { Dates } from '@team-gantt/core/model/records';
import { memo, useEffect, useMemo } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useEvents, type CalendarEvent } from '@/data/calendar';
import { loadedHolidays, type RegionHolidays } from '@/data/holidays';
import { replica } from '@/data/replica';
import { personIn } from '../find/criteria';
import { snapped } from '../scene/preview';
import { indexOf, type Row } from '../scene/scene';
import { range, type Canvas } from './canvas';
import { Tip } from './Tip';

const MOST_NAMED = 2;

interface DayHintProps {
  canvas: Canvas;
  row: Row;
  dates: Dates;
  line: number;
}

function clashText(events: readonly CalendarEvent[], holidays: RegionHolidays | undefined, span: DayRange): string {
  const all = new Set([
    ...events.filter((event) => event.allDay && touches(event, span)).map(({ title }) => title || t`No title`),
    ...range(span.firstDay, span.lastDay + 1).flatMap((day) => holidays?.get(day) ?? []),
  ]);
  const names = [...all].slice(0, MOST_NAMED).join(', ');
  const more = all.size - MOST_NAMED;
  if (more > 0) return plural(more, { one: `Falls on ${names} and # more`, other: `Falls on ${names} and # more` });
  return names && t`Falls on ${names}`;
}

interface ClashesProps extends Dates, Pick<DayHintProps, 'canvas' | 'line'> {
  row: number;
  region: string;
}

const Clashes = memo(function Clashes({ canvas, row, region, startDate, endDate, line }: ClashesProps) {
  // The drawn days alone are read: their events are in memory, however long the task is.
  const { days } = canvas.chart.viewport.store.getState();
  const [firstDay, lastDay] = [Math.max(days.firstDay, startDate), Math.min(days.lastDay, endDate)];
  const events = useEvents(days);
  const holidays = loadedHolidays(region);
  const text = useMemo(() => clashText(events, holidays, { firstDay, lastDay }), [events, holidays, firstDay, lastDay]);

  useEffect(() => {
    // iOS has no live regions.
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <View aria-live="polite" style={canvas.look.styles.free}>
      {text !== '' && <Tip {...{ canvas, row, line, text }} day={startDate} tone={canvas.look.styles.hint} />}
    </View>
  );
});

/** Names the all-day events and holidays that the user's own task is being moved onto. It is only drawn, never stored. */
export function DayHint({ row, dates, ...rest }: DayHintProps) {
  const { project } = row.section;
  if (!row.node || personIn(project)(row.node.task) !== replica.userId) return null;
  return <Clashes {...rest} {...snapped(dates)} row={indexOf(row)} region={project.holidayRegion ?? ''} />;
}

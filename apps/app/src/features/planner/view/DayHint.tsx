import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { touches } from '@team-gantt/core/model/events';
import type { Dates } from '@team-gantt/core/model/records';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useEvents } from '@/data/calendar';
import { loadedHolidays } from '@/data/holidays';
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

function Clashes({ canvas, row, dates, line }: DayHintProps) {
  const { t } = useLingui();
  // The drawn days alone are read: their events are in memory, however long the task is.
  const { days } = canvas.chart.viewport.store.getState();
  const { startDate, endDate } = snapped(dates);
  const span = { firstDay: Math.max(days.firstDay, startDate), lastDay: Math.min(days.lastDay, endDate) };
  const events = useEvents(days).filter((event) => event.allDay && touches(event, span));
  const holidays = loadedHolidays(row.section.project.holidayRegion ?? '');
  const all = new Set([
    ...events.map(({ title }) => title || t`No title`),
    ...range(span.firstDay, span.lastDay + 1).flatMap((day) => holidays?.get(day) ?? []),
  ]);
  const names = [...all].slice(0, MOST_NAMED).join(', ');
  const more = all.size - MOST_NAMED;
  let text = names && t`Falls on ${names}`;
  if (more > 0) text = plural(more, { one: `Falls on ${names} and # more`, other: `Falls on ${names} and # more` });

  useEffect(() => {
    // iOS has no live regions.
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <View aria-live="polite" style={canvas.look.styles.free}>
      {text !== '' && (
        <Tip {...{ canvas, line, text }} row={indexOf(row)} day={dates.startDate} tone={canvas.look.styles.hint} />
      )}
    </View>
  );
}

/** Names the all-day events and holidays that the user's own task is being moved onto. It is only drawn, never stored. */
export function DayHint(props: DayHintProps) {
  const { section, node } = props.row;
  return node && personIn(section.project)(node.task) === replica.userId && <Clashes {...props} />;
}

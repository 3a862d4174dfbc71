import { partsOf, type Day, type DayRange, type Weekday } from '@team-gantt/core/model/day';
import { memo } from 'react';
import { formatDay } from '@/i18n/dates';
import { localDigits } from '@/i18n/digits';
import { useChart } from '../../chart';
import type { DrawnDays } from '../../viewport/drawn';
import { zoomOf } from '../../viewport/metrics';
import { range, xOfDay, type Canvas } from '../canvas';
import { Box, Label } from '../primitives/Primitives';
import { monthsIn, weeksIn } from './periods';

type Holidays = ReadonlyMap<Day, string>;

interface CellProps extends DayRange {
  canvas: Canvas;
}

/** Asks for one of the first seven days, whose texts are kept. */
const initialOf = (day: Day) => formatDay(day % 7, 'weekdayInitial');

const Week = memo(function Week({
  canvas,
  firstDay,
  lastDay,
  holidays,
  marked,
}: CellProps & { holidays: Holidays; marked: Day | null }) {
  const { chart, frame, look, today } = canvas;
  const { styles } = look;
  return range(firstDay, lastDay + 1).map((day, i) => {
    const number = partsOf(day).day;
    const holiday = holidays.get(day);
    const date = formatDay(day, 'full');
    const circle = day === today ? styles.today : day === marked && styles.marked;
    return (
      <Box
        key={i}
        label={holiday ? `${date}, ${holiday}` : date}
        onActivate={() => chart.goToDay(day)}
        style={styles.dateCell}
        x={xOfDay(frame, day)}
        width={frame.dayWidth}
        text={circle ? undefined : localDigits(number)}
        font={styles.dayNumber}
        ink={holiday !== undefined && styles.festive}
      >
        <Label fits style={styles.weekday} tone={number === 1 && styles.current}>
          {number === 1 ? formatDay(day, 'month') : initialOf(day)}
        </Label>
        {circle && (
          <Label fits style={styles.circledDay} tone={circle}>
            {localDigits(number)}
          </Label>
        )}
      </Box>
    );
  });
});

/** A week or a month as one cell. */
const Period = memo(function Period({ canvas, firstDay, lastDay, unit }: CellProps & { unit: 'weeks' | 'months' }) {
  const { chart, frame, look, today } = canvas;
  const { styles } = look;
  const x = xOfDay(frame, firstDay);
  const { year, day } = partsOf(firstDay);
  const isWeek = unit === 'weeks';
  return (
    <Box
      label={formatDay(firstDay, isWeek ? 'full' : 'monthYear')}
      onActivate={() => chart.goToDay(firstDay)}
      style={styles.periodCell}
      x={x}
      width={xOfDay(frame, lastDay + 1) - x}
    >
      <Label style={styles.overline}>{isWeek ? formatDay(firstDay, 'month') : localDigits(year)}</Label>
      <Label style={styles.period} tone={today >= firstDay && today <= lastDay && styles.current}>
        {isWeek ? localDigits(`${day}–${partsOf(lastDay).day}`) : formatDay(firstDay, 'month')}
      </Label>
    </Box>
  );
});

export function DateStrip({
  canvas,
  days,
  weekStart,
  holidays,
}: {
  canvas: Canvas;
  days: DrawnDays;
  weekStart: Weekday;
  holidays: Holidays;
}) {
  const markedDay = useChart(canvas.chart, (state) => state.markedDay);
  const zoom = zoomOf(canvas.frame.dayWidth);
  return (zoom === 'months' ? monthsIn(days) : weeksIn(days, weekStart)).map(({ slot, ...period }) => {
    if (zoom !== 'days') return <Period key={slot} canvas={canvas} unit={zoom} {...period} />;
    const marked = markedDay !== null && markedDay >= period.firstDay && markedDay <= period.lastDay ? markedDay : null;
    return <Week key={slot} {...{ canvas, holidays, marked }} {...period} />;
  });
}

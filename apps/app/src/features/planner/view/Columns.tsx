import type { Day, DayRange, Weekday } from '@team-gantt/core/model/day';
import { memo } from 'react';
import { useHolidays, useShownRegions } from '@/data/holidays';
import { useWeekStart } from '@/data/week-start';
import { useChart, useViewport } from '../chart';
import { TILE_ROWS, zoomOf } from '../viewport/metrics';
import { tilePool } from '../viewport/viewport';
import { range, xOfDay, yOfRow, type Canvas } from './canvas';
import { monthsIn, weeksIn } from './header/periods';
import { Box } from './primitives/Primitives';

const SATURDAY = 6;
/** Holiday shading is laid out for this many rows at a time. */
const PAGE_ROWS = 128;

/** Weekends, and lines between weeks or months where days are too narrow to tell apart. */
export const DayColumns = memo(function DayColumns({
  canvas: { frame, look },
  days,
  weekStart,
}: {
  canvas: Canvas;
  days: DayRange;
  weekStart: Weekday;
}) {
  const { styles } = look;
  const zoom = zoomOf(frame.dayWidth);
  const weekends = zoom === 'months' ? [] : weeksIn(days, SATURDAY);
  const periods = zoom === 'days' ? [] : zoom === 'weeks' ? weeksIn(days, weekStart) : monthsIn(days);
  return (
    <>
      {weekends.map(({ firstDay, slot }) => (
        <Box
          key={slot}
          style={styles.column}
          tone={styles.weekend}
          x={xOfDay(frame, firstDay)}
          width={Math.round(2 * frame.dayWidth)}
        />
      ))}
      {periods.map(({ firstDay, slot }) => (
        <Box key={slot} style={styles.column} tone={styles.gridLine} x={xOfDay(frame, firstDay)} width={1} />
      ))}
    </>
  );
});

interface HolidayColumnsProps {
  canvas: Canvas;
  days: DayRange;
  holidays: ReadonlyMap<Day, string>;
  y: number;
  height: number;
}

export const HolidayColumns = memo(function HolidayColumns({
  canvas: { frame, look },
  days,
  holidays,
  y,
  height,
}: HolidayColumnsProps) {
  return range(days.firstDay, days.lastDay + 1)
    .filter((day) => holidays.has(day))
    .map((day) => {
      const x = xOfDay(frame, day);
      return (
        <Box
          key={day}
          testID="holiday"
          style={look.styles.free}
          tone={look.styles.holiday}
          x={x}
          y={y}
          width={xOfDay(frame, day + 1) - x}
          height={height}
        />
      );
    });
});

/** What lies behind the rows. Each project is shaded for its own region's holidays. */
export function Columns({ canvas }: { canvas: Canvas }) {
  const { chart, frame, look, today } = canvas;
  const days = useViewport(chart, (state) => state.days);
  const top = useViewport(chart, (state) => Math.floor((state.firstTile * TILE_ROWS) / PAGE_ROWS) * PAGE_ROWS);
  useChart(chart, (state) => state.revision);
  const weekStart = useWeekStart();
  const byRegion = useHolidays(useShownRegions());

  const bottom = top + PAGE_ROWS + tilePool(frame) * TILE_ROWS;
  const bands: { region: string | null; top: number; bottom: number }[] = [];
  for (const section of chart.scene.sectionsIn(top, bottom)) {
    const region = section.project.holidayRegion;
    const last = bands.at(-1);
    if (last?.region === region) continue;
    if (last) last.bottom = section.top;
    bands.push({ region, top: Math.max(top, section.top), bottom });
  }

  return (
    <>
      <DayColumns {...{ canvas, days, weekStart }} />
      {bands.map((band, i) => {
        const holidays = byRegion.get(band.region ?? '');
        const height = (band.bottom - band.top) * frame.metrics.rowHeight;
        return (
          holidays && <HolidayColumns key={i} {...{ canvas, days, holidays, height }} y={yOfRow(frame, band.top)} />
        );
      })}
      {today >= days.firstDay && today <= days.lastDay && (
        <Box
          testID="today-line"
          style={look.styles.column}
          tone={look.styles.todayLine}
          x={xOfDay(frame, today + 0.5) - 1}
          width={frame.metrics.nameWidth > 0 ? 2 : 1.5}
        />
      )}
    </>
  );
}

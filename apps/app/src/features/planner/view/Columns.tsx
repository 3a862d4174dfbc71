import type { Day, DayRange, Weekday } from '@team-gantt/core/model/day';
import { DEFAULTS } from '@team-gantt/core/model/defaults';
import type { Project } from '@team-gantt/core/model/records';
import { weekdayBit } from '@team-gantt/core/rules/working-days';
import { memo } from 'react';
import type { RegionHolidays } from '@/data/holidays';
import { useWeekStart } from '@/data/week-start';
import { useChart, useViewport } from '../chart';
import type { Scene } from '../scene/scene';
import type { DrawnDays } from '../viewport/drawn';
import { TILE_ROWS, zoomOf } from '../viewport/metrics';
import { tilePool } from '../viewport/viewport';
import { range, xOfDay, yOfRow, type Canvas } from './canvas';
import { monthsIn, weeksIn } from './header/periods';
import { Box } from './primitives/Primitives';

/** Shading is laid out for this many rows at a time. */
const PAGE_ROWS = 128;

/** The week's stretches of days off, such as Saturday and one more. */
function breaksIn(workDays: number): { weekday: Weekday; length: number }[] {
  const isOff = (weekday: number) => (workDays & weekdayBit(weekday % 7)) === 0;
  return range(0, 7)
    .filter((weekday) => isOff(weekday) && !isOff(weekday + 6))
    .map((weekday) => ({ weekday, length: range(1, 7).find((later) => !isOff(weekday + later)) ?? 7 }));
}

interface DaysOffProps {
  canvas: Canvas;
  days: DrawnDays;
  workDays: number;
  /** Without these it runs from top to bottom. */
  y?: number;
  height?: number;
}

export const DaysOff = memo(function DaysOff({ canvas: { frame, look }, days, workDays, y, height }: DaysOffProps) {
  if (zoomOf(frame.dayWidth) === 'months') return null;
  return breaksIn(workDays).flatMap(({ weekday, length }) =>
    weeksIn(days, weekday).map(({ firstDay, slot }) => (
      <Box
        key={slot * 7 + weekday}
        style={y === undefined ? look.styles.column : look.styles.free}
        tone={look.styles.weekend}
        x={xOfDay(frame, firstDay)}
        y={y}
        width={Math.round(length * frame.dayWidth)}
        height={height}
      />
    )),
  );
});

/** Lines between weeks or months, where days are too narrow to tell apart. */
export const PeriodLines = memo(function PeriodLines({
  canvas: { frame, look },
  days,
  weekStart,
}: {
  canvas: Canvas;
  days: DrawnDays;
  weekStart: Weekday;
}) {
  const { styles } = look;
  const zoom = zoomOf(frame.dayWidth);
  const periods = zoom === 'days' ? [] : zoom === 'weeks' ? weeksIn(days, weekStart) : monthsIn(days);
  return periods.map(({ firstDay, slot }) => (
    <Box key={slot} style={styles.column} tone={styles.gridLine} x={xOfDay(frame, firstDay)} width={1} />
  ));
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

/** Splits the rows from `top` up to `bottom` wherever one project's value differs from the next one's. */
function bandsOf<T>(scene: Scene, top: number, bottom: number, valueOf: (project: Project) => T) {
  const bands: { value: T; top: number; bottom: number }[] = [];
  for (const section of scene.sectionsIn(top, bottom)) {
    const value = valueOf(section.project);
    const last = bands.at(-1);
    if (last?.value === value) continue;
    if (last) last.bottom = section.top;
    bands.push({ value, top: Math.max(top, section.top), bottom });
  }
  return bands;
}

/** What lies behind the rows. Each project is shaded for its own working week and its own region's holidays. */
export function Columns({ canvas, byRegion }: { canvas: Canvas; byRegion: ReadonlyMap<string, RegionHolidays> }) {
  const { chart, frame, look, today } = canvas;
  const days = useViewport(chart, (state) => state.days);
  const top = useViewport(chart, (state) => Math.floor((state.firstTile * TILE_ROWS) / PAGE_ROWS) * PAGE_ROWS);
  useChart(chart, (state) => state.revision);
  const weekStart = useWeekStart();

  const bottom = top + PAGE_ROWS + tilePool(frame) * TILE_ROWS;
  const weeks = bandsOf(chart.scene, top, bottom, (project) => project.workDays ?? DEFAULTS.workDays);
  const regions = bandsOf(chart.scene, top, bottom, (project) => project.holidayRegion);
  const boxOf = (band: { top: number; bottom: number }) => ({
    y: yOfRow(frame, band.top),
    height: (band.bottom - band.top) * frame.metrics.rowHeight,
  });

  return (
    <>
      {weeks.map((band, i) => (
        <DaysOff key={i} {...{ canvas, days }} workDays={band.value} {...(weeks.length > 1 && boxOf(band))} />
      ))}
      <PeriodLines {...{ canvas, days, weekStart }} />
      {regions.map((band, i) => {
        const holidays = byRegion.get(band.value ?? '');
        return holidays && <HolidayColumns key={i} {...{ canvas, days, holidays }} {...boxOf(band)} />;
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

import type { Day } from '@team-gantt/core/model/day';
import { DEFAULTS } from '@team-gantt/core/model/defaults';
import { useMemo } from 'react';
import type { RegionHolidays } from '@/data/holidays';
import { useWeekStart } from '@/data/week-start';
import { useChart, useViewport } from '../../chart';
import { snapped, drawnDates } from '../../scene/preview';
import { HEADER_HEIGHT, STRIP_HEIGHT } from '../../viewport/metrics';
import { xOfDay, type Canvas } from '../canvas';
import { DaysOff, HolidayColumns, PeriodLines } from '../Columns';
import { Box } from '../primitives/Primitives';
import { DateStrip } from './DateStrip';
import { EventLane } from './EventLane';

/** Underlines the days of the bar being dragged, where no finger covers them. */
function DraggedDays({ canvas: { chart, frame, look } }: { canvas: Canvas }) {
  const datesOf = ({ preview } = chart.state) => preview && snapped(drawnDates(preview.node, preview));
  const startDate = useChart(chart, (state) => datesOf(state)?.startDate);
  const endDate = useChart(chart, (state) => datesOf(state)?.endDate);
  if (startDate === undefined || endDate === undefined) return null;
  const x = Math.max(0, xOfDay(frame, startDate));
  return <Box style={look.styles.span} x={x} width={Math.min(frame.contentWidth, xOfDay(frame, endDate + 1)) - x} />;
}

/** The date strip and, under it, the lane of events and holidays. */
export function Header({ canvas, byRegion }: { canvas: Canvas; byRegion: ReadonlyMap<string, RegionHolidays> }) {
  const { chart, frame, look } = canvas;
  const days = useViewport(chart, (state) => state.days);
  const weekStart = useWeekStart();
  // Where working weeks differ, the header follows the first project's.
  const workDays = useChart(chart, () => chart.scene.sections[0]?.project.workDays) ?? DEFAULTS.workDays;
  const holidays = useMemo(
    () => new Map<Day, string>([...byRegion.values()].reverse().flatMap((each) => [...each])),
    [byRegion],
  );
  return (
    <>
      <DaysOff {...{ canvas, days, workDays }} />
      <PeriodLines {...{ canvas, days, weekStart }} />
      <HolidayColumns {...{ canvas, days, holidays }} y={0} height={HEADER_HEIGHT} />
      <Box style={look.styles.rule} y={STRIP_HEIGHT - 1} width={frame.contentWidth} />
      <Box style={look.styles.rule} y={HEADER_HEIGHT - 1} width={frame.contentWidth} />
      <Box style={look.styles.lane} x={0} width={frame.contentWidth} />
      <DateStrip {...{ canvas, days, weekStart, holidays }} />
      <EventLane {...{ canvas, days, holidays }} />
      <DraggedDays canvas={canvas} />
    </>
  );
}

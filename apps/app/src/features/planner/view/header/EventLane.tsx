import { plural, t } from '@lingui/core/macro';
import { startOfQuarter, type Day, type DayRange } from '@team-gantt/core/model/day';
import { memo, useMemo } from 'react';
import { useEvents } from '@/data/calendar';
import { formatDay } from '@/i18n/dates';
import { estimateWidth } from '../../scene/captions';
import { LANE_LINES, packLane, type LaneChip, type LaneItem } from '../../scene/lane';
import { STRIP_HEIGHT } from '../../viewport/metrics';
import { xOfDay, type Canvas } from '../canvas';
import { Box, Label } from '../primitives/Primitives';

const lineTop = (line: number) => STRIP_HEIGHT + 3 + line * 22;

const openAgenda = ({ chart }: Canvas, day: Day) => chart.set({ popup: { kind: 'agenda', day } });

const Chip = memo(function Chip({ canvas, chip, lastDay }: { canvas: Canvas; chip: LaneChip; lastDay: Day }) {
  const { frame, look } = canvas;
  const { styles } = look;
  const x = xOfDay(frame, chip.firstDay);
  const width = xOfDay(frame, lastDay + 1) - x - (frame.dayWidth > 6 ? 2 : 1);
  const isEvent = chip.kind === 'event';
  return (
    <Box
      testID={isEvent ? 'event' : undefined}
      label={`${chip.title}, ${formatDay(chip.firstDay, 'medium')}`}
      onActivate={() => openAgenda(canvas, chip.firstDay)}
      style={styles.chip}
      tone={isEvent && styles.event}
      x={x + 1}
      y={lineTop(chip.line)}
      width={width}
    >
      {width >= 24 && (
        <Label style={styles.chipText} tone={!isEvent && styles.festive}>
          {chip.title}
        </Label>
      )}
    </Box>
  );
});

const More = memo(function More({ canvas, day, count }: { canvas: Canvas; day: Day; count: number }) {
  const { frame, look } = canvas;
  const date = formatDay(day, 'medium');
  const fits = frame.dayWidth >= 20;
  return (
    <Box
      label={plural(count, { one: `# more event on ${date}`, other: `# more events on ${date}` })}
      onActivate={() => openAgenda(canvas, day)}
      style={look.styles.chip}
      tone={!fits && look.styles.event}
      x={xOfDay(frame, day) + 1}
      y={lineTop(LANE_LINES - 1)}
      width={Math.max(1, frame.dayWidth - 2)}
      text={fits ? `+${count}` : undefined}
      font={look.styles.more}
    />
  );
});

export function EventLane({
  canvas,
  days,
  holidays,
}: {
  canvas: Canvas;
  days: DayRange;
  holidays: ReadonlyMap<Day, string>;
}) {
  const firstDay = startOfQuarter(days.firstDay);
  const lastDay = startOfQuarter(days.lastDay, 1) - 1;
  const events = useEvents({ firstDay, lastDay });

  // Each quarter is packed alone, so that no chip changes line as the days scroll.
  const lanes = useMemo(() => {
    const items: LaneItem[] = events.map((event) => ({ ...event, title: event.title || t`No title`, kind: 'event' }));
    for (const [day, title] of holidays) {
      if (day >= firstDay && day <= lastDay)
        items.push({ key: `holiday ${day}`, title, kind: 'holiday', firstDay: day, lastDay: day });
    }
    const quarters = [];
    for (let first = firstDay; first <= lastDay; first = startOfQuarter(first, 1)) {
      quarters.push(packLane(items, { firstDay: first, lastDay: startOfQuarter(first, 1) - 1 }));
    }
    return quarters;
  }, [events, holidays, firstDay, lastDay]);

  const isDrawn = (from: Day, to = from) => to >= days.firstDay && from <= days.lastDay;
  return lanes.flatMap(({ chips, overflow }) => [
    ...chips
      .filter((chip) => isDrawn(chip.firstDay, chip.lastDay))
      .map((chip) => {
        // A holiday's name has no box, so it may run on over free days.
        const wanted = chip.firstDay + Math.floor((estimateWidth(chip.title, 11) + 8) / canvas.frame.dayWidth);
        const end = chip.kind === 'holiday' ? Math.min(wanted, chip.freeUntil) : chip.lastDay;
        return <Chip key={`${chip.key} ${chip.firstDay}`} canvas={canvas} chip={chip} lastDay={end} />;
      }),
    ...[...overflow]
      .filter(([day]) => isDrawn(day))
      .map(([day, count]) => <More key={day} {...{ canvas, day, count }} />),
  ]);
}

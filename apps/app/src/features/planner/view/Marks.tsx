/** What is drawn over the bars: the selection, handles, and whatever a drag is sketching. */
import type { Dates } from '@team-gantt/core/model/records';
import { useMemo } from 'react';
import { useChart, useViewport, type Sketch } from '../chart';
import { mayArrange, mayEdit } from '../rights';
import { clamp } from '../scene/clamp';
import { drawnDates, snapped } from '../scene/preview';
import { indexOf, type Row } from '../scene/scene';
import { typingRow } from '../typing';
import { xOfDay, yOfRow, type Canvas } from './canvas';
import { Box, Label, Lines } from './primitives/Primitives';
import { barBox, summaryLine } from './rows/bar-layout';
import { spanText } from './wording';

/** The box of a task's bar in the scroller, or null if the row has none on show. */
function boxOf({ chart, frame }: Canvas, row: Row | null | undefined) {
  if (!row?.node || row.section.collapsed || (row.section.rows?.positionOf(row.node) ?? -1) < 0) return null;
  const { rowHeight, barHeight } = frame.metrics;
  const { x, width } = barBox(frame, chart.viewport.store.getState().days, row.node.summary, 0);
  const isParent = row.node.children.length > 0;
  const line = isParent
    ? summaryLine(frame, row.section.isCollapsed(row.node))
    : { y: (rowHeight - barHeight) / 2, height: barHeight };
  return { x, width, y: yOfRow(frame, indexOf(row)) + line.y, height: line.height, isParent };
}

function Ring({ canvas, row, refused = false }: { canvas: Canvas; row: Row | null | undefined; refused?: boolean }) {
  const { styles } = canvas.look;
  const box = boxOf(canvas, row);
  return (
    box && (
      <Box
        style={styles.ring}
        tone={refused && styles.refused}
        x={box.x - 3}
        y={box.y - 3}
        width={box.width + 6}
        height={box.height + 6}
      />
    )
  );
}

function Handles({ canvas, row }: { canvas: Canvas; row: Row | undefined }) {
  const { styles } = canvas.look;
  const box = boxOf(canvas, row);
  if (!box || !row) return null;
  const { x, y, width, height } = box;
  const { rowHeight, touch } = canvas.frame.metrics;
  const grip = 4 + Math.min(8, width / 4);
  return (
    <>
      {!box.isParent &&
        mayEdit(row) &&
        [x - 4, x + width + 4 - grip].map((at, side) => (
          <Box key={side} style={styles.grip} x={at} y={y} width={grip}>
            {width > 24 && <Box style={styles.gripMark} x={side === 0 ? 2 : -2} />}
          </Box>
        ))}
      {mayArrange(row.section) && (
        <Box testID="link-dot" style={styles.dotArea} x={x + width + (touch ? 8 : 3)} y={y + (height - rowHeight) / 2}>
          <Box style={styles.dot} />
        </Box>
      )}
    </>
  );
}

/** Above the bar, or below it in the top row, and never off screen. */
function DatesTip({ canvas: { chart, frame, look }, row, dates }: { canvas: Canvas; row: number; dates: Dates }) {
  const { x, y } = chart.viewport;
  const { startDate, endDate } = snapped(dates);
  const text = useMemo(() => spanText({ startDate, endDate }), [startDate, endDate]);
  const above = yOfRow(frame, row) - y.offset > 24;
  return (
    <Box
      style={look.styles.beside}
      x={clamp(xOfDay(frame, dates.startDate), x.offset + 4, x.offset + x.screen - 170)}
      y={yOfRow(frame, row + (above ? -0.75 : 0.75))}
      width={240}
    >
      <Label fits style={look.styles.dates}>
        {text}
      </Label>
    </Box>
  );
}

function Ghost({ canvas: { frame, look }, row, dates }: { canvas: Canvas; row: number; dates: Dates }) {
  const x = xOfDay(frame, dates.startDate);
  const { rowHeight, barHeight } = frame.metrics;
  return (
    <Box
      style={look.styles.ghost}
      x={x}
      y={yOfRow(frame, row) + (rowHeight - barHeight) / 2}
      width={xOfDay(frame, dates.endDate + 1) - x}
    />
  );
}

function LinkSketch({ canvas, sketch }: { canvas: Canvas; sketch: Sketch & { kind: 'link' } }) {
  const { chart, frame, look } = canvas;
  const from = boxOf(canvas, sketch.from);
  if (!from) return null;
  // The drawing covers the screen and no more, however far the chart has scrolled from the first bar.
  const [left, top] = [chart.viewport.x.offset, chart.viewport.y.offset];
  const start = `${from.x + from.width - left} ${from.y + from.height / 2 - top}`;
  const end = `${sketch.x - frame.originX - left} ${sketch.y - frame.originY - top}`;
  const refused = sketch.target !== null && !sketch.allowed;
  const strokes = [{ path: `M${start}L${end}`, color: refused ? look.color.late : look.color.accent }];
  return (
    <>
      <Ring canvas={canvas} row={sketch.target} refused={refused} />
      <Lines
        style={look.styles.free}
        x={left}
        y={top}
        width={frame.width}
        height={frame.height}
        strokes={strokes}
        strokeWidth={2}
      />
    </>
  );
}

export function Marks({ canvas }: { canvas: Canvas }) {
  const { chart, frame } = canvas;
  const { selected, hovered, preview, sketch, typing, linkingFrom } = useChart(chart, (state) => state);
  useViewport(chart, (state) => state.days);
  const selectedRow = chart.scene.find(selected);

  if (preview)
    return (
      selectedRow && <DatesTip canvas={canvas} row={indexOf(selectedRow)} dates={drawnDates(preview.node, preview)} />
    );
  if (sketch?.kind === 'link') return <LinkSketch canvas={canvas} sketch={sketch} />;
  if (sketch?.kind === 'span') {
    return (
      <>
        <Ghost canvas={canvas} {...sketch} />
        <DatesTip canvas={canvas} {...sketch} />
      </>
    );
  }
  if (sketch) return null;
  if (typing?.kind === 'add') {
    const row = typingRow(chart, typing);
    return row !== undefined && <Ghost canvas={canvas} row={row} dates={typing.dates} />;
  }
  return (
    <>
      <Ring canvas={canvas} row={chart.scene.find(linkingFrom)} />
      <Ring canvas={canvas} row={selectedRow} />
      <Handles canvas={canvas} row={chart.scene.find(hovered) ?? (frame.metrics.touch ? selectedRow : undefined)} />
    </>
  );
}

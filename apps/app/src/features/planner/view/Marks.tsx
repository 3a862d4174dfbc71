/** What is drawn over the bars: the selection, handles, and whatever a drag is sketching. */
import type { Dates } from '@team-gantt/core/model/records';
import { useMemo } from 'react';
import { useChart, useViewport } from '../chart';
import type { Sketch } from '../chart-state';
import { isResizable } from '../input/task-actions';
import { onRequest } from '../on-request';
import { mayArrange, mayEdit } from '../rights';
import { drawnDates, snapped } from '../scene/preview';
import { indexOf, type Row } from '../scene/scene';
import { stretchOfBar } from '../scene/stretch';
import { typingRow } from '../typing';
import { xOfDay, yOfRow, type Canvas } from './canvas';
import { Box, Lines } from './primitives/Primitives';
import { barBox, summaryLine } from './rows/bar-layout';
import { Tip } from './Tip';
import { linkTypeName, spanText } from './wording';

const DayHint = onRequest('DayHint');

/** The box of a task's bar in the scroller, or null if the row has none on show. */
function boxOf({ chart, frame }: Canvas, row: Row | null | undefined) {
  if (!row?.node || row.section.collapsed || (row.section.rows?.positionOf(row.node) ?? -1) < 0) return null;
  const { rowHeight, barHeight } = frame.metrics;
  const { x, width } = barBox(frame, chart.viewport.store.getState().days, stretchOfBar(frame.dayWidth, row.node), 0);
  const isParent = row.node.children.length > 0;
  const line = isParent
    ? summaryLine(frame, row.section.isCollapsed(row.node))
    : { y: (rowHeight - barHeight) / 2, height: barHeight };
  return { x, width, y: yOfRow(frame, indexOf(row)) + line.y, height: line.height };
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

function Dots({ canvas, row }: { canvas: Canvas; row: Row | null | undefined }) {
  const { styles } = canvas.look;
  const box = boxOf(canvas, row);
  if (!box) return null;
  const { rowHeight, touch } = canvas.frame.metrics;
  // Any nearer, and a finger on the dot would resize the bar.
  const gap = touch ? 4 : 3;
  return [box.x - gap - 16, box.x + box.width + gap].map((x, side) => (
    <Box
      key={side}
      testID={side === 0 ? 'start-dot' : 'link-dot'}
      style={styles.dotArea}
      x={x}
      y={box.y + (box.height - rowHeight) / 2}
    >
      <Box style={styles.dot} />
    </Box>
  ));
}

function Handles({ canvas, row }: { canvas: Canvas; row: Row | undefined }) {
  const { styles } = canvas.look;
  const box = boxOf(canvas, row);
  if (!box || !row?.node) return null;
  const { x, y, width } = box;
  const grip = 4 + Math.min(8, width / 4);
  return (
    <>
      {isResizable(row.node) &&
        mayEdit(row) &&
        [x - 4, x + width + 4 - grip].map((at, side) => (
          <Box key={side} style={styles.grip} x={at} y={y} width={grip}>
            {width > 24 && <Box style={styles.gripMark} x={side === 0 ? 2 : -2} />}
          </Box>
        ))}
      {mayArrange(row.section) && <Dots canvas={canvas} row={row} />}
    </>
  );
}

function DatesTip({ canvas, row, dates }: { canvas: Canvas; row: number; dates: Dates }) {
  const { startDate, endDate } = snapped(dates);
  const text = useMemo(() => spanText({ startDate, endDate }), [startDate, endDate]);
  return <Tip {...{ canvas, row, text }} day={dates.startDate} />;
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
  const start = `${from.x + (sketch.type.startsWith('F') ? from.width : 0) - left} ${from.y + from.height / 2 - top}`;
  const end = `${sketch.x - frame.originX - left} ${sketch.y - frame.originY - top}`;
  const refused = sketch.target !== null && !sketch.allowed;
  const strokes = [{ path: `M${start}L${end}`, color: refused ? look.color.late : look.color.accent }];
  return (
    <>
      <Ring canvas={canvas} row={sketch.target} refused={refused} />
      {sketch.target && sketch.allowed && (
        <>
          <Dots canvas={canvas} row={sketch.target} />
          <Tip
            canvas={canvas}
            row={indexOf(sketch.target)}
            day={sketch.x / frame.dayWidth}
            text={linkTypeName(sketch.type)}
          />
        </>
      )}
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
  const { selected, picked, hovered, preview, sketch, typing, linkingFrom, nudged } = useChart(chart, (state) => state);
  useViewport(chart, (state) => state.days);
  const selectedRow = chart.scene.find(selected);

  if (preview) {
    const dates = drawnDates(preview.node, preview);
    return (
      selectedRow && (
        <>
          <DatesTip canvas={canvas} row={indexOf(selectedRow)} dates={dates} />
          <DayHint canvas={canvas} row={selectedRow} dates={dates} line={1} />
        </>
      )
    );
  }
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
      {!picked && (
        <Handles canvas={canvas} row={chart.scene.find(hovered) ?? (frame.metrics.touch ? selectedRow : undefined)} />
      )}
      {nudged && selectedRow?.node && (
        <DayHint canvas={canvas} row={selectedRow} dates={selectedRow.node.summary} line={0} />
      )}
    </>
  );
}

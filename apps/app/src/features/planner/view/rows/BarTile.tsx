import { memo } from 'react';
import { drawArrows, type ArrowDrawing } from '../../scene/arrows';
import { drawnDates } from '../../scene/preview';
import { TILE_ROWS } from '../../viewport/metrics';
import { range, stretchOf, yOfRow, type Canvas } from '../canvas';
import { Box, Lines } from '../primitives/Primitives';
import { barBox, captionsOf } from './bar-layout';
import { ProjectBar, TaskBar } from './Bars';
import type { TileProps } from './Tiles';

const SLOTS = range(0, TILE_ROWS);

const Arrows = memo(function Arrows({
  canvas: { frame, look },
  x,
  width,
  kept,
  violated,
}: ArrowDrawing & { canvas: Canvas }) {
  const strokes = [
    { path: kept, color: look.color.arrow },
    { path: violated, color: look.color.late },
  ];
  const height = TILE_ROWS * frame.metrics.rowHeight;
  return (
    <Lines
      style={look.styles.free}
      x={x - frame.originX}
      y={0}
      width={width}
      height={height}
      strokes={strokes}
      strokeWidth={1.2}
    />
  );
});

/** The part of a few rows that scrolls with the days. */
export const BarTile = memo(function BarTile({ canvas, firstRow, days, screen, preview, selectedRow }: TileProps) {
  const { chart, frame, look } = canvas;
  const { rowHeight } = frame.metrics;
  const drawn = stretchOf(frame, { startDate: days.firstDay, endDate: days.lastDay });
  const arrows = drawArrows(
    chart.scene,
    { firstRow, rowCount: TILE_ROWS, rowHeight, dayWidth: frame.dayWidth, ...drawn },
    preview,
  );

  function barIn(slot: number) {
    const row = chart.scene.rowAt(firstRow + slot);
    if (!row) return null;
    const { section, node } = row;
    const shared = { canvas, color: section.project.color, y: slot * rowHeight };
    if (row.kind === 'project') {
      const summary = section.tree?.summary;
      const box = summary && barBox(frame, days, summary, summary.progress);
      return (
        <ProjectBar
          key={slot}
          {...shared}
          {...box}
          projectId={section.id}
          collapsed={section.collapsed}
          first={section.top === 0}
        />
      );
    }
    if (!node) return null;

    const dates = drawnDates(node, preview);
    const dragged = preview?.node === node;
    const captions = captionsOf(canvas, node, dates, screen);
    return (
      <TaskBar
        key={slot}
        {...shared}
        {...barBox(frame, days, dates, node.summary.progress)}
        task={node.task}
        summary={node.summary}
        title={captions.title}
        badge={dates === node.summary ? captions.badge : 'none'}
        shape={node.children.length === 0 ? 'task' : section.isCollapsed(node) ? 'collapsedParent' : 'parent'}
        selected={selectedRow === firstRow + slot}
        offset={dragged && preview.startShift === preview.endShift ? preview.startShift * frame.dayWidth : undefined}
      />
    );
  }

  return (
    <Box style={look.styles.tile} y={yOfRow(frame, firstRow)} width={frame.contentWidth} height={TILE_ROWS * rowHeight}>
      {arrows && <Arrows canvas={canvas} {...arrows} />}
      {SLOTS.map(barIn)}
    </Box>
  );
});

import { isMilestone } from '@team-gantt/core/rules/milestone';
import { memo } from 'react';
import { drawArrows, type ArrowDrawing } from '../../scene/arrows';
import { drawnDates } from '../../scene/preview';
import { stretchOf, stretchOfBar } from '../../scene/stretch';
import { TILE_ROWS } from '../../viewport/metrics';
import { range, yOfRow, type Canvas } from '../canvas';
import { Box, Lines } from '../primitives/Primitives';
import { barBox, captionsOf } from './bar-layout';
import { BESIDE_WIDTH, ProjectBar, TaskBar } from './Bars';
import { isCritical, noteOf, scheduleOf } from './notes';
import type { TileProps } from './Tiles';

const SLOTS = range(0, TILE_ROWS);

const Arrows = memo(function Arrows({
  canvas: { frame, look },
  x,
  width,
  kept,
  critical,
  violated,
}: ArrowDrawing & { canvas: Canvas }) {
  const strokes = [
    { path: kept, color: look.color.arrow },
    { path: violated, color: look.color.late },
    ...(critical ? [{ path: critical, color: look.color.text, width: 2 }] : []),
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
export const BarTile = memo(function BarTile({
  canvas,
  firstRow,
  days,
  screen,
  preview,
  selectedRow,
  picked,
}: TileProps) {
  const { chart, frame, look } = canvas;
  const { rowHeight } = frame.metrics;
  const drawn = stretchOf(frame.dayWidth, { startDate: days.firstDay, endDate: days.lastDay });
  const arrows = drawArrows(
    chart.scene,
    { firstRow, rowCount: TILE_ROWS, rowHeight, dayWidth: frame.dayWidth, ...drawn },
    preview,
    (section) => scheduleOf(canvas, section),
  );

  const rows = SLOTS.map((slot) => chart.scene.rowAt(firstRow + slot));
  const isPicked = (slot: number) => !!picked?.has(rows[slot]?.node?.task.id ?? '');

  function barIn(slot: number) {
    const row = rows[slot];
    if (!row) return null;
    const { section, node } = row;
    const shared = { canvas, color: section.project.color, y: slot * rowHeight };
    if (row.kind === 'project') {
      // Under a person, the whole project's bar would pass for that person's.
      const summary = section.person ? null : section.tree?.summary;
      const box = summary && barBox(frame, days, stretchOf(frame.dayWidth, summary), summary.progress);
      return (
        <ProjectBar
          key={slot}
          {...shared}
          {...box}
          projectId={section.id}
          collapsed={section.collapsed}
          first={section.top === 0 || !!section.person}
        />
      );
    }
    if (!node) return null;

    const dates = drawnDates(node, preview);
    const dragged = preview?.node === node;
    const note = noteOf(canvas, section, node);
    const bar = stretchOfBar(frame.dayWidth, node, dates);
    const far = bar.right + BESIDE_WIDTH < drawn.left || bar.left - BESIDE_WIDTH > drawn.right;
    const captions = far ? null : captionsOf(canvas, row, dates, screen, note);
    const parent = node.children.length > 0 && (section.isCollapsed(node) ? 'collapsedParent' : 'parent');
    return (
      <TaskBar
        key={slot}
        {...shared}
        {...barBox(frame, days, bar, node.summary.progress)}
        task={node.task}
        summary={node.summary}
        title={captions?.title}
        badge={captions && dates === node.summary ? captions.badge : 'none'}
        shape={parent || (isMilestone(node) ? 'milestone' : 'task')}
        note={note}
        critical={isCritical(canvas, section, node)}
        comments={section.commentCount(node)}
        picked={isPicked(slot)}
        selected={selectedRow === firstRow + slot}
        offset={dragged && preview.startShift === preview.endShift ? preview.startShift * frame.dayWidth : undefined}
      />
    );
  }

  return (
    <Box style={look.styles.tile} y={yOfRow(frame, firstRow)} width={frame.contentWidth} height={TILE_ROWS * rowHeight}>
      {picked &&
        SLOTS.filter(isPicked).map((slot) => (
          <Box key={slot} style={look.styles.pickedBand} y={slot * rowHeight} width={frame.contentWidth} />
        ))}
      {arrows && <Arrows canvas={canvas} {...arrows} />}
      {SLOTS.map(barIn)}
    </Box>
  );
});

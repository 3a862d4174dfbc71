import type { DayRange } from '@team-gantt/core/model/day';
import { isMilestone } from '@team-gantt/core/rules/milestone';
import { memo } from 'react';
import { drawArrows } from '../../scene/arrows';
import { drawnDates } from '../../scene/preview';
import { stretchOf, stretchOfBar } from '../../scene/stretch';
import { TILE_ROWS } from '../../viewport/metrics';
import { yOfRow, type Canvas } from '../canvas';
import { Box, Lines } from '../primitives/Primitives';
import { barBox, captionsOf } from './bar-layout';
import { BESIDE_WIDTH, ProjectBar, TaskBar } from './Bars';
import { assigneeOnBadge, isCritical, noteOf, scheduleOf } from './notes';
import { looksTheSame, SLOTS, type TileProps } from './tile';

const drawnStretch = ({ frame }: Canvas, days: DayRange) =>
  stretchOf(frame.dayWidth, { startDate: days.firstDay, endDate: days.lastDay });

/** Apart from the bars, so that the screen's edges, which move captions on every frame, do not route these again. */
const Arrows = memo(function Arrows({
  canvas,
  firstRow,
  days,
  preview,
}: Omit<TileProps, 'screen' | 'selectedRow' | 'picked'>) {
  const { chart, frame, look } = canvas;
  const { rowHeight } = frame.metrics;
  const drawing = drawArrows(
    chart.scene,
    { firstRow, rowCount: TILE_ROWS, rowHeight, dayWidth: frame.dayWidth, ...drawnStretch(canvas, days) },
    preview,
    (section) => scheduleOf(canvas, section),
  );
  if (!drawing) return null;
  const strokes = [
    { path: drawing.kept, color: look.color.arrow },
    { path: drawing.violated, color: look.color.late },
    ...(drawing.critical ? [{ path: drawing.critical, color: look.color.text, width: 2 }] : []),
  ];
  return (
    <Lines
      style={look.styles.free}
      x={drawing.x - frame.originX}
      y={0}
      width={drawing.width}
      height={TILE_ROWS * rowHeight}
      strokes={strokes}
      strokeWidth={1.2}
    />
  );
});

const sameBars = looksTheSame(
  (canvas, row, preview, screen) =>
    captionsOf(canvas, row, drawnDates(row.node, preview), screen, noteOf(canvas, row.section, row.node)),
  ['screen'],
);

/** The part of a few rows that scrolls with the days. */
export const BarTile = memo(function BarTile({ screen, selectedRow, picked, ...tile }: TileProps) {
  const { canvas, firstRow, days, preview } = tile;
  const { chart, frame, look } = canvas;
  const { rowHeight } = frame.metrics;
  const drawn = drawnStretch(canvas, days);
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
        assignee={assigneeOnBadge(canvas, row)}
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
      <Arrows {...tile} />
      {SLOTS.map(barIn)}
    </Box>
  );
}, sameBars);

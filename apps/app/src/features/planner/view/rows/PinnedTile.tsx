import { firstDueOf } from '@team-gantt/core/rules/rollup';
import { Fragment, memo } from 'react';
import { mayAdd } from '../../rights';
import { drawnDates, type Preview } from '../../scene/preview';
import type { Row } from '../../scene/scene';
import { stretchOf } from '../../scene/stretch';
import { indentOf, TILE_ROWS, trailingWidth } from '../../viewport/metrics';
import { yOfRow, type Canvas } from '../canvas';
import { Box } from '../primitives/Primitives';
import { edgeCaptionsOf, trailingRoom } from './bar-layout';
import { EdgeCaptions } from './EdgeCaptions';
import { FirstTaskPrompt, ProjectName, TaskName, TOGGLE_WIDTH } from './Names';
import { assigneeOf, assigneeOnBadge, noteOf } from './notes';
import { CommentCount, PickMark } from './RowMarks';
import { looksTheSame, SLOTS, type TileProps } from './tile';

/** No caption of a bar that keeps this far inside the screen is pinned. */
const CLEAR_OF_EDGE = 64;

export function isAtEdge({ chart, frame }: Canvas, preview: Preview): boolean {
  const { position, screen } = chart.viewport.x;
  const { node, along } = preview;
  const bars = [node.summary, drawnDates(node, preview)].map((dates) => stretchOf(frame.dayWidth, dates));
  return (
    !!along ||
    bars.some(({ left, right }) => left < position + CLEAR_OF_EDGE || right > position + screen - CLEAR_OF_EDGE)
  );
}

const sameNames = looksTheSame(edgeCaptionsOf, ['screen', 'preview', 'days']);

/** The part of a few rows that stays put while the days scroll: names, and captions at the screen's edges. */
export const PinnedTile = memo(function PinnedTile({
  canvas,
  firstRow,
  screen,
  preview,
  selectedRow,
  picked,
}: TileProps) {
  const { chart, frame, look } = canvas;
  const { metrics } = frame;
  const rows = SLOTS.map((slot) => chart.scene.rowAt(firstRow + slot));

  function nameOf(row: Row | undefined, slot: number) {
    if (!row || row.kind === 'draft' || row.kind === 'person') return null;
    const { section, node } = row;
    const y = slot * metrics.rowHeight;
    const shared = { canvas, y, selected: selectedRow === firstRow + slot };
    if (node) {
      const collapsed = node.children.length > 0 ? section.isCollapsed(node) : undefined;
      const depth = section.rows?.depthOf(node) ?? 0;
      return (
        <TaskName
          key={slot}
          {...shared}
          task={node.task}
          depth={depth}
          summary={node.summary}
          collapsed={collapsed}
          assignee={assigneeOf(row)}
          note={noteOf(canvas, section, node)}
          context={section.isContext(node)}
          trailing={section.commentCount(node) > 0 ? trailingWidth(metrics) : trailingRoom(canvas, row)}
          selected={picked ? picked.has(node.task.id) : shared.selected}
        />
      );
    }
    if (row.kind === 'empty')
      return mayAdd(section) && <FirstTaskPrompt key={slot} canvas={canvas} projectId={section.id} y={y} />;
    if (row.kind === 'loading') {
      return (
        <Box
          key={slot}
          style={look.styles.skeleton}
          x={indentOf(metrics, 0) + TOGGLE_WIDTH}
          y={y + metrics.rowHeight / 2 - 5}
          width={96}
        />
      );
    }
    const { project, taskCount, collapsed, top } = section;
    // Under a person, the whole project's state would pass for that person's.
    const hidden = collapsed && !section.person && section.tree?.summary;
    return (
      <ProjectName
        key={slot}
        {...shared}
        {...{ project, taskCount, collapsed }}
        hidesOverdue={!!hidden && firstDueOf(hidden) < canvas.today}
        first={top === 0 || !!section.person}
        mayAdd={mayAdd(section)}
        personId={section.person?.id}
      />
    );
  }

  function marksOf(row: Row | undefined, slot: number) {
    if (!row?.node) return null;
    const { task } = row.node;
    const count = picked && metrics.nameWidth === 0 ? 0 : row.section.commentCount(row.node);
    const y = slot * metrics.rowHeight;
    return (
      (picked || count > 0) && (
        <Fragment key={slot}>
          {picked && <PickMark canvas={canvas} y={y} picked={picked.has(task.id)} />}
          {count > 0 && <CommentCount {...{ canvas, y, task, count }} />}
        </Fragment>
      )
    );
  }

  function captionsIn(row: Row | undefined, slot: number) {
    const edge = row?.node && edgeCaptionsOf(canvas, row, preview, screen);
    if (!edge) return null;
    const { node } = row;
    return (
      <EdgeCaptions
        key={slot}
        {...edge}
        canvas={canvas}
        task={node.task}
        summary={node.summary}
        assignee={assigneeOnBadge(canvas, row)}
        linked={node.edges.length > 0}
        y={slot * metrics.rowHeight}
      />
    );
  }

  return (
    <Box
      style={look.styles.tile}
      tone={metrics.nameWidth === 0 && look.styles.inert}
      y={yOfRow(frame, firstRow)}
      width={metrics.nameWidth || frame.width}
      height={TILE_ROWS * metrics.rowHeight}
    >
      {rows.map(nameOf)}
      {rows.map(captionsIn)}
      {rows.map(marksOf)}
    </Box>
  );
}, sameNames);

import type { TaskNode } from '@team-gantt/core/state/nodes';
import { memo } from 'react';
import { mayArrange } from '../../rights';
import { estimateWidth, TITLE_INSET } from '../../scene/captions';
import { drawnDates } from '../../scene/preview';
import type { Row } from '../../scene/scene';
import { indentOf, TILE_ROWS } from '../../viewport/metrics';
import { range, stretchOf, yOfRow } from '../canvas';
import { Box } from '../primitives/Primitives';
import { badgeWidth, captionsOf } from './bar-layout';
import { EdgeCaptions } from './EdgeCaptions';
import { FirstTaskPrompt, ProjectName, TaskName, TOGGLE_WIDTH } from './Names';
import type { TileProps } from './Tiles';

const SLOTS = range(0, TILE_ROWS);

/** The part of a few rows that stays put while the days scroll: names, and captions at the screen's edges. */
export const PinnedTile = memo(function PinnedTile({ canvas, firstRow, screen, preview, selectedRow }: TileProps) {
  const { chart, frame, look } = canvas;
  const { metrics } = frame;
  const rows = SLOTS.map((slot) => chart.scene.rowAt(firstRow + slot));

  function nameOf(row: Row | undefined, slot: number) {
    if (!row || row.kind === 'draft') return null;
    const { section, node } = row;
    const y = slot * metrics.rowHeight;
    const shared = { canvas, y, selected: selectedRow === firstRow + slot };
    if (node) {
      const collapsed = node.children.length > 0 ? section.isCollapsed(node) : undefined;
      const { assigneeId } = node.task;
      const assignee =
        assigneeId === null ? undefined : section.project.members.find((member) => member.userId === assigneeId)?.name;
      const depth = section.rows?.depthOf(node) ?? 0;
      return (
        <TaskName
          key={slot}
          {...shared}
          task={node.task}
          depth={depth}
          summary={node.summary}
          collapsed={collapsed}
          assignee={assignee}
        />
      );
    }
    if (row.kind === 'empty')
      return mayArrange(section) && <FirstTaskPrompt key={slot} canvas={canvas} projectId={section.id} y={y} />;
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
    return (
      <ProjectName
        key={slot}
        {...shared}
        {...{ project, taskCount, collapsed }}
        first={top === 0}
        mayAdd={mayArrange(section)}
      />
    );
  }

  function captionsIn(node: TaskNode | undefined, slot: number) {
    if (!screen || !node || node.children.length > 0) return null;
    const dates = drawnDates(node, preview);
    const { title, badge } = captionsOf(canvas, node, dates, screen);
    if (title !== 'pinned' && title !== 'offStart' && title !== 'offEnd' && badge !== 'pinned') return null;
    const shown = Math.min(stretchOf(frame, dates).right, screen.right) - screen.left;
    const free = shown - 2 * TITLE_INSET - (badge === 'after' ? 0 : badgeWidth(canvas, node.summary));
    // Capped near the title's own width, so that it is drawn again only while it is being squeezed.
    const room = title === 'pinned' ? Math.min(free, estimateWidth(node.task.title, metrics.fontSize) * 1.5) : 0;
    return (
      <EdgeCaptions
        key={slot}
        {...{ canvas, title, badge, room }}
        task={node.task}
        summary={node.summary}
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
      {rows.map((row, slot) => captionsIn(row?.node, slot))}
    </Box>
  );
});

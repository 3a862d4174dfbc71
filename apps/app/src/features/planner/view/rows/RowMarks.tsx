/** The small controls at the ends of a task's row. */
import { plural } from '@lingui/core/macro';
import type { Task } from '@team-gantt/core/model/records';
import { memo } from 'react';
import { i18n } from '@/i18n/setup';
import { activateById } from '../../input/taps';
import { indentOf, trailingStart, trailingWidth } from '../../viewport/metrics';
import type { Canvas } from '../canvas';
import { Glyph } from '../Glyph';
import { Box, Label } from '../primitives/Primitives';

const MOST_SHOWN = 99;

interface MarkProps {
  canvas: Canvas;
  y: number;
}

export const CommentCount = memo(function CommentCount({
  canvas,
  y,
  task,
  count,
}: MarkProps & { task: Task; count: number }) {
  const { chart, frame, look } = canvas;
  const { metrics } = frame;
  const { title } = task;
  return (
    <Box
      label={plural(count, { one: `# comment on ${title}`, other: `# comments on ${title}` })}
      onActivate={() => activateById(chart, { projectId: task.projectId, taskId: task.id }, 'comments')}
      style={look.styles.button}
      x={trailingStart(metrics, frame.width, task.assigneeId !== null)}
      y={y}
      width={trailingWidth(metrics)}
      height={metrics.rowHeight}
    >
      <Box style={look.styles.comments} tone={metrics.nameWidth === 0 && look.styles.floating}>
        <Glyph look={look} name="comment" />
        <Label fits style={look.styles.commentCount}>
          {count > MOST_SHOWN ? `${i18n.number(MOST_SHOWN)}+` : i18n.number(count)}
        </Label>
      </Box>
    </Box>
  );
});

/** Screen readers hear of it in the bar's label. */
export const PickMark = memo(function PickMark({
  canvas: { frame, look },
  y,
  picked,
}: MarkProps & { picked: boolean }) {
  const { metrics } = frame;
  const inColumn = metrics.nameWidth > 0;
  return (
    <Box
      style={look.styles.button}
      x={inColumn ? 4 : trailingStart(metrics, frame.width, false)}
      y={y}
      width={inColumn ? indentOf(metrics, 0) : trailingWidth(metrics)}
      height={metrics.rowHeight}
    >
      <Box style={look.styles.check} tone={picked && look.styles.checked}>
        {picked && <Glyph look={look} name="check" />}
      </Box>
    </Box>
  );
});

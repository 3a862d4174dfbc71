import { t } from '@lingui/core/macro';
import type { Task } from '@team-gantt/core/model/records';
import type { Summary } from '@team-gantt/core/rules/rollup';
import { statusOf } from '@team-gantt/core/rules/status';
import { memo } from 'react';
import { formatDay } from '@/i18n/dates';
import { isRtl } from '@/ui/direction';
import { activateById } from '../../input/taps';
import { POINTER_WIDTH, TITLE_INSET, type Captions } from '../../scene/captions';
import type { Canvas } from '../canvas';
import { Box, Label } from '../primitives/Primitives';
import { Badge } from './Badge';

interface EdgeCaptionsProps extends Captions {
  canvas: Canvas;
  task: Task;
  summary: Summary;
  note: string;
  assignee: string | undefined;
  /** An arrow may run along its row. */
  linked: boolean;
  y: number;
  /** Where the screen's room for captions ends. */
  end: number;
  /** How wide a pinned title may be. */
  room: number;
}

/** The captions that stay at the screen's edges while their bar runs off it. */
export const EdgeCaptions = memo(function EdgeCaptions({
  canvas,
  task,
  summary,
  note,
  assignee,
  linked,
  y,
  end,
  room,
  title,
  badge,
}: EdgeCaptionsProps) {
  const { chart, frame, look } = canvas;
  const { styles } = look;
  const { nameWidth } = frame.metrics;

  if (title === 'offStart' || title === 'offEnd') {
    const earlier = title === 'offStart';
    const width = nameWidth > 0 ? POINTER_WIDTH : end - 24;
    const name = task.title;
    // Late work is the first to slip off the screen, and must not look settled there.
    const late = statusOf(summary, canvas.today) === 'overdue';
    // Text, since a screen can hold dozens and drawings cost more. The mark has it mirrored from right to left.
    const chevron = (
      <Label fits style={styles.chevron}>
        {(isRtl() ? '\u200f' : '') + (earlier ? '‹' : '›')}
      </Label>
    );
    return (
      <Box
        label={t`Scroll to ${name}`}
        onActivate={() => activateById(chart, { projectId: task.projectId, taskId: task.id }, 'jump')}
        style={styles.pointer}
        tone={!earlier && styles.atEnd}
        x={nameWidth + (earlier ? 10 : end - width - 10)}
        y={y}
        width={width}
      >
        {earlier && chevron}
        {!(late && nameWidth > 0) && (
          <Label style={styles.pointerText} tone={linked && styles.overArrow} fits={nameWidth > 0}>
            {nameWidth > 0 ? formatDay(earlier ? summary.endDate : summary.startDate, 'medium') : name}
          </Label>
        )}
        {late && <Badge canvas={canvas} summary={summary} note="" assignee={assignee} />}
        {!earlier && chevron}
      </Box>
    );
  }
  return (
    <>
      {title === 'pinned' && (
        <Box style={styles.beside} x={nameWidth + TITLE_INSET} y={y} width={room}>
          <Label style={styles.caption} tone={summary.progress === 100 && styles.muted}>
            {task.title}
          </Label>
        </Box>
      )}
      {badge === 'pinned' && (
        <Box style={styles.beside} tone={styles.atEnd} x={nameWidth} y={y} width={end - TITLE_INSET}>
          <Badge canvas={canvas} summary={summary} note={note} assignee={assignee} />
        </Box>
      )}
    </>
  );
});

import type { ProjectColor } from '@team-gantt/core/model/colors';
import type { Task } from '@team-gantt/core/model/records';
import type { Summary } from '@team-gantt/core/rules/rollup';
import { statusOf } from '@team-gantt/core/rules/status';
import { memo, useMemo } from 'react';
import { actionsFor, actOnRow } from '../../input/row-actions';
import { BAR_MARGIN, surelyFits, TITLE_INSET, type Captions } from '../../scene/captions';
import type { Canvas } from '../canvas';
import { Box, DraggedBox, Label } from '../primitives/Primitives';
import { badgeText, barLabel } from '../wording';
import { Badge } from './Badge';
import { BEFORE_WIDTH, summaryLine, type BarBox } from './bar-layout';

export const BESIDE_WIDTH = 400;

interface TaskBarProps extends BarBox, Pick<Captions, 'badge'> {
  canvas: Canvas;
  /** Undefined for a bar so far from the screen that it is there only for screen readers. */
  title: Captions['title'] | undefined;
  task: Task;
  summary: Summary;
  color: ProjectColor;
  /** The top of its row in the tile. */
  y: number;
  shape: 'task' | 'milestone' | 'parent' | 'collapsedParent';
  note: string;
  assignee: string | undefined;
  critical: boolean;
  comments: number;
  selected: boolean;
  picked: boolean;
  /** How far the pointer has moved it; undefined unless it is the bar being moved. */
  offset: number | undefined;
}

export const TaskBar = memo(function TaskBar(props: TaskBarProps) {
  const { canvas, task, summary, x, y, width, filled, title, badge, shape, note, critical, comments, picked, offset } =
    props;
  const { chart, frame, look, today } = canvas;
  const { styles } = look;
  const status = statusOf(summary, today);
  const tone = look.tone(status === 'overdue' ? 'late' : props.color);
  const text = badgeText(summary, today, note);
  const milestone = shape === 'milestone';
  const label = useMemo(
    () => barLabel(task, summary, text, { milestone, comments, picked }),
    [task, summary, text, milestone, comments, picked],
  );
  const muted = status === 'done' && styles.muted;
  const Frame = offset === undefined ? Box : DraggedBox;
  const bar = {
    testID: `bar-${task.id}`,
    label,
    actions: actionsFor(shape === 'task' ? 'resizable' : 'rigid'),
    onActivate: (action?: string) => actOnRow(chart, { projectId: task.projectId, taskId: task.id }, action),
    current: props.selected,
    x,
    width,
    offset,
  };
  const badgeAt = (start?: number, top?: number) => (
    <Badge {...{ canvas, summary, note }} assignee={props.assignee} x={start} y={top} />
  );
  const after = x + width + BAR_MARGIN;

  if (shape === 'parent' || shape === 'collapsedParent') {
    const line = summaryLine(frame, shape === 'collapsedParent');
    return (
      <>
        <Frame
          {...bar}
          style={styles.summary}
          tone={critical ? tone.critical : tone.track}
          y={y + line.y}
          height={line.height}
        >
          <Box style={styles.summaryProgress} tone={tone.solid} width={filled} />
        </Frame>
        {frame.metrics.nameWidth > 0 && badge !== 'none' && badgeAt(after, y)}
      </>
    );
  }

  const { rowHeight, barHeight, fontSize } = frame.metrics;
  const top = y + (rowHeight - barHeight) / 2;
  if (!title) return <Frame {...bar} style={styles.bar} tone={tone.bar} y={top} />;

  const caption = () => (
    <Label style={title === 'before' ? styles.captionOverArrow : styles.caption} tone={muted}>
      {task.title}
    </Label>
  );
  const alone = title === 'inside' && badge !== 'inside';
  const fits = alone && surelyFits(task.title, fontSize, width - 10);
  return (
    <>
      {milestone ? (
        <Frame {...bar} style={styles.milestone} y={top}>
          <Box style={styles.diamond} tone={critical ? tone.criticalSolid : muted ? tone.progress : tone.solid} />
        </Frame>
      ) : (
        <Frame
          {...bar}
          style={styles.bar}
          tone={critical ? tone.critical : muted ? tone.finished : tone.bar}
          y={top}
          text={fits ? task.title : undefined}
          font={styles.barFont}
          ink={muted}
          indent={fits ? TITLE_INSET - 1 : undefined}
        >
          {!muted && filled > 0 && (
            <Box
              style={fits ? styles.progressUnderText : styles.progress}
              tone={tone.progress}
              width={Math.min(filled, width - 2)}
            />
          )}
          {badge === 'inside' && (
            <Box style={styles.barText} tone={title !== 'inside' && styles.atEnd}>
              {title === 'inside' && caption()}
              {badgeAt()}
            </Box>
          )}
          {alone && !fits && (
            <Label style={styles.barTitle} tone={muted}>
              {task.title}
            </Label>
          )}
        </Frame>
      )}
      {title === 'after' ? (
        <Box style={styles.beside} x={after} y={y} width={BESIDE_WIDTH}>
          {caption()}
          {badge === 'after' && badgeAt()}
        </Box>
      ) : (
        badge === 'after' && badgeAt(after, y)
      )}
      {(title === 'before' || badge === 'before') && (
        <Box style={styles.beside} tone={styles.atEnd} x={x - BAR_MARGIN - BEFORE_WIDTH} y={y} width={BEFORE_WIDTH}>
          {title === 'before' && caption()}
          {badge === 'before' && badgeAt()}
        </Box>
      )}
    </>
  );
});

interface ProjectBarProps extends Partial<BarBox> {
  canvas: Canvas;
  projectId: string;
  color: ProjectColor;
  y: number;
  collapsed: boolean;
  first: boolean;
}

export const ProjectBar = memo(function ProjectBar({
  canvas: { frame, look },
  x,
  y,
  width,
  filled,
  ...project
}: ProjectBarProps) {
  const tone = look.tone(project.color);
  const line = summaryLine(frame, project.collapsed);
  return (
    <>
      {!project.first && <Box style={look.styles.rule} y={y} width={frame.contentWidth} />}
      {width !== undefined && (
        <Box
          testID={`bar-${project.projectId}`}
          style={look.styles.summary}
          tone={tone.track}
          x={x}
          y={y + line.y}
          width={width}
          height={line.height}
        >
          <Box style={look.styles.summaryProgress} tone={tone.solid} width={filled} />
        </Box>
      )}
    </>
  );
});

import { t } from '@lingui/core/macro';
import type { Project, Task } from '@team-gantt/core/model/records';
import type { Summary } from '@team-gantt/core/rules/rollup';
import { memo } from 'react';
import { initialsOf } from '@/components/initials';
import { i18n } from '@/i18n/setup';
import type { Part } from '../../input/hit-test';
import { actionsFor, actOnRow } from '../../input/row-actions';
import { activateById } from '../../input/taps';
import { surelyFits } from '../../scene/captions';
import { buttonsEnd, indentOf } from '../../viewport/metrics';
import type { Canvas } from '../canvas';
import { Glyph } from '../Glyph';
import { Box, Label } from '../primitives/Primitives';
import { testIdOf } from '../test-ids';
import { Badge } from './Badge';

/** From where a row's arrow begins to where its name does. */
export const TOGGLE_WIDTH = 24;

interface NameProps {
  canvas: Canvas;
  y: number;
  selected: boolean;
}

/** Without a name column a row spans the screen, and its name leaves room below for the bar. */
export function rowBox({ frame: { metrics, width }, look: { styles } }: Canvas, selected: boolean) {
  const inColumn = metrics.nameWidth > 0;
  return {
    row: {
      style: styles.row,
      tone: inColumn ? selected && styles.selectedRow : styles.inert,
      width: inColumn ? metrics.nameWidth - 1 : width,
    },
    height: inColumn ? metrics.rowHeight : metrics.rowHeight - 10,
  };
}

export const ProjectName = memo(function ProjectName(
  props: NameProps & {
    project: Project;
    personId: string | undefined;
    taskCount: number;
    collapsed: boolean;
    hidesOverdue: boolean;
    first: boolean;
    mayAdd: boolean;
  },
) {
  const { canvas, project, personId, collapsed, hidesOverdue, selected } = props;
  const { chart, frame, look } = canvas;
  const { styles } = look;
  const { buttonWidth, nameWidth } = frame.metrics;
  const { name } = project;
  const { row, height } = rowBox(canvas, selected);
  const buttons = buttonsEnd(frame.metrics, frame.width) - 2 * buttonWidth;
  const inset = personId === undefined ? 12 : 22;
  const act = (part: Part) => () => activateById(chart, { projectId: project.id, personId }, part);
  return (
    <Box {...row} y={props.y}>
      {!props.first && nameWidth > 0 && <Box style={styles.rule} y={0} width={nameWidth} />}
      <Box
        testID={testIdOf({ projectId: project.id, personId })}
        label={hidesOverdue ? `${name}, ${t`Overdue`}` : name}
        expanded={!collapsed}
        current={selected}
        actions={actionsFor('project')}
        onActivate={(action) => actOnRow(chart, { projectId: project.id, personId }, action)}
        style={styles.heading}
        tone={styles.pressable}
        x={inset}
        y={0}
        width={Math.min(buttons, row.width - 8) - inset}
        height={height}
      >
        <Glyph look={look} name={collapsed ? 'forward' : 'down'} />
        <Box style={styles.swatch} tone={look.tone(project.color).solid} />
        <Label style={personId === undefined ? styles.projectName : styles.pointerText}>{name}</Label>
        <Label style={styles.count}>{i18n.number(props.taskCount)}</Label>
        {hidesOverdue && (
          <Label fits style={styles.badge} tone={styles.overdue}>
            {nameWidth > 0 ? '!' : t`Overdue`}
          </Label>
        )}
      </Box>
      {nameWidth > 0 && buttons > nameWidth && <Box style={styles.tray} x={buttons} width={2 * buttonWidth} />}
      {props.mayAdd && (
        <Box
          label={t`Add a task to ${name}`}
          onActivate={act('add')}
          style={styles.button}
          x={buttons}
          y={0}
          width={buttonWidth}
          height={height}
        >
          <Glyph look={look} name="plus" />
        </Box>
      )}
      <Box
        label={t`Edit project ${name}`}
        onActivate={act('edit')}
        style={styles.button}
        x={buttons + buttonWidth}
        y={0}
        width={buttonWidth}
        height={height}
      >
        <Glyph look={look} name="more" />
      </Box>
    </Box>
  );
});

interface TaskNameProps extends NameProps {
  task: Task;
  depth: number;
  summary: Summary;
  note: string;
  assignee: string | undefined;
  /** How much of the row's end is taken by other things. */
  trailing: number;
  /** A filter shows it only for the tasks under it. */
  context: boolean;
  /** Undefined for a task without subtasks. */
  collapsed: boolean | undefined;
}

export const TaskName = memo(function TaskName({
  canvas,
  task,
  y,
  depth,
  summary,
  note,
  assignee,
  trailing,
  context,
  collapsed,
  selected,
}: TaskNameProps) {
  const { chart, frame, look } = canvas;
  const { styles } = look;
  const { row, height } = rowBox(canvas, selected);
  const { title } = task;
  const indent = indentOf(frame.metrics, depth);
  const muted = (context || summary.progress === 100) && styles.muted;
  const initials = frame.metrics.nameWidth > 0 && assignee !== undefined && initialsOf(assignee);
  const room = row.width - indent - TOGGLE_WIDTH - (initials ? 38 : 8) - trailing;
  const testID = `row-${task.id}`;
  const fits = frame.metrics.nameWidth > 0 && surelyFits(title, frame.metrics.fontSize + 1, room);
  if (fits && !initials && collapsed === undefined)
    return (
      <Box {...row} {...{ testID, y }} text={title} font={styles.nameFont} ink={muted} indent={indent + TOGGLE_WIDTH} />
    );
  return (
    <Box {...row} testID={testID} y={y}>
      {collapsed === undefined ? (
        frame.metrics.nameWidth > 0 && (
          <Label fits={fits} width={room} style={styles.name} tone={muted} x={indent + TOGGLE_WIDTH}>
            {title}
          </Label>
        )
      ) : (
        <>
          <Box
            label={t`Subtasks of ${title}`}
            expanded={!collapsed}
            onActivate={() => activateById(chart, { projectId: task.projectId, taskId: task.id }, 'toggle')}
            style={styles.button}
            x={indent}
            y={0}
            width={TOGGLE_WIDTH}
            height={height}
          >
            <Glyph look={look} name={collapsed ? 'forward' : 'down'} />
          </Box>
          <Box style={styles.heading} x={indent + TOGGLE_WIDTH} y={0} width={room} height={height}>
            <Label style={styles.parentName} tone={muted}>
              {title}
            </Label>
            {frame.metrics.nameWidth === 0 && <Badge canvas={canvas} summary={summary} note={note} />}
          </Box>
        </>
      )}
      {initials && (
        <Label fits style={styles.initials} x={row.width - 32}>
          {initials}
        </Label>
      )}
    </Box>
  );
});

export const FirstTaskPrompt = memo(function FirstTaskPrompt({
  canvas,
  projectId,
  y,
}: {
  canvas: Canvas;
  projectId: string;
  y: number;
}) {
  const { chart, frame, look } = canvas;
  const { metrics } = frame;
  const text = t`Type the first task`;
  const x = indentOf(metrics, 0) + 4;
  return (
    <Box
      label={text}
      onActivate={() => activateById(chart, { projectId }, 'add')}
      style={look.styles.heading}
      tone={look.styles.pressable}
      x={x}
      y={y}
      width={(metrics.nameWidth || frame.width) - x - 8}
      height={metrics.rowHeight}
    >
      <Glyph look={look} name="plus" />
      <Label style={look.styles.count}>{text}</Label>
    </Box>
  );
});

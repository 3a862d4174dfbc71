import { useChart } from '../chart';
import { indexOf } from '../scene/scene';
import { indentOf } from '../viewport/metrics';
import { yOfRow, type Canvas } from './canvas';
import { Box, Label } from './primitives/Primitives';
import { TOGGLE_WIDTH } from './rows/Names';

/** The row being reordered, and the line where it would land. */
export function LiftedRow({ canvas: { chart, frame, look } }: { canvas: Canvas }) {
  const sketch = useChart(chart, (state) => (state.sketch?.kind === 'lift' ? state.sketch : null));
  if (!sketch) return null;
  const { styles } = look;
  const { metrics } = frame;
  const { row, line } = sketch;
  const width = metrics.nameWidth + frame.width;
  const lineStart = line && row.node ? indentOf(metrics, line.depth) + TOGGLE_WIDTH : 8;
  return (
    <>
      <Box style={styles.vacated} y={yOfRow(frame, indexOf(row))} width={width} />
      <Box
        testID="lifted-row"
        style={styles.lifted}
        x={8}
        y={sketch.y - frame.originY + 2}
        width={(metrics.nameWidth || width) - 16}
      >
        <Label style={styles.parentName}>{row.node?.task.title ?? row.section.project.name}</Label>
      </Box>
      {line && (
        <Box style={styles.dropLine} x={lineStart} y={yOfRow(frame, line.row) - 1} width={width - lineStart - 8} />
      )}
    </>
  );
}

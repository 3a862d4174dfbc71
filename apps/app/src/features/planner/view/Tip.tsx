import type { TextStyle } from 'react-native';
import { estimateWidth } from '../scene/captions';
import { clamp } from '../scene/clamp';
import { xOfDay, yOfRow, type Canvas } from './canvas';
import { Box, Label } from './primitives/Primitives';

const LINE = 26;

interface TipProps {
  canvas: Canvas;
  row: number;
  day: number;
  /** The second tip of a row is on line 1, further from the bar. */
  line?: number;
  tone?: TextStyle;
  text: string;
}

/** Above the row, or below it at the top of the screen, and never off screen. */
export function Tip({ canvas: { chart, frame, look }, row, day, line = 0, tone, text }: TipProps) {
  const { x, y } = chart.viewport;
  const linesAbove = Math.max(0, Math.floor((yOfRow(frame, row) - y.offset + 1) / LINE));
  const distance = 0.75 * frame.metrics.rowHeight + (line < linesAbove ? line : line - linesAbove) * LINE;
  const wanted = estimateWidth(text, 12) + 20;
  const width = Math.min(x.screen - 8, wanted);
  const start = clamp(xOfDay(frame, day), x.offset + 4, x.offset + x.screen - width - 4);
  return (
    <Box
      style={look.styles.beside}
      x={start}
      y={yOfRow(frame, row) + (line < linesAbove ? -distance : distance)}
      width={x.offset + x.screen - start}
    >
      <Label style={look.styles.dates} tone={tone} fits={wanted === width}>
        {text}
      </Label>
    </Box>
  );
}

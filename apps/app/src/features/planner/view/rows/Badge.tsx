import type { Summary } from '@team-gantt/core/rules/rollup';
import { statusOf } from '@team-gantt/core/rules/status';
import type { Canvas } from '../canvas';
import { Label } from '../primitives/Primitives';
import { badgeText } from '../wording';

export function Badge({
  canvas: { look, today },
  summary,
  text = badgeText(summary, today),
}: {
  canvas: Canvas;
  summary: Summary;
  text?: string;
}) {
  const status = statusOf(summary, today);
  return (
    <Label fits style={look.styles.badge} tone={look.styles[status]}>
      {status === 'done' ? `✓ ${text}` : text}
    </Label>
  );
}

import type { Summary } from '@team-gantt/core/rules/rollup';
import { statusOf } from '@team-gantt/core/rules/status';
import type { Canvas } from '../canvas';
import { Label } from '../primitives/Primitives';
import { badgeText } from '../wording';

export function Badge({ canvas: { look, today }, summary }: { canvas: Canvas; summary: Summary }) {
  const status = statusOf(summary, today);
  const text = badgeText(summary, today);
  return (
    <Label fits style={look.styles.badge} tone={look.styles[status]}>
      {status === 'done' ? `✓ ${text}` : text}
    </Label>
  );
}

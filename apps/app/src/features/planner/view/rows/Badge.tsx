import type { Summary } from '@team-gantt/core/rules/rollup';
import { statusOf } from '@team-gantt/core/rules/status';
import type { Canvas } from '../canvas';
import { Label } from '../primitives/Primitives';
import { badgeText } from '../wording';

export function Badge({ canvas: { look, today }, summary, note }: { canvas: Canvas; summary: Summary; note: string }) {
  const status = statusOf(summary, today);
  const text = badgeText(summary, today, note);
  return (
    <Label fits style={look.styles.badge} tone={look.styles[note && status === 'upcoming' ? 'noted' : status]}>
      {status === 'done' ? `✓ ${text}` : text}
    </Label>
  );
}

import type { Summary } from '@team-gantt/core/rules/rollup';
import { statusOf } from '@team-gantt/core/rules/status';
import { initialsOf } from '@/components/initials';
import { joinFacts } from '@/i18n/facts';
import type { Canvas } from '../canvas';
import { Label } from '../primitives/Primitives';
import { badgeText } from '../wording';

interface BadgeProps {
  canvas: Canvas;
  summary: Summary;
  note: string;
  assignee?: string;
}

export function Badge({ canvas: { look, today }, summary, note, assignee }: BadgeProps) {
  const status = statusOf(summary, today);
  const text = (status === 'done' ? '✓ ' : '') + badgeText(summary, today, note);
  return (
    <Label fits style={look.styles.badge} tone={look.styles[note && status === 'upcoming' ? 'noted' : status]}>
      {assignee ? joinFacts([initialsOf(assignee), text]) : text}
    </Label>
  );
}

import type { Summary } from '@team-gantt/core/rules/rollup';
import { statusOf } from '@team-gantt/core/rules/status';
import { initialsOf } from '@/components/initials';
import { joinFacts } from '@/i18n/facts';
import type { Canvas } from '../canvas';
import type { Placement } from '../primitives/contract';
import { Label } from '../primitives/Primitives';
import { badgeText } from '../wording';

/** Without a place it stands in a line of captions. `y` is its row's. */
interface BadgeProps extends Pick<Placement, 'x' | 'y'> {
  canvas: Canvas;
  summary: Summary;
  note: string;
  assignee?: string;
}

export function Badge({ canvas: { look, today }, summary, note, assignee, x, y }: BadgeProps) {
  const status = statusOf(summary, today);
  const text = (status === 'done' ? '✓ ' : '') + badgeText(summary, today, note);
  return (
    <Label
      fits
      x={x}
      y={y}
      style={x === undefined ? look.styles.badge : look.styles.loneBadge}
      tone={look.styles[note && status === 'upcoming' ? 'noted' : status]}
    >
      {assignee ? joinFacts([initialsOf(assignee), text]) : text}
    </Label>
  );
}

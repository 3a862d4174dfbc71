import { memo } from 'react';
import type { Look } from './look';
import { Lines } from './primitives/Primitives';

const PATHS = {
  down: 'M4 6l4 4l4 -4',
  forward: 'M6 4l4 4l-4 4',
  plus: 'M8 3v10M3 8h10',
  more: 'M3 8h.5M7.75 8h.5M12.5 8h.5',
  comment: 'M4.5 3h7a2 2 0 0 1 2 2v4a2 2 0 0 1 -2 2h-4l-3 2.5v-2.5a2 2 0 0 1 -2 -2v-4a2 2 0 0 1 2 -2',
  check: 'M4.5 8.5l2.5 2.5l4.5 -5.5',
};

/** A row's small icon, as light to draw as the rest of the row. */
export const Glyph = memo(function Glyph({ name, look }: { name: keyof typeof PATHS; look: Look }) {
  const strokes = [{ path: PATHS[name], color: name === 'check' ? look.color.onAccent : look.color.muted }];
  return (
    <Lines
      style={look.styles.glyph}
      width={16}
      height={16}
      strokes={strokes}
      upright={name === 'check'}
      strokeWidth={name === 'more' || name === 'check' ? 2 : 1.4}
    />
  );
});

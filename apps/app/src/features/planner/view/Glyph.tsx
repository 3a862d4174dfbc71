import { memo } from 'react';
import type { Look } from './look';
import { Lines } from './primitives/Primitives';

const PATHS = {
  down: 'M4 6l4 4l4 -4',
  forward: 'M6 4l4 4l-4 4',
  back: 'M10 4l-4 4l4 4',
  plus: 'M8 3v10M3 8h10',
  more: 'M3 8h.5M7.75 8h.5M12.5 8h.5',
};

/** A row's small icon, as light to draw as the rest of the row. */
export const Glyph = memo(function Glyph({ name, look }: { name: keyof typeof PATHS; look: Look }) {
  const strokes = [{ path: PATHS[name], color: look.color.muted }];
  return (
    <Lines style={look.styles.glyph} width={16} height={16} strokes={strokes} strokeWidth={name === 'more' ? 2 : 1.4} />
  );
});

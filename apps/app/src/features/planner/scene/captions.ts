/** A stretch of the time axis, in pixels. */
export interface Stretch {
  left: number;
  right: number;
}

/** Room kept around a title inside a bar. */
export const TITLE_INSET = 8;
/** Room between a bar and what stands beside it, for arrows and the link dot. */
export const BAR_MARGIN = 18;
/** Beside a name column, the width of the pointer to a bar that is out of view. */
export const POINTER_WIDTH = 110;
/** A bar with less than this on screen counts as out of view. */
const STUB = 12;
/** A long title is cut short inside a bar with this much room, and put beside a smaller one. */
const AMPLE = 150;

/**
 * `pinned` stays at the screen's edge while the bar passes under it. `offStart` and `offEnd` point to a bar that is
 * out of view on that side.
 */
export interface Captions {
  title: 'inside' | 'after' | 'before' | 'pinned' | 'offStart' | 'offEnd';
  badge: 'after' | 'before' | 'inside' | 'pinned' | 'none';
}

function emsOf(char: string): number {
  if (char >= '\u1100') return 1;
  if (" iljtfr.,'I".includes(char)) return 0.31;
  return char <= 'Z' || char === 'm' || char === 'w' ? 0.7 : 0.58;
}

/** On a phone, each row asks for its title's and its badge's on every frame of sliding. */
const emsByText = new Map<string, number>();

/** Near enough to choose a layout: measuring would cost a layout pass for every row. */
export function estimateWidth(text: string, fontSize: number): number {
  let ems = emsByText.get(text);
  if (ems === undefined) {
    ems = 0;
    for (let i = 0; i < text.length && ems < 60; i++) ems += emsOf(text.charAt(i));
    if (emsByText.size > 2000) emsByText.clear();
    emsByText.set(text, ems);
  }
  return ems * fontSize;
}

/** With room to spare for a wider font than the estimate's. */
export const surelyFits = (text: string, fontSize: number, room: number): boolean =>
  text.length < 60 && estimateWidth(text, fontSize) * 1.4 <= room;

/** Where a bar's title and badge go so that they can be read. Without `screen`, its edges are not considered. */
export function placeCaptions(bar: Stretch, titleWidth: number, badgeWidth: number, screen: Stretch | null): Captions {
  const wanted = Math.min(AMPLE, titleWidth + TITLE_INSET + 4);
  if (!screen) return { title: bar.right - bar.left >= wanted ? 'inside' : 'after', badge: 'after' };
  if (bar.right < screen.left + STUB) return { title: 'offStart', badge: 'none' };
  if (bar.left > screen.right - STUB) return { title: 'offEnd', badge: 'none' };

  const shown = Math.min(bar.right, screen.right) - Math.max(bar.left, screen.left);
  const roomAfter = screen.right - bar.right - BAR_MARGIN;
  if (shown < wanted) {
    const before = roomAfter < wanted && bar.left - screen.left > roomAfter;
    return { title: before ? 'before' : 'after', badge: 'after' };
  }
  const title = bar.left < screen.left ? 'pinned' : 'inside';
  if (roomAfter >= badgeWidth || shown < wanted + badgeWidth - 4) return { title, badge: 'after' };
  return { title, badge: bar.right > screen.right ? 'pinned' : 'inside' };
}

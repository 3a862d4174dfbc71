export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

const GAP = 4;
const MARGIN = 12;

/**
 * Where a popover of about `size` goes, in window coordinates: below the anchor if it fits, else on the roomier side.
 * `edge` is the distance from the window's top when below, and from its bottom when above.
 */
export function place(anchor: Rect, size: Size, window: Size) {
  const roomBelow = window.height - anchor.y - anchor.height - GAP - MARGIN;
  const roomAbove = anchor.y - GAP - MARGIN;
  const below = roomBelow >= size.height || roomBelow >= roomAbove;
  const lastX = window.width - MARGIN - size.width;
  const x = anchor.x <= lastX ? anchor.x : Math.min(lastX, anchor.x + anchor.width - size.width);
  return {
    below,
    x: Math.max(MARGIN, x),
    edge: below ? anchor.y + anchor.height + GAP : window.height - anchor.y + GAP,
    maxHeight: below ? roomBelow : roomAbove,
  };
}

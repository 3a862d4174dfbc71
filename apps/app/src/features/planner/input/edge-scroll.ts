import { clamp } from '../scene/clamp';
import { HEADER_HEIGHT } from '../viewport/metrics';
import type { Viewport } from '../viewport/viewport';
import type { Drag } from './drags';
import type { Point } from './hit-test';

const EDGE = 32;
/** Pixels a frame, at the very edge. */
const SPEED = 12;

/** A drag that began near an edge scrolls only once it has moved towards it. */
function speedAt(at: number, from: number, length: number): number {
  const past = at < from ? Math.min(0, at - EDGE) : at > from ? Math.max(0, at - length + EDGE) : 0;
  return Math.round(clamp(past / EDGE, -2, 2) * SPEED);
}

/** How far the chart scrolls in a frame, or null unless the pointer is near an edge. */
export function edgeSpeed({ x, y, metrics }: Viewport, { scrolls }: Drag, origin: Point, point: Point): Point | null {
  const dx = scrolls.x ? speedAt(point.x - metrics.nameWidth, origin.x - metrics.nameWidth, x.screen) : 0;
  const dy = scrolls.y ? speedAt(point.y - HEADER_HEIGHT, origin.y - HEADER_HEIGHT, y.screen) : 0;
  return dx === 0 && dy === 0 ? null : { x: dx, y: dy };
}

/** Returns whether the chart moved. */
export function scrollBy(viewport: Viewport, distance: Point): boolean {
  const { x, y } = viewport;
  const before = [x.position, y.position];
  viewport.moveTo(x.position + distance.x, y.position + distance.y);
  return x.position !== before[0] || y.position !== before[1];
}

import { clamp } from './clamp';

/** How far an arrow runs straight out of one bar and into the next. */
const LEAD_OUT = 8;
export const LEAD_IN = 11;
const CORNER = 4;

export type Point = readonly [x: number, y: number];

/** Towards later days, or earlier ones. */
export type Heading = 1 | -1;

/**
 * The corners of an arrow between two bars, whichever is higher. It heads `out` towards later days when it leaves a
 * bar's end, and `into` them when it reaches a bar's start.
 */
export function route(
  [x1, y1]: Point,
  [x2, y2]: Point,
  rowHeight: number,
  out: Heading = 1,
  into: Heading = 1,
): Point[] {
  const [exit, entry] = [x1 + out * LEAD_OUT, x2 - into * LEAD_IN];
  const ahead = (entry - exit) * out >= 0;
  if (ahead || out !== into) {
    const trunk = ahead && out !== into ? entry : exit;
    return [
      [x1, y1],
      [trunk, y1],
      [trunk, y2],
      [x2, y2],
    ];
  }
  const lane = y2 - (Math.sign(y2 - y1) * rowHeight) / 2;
  return [
    [x1, y1],
    [exit, y1],
    [exit, lane],
    [entry, lane],
    [entry, y2],
    [x2, y2],
  ];
}

/** How far from a corner its curve begins, on the way to a point that far off. */
const bend = (distance: number) => clamp(distance / 2, -CORNER, CORNER);

/** A route as an SVG path, with round corners and a head, moved by `dx` and `dy`. */
export function pathOf(points: readonly Point[], dx: number, dy: number): string {
  let path = '';
  for (let i = 0; i < points.length; i++) {
    const point = points[i] as Point;
    const before = points[i - 1];
    const after = points[i + 1];
    const x = point[0] + dx;
    const y = point[1] + dy;
    if (!before) path += `M${x} ${y}`;
    else if (!after) path += `L${x} ${y}${before[0] < point[0] ? 'm-4 -4l4 4l-4 4' : 'm4 -4l-4 4l4 4'}`;
    else {
      path += `L${x + bend(before[0] - point[0])} ${y + bend(before[1] - point[1])}`;
      path += `Q${x} ${y} ${x + bend(after[0] - point[0])} ${y + bend(after[1] - point[1])}`;
    }
  }
  return path;
}

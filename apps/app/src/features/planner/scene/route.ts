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

/** The point just short of `corner` on the way to `other`. */
const beside = ([x, y]: Point, other: Point) =>
  `${x + clamp((other[0] - x) / 2, -CORNER, CORNER)} ${y + clamp((other[1] - y) / 2, -CORNER, CORNER)}`;

/** A route as an SVG path, with round corners and a head. */
export function pathOf(points: readonly Point[]): string {
  let path = '';
  points.forEach((point, i) => {
    const [before, after] = [points[i - 1], points[i + 1]];
    const at = `${point[0]} ${point[1]}`;
    if (!before) path += `M${at}`;
    else if (after) path += `L${beside(point, before)}Q${at} ${beside(point, after)}`;
    else path += `L${at}${before[0] < point[0] ? 'm-4 -4l4 4l-4 4' : 'm4 -4l-4 4l4 4'}`;
  });
  return path;
}

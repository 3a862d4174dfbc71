/** Which movements of a finger the chart takes for itself. The others scroll. */
export type Claim = 'none' | 'sideways' | 'any';

/** How far a finger moves before its direction counts. It is less than any platform needs to start scrolling. */
const SLOP = 7;

/** What a movement turns out to be, or null while it is too small to tell. Phones run it on the UI thread. */
export function judge(claim: Claim, dx: number, dy: number): 'drag' | 'scroll' | null {
  'worklet';
  if (Math.hypot(dx, dy) < SLOP) return null;
  return claim === 'any' || (claim === 'sideways' && Math.abs(dx) > Math.abs(dy)) ? 'drag' : 'scroll';
}

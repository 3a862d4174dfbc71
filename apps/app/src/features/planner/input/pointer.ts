import { lengthOf } from '@team-gantt/core/rules/rollup';
import { tick } from '@/platform/haptics';
import type { Chart } from '../chart';
import { mayEdit } from '../rights';
import { idOf, indexOf } from '../scene/scene';
import { judge, type Claim } from './claim';
import { dragFor, isOnBar, mayLift } from './choose-drag';
import type { Drag } from './drags';
import { edgeSpeed, scrollBy } from './edge-scroll';
import { hitTest, type Hit, type Point } from './hit-test';
import { openMenu, tap, type Picking } from './taps';

const MOUSE_SLOP = 4;
/** How long a finger rests on a bar that fills the screen before it may drag it. */
const REST_MS = 200;
const LONG_PRESS_MS = 400;

interface Touchdown {
  origin: Point;
  /** The same point in the window, for a menu. */
  inWindow: Point;
  finger: boolean;
  picking?: Picking;
}

interface Press extends Touchdown {
  hit: Hit;
  long: boolean;
}

type State =
  | { name: 'idle' }
  | { name: 'pressed' | 'lifted'; press: Press; claim: Claim }
  | { name: 'dragging'; press: Press; drag: Drag; point: Point };

/** The one gesture handler of the whole timeline. Each shell feeds it its platform's events. */
export class Pointer {
  /** Set by a shell that must know in advance which movements to keep from its scrollers. */
  onClaim: ((claim: Claim) => void) | null = null;
  private state: State = { name: 'idle' };
  private timers: ReturnType<typeof setTimeout>[] = [];
  private frame: number | null = null;
  private stopFollowing: (() => void) | null = null;

  constructor(private readonly chart: Chart) {}

  /** Whether the chart has taken the gesture, so that it must not scroll. */
  get isHolding(): boolean {
    return this.state.name === 'dragging' || this.state.name === 'lifted';
  }

  /** Whether letting go now opens a menu. */
  get isLongPress(): boolean {
    return (this.state.name === 'pressed' || this.state.name === 'lifted') && this.state.press.long;
  }

  down(touchdown: Touchdown): void {
    this.cancel();
    const { origin, finger } = touchdown;
    const hit = hitTest(this.chart, origin, finger);
    const press = { ...touchdown, hit, long: false };
    const claim = (next: Claim, name: 'pressed' | 'lifted' = 'pressed') => {
      this.state = { name, press, claim: next };
      this.onClaim?.(next);
    };
    if (hit.zone !== 'row' || !finger) return claim('none');

    const { row } = hit;
    const onDot = hit.part === 'startDot' || hit.part === 'endDot';
    const { x, dayWidth, metrics } = this.chart.viewport;
    const { typing } = this.chart.state;
    if (row.kind === 'task' && isOnBar(hit) && mayEdit(row)) {
      const start = row.node.summary.startDate * dayWidth - x.position;
      const free = Math.max(0, start) + Math.max(0, x.screen - start - lengthOf(row.node.summary) * dayWidth);
      claim(hit.part === 'bar' && free < 24 ? 'none' : 'sideways');
      this.timers.push(setTimeout(() => claim('sideways'), REST_MS));
    } else claim(onDot ? 'any' : 'none');

    if ((row.kind !== 'project' && row.kind !== 'task') || onDot || typing) return;
    const lift = () => {
      tick();
      press.long = true;
      if (!mayLift(row)) return this.chart.select(row);
      claim('any', 'lifted');
      this.chart.set({
        selected: idOf(row),
        sketch: { kind: 'lift', row, y: indexOf(row) * metrics.rowHeight, line: null },
      });
    };
    this.timers.push(setTimeout(lift, LONG_PRESS_MS));
  }

  move(point: Point): void {
    const { state } = this;
    if (state.name === 'idle') return;
    if (state.name === 'dragging') {
      state.point = point;
      state.drag.move(point);
      return this.scrollSoon();
    }
    const { press } = state;
    const [dx, dy] = [point.x - press.origin.x, point.y - press.origin.y];
    const verdict = press.finger ? judge(state.claim, dx, dy) : Math.hypot(dx, dy) >= MOUSE_SLOP && 'drag';
    if (!verdict) return;
    const drag =
      verdict === 'drag' &&
      dragFor(this.chart, press.hit, press.origin, state.name === 'lifted', Math.abs(dx) > Math.abs(dy));
    this.cancel();
    if (!drag) return;
    if (press.hit.zone === 'row' && press.hit.part !== 'grid') this.chart.select(press.hit.row);
    this.state = { name: 'dragging', press, drag, point };
    drag.move(point);
    this.stopFollowing = this.chart.store.subscribe(
      (now, before) => now.revision !== before.revision && this.refresh(),
    );
  }

  /** Returns the tap, if it was one, for the shell to run once its platform agrees. */
  up(): (() => void) | null {
    const { state } = this;
    this.stopFollowing?.();
    if (state.name === 'dragging') state.drag.drop();
    this.cancel();
    if (state.name === 'idle' || state.name === 'dragging') return null;
    const { hit, long, inWindow, picking = null } = state.press;
    if (long) openMenu(this.chart, hit, inWindow);
    return long ? null : () => tap(this.chart, hit, picking);
  }

  cancel(): void {
    for (const timer of this.timers.splice(0)) clearTimeout(timer);
    if (this.frame !== null) cancelAnimationFrame(this.frame);
    this.frame = null;
    this.stopFollowing?.();
    if (this.isHolding) this.chart.set({ preview: null, sketch: null, nameWidth: null });
    this.state = { name: 'idle' };
  }

  /** The chart moved under a still pointer, by the wheel or by someone else's edit. */
  refresh(): void {
    if (this.state.name === 'dragging') this.state.drag.move(this.state.point);
  }

  hover(point: Point | null): void {
    const hit = point && hitTest(this.chart, point, false);
    const id = hit?.zone === 'row' && hit.row.kind === 'task' ? idOf(hit.row) : null;
    if (id?.taskId !== this.chart.state.hovered?.taskId) this.chart.set({ hovered: id });
  }

  private get edgeSpeed(): Point | null {
    const { state } = this;
    return state.name === 'dragging'
      ? edgeSpeed(this.chart.viewport, state.drag, state.press.origin, state.point)
      : null;
  }

  private scrollSoon(): void {
    if (!this.edgeSpeed) return;
    this.frame ??= requestAnimationFrame(() => {
      this.frame = null;
      const { state, edgeSpeed: speed } = this;
      if (state.name === 'dragging' && speed && scrollBy(this.chart.viewport, speed)) this.move(state.point);
    });
  }
}

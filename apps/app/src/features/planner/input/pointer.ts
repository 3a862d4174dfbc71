import { lengthOf } from '@team-gantt/core/rules/rollup';
import { tick } from '@/platform/haptics';
import type { Chart } from '../chart';
import { mayArrange, mayEdit } from '../rights';
import { idOf, indexOf } from '../scene/scene';
import { judge, type Claim } from './claim';
import {
  dragBar,
  dragDivider,
  dragLink,
  dragStrip,
  dragToCreate,
  reorderProject,
  reorderTask,
  type Drag,
} from './drags';
import { scrollAtEdges } from './edge-scroll';
import { hitTest, type Hit, type Point } from './hit-test';
import { tap } from './taps';

const MOUSE_SLOP = 4;
/** How long a finger rests on a bar that fills the screen before it may drag it. */
const REST_MS = 200;
const LONG_PRESS_MS = 400;

interface Press {
  hit: Hit;
  origin: Point;
  finger: boolean;
}

type State =
  | { name: 'idle' }
  | { name: 'pressed' | 'lifted'; press: Press; claim: Claim }
  | { name: 'dragging'; press: Press; drag: Drag; point: Point };

const isOnBar = (hit: Hit): hit is Hit & { part: 'bar' | 'start' | 'end' } =>
  hit.zone === 'row' && (hit.part === 'bar' || hit.part === 'start' || hit.part === 'end');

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

  down(origin: Point, finger: boolean): void {
    this.cancel();
    const hit = hitTest(this.chart, origin, finger);
    const press = { hit, origin, finger };
    const claim = (next: Claim, name: 'pressed' | 'lifted' = 'pressed') => {
      this.state = { name, press, claim: next };
      this.onClaim?.(next);
    };
    if (hit.zone !== 'row' || !finger) return claim('none');

    const { row } = hit;
    const { x, dayWidth, metrics } = this.chart.viewport;
    const { typing } = this.chart.state;
    if (row.kind === 'task' && isOnBar(hit) && mayEdit(row)) {
      const start = row.node.summary.startDate * dayWidth - x.position;
      const free = Math.max(0, start) + Math.max(0, x.screen - start - lengthOf(row.node.summary) * dayWidth);
      claim(hit.part === 'bar' && free < 24 ? 'none' : 'sideways');
      this.timers.push(setTimeout(() => claim('sideways'), REST_MS));
    } else claim(hit.part === 'dot' ? 'any' : 'none');

    const mayLift = row.kind === 'project' || (row.kind === 'task' && mayArrange(row.section));
    if (!mayLift || hit.part === 'dot' || typing) return;
    const lift = () => {
      tick();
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
    const drag = verdict === 'drag' && this.dragFor(press, state.name === 'lifted', Math.abs(dx) > Math.abs(dy));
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
    return state.name === 'pressed' ? () => tap(this.chart, state.press.hit) : null;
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

  private dragFor({ hit, origin }: Press, lifted: boolean, sideways: boolean): Drag | null {
    const { chart } = this;
    if (hit.zone === 'divider') return dragDivider(chart);
    if (hit.zone === 'strip' || hit.zone === 'lane') return dragStrip(chart, origin);
    const section = hit.zone === 'row' ? hit.row.section : chart.scene.sections.at(-1);
    const arranges = section !== undefined && mayArrange(section);
    const mayCreate = arranges && sideways && origin.x > chart.viewport.metrics.nameWidth;
    if (hit.zone !== 'row') return hit.zone === 'below' && mayCreate ? dragToCreate(chart, undefined, origin) : null;

    const { row, part } = hit;
    if (row.kind === 'project') return reorderProject(chart, row, origin);
    if (row.kind !== 'task') return row.kind === 'empty' && mayCreate ? dragToCreate(chart, row, origin) : null;
    if (part === 'dot') return dragLink(chart, row);
    if (isOnBar(hit) && (sideways || !lifted)) return mayEdit(row) ? dragBar(chart, row, hit.part, origin) : null;
    if (lifted || part === 'name' || part === 'toggle') return arranges ? reorderTask(chart, row, origin) : null;
    return mayCreate ? dragToCreate(chart, row, origin) : null;
  }

  private scrollSoon(): void {
    this.frame ??= requestAnimationFrame(() => {
      this.frame = null;
      const { state } = this;
      if (state.name === 'dragging' && scrollAtEdges(this.chart.viewport, state.drag, state.press.origin, state.point))
        this.move(state.point);
    });
  }
}

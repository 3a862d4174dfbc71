import { LAST_DAY, type Day } from '@team-gantt/core/model/day';
import type { Dates } from '@team-gantt/core/model/records';
import { createStore } from 'zustand';
import type { Stretch } from '../scene/captions';
import { clamp } from '../scene/clamp';
import { sameFields } from '../scene/same-fields';
import { daysToDraw, mostTiles, tilesToDraw, type DrawnDays } from './drawn';
import { DAY_WIDTHS, TILE_ROWS, type Metrics } from './metrics';
import { ScrollAxis } from './scroll-axis';

/** Empty room under the last row, so that nothing floating covers it. */
const ROOM_BELOW = 120;
/** How far across the screen a day is put when jumping to it. */
const FOCUS = 0.33;
const REST_MS = 140;
/** How long after a whole new screen the margins around it are drawn, unless scrolling needs them sooner. */
const MARGINS_MS = 250;

/** What turns days and rows into the scroller's pixels. It changes on zoom and resize, and rarely on scrolling. */
export interface Frame {
  metrics: Metrics;
  dayWidth: number;
  originX: number;
  originY: number;
  contentWidth: number;
  /** The size of the grid on screen, without the header and the name column. */
  width: number;
  height: number;
}

export interface ViewportState {
  frame: Frame;
  contentHeight: number;
  /** The days and tiles to draw. */
  days: DrawnDays;
  firstTile: number;
  endTile: number;
  /** What the screen shows, for captions that keep clear of its edges. Null while those are not kept up. */
  screen: Stretch | null;
  /** The same as of the last rest. Rows off the screen make do with it. */
  restingScreen: Stretch | null;
  /** The first day that the screen mostly shows. */
  firstShownDay: Day;
  /** Whether the user is scrolling. */
  moving: boolean;
  /** Rises when the scroller must be put at the axes' offsets. */
  jumps: number;
}

/** Where the screen is, in terms that survive a change of size. */
export interface Position {
  day: number;
  row: number;
  dayWidth: number;
}

export const tilePool = ({ height, metrics }: Frame): number => mostTiles(height, metrics.rowHeight);

export class Viewport {
  readonly x = new ScrollAxis(60_000);
  readonly y = new ScrollAxis(4_600_000);
  readonly store;
  /** Set by the shell: scrolls smoothly to the offsets. */
  glide: ((x: number, y: number) => void) | null = null;
  onRest: (() => void) | null = null;
  private rowCount = 0;
  private sliding = false;
  /** Whether the days and the rows just off the screen are drawn too. */
  private margins = { days: false, rows: false };
  private marginsTimer: ReturnType<typeof setTimeout> | undefined;
  private restTimer: ReturnType<typeof setTimeout> | null = null;

  constructor(
    public metrics: Metrics,
    public dayWidth: number,
  ) {
    this.store = createStore<ViewportState>(() => this.derive(null, false));
  }

  get isMoving(): boolean {
    return this.restTimer !== null;
  }

  get hasMargins(): boolean {
    return this.margins.rows;
  }

  get position(): Position {
    return {
      day: this.x.position / this.dayWidth,
      row: this.y.position / this.metrics.rowHeight,
      dayWidth: this.dayWidth,
    };
  }

  /** The day at the spot that jumps aim for. */
  get centralDay(): Day {
    return this.store.getState().firstShownDay + this.daysBeforeFocus;
  }

  private get daysBeforeFocus(): number {
    return Math.floor((this.x.screen * FOCUS) / this.dayWidth);
  }

  /** Whether the screen shows at least half a day of the dates. */
  shows({ startDate, endDate }: Dates): boolean {
    const { position, screen } = this.x;
    return (endDate + 0.5) * this.dayWidth > position && (startDate + 0.5) * this.dayWidth < position + screen;
  }

  resize(width: number, height: number): void {
    this.x.screen = Math.max(0, width);
    this.y.screen = Math.max(0, height);
    this.moveTo(this.x.position, this.y.position);
  }

  setMetrics(metrics: Metrics): void {
    const { row } = this.position;
    this.metrics = metrics;
    this.moveTo(this.x.position, row * metrics.rowHeight);
  }

  /** `shift` is how many rows came or went above the screen, which must not push its content about. */
  setRowCount(rowCount: number, shift = 0): void {
    if (rowCount === this.rowCount && shift === 0) return;
    if (Math.abs(rowCount - this.rowCount - shift) > TILE_ROWS) this.margins.rows = false;
    this.rowCount = rowCount;
    this.moveTo(this.x.position, this.y.position + shift * this.metrics.rowHeight);
  }

  /** The shell reports the scroller's offsets. */
  scrolled(offsetX: number, offsetY: number): void {
    const movedX = Math.abs(offsetX - this.x.offset) >= 1;
    if (!movedX && Math.abs(offsetY - this.y.offset) < 1) return;
    this.x.position = this.x.origin + offsetX;
    this.y.position = this.y.origin + offsetY;
    this.sliding ||= movedX;
    this.margins = { days: true, rows: true };
    this.restLater(() => this.moveTo(this.x.position, this.y.position));
    this.publish(false);
  }

  moveTo(x: number, y: number): void {
    const before = [this.x.offset, this.y.offset];
    this.x.moveTo(x, Math.round((LAST_DAY + 1) * this.dayWidth));
    this.y.moveTo(y, Math.max(this.y.screen, this.rowCount * this.metrics.rowHeight + ROOM_BELOW));
    this.publish(!sameFields(before, [this.x.offset, this.y.offset]));
    if (!this.isMoving) this.onRest?.();
    if (!this.hasMargins) this.drawMarginsLater();
  }

  /** Glides when the way is short, and jumps otherwise. */
  travelTo(x: number, y = this.y.position): void {
    const near = Math.abs(x - this.x.position) < 2 * this.x.screen && Math.abs(y - this.y.position) < 2 * this.y.screen;
    if (near && this.glide && this.x.holds(x) && this.y.holds(y)) this.glide(x - this.x.origin, y - this.y.origin);
    else this.moveTo(x, y);
  }

  /** The position that puts the day where the eye expects it, with whole days from the screen's edge. */
  xForDay(day: Day): number {
    return (day - this.daysBeforeFocus) * this.dayWidth;
  }

  /** The nearest position from which the row can be seen. */
  yForRow(row: number): number {
    const { rowHeight } = this.metrics;
    return Math.min(row * rowHeight, Math.max(this.y.position, (row + 2) * rowHeight - this.y.screen));
  }

  /** Keeps what is under `anchor`, in pixels from the grid's edge, where it is. */
  zoomTo(dayWidth: number, anchor = this.x.screen * FOCUS): void {
    const day = (this.x.position + anchor) / this.dayWidth;
    this.dayWidth = clamp(dayWidth, DAY_WIDTHS.min, DAY_WIDTHS.max);
    this.moveTo(day * this.dayWidth - anchor, this.y.position);
  }

  dispose(): void {
    clearTimeout(this.marginsTimer);
    if (this.restTimer) clearTimeout(this.restTimer);
    this.marginsTimer = undefined;
    this.restTimer = null;
  }

  private drawMarginsLater(): void {
    this.marginsTimer ??= setTimeout(() => {
      this.marginsTimer = undefined;
      this.margins = { days: true, rows: true };
      this.publish(false);
    }, MARGINS_MS);
  }

  private restLater(rest: () => void): void {
    this.dispose();
    this.restTimer = setTimeout(() => {
      this.restTimer = null;
      this.sliding = false;
      rest();
    }, REST_MS);
  }

  private publish(jumped: boolean): void {
    const previous = this.store.getState();
    const next = this.derive(previous, jumped);
    if (!sameFields(previous, next)) this.store.setState(next);
  }

  private derive(previous: ViewportState | null, jumped: boolean): ViewportState {
    const { x, y, metrics, dayWidth } = this;
    const keep = <T extends object | null>(old: T | undefined, next: T) => (sameFields(old, next) ? (old as T) : next);
    // Beside a name column the titles can be read anyway, so the captions wait until sliding stops.
    const left = this.sliding ? Math.round(x.position / 8) * 8 : x.position;
    const screen = keep(
      previous?.screen,
      this.sliding && metrics.nameWidth > 0 ? null : { left, right: left + x.screen },
    );
    const frame = {
      metrics,
      dayWidth,
      originX: x.origin,
      originY: y.origin,
      contentWidth: x.size,
      width: x.screen,
      height: y.screen,
    };
    return {
      frame: keep(previous?.frame, frame),
      contentHeight: y.size,
      days: keep(previous?.days, daysToDraw(x, dayWidth, this.margins.days)),
      ...tilesToDraw(y, metrics.rowHeight, this.margins.rows),
      screen,
      restingScreen: this.sliding && previous ? previous.restingScreen : screen,
      firstShownDay: Math.round(x.position / dayWidth),
      moving: this.isMoving,
      jumps: (previous?.jumps ?? 0) + Number(jumped),
    };
  }
}

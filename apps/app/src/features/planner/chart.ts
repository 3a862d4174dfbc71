import type { Day } from '@team-gantt/core/model/day';
import { isWithin } from '@team-gantt/core/state/nodes';
import { PlanState } from '@team-gantt/core/state/plan-state';
import type { ReplicaEvent } from '@team-gantt/core/sync/replica';
import { createStore, useStore } from 'zustand';
import { replica } from '@/data/replica';
import { today } from '@/data/today';
import { FIRST_STATE, type ChartState, type Typing } from './chart-state';
import type { Criteria } from './find/criteria';
import { sectionsNear } from './scene/near';
import { EVERY_ROW, joined, NO_ROW, reachOfWrite } from './scene/reach';
import { idOf, indexOf, Scene, type Row } from './scene/scene';
import { lastPosition, rememberPosition } from './viewport/last-position';
import { TILE_ROWS, type Metrics } from './viewport/metrics';
import { Viewport, type ViewportState } from './viewport/viewport';

const wholeScene = (state: PlanState) => new Scene(state);

/** The timeline's state: the scene, where the screen is on it, and what the user is doing. */
export class Chart {
  scene = new Scene(new PlanState());
  readonly viewport: Viewport;
  readonly store = createStore<ChartState>(() => FIRST_STATE);
  /** Set by the shell: gives the keyboard back to the timeline. */
  focus: (() => void) | null = null;
  /** Set by the search field. */
  focusSearch: (() => void) | null = null;
  private sceneFor = wholeScene;
  /** The top row on screen before a filter took over. */
  private wholeRow = 0;
  private readonly requested = new Set<string>();

  constructor(metrics: Metrics) {
    this.viewport = new Viewport(metrics, lastPosition().dayWidth ?? metrics.dayWidths.days);
  }

  get state(): ChartState {
    return this.store.getState();
  }

  get selectedRow(): Row | undefined {
    return this.scene.find(this.state.selected);
  }

  /** Whether the shell has measured the screen, without which nothing can be scrolled into view. */
  get isOpen(): boolean {
    return this.viewport.onRest !== null;
  }

  /** The day that the screen is about: the one jumped to, or else today, for as long as it shows. */
  get focusDay(): Day {
    const { viewport } = this;
    if (!this.isOpen) return today();
    const isShown = (day: Day | null) => day !== null && viewport.shows({ startDate: day, endDate: day });
    return [this.state.markedDay, today()].find(isShown) ?? viewport.centralDay;
  }

  set(state: Partial<ChartState>): void {
    this.store.setState(state);
  }

  /** Follows the replica until the returned function is called. */
  connect(): () => void {
    this.renewScene();
    this.sceneChanged();
    this.openOnce();
    const stops = [
      replica.subscribe((event) => this.follow(event)),
      this.viewport.store.subscribe(
        (now, before) => (now.firstTile !== before.firstTile || now.endTile !== before.endTile) && this.loadInView(),
      ),
    ];
    return () => {
      for (const stop of stops) stop();
      this.viewport.dispose();
    };
  }

  /** The shell reports the grid's size. */
  resize(width: number, height: number): void {
    const { viewport } = this;
    const dates = this.selectedRow?.node?.summary;
    const wasShown = dates && viewport.shows(dates);
    viewport.resize(width, height);
    // The side panel must not cover the bar that opened it.
    if (wasShown && !viewport.shows(dates)) viewport.travelTo(viewport.xForDay(dates.startDate));
    this.openOnce();
  }

  select(row: Row | undefined): void {
    this.set({ selected: row ? idOf(row) : null, nudged: false });
  }

  find(criteria: Partial<Criteria>): void {
    this.set({ criteria: { ...this.state.criteria, ...criteria } });
  }

  /** Shows other rows, from their top. Without `sceneFor` it returns to all of them, at the selected one if any. */
  showScene(sceneFor = wholeScene): void {
    const { viewport } = this;
    if (sceneFor === this.sceneFor) return;
    if (this.sceneFor === wholeScene) this.wholeRow = viewport.position.row;
    this.sceneFor = sceneFor;
    this.renewScene();
    this.sceneChanged();
    viewport.moveTo(viewport.x.position, sceneFor === wholeScene ? this.wholeRow * viewport.metrics.rowHeight : 0);
    if (sceneFor === wholeScene && this.selectedRow) this.showRow(indexOf(this.selectedRow));
  }

  /** Call after changing the scene's listing. */
  layOut(): void {
    this.scene.layOut();
    this.sceneChanged();
  }

  type(typing: Typing | null): void {
    this.scene.holdOpen(typing?.kind === 'add' ? typing.place : null);
    this.set({ typing });
    this.sceneChanged();
  }

  goToDay(day: Day): void {
    this.set({ markedDay: day });
    this.viewport.travelTo(this.viewport.xForDay(day));
  }

  /** Scrolls no further than it takes to show the row. */
  showRow(index: number): void {
    this.viewport.moveTo(this.viewport.x.position, this.viewport.yForRow(index));
  }

  /** Also scrolls sideways, if the row's bar is out of view. */
  showBar(row: Row): void {
    const { viewport } = this;
    const dates = row.node ? row.node.summary : row.section.tree?.summary;
    if (!dates || viewport.shows(dates)) this.showRow(indexOf(row));
    else viewport.travelTo((dates.startDate - 1) * viewport.dayWidth, viewport.yForRow(indexOf(row)));
  }

  /** Goes to where the chart was left, as soon as there are both rows and a screen. */
  private openOnce(): void {
    const { viewport } = this;
    if (this.isOpen || viewport.x.screen === 0 || this.scene.state !== replica.state) return;
    const { day, row = 0 } = lastPosition();
    viewport.moveTo(
      day === undefined ? viewport.xForDay(today()) : day * viewport.dayWidth,
      row * viewport.metrics.rowHeight,
    );
    viewport.onRest = () => {
      const { position } = viewport;
      rememberPosition(this.sceneFor === wholeScene ? position : { ...position, row: this.wholeRow });
    };
    this.sceneChanged();
  }

  /** The row that stays put on screen when others come or go above it: the one being dragged, or else the top one. */
  private anchorRow(): Row | undefined {
    const top = Math.floor(this.viewport.position.row);
    return this.state.preview ? this.selectedRow : top > 0 ? this.scene.rowAt(top) : undefined;
  }

  private follow(event: ReplicaEvent): void {
    if (event.type !== 'written' && event.type !== 'loaded') return;
    const anchor = this.anchorRow();
    const before = anchor && indexOf(anchor);

    if (event.type === 'written') this.scene.apply(event);
    else if (this.scene.state === replica.state) this.scene.layOut();
    else this.renewScene();
    const after = anchor && this.scene.find(idOf(anchor));
    // The screen does not go along with a row that was itself moved or collapsed.
    const leftItsPlace =
      event.type === 'written' &&
      (event.rows.views.length > 0 ||
        (after?.node && event.moved.get(after.section.id)?.some((node) => isWithin(after.node, node))));
    // Any edit can move the critical path anywhere.
    const reach = event.type === 'written' && !this.state.showsCritical ? reachOfWrite(this.scene, event) : EVERY_ROW;
    this.sceneChanged(after && before !== undefined && !leftItsPlace ? indexOf(after) - before : 0, reach);
  }

  private renewScene(): void {
    const { typing } = this.state;
    this.scene = this.sceneFor(replica.state);
    if (typing?.kind === 'add') this.scene.holdOpen(typing.place);
  }

  private sceneChanged(rowsGainedAbove = 0, reach = EVERY_ROW): void {
    this.viewport.setRowCount(this.scene.rowCount, rowsGainedAbove);
    const { changed } = this.state;
    const revision = this.state.revision + 1;
    this.set({
      revision,
      changed:
        reach === EVERY_ROW ? { since: revision, reach: NO_ROW } : { ...changed, reach: joined(changed.reach, reach) },
    });
    this.loadInView();
  }

  private loadInView(): void {
    if (!this.isOpen) return;
    const { firstTile, endTile } = this.viewport.store.getState();
    const [top, bottom] = [firstTile * TILE_ROWS, endTile * TILE_ROWS];
    const sections = this.viewport.hasMargins
      ? sectionsNear(this.scene, top, bottom)
      : this.scene.sectionsIn(top, bottom);
    const ids = sections.filter((section) => !section.tree && !this.requested.has(section.id)).map(({ id }) => id);
    if (ids.length === 0) return;
    for (const id of ids) this.requested.add(id);
    void replica.load(ids).then(() => ids.forEach((id) => this.requested.delete(id)));
  }
}

export const useChart = <T>(chart: Chart, select: (state: ChartState) => T): T => useStore(chart.store, select);

export const useViewport = <T>(chart: Chart, select: (state: ViewportState) => T): T =>
  useStore(chart.viewport.store, select);

import { fromStart } from '@/ui/direction';
import type { Chart } from '../../chart';
import { runCommand } from '../../input/commands';
import { hitTest, type Point } from '../../input/hit-test';
import { Pointer } from '../../input/pointer';
import { openMenu } from '../../input/taps';

const UNUSED_EVENTS = [
  'mousedown',
  'mousemove',
  'mouseover',
  'mouseout',
  'pointerover',
  'pointerout',
  'gotpointercapture',
  'lostpointercapture',
  'scrollend',
  'touchmove',
] as const;

const isZoom = (event: Event) => event instanceof WheelEvent && (event.ctrlKey || event.metaKey);
const isField = (target: EventTarget | null) => target instanceof HTMLInputElement;

/**
 * Feeds the chart a browser's mouse, pen, touch, wheel and scroll events. `grip` is an empty child that holds the
 * pointer during a drag: a cursor set on the scroller itself would restyle every row.
 */
export function listenToPointers(chart: Chart, element: HTMLElement, grip: HTMLElement, signal: AbortSignal): Pointer {
  const { viewport } = chart;
  const pointer = new Pointer(chart);
  const on = <Name extends keyof HTMLElementEventMap>(
    name: Name,
    listener: (event: HTMLElementEventMap[Name]) => void,
    target: EventTarget = element,
  ) => target.addEventListener(name, listener as EventListener, { signal, passive: false });

  // Measuring forces a layout, so it is done as a pointer arrives, not as it moves.
  let corner = element.getBoundingClientRect();
  const measure = () => (corner = element.getBoundingClientRect());
  const xOf = (clientX: number) => fromStart(clientX - corner.left, corner.width);
  const pointOf = ({ clientX, clientY }: { clientX: number; clientY: number }): Point => ({
    x: xOf(clientX),
    y: clientY - corner.top,
  });
  let tap: (() => void) | null = null;
  let byTouch = false;
  let openedMenu = false;
  let cursor = '';

  /** A drag or a pinch, which must reach the listener that keeps it from scrolling. */
  const isOwnTouch = (event: Event) =>
    event.type === 'touchmove' && (pointer.isHolding || (event as TouchEvent).touches.length > 1);

  // React and react-native-web would walk the whole tree of screens for each of these events, and use none of them.
  const intercept = <Name extends keyof WindowEventMap>(
    name: Name,
    listener?: (event: WindowEventMap[Name]) => void,
  ) => {
    const handle = (event: WindowEventMap[Name]) => {
      if (!(event.target instanceof Node) || !element.contains(event.target) || isField(event.target)) return;
      if (isZoom(event) || isOwnTouch(event)) return;
      event.stopPropagation();
      listener?.(event);
    };
    addEventListener(name, handle, { signal, capture: true, passive: true });
  };

  for (const name of UNUSED_EVENTS) intercept(name);
  intercept('scroll', () => {
    viewport.scrolled(Math.abs(element.scrollLeft), element.scrollTop);
    pointer.refresh();
  });

  on('pointerenter', measure);
  on('pointerdown', (event) => {
    tap = null;
    byTouch = event.pointerType === 'touch';
    // The scrollbars belong to the element itself.
    if (!event.isPrimary || event.button !== 0 || event.target === element || isField(event.target))
      return pointer.cancel();
    measure();
    cursor = getComputedStyle(event.target as Element).cursor;
    pointer.down({
      origin: pointOf(event),
      inWindow: { x: event.clientX, y: event.clientY },
      finger: event.pointerType !== 'mouse',
      picking: event.shiftKey ? 'range' : event.ctrlKey || event.metaKey ? 'toggle' : null,
    });
  });
  intercept('pointermove', (event) => {
    if (!event.isPrimary) return;
    if (event.buttons === 0) return pointer.hover(pointOf(event));
    pointer.move(pointOf(event));
    if (!pointer.isHolding || grip.hasPointerCapture(event.pointerId)) return;
    grip.setPointerCapture(event.pointerId);
    grip.style.cursor = cursor.endsWith('resize') || cursor === 'crosshair' ? cursor : 'grabbing';
  });
  const release = () => {
    openedMenu = pointer.isLongPress;
    tap = pointer.up();
  };
  on('pointerup', release, window);
  // The click that follows would land on the menu.
  on('touchend', (event) => openedMenu && event.cancelable && event.preventDefault());
  on('pointercancel', () => pointer.cancel());
  on('pointerleave', () => pointer.hover(null));

  // Waiting for the click skips the touch that only stops a fling, and keeps it from landing on a sheet just opened.
  on('click', (event) => {
    if (event.detail > 0) tap?.();
    tap = null;
  });
  on('dblclick', (event) => {
    const hit = hitTest(chart, pointOf(event), false);
    if (!byTouch && !isField(event.target) && hit.zone === 'row' && hit.part === 'name' && !chart.state.picked)
      runCommand(chart, 'rename', hit.row);
  });
  on('contextmenu', (event) => {
    if (isField(event.target)) return;
    event.preventDefault();
    if (!byTouch) openMenu(chart, hitTest(chart, pointOf(event), false), { x: event.clientX, y: event.clientY });
  });

  const zoomAt = (dayWidth: number, clientX: number) =>
    viewport.zoomTo(dayWidth, xOf(clientX) - viewport.metrics.nameWidth);
  function onWheel(event: WheelEvent) {
    if (!isZoom(event)) return;
    event.preventDefault();
    zoomAt(viewport.dayWidth * Math.exp(-Math.max(-25, Math.min(25, event.deltaY)) / 100), event.clientX);
  }
  // The browser holds back each turn of the wheel for a listener that may cancel it, so there is none in mid-scroll.
  const allowZoom = () => on('wheel', onWheel);
  allowZoom();
  intercept('wheel', () => viewport.isMoving && element.removeEventListener('wheel', onWheel));
  on('keydown', allowZoom, window);
  signal.addEventListener(
    'abort',
    viewport.store.subscribe((now, before) => before.moving && !now.moving && allowZoom()),
  );

  let spread = 0;
  function onTouchMove(event: TouchEvent) {
    event.stopPropagation();
    const [first, second] = [event.touches[0], event.touches[1]];
    if (event.cancelable && (pointer.isHolding || second)) event.preventDefault();
    if (!first || !second) return;
    const now = Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);
    if (spread > 0) zoomAt((viewport.dayWidth * now) / spread, (first.clientX + second.clientX) / 2);
    spread = now;
  }
  on('touchmove', onTouchMove);
  on('touchstart', ({ target }) => {
    spread = 0;
    if (!(target instanceof Element)) return;
    // A touch keeps going to the element that it began on, even after that row has left the page.
    const relay = (event: Event) => {
      if (!target.isConnected) onTouchMove(event as TouchEvent);
    };
    const stop = () => target.removeEventListener('touchmove', relay);
    target.addEventListener('touchmove', relay, { passive: false });
    for (const name of ['touchend', 'touchcancel']) target.addEventListener(name, stop, { once: true });
  });

  return pointer;
}

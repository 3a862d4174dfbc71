import { useLayoutEffect, useRef, type CSSProperties } from 'react';
import { forward } from '@/ui/direction';
import { useTheme } from '@/ui/theme';
import { useChart, useViewport, type Chart } from '../../chart';
import { HEADER_HEIGHT, STRIP_HEIGHT } from '../../viewport/metrics';
import { testIdOf } from '../test-ids';
import { listenToKeys } from './browser-keys';
import { listenToPointers } from './browser-pointers';
import type * as Native from './Shell';

const SCROLLER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'scroll',
  overflowAnchor: 'none',
  overscrollBehavior: 'none',
  touchAction: 'pan-x pan-y',
  userSelect: 'none',
  WebkitUserSelect: 'none',
  WebkitTouchCallout: 'none',
  contain: 'strict',
  willChange: 'scroll-position',
};

/** Covers the rows while they scroll, so that the browser need not find the one under the mouse on every frame. */
function Shield({ chart, width, height }: { chart: Chart; width: number; height: number }) {
  const moving = useViewport(chart, (state) => state.moving);
  const typing = useChart(chart, (state) => state.typing !== null);
  return (
    <div
      hidden={!moving || typing}
      style={{ position: 'absolute', top: 0, insetInlineStart: 0, zIndex: 3, width, height }}
    />
  );
}

/** One scroller with a sticky header and name column, so that no script runs to keep them in step. */
export const Shell: typeof Native.Shell = ({ chart, metrics: { nameWidth }, label, header, body, pinned, editor }) => {
  const { color } = useTheme();
  const scroller = useRef<HTMLDivElement>(null);
  const grip = useRef<HTMLDivElement>(null);
  const width = useViewport(chart, (state) => state.frame.contentWidth);
  const screenWidth = useViewport(chart, (state) => state.frame.width);
  const height = useViewport(chart, (state) => state.contentHeight);
  const jumps = useViewport(chart, (state) => state.jumps);
  const selected = useChart(chart, ({ selected: id }) => id && chart.selectedRow && testIdOf(id));

  useLayoutEffect(() => {
    const element = scroller.current as HTMLDivElement;
    let hidden = false;
    const measure = () => {
      // While another screen is on top, this one has no size, and some browsers forget how far it was scrolled.
      if (hidden) element.scrollTo(forward(chart.viewport.x.offset), chart.viewport.y.offset);
      hidden = element.clientWidth === 0;
      if (hidden) return;
      chart.resize(element.clientWidth - nameWidth, element.clientHeight - HEADER_HEIGHT);
    };
    const observer = new ResizeObserver(measure);
    observer.observe(element);
    measure();
    return () => observer.disconnect();
  }, [chart, nameWidth]);

  useLayoutEffect(() => {
    if (jumps > 0) scroller.current?.scrollTo(forward(chart.viewport.x.offset), chart.viewport.y.offset);
  }, [chart, jumps]);

  useLayoutEffect(() => {
    const element = scroller.current as HTMLDivElement;
    const listening = new AbortController();
    const still = matchMedia('(prefers-reduced-motion: reduce)');
    chart.focus = () => element.focus({ preventScroll: true });
    chart.viewport.glide = (x, top) =>
      element.scrollTo({ left: forward(x), top, behavior: still.matches ? 'auto' : 'smooth' });
    const pointer = listenToPointers(chart, element, grip.current as HTMLDivElement, listening.signal);
    listenToKeys(chart, pointer, element, listening.signal);
    return () => {
      listening.abort();
      pointer.cancel();
    };
  }, [chart]);

  const sticky = { position: 'sticky', flex: 'none' } as const;
  return (
    <div
      ref={scroller}
      data-testid="timeline"
      role="group"
      aria-label={label}
      aria-activedescendant={selected ?? undefined}
      tabIndex={0}
      // Only over an opaque ground can the compositor scroll text without the main thread's help.
      style={{ ...SCROLLER, background: color.surface }}
    >
      <div
        style={{
          ...sticky,
          top: 0,
          zIndex: 2,
          width: nameWidth + width,
          height: HEADER_HEIGHT,
          background: color.surface,
        }}
      >
        {/* As wide as the screen, so that its box is what the user sees; the days inside it scroll. */}
        <div
          data-testid="date-strip"
          style={{
            ...sticky,
            insetInlineStart: nameWidth,
            marginInlineStart: nameWidth,
            width: screenWidth,
            height: STRIP_HEIGHT,
          }}
        />
        <div
          style={{
            position: 'absolute',
            top: 0,
            insetInlineStart: nameWidth,
            width,
            height: HEADER_HEIGHT,
            contain: 'strict',
          }}
        >
          {header}
        </div>
      </div>
      <div style={{ display: 'flex', width: nameWidth + width, height, overflow: 'clip' }}>
        <div
          style={{
            ...sticky,
            insetInlineStart: 0,
            zIndex: 1,
            width: nameWidth,
            background: color.surface,
            boxShadow: `inset ${forward(-1)}px 0 ${color.line}`,
          }}
        >
          {pinned}
          {editor}
          {nameWidth > 0 && (
            // Inside the column: where it stuck out, Chromium left stale pixels of the chart.
            <div style={{ position: 'absolute', insetBlock: 0, insetInlineEnd: 0, width: 3, cursor: 'col-resize' }} />
          )}
        </div>
        <div style={{ position: 'relative', flex: 'none', width, height, contain: 'strict' }}>{body}</div>
      </div>
      <div ref={grip} />
      <Shield chart={chart} width={nameWidth + width} height={HEADER_HEIGHT + height} />
    </div>
  );
};

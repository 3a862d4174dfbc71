import { useCallback, useRef } from 'react';
import type Animated from 'react-native-reanimated';
import { scrollTo, useAnimatedRef, useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fromStart, isRtl } from '@/ui/direction';
import type { Chart } from '../../chart';

/** A jump comes back as scroll events a little later, by when a pinch or a drag may have jumped further. */
const ECHO_MS = 100;

/** Props for the three scroll views. Of the two that scroll sideways, the one last touched leads the other. */
export function useScrollers({ viewport }: Chart) {
  const strip = useAnimatedRef<Animated.ScrollView>();
  const columns = useAnimatedRef<Animated.ScrollView>();
  const rows = useAnimatedRef<Animated.ScrollView>();
  const stripLeads = useSharedValue(false);
  const offsetX = useSharedValue(0);
  const jumpedAt = useRef(0);
  const rtl = isRtl();
  // Each scroll view reports its own axis alone.
  const report = useCallback(
    (x: number | null, y: number | null) => {
      if (Date.now() - jumpedAt.current > ECHO_MS) viewport.scrolled(x ?? viewport.x.offset, y ?? viewport.y.offset);
    },
    [viewport],
  );

  const onStripScroll = useAnimatedScrollHandler({
    onBeginDrag: () => stripLeads.set(true),
    onScroll: ({ contentOffset }) => {
      if (stripLeads.get()) scrollTo(columns, contentOffset.x, 0, false);
    },
  });
  const onColumnsScroll = useAnimatedScrollHandler({
    onBeginDrag: () => stripLeads.set(false),
    onScroll: ({ contentOffset: { x }, contentSize, layoutMeasurement }) => {
      if (!stripLeads.get()) scrollTo(strip, x, 0, false);
      // Both systems count a scroll view's offset from the left, also where it starts at the right.
      const offset = rtl ? contentSize.width - layoutMeasurement.width - x : x;
      offsetX.set(offset);
      scheduleOnRN(report, offset, null);
    },
  });
  const onRowsScroll = useAnimatedScrollHandler(({ contentOffset }) => scheduleOnRN(report, null, contentOffset.y));

  const scrollBoth = useCallback(
    (offset: number, y: number, animated: boolean) => {
      const { contentWidth, width } = viewport.store.getState().frame;
      const x = fromStart(offset, contentWidth - width);
      stripLeads.set(false);
      jumpedAt.current = animated ? 0 : Date.now();
      if (!animated) strip.current?.scrollTo({ x, animated });
      columns.current?.scrollTo({ x, animated });
      rows.current?.scrollTo({ y, animated });
    },
    [viewport, strip, columns, rows, stripLeads],
  );

  return {
    strip: { ref: strip, onScroll: onStripScroll },
    columns: { ref: columns, onScroll: onColumnsScroll },
    rows: { ref: rows, onScroll: onRowsScroll },
    offsetX,
    scrollTo: scrollBoth,
  };
}

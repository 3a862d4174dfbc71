import { useCallback } from 'react';
import type Animated from 'react-native-reanimated';
import { scrollTo, useAnimatedRef, useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Chart } from '../../chart';

/** Props for the three scroll views. Of the two that scroll sideways, the one last touched leads the other. */
export function useScrollers({ viewport }: Chart) {
  const strip = useAnimatedRef<Animated.ScrollView>();
  const columns = useAnimatedRef<Animated.ScrollView>();
  const rows = useAnimatedRef<Animated.ScrollView>();
  const stripLeads = useSharedValue(false);
  const offsetX = useSharedValue(0);
  // Each reports its own axis alone: after a jump, the other's last offset may be out of date.
  const reportX = useCallback((x: number) => viewport.scrolled(x, viewport.y.offset), [viewport]);
  const reportY = useCallback((y: number) => viewport.scrolled(viewport.x.offset, y), [viewport]);

  const onStripScroll = useAnimatedScrollHandler({
    onBeginDrag: () => stripLeads.set(true),
    onScroll: ({ contentOffset }) => {
      if (stripLeads.get()) scrollTo(columns, contentOffset.x, 0, false);
    },
  });
  const onColumnsScroll = useAnimatedScrollHandler({
    onBeginDrag: () => stripLeads.set(false),
    onScroll: ({ contentOffset: { x } }) => {
      if (!stripLeads.get()) scrollTo(strip, x, 0, false);
      offsetX.set(x);
      scheduleOnRN(reportX, x);
    },
  });
  const onRowsScroll = useAnimatedScrollHandler(({ contentOffset }) => scheduleOnRN(reportY, contentOffset.y));

  const scrollBoth = useCallback(
    (x: number, y: number, animated: boolean) => {
      stripLeads.set(false);
      if (!animated) strip.current?.scrollTo({ x, animated });
      columns.current?.scrollTo({ x, animated });
      rows.current?.scrollTo({ y, animated });
    },
    [strip, columns, rows, stripLeads],
  );

  return {
    strip: { ref: strip, onScroll: onStripScroll },
    columns: { ref: columns, onScroll: onColumnsScroll },
    rows: { ref: rows, onScroll: onRowsScroll },
    offsetX,
    scrollTo: scrollBoth,
  };
}

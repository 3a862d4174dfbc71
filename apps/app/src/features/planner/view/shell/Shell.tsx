import { useEffect, useLayoutEffect, useState } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { makeStyles } from '@/ui/theme';
import { useViewport } from '../../chart';
import { HEADER_HEIGHT } from '../../viewport/metrics';
import { DragOffset } from '../primitives/Primitives';
import type { ShellProps } from './contract';
import { useTouches } from './use-touches';
import { useScrollers } from './use-scrollers';

/** Three scroll views, kept in step on the UI thread. */
export function Shell({ chart, metrics: { nameWidth }, label, header, body, pinned, editor }: ShellProps) {
  const styles = useStyles();
  const width = useViewport(chart, (state) => state.frame.contentWidth);
  const height = useViewport(chart, (state) => state.contentHeight);
  const jumps = useViewport(chart, (state) => state.jumps);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { strip, columns, rows, offsetX, scrollTo } = useScrollers(chart);
  const { gesture, dragOffset } = useTouches(chart, offsetX, size.width);
  const jump = () => scrollTo(chart.viewport.x.offset, chart.viewport.y.offset, false);

  useLayoutEffect(() => chart.resize(size.width - nameWidth, size.height - HEADER_HEIGHT), [chart, size, nameWidth]);
  useLayoutEffect(() => scrollTo(chart.viewport.x.offset, chart.viewport.y.offset, false), [chart, scrollTo, jumps]);
  useEffect(() => {
    chart.viewport.glide = (x, y) => scrollTo(x, y, true);
  }, [chart, scrollTo]);

  const onLayout = ({ nativeEvent }: LayoutChangeEvent) => setSize(nativeEvent.layout);
  // A scroll view cannot go past content that has not been laid out yet, so a jump is repeated once it has.
  const scroller = {
    scrollEventThrottle: 16,
    keyboardShouldPersistTaps: 'handled',
    onContentSizeChange: jump,
  } as const;
  const sideways = {
    ...scroller,
    horizontal: true,
    bounces: false,
    overScrollMode: 'never',
    showsHorizontalScrollIndicator: false,
  } as const;
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View
          testID="timeline"
          role="group"
          aria-label={label}
          collapsable={false}
          onLayout={onLayout}
          style={styles.fill}
        >
          <Animated.ScrollView
            testID="date-strip"
            {...sideways}
            {...strip}
            style={[styles.header, { marginStart: nameWidth }]}
          >
            <View style={[styles.content, { width, height: HEADER_HEIGHT }]}>{header}</View>
          </Animated.ScrollView>
          <Animated.ScrollView
            testID="timeline-rows"
            {...scroller}
            {...rows}
            bounces={false}
            contentContainerStyle={{ height }}
          >
            <Animated.ScrollView
              testID="timeline-days"
              {...sideways}
              {...columns}
              directionalLockEnabled
              style={{ marginStart: nameWidth }}
            >
              <View style={[styles.content, { width, height }]}>
                <DragOffset value={dragOffset}>{body}</DragOffset>
              </View>
            </Animated.ScrollView>
            {nameWidth > 0 && <View style={[styles.names, { width: nameWidth }]} />}
            <View style={styles.pinned}>{pinned}</View>
            {editor}
          </Animated.ScrollView>
        </View>
      </GestureDetector>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ color }) => ({
  fill: { flex: 1 },
  header: { height: HEADER_HEIGHT, flexGrow: 0, flexShrink: 0 },
  content: { overflow: 'hidden' },
  names: { position: 'absolute', top: 0, bottom: 0, start: 0, borderEndWidth: 1, borderColor: color.line },
  pinned: { position: 'absolute', inset: 0, pointerEvents: 'none' },
}));

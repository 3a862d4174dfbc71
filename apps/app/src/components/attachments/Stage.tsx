import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { endSwipe, type StageProps } from './stage-contract';

const MOST_ZOOM = 5;
const TAP_ZOOM = 2.5;

function within(value: number, limit: number): number {
  'worklet';
  return Math.max(-limit, Math.min(limit, value));
}

/** The picture under the fingers: a pinch or a double tap zooms, and a drag pans it, or swipes it when it is whole. */
export function Stage({ picture, onTurn, onClose, children }: StageProps): ReactNode {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const pinched = useSharedValue(false);
  const ratio = (picture.width ?? 1) / (picture.height ?? 1);
  const fitted = Math.min(frame.width, frame.height * ratio);
  const swiped = (byX: number, byY: number) => endSwipe(byX, byY, { onTurn, onClose });

  /** Comes to rest with no gap between the picture and an edge that it could cover. */
  const settle = (to: number, atX: number, atY: number) => {
    'worklet';
    const { width, height } = frame;
    const shown = fitted * to;
    scale.set(withTiming(to));
    x.set(withTiming(within(atX, Math.max(0, shown - width) / 2)));
    y.set(withTiming(within(atY, Math.max(0, shown / ratio - height) / 2)));
  };

  const pinch = Gesture.Pinch()
    .withTestId('viewer-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const by = Math.max(1, Math.min(MOST_ZOOM, scale.get() * scaleChange)) / scale.get();
      pinched.set(true);
      scale.set(scale.get() * by);
      x.set(x.get() * by + (focalX - frame.width / 2) * (1 - by));
      y.set(y.get() * by + (focalY - frame.height / 2) * (1 - by));
    })
    .onEnd(() => settle(scale.get(), x.get(), y.get()));

  const pan = Gesture.Pan()
    .withTestId('viewer-pan')
    .averageTouches(true)
    .onBegin(() => pinched.set(false))
    .onChange(({ changeX, changeY }) => {
      x.set(x.get() + changeX);
      y.set(y.get() + changeY);
    })
    .onEnd(({ translationX, translationY }, finished) => {
      if (finished && scale.get() === 1 && !pinched.get()) scheduleOnRN(swiped, translationX, translationY);
      settle(scale.get(), x.get(), y.get());
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd((tap) => {
      const to = scale.get() > 1 ? 1 : TAP_ZOOM;
      settle(to, (tap.x - frame.width / 2) * (1 - to), (tap.y - frame.height / 2) * (1 - to));
    });

  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        accessible
        role="img"
        aria-label={picture.name}
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height })}
        style={styles.frame}
      >
        <Animated.View style={[{ width: fitted, height: fitted / ratio }, moved]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, alignItems: 'center', justifyContent: 'center' } });

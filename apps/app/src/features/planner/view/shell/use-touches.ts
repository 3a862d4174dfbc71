import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { forward, fromStart } from '@/ui/direction';
import type { Chart } from '../../chart';
import { judge, type Claim } from '../../input/claim';
import { Pointer } from '../../input/pointer';

/**
 * The timeline's one gesture. The UI thread must choose between dragging and scrolling before the scroll views do, so
 * the chart tells it beforehand what it claims.
 */
export function useTouches(chart: Chart, offsetX: SharedValue<number>, width: number) {
  const claim = useSharedValue<Claim>('none');
  const origin = useSharedValue({ x: 0, y: 0, offsetX: 0 });
  const fingerX = useSharedValue(0);
  const taken = useSharedValue(false);
  const sign = forward(1);
  const dragOffset = useDerivedValue(
    () => fingerX.get() - origin.get().x + sign * (offsetX.get() - origin.get().offsetX),
  );
  const pointer = useMemo(() => new Pointer(chart), [chart]);
  useEffect(() => () => pointer.cancel(), [pointer]);

  const gesture = useMemo(() => {
    const { viewport } = chart;
    let stoppedFling = false;
    pointer.onClaim = (next) => claim.set(next);
    const down = (x: number, y: number, windowX: number, windowY: number) => {
      stoppedFling = viewport.isMoving;
      pointer.down({ origin: { x: fromStart(x, width), y }, inWindow: { x: windowX, y: windowY }, finger: true });
    };
    const move = (x: number, y: number) => pointer.move({ x: fromStart(x, width), y });
    const up = () => {
      const tap = pointer.up();
      if (!stoppedFling) tap?.();
    };
    const cancel = () => pointer.cancel();

    const touch = Gesture.Manual()
      .withTestId('timeline-touch')
      .onTouchesDown(({ allTouches: [first], numberOfTouches }, manager) => {
        if (!first || numberOfTouches > 1) return manager.fail();
        claim.set('none');
        taken.set(false);
        origin.set({ x: first.x, y: first.y, offsetX: offsetX.get() });
        fingerX.set(first.x);
        manager.begin();
        scheduleOnRN(down, first.x, first.y, first.absoluteX, first.absoluteY);
      })
      .onTouchesMove(({ allTouches: [first] }, manager) => {
        if (!first) return;
        const verdict = taken.get() ? 'drag' : judge(claim.get(), first.x - origin.get().x, first.y - origin.get().y);
        if (verdict === 'scroll') return manager.fail();
        if (verdict === null) return;
        if (!taken.get()) manager.activate();
        taken.set(true);
        fingerX.set(first.x);
        scheduleOnRN(move, first.x, first.y);
      })
      .onTouchesUp((_event, manager) => {
        scheduleOnRN(up);
        // Ending a gesture that never began would activate it, and cancel the press of a field under the finger.
        if (taken.get()) manager.end();
        else manager.fail();
      })
      .onFinalize(() => scheduleOnRN(cancel));

    const pinch = Gesture.Pinch()
      .withTestId('timeline-pinch')
      .runOnJS(true)
      .onChange(({ scaleChange, focalX }) =>
        viewport.zoomTo(viewport.dayWidth * scaleChange, fromStart(focalX, width) - viewport.metrics.nameWidth),
      );

    return Gesture.Simultaneous(touch, pinch);
  }, [chart, pointer, claim, origin, fingerX, taken, offsetX, width]);

  return { gesture, dragOffset };
}

import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { forward } from '@/ui/direction';

const SLOP = 10;
const TURN = 48;

/** Follows a sideways swipe, and reports 1 for the next page or -1 for the one before. */
export function Swipeable({ onSwipe, children }: { onSwipe: (by: number) => void; children: ReactNode }) {
  const start = useRef({ x: 0, y: 0 });
  const [offset, setOffset] = useState(0);
  const travel = ({ nativeEvent }: GestureResponderEvent) => nativeEvent.pageX - start.current.x;
  return (
    <View
      onStartShouldSetResponder={({ nativeEvent }) => {
        start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
        return true;
      }}
      onResponderMove={(event) => {
        const sideways = Math.abs(travel(event)) > Math.max(SLOP, Math.abs(event.nativeEvent.pageY - start.current.y));
        setOffset(sideways ? travel(event) : 0);
      }}
      onResponderTerminationRequest={() => offset === 0}
      onResponderTerminate={() => setOffset(0)}
      onResponderRelease={(event) => {
        if (offset !== 0 && Math.abs(travel(event)) > TURN) onSwipe(-Math.sign(forward(travel(event))));
        setOffset(0);
      }}
      style={styles.area}
    >
      <View
        style={[
          styles.page,
          { opacity: Math.max(0.3, 1 - Math.abs(offset) / 300), transform: [{ translateX: offset / 2 }] },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    overflow: 'hidden',
    ...(Platform.OS === 'web' && ({ touchAction: 'pan-y', userSelect: 'none' } as ViewStyle)),
  },
  page: { flexGrow: 1 },
});

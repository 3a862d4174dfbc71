import { useRef } from 'react';
import { Platform, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { fromStart } from './direction';
import { keyProps } from './keys';
import { CONTROL, IS_TOUCH } from './metrics';
import { makeStyles } from './theme';
import { RADIUS, SHADOW } from './tokens';

const KNOB = IS_TOUCH ? 24 : 18;
const STEP = 5;
/** How far a finger moves before it is known to slide rather than scroll. */
const SLOP = 6;

interface SliderProps {
  label: string;
  /** From 0 to 100. */
  value: number;
  onChange: (value: number) => void;
  disabled?: boolean;
}

export function Slider({ label, value, onChange, disabled }: SliderProps) {
  const styles = useStyles();
  const width = useRef(0);
  const gesture = useRef({ origin: 0, startX: 0, sliding: false });
  const set = (next: number) => onChange(Math.min(100, Math.max(0, next)));
  const nudge = (by: number) => () => set(value + by);

  function follow({ nativeEvent }: GestureResponderEvent) {
    const x = fromStart(nativeEvent.pageX - gesture.current.origin, width.current);
    const share = (x - KNOB / 2) / Math.max(1, width.current - KNOB);
    set(Math.round((share * 100) / STEP) * STEP);
  }

  const handlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent: { pageX, locationX } }: GestureResponderEvent) => {
      gesture.current = { origin: pageX - locationX, startX: pageX, sliding: false };
    },
    onResponderMove: (event: GestureResponderEvent) => {
      gesture.current.sliding ||= Math.abs(event.nativeEvent.pageX - gesture.current.startX) > SLOP;
      if (gesture.current.sliding) follow(event);
    },
    onResponderRelease: follow,
    onResponderTerminationRequest: () => !gesture.current.sliding,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }: { nativeEvent: { actionName: string } }) =>
      set(value + (nativeEvent.actionName === 'increment' ? STEP : -STEP)),
    ...keyProps({
      ArrowRight: nudge(STEP),
      ArrowUp: nudge(STEP),
      ArrowLeft: nudge(-STEP),
      ArrowDown: nudge(-STEP),
      Home: nudge(-100),
      End: nudge(100),
    }),
  };

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      {...(!disabled && handlers)}
      style={[styles.slider, !disabled && styles.enabled]}
    >
      <View style={styles.track}>
        <View style={[styles.fill, disabled && styles.derived, { width: `${value}%` }]} />
      </View>
      {!disabled && (
        <View style={styles.run}>
          <View style={[styles.knob, { start: `${value}%` }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  slider: {
    flex: 1,
    height: CONTROL,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    outlineColor: color.accent,
  },
  enabled: Platform.OS === 'web' ? ({ cursor: 'pointer', touchAction: 'pan-y', userSelect: 'none' } as ViewStyle) : {},
  track: { height: 4, borderRadius: 2, backgroundColor: color.chip, pointerEvents: 'none' },
  fill: { height: 4, borderRadius: 2, backgroundColor: color.accent },
  derived: { backgroundColor: color.arrow },
  run: { position: 'absolute', start: 0, end: KNOB, height: KNOB, pointerEvents: 'none' },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: color.edge,
    backgroundColor: color.onInverse,
    boxShadow: SHADOW.knob,
  },
}));

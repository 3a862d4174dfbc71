import { createContext, use } from 'react';
import { Text, View, type AccessibilityActionEvent } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { ALIGN, isRtl } from '@/ui/direction';
import { Mirror } from '@/ui/Mirror';
import type { BoxProps, LabelProps, LinesProps, Placement } from './contract';

const AT_START = { textAlign: ALIGN.start };
const ACTIONS = [{ name: 'activate' }];

function placed({ x, y, width, height, indent }: Placement) {
  // An undefined value would cancel the style sheet's own.
  return Object.fromEntries(
    Object.entries({ start: x, top: y, width, height, paddingStart: indent }).filter(
      ([, value]) => value !== undefined,
    ),
  );
}

function contentOf({ children, text, font = AT_START, ink }: BoxProps) {
  return (
    <>
      {children}
      {text !== undefined && (
        <Text numberOfLines={1} allowFontScaling={false} style={[AT_START, font, ink]}>
          {text}
        </Text>
      )}
    </>
  );
}

function viewProps(props: BoxProps) {
  const { testID, label, actions = ACTIONS, onActivate, expanded, current } = props;
  const children = contentOf(props);
  if (label === undefined) return { testID, children };
  return {
    testID,
    children,
    accessible: true,
    role: 'button' as const,
    'aria-label': label,
    'aria-expanded': expanded,
    'aria-selected': current,
    accessibilityActions: actions,
    onAccessibilityAction: (event: AccessibilityActionEvent) => onActivate?.(event.nativeEvent.actionName),
  };
}

export function Box(props: BoxProps) {
  return <View {...viewProps(props)} style={[props.style, props.tone, placed(props)]} />;
}

/** How far the finger has dragged to the right, scrolling included. The shell provides it. */
export const DragOffset = createContext<SharedValue<number> | null>(null);

/** The bar under the finger. It moves on the UI thread, so it ignores `offset`, which is a frame or more behind. */
export function DraggedBox(props: BoxProps & { offset?: number }) {
  const offset = use(DragOffset);
  const follow = useAnimatedStyle(() => ({ transform: [{ translateX: offset?.get() ?? 0 }] }));
  const start = (props.x ?? 0) - (props.offset ?? 0);
  return (
    <Animated.View {...viewProps(props)} style={[props.style, props.tone, placed({ ...props, x: start }), follow]} />
  );
}

/** The user's text size is in the style already, as it is in the height of the rows. */
export function Label(props: LabelProps) {
  return (
    <Text numberOfLines={1} allowFontScaling={false} style={[AT_START, props.style, props.tone, placed(props)]}>
      {props.children}
    </Text>
  );
}

export function Lines(props: LinesProps) {
  const style = [props.style, placed(props)];
  const turned = isRtl() && !props.upright;
  const drawing = (
    <Svg width={props.width} height={props.height} style={!turned && style} pointerEvents="none">
      {props.strokes.map(({ path, color, width = props.strokeWidth }) => (
        <Path
          key={color}
          d={path}
          stroke={color}
          strokeWidth={width}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
  return turned ? <Mirror style={style}>{drawing}</Mirror> : drawing;
}

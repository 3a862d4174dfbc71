import type { ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { keyProps, type KeyMap } from './keys';
import { makeStyles } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** It has a background of its own, which fades instead of being replaced. */
  filled?: boolean;
  keys?: KeyMap;
}

/** What every control is made of: it shows hover, press, focus and being disabled. */
export function Touchable({ role = 'button', style, filled, keys, ...props }: TouchableProps) {
  const styles = useStyles();
  // react-native-web presses only buttons with the space bar.
  const space = role === 'button' ? {} : { ' ': props.onPress as (() => void) | undefined };
  return (
    <Pressable
      role={role}
      {...props}
      {...keyProps({ ...space, ...keys })}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        styles.base,
        style,
        hovered && (filled ? styles.filledHovered : styles.hovered),
        pressed && (filled ? styles.filledPressed : styles.pressed),
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles(({ color }) => ({
  base: { outlineColor: color.accent, userSelect: 'none' },
  hovered: { backgroundColor: color.hover },
  pressed: { backgroundColor: color.pressed },
  filledHovered: { opacity: 0.92 },
  filledPressed: { opacity: 0.78 },
  disabled: { opacity: 0.4 },
}));

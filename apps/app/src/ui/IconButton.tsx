import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, type View } from 'react-native';
import type { Icon } from './icon';
import { CONTROL, ICON } from './metrics';
import type { Tone } from './Text';
import { useTheme } from './theme';
import { RADIUS } from './tokens';
import { useTooltip } from './tooltip';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: Icon;
  /** Read by screen readers, and shown as a tooltip in browsers. */
  label: string;
  /** The keys that do the same, for the tooltip. */
  hint?: string;
  tone?: Tone;
  /** A smaller glyph on a target of the same size. */
  small?: boolean;
}

export function IconButton({ icon: Glyph, label, hint, tone = 'muted', small, style, ref, ...props }: IconButtonProps) {
  const { color } = useTheme();
  const button = useRef<View>(null);
  useImperativeHandle(ref, () => button.current as View, []);
  useTooltip(button, hint ? `${label} (${hint})` : label);
  return (
    <Touchable {...props} ref={button} aria-label={label} style={[styles.button, style]}>
      <Glyph size={small ? ICON - 2 : ICON + 2} color={color[tone]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: CONTROL,
    height: CONTROL,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});

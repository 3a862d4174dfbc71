import { directionOfText } from '@team-gantt/core/rules/direction';
import { useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useDirection } from './direction';
import { useEcho } from './echo';
import { webProps } from './keys';
import { CONTROL, TYPE } from './metrics';
import { makeStyles, useTheme } from './theme';
import { RADIUS } from './tokens';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  invalid?: boolean;
  /** Inside the box, before and after the text. */
  before?: ReactNode;
  after?: ReactNode;
  boxRef?: Ref<View>;
  boxStyle?: StyleProp<ViewStyle>;
  /** It gets no gray ground while read-only. */
  plain?: boolean;
}

/**
 * A name stands at the layout's start like its label, whatever its script. Only iOS mirrors a field's left and right.
 */
const AT_START = StyleSheet.create({
  ltr: { textAlign: 'left' },
  rtl: { textAlign: Platform.OS === 'ios' ? 'left' : 'right' },
});

/** A text box whose label is for screen readers only. Forms use `Field`. */
export function Input(allProps: InputProps) {
  const { label, invalid, before, after, boxRef, boxStyle, plain, style, onFocus, onBlur, onChangeText, ...props } =
    allProps;
  const [value, echo] = useEcho(props.value, allProps);
  const box = useBoxStyles();
  const styles = useStyles();
  const { color, scheme } = useTheme();
  const direction = useDirection();
  const [focused, setFocused] = useState(false);
  return (
    <View
      ref={boxRef}
      style={[
        box.box,
        boxStyle,
        props.readOnly && !plain && box.readOnly,
        focused && box.focused,
        invalid && box.invalid,
      ]}
    >
      {before && <View style={styles.before}>{before}</View>}
      <TextInput
        aria-label={label}
        {...webProps({ 'aria-invalid': invalid, dir: directionOfText(value ?? '') ?? direction })}
        autoComplete="off"
        placeholderTextColor={color.muted}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        {...props}
        value={value}
        onChangeText={(text) => {
          if (value !== undefined) echo(text);
          onChangeText?.(text);
        }}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.text,
          props.multiline && styles.lines,
          (plain || !props.multiline) && AT_START[direction],
          style,
        ]}
      />
      {after}
    </View>
  );
}

/** The outline that every form control shares. */
export const useBoxStyles = makeStyles(({ color }) => ({
  box: {
    minHeight: CONTROL + 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: color.edge,
    borderRadius: RADIUS.control,
  },
  focused: { borderColor: color.accent, boxShadow: `0 0 0 3px ${color.accentTint}` },
  invalid: { borderColor: color.late },
  readOnly: { borderColor: color.line, backgroundColor: color.hover },
}));

const useStyles = makeStyles(({ color }) => ({
  before: { paddingStart: 10 },
  text: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 10,
    paddingVertical: 0,
    fontSize: TYPE.body.fontSize,
    color: color.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: { minHeight: 96, paddingVertical: 8, lineHeight: TYPE.body.lineHeight, textAlignVertical: 'top' },
}));

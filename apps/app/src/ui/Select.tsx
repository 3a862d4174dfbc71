import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBoxStyles } from './Input';
import { webProps } from './keys';
import { Labelled, type LabelledProps } from './Labelled';
import { ICON } from './metrics';
import { Picker, type OptionSource } from './Picker';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

interface SelectProps<T> extends LabelledProps {
  options: OptionSource<T>;
  value: T;
  /** How the value reads. Needed when the options are a search. */
  valueLabel?: string;
  /** Shown before `valueLabel`. */
  valueMark?: ReactNode;
  onChange: (value: T) => void;
  /** Asked before the list opens; it stays shut on false. */
  mayOpen?: () => Promise<boolean>;
  disabled?: boolean;
  /** Shows the value at full strength, and does not open. */
  readOnly?: boolean;
}

export function Select<T>(props: SelectProps<T>) {
  const { options, value, valueLabel, valueMark, onChange, mayOpen, disabled, readOnly, ...labelled } = props;
  const { t } = useLingui();
  const box = useBoxStyles();
  const { color } = useTheme();
  const anchor = useRef<View>(null);
  const [open, setOpen] = useState(false);
  const { label } = labelled;
  const chosen = typeof options === 'function' ? undefined : options.find((option) => option.value === value);
  const text = valueLabel ?? chosen?.label ?? t`None`;
  const show = () => (mayOpen ? void mayOpen().then(setOpen) : setOpen(true));
  const shown = (
    <>
      {valueMark ?? chosen?.mark}
      <Text numberOfLines={1} tone={value === null ? 'muted' : 'text'} style={styles.value}>
        {text}
      </Text>
    </>
  );
  if (readOnly) {
    return (
      <Labelled {...labelled}>
        <View style={[box.box, box.readOnly, styles.box]}>{shown}</View>
      </Labelled>
    );
  }
  return (
    <Labelled {...labelled}>
      <Touchable
        ref={anchor}
        role="combobox"
        aria-label={label}
        aria-expanded={open}
        accessibilityValue={{ text }}
        {...webProps({ 'aria-haspopup': 'dialog', 'aria-invalid': Boolean(labelled.error) })}
        disabled={disabled}
        onPress={show}
        keys={{ ArrowDown: show }}
        style={[box.box, styles.box, Boolean(labelled.error) && box.invalid]}
      >
        {shown}
        <ChevronDown size={ICON} color={color.muted} />
      </Touchable>
      {open && <Picker {...{ label, anchor, options, value }} onPick={onChange} onClose={() => setOpen(false)} />}
    </Labelled>
  );
}

const styles = StyleSheet.create({ box: { gap: 8, paddingHorizontal: 10 }, value: { flex: 1 } });

import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Input, type InputProps } from './Input';
import { webProps } from './keys';
import { Labelled, type LabelledProps } from './Labelled';

export interface FieldProps extends LabelledProps, Omit<InputProps, 'style' | 'invalid'> {
  /** A button on the same line, for a field that is a form by itself. */
  beside?: ReactNode;
}

export function Field({ label, tag, hint, error, style, beside, ...input }: FieldProps) {
  const noteId = useId();
  const box = (
    <Input
      label={label}
      invalid={Boolean(error)}
      {...webProps({ 'aria-describedby': error || hint ? noteId : undefined })}
      boxStyle={beside ? styles.fill : undefined}
      {...input}
    />
  );
  return (
    <Labelled {...{ label, tag, hint, error, style, noteId }}>
      {beside ? (
        <View style={styles.row}>
          {box}
          {beside}
        </View>
      ) : (
        box
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8 }, fill: { flex: 1 } });

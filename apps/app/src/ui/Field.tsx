import { useId } from 'react';
import { Input, type InputProps } from './Input';
import { webProps } from './keys';
import { Labelled, type LabelledProps } from './Labelled';

export type FieldProps = LabelledProps & Omit<InputProps, 'style' | 'invalid'>;

export function Field({ label, tag, hint, error, style, ...input }: FieldProps) {
  const noteId = useId();
  return (
    <Labelled {...{ label, tag, hint, error, style, noteId }}>
      <Input
        label={label}
        invalid={Boolean(error)}
        {...webProps({ 'aria-describedby': error || hint ? noteId : undefined })}
        {...input}
      />
    </Labelled>
  );
}

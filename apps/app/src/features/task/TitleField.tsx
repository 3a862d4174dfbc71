import { useLingui } from '@lingui/react/macro';
import type { Ref } from 'react';
import { Platform, StyleSheet, View, type TextInput, type TextStyle } from 'react-native';
import { Input } from '@/ui/Input';
import { handleKeys, webProps } from '@/ui/keys';
import { FieldError } from '@/ui/Labelled';
import { TYPE } from '@/ui/metrics';

interface TitleFieldProps {
  ref: Ref<TextInput>;
  value: string;
  error?: string;
  autoFocus: boolean;
  readOnly: boolean;
  onChange: (title: string) => void;
  onSubmit: () => void;
}

/** Reads as the panel's heading, and wraps like one. */
export function TitleField({ error, onChange, onSubmit, ...input }: TitleFieldProps) {
  const { t } = useLingui();
  return (
    <View style={styles.group}>
      <Input
        {...input}
        label={t`Title`}
        placeholder={t`Task title`}
        invalid={Boolean(error)}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        onChangeText={(text) => onChange(text.replace(/[\r\n]+/g, ' '))}
        {...webProps({ rows: 1, onKeyPress: handleKeys({ Enter: onSubmit }) })}
        boxStyle={styles.box}
        plain
        style={styles.text}
      />
      {error && <FieldError>{error}</FieldError>}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  box: { marginHorizontal: -9, borderColor: 'transparent' },
  text: {
    ...TYPE.title,
    minHeight: 44,
    maxHeight: 156,
    paddingHorizontal: 8,
    ...(Platform.OS === 'web' && ({ fieldSizing: 'content' } as TextStyle)),
  },
});

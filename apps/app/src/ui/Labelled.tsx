import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';

export interface LabelledProps {
  label: string;
  /** Sits after the label, such as a plan's tag. */
  tag?: ReactNode;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function FieldError({ id, children }: { id?: string; children: string }) {
  return (
    <Text id={id} role="alert" aria-live="polite" variant="caption" tone="late">
      {children}
    </Text>
  );
}

/** A control with its label above, and its error or hint below. `noteId` lets the control point at that note. */
export function Labelled(props: LabelledProps & { noteId?: string; children: ReactNode }) {
  const { label, tag, hint, error, style, noteId, children } = props;
  return (
    <View style={[styles.group, style]}>
      <View style={styles.label}>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        {tag}
      </View>
      {children}
      {error && <FieldError id={noteId}>{error}</FieldError>}
      {!error && hint && (
        <Text id={noteId} variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 6 }, label: { flexDirection: 'row', alignItems: 'center', gap: 6 } });

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/ui/Banner';
import { Button, type ButtonProps } from '@/ui/Button';
import { Text } from '@/ui/Text';

interface StepProps {
  message?: string;
  /** A failure that belongs to no field. */
  error?: string;
  /** The first is the main one. */
  actions: (ButtonProps | false)[];
  children?: ReactNode;
}

/** The body of a sheet that asks one thing. */
export function Step({ message, error, actions, children }: StepProps) {
  const buttons = actions.filter((action) => action !== false);
  return (
    <>
      {message && <Text tone="muted">{message}</Text>}
      {children}
      {error && <Banner inset tone="error" message={error} />}
      {buttons.length > 0 && (
        <View style={styles.actions}>
          {buttons.map((button, index) => (
            <Button key={button.label} variant={index === 0 ? 'primary' : 'quiet'} style={styles.action} {...button} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: 8 }, action: { minHeight: 44 } });

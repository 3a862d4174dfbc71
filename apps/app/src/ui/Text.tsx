import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { ALIGN } from './direction';
import { TYPE } from './metrics';
import { useTheme } from './theme';

export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'late' | 'due' | 'onInverse' | 'accentOnInverse';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'text', style, ...props }: TextProps) {
  const { color } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.text, TYPE[variant], { color: color[tone] }, style]}
    />
  );
}

// Each text runs in its own direction, but stands at the layout's start.
const styles = StyleSheet.create({ text: { textAlign: ALIGN.start } });

import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TYPE } from './metrics';
import { useTheme } from './theme';

export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'late' | 'due' | 'onInverse' | 'accentOnInverse';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'text', style, ...props }: TextProps) {
  const { color } = useTheme();
  return <NativeText maxFontSizeMultiplier={2} {...props} style={[TYPE[variant], { color: color[tone] }, style]} />;
}

import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { ALIGN } from './direction';
import { TYPE } from './metrics';
import { makeStyles } from './theme';

const TONES = ['text', 'muted', 'accent', 'onAccent', 'late', 'due', 'onInverse', 'accentOnInverse'] as const;

export type Tone = (typeof TONES)[number];

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'text', style, ...props }: TextProps) {
  const tones = useTones();
  return <NativeText maxFontSizeMultiplier={2} {...props} style={[styles.text, styles[variant], tones[tone], style]} />;
}

const styles = StyleSheet.create({
  ...TYPE,
  // Each text runs in its own direction, but stands at the layout's start.
  text: { textAlign: ALIGN.start },
});

const useTones = makeStyles(({ color }) => Object.fromEntries(TONES.map((tone) => [tone, { color: color[tone] }])));

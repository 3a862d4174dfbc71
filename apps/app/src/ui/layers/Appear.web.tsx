import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { AppearProps } from './contract';

const from = (start: object, milliseconds: number) =>
  ({
    animationKeyframes: [{ from: start }],
    animationDuration: `${milliseconds}ms`,
    animationTimingFunction: 'cubic-bezier(0.2, 0.9, 0.3, 1)',
  }) as ViewStyle;

const motions = StyleSheet.create({
  fade: from({ opacity: 0 }, 200),
  rise: from({ transform: 'translateY(100%)' }, 260),
  pop: from({ transform: 'translateY(6px) scale(0.985)' }, 160),
});

const lessMotion = matchMedia('(prefers-reduced-motion: reduce)');

/** Brings a view in, unless the system asks for less motion. */
export function Appear({ motion, style, children }: AppearProps) {
  return <View style={[!lessMotion.matches && motions[motion], style]}>{children}</View>;
}

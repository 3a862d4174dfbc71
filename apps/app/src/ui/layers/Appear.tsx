import Animated, { Easing, FadeIn, SlideInDown } from 'react-native-reanimated';
import type { AppearProps } from './contract';

const MOTIONS = {
  fade: () => FadeIn.duration(200),
  rise: () => SlideInDown.duration(280).easing(Easing.out(Easing.cubic)),
  pop: () => FadeIn.duration(140),
};

/** Brings a view in, unless the system asks for less motion. */
export function Appear({ motion, ...props }: AppearProps) {
  return <Animated.View entering={MOTIONS[motion]()} {...props} />;
}

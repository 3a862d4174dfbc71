import { Dimensions, Platform, type TextStyle } from 'react-native';
import { BREAKPOINTS } from './tokens';

/** Whether to size for fingers. Decided once, so that controls keep their size while a window is resized. */
export const IS_TOUCH =
  Platform.OS !== 'web' ||
  matchMedia('(pointer: coarse)').matches ||
  Dimensions.get('window').width < BREAKPOINTS.tablet;

/** The least height of anything that can be pressed. */
export const CONTROL = IS_TOUCH ? 44 : 34;

export const ICON = IS_TOUCH ? 20 : 16;

const type = (mouse: number, touch: number, fontWeight: TextStyle['fontWeight']) => {
  const fontSize = IS_TOUCH ? touch : mouse;
  return { fontSize, lineHeight: Math.round(fontSize * 0.7) * 2, fontWeight };
};

export const TYPE = {
  display: { ...type(26, 26, '700'), lineHeight: 32, letterSpacing: -0.5 },
  title: { ...type(20, 20, '600'), letterSpacing: -0.3 },
  heading: type(16, 17, '600'),
  // Safari on iOS zooms into a field whose text is under 16 px.
  body: type(14, 16, '400'),
  strong: type(14, 16, '600'),
  control: type(14, 15, '500'),
  label: type(13, 14, '500'),
  caption: type(12, 13, '400'),
  tiny: type(11, 11, '500'),
} satisfies Record<string, TextStyle>;

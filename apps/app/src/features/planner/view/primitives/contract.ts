import type { ReactNode } from 'react';
import type { AccessibilityActionInfo, TextStyle, ViewStyle } from 'react-native';

/** In pixels. `x` runs from the side where time begins. */
export interface Placement {
  x?: number;
  y?: number;
  width?: number;
  height?: number;
  /** Padding at the start. */
  indent?: number;
}

export interface BoxProps extends Placement {
  /** Both styles must come from a style sheet; whatever varies is in the placement. */
  style: ViewStyle;
  tone?: ViewStyle | false;
  testID?: string;
  /** Makes it a button for screen readers. Pointers are handled by the timeline as a whole. */
  label?: string;
  /** What a phone's screen reader offers, if more than activating it. */
  actions?: readonly AccessibilityActionInfo[];
  onActivate?: (action?: string) => void;
  expanded?: boolean;
  /** It is the timeline's selected row. */
  current?: boolean;
  children?: ReactNode;
  /** A line that is known to fit, after the children. It saves a browser the element that a `Label` takes. */
  text?: string;
  /** The text's style and tone, which must hold nothing that could apply to a box. */
  font?: TextStyle;
  ink?: TextStyle | false;
}

/** One line of text. */
export interface LabelProps extends Placement {
  style: TextStyle;
  tone?: TextStyle | false;
  /** The text is known to be short enough. Any other is cut short with an ellipsis, which costs a browser time. */
  fits?: boolean;
  children: string;
}

export interface LinesProps extends Placement {
  style: ViewStyle;
  width: number;
  height: number;
  strokes: readonly { path: string; color: string; width?: number }[];
  strokeWidth: number;
  /** It is not turned round where time runs to the left. */
  upright?: boolean;
}

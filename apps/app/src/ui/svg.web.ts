/** The browser's own elements take the same props. */
export const Circle = 'circle';
export const Path = 'path';
export const Rect = 'rect';
export const Svg = 'svg';

/** Bare elements: react-native-web's View and Text do work on every render that hundreds of rows cannot afford. */
import { directionOfText, hasRightToLeft } from '@team-gantt/core/rules/direction';
import type { CSSProperties, Key, MouseEvent, ReactElement } from 'react';
import { jsx, jsxs } from 'react/jsx-runtime';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { ALIGN, isRtl, useDirection } from '@/ui/direction';
import type { BoxProps, LabelProps, LinesProps, Placement } from './contract';
import type * as Native from './Primitives';

// On the web, StyleSheet is also the function that turns styles into class names.
const resolve = StyleSheet as unknown as (styles: unknown[], options: object) => [className: string];

const base = StyleSheet.create({
  box: { boxSizing: 'border-box', borderStyle: 'solid', borderWidth: 0 },
  label: { boxSizing: 'border-box', textAlign: ALIGN.start, whiteSpace: 'pre' } as TextStyle,
  cutShort: {
    boxSizing: 'border-box',
    textAlign: ALIGN.start,
    whiteSpace: 'pre',
    overflow: 'hidden',
    textOverflow: 'ellipsis',
  } as TextStyle,
  lines: { pointerEvents: 'none', fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as ViewStyle,
  turned: { transform: [{ scaleX: -1 }] },
});

/** Returns a function that gives the class names for a style and a tone on top of the base style. */
function classesOver(baseStyle: object) {
  const names = new WeakMap<object, Map<object | false, string>>();
  return (style: object, tone: object | false = false): string => {
    let byTone = names.get(style);
    if (!byTone) names.set(style, (byTone = new Map<object | false, string>()));
    let name = byTone.get(tone);
    if (name === undefined) {
      [name] = resolve([baseStyle, style, tone], { writingDirection: useDirection.getState() });
      byTone.set(tone, name);
    }
    return name;
  };
}

const boxClasses = classesOver(base.box);
const labelClasses = classesOver(base.label);
const cutShortClasses = classesOver(base.cutShort);
const linesClasses = classesOver(base.lines);

/** Leaves out what is not given, since React would still call the browser to clear each of those. */
function placed({ x, y, width, height, indent }: Placement): CSSProperties | undefined {
  if ((x ?? y ?? width ?? height ?? indent) === undefined) return undefined;
  const style: CSSProperties = {};
  // Not `insetInlineStart`, which would follow a label's own direction.
  if (x !== undefined) style[isRtl() ? 'right' : 'left'] = `${x}px`;
  if (y !== undefined) style.top = `${y}px`;
  if (width !== undefined) style.width = `${width}px`;
  if (height !== undefined) style.height = `${height}px`;
  if (indent !== undefined) style[isRtl() ? 'paddingRight' : 'paddingLeft'] = `${indent}px`;
  return style;
}

/** Only for text that runs against the layout, since the attribute costs a browser time. */
function dirOf(text: string) {
  if (!isRtl() && !hasRightToLeft(text)) return undefined;
  const own = directionOfText(text);
  return own === useDirection.getState() ? undefined : own;
}

type Attributes = Record<string, unknown>;

function asButton(attributes: Attributes, { label, expanded, current, testID, onActivate }: BoxProps): void {
  attributes.role = 'button';
  attributes['aria-label'] = label;
  if (expanded !== undefined) attributes['aria-expanded'] = expanded;
  if (current) Object.assign(attributes, { id: testID, 'aria-current': true });
  // A click without a count comes from a screen reader.
  if (onActivate) attributes.onClick = (event: MouseEvent) => event.detail === 0 && onActivate();
}

/** Each takes its key as well, when `inline-jsx` calls it. */
export function Box(props: BoxProps, key?: Key): ReactElement {
  const { text, font, children } = props;
  const className = boxClasses(props.style, props.tone);
  const attributes: Attributes = { className, style: placed(props), children };
  if (text !== undefined && font) {
    // A direction of its own would turn the whole box round.
    const shown = dirOf(text) ? `\u2068${text}\u2069` : text;
    attributes.className = `${className} ${labelClasses(font, props.ink)}`;
    attributes.children = children ? [children, shown] : shown;
  }
  if (props.testID) attributes['data-testid'] = props.testID;
  if (props.label !== undefined) asButton(attributes, props);
  return (Array.isArray(attributes.children) ? jsxs : jsx)('div', attributes, key);
}

/** @alias The same component, so that a bar keeps its element when a drag begins. */
export const DraggedBox: typeof Native.DraggedBox = Box;

export const Label = (props: LabelProps, key?: Key): ReactElement => (
  <div
    key={key}
    className={(props.fits ? labelClasses : cutShortClasses)(props.style, props.tone)}
    style={placed(props)}
    dir={dirOf(props.children)}
  >
    {props.children}
  </div>
);

export const Lines = (props: LinesProps, key?: Key): ReactElement => (
  <svg
    key={key}
    className={linesClasses(props.style, isRtl() && !props.upright && base.turned)}
    style={placed(props)}
    aria-hidden
  >
    {props.strokes.map(
      ({ path, color, width = props.strokeWidth }) =>
        path && <path key={color} d={path} stroke={color} strokeWidth={width} />,
    )}
  </svg>
);

export const PRIMITIVES: ReadonlySet<unknown> = new Set([Box, Label, Lines]);

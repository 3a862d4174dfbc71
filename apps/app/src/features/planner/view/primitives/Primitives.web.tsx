/** Bare elements: react-native-web's View and Text do work on every render that hundreds of rows cannot afford. */
import { directionOfText } from '@team-gantt/core/rules/direction';
import type { CSSProperties, MouseEvent } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { ALIGN, isRtl, useDirection } from '@/ui/direction';
import type { Placement } from './contract';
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
  lines: { pointerEvents: 'none' },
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
function placed({ x, y, width, height }: Placement): CSSProperties | undefined {
  if ((x ?? y ?? width ?? height) === undefined) return undefined;
  const style: CSSProperties = {};
  // Not `insetInlineStart`, which would follow a label's own direction.
  if (x !== undefined) style[isRtl() ? 'right' : 'left'] = x;
  if (y !== undefined) style.top = y;
  if (width !== undefined) style.width = width;
  if (height !== undefined) style.height = height;
  return style;
}

/** Only for text that runs against the layout, since the attribute costs a browser time. */
function dirOf(text: string) {
  const own = directionOfText(text);
  return own === useDirection.getState() ? undefined : own;
}

export const Box: typeof Native.Box = (props) => {
  const { testID, label, onActivate, current } = props;
  // A click without a count comes from a screen reader.
  const onClick = onActivate && ((event: MouseEvent) => event.detail === 0 && onActivate());
  return (
    <div
      className={boxClasses(props.style, props.tone)}
      style={placed(props)}
      data-testid={testID}
      id={current ? testID : undefined}
      role={label === undefined ? undefined : 'button'}
      aria-label={label}
      aria-expanded={props.expanded}
      aria-current={current || undefined}
      onClick={onClick}
    >
      {props.children}
    </div>
  );
};

/** @alias The same component, so that a bar keeps its element when a drag begins. */
export const DraggedBox: typeof Native.DraggedBox = Box;

export const Label: typeof Native.Label = (props) => (
  <div
    className={(props.fits ? labelClasses : cutShortClasses)(props.style, props.tone)}
    style={placed(props)}
    dir={dirOf(props.children)}
  >
    {props.children}
  </div>
);

export const Lines: typeof Native.Lines = (props) => (
  <svg
    className={linesClasses(props.style, isRtl() && !props.upright && base.turned)}
    style={placed(props)}
    aria-hidden
  >
    {props.strokes.map(({ path, color, width = props.strokeWidth }) => (
      <path
        key={color}
        d={path}
        stroke={color}
        strokeWidth={width}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    ))}
  </svg>
);

/** Bare elements: react-native-web's View and Text do work on every render that hundreds of rows cannot afford. */
import type { MouseEvent } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import type { Placement } from './contract';
import type * as Native from './Primitives';

// On the web, StyleSheet is also the function that turns styles into class names.
const resolve = StyleSheet as unknown as (styles: unknown[]) => [className: string];

const base = StyleSheet.create({
  box: { boxSizing: 'border-box', borderStyle: 'solid', borderWidth: 0 },
  label: { boxSizing: 'border-box', overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'pre' } as TextStyle,
  lines: { pointerEvents: 'none' },
});

const classNames = new WeakMap<object, Map<object | false, string>>();

function classOf(kind: object, style: object, tone: object | false = false): string {
  let byTone = classNames.get(style);
  if (!byTone) classNames.set(style, (byTone = new Map<object | false, string>()));
  let name = byTone.get(tone);
  if (name === undefined) byTone.set(tone, (name = resolve([kind, style, tone])[0]));
  return name;
}

const placed = ({ x, y, width, height }: Placement) => ({ insetInlineStart: x, top: y, width, height });

export const Box: typeof Native.Box = (props) => {
  const { testID, label, onActivate, current } = props;
  // A click without a count comes from a screen reader.
  const onClick = onActivate && ((event: MouseEvent) => event.detail === 0 && onActivate());
  return (
    <div
      className={classOf(base.box, props.style, props.tone)}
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
  <div className={classOf(base.label, props.style, props.tone)} style={placed(props)}>
    {props.children}
  </div>
);

export const Lines: typeof Native.Lines = (props) => (
  <svg className={classOf(base.lines, props.style)} style={placed(props)} aria-hidden>
    {props.strokes.map(({ path, color }) => (
      <path
        key={color}
        d={path}
        stroke={color}
        strokeWidth={props.strokeWidth}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    ))}
  </svg>
);

import { useCallback, useRef } from 'react';
import type { View } from 'react-native';

/** For a group that is one tab stop, and inside which the arrow keys move the focus. Indexes wrap around. */
export function useRovingFocus(count: number) {
  const views = useRef<(View | null)[]>([]);
  return {
    focusFirst: useCallback(() => views.current[0]?.focus(), []),
    refAt: (index: number) => (view: View | null) => {
      views.current[index] = view;
    },
    /** Returns the index that got the focus. */
    focus: (index: number) => {
      const wrapped = (index + count) % count;
      views.current[wrapped]?.focus();
      return wrapped;
    },
  };
}

/** Props for the options of a radio group: an arrow key chooses the neighbour. */
export function useRadioGroup<T>(values: readonly T[], chosen: T, onChange: (value: T) => void) {
  const { refAt, focus } = useRovingFocus(values.length);
  return (value: T) => {
    const index = values.indexOf(value);
    const step = (by: number) => () => onChange(values[focus(index + by)] as T);
    return {
      ref: refAt(index),
      role: 'radio',
      'aria-checked': value === chosen,
      tabIndex: value === chosen ? 0 : -1,
      onPress: () => onChange(value),
      keys: { ArrowLeft: step(-1), ArrowUp: step(-1), ArrowRight: step(1), ArrowDown: step(1) },
    } as const;
  };
}

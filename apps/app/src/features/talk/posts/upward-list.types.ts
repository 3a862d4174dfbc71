import type { ReactElement, Ref } from 'react';

export interface UpwardListHandle {
  toEnd(): void;
}

/** A list that rests at its end, and keeps its place when rows arrive above or below. */
export interface UpwardListProps<Row> {
  ref?: Ref<UpwardListHandle>;
  label: string;
  /** From top to bottom. */
  rows: readonly Row[];
  keyOf: (row: Row) => string;
  draw: (row: Row) => ReactElement;
  /** Above the first row. */
  header: ReactElement | null;
  onNearTop: () => void;
  onAtEnd: (atEnd: boolean) => void;
}

/** Within this many points, the list counts as being at its end. */
export const END_SLACK = 80;

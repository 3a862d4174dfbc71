import { Fragment, useImperativeHandle, useRef, type CSSProperties, type ReactNode } from 'react';
import { END_SLACK, type UpwardListProps } from './upward-list.types';

// A reversed column scrolls from its end, while the rows inside stay in reading order for selection and screen readers.
const SCROLLER: CSSProperties = {
  flex: 1,
  minHeight: 0,
  display: 'flex',
  flexDirection: 'column-reverse',
  overflowX: 'hidden',
  overflowY: 'auto',
  overscrollBehavior: 'contain',
  outlineOffset: -2,
};

export function UpwardList<Row>({
  ref,
  label,
  rows,
  keyOf,
  draw,
  header,
  onNearTop,
  onAtEnd,
}: UpwardListProps<Row>): ReactNode {
  const scroller = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({ toEnd: () => scroller.current?.scrollTo({ top: 0 }) }), []);
  function onScroll({ scrollTop, scrollHeight, clientHeight }: HTMLDivElement) {
    onAtEnd(-scrollTop < END_SLACK);
    if (scrollHeight + scrollTop < 2 * clientHeight) onNearTop();
  }
  return (
    <div
      ref={scroller}
      role="log"
      aria-label={label}
      tabIndex={0}
      style={SCROLLER}
      onScroll={(event) => onScroll(event.currentTarget)}
    >
      <div>
        {header}
        {rows.map((row) => (
          <Fragment key={keyOf(row)}>{draw(row)}</Fragment>
        ))}
      </div>
    </div>
  );
}

import { useImperativeHandle, useMemo, useRef, type ReactNode } from 'react';
import { FlatList, Platform } from 'react-native';
import { END_SLACK, type UpwardListProps } from './upward-list.types';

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
  const list = useRef<FlatList<Row>>(null);
  useImperativeHandle(ref, () => ({ toEnd: () => list.current?.scrollToOffset({ offset: 0 }) }), []);
  const newestFirst = useMemo(() => [...rows].reverse(), [rows]);
  return (
    <FlatList
      ref={list}
      inverted
      aria-label={label}
      data={newestFirst}
      keyExtractor={keyOf}
      renderItem={({ item }) => draw(item)}
      ListFooterComponent={header}
      initialNumToRender={15}
      onEndReached={onNearTop}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: END_SLACK }}
      onScroll={({ nativeEvent }) => onAtEnd(nativeEvent.contentOffset.y < END_SLACK)}
      scrollEventThrottle={100}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
    />
  );
}

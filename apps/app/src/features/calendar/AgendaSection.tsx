import { plural } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/Button';
import { ListSection } from '@/ui/ListRow';

const PAGE = 50;

interface AgendaSectionProps<T> {
  title: string;
  items: readonly T[];
  renderItem: (item: T) => ReactNode;
}

/** Shows its items a page at a time, since a large plan can have thousands of tasks due on one day. */
export function AgendaSection<T>({ title, items, renderItem }: AgendaSectionProps<T>) {
  const [shown, setShown] = useState(PAGE);
  if (items.length === 0) return null;
  const left = items.length - shown;
  return (
    <ListSection title={title}>
      {items.slice(0, shown).map(renderItem)}
      {left > 0 && (
        <Button
          variant="plain"
          label={plural(left, { one: 'Show more (# left)', other: 'Show more (# left)' })}
          onPress={() => setShown(shown + PAGE)}
          style={styles.more}
        />
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({ more: { alignSelf: 'flex-start', marginStart: -8 } });

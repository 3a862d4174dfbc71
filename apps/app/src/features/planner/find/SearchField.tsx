import { useLingui } from '@lingui/react/macro';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { IconButton } from '@/ui/IconButton';
import { Input } from '@/ui/Input';
import { handleKeys } from '@/ui/keys';
import { ICON } from '@/ui/metrics';
import { useTheme } from '@/ui/theme';
import { useChart, type Chart } from '../chart';
import type { Row } from '../scene/scene';

/** Selects the first task that is there for its own sake, and hands it the keyboard. */
function goToFirst(chart: Chart): void {
  let index = 0;
  const isOnTheWay = (row: Row | undefined) => row && (!row.node || row.section.isContext(row.node));
  while (isOnTheWay(chart.scene.rowAt(index))) index++;
  const row = chart.scene.rowAt(index);
  if (!row) return;
  chart.select(row);
  chart.showBar(row);
  chart.focus?.();
}

export function SearchField({ chart, autoFocus }: { chart: Chart; autoFocus?: boolean }) {
  const { t } = useLingui();
  const { color } = useTheme();
  const input = useRef<TextInput>(null);
  const query = useChart(chart, (state) => state.criteria.query);
  useEffect(() => {
    chart.focusSearch = () => input.current?.focus();
  }, [chart]);

  function clear() {
    chart.find({ query: '' });
    input.current?.focus();
  }

  return (
    <Input
      ref={input}
      role="searchbox"
      label={t`Find a task`}
      placeholder={t`Find a task`}
      before={<Search size={ICON} color={color.muted} />}
      after={query !== '' && <IconButton small icon={X} label={t`Clear the search`} onPress={clear} />}
      value={query}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      onChangeText={(text) => chart.find({ query: text })}
      onFocus={() => chart.set({ searching: true })}
      onSubmitEditing={() => goToFirst(chart)}
      onKeyPress={handleKeys({ ArrowDown: () => goToFirst(chart), Escape: () => (query ? clear() : chart.focus?.()) })}
      boxStyle={styles.box}
    />
  );
}

const styles = StyleSheet.create({ box: { flex: 1 } });

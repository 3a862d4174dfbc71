import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import { useCallback, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '@/i18n/facts';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { useChart, type Chart } from '../chart';
import { useBackButton } from '../use-back-button';
import { hasCriteria, NO_CRITERIA } from './criteria';
import { FilterButton } from './FilterButton';
import { useAllRead } from './Finder';
import { SearchField } from './SearchField';
import { describeCriteria } from './wording';

function Summary({ chart }: { chart: Chart }) {
  const { t } = useLingui();
  const criteria = useChart(chart, (state) => state.criteria);
  useChart(chart, (state) => state.revision);
  const count = chart.scene.listing.finding?.matchCount ?? 0;
  const found = useAllRead() ? plural(count, { one: '# task', other: '# tasks' }) : t`Searching…`;
  return (
    <Text role="status" aria-live="polite" variant="label" tone="muted" numberOfLines={2} style={styles.summary}>
      {joinFacts([found, ...describeCriteria(criteria)])}
    </Text>
  );
}

/** How many tasks match what, and the way out. It is `narrow` in a name column. */
export function FindStatus({ chart, narrow }: { chart: Chart; narrow?: boolean }) {
  const { t } = useLingui();
  const wayOut = { label: t`Show all`, onPress: () => chart.find(NO_CRITERIA) };
  return (
    <View style={[styles.status, narrow && styles.narrow]}>
      <Summary chart={chart} />
      {narrow ? <IconButton small icon={X} {...wayOut} /> : <Button variant="plain" {...wayOut} />}
    </View>
  );
}

/** Takes the toolbar's place on phones, which have no name column to hold the field. */
export function FindBar({ chart, filterRef }: { chart: Chart; filterRef: Ref<View> }) {
  const { t } = useLingui();
  const active = useChart(chart, (state) => hasCriteria(state.criteria));
  const close = useCallback(() => chart.set({ criteria: NO_CRITERIA, searching: false }), [chart]);
  useBackButton(close);
  return (
    <View>
      <View style={styles.bar}>
        <SearchField chart={chart} autoFocus={!active} />
        <FilterButton chart={chart} ref={filterRef} />
        <Button variant="plain" label={t`Close`} onPress={close} />
      </View>
      {active && (
        <View style={styles.below}>
          <Summary chart={chart} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 4, marginStart: 12, marginEnd: 12 },
  narrow: { flex: 1, justifyContent: 'space-between', marginEnd: -12, marginStart: 0 },
  summary: { flexShrink: 1 },
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingStart: 12, paddingEnd: 8 },
  below: { paddingHorizontal: 16, paddingBottom: 4 },
});

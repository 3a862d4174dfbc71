import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { useChart, type Chart } from '../chart';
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
      {[found, ...describeCriteria(criteria)].join(' · ')}
    </Text>
  );
}

/** In the toolbar: how many tasks match what, and the way out. */
export function FindStatus({ chart }: { chart: Chart }) {
  const { t } = useLingui();
  return (
    <View style={styles.status}>
      <Summary chart={chart} />
      <Button variant="plain" label={t`Show all`} onPress={() => chart.find(NO_CRITERIA)} />
    </View>
  );
}

/** Takes the toolbar's place on phones, which have no name column to hold the field. */
export function FindBar({ chart, filterRef }: { chart: Chart; filterRef: Ref<View> }) {
  const { t } = useLingui();
  const active = useChart(chart, (state) => hasCriteria(state.criteria));
  return (
    <View>
      <View style={styles.bar}>
        <SearchField chart={chart} autoFocus={!active} />
        <FilterButton chart={chart} ref={filterRef} />
        <Button
          variant="plain"
          label={t`Done`}
          onPress={() => chart.set({ criteria: NO_CRITERIA, searching: false })}
        />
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
  status: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 4, marginHorizontal: 12 },
  summary: { flexShrink: 1 },
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingStart: 12, paddingEnd: 8 },
  below: { paddingHorizontal: 16, paddingBottom: 4 },
});

import { useLingui } from '@lingui/react/macro';
import { clampDay, dayOf, FIRST_DAY, LAST_DAY, partsOf, startOfMonth } from '@team-gantt/core/model/day';
import type { Day } from '@team-gantt/core/model/day';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '@/i18n/dates';
import { ChevronBack, ChevronForward } from '@/ui/arrows';
import { IconButton } from '@/ui/IconButton';
import { CONTROL, ICON } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { DAYS_HEIGHT, MonthDays, type MonthDaysProps } from './MonthDays';

/** The months of one year, and the way to any other year. */
function YearMonths({ month, onPick }: { month: Day; onPick: (month: Day) => void }) {
  const { color } = useTheme();
  const { year } = partsOf(month);
  return (
    <View style={styles.months}>
      {Array.from({ length: 12 }, (_, index) => dayOf(year, index + 1, 1)).map((first) => (
        <View key={first} style={styles.monthCell}>
          <Touchable
            aria-label={formatDay(first, 'monthYear')}
            filled={first === month}
            onPress={() => onPick(first)}
            style={[styles.month, first === month && { backgroundColor: color.accentTint }]}
          >
            <Text variant="control" tone={first === month ? 'accent' : 'text'}>
              {formatDay(first, 'month')}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

/** A month calendar. `month` is any day in the month to show, and `onMonthChange` gets a month's first day. */
export function MonthGrid(props: MonthDaysProps) {
  const { t } = useLingui();
  const { color } = useTheme();
  const [wholeYear, setWholeYear] = useState(false);
  const month = startOfMonth(props.month);
  const stride = wholeYear ? 12 : 1;
  const turn = (by: number) => () => props.onMonthChange(startOfMonth(clampDay(startOfMonth(month, by * stride))));
  const title = formatDay(month, wholeYear ? 'year' : 'monthYear');
  return (
    <View>
      <View style={styles.header}>
        <Touchable
          aria-label={t`${title}, choose a month and year`}
          aria-expanded={wholeYear}
          onPress={() => setWholeYear(!wholeYear)}
          style={styles.title}
        >
          <Text variant="strong" aria-live="polite">
            {title}
          </Text>
          <View style={wholeYear && styles.flipped}>
            <ChevronDown size={ICON} color={color.muted} />
          </View>
        </Touchable>
        <IconButton
          icon={ChevronBack}
          label={wholeYear ? t`Previous year` : t`Previous month`}
          disabled={month <= FIRST_DAY}
          onPress={turn(-1)}
        />
        <IconButton
          icon={ChevronForward}
          label={wholeYear ? t`Next year` : t`Next month`}
          disabled={startOfMonth(month, 1) > LAST_DAY}
          onPress={turn(1)}
        />
      </View>
      {wholeYear ? (
        <YearMonths
          month={month}
          onPick={(first) => {
            props.onMonthChange(first);
            setWholeYear(false);
          }}
        />
      ) : (
        <MonthDays {...props} month={month} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: {
    minHeight: CONTROL,
    marginEnd: 'auto',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    borderRadius: RADIUS.control,
  },
  flipped: { transform: [{ rotate: '180deg' }] },
  months: { height: DAYS_HEIGHT, flexDirection: 'row', flexWrap: 'wrap' },
  monthCell: { width: '33.3%', height: '25%', justifyContent: 'center', paddingHorizontal: 4 },
  month: { height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});

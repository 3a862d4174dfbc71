import { clampDay, partsOf, startOfMonth, startOfWeek } from '@team-gantt/core/model/day';
import type { Day, DayRange, Weekday } from '@team-gantt/core/model/day';
import { useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { formatDay } from '@/i18n/dates';
import { localDigits } from '@/i18n/digits';
import { webProps, type KeyEvent } from '@/ui/keys';
import { IS_TOUCH } from '@/ui/metrics';
import { Text, type Tone } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

export interface DayMarks {
  /** A colour for each dot under the number. The first three show. */
  dots?: readonly string[];
  holiday?: boolean;
  /** What the marks say, for screen readers. */
  label?: string;
}

export interface MonthDaysProps {
  month: Day;
  onMonthChange: (month: Day) => void;
  weekStart: Weekday;
  today: Day;
  selected?: Day | null;
  onSelect: (day: Day) => void;
  /** Days to tint, such as a task's span. */
  range?: DayRange;
  marksOf?: (day: Day) => DayMarks | undefined;
  /** Puts the keyboard on the selected day at once. */
  autoFocus?: boolean;
}

const CELL = IS_TOUCH ? 46 : 38;
const WEEKDAYS_HEIGHT = 28;
const WEEK = [0, 1, 2, 3, 4, 5, 6];
/** Always six, so that the calendar keeps its height from month to month. */
const WEEKS = [0, 1, 2, 3, 4, 5];
export const DAYS_HEIGHT = WEEKDAYS_HEIGHT + WEEKS.length * CELL;

/** The same day of another month, or that month's last. */
const addMonths = (day: Day, months: number): Day =>
  Math.min(startOfMonth(day, months) + partsOf(day).day - 1, startOfMonth(day, months + 1) - 1);

export function MonthDays(props: MonthDaysProps) {
  const { month, onMonthChange, weekStart, today, selected, onSelect, range, marksOf, autoFocus } = props;
  const styles = useStyles();
  const [wanted, setWanted] = useState(autoFocus ? (selected ?? today) : null);
  const inMonth = (day: Day | null | undefined) => typeof day === 'number' && startOfMonth(day) === month;
  // The grid is one tab stop, on this day.
  const cursor = [wanted, selected, today].find(inMonth) ?? month;
  const cursorView = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS === 'web' && wanted !== null) cursorView.current?.focus();
  }, [wanted]);

  function moveTo(target: Day) {
    const day = clampDay(target);
    setWanted(day);
    if (!inMonth(day)) onMonthChange(startOfMonth(day));
  }

  const keysFrom = (day: Day) => ({
    ArrowLeft: () => moveTo(day - 1),
    ArrowRight: () => moveTo(day + 1),
    ArrowUp: () => moveTo(day - 7),
    ArrowDown: () => moveTo(day + 7),
    Home: () => moveTo(startOfWeek(day, weekStart)),
    End: () => moveTo(startOfWeek(day, weekStart) + 6),
    PageUp: ({ nativeEvent }: KeyEvent) => moveTo(addMonths(day, nativeEvent.shiftKey ? -12 : -1)),
    PageDown: ({ nativeEvent }: KeyEvent) => moveTo(addMonths(day, nativeEvent.shiftKey ? 12 : 1)),
  });

  function toneOf(day: Day, marks?: DayMarks): Tone {
    if (day === selected) return 'onAccent';
    if (day === today) return 'accent';
    if (!inMonth(day)) return 'muted';
    return marks?.holiday ? 'due' : 'text';
  }

  function renderDay(day: Day) {
    if (day !== clampDay(day)) return <View key={day} style={styles.cell} />;
    const marks = marksOf?.(day);
    return (
      <View key={day} style={styles.cell}>
        {range && day >= range.firstDay && day <= range.lastDay && (
          <View style={[styles.band, day === range.firstDay && styles.first, day === range.lastDay && styles.last]} />
        )}
        <Touchable
          ref={day === cursor ? cursorView : undefined}
          aria-label={[formatDay(day, 'full'), marks?.label].filter(Boolean).join(', ')}
          accessibilityState={{ selected: day === selected }}
          {...webProps({
            tabIndex: day === cursor ? 0 : -1,
            'aria-pressed': day === selected,
            'aria-current': day === today ? 'date' : undefined,
          })}
          keys={keysFrom(day)}
          filled={day === selected}
          onPress={() => onSelect(day)}
          style={[styles.day, day === today && styles.today, day === selected && styles.selected]}
        >
          <Text variant={inMonth(day) ? 'control' : 'caption'} tone={toneOf(day, marks)} maxFontSizeMultiplier={1.3}>
            {localDigits(partsOf(day).day)}
          </Text>
          <View style={styles.dots}>
            {marks?.dots?.slice(0, 3).map((backgroundColor, index) => (
              <View key={index} style={[styles.dot, { backgroundColor }, day === selected && styles.selectedDot]} />
            ))}
          </View>
        </Touchable>
      </View>
    );
  }

  const first = startOfWeek(month, weekStart);
  return (
    <View role="group" aria-label={formatDay(month, 'monthYear')}>
      <View aria-hidden style={styles.weekdays}>
        {WEEK.map((offset) => (
          <Text key={offset} variant="caption" tone="muted" maxFontSizeMultiplier={1.3} style={styles.weekday}>
            {formatDay(first + offset, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {WEEKS.map((week) => (
        <View key={week} style={styles.week}>
          {WEEK.map((offset) => renderDay(first + week * 7 + offset))}
        </View>
      ))}
    </View>
  );
}

const DISC = CELL - 2;

const useStyles = makeStyles(({ color }) => ({
  weekdays: { height: WEEKDAYS_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  weekday: { flex: 1, textAlign: 'center' },
  week: { flexDirection: 'row' },
  cell: { flex: 1, height: CELL, alignItems: 'center', justifyContent: 'center' },
  band: { position: 'absolute', start: 0, end: 0, height: DISC, backgroundColor: color.accentTint },
  first: { start: '50%', marginStart: -DISC / 2, borderTopStartRadius: DISC / 2, borderBottomStartRadius: DISC / 2 },
  last: { end: '50%', marginEnd: -DISC / 2, borderTopEndRadius: DISC / 2, borderBottomEndRadius: DISC / 2 },
  day: { width: DISC, height: DISC, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  today: { borderWidth: 1, borderColor: color.accent },
  selected: { backgroundColor: color.accent, outlineOffset: 2 },
  dots: { position: 'absolute', bottom: IS_TOUCH ? 6 : 4, flexDirection: 'row', gap: 2 },
  dot: { width: 4, height: 4, borderRadius: 2 },
  selectedDot: { backgroundColor: color.onAccent },
}));

import { useLingui } from '@lingui/react/macro';
import type { Day, DayRange } from '@team-gantt/core/model/day';
import Calendar from 'lucide-react-native/icons/calendar';
import { useRef, useState } from 'react';
import { Platform, ScrollView, StyleSheet, type View } from 'react-native';
import { useToday } from '@/data/today';
import { useWeekStart } from '@/data/week-start';
import { readTypedDay } from '@/i18n/typed-day';
import { Button } from '@/ui/Button';
import { Field, type FieldProps } from '@/ui/Field';
import { IconButton } from '@/ui/IconButton';
import { IS_TOUCH } from '@/ui/metrics';
import { Popover } from '@/ui/Popover';
import { MonthGrid } from './MonthGrid';

interface CalendarProps {
  selected: Day | null;
  range?: DayRange;
  onPick: (day: Day) => void;
}

function DayCalendar({ selected, range, onPick }: CalendarProps) {
  const { t } = useLingui();
  const today = useToday();
  const weekStart = useWeekStart();
  const [month, setMonth] = useState(selected ?? today);
  return (
    <ScrollView contentContainerStyle={styles.calendar}>
      <MonthGrid
        {...{ month, weekStart, today, selected, range }}
        onMonthChange={setMonth}
        onSelect={onPick}
        autoFocus
      />
      <Button variant="plain" label={t`Today`} onPress={() => onPick(today)} />
    </ScrollView>
  );
}

interface DateFieldProps extends FieldProps, Omit<CalendarProps, 'selected'> {
  /** As typed, whether or not it is a date yet. */
  value: string;
  /** Names the calendar's button. */
  pickLabel: string;
}

/** A date that is typed in the user's own format or picked from a calendar. */
export function DateField({ pickLabel, range, onPick, ...field }: DateFieldProps) {
  const anchor = useRef<View>(null);
  const [open, setOpen] = useState(false);
  const typed = readTypedDay(field.value);
  function pick(day: Day) {
    setOpen(false);
    onPick(day);
  }
  return (
    <>
      <Field
        // Android's phone pad is its only number pad with separators; browsers have none.
        keyboardType={Platform.select({ ios: 'numbers-and-punctuation', android: 'phone-pad' })}
        autoCorrect={false}
        boxRef={anchor}
        after={!field.readOnly && <IconButton small icon={Calendar} label={pickLabel} onPress={() => setOpen(true)} />}
        {...field}
      />
      {open && (
        <Popover
          label={pickLabel}
          anchor={anchor}
          width={IS_TOUCH ? 344 : 288}
          height={IS_TOUCH ? 412 : 344}
          onClose={() => setOpen(false)}
        >
          <DayCalendar selected={typeof typed === 'number' ? typed : null} range={range} onPick={pick} />
        </Popover>
      )}
    </>
  );
}

const styles = StyleSheet.create({ calendar: { padding: 8 } });

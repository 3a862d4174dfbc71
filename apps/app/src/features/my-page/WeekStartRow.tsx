import { useLingui } from '@lingui/react/macro';
import { startOfWeek, type Weekday } from '@team-gantt/core/model/day';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { setPrefs, usePrefs } from '@/data/prefs';
import { REGION_WEEK_START, useWeekStart } from '@/data/week-start';
import { formatDay } from '@/i18n/dates';
import { ListRow } from '@/ui/ListRow';
import { Picker } from '@/ui/Picker';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const nameOf = (weekday: Weekday) => formatDay(startOfWeek(7, weekday), 'weekday');

export function WeekStartRow() {
  const { t } = useLingui();
  const anchor = useRef<View>(null);
  const [open, setOpen] = useState(false);
  const chosen = usePrefs((prefs) => prefs.weekStart);
  const title = t`Week starts on`;
  const options = [
    { value: null, label: t`Same as my region`, detail: nameOf(REGION_WEEK_START) },
    ...WEEKDAYS.map((weekday) => ({ value: weekday, label: nameOf(weekday) })),
  ];
  return (
    <>
      <ListRow
        ref={anchor}
        icon={CalendarRange}
        title={title}
        value={nameOf(useWeekStart())}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Picker
          label={title}
          anchor={anchor}
          options={options}
          value={chosen}
          onPick={(weekStart) => setPrefs({ weekStart })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

import { useLingui } from '@lingui/react/macro';
import { startOfWeek, type Weekday } from '@team-gantt/core/model/day';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { deviceLanguage } from '@/data/appearance';
import { setPrefs, usePrefs, type Prefs } from '@/data/prefs';
import { REGION_WEEK_START } from '@/data/week-start';
import { formatDay } from '@/i18n/dates';
import { LANGUAGES } from '@/i18n/languages';
import { ChoiceRow } from '@/ui/ChoiceRow';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const nameOf = (weekday: Weekday) => formatDay(startOfWeek(7, weekday), 'weekday');

export function WeekStartRow() {
  const { t } = useLingui();
  return (
    <ChoiceRow
      icon={CalendarRange}
      title={t`Week starts on`}
      options={[
        { value: null, label: t`Same as my region`, detail: nameOf(REGION_WEEK_START) },
        ...WEEKDAYS.map((weekday) => ({ value: weekday, label: nameOf(weekday) })),
      ]}
      chosen={usePrefs((prefs) => prefs.weekStart)}
      onPick={(weekStart) => setPrefs({ weekStart })}
    />
  );
}

export function LanguageRow() {
  const { t } = useLingui();
  return (
    <ChoiceRow
      icon={Languages}
      title={t`Language`}
      options={[
        { value: null, label: t`Same as my device`, detail: LANGUAGES[deviceLanguage()]?.name },
        ...Object.entries(LANGUAGES).map(([value, { name }]) => ({ value, label: name })),
      ]}
      chosen={usePrefs((prefs) => prefs.language)}
      onPick={(language) => setPrefs({ language })}
    />
  );
}

export function ThemeRow() {
  const { t } = useLingui();
  return (
    <ChoiceRow<Prefs['theme']>
      icon={SunMoon}
      title={t`Theme`}
      options={[
        { value: null, label: t`System` },
        { value: 'light', label: t({ message: 'Light', comment: 'A theme' }) },
        { value: 'dark', label: t`Dark` },
      ]}
      chosen={usePrefs((prefs) => prefs.theme)}
      onPick={(theme) => setPrefs({ theme })}
    />
  );
}

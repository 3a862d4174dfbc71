import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { setCalendarPrefs, useCalendarPrefs, useCalendars, useCalendarStatus } from '@/data/calendar';
import { calendarSource } from '@/platform/calendar';
import { Banner } from '@/ui/Banner';
import { CalendarProblem } from './CalendarProblem';

/** Says on the Planner why no events show. */
export function CalendarBanner() {
  const { t } = useLingui();
  const status = useCalendarStatus();
  const trouble = useCalendars((state) => state.trouble);
  const dismissed = useCalendarPrefs((prefs) => prefs.bannerDismissed);
  if (trouble || status !== 'notConnected' || !calendarSource.files || dismissed) return <CalendarProblem />;
  return (
    <Banner
      icon={CalendarPlus}
      message={t`No calendar is connected.`}
      action={{ label: t`Add calendar`, onPress: () => router.push('/calendar-access') }}
      onDismiss={() => void setCalendarPrefs({ bannerDismissed: true })}
    />
  );
}

import { useLingui } from '@lingui/react/macro';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { refreshCalendars, useCalendars, useCalendarStatus } from '@/data/calendar';
import { calendarSource } from '@/platform/calendar';
import { Banner } from '@/ui/Banner';

/** A banner for as long as access is denied or events cannot be read, and otherwise nothing. */
export function CalendarProblem({ inset }: { inset?: boolean }) {
  const { t } = useLingui();
  const status = useCalendarStatus();
  const trouble = useCalendars((state) => state.trouble);
  const look = { tone: 'warning', icon: CalendarOff, inset } as const;
  if (status === 'denied') {
    const action = { label: t`Open Settings`, onPress: () => void calendarSource.openSettings() };
    return <Banner {...look} message={t`Calendar access is denied, so your events are hidden.`} action={action} />;
  }
  if (!trouble) return null;
  const message =
    trouble === 'tooMany'
      ? t`Your calendars have over 100,000 events in three months. Hide one in Calendar access.`
      : t`Your calendar could not be read.`;
  return (
    <Banner {...look} message={message} action={{ label: t`Try again`, onPress: () => void refreshCalendars() }} />
  );
}

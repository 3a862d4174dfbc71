import { useLingui } from '@lingui/react/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { requestCalendarAccess, setCalendarPrefs, useCalendars } from '@/data/calendar';
import { ListRow, ListSection } from '@/ui/ListRow';
import { Switch } from '@/ui/Switch';
import { CalendarProblem } from './CalendarProblem';
import { CalendarRow } from './CalendarRow';

/** On phones: the layer's switch, the state of the permission, and the system's calendars. */
export function DeviceCalendars() {
  const { t } = useLingui();
  const { status, calendars } = useCalendars();
  const label = t`Show my events`;
  return (
    <>
      <ListRow
        icon={CalendarDays}
        title={label}
        subtitle={t`Team Gantt reads your calendars and never changes them.`}
        trailing={
          <Switch
            label={label}
            value={status === 'connected' || status === 'denied'}
            disabled={status === 'loading'}
            onChange={(layerOn) => void setCalendarPrefs({ layerOn }).then(requestCalendarAccess)}
          />
        }
      />
      <CalendarProblem inset />
      {status === 'connected' && (
        <ListSection title={t`Calendars`}>
          {calendars.map((calendar) => (
            <CalendarRow key={calendar.id} calendar={calendar} />
          ))}
          {calendars.length === 0 && (
            <ListRow
              title={t`This device has no calendars`}
              subtitle={t`Add one in its calendar app, then come back.`}
            />
          )}
        </ListSection>
      )}
    </>
  );
}

import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { refreshCalendars, useCalendars, type CalendarInfo } from '@/data/calendar';
import { notify } from '@/data/notices';
import type { CalendarFiles } from '@/platform/calendar.types';
import { Dialog } from '@/ui/Dialog';
import { ListRow, ListSection } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { AddCalendarFiles } from './AddCalendarFiles';
import { CalendarProblem } from './CalendarProblem';
import { CalendarRow } from './CalendarRow';

/** In browsers: the picked files, and how to get one. */
export function FileCalendars({ files }: { files: CalendarFiles }) {
  const { t } = useLingui();
  const calendars = useCalendars((state) => state.calendars);
  const [removing, setRemoving] = useState<CalendarInfo | null>(null);
  const name = removing?.name ?? '';

  async function remove({ id }: CalendarInfo) {
    setRemoving(null);
    await files.remove(id).catch(() => notify({ text: t`“${name}” could not be removed. Try again.` }));
    await refreshCalendars();
  }

  return (
    <>
      <Text>
        {t`A browser cannot read your device’s calendar, so add it as an .ics file. Add a newer export at any time to bring it up to date.`}
      </Text>
      <AddCalendarFiles files={files} />
      <CalendarProblem inset />
      {calendars.length > 0 && (
        <ListSection title={t`Calendars`}>
          {calendars.map((calendar) => (
            <CalendarRow key={calendar.id} calendar={calendar} onRemove={() => setRemoving(calendar)} />
          ))}
        </ListSection>
      )}
      <ListSection title={t`Where to get the file`}>
        <ListRow title={t`Google Calendar`} subtitle={t`Settings › Import & export › Export, then unpack the zip`} />
        <ListRow title={t`Outlook`} subtitle={t`In the classic Windows app, File › Save Calendar`} />
        <ListRow title={t`Apple Calendar`} subtitle={t`On a Mac, File › Export › Export`} />
      </ListSection>
      {removing && (
        <Dialog
          title={t`Remove “${name}”?`}
          message={t`Its events leave this browser. The file itself stays as it is.`}
          confirmLabel={t`Remove`}
          danger
          onConfirm={() => void remove(removing)}
          onCancel={() => setRemoving(null)}
        />
      )}
    </>
  );
}

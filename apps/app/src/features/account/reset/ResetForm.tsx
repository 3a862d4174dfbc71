import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useCalendars } from '@/data/calendar';
import { carryOverUnlock } from '@/data/entitlements';
import { useSession } from '@/data/session';
import { requireSignIn } from '@/data/sign-in';
import { uploadLocalProjects } from '@/data/upload';
import { calendarSource } from '@/platform/calendar';
import { Banner } from '@/ui/Banner';
import { useAction } from '@/ui/use-action';
import { ProjectNames } from '../ProjectNames';
import { useLocalProjects } from '../settings/use-local-projects';
import { Step } from '../Step';
import { syncFirst, useUnsent } from '../unsent';
import { describeError, describeUnsent } from '../wording';
import { resetApp } from './reset-app';

export function ResetForm({ onCancel }: { onCancel: () => void }) {
  const { t } = useLingui();
  const { run, busy, failed, error } = useAction<'sync' | 'reset'>(describeError);
  const signedIn = useSession((session) => session !== null);
  const [local, reloadLocal] = useLocalProjects();
  const { unsent, canSync } = useUnsent();
  const calendars = useCalendars((state) => (calendarSource.files ? state.calendars.length : 0));
  // Once offered it stays, so that a sync which ends by itself cannot put the erasing button under a finger.
  const [offersSync, setOffersSync] = useState(false);
  if (!offersSync && (canSync || local.length > 0)) setOffersSync(true);
  const stuck = failed === 'reset';

  async function sync() {
    if (!(await requireSignIn())) return;
    // A first sign-in has just asked about the local projects.
    if (signedIn) await carryOverUnlock().then(uploadLocalProjects);
    await syncFirst().finally(reloadLocal);
  }

  const losses = [
    local.length > 0 &&
      plural(local.length, { one: '# project is only on this device.', other: '# projects are only on this device.' }),
    unsent > 0 && describeUnsent(unsent),
  ].filter(Boolean);
  const message = [
    t`This erases the projects, files, reminders and settings on this device, and cannot be undone.`,
    calendars > 0 && plural(calendars, { one: '# calendar file is removed.', other: '# calendar files are removed.' }),
    signedIn && t`You are signed out. What has reached the server stays there, and so does your plan.`,
  ].filter(Boolean);

  return (
    <Step
      message={message.join(' ')}
      error={stuck ? t`Some files or reminders could not be removed. Everything else can still be erased.` : error}
      actions={[
        offersSync && { label: t`Sync first`, busy: busy === 'sync', onPress: () => run('sync', sync) },
        {
          label: stuck ? t`Erase the rest` : t`Erase and reset`,
          variant: offersSync ? 'danger' : 'destructive',
          busy: busy === 'reset',
          onPress: () => run('reset', () => resetApp({ regardless: stuck })),
        },
        { label: t`Cancel`, disabled: busy === 'reset', onPress: onCancel },
      ]}
    >
      {losses.length > 0 && (
        <Banner inset tone="warning" message={[...losses, t`Resetting now loses that work.`].join(' ')} />
      )}
      {offersSync && losses.length === 0 && <Banner inset message={t`Everything is synced.`} />}
      {local.length > 0 && <ProjectNames projects={local} />}
    </Step>
  );
}

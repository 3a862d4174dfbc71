import { useLingui } from '@lingui/react/macro';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState } from 'react';
import { replica, useReplica } from '@/data/replica';
import { requestLastingStorage } from '@/platform/lasting-storage';
import { updates } from '@/platform/updates';
import { Banner } from '@/ui/Banner';
import { fetchDeferred } from '@/ui/deferred';

/** Some browsers put the request to the user, so it waits until there is a plan to keep. */
function useLastingStorage() {
  const hasPlans = useReplica((state) => state.projects().length > 0);
  useEffect(() => {
    if (hasPlans) requestLastingStorage();
  }, [hasPlans]);
}

/** Keeps the web app and its data on the device, and offers a newer version once it has been fetched. */
export function UpdateBanner() {
  const { t } = useLingui();
  const [state, setState] = useState<'hidden' | 'ready' | 'unsaved'>('hidden');
  useEffect(() => updates.watch(() => setState('ready')), []);
  useLastingStorage();
  if (state === 'hidden') return null;

  async function reload() {
    // A new service worker takes over only while the old one has nothing to fetch.
    await fetchDeferred();
    if (await replica.saved()) await updates.apply();
    else setState('unsaved');
  }

  return (
    <Banner
      icon={RefreshCw}
      tone={state === 'unsaved' ? 'error' : 'info'}
      message={
        state === 'unsaved'
          ? t`Your latest edits could not be saved, so the app did not reload. Try again once they are.`
          : t`A new version is ready.`
      }
      action={{ label: t`Reload`, onPress: () => void reload() }}
      onDismiss={() => setState('hidden')}
    />
  );
}

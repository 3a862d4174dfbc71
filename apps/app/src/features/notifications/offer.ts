import { t } from '@lingui/core/macro';
import { AppState } from 'react-native';
import { useMembersOf } from '@/data/members';
import { notify, useNotice } from '@/data/notices';
import { useSession } from '@/data/session';
import { useSync } from '@/data/sync';
import { useThreadInView } from '@/data/thread-in-view';
import { askForAccess, choose, useAccess, useChoices } from './choices';

const MOST_OFFERS = 3;

/**
 * Suggests notifications when the user has reason to expect news: on leaving a thread or Members, and on answering an
 * invite. Once a run, and the system asks only if they take it up. Returns how to stop.
 */
export function offerNotifications(): () => void {
  let hasOffered = false;
  function offer() {
    const { offers } = useChoices.getState();
    const isWelcome = useSession.getState() && AppState.currentState === 'active' && !useNotice.getState();
    if (hasOffered || offers >= MOST_OFFERS || useAccess.getState() !== 'unasked' || !isWelcome) return;
    hasOffered = true;
    void choose({ offers: offers + 1 });
    notify({
      text: t`Hear when your team writes or assigns you a task?`,
      offer: {
        label: t`Turn on`,
        run() {
          notify(null);
          void askForAccess();
        },
      },
    });
  }
  const stops = [
    useThreadInView.subscribe((thread) => thread || offer()),
    useMembersOf.subscribe((projectId) => projectId || offer()),
    useSync.subscribe((now, before) => now.online && now.pendingInvites < before.pendingInvites && offer()),
  ];
  return () => stops.forEach((stop) => stop());
}

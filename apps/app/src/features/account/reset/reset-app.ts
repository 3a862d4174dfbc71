import { runResetJobs } from '@/data/device-data';
import { useSession } from '@/data/session';
import { forgetSavedFiles } from '@/platform/save-file';
import { eraseAllStores, restartApp } from '@/platform/storage';
import { leaveAccount, revoke } from '../enter-and-leave';

/** A reset is local, so it waits only briefly to tell the server. */
const REVOKE_MS = 3000;

/**
 * Erases all that the app keeps on this device, and restarts it in every tab. Rejects if files or reminders stay, before
 * the stores are touched; with `regardless` it goes on, so that no broken part can make a reset impossible.
 */
export async function resetApp({ regardless }: { regardless: boolean }): Promise<void> {
  const session = useSession.getState();
  // Ending the session stops sync and uploads. What it cannot erase, on a full disk, goes with the stores.
  await Promise.allSettled([leaveAccount(), session && revoke(session, REVOKE_MS)]);
  const outside = Promise.all([runResetJobs(), forgetSavedFiles()]);
  await (regardless ? outside.catch(() => undefined) : outside);
  // Even after a failure: the stores no longer answer.
  await eraseAllStores().finally(restartApp);
}

import type { SignedIn } from '@team-gantt/core/api/account';
import { StorageError } from '@team-gantt/core/sync/key-value';
import { ApiError, request } from '@/data/api';
import { runAccountJobs } from '@/data/device-data';
import { carryOverUnlock, entitlements, forgetAccountEntitlement } from '@/data/entitlements';
import { eraseAccountData } from '@/data/replica';
import { accountKey, endSession, startSession, useSession } from '@/data/session';
import { forgetSavedFiles } from '@/platform/save-file';

/** Resolves to whether the token is now of no use to anyone. */
export const revoke = (holder: { serverUrl: string; token: string }, timeoutMs?: number): Promise<boolean> =>
  request(holder, 'POST', '/auth/sign-out', {}, { timeoutMs }).then(
    () => true,
    (error: unknown) => error instanceof ApiError && error.status === 401,
  );

/** Takes the signed-in account and all that is its own off this device. */
export async function leaveAccount(): Promise<void> {
  const account = accountKey(useSession.getState());
  if (!account) return;
  const failure = await endSession();
  await Promise.all([
    eraseAccountData(account),
    forgetAccountEntitlement(),
    runAccountJobs(account),
    forgetSavedFiles(),
  ]);
  if (failure) throw new StorageError(failure);
}

/** Whether signing in as `user` would replace another account on this device. */
export function replacesAccount({ user }: SignedIn): boolean {
  const session = useSession.getState();
  return session !== null && session.userId !== user.id;
}

export async function enterAccount(serverUrl: string, signedIn: SignedIn): Promise<void> {
  const { token, user } = signedIn;
  if (replacesAccount(signedIn)) await leaveAccount();
  const failure = await startSession({
    serverUrl,
    token,
    userId: user.id,
    email: user.email,
    displayName: user.displayName,
  });
  if (failure) throw new StorageError(failure);
  // The upload tries this again, and says so if it fails.
  await carryOverUnlock().catch(() => undefined);
  await entitlements.getEntitlements();
}

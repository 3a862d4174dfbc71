import useSWR, { mutate, type SWRResponse } from 'swr';
import { api, type ApiError } from './api';
import { accountKey, useSession } from './session';

useSession.subscribe((session, before) => {
  if (accountKey(session) !== accountKey(before)) {
    const left = accountKey(before);
    void mutate((key) => Array.isArray(key) && key[0] === left, undefined, { revalidate: false });
  }
});

/**
 * A server read that is not replicated. It is cached per account, and dropped when that account leaves the device.
 * Nothing is fetched for a null path, nor without a valid session.
 */
export function useServerData<T>(path: string | null): SWRResponse<T, ApiError> {
  const session = useSession();
  const key = path && session && !session.expired ? [accountKey(session), path] : null;
  return useSWR<T, ApiError>(key, () => api<T>('GET', path ?? '', undefined, { session: session ?? undefined }), {
    dedupingInterval: 0,
  });
}

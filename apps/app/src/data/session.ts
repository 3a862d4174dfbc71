import { failureOf, type StorageFailure } from '@team-gantt/core/sync/key-value';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { tokenVault } from '@/platform/token-vault';
import { persisted } from './persisted';

interface Account {
  serverUrl: string;
  userId: string;
  email: string;
  displayName: string;
}

export interface Session extends Account {
  /** Goes to `serverUrl` and nowhere else. */
  token: string;
  /** The server no longer takes the token. The account's data and queue stay until the user signs in or out. */
  expired: boolean;
}

interface Stored {
  account: (Account & { receipt: string }) | null;
  /** The receipt of a refused token. It is a field apart, so that one tab's late 401 cannot undo another's sign-in. */
  refused: string | null;
}

const stored = persisted<Stored>('session', { account: null, refused: null });

/** Null when signed out, and until `sessionLoaded` resolves. */
export const useSession = create<Session | null>(() => null);

/** Tells accounts apart, also those of different servers. */
export const accountKey = (account: Account | null): string | null =>
  account && `${account.userId}@${account.serverUrl}`;

/** Makes `useSession` follow what is stored, whichever tab stored it. */
async function publish(): Promise<void> {
  const state = stored.use.getState();
  let session: Session | null = null;
  if (state.account) {
    const { receipt, ...account } = state.account;
    const token = await tokenVault.read(receipt).catch(() => null);
    if (stored.use.getState() !== state) return publish();
    session = { ...account, token: token ?? '', expired: token === null || state.refused === receipt };
  }
  if (!shallow(useSession.getState(), session)) useSession.setState(session, true);
}

const dropToken = () => tokenVault.empty().catch(() => undefined);

export const sessionLoaded: Promise<void> = stored.loaded.then(() => {
  stored.use.subscribe(() => void publish());
  // An earlier install may have left a token behind.
  if (!stored.use.getState().account) void dropToken();
  return publish();
});

async function store(values: Partial<Stored>): Promise<StorageFailure | null> {
  const failure = await stored.set(values);
  await publish();
  return failure;
}

/** Resolves to why the session could not be kept on the device, if so. */
export async function startSession({ token, ...account }: Omit<Session, 'expired'>): Promise<StorageFailure | null> {
  try {
    return await store({ account: { ...account, receipt: await tokenVault.keep(token) }, refused: null });
  } catch (error) {
    return failureOf(error);
  }
}

export async function endSession(): Promise<StorageFailure | null> {
  const failure = await store({ account: null, refused: null });
  await dropToken();
  return failure;
}

/** Call when the server refuses `token`. Does nothing if the user has signed in anew since. */
export async function expireSession(token: string): Promise<void> {
  const { account } = stored.use.getState();
  const session = useSession.getState();
  if (account && session?.token === token && !session.expired) await store({ refused: account.receipt });
}

export async function renameAccount(userId: string, displayName: string): Promise<void> {
  const { account } = stored.use.getState();
  if (account?.userId === userId && account.displayName !== displayName)
    await store({ account: { ...account, displayName } });
}

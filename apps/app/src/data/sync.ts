import { SyncEngine, type SyncStatus } from '@team-gantt/core/sync/engine';
import type { Clock } from '@team-gantt/core/sync/transport';
import { create } from 'zustand';
import { onReturn } from '@/platform/foreground';
import { watchNetwork } from '@/platform/network';
import { isOnThisDevice } from './app-links';
import { useChats } from './chat';
import { setAccountEntitlement } from './plan';
import { followSession, replica, useOpenAccount } from './replica';
import { accountKey, useSession, type Session } from './session';
import { transportFor } from './transport';

interface SyncState extends SyncStatus {
  pendingInvites: number;
}

const IDLE: SyncState = { online: false, busy: false, outdated: false, pendingInvites: 0 };

export const useSync = create<SyncState>(() => IDLE);

const clock: Clock = {
  now: () => Date.now(),
  random: Math.random,
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

function start(session: Session) {
  const engine = new SyncEngine({
    replica,
    chats: useChats.getState() ?? undefined,
    clock,
    transport: transportFor(session),
    onStatus: (status) => useSync.setState(status),
    async onHandedBack(projectId, posts) {
      const files = posts.flatMap(({ authorId, attachments }) => (authorId === session.userId ? attachments : []));
      if (files.length > 0) await (await import('./attachments/send')).sendAttachments(projectId, files);
    },
    onAccount({ entitlement, pendingInvites }) {
      setAccountEntitlement(entitlement, session);
      useSync.setState({ pendingInvites });
    },
  });
  // A server on this machine answers without any network.
  const isLocal = isOnThisDevice(session.serverUrl);
  let connected = false;
  const stopWatching = watchNetwork((has) => engine.setConnected((connected = has || isLocal)));
  const stopReturns = onReturn(() => engine.setConnected(connected));
  return {
    engine,
    token: session.token,
    stop() {
      stopWatching();
      stopReturns();
      engine.stop();
    },
  };
}

let running: ReturnType<typeof start> | null = null;

/** An engine runs while there is a valid session and the replica holds that account's plans. */
function keepEngine(): void {
  const session = useSession.getState();
  const wanted = session && !session.expired && useOpenAccount.getState() === accountKey(session) ? session : null;
  if (running?.token === wanted?.token) return;
  running?.stop();
  useSync.setState(IDLE);
  running = wanted && start(wanted);
}

useSession.subscribe(keepEngine);
useOpenAccount.subscribe(keepEngine);
keepEngine();

/** Sends and fetches now, for one project or for all. Resolves to whether that went through. */
export async function syncNow(projectId?: string): Promise<boolean> {
  await followSession();
  const engine = (await replica.saved()) && running?.engine;
  return !!engine && (projectId === undefined ? engine.syncAll() : engine.sync(projectId));
}

/** Keeps the open account's files going up. Importing it starts that. */
import { attachmentPath } from '@team-gantt/core/api/attachments';
import { DOWNLOAD_TYPE } from '@team-gantt/core/formats/image-type';
import { isLive } from '@team-gantt/core/model/records';
import { useSyncExternalStore } from 'react';
import { aloneAmongTabs } from '@/platform/blobs';
import { replica, useOpenAccount } from '../replica';
import { accountKey, expireSession, useSession } from '../session';
import { unlessStalled } from '../stall';
import { useSync } from '../sync';
import { uploadFailureOf } from './replies';
import { keyOf, partsOf, type Shelf, type UploadFailure } from './shelf';
import { announce, shelfOf, watchShelves } from './shelves';
import { Uploader } from './uploader';

function uploaderFor(account: string, shelf: Shelf): Uploader {
  const validSession = () => {
    const session = useSession.getState();
    return accountKey(session) === account && !session?.expired ? session : null;
  };
  return new Uploader({
    shelf,
    aloneAmongTabs,
    onProgress: announce,
    pause: (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
    isReady: (projectId) => useSync.getState().online && !!validSession() && !!replica.streams[projectId]?.cursor,
    async send(key, outer, onProgress) {
      const session = validSession();
      if (!session) return 'unreachable';
      const reply = await unlessStalled(outer, (signal, moved) =>
        shelf.blobs.put(key, {
          url: session.serverUrl + attachmentPath(...partsOf(key)),
          headers: { authorization: `Bearer ${session.token}`, 'content-type': DOWNLOAD_TYPE },
          signal,
          onProgress(share) {
            moved();
            onProgress(share);
          },
        }),
      ).catch(() => ({ status: 0, body: '' }));
      if (reply?.status === 401) await expireSession(session.token);
      return reply ? uploadFailureOf(reply.status, reply.body) : 'lost';
    },
  });
}

let open: { shelf: Shelf; uploader: Uploader } | null = null;

const wake = () => open?.uploader.wake();

function requeue(): void {
  const present = open;
  present?.shelf
    .reload()
    .then(() => present.uploader.requeuePassingFailures())
    .catch(() => undefined);
}

function follow(account: string | null | undefined): void {
  wake();
  open = account ? { shelf: shelfOf(account), uploader: uploaderFor(account, shelfOf(account)) } : null;
  announce();
}

useOpenAccount.subscribe(follow);
follow(useOpenAccount.getState());
watchShelves(wake);
replica.subscribe((event) => event.type === 'status' && wake());
useSync.subscribe(({ online }, before) => {
  if (online && !before.online) requeue();
  if (online !== before.online) wake();
});

/** A share from 0 to 1 while this tab sends it, and null once the server has it or if it was never this device's. */
export type UploadStatus = number | 'queued' | UploadFailure | null;

function statusOf(key: string): UploadStatus {
  const held = open?.shelf.held.get(key);
  if (held?.state === 'failed') return held.reason;
  return held?.state === 'queued' ? (open?.uploader.progress.get(key) ?? 'queued') : null;
}

export const useUploadStatus = (projectId: string, id: string): UploadStatus =>
  useSyncExternalStore(watchShelves, () => statusOf(keyOf(projectId, id)));

/** The files of sent posts that the signed-in account's server does not have yet. */
export function unsentUploads(): number {
  let count = 0;
  for (const [key, held] of open?.shelf.held ?? []) {
    const unsent = held.state === 'queued' || (held.state === 'failed' && held.reason !== 'lost');
    if (unsent && isLive(replica.state.project(partsOf(key)[0]))) count++;
  }
  return count;
}

export const useUnsentUploads = (): number => useSyncExternalStore(watchShelves, unsentUploads);

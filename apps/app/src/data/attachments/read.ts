import type { Attachment } from '@team-gantt/core/model/posts';
import pLimit from 'p-limit';
import type { Bytes, Shown } from '@/platform/blobs.types';
import { useSync } from '../sync';
import { download, type Transfer } from './download';
import type { DownloadFailure } from './replies';
import { keyOf } from './shelf';
import { openShelf } from './shelves';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 15_000;

/** A file's bytes, from the device or else from the server, or why there are none. It leaves the cache as it is. */
export async function readAttachment(
  projectId: string,
  { id }: Pick<Attachment, 'id'>,
  transfer: Transfer = new AbortController(),
): Promise<Bytes | DownloadFailure> {
  const { account, shelf } = await openShelf();
  const kept = await shelf.blobs.read(keyOf(projectId, id)).catch(() => null);
  return kept ?? download(account, projectId, id, transfer);
}

// A browser opens six connections to a server, and sync needs some of them.
const inLane = pLimit(3);

/** Ends early when the signal aborts or the connection comes back. */
const pause = (ms: number, signal: AbortSignal) =>
  new Promise<void>((resolve) => {
    const timer = setTimeout(end, ms);
    const stopWatching = useSync.subscribe(({ online }, before) => online && !before.online && end());
    signal.addEventListener('abort', end);
    function end() {
      clearTimeout(timer);
      stopWatching();
      signal.removeEventListener('abort', end);
      resolve();
    }
  });

export interface Watching extends Transfer {
  /** Hears why it has to wait. */
  onDelay: (reason: Exclude<DownloadFailure, 'gone'>) => void;
}

/** Downloads a file into the cache, and keeps asking for one that is not to be had yet. Null if it never will be. */
async function fetchWhenThere(projectId: string, id: string, watching: Watching): Promise<Bytes | null> {
  const { account, shelf, isOpen } = await openShelf();
  const { signal } = watching;
  for (let wait = FIRST_PAUSE_MS; !signal.aborted; wait = Math.min(wait * 1.5, LONGEST_PAUSE_MS)) {
    const got = await inLane(() => download(account, projectId, id, watching));
    if (got === 'gone' || !isOpen()) break;
    if (typeof got !== 'string') {
      // A full device can still save it elsewhere.
      await shelf.cache(keyOf(projectId, id), got).catch(() => undefined);
      return got;
    }
    if (signal.aborted) break;
    watching.onDelay(got);
    await pause(wait, signal);
  }
  return null;
}

/** A file's bytes, as soon as they can be had. Null if they cannot, or once the signal aborts. */
export async function awaitAttachment(projectId: string, id: string, watching: Watching): Promise<Bytes | null> {
  const { shelf } = await openShelf();
  const kept = await shelf.blobs.read(keyOf(projectId, id)).catch(() => null);
  return kept ?? fetchWhenThere(projectId, id, watching);
}

/** The same, as an address to draw. */
export async function showAttachment(projectId: string, id: string, watching: Watching): Promise<Shown | null> {
  const { shelf } = await openShelf();
  const show = () => shelf.blobs.show(keyOf(projectId, id)).catch(() => null);
  return (await show()) ?? ((await fetchWhenThere(projectId, id, watching)) && show());
}

import { attachmentPath } from '@team-gantt/core/api/attachments';
import { LIMITS } from '@team-gantt/core/model/limits';
import type { Bytes } from '@/platform/blobs.types';
import { accountKey, expireSession, useSession } from '../session';
import { unlessStalled } from '../stall';
import { downloadFailureOf, type DownloadFailure } from './replies';

export interface Transfer {
  signal: AbortSignal;
  /** How many bytes have come. */
  onProgress?: (bytes: number) => void;
}

async function readBody({ body }: Response, onProgress: (bytes: number) => void): Promise<Bytes> {
  const chunks: Uint8Array[] = [];
  let length = 0;
  const reader = body?.getReader();
  for (let part = await reader?.read(); part && !part.done; part = await reader?.read()) {
    chunks.push(part.value);
    length += part.value.length;
    if (length > LIMITS.attachmentBytes) throw new Error('No attachment is this large.');
    onProgress(length);
  }
  const bytes = new Uint8Array(length);
  chunks.reduce((offset, chunk) => (bytes.set(chunk, offset), offset + chunk.length), 0);
  return bytes;
}

/** Fetches a file as that account. Never rejects. */
export async function download(
  account: string | null,
  projectId: string,
  id: string,
  { signal: outer, onProgress }: Transfer,
): Promise<Bytes | DownloadFailure> {
  const session = useSession.getState();
  if (!session || accountKey(session) !== account) return 'gone';
  if (session.expired) return 'unreachable';
  return unlessStalled(outer, async (signal, moved) => {
    const response = await fetch(session.serverUrl + attachmentPath(projectId, id), {
      headers: { authorization: `Bearer ${session.token}` },
      signal,
    });
    if (response.status === 401) await expireSession(session.token);
    // A Wi-Fi portal's page is a 200 too, and must not be cached as the file.
    if (!response.ok || !response.headers.has('content-disposition'))
      return downloadFailureOf(response.status, await response.text());
    return readBody(response, (bytes) => {
      moved();
      onProgress?.(bytes);
    });
  }).catch(() => 'unreachable' as const);
}

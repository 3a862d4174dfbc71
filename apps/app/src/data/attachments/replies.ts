import { NOT_UPLOADED, QUOTA_FULL } from '@team-gantt/core/api/attachments';
import type { UploadFailure } from './shelf';

/** Null for a proxy's error page or a Wi-Fi portal. */
function parse(body: string): { code?: unknown; bytes?: unknown } | null {
  try {
    return JSON.parse(body) as object | null;
  } catch {
    return null;
  }
}

/** Null only if the server itself says that it has the file. */
export function uploadFailureOf(status: number, body: string): UploadFailure | null {
  const reply = parse(body);
  if (status === 413) return reply?.code === QUOTA_FULL ? 'quota' : 'too_large';
  if (!reply) return 'unreachable';
  if (status === 200 && typeof reply.bytes === 'number') return null;
  if (status === 402) return 'plan';
  return [403, 404, 409].includes(status) ? 'forbidden' : 'server';
}

/** `waiting`: its sender has not uploaded it yet. */
export type DownloadFailure = 'waiting' | 'unreachable' | 'gone';

export function downloadFailureOf(status: number, body: string): DownloadFailure {
  const code = parse(body)?.code;
  if (code === NOT_UPLOADED) return 'waiting';
  return code && (status === 403 || status === 404) ? 'gone' : 'unreachable';
}

import type { ServerInfo } from '@team-gantt/core/api/account';
import { StorageError } from '@team-gantt/core/sync/key-value';
import { homeServer } from '@/platform/home-server';
import { ApiError, request } from './api';
import { persisted } from './persisted';
import { sessionLoaded, useSession } from './session';

interface Stored {
  /** The address that the user set on a phone. */
  chosen: string | null;
  /** What a server last said of its billing, so that it also holds offline. */
  known: { url: string; billing: ServerInfo['billing'] } | null;
}

const ASSUMED_BILLING = process.env.EXPO_PUBLIC_BILLING === 'store' ? 'store' : null;

const stored = persisted<Stored>('server', { chosen: null, known: null });

export const serverLoaded: Promise<unknown> = Promise.all([stored.loaded, sessionLoaded]);

/** Null on a phone that has not been given one yet. */
export const serverUrl = (): string | null =>
  useSession.getState()?.serverUrl ?? stored.use.getState().chosen ?? homeServer.url;

/** Until the server has said: null, or `store` in a build made for the stores. */
export function billing(): ServerInfo['billing'] | null {
  const { known } = stored.use.getState();
  return known && known.url === serverUrl() ? known.billing : ASSUMED_BILLING;
}

/** Calls back when `serverUrl` or `billing` may have changed. Returns how to stop. */
export function watchServer(listener: () => void): () => void {
  const stops = [stored.use.subscribe(listener), useSession.subscribe(listener)];
  return () => stops.forEach((stop) => stop());
}

async function readInfo(url: string, timeoutMs?: number): Promise<ServerInfo> {
  const info = await request<Partial<ServerInfo> | null>({ serverUrl: url }, 'GET', '/server', undefined, {
    timeoutMs,
  });
  if (info?.billing !== 'free' && info?.billing !== 'store')
    throw new ApiError(404, 'not_found', 'This is not a Team Gantt server.');
  return info as ServerInfo;
}

/** Asks the present server about itself. Rejects with `ApiError`. */
export async function checkServer(timeoutMs?: number): Promise<ServerInfo> {
  await serverLoaded;
  const url = serverUrl();
  if (!url) throw new ApiError(0, 'unreachable', 'No server address is set.');
  const info = await readInfo(url, timeoutMs);
  if (url === serverUrl() && info.billing !== billing()) await stored.set({ known: { url, billing: info.billing } });
  return info;
}

/** Moves a signed-out phone to another server, once that has answered as one. */
export async function chooseServer(url: string): Promise<void> {
  const info = await readInfo(url);
  if (useSession.getState()) throw new Error('The server cannot change while someone is signed in.');
  const failure = await stored.set({ chosen: url, known: { url, billing: info.billing } });
  if (failure) throw new StorageError(failure);
}

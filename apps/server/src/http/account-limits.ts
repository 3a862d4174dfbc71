import type { Services } from '../services';
import type { Api } from './api';
import { RateLimited } from './errors';

const WINDOW_MS = 60_000;
/** In a minute. Three devices that each pull 500 projects for the first time stay well below. */
export const ACCOUNT_LIMITS = { requests: 6000, uploads: 600 };
export const SOCKETS_PER_ACCOUNT = 100;

/**
 * Counts by account, so that the size of an office does not matter, and in each node's memory, so that an edit costs
 * no further write. As with the limits by address, a server without PUBLIC_URL has none.
 */
export function limitAccounts(app: Api, { settings, now }: Services): void {
  if (!settings.publicUrl) return;
  const counts = new Map<string, number>();
  let windowEnd = 0;

  app.addHook('onRequest', async ({ user, method, routeOptions }, reply) => {
    if (routeOptions.config.public) return;
    if (now() >= windowEnd) {
      counts.clear();
      windowEnd = now() + WINDOW_MS;
    }
    const kind = method === 'PUT' && routeOptions.url?.startsWith('/attachments/') ? 'uploads' : 'requests';
    const key = `${kind} ${user.id}`;
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    if (count <= ACCOUNT_LIMITS[kind]) return;
    const seconds = Math.ceil((windowEnd - now()) / 1000);
    reply.header('retry-after', seconds);
    throw new RateLimited(`An account may make ${ACCOUNT_LIMITS[kind]} ${kind} a minute. Try again in ${seconds} s.`);
  });
}

import rateLimit, { type RateLimitOptions } from '@fastify/rate-limit';
import type { Services } from '../services';
import type { Api } from './api';
import { RateLimited } from './errors';
import { sharedCounts } from './shared-counts';

/** A route's `config.rateLimit`: so many requests from one IP address in ten minutes. A whole office may share one. */
export const perNetwork = (max: number): RateLimitOptions => ({ max, timeWindow: 600_000 });

/** Without PUBLIC_URL every request is from this machine, so none is counted. */
export async function limitRates(app: Api, services: Services): Promise<void> {
  const { publicUrl, databaseUrl } = services.settings;
  if (!publicUrl) return;
  await app.register(rateLimit, {
    global: false,
    // The embedded database has one node, which counts in memory.
    store: databaseUrl ? sharedCounts(services) : undefined,
    errorResponseBuilder: (_request, { after }) => new RateLimited(`Too many requests. Try again in ${after}.`),
  });
}

import rateLimit, { type RateLimitOptions } from '@fastify/rate-limit';
import type { Settings } from '../settings';
import type { Api } from './api';
import { RateLimited } from './errors';

/** A route's `config.rateLimit`: so many requests from one IP address in ten minutes. A whole office may share one. */
export const perNetwork = (max: number): RateLimitOptions => ({ max, timeWindow: 600_000 });

/** Each node counts for itself. Without PUBLIC_URL every request is from this machine, so none is counted. */
export async function limitRates(app: Api, { publicUrl }: Settings): Promise<void> {
  if (!publicUrl) return;
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { after }) => new RateLimited(`Too many requests. Try again in ${after}.`),
  });
}

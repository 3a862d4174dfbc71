import { createHmac } from 'node:crypto';
import type { FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import { sql } from 'kysely';
import type { Services } from '../services';

export interface CountTables {
  /** `key` is a keyed hash of a route and an IP address. */
  request_counts: { key: string; count: number; ends_at: number };
}

interface Count {
  current: number;
  ttl: number;
}

const MOST_REFUSED = 10_000;

/** Counts requests in the database, so that a limit holds for all nodes together. */
export function sharedCounts({ db, keys, now }: Services): FastifyRateLimitStoreCtor {
  /** Who is over a limit, and until when. Their requests no longer reach the database. */
  const refused = new Map<string, number>();

  async function count(name: string, windowMs: number, max: number): Promise<Count> {
    const at = now();
    const until = refused.get(name) ?? 0;
    if (until > at) return { current: max + 1, ttl: until - at };

    const key = createHmac('sha256', keys.codes).update(name).digest('base64url');
    const isOver = sql`request_counts.ends_at <= ${at}`;
    const row = await db
      .insertInto('request_counts')
      .values({ key, count: 1, ends_at: at + windowMs })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          count: sql`case when ${isOver} then 1 else request_counts.count + 1 end`,
          ends_at: sql`case when ${isOver} then excluded.ends_at else request_counts.ends_at end`,
        }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    if (refused.size >= MOST_REFUSED) refused.clear();
    if (row.count > max) refused.set(name, row.ends_at);
    return { current: row.count, ttl: row.ends_at - at };
  }

  return class Store {
    private route = '';

    incr(address: string, done: (error: Error | null, result?: Count) => void, windowMs: number, max: number) {
      count(`${this.route} ${address}`, windowMs, max).then((result) => done(null, result), done);
    }

    child(options: object) {
      const { method, url } = (options as { routeInfo: { method: string; url: string } }).routeInfo;
      return Object.assign(new Store(), { route: `${method} ${url}` });
    }
  };
}

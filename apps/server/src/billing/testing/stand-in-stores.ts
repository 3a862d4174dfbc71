import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Store } from '@team-gantt/core/api/billing';
import { MS_PER_DAY } from '@team-gantt/core/model/day';
import type { Product } from '@team-gantt/core/rules/plans';
import Fastify from 'fastify';
import { APPLE_APP, serveAppStore, transactionOf } from './app-store';
import { servePlayStore } from './play-store';
import type { Sale } from './sale';

/** Both stores on one loopback port. `env` has the settings that point a server at them. */
export async function startStores(now: () => number = Date.now) {
  const app = Fastify({ forceCloseConnections: true });
  const sales = new Map<string, Sale>();
  const traffic = { down: false, asked: [] as string[] };
  app.addHook('onRequest', async ({ url }, reply) => {
    traffic.asked.push(url);
    if (traffic.down) await reply.code(503).send({});
  });
  const [apple, google] = [await serveAppStore(app, sales, now), servePlayStore(app, sales, now)];
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  const folder = mkdtempSync(join(tmpdir(), 'team-gantt-stores-'));
  function file(name: string, content: string | Buffer) {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
  }

  return {
    apple,
    google,
    traffic,
    env: {
      BILLING: 'store',
      APPLE_APP_ID: String(APPLE_APP.appAppleId),
      APPLE_ISSUER_ID: 'issuer',
      APPLE_KEY_ID: 'key',
      APPLE_KEY_FILE: file('apple.p8', apple.keyFile),
      APPLE_ROOT_FILE: file('root.cer', apple.root),
      APPLE_API_URL: url,
      GOOGLE_KEY_FILE: file('google.json', google.keyFile(url)),
      GOOGLE_API_URL: url,
    },
    /** Resolves to the sale, and to what the phone would send for it. */
    async sell(store: Store, product: Product, details: Partial<Sale> = {}) {
      const [id, expiresAt] = [String(1_000_000 + sales.size), now() + 30 * MS_PER_DAY];
      const sale: Sale = {
        id,
        product,
        state: 'paid',
        expiresAt,
        renews: true,
        test: false,
        acknowledged: false,
        ...details,
      };
      sales.set(sale.id, sale);
      return {
        sale,
        body: { product, store, proof: store === 'apple' ? await apple.sign(transactionOf(sale)) : sale.id },
      };
    },
    async close() {
      await app.close();
      rmSync(folder, { recursive: true });
    },
  };
}

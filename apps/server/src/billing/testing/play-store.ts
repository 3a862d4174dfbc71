import { generateKeyPairSync } from 'node:crypto';
import { PRODUCT_IDS } from '@team-gantt/core/api/billing';
import { MS_PER_DAY } from '@team-gantt/core/model/day';
import type { FastifyInstance } from 'fastify';
import { jwtVerify } from 'jose';
import type { Sale } from './sale';

const PURCHASES = '/androidpublisher/v3/applications/app.teamgantt.planner/purchases';
const ACCESS_TOKEN = 'access';

const productPurchase = (sale: Sale) => ({
  kind: 'androidpublisher#productPurchase',
  purchaseState: sale.state === 'pending' ? 2 : sale.state === 'refunded' ? 1 : 0,
  acknowledgementState: Number(sale.acknowledged),
  purchaseType: sale.test ? 0 : undefined,
  obfuscatedExternalAccountId: sale.buyer,
});

function subscriptionPurchase(sale: Sale, now: number) {
  const paid = sale.expiresAt <= now ? 'EXPIRED' : sale.renews ? 'ACTIVE' : 'CANCELED';
  const states = { paid, pending: 'PENDING', refunded: 'EXPIRED', grace: 'IN_GRACE_PERIOD', retrying: 'ON_HOLD' };
  const expiry = sale.expiresAt + (sale.state === 'grace' ? 6 * MS_PER_DAY : 0);
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${states[sale.state]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${sale.acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: sale.replaces,
    testPurchase: sale.test ? {} : undefined,
    externalAccountIdentifiers: sale.buyer && { obfuscatedExternalAccountId: sale.buyer },
    lineItems: [
      {
        productId: PRODUCT_IDS[sale.product],
        expiryTime: sale.state === 'pending' ? undefined : new Date(expiry).toISOString(),
        autoRenewingPlan: sale.renews ? { autoRenewEnabled: true } : {},
      },
    ],
  };
}

/** Google's token endpoint and the Play Developer API's purchase calls, with their documented replies. */
export function servePlayStore(app: FastifyInstance, sales: Map<string, Sale>, now: () => number) {
  const key = generateKeyPairSync('rsa', { modulusLength: 2048 });

  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_, body, done) =>
    done(null, body),
  );
  app.post<{ Body: string }>('/token', async ({ body }) => {
    await jwtVerify(new URLSearchParams(body).get('assertion') ?? '', key.publicKey);
    return { access_token: ACCESS_TOKEN, expires_in: 3599, token_type: 'Bearer' };
  });

  // One to a page, so that paging is exercised.
  app.get<{ Querystring: { token?: string } }>(`${PURCHASES}/voidedpurchases`, ({ query }) => {
    const at = Number(query.token ?? 0);
    const [first, next] = [...sales.values()].filter((sale) => sale.chargedBack).slice(at);
    if (!first) return {};
    return { voidedPurchases: [{ purchaseToken: first.id }], tokenPagination: next && { nextPageToken: `${at + 1}` } };
  });

  app.all<{ Params: { '*': string } }>(`${PURCHASES}/*`, async ({ params, headers, method }, reply) => {
    const fail = (code: number, message: string) => reply.code(code).send({ error: { code, message } });
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return fail(401, 'Invalid Credentials');
    const [, kind, token = '', verb] = /^(.+)\/tokens\/([^/:]+)(:acknowledge)?$/.exec(params['*']) ?? [];
    const sale = sales.get(token);
    if (!sale) return fail(400, 'Invalid Value');
    const [id, isPro] = [PRODUCT_IDS[sale.product], sale.product === 'pro'];
    if (kind !== (isPro ? (verb ? `subscriptions/${id}` : 'subscriptionsv2') : `products/${id}`))
      return fail(400, 'The purchase token does not match the product ID.');
    if (isPro && now() > sale.expiresAt + 60 * MS_PER_DAY) return fail(410, 'It has been expired for too long.');
    if (method === 'GET') return isPro ? subscriptionPurchase(sale, now()) : productPurchase(sale);
    sale.acknowledged = true;
    return reply.code(204).send();
  });

  return {
    keyFile: (url: string) =>
      JSON.stringify({
        client_email: 'billing@example.com',
        private_key: key.privateKey.export({ type: 'pkcs8', format: 'pem' }),
        token_uri: `${url}/token`,
      }),
    notification({ id: purchaseToken, product }: Sale) {
      const kind = product === 'pro' ? 'subscriptionNotification' : 'oneTimeProductNotification';
      const data = Buffer.from(JSON.stringify({ version: '1.0', [kind]: { purchaseToken } })).toString('base64');
      return { message: { data, messageId: '1' }, subscription: 'projects/p/subscriptions/s' };
    },
  };
}

import { generateKeyPairSync } from 'node:crypto';
import { PRODUCT_IDS } from '@team-gantt/core/api/billing';
import { MS_PER_DAY } from '@team-gantt/core/model/day';
import type { FastifyInstance } from 'fastify';
import { jwtVerify } from 'jose';
import { certificateChain } from './certificate-chain';
import type { Sale } from './sale';

export const APPLE_APP = { bundleId: 'app.teamgantt.planner', appAppleId: 1234 };

const environmentOf = (sale: Sale) => (sale.test ? 'Sandbox' : 'Production');

export const transactionOf = (sale: Sale) => ({
  bundleId: APPLE_APP.bundleId,
  environment: environmentOf(sale),
  transactionId: sale.id,
  originalTransactionId: sale.id,
  productId: PRODUCT_IDS[sale.product],
  appAccountToken: sale.buyer,
  purchaseDate: sale.expiresAt - 30 * MS_PER_DAY,
  expiresDate: sale.product === 'pro' ? sale.expiresAt : undefined,
  revocationDate: sale.state === 'refunded' ? Date.now() : undefined,
});

/** The two calls of the App Store Server API that the server makes, as the library's types describe them. */
export async function serveAppStore(app: FastifyInstance, sales: Map<string, Sale>, now: () => number) {
  const chain = await certificateChain();
  const key = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  app.get<{ Params: { kind: string; id: string } }>('/inApps/v1/:kind/:id', async ({ params, headers }, reply) => {
    await jwtVerify(headers.authorization?.slice(7) ?? '', key.publicKey, { audience: 'appstoreconnect-v1' });
    const sale = sales.get(params.id);
    if (!sale) return reply.code(404).send({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
    const signedTransactionInfo = await chain.sign(transactionOf(sale));
    if (params.kind === 'transactions') return { signedTransactionInfo };
    const signedRenewalInfo = await chain.sign({
      environment: environmentOf(sale),
      autoRenewStatus: Number(sale.renews),
      gracePeriodExpiresDate: sale.state === 'grace' ? sale.expiresAt + 6 * MS_PER_DAY : undefined,
    });
    const status = { paid: sale.expiresAt > now() ? 1 : 2, pending: 2, retrying: 3, grace: 4, refunded: 5 }[sale.state];
    const last = { originalTransactionId: sale.id, status, signedTransactionInfo, signedRenewalInfo };
    return { data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [last] }] };
  });

  return {
    ...chain,
    keyFile: key.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    async notification(sale: Sale) {
      const signedTransactionInfo = await chain.sign(transactionOf(sale));
      const data = { ...APPLE_APP, environment: environmentOf(sale), signedTransactionInfo };
      return { signedPayload: await chain.sign({ notificationType: 'DID_RENEW', version: '2.0', data }) };
    },
  };
}

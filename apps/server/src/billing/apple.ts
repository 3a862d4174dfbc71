import { createPrivateKey, X509Certificate } from 'node:crypto';
import {
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload as Transaction,
} from '@apple/app-store-server-library';
import { productWithId } from '@team-gantt/core/api/billing';
import { STORE_TIMEOUT_MS, type PurchaseKey, type Standing, type StoreClient } from './store';
import { readSettingFile, type AppleSettings } from './store-settings';

export interface AppleClient extends StoreClient {
  /** The purchase that a notification is about: undefined if it is about none, and null if Apple did not sign it. */
  readNotification(signedPayload: string): Promise<PurchaseKey | null | undefined>;
}

const API_URLS = { live: 'https://api.storekit.apple.com', test: 'https://api.storekit-sandbox.apple.com' };

/** The library's own requests have no time limit. */
function apiClient({ keyId, issuerId, bundleId }: AppleSettings, key: string, environment: Environment, url: string) {
  class Client extends AppStoreServerAPIClient {
    protected override makeFetchRequest(
      ...[path, query, method, , headers]: [string, URLSearchParams, string, unknown, Record<string, string>]
    ) {
      const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
      // It reads only `ok`, `status` and `json`, in which node-fetch's reply and Node's agree.
      return fetch(`${url}${path}?${query.toString()}`, { method, headers, signal }) as Promise<never>;
    }
  }
  return new Client(key, keyId, issuerId, bundleId, environment);
}

function keyOf(transaction: Transaction): PurchaseKey | undefined {
  const { productId, originalTransactionId: id, environment, purchaseDate: paidAt } = transaction;
  const product = productWithId(productId);
  return product && id
    ? { store: 'apple', id, product, test: environment !== Environment.PRODUCTION, paidAt }
    : undefined;
}

export function appleClient(settings: AppleSettings): AppleClient {
  const { bundleId, appId, apiUrl } = settings;
  const root = readSettingFile(
    'APPLE_ROOT_FILE',
    settings.rootFile,
    'a certificate',
    (b) => new X509Certificate(b).raw,
  );
  const key = readSettingFile('APPLE_KEY_FILE', settings.keyFile, 'a .p8 private key', (bytes) =>
    String(createPrivateKey(bytes).export({ type: 'pkcs8', format: 'pem' })),
  );
  // Never Xcode or LocalTesting, for which the verifier skips signatures.
  const side = (environment: Environment, url: string) => ({
    verifier: new SignedDataVerifier([root], apiUrl === undefined, environment, bundleId, appId),
    api: apiClient(settings, key, environment, apiUrl ?? url),
  });
  const [live, test] = [side(Environment.PRODUCTION, API_URLS.live), side(Environment.SANDBOX, API_URLS.test)];

  async function verified<T>(read: (verifier: SignedDataVerifier) => Promise<T>): Promise<T | null> {
    for (const { verifier } of [live, test]) {
      try {
        return await read(verifier);
      } catch (error) {
        const refused = error instanceof VerificationException;
        if (!refused || error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw error;
      }
    }
    return null;
  }

  async function standingOf(purchase: PurchaseKey): Promise<Standing | null> {
    const { api, verifier } = purchase.test ? test : live;
    async function read(signed = '') {
      const transaction = await verifier.verifyAndDecodeTransaction(signed);
      const state = transaction.revocationDate === undefined ? 'paid' : 'ended';
      const standing: Standing = { ...purchase, state, paidUntil: null, renews: false };
      return { transaction, standing: { ...standing, buyer: transaction.appAccountToken } };
    }
    if (purchase.product === 'starter')
      return (await read((await api.getTransactionInfo(purchase.id)).signedTransactionInfo)).standing;

    const { data = [] } = await api.getAllSubscriptionStatuses(purchase.id);
    const last = data
      .flatMap((group) => group.lastTransactions ?? [])
      .find((each) => each.originalTransactionId === purchase.id);
    if (!last) return null;
    const { transaction, standing } = await read(last.signedTransactionInfo);
    if ((transaction.purchaseDate ?? 0) < (purchase.paidAt ?? 0))
      throw new Error('The App Store has not caught up yet.');
    const renewal = await verifier.verifyAndDecodeRenewalInfo(last.signedRenewalInfo ?? '');
    const graceEnd = last.status === Status.BILLING_GRACE_PERIOD ? renewal.gracePeriodExpiresDate : undefined;
    return {
      ...standing,
      paidUntil: graceEnd ?? transaction.expiresDate ?? 0,
      renews: last.status === Status.ACTIVE && renewal.autoRenewStatus === AutoRenewStatus.ON,
    };
  }

  return {
    // A signed transaction stays valid after a refund, so it only says which purchase to ask Apple about.
    async identify(product, proof) {
      const transaction = await verified((verifier) => verifier.verifyAndDecodeTransaction(proof));
      const purchase = transaction && keyOf(transaction);
      return purchase?.product === product ? purchase : null;
    },
    lookUp: (purchase) =>
      standingOf(purchase).catch((error: unknown) => {
        if (!(error instanceof APIException)) throw error;
        // Also for "not found", which Apple may say for a while of a purchase that it has just signed.
        throw new Error(`The App Store answered ${error.httpStatusCode} ${error.errorMessage ?? ''}`);
      }),
    readNotification: (signedPayload) =>
      verified(async (verifier) => {
        const signed = (await verifier.verifyAndDecodeNotification(signedPayload)).data?.signedTransactionInfo;
        return signed === undefined ? undefined : keyOf(await verifier.verifyAndDecodeTransaction(signed));
      }),
  };
}

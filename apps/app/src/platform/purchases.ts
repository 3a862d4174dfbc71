import { PRODUCT_IDS, productWithId } from '@team-gantt/core/api/billing';
import type { Product } from '@team-gantt/core/rules/plans';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { StoreError, type PhoneStore, type Receipt, type StoreFailure } from './purchases.types';

const { ErrorCode } = iap;
const TYPES = { starter: 'in-app', pro: 'subs' } as const;

const FAILURES: Partial<Record<iap.ErrorCode, StoreFailure>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.AlreadyOwned]: 'owned',
  [ErrorCode.DuplicatePurchase]: 'owned',
  [ErrorCode.NetworkError]: 'offline',
  [ErrorCode.ServiceTimeout]: 'offline',
  [ErrorCode.PurchaseError]: 'declined',
  [ErrorCode.UserError]: 'declined',
  [ErrorCode.BillingUnavailable]: 'declined',
};

const isIos = () => Platform.OS === 'ios';

let connection: Promise<boolean> | undefined;

async function connected<T>(job: () => Promise<T>): Promise<T> {
  try {
    if (!(await (connection ??= iap.initConnection()))) throw new StoreError('unavailable');
    return await job();
  } catch (error) {
    // Play's service can go away at any time, and connecting again is harmless.
    connection = undefined;
    if (error instanceof StoreError) throw error;
    throw new StoreError(FAILURES[(error as { code: iap.ErrorCode }).code] ?? 'unavailable', error);
  }
}

function receiptsOf(purchases: iap.Purchase[]): Receipt[] {
  return purchases.flatMap((purchase) => {
    const [product, proof] = [productWithId(purchase.productId), purchase.purchaseToken];
    const finish = () => connected(() => iap.finishTransaction({ purchase, isConsumable: false }));
    return product && proof ? { product, proof, finish } : [];
  });
}

/** Play sells a subscription by its offers. The base plan is the one with a single price, and so the one shown. */
async function offerOf(product: Product): Promise<{ price: string; offerToken?: string } | undefined> {
  const [item] = (await iap.fetchProducts({ skus: [PRODUCT_IDS[product]], type: TYPES[product] })) ?? [];
  if (item?.platform !== 'android' || item.type !== 'subs')
    return item?.displayPrice ? { price: item.displayPrice } : undefined;
  const basePlan = item.subscriptionOffers.find((offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1);
  return basePlan && { price: basePlan.displayPrice, offerToken: basePlan.offerTokenAndroid ?? undefined };
}

async function requestOf(product: Product, buyer: string): Promise<iap.MutationRequestPurchaseArgs> {
  const sku = PRODUCT_IDS[product];
  const offer = await offerOf(product);
  if (!offer) throw new StoreError('unavailable');
  const apple = { sku, appAccountToken: buyer };
  const google = { skus: [sku], obfuscatedAccountId: buyer };
  if (product === 'starter') return { type: 'in-app', request: { apple, google } };
  const subscriptionOffers = offer.offerToken ? [{ sku, offerToken: offer.offerToken }] : [];
  return { type: 'subs', request: { apple, google: { ...google, subscriptionOffers } } };
}

/** The outcome may come as the call's result, as an event, or as both. */
async function buy(product: Product, buyer: string): Promise<Receipt> {
  const request = await requestOf(product, buyer);
  const listeners: { remove(): void }[] = [];
  return new Promise<Receipt>((resolve, reject) => {
    function take(result: iap.Purchase | iap.Purchase[] | null | undefined) {
      const receipt = receiptsOf([result ?? []].flat()).find((each) => each.product === product);
      if (receipt) resolve(receipt);
    }
    listeners.push(iap.purchaseUpdatedListener(take), iap.purchaseErrorListener(reject));
    iap.requestPurchase(request).then(take, reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

/** Null where there is no store to buy in. */
export const phoneStore: PhoneStore | null = {
  name: isIos() ? 'apple' : 'google',
  prices: () =>
    connected(async () => ({ starter: (await offerOf('starter'))?.price, pro: (await offerOf('pro'))?.price })),
  buy: (product, buyer) => connected(() => buy(product, buyer)),
  restore: () =>
    connected(async () => {
      if (isIos()) await iap.syncIOS();
      return receiptsOf(await iap.getAvailablePurchases());
    }),
  unfinished: () =>
    connected(async () => {
      if (isIos()) return receiptsOf(await iap.getPendingTransactionsIOS());
      const owned = (await iap.getAvailablePurchases()) as iap.PurchaseAndroid[];
      return receiptsOf(owned.filter((purchase) => !purchase.isAcknowledgedAndroid));
    }),
  onReceipt: (listener) => void iap.purchaseUpdatedListener((purchase) => receiptsOf([purchase]).forEach(listener)),
};

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { SERVER_URL, withRealServer } from './support/server';

// Only the native half is faked. Its purchases are those of the stand-in stores that the real server asks.
jest.mock('../../../node_modules/expo-iap/build/ExpoIapModule', () => ({
  __esModule: true,
  default: globalThis.nativeIap,
  getNativeModule: () => globalThis.nativeIap,
  NATIVE_ERROR_CODES: {},
}));

const server = withRealServer();
const isIos = Platform.OS === 'ios';
const STORE = isIos ? 'apple' : 'google';

let stores;
async function answer(message) {
  if (message) stores.send(message);
  return (await once(stores, 'message'))[0];
}
beforeAll(async () => {
  const script = `
    const { startStores } = await import('./stand-in-stores.ts');
    const stores = await startStores();
    process.on('message', async (order) => process.send((await stores.sell(...order)).body.proof));
    process.on('disconnect', () => stores.close());
    process.send(stores.env);`;
  stores = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', script], {
    cwd: join(__dirname, '../../server/src/billing/testing'),
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  await server.restart(await answer());
});
afterAll(() => stores.disconnect());

const offer = (displayPrice, offerTokenAndroid, phases) => ({
  displayPrice,
  offerTokenAndroid,
  pricingPhasesAndroid: { pricingPhaseList: Array.from({ length: phases }, () => ({})) },
});
const PRODUCTS = [
  { id: 'starter_pack', type: 'in-app', displayPrice: '4,99 €' },
  {
    id: 'pro_monthly',
    type: 'subs',
    displayPrice: isIos ? '2,99 €' : 'Free',
    subscriptionOffers: [offer('Free', 'trial', 2), offer('2,99 €', 'base', 1)],
  },
].map((product) => ({ ...product, platform: Platform.OS }));

const phone = { owned: [], listeners: new Set(), failWith: null, afterPaying: () => {} };
const unfinished = () => phone.owned.filter((purchase) => !purchase.isAcknowledgedAndroid);
const finish = (token) => (phone.owned.find((each) => each.purchaseToken === token).isAcknowledgedAndroid = true);

globalThis.nativeIap = {
  initConnection: async () => true,
  syncIOS: async () => true,
  addListener(name, listener) {
    if (name === 'purchase-updated') phone.listeners.add(listener);
    return { remove: () => phone.listeners.delete(listener) };
  },
  fetchProducts: async () => PRODUCTS,
  requestPurchase: jest.fn(async ({ request, skus, obfuscatedAccountId }) => {
    if (phone.failWith) throw Object.assign(new Error('No sale'), { code: phone.failWith });
    const [productId, buyer] = isIos
      ? [request.apple.sku, request.apple.appAccountToken]
      : [skus[0], obfuscatedAccountId];
    const purchaseToken = await answer([STORE, productId.split('_')[0], { buyer }]);
    const purchase = { productId, purchaseToken, id: productId, transactionId: productId, store: STORE, quantity: 1 };
    Object.assign(purchase, { transactionDate: 1, purchaseState: 'purchased', isAutoRenewing: false });
    phone.owned.push(purchase);
    phone.afterPaying();
    for (const listener of phone.listeners) listener(purchase);
    return isIos ? purchase : [];
  }),
  getAvailableItems: async () => phone.owned,
  getPendingTransactionsIOS: async () => unfinished(),
  finishTransaction: async ({ purchaseToken }) => finish(purchaseToken),
  acknowledgePurchaseAndroid: async (token) => finish(token),
};

async function signIn({ act }, email) {
  const signedIn = await server.signIn(email);
  await act(() => require('@/features/account/enter-and-leave').enterAccount(SERVER_URL, signedIn));
}

function openMyPage() {
  phone.listeners.clear();
  return server.launchApp({ url: '/my-page' });
}

const tier = () => require('@/data/plan').currentTier();

test('a store build sells at the store’s prices, unlocks only what the server verified, and loses no payment', async () => {
  process.env.EXPO_PUBLIC_BILLING = 'store';
  let app = await openMyPage();
  await app.press('Upgrade');
  await app.see('Buy Starter Pack for 4,99 €');
  await app.see(/Pro renews every month at 2,99 €/);
  await signIn(app, 'ada@example.com');

  for (const [code, words] of [
    ['user-cancelled', /You cancelled/],
    ['deferred-payment', /waiting for approval/],
    ['billing-unavailable', /declined the payment/],
  ]) {
    phone.failWith = code;
    await app.press('Buy Starter Pack for 4,99 €');
    await app.see(words);
    expect(tier()).toBe('free');
  }
  phone.failWith = null;
  await app.press('Buy Starter Pack for 4,99 €');
  await app.see('Starter Pack is unlocked.');
  expect(unfinished()).toEqual([]);

  phone.afterPaying = () => (server.reachable = false);
  await app.press('Upgrade');
  await app.press('Subscribe to Pro for 2,99 € a month');
  await app.see(/Do not buy again/);
  expect([tier(), unfinished().length]).toEqual(['starter', 1]);
  if (!isIos)
    expect(nativeIap.requestPurchase.mock.lastCall[0].subscriptionOffers).toEqual([
      { sku: 'pro_monthly', offerToken: 'base' },
    ]);

  server.reachable = true;
  app = await openMyPage();
  await app.see(/Renews on/);
  expect([tier(), unfinished()]).toEqual(['pro', []]);

  // Offline, the plan holds for as long as it was paid.
  server.reachable = false;
  expect(await require('@/data/plan').entitlements.getEntitlements()).toMatchObject({ proActive: true });
  server.reachable = true;

  await signIn(app, 'bob@example.com');
  await app.press('Upgrade');
  await app.press('Restore purchases');
  await app.see(/belongs to another Team Gantt account/);
  expect(tier()).toBe('free');
});

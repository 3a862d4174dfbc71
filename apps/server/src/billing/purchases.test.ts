import { STORES } from '@team-gantt/core/api/billing';
import { MS_PER_DAY as DAY } from '@team-gantt/core/model/day';
import { readEntitlement } from '@team-gantt/core/api/account';
import { tierOf } from '@team-gantt/core/rules/plans';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { onEachDriver, outcomeOf } from '../testing/each-driver';
import { newUser } from '../testing/teams';
import { grant } from './grants';
import { followPlayRefunds, recheckDue } from './rechecks';
import { withStores } from './stores';
import { transactionOf } from './testing/app-store';
import { certificateChain } from './testing/certificate-chain';
import { startStores } from './testing/stand-in-stores';

let time = Date.now();
const now = () => time;
const stores = await startStores(now);
afterAll(() => stores.close());

onEachDriver({ env: stores.env, now }, (server) => {
  const node = withStores(server.services);
  const newBuyer = () => newUser(server, 'buyer', null);
  const redeem = async (user, body) => outcomeOf(await user.request('POST', '/entitlements/purchase', body));
  const tier = async (user) => tierOf(readEntitlement((await user.request('GET', '/entitlements')).json()), time);
  async function pass(ms) {
    time += ms;
    await recheckDue(await node);
  }
  async function buy(store, product, details) {
    const user = await newBuyer();
    const sold = await stores.sell(store, product, { buyer: user.id, ...details });
    return { user, ...sold, outcome: await redeem(user, sold.body) };
  }
  async function announce(store, sale) {
    expect(
      outcomeOf(await server.request('POST', `/entitlements/${store}`, await stores[store].notification(sale))),
    ).toBe('204');
    await pass(1);
  }

  describe.each(STORES)('%s', (store) => {
    test.each(['starter', 'pro'])('%s unlocks for its buyer alone, and a refund takes it back', async (product) => {
      const [buyer, other] = [await newBuyer(), await newBuyer()];
      const { sale, body } = await stores.sell(store, product, { buyer: buyer.id });
      expect(await redeem(other, body)).toBe('409 purchase_taken');
      expect([await redeem(buyer, body), await redeem(buyer, body)]).toEqual(['200', '200']);
      expect([await tier(buyer), await tier(other)]).toEqual([product, 'free']);
      expect(sale.acknowledged).toBe(store === 'google');

      const heard = [];
      const stop = server.services.events.subscribe((event) => heard.push(event));
      sale.state = 'refunded';
      await announce(store, sale);
      stop();
      expect(heard).toContainEqual({ kind: 'user', id: buyer.id });
      // The proof from before the refund is still a valid one.
      expect(await redeem(buyer, body)).toBe('402 purchase_ended');
      expect(await tier(buyer)).toBe('free');
    });

    test('of those who claim a purchase that names nobody, one gets it, until that account is deleted', async () => {
      const users = [await newBuyer(), await newBuyer(), await newBuyer()];
      const { body } = await stores.sell(store, 'starter');
      const outcomes = await Promise.all(users.map((user) => redeem(user, body)));
      expect(outcomes.toSorted()).toEqual(['200', '409 purchase_taken', '409 purchase_taken']);
      await users[outcomes.indexOf('200')].request('DELETE', '/me');
      expect(await redeem(users[outcomes.indexOf('409 purchase_taken')], body)).toBe('200');
    });

    test('Pro follows renewal, a failed payment and cancelling, with no notification', async () => {
      const { user, sale } = await buy(store, 'pro');
      const subscription = async () => (await user.request('GET', '/entitlements/billing')).json().subscription;
      expect(await subscription()).toEqual({ store, paidUntil: new Date(sale.expiresAt).toISOString(), renews: true });

      time = sale.expiresAt + 1000;
      expect(await tier(user), 'before the renewal is known').toBe('pro');
      sale.expiresAt += 30 * DAY;
      await pass(2 * DAY);
      expect(await tier(user), 'renewed').toBe('pro');

      const again = await server.signIn(user.email);
      sale.state = 'grace';
      await pass(31 * DAY);
      expect(await tier(again), 'in the grace period').toBe('pro');
      sale.state = 'retrying';
      await pass(4 * DAY);
      expect(await tier(again), 'after it').toBe('free');

      Object.assign(sale, { state: 'paid', expiresAt: time + 10 * DAY, renews: false });
      await pass(DAY);
      expect(await tier(again), 'recovered, and cancelled').toBe('pro');
      time = sale.expiresAt;
      expect(await tier(again), 'at its end').toBe('free');
    });

    test('a store that is down unlocks nothing and takes nothing away', async () => {
      const { user, body } = await buy(store, 'starter');
      const log = vi.spyOn(console, 'error').mockImplementation(() => {});
      stores.traffic.down = true;
      const late = await buy(store, 'starter');
      await pass(8 * DAY);
      stores.traffic.down = false;
      log.mockRestore();
      expect([late.outcome, await tier(late.user), await tier(user)]).toEqual([
        '503 store_unavailable',
        'free',
        'starter',
      ]);
      expect([await redeem(late.user, late.body), await redeem(user, body)]).toEqual(['200', '200']);
    });

    test('an expired, mislabelled or made-up proof unlocks nothing, nor a test purchase unless allowed', async () => {
      const { user, body, outcome } = await buy(store, 'starter', { test: true });
      expect(outcome).toBe('402 purchase_refused');
      const expired = await stores.sell(store, 'pro', { expiresAt: time - 1000 });
      expect(await redeem(user, expired.body)).toBe('402 purchase_ended');
      const starter = (await stores.sell(store, 'starter')).body;
      for (const wrong of [
        { product: 'pro' },
        { proof: 'made-up' },
        { proof: '..' },
        { proof: '' },
        { store: undefined },
      ])
        expect(await redeem(user, { ...starter, ...wrong }), JSON.stringify(wrong)).toBe('402 purchase_refused');
      expect(await tier(user)).toBe('free');

      await server.restart({ TEST_PURCHASES: 'accept' });
      expect(await redeem(user, body)).toBe('200');
      await server.restart();
    });
  });

  test('only what Apple signed for this app counts', async () => {
    const user = await newBuyer();
    const { sale, body } = await stores.sell('apple', 'pro');
    const stranger = await certificateChain();
    const transaction = transactionOf(sale);
    for (const proof of [
      await stranger.sign(transaction),
      await stranger.sign({ ...transaction, environment: 'Xcode' }),
      await stores.apple.sign({ ...transaction, bundleId: 'com.example.other' }),
    ])
      expect(await redeem(user, { ...body, proof })).toBe('402 purchase_refused');
    const signedPayload = await stranger.sign({ data: {} });
    expect(outcomeOf(await server.request('POST', '/entitlements/apple', { signedPayload }))).toBe('400 invalid');
  });

  test("Apple's word alone unlocks for the buyer, and a subscription bought anew moves to the new one", async () => {
    const [first, second] = [await newBuyer(), await newBuyer()];
    const { sale } = await stores.sell('apple', 'pro', { buyer: first.id });
    await announce('apple', sale);
    expect(await tier(first)).toBe('pro');
    sale.buyer = second.id;
    await announce('apple', sale);
    expect([await tier(first), await tier(second)]).toEqual(['free', 'pro']);
  });

  test('a new subscription is not taken for ended while Apple still reports the old one', async () => {
    const user = await newBuyer();
    const { sale, body } = await stores.sell('apple', 'pro');
    sale.expiresAt -= 200 * DAY;
    const log = vi.spyOn(console, 'error').mockImplementation(() => {});
    expect(await redeem(user, body)).toBe('503 store_unavailable');
    log.mockRestore();
    sale.expiresAt += 200 * DAY;
    expect(await redeem(user, body)).toBe('200');
  });

  test.each(['starter', 'pro'])('a pending %s unlocks once it is paid, with the app closed', async (product) => {
    const { user, sale, outcome } = await buy('google', product, { state: 'pending' });
    expect([outcome, await tier(user), sale.acknowledged]).toEqual(['402 purchase_pending', 'free', false]);
    sale.state = 'paid';
    await pass(3600_000);
    expect([await tier(user), sale.acknowledged]).toEqual([product, true]);
  });

  test('a charged-back or replaced Play purchase ends for good', async () => {
    const [known, unclaimed] = [await buy('google', 'starter'), await stores.sell('google', 'starter')];
    known.sale.chargedBack = unclaimed.sale.chargedBack = true;
    await followPlayRefunds(await node);
    for (const { body } of [known, unclaimed]) expect(await redeem(known.user, body)).toBe('402 purchase_ended');
    expect(await tier(known.user)).toBe('free');

    const old = await buy('google', 'pro');
    const next = await buy('google', 'pro', { replaces: old.sale.id });
    expect([await tier(old.user), await tier(next.user)]).toEqual(['free', 'pro']);
  });

  test('nodes that recheck together ask once, and give up on a subscription that is long over', async () => {
    const { sale } = await buy('google', 'pro');
    const asks = () => stores.traffic.asked.filter((url) => url.endsWith(sale.id)).length;
    const before = asks();
    time += 100 * DAY;
    await Promise.all([node, withStores(server.services)].map(async (each) => recheckDue(await each)));
    await pass(10 * DAY);
    expect(asks()).toBe(before + 1);
  });

  test('a free unlock stops counting when the server takes payments; a grant and a purchase do not', async () => {
    const [free, granted, paid] = [await newBuyer(), await newBuyer(), await buy('google', 'starter')];
    await grant(server.services, granted.email, 'pro');
    const tiers = () => Promise.all([free, granted, paid.user].map(tier));
    await server.restart({ BILLING: 'free' });
    for (const user of [free, paid.user]) await redeem(user, { product: 'pro' });
    expect(await tiers()).toEqual(['pro', 'pro', 'pro']);
    await server.restart();
    expect(await tiers()).toEqual(['free', 'pro', 'starter']);
  });
});

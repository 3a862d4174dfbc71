import { Platform } from 'react-native';
import { device } from './support/device';
import { SERVER_URL, withRealServer } from './support/server';
import { eraseDisk } from './support/sqlite';

const server = withRealServer();
const isIos = Platform.OS === 'ios';

const openMyPage = () => server.launchApp({ url: '/my-page' });

async function enterCode({ type, press, see }, email) {
  await type('Email', email);
  await press('Send code');
  await see('Enter your code');
  await type('Code', await server.codeFor(email));
  await press('Continue');
}

const storedOnDevice = async () =>
  [...(await require('@/platform/storage').openStore('device').read([''])).values()].join();

test('a phone is told its server, and keeps the token in the secure store and for this install only', async () => {
  let app = await openMyPage();
  await app.press('Sign in');
  for (const [address, error] of [
    ['http://plan.example.com', /Use an https:\/\/ address/],
    ['typo.example.com', 'No Team Gantt server answered at https://typo.example.com.'],
  ]) {
    await app.type('Server address', address);
    await app.press('Connect');
    await app.see(error);
  }
  await app.type('Server address', 'Plan.example.com/');
  await app.press('Connect');
  await app.see('Send code');
  // This build names no server, so iOS has no domain to trust.
  expect(app.screen.queryByText('Sign in with a passkey') === null).toBe(isIos);
  await enterCode(app, 'ann@example.com');

  if (!isIos) {
    device.passkeys.create.mockRejectedValue(new Error('DomError: InvalidStateError - excluded'));
    await app.press('Create a passkey');
    await app.see('This device already has a passkey for your account.');
    expect(device.passkeys.create.mock.calls[0][0]).toMatchObject({ rp: { id: 'plan.example.com' } });
  }
  const { token } = require('@/data/session').useSession.getState();
  expect([...device.keychain.values()].join()).toContain(token);
  expect(await storedOnDevice()).toContain('ann@example.com');
  expect(await storedOnDevice()).not.toContain(token);

  app = await openMyPage();
  await app.see('Sign out to change it.');
  expect(app.screen.queryByRole('button', { name: /^Server/ })).toBeNull();
  await app.press('Sessions');
  await app.see(isIos ? 'iPhone' : 'Android');
  const withToken = server.requests.filter(({ headers }) => headers.authorization);
  expect(new Set(withToken.map(({ url }) => new URL(url).origin))).toEqual(new Set([SERVER_URL]));

  // The iOS keychain outlives a reinstall.
  eraseDisk();
  app = await openMyPage();
  await app.see('Not set');
  await app.until(() => expect(device.keychain.size).toBe(0));
  expect(require('@/data/session').useSession.getState()).toBeNull();
});

test('a build with a server of its own uses passkeys, and unlocks only on that server’s word', async () => {
  process.env.EXPO_PUBLIC_SERVER_URL = SERVER_URL;
  const app = await openMyPage();
  async function signOut() {
    await app.press('Sign out');
    await app.see('Sign out?');
    await app.press('Sign out');
    await app.until(() => expect(device.keychain.size).toBe(0));
  }
  await app.press('Sign in');
  device.passkeys.get.mockRejectedValue(new Error('NoCredentials'));
  await app.press('Sign in with a passkey');
  await app.see(/No passkey was used/);
  await enterCode(app, 'bob@example.com');
  Object.assign(device.passkeys, server.passkey);
  await app.press('Create a passkey');
  await signOut();
  await app.press('Sign in');
  await app.press('Sign in with a passkey');
  await app.see('bob@example.com');

  server.reachable = false;
  await app.press('Upgrade');
  await app.press('Unlock Pro monthly');
  await app.see(/Nothing was unlocked, because the server cannot be reached/);
  server.reachable = true;
  await server.restart({ BILLING: 'store' });
  await app.press('Unlock Pro monthly');
  await app.see(/could not verify a store purchase/);
  await app.press('Close');

  await signOut();
  await app.press('Upgrade');
  await app.see(/A plan belongs to your account/);
  expect(app.screen.queryByRole('button', { name: /^Unlock/ })).toBeNull();
  const { entitlements, currentTier } = require('@/data/plan');
  await expect(entitlements.purchase('pro')).rejects.toMatchObject({ code: 'purchase_refused' });
  expect(currentTier()).toBe('free');
});

afterEach(() => void delete process.env.EXPO_PUBLIC_SERVER_URL);

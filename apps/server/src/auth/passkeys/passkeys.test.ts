import { expect, test } from 'vitest';
import { newAuthenticator } from '../../testing/authenticator';
import { onEachDriver, outcomeOf, PUBLIC } from '../../testing/each-driver';

const SITE = PUBLIC.PUBLIC_URL;
const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID = `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`;
const REFUSED = '400 passkey_refused';
const env = { ...PUBLIC, IOS_APP_IDS: 'ABCDE12345.app.teamgantt.planner', ANDROID_FINGERPRINTS: FINGERPRINT };

onEachDriver({ env }, (server) => {
  const addChallenge = async (user) => (await user.request('POST', '/passkeys/options')).json().challenge;
  const challenge = async () => (await server.request('POST', '/auth/passkey/options')).json().challenge;
  const add = (user, response) => user.request('POST', '/passkeys', { response, device: 'Laptop' });
  const signIn = (response) => server.request('POST', '/auth/passkey/verify', { response });

  async function userWithPasskey(email) {
    const user = await server.signIn(email);
    const key = newAuthenticator('plan.example.com');
    const added = await add(user, key.create(await addChallenge(user), SITE));
    expect(added.json()).toMatchObject({ device: 'Laptop', lastUsedAt: null });
    return { user, key, id: added.json().id };
  }

  test('a passkey signs in from the web and from Android, until its owner removes it', async () => {
    const { user, key, id } = await userWithPasskey('ada@example.com');
    for (const origin of [SITE, ANDROID]) {
      const { token } = (await signIn(key.get(await challenge(), origin))).json();
      expect((await server.requestWith(token)('GET', '/me')).json().id).toBe(user.id);
    }
    const other = await server.signIn('ben@example.com');
    expect((await other.request('GET', '/passkeys')).json()).toEqual({ passkeys: [] });
    expect(outcomeOf(await other.request('DELETE', `/passkeys/${id}`))).toBe('404 not_found');
    expect((await user.request('GET', '/passkeys')).json().passkeys).toMatchObject([
      { id, lastUsedAt: expect.any(String) },
    ]);
    expect(outcomeOf(await user.request('DELETE', `/passkeys/${id}`))).toBe('204');
    expect(outcomeOf(await signIn(key.get(await challenge(), SITE)))).toBe(REFUSED);
  });

  test('a challenge works once, for five minutes, and for its own purpose', async () => {
    const { user, key } = await userWithPasskey('cy@example.com');
    const answer = key.get(await challenge(), SITE);
    expect((await Promise.all([signIn(answer), signIn(answer)])).map(outcomeOf).sort()).toEqual(['200', REFUSED]);
    for (const wrong of [await addChallenge(user), 'unknown', '\0', { a: 1 }]) {
      expect(outcomeOf(await signIn(key.get(wrong, SITE)))).toBe(REFUSED);
    }
    const late = await challenge();
    server.clock.offset += 300_000;
    expect(outcomeOf(await signIn(key.get(late, SITE)))).toBe(REFUSED);
  });

  test('another site, another key and an unverified user are refused', async () => {
    const { key } = await userWithPasskey('di@example.com');
    const stranger = newAuthenticator('plan.example.com').get(await challenge(), SITE);
    for (const answer of [
      key.get(await challenge(), 'https://other.example.com'),
      key.get(await challenge(), SITE, { verified: false }),
      { ...key.get('', SITE), response: stranger.response },
    ]) {
      expect(outcomeOf(await signIn(answer))).toBe(REFUSED);
    }
  });

  test("registering refuses someone else's passkey or challenge, certificates and nonsense", async () => {
    const { user: owner, key } = await userWithPasskey('ed@example.com');
    const user = await server.signIn('flo@example.com');
    const fresh = newAuthenticator('plan.example.com');
    for (const answer of [
      key.create(await addChallenge(user), SITE),
      fresh.create(await addChallenge(owner), SITE),
      { ...fresh.create('', SITE), response: { clientDataJSON: 'AAAA', attestationObject: 'AAAA' } },
    ]) {
      expect(outcomeOf(await add(user, answer))).toBe(REFUSED);
    }
    const statement = new Map([['x5c', [new Uint8Array(1)]]]);
    const attested = await add(user, fresh.create(await addChallenge(user), SITE, { format: 'packed', statement }));
    expect(attested.json().message).toContain('certificates are not accepted');
  });

  test('the well-known files name the phone builds, and are absent when there are none', async () => {
    const read = () =>
      Promise.all(
        ['apple-app-site-association', 'assetlinks.json'].map((name) => server.request('GET', `/.well-known/${name}`)),
      );
    const [apple, android] = await read();
    expect(apple.headers['content-type']).toContain('application/json');
    expect(apple.json()).toEqual({
      applinks: { details: [{ appIDs: [env.IOS_APP_IDS], components: [{ '/': '/invite' }, { '/': '/nearby' }] }] },
      webcredentials: { apps: [env.IOS_APP_IDS] },
    });
    expect(android.json()).toEqual([
      {
        relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
        target: {
          namespace: 'android_app',
          package_name: 'app.teamgantt.planner',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
    await server.restart({ IOS_APP_IDS: '', ANDROID_FINGERPRINTS: '' });
    expect((await read()).map(outcomeOf)).toEqual(['404 not_found', '404 not_found']);
  });
});

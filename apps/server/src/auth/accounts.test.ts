import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { onEachDriver, outcomeOf } from '../testing/each-driver';

const DAY = 86_400_000;
const me = async (user) => outcomeOf(await user.request('GET', '/me'));

onEachDriver({}, (server) => {
  const heard = [];
  server.services.events.subscribe((event) => heard.push(event));
  const sessionOf = (user) => ({ kind: 'session', id: decodeJwt(user.token).sid });

  test("only this server's tokens count", async () => {
    const { token } = await server.signIn('ada@example.com');
    const claims = decodeJwt(token);
    const foreign = await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(new Uint8Array(32));
    expect(await me({ request: server.requestWith(token) })).toBe('200');
    for (const bad of [undefined, 'nonsense', foreign, new UnsecuredJWT(claims).encode()]) {
      expect(await me({ request: server.requestWith(bad) })).toBe('401 unauthorized');
    }
  });

  test('sessions are listed and revoked by their own user alone', async () => {
    const [phone, desk] = [await server.signIn('ben@example.com'), await server.signIn('ben@example.com')];
    const { sessions } = (await desk.request('GET', '/sessions')).json();
    expect(sessions.filter(({ current }) => !current)).toMatchObject([{ id: sessionOf(phone).id }]);
    const address = `/sessions/${sessionOf(phone).id}`;

    const other = await server.signIn('cy@example.com');
    expect(outcomeOf(await other.request('DELETE', address))).toBe('404 not_found');
    expect(await me(phone)).toBe('200');
    expect(outcomeOf(await desk.request('DELETE', address))).toBe('204');
    expect([await me(phone), await me(desk)]).toEqual(['401 unauthorized', '200']);
    expect(outcomeOf(await desk.request('POST', '/auth/sign-out'))).toBe('204');
    expect(await me(desk)).toBe('401 unauthorized');
    expect(heard.slice(-2)).toEqual([sessionOf(phone), sessionOf(desk)]);
  });

  test.each([
    ['Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) Chrome/130.0 Safari/537.36', undefined, 'Chrome, macOS'],
    ['Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Version/18.0 Safari/604.1', undefined, 'Safari, iOS'],
    ['okhttp/4.12.0', 'Pixel', 'Pixel'],
  ])('a session from %s that calls itself %s is listed as %s', async (agent, device, listed) => {
    const email = 'di@example.com';
    await server.request('POST', '/auth/code', { email });
    const body = { email, code: server.codeFor(email), device };
    const reply = await server.app.inject({
      method: 'POST',
      url: '/auth/verify',
      body,
      headers: { 'user-agent': agent },
    });
    const { sessions } = (await server.requestWith(reply.json().token)('GET', '/sessions')).json();
    expect(sessions.find(({ current }) => current).device).toBe(listed);
  });

  test('a session lasts while it is used, and ends after 180 idle days', async () => {
    const [used, idle] = [await server.signIn('ed@example.com'), await server.signIn('ed@example.com')];
    server.clock.offset += 179 * DAY;
    await me(used);
    server.clock.offset += 2 * DAY;
    expect([await me(used), await me(idle)]).toEqual(['200', '401 unauthorized']);
    expect((await used.request('GET', '/sessions')).json().sessions).toHaveLength(1);
  });

  test('the display name can be changed to any storable text of up to 80 characters', async () => {
    const user = await server.signIn('flo@example.com');
    const rename = (displayName) => user.request('PATCH', '/me', { displayName });
    const renamed = { id: user.id, email: user.email, displayName: '<b>設計</b>' };
    expect((await rename(' <b>設計</b> ')).json()).toEqual(renamed);
    for (const bad of [' ', 'a\0', '\ud800', 'x'.repeat(81)]) expect(outcomeOf(await rename(bad))).toBe('400 invalid');
    expect((await user.request('GET', '/me')).json()).toEqual(renamed);
  });

  test('a purchase unlocks at once, unless the server takes payments', async () => {
    const user = await server.signIn('gil@example.com');
    const buy = (product) => user.request('POST', '/entitlements/purchase', { product });
    const plan = async () => (await user.request('GET', '/entitlements')).json();

    await server.restart({ BILLING: 'store' });
    expect((await server.request('GET', '/server')).json()).toEqual({ billing: 'store', codesToConsole: true });
    expect(outcomeOf(await buy('pro'))).toBe('402 purchase_refused');
    expect(await plan()).toEqual({ starter: false, proActive: false, proExpiresAt: null });

    await server.restart();
    expect((await buy('starter')).json()).toEqual({ starter: true, proActive: false, proExpiresAt: null });
    expect(heard.at(-1)).toEqual({ kind: 'user', id: user.id });
    await buy('pro');
    expect(await plan()).toEqual({ starter: true, proActive: true, proExpiresAt: null });

    await server.db
      .updateTable('entitlements')
      .set({ pro_expires_at: Date.UTC(2020, 0, 1) })
      .execute();
    expect(await plan()).toEqual({ starter: true, proActive: false, proExpiresAt: '2020-01-01T00:00:00.000Z' });
  });
});

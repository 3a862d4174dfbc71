import { randomUUID } from 'node:crypto';
import { secretOf } from '@team-gantt/core/api/invites';
import { MS_PER_DAY } from '@team-gantt/core/model/day';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { sql } from 'kysely';
import { afterEach, expect, test } from 'vitest';
import { onEachDriver, outcomeOf } from '../testing/each-driver';

const me = async (user) => outcomeOf(await user.request('GET', '/me'));

onEachDriver({}, (server) => {
  const heard = [];
  server.services.events.subscribe((event) => heard.push(event));
  afterEach(() => server.restart());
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
    server.clock.offset += 179 * MS_PER_DAY;
    await me(used);
    server.clock.offset += 2 * MS_PER_DAY;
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

  async function ownerWithProject(email) {
    const owner = await server.signIn(email);
    await owner.request('POST', '/entitlements/purchase', { product: 'starter' });
    const project = `/projects/${randomUUID()}`;
    await owner.request('PUT', project, { name: 'Launch' });
    const invite = async (email) => (await owner.request('POST', `${project}/invites`, { email })).json();
    return { ...owner, project, invite };
  }

  test('under a SIGNUP list, an invite from someone on it admits, and one from a guest does not', async () => {
    await server.restart({ SIGNUP: '@example.org' });
    await (await ownerWithProject('lead@example.org')).invite('guest@example.net');
    const guest = await ownerWithProject('guest@example.net');
    await guest.invite('friend@example.net');
    await expect(server.signIn('friend@example.net')).rejects.toThrow('could not sign in');
    await server.request('POST', '/auth/code', {
      email: 'friend@example.net',
      invite: secretOf((await guest.invite()).url),
    });
    expect(server.codeFor('friend@example.net')).toBeUndefined();
  });

  test('under a SIGNUP list, a link admits one person', async () => {
    await server.restart({ SIGNUP: '@example.org' });
    const invite = secretOf((await (await ownerWithProject('lead@example.org')).invite()).url);
    const emails = ['one@example.net', 'two@example.net'];
    for (const email of emails) await server.request('POST', '/auth/code', { email, invite });
    const replies = await Promise.all(
      emails.map((email) => server.request('POST', '/auth/verify', { email, invite, code: server.codeFor(email) })),
    );
    const admitted = replies.filter(({ statusCode }) => statusCode === 200).map((reply) => reply.json());
    expect(await server.db.selectFrom('users').select('id').where('email', 'in', emails).execute()).toEqual([
      { id: admitted[0].user.id },
    ]);
    // The app goes on to claim the link, as it does on any server.
    const claimed = await server.requestWith(admitted[0].token)('POST', '/me/invites', { secret: invite });
    expect(claimed.json().status).toBe('invited');
  });

  test("deleting an account takes its sessions and projects, and leaves others' tasks unassigned", async () => {
    const [leaver, stayer] = [await ownerWithProject('hal@example.com'), await ownerWithProject('ivy@example.com')];
    for (const [owner, member] of [
      [leaver, stayer],
      [stayer, leaver],
    ]) {
      await owner.invite(member.email);
      await member.request('POST', `${owner.project}/accept`, {});
    }
    const task = {
      id: randomUUID(),
      title: 'Roof',
      startDate: '2027-06-03',
      endDate: '2027-06-05',
      assigneeId: leaver.id,
    };
    expect(outcomeOf(await stayer.request('PUT', `${stayer.project}/tasks`, { tasks: [task] }))).toBe('200');
    const phone = await server.signIn(leaver.email);

    expect(outcomeOf(await leaver.request('DELETE', '/me'))).toBe('204');
    expect([await me(leaver), await me(phone)]).toEqual(['401 unauthorized', '401 unauthorized']);
    expect(heard).toEqual(expect.arrayContaining([sessionOf(leaver), sessionOf(phone)]));
    expect(outcomeOf(await stayer.request('GET', `${leaver.project}/tasks`))).toBe('403 not_member');
    const exchange = { cursor: null, clock: 0, floor: 0, operations: [] };
    expect(outcomeOf(await stayer.request('POST', `${leaver.project}/sync`, exchange))).toBe('403 not_member');
    expect(outcomeOf(await stayer.request('PUT', leaver.project, { name: 'Mine now' }))).toBe('403 not_member');
    expect((await stayer.request('GET', `${stayer.project}/tasks`)).json().tasks).toMatchObject([
      { ...task, assigneeId: null },
    ]);

    const { rows: tables } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(server.db);
    // What another user did is theirs: their invites count against them for a day, and their edits can be undone.
    for (const { tablename } of tables.filter((each) => !['sent_invites', 'operations'].includes(each.tablename))) {
      const { rows } = await sql`select * from ${sql.table(tablename)}`.execute(server.db);
      expect(JSON.stringify(rows), tablename).not.toMatch(new RegExp(`${leaver.id}|${leaver.email}`));
    }
    const again = await server.signIn(leaver.email);
    expect((await again.request('GET', '/entitlements')).json().starter).toBe(false);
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

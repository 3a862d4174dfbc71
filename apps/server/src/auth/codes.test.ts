import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { DRIVERS } from '../testing/databases';
import { onEachDriver, outcomeOf, PUBLIC } from '../testing/each-driver';
import { startTestServer } from '../testing/test-server';
import { dropExpired } from './expiry';

const MINUTE = 60_000;
const times = (count, job) => Promise.all(Array.from({ length: count }, job));
const another = (code) => String((Number(code) + 1) % 1e8).padStart(8, '0');

onEachDriver({}, (server) => {
  const ask = (email) => server.request('POST', '/auth/code', { email });
  const verify = (email, code = server.codeFor(email)) => server.request('POST', '/auth/verify', { email, code });
  afterEach(() => server.restart());

  test('a code signs in once, and is neither in the reply nor in the database', async () => {
    const asked = await ask('ada@example.com');
    expect([asked.statusCode, asked.body]).toEqual([202, '{}']);
    const stored = await server.db.selectFrom('sign_in_codes').select('hash').executeTakeFirst();
    expect(stored.hash).not.toContain(server.codeFor('ada@example.com'));

    const replies = await times(3, () => verify('ada@example.com'));
    expect(replies.map(outcomeOf).sort()).toEqual(['200', '400 wrong_code', '400 wrong_code']);
    const { token, user } = replies.find(({ statusCode }) => statusCode === 200).json();
    expect(user).toEqual({ id: expect.any(String), email: 'ada@example.com', displayName: 'ada' });
    expect(JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).sub).toBe(user.id);
  });

  test('an address is one account however it is spelled', async () => {
    const { id } = await server.signIn('ben@example.com');
    await ask(' Ben@Example.COM ');
    expect((await verify('BEN@example.com', server.codeFor('ben@example.com'))).json().user.id).toBe(id);
  });

  test.each([
    '',
    'ada',
    'a@b@c.com',
    'a\0@b.com',
    'a@b.com\nBcc: c@d.com',
    'a@b.com,c@d.com',
    `${'a'.repeat(250)}@b.com`,
    7,
  ])('the address %j is refused', async (email) => expect(outcomeOf(await ask(email))).toBe('400 invalid'));

  test('a code is void for another address, after a newer one, and after ten minutes', async () => {
    await ask('cy@example.com');
    const first = server.codeFor('cy@example.com');
    await ask('di@example.com');
    expect(outcomeOf(await verify('di@example.com', first))).toBe('400 wrong_code');
    await ask('cy@example.com');
    expect(outcomeOf(await verify('cy@example.com', first))).toBe('400 wrong_code');
    server.clock.offset += 9 * MINUTE;
    expect(outcomeOf(await verify('di@example.com'))).toBe('200');
    server.clock.offset += MINUTE;
    expect(outcomeOf(await verify('cy@example.com'))).toBe('400 wrong_code');
  });

  test.each([
    [4, '200'],
    [5, '400 wrong_code'],
  ])('after %i wrong tries the right code gives %s', async (tries, outcome) => {
    await ask('ed@example.com');
    await times(tries, () => verify('ed@example.com', another(server.codeFor('ed@example.com'))));
    expect(outcomeOf(await verify('ed@example.com'))).toBe(outcome);
  });

  test('an address gets ten codes an hour, even when they are asked for at once', async () => {
    const outcomes = (await times(12, () => ask('flo@example.com'))).map(outcomeOf);
    expect(outcomes.sort()).toEqual([...Array(10).fill('202'), '429 rate_limited', '429 rate_limited']);
    server.clock.offset += 59 * MINUTE;
    await dropExpired(server.services);
    expect(outcomeOf(await ask('flo@example.com'))).toBe('429 rate_limited');
    server.clock.offset += MINUTE;
    expect(outcomeOf(await ask('flo@example.com'))).toBe('202');
    server.clock.offset += 71 * MINUTE;
    await dropExpired(server.services);
    expect(await server.db.selectFrom('sign_in_codes').select('email').execute()).toEqual([]);
  });

  test.each([
    ['', '429 rate_limited'],
    ['true', '202'],
  ])(
    'one network gets 200 codes; with TRUST_PROXY=%j a request forwarded for another gives %s',
    async (TRUST_PROXY, outcome) => {
      await server.restart({ ...PUBLIC, TRUST_PROXY });
      const askFrom = (address, email) =>
        server.app.inject({
          method: 'POST',
          url: '/auth/code',
          body: { email },
          headers: { 'x-forwarded-for': address },
        });
      const team = await times(200, (_, index) => askFrom('192.0.2.1', `user${index}@example.com`));
      expect(new Set(team.map(outcomeOf))).toEqual(new Set(['202']));
      expect(outcomeOf(await askFrom('192.0.2.1', 'late@example.com'))).toBe('429 rate_limited');
      expect(outcomeOf(await askFrom('192.0.2.2', 'late@example.com'))).toBe(outcome);
    },
  );

  test('SIGNUP admits its list and existing accounts, and others cannot tell', async () => {
    await server.signIn('early@example.net');
    await server.restart({ SIGNUP: 'Gil@example.net, @example.org' });
    for (const email of ['gil@example.net', 'any@example.org', 'early@example.net']) await server.signIn(email);
    for (const email of ['hal@example.net', 'any@sub.example.org', 'any@notexample.org']) {
      expect(outcomeOf(await ask(email))).toBe('202');
      expect(server.codeFor(email)).toBeUndefined();
      expect(outcomeOf(await verify(email, '00000000'))).toBe('400 wrong_code');
    }
    expect((await times(10, () => ask('hal@example.net'))).map(outcomeOf)).toContain('429 rate_limited');
  });
});

describe.each(DRIVERS)('%s', (driver) => {
  test('a code arrives through an SMTP server, and its failure is reported', async () => {
    const inbox = [];
    const smtp = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      allowInsecureAuth: true,
      onAuth: ({ username, password }, _session, done) => done(null, password === 'p@ss' ? { user: username } : {}),
      async onData(stream, { envelope }, done) {
        inbox.push({
          from: envelope.mailFrom.address,
          to: envelope.rcptTo.map(({ address }) => address),
          body: await text(stream),
        });
        done();
      },
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    const SMTP_URL = `smtp://gantt:p%40ss@127.0.0.1:${smtp.server.address().port}`;
    const server = await startTestServer({ driver, env: { ...PUBLIC, SMTP_URL } });
    onTestFinished(() => server.close());
    const email = 'ada@example.com';

    expect((await server.request('GET', '/server')).json()).toEqual({ billing: 'free', codesToConsole: false });
    expect(outcomeOf(await server.request('POST', '/auth/code', { email }))).toBe('202');
    expect(inbox).toMatchObject([{ from: 'no-reply@plan.example.com', to: [email] }]);
    const [, code] = /code is (\d{8})/.exec(inbox[0].body);
    expect(outcomeOf(await server.request('POST', '/auth/verify', { email, code }))).toBe('200');

    await new Promise((resolve) => smtp.close(resolve));
    const logged = vi.spyOn(console, 'error').mockImplementation(() => {});
    onTestFinished(() => logged.mockRestore());
    expect(outcomeOf(await server.request('POST', '/auth/code', { email }))).toBe('503 mail_unavailable');
    expect(logged).toHaveBeenCalledWith(expect.stringContaining('SMTP_URL'));
  });
});

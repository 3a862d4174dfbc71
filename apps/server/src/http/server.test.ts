import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import { API_PATH } from '@team-gantt/core/api/paths';
import { afterAll, describe, expect, test } from 'vitest';
import { outcomeOf, PUBLIC } from '../testing/each-driver';
import { startTestServer } from '../testing/test-server';

const SCRIPT = `entry-${'0123456789abcdef'.repeat(2)}.js`;
const PAGE = { accept: 'text/html,*/*' };

const root = mkdtempSync(join(tmpdir(), 'web-'));
const files = {
  'index.html': 'the page',
  'sw.js': 'the worker',
  '.sources': 'a stamp',
  [SCRIPT]: 'the script',
  [`${SCRIPT}.br`]: brotliCompressSync('the script'),
};
for (const [name, content] of Object.entries(files)) writeFileSync(join(root, name), content);
const server = await startTestServer({ webRoot: root });
afterAll(async () => {
  await server.close();
  rmSync(root, { recursive: true });
});

const get = (url, headers = {}) => server.app.inject({ url, headers });

test('/health answers', async () => {
  expect((await get('/health')).json()).toEqual({ status: 'ok' });
});

describe('files', () => {
  test('a hashed file is cached for good, and compressed for those who accept it', async () => {
    const packed = await get(`/${SCRIPT}`, { 'accept-encoding': 'gzip, br' });
    expect(brotliDecompressSync(packed.rawPayload).toString()).toBe('the script');
    expect(packed.headers).toMatchObject({
      'content-encoding': 'br',
      'content-type': expect.stringContaining('javascript'),
      'cache-control': 'public, max-age=31536000, immutable',
      vary: 'Accept-Encoding',
    });
    expect((await get(`/${SCRIPT}`)).body).toBe('the script');
  });

  test.each(['/', '/sw.js', '/my-page'])('%s is checked on every visit', async (url) => {
    const { statusCode, headers } = await get(url, PAGE);
    expect([statusCode, headers['cache-control']]).toEqual([200, 'no-cache']);
  });

  test.each(['/tasks/7?tab=details', '/invite', '/invites', '/members'])(
    'a navigation to %s gets the app',
    async (url) => {
      expect((await get(url, PAGE)).body).toBe('the page');
    },
  );

  test.each([`/old-${SCRIPT}`, '/holidays/XX.json', '/.sources'])('%s is a 404, not the page', async (url) => {
    const response = await get(url, { accept: '*/*' });
    expect([response.statusCode, response.json().code]).toEqual([404, 'not_found']);
  });

  test('a malformed address is a 400', async () => {
    const response = await get('/%E0%A4%A');
    expect([response.statusCode, response.json().code]).toEqual([400, 'bad_request']);
  });

  test('the page may run only its own scripts, and works over plain HTTP', async () => {
    const { headers } = await get('/', PAGE);
    expect(headers['content-security-policy']).toContain("default-src 'self'");
    expect(headers['content-security-policy']).not.toMatch(/upgrade-insecure-requests|unsafe-/);
    expect(headers['strict-transport-security']).toBeUndefined();
  });
});

describe('the API', () => {
  test('no address of it is taken for a page', async () => {
    expect(server.routes.map(({ url }) => url).filter((url) => !API_PATH.test(url))).toEqual([]);
    expect(outcomeOf(await get('/me', PAGE))).toBe('401 unauthorized');
    expect(outcomeOf(await get('/projects/none/such?a=b', PAGE))).toBe('404 not_found');
  });

  test('OpenAPI describes bodies, errors and who needs a token', async () => {
    const { paths } = (await get('/openapi.json')).json();
    const { security, requestBody, responses } = paths['/auth/verify'].post;
    expect(security).toEqual([]);
    expect(requestBody.content['application/json'].schema.required).toEqual(['email', 'code']);
    expect(responses.default.content['application/json'].schema.required).toEqual(['code', 'message']);
    expect(paths['/sessions/{id}'].delete.security).toEqual([{ session: [] }]);
  });

  test.each([
    ['broken JSON', '{"email":', '400 bad_request'],
    ['no body', '', '400 invalid'],
    ['null', 'null', '400 invalid'],
    ['a NUL', '{"email":"a\\u0000@example.com"}', '400 invalid'],
    ['a prototype', '{"__proto__":{"email":"a@example.com"}}', '400 bad_request'],
    ['deep nesting', `{"email":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, '400 invalid'],
    ['5 MB', '{"email":"a@example.com"}'.padEnd(5 * 1024 * 1024), '202'],
    ['more', '{}'.padEnd(5 * 1024 * 1024 + 1), '413 too_large'],
  ])('a request with %s', async (_name, body, outcome) => {
    const headers = { 'content-type': 'application/json' };
    expect(outcomeOf(await server.app.inject({ method: 'POST', url: '/auth/code', headers, body }))).toBe(outcome);
  });

  test('a route that takes no body does not mind a JSON content type', async () => {
    const headers = { 'content-type': 'application/json' };
    expect(outcomeOf(await server.app.inject({ method: 'POST', url: '/auth/passkey/options', headers }))).toBe('200');
  });
});

describe('who is answered', () => {
  test.each(['localhost:4280', '127.0.0.1:4280', '[::1]:4280'])('%s is local', async (host) => {
    expect((await get('/health', { host, origin: `http://${host}` })).statusCode).toBe(200);
  });

  const OUTSIDERS = [
    { host: 'plan.example.com' },
    { host: 'localhost.example.com' },
    { origin: 'https://example.com' },
    { origin: 'null' },
    { 'x-forwarded-for': '192.0.2.1' },
    { forwarded: 'for=192.0.2.1' },
  ];

  test.each(OUTSIDERS)('%o needs PUBLIC_URL', async (headers) => {
    const refused = await get('/', headers);
    expect(refused.statusCode).toBe(403);
    expect(refused.json()).toEqual({ code: 'not_local', message: expect.stringContaining('PUBLIC_URL') });
  });

  test('with PUBLIC_URL, everyone', async () => {
    await server.restart(PUBLIC);
    for (const headers of OUTSIDERS) expect((await get('/', headers)).statusCode).toBe(200);
  });
});

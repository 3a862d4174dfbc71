import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { APIRequestContext } from '@playwright/test';
import { SERVER_LOG } from './server-files.js';
import { expect } from './test';

/** All tests share one server, so each needs addresses of its own. The user's name starts out as `name`. */
export const newAddress = (name: string) => `${name.toLowerCase()}@${randomUUID().slice(0, 8)}.example.com`;

/** The last code that the server printed for this address. Call it once the server has answered the request. */
export async function codeFor(email: string): Promise<string> {
  const read = () =>
    readFileSync(SERVER_LOG, 'utf8')
      .split('\n')
      .findLast((line) => line.startsWith(`Sign-in code for ${email}: `))
      ?.slice(-8);
  await expect.poll(read, `a code for ${email}`).toBeDefined();
  return read();
}

/** Signs in through the API, with Playwright's `request` or `page.request`. Each call is a new session. */
export async function signInByApi(request: APIRequestContext, email: string) {
  await expect(await request.post('/auth/code', { data: { email } })).toBeOK();
  const reply = await request.post('/auth/verify', { data: { email, code: await codeFor(email) } });
  await expect(reply).toBeOK();
  const { token, user } = await reply.json();
  return { token, user, headers: { authorization: `Bearer ${token}` } };
}

import type { Page } from '@playwright/test';
import { codeFor, signInByApi } from './accounts';
import { button, field } from './forms';
import { seed } from './seed';
import { expect } from './test';

/**
 * Leaves the page's context signed in as `email`, with the tour seen, without going through the sheet. Open the app
 * afterwards. Returns `{ token, user, headers }` for calls to the API.
 */
export async function signIn(page: Page, email: string, { tier = 'pro' }: { tier?: 'free' | 'starter' | 'pro' } = {}) {
  const signedIn = await signInByApi(page.request, email);
  const { token, user, headers } = signedIn;
  const reply = await (tier === 'free'
    ? page.request.get('/entitlements', { headers })
    : page.request.post('/entitlements/purchase', { headers, data: { product: tier } }));
  await expect(reply).toBeOK();
  const serverUrl = new URL(reply.url()).origin;
  const account = { serverUrl, userId: user.id, email, displayName: user.displayName, receipt: token };
  const plan = { account: `${user.id}@${serverUrl}`, entitlement: await reply.json() };
  await seed(page, { tier: 'free', device: { 'session/1/account': account, 'account-plan/1/plan': plan } });
  return signedIn;
}

/** Takes an open sign-in sheet through the address and the code. */
export async function enterCode(page: Page, email: string) {
  await field(page, 'Email').fill(email);
  await button(page, 'Send code').click();
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Code').fill(await codeFor(email));
}

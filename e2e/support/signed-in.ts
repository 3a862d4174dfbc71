import type { APIRequestContext, Page } from '@playwright/test';
import { codeFor, signInByApi } from './accounts';
import { button, field } from './forms';
import { seed } from './seed';
import { expect } from './test';

type Tier = 'free' | 'starter' | 'pro';

/** Makes an account with that plan, through the API. */
export async function signUp(request: APIRequestContext, email: string, tier: Tier) {
  const signedIn = await signInByApi(request, email);
  const { headers } = signedIn;
  const reply = await (tier === 'free'
    ? request.get('/entitlements', { headers })
    : request.post('/entitlements/purchase', { headers, data: { product: tier } }));
  await expect(reply).toBeOK();
  return { ...signedIn, serverUrl: new URL(reply.url()).origin, entitlement: await reply.json() };
}

/**
 * Leaves the page's context signed in as `email`, with the tour seen, without going through the sheet. Open the app
 * afterwards. Returns `{ token, user, headers }` for calls to the API.
 */
export async function signIn(page: Page, email: string, { tier = 'pro' }: { tier?: Tier } = {}) {
  const { serverUrl, entitlement, ...signedIn } = await signUp(page.request, email, tier);
  const { token, user } = signedIn;
  const account = { serverUrl, userId: user.id, email, displayName: user.displayName, receipt: token };
  const plan = { account: `${user.id}@${serverUrl}`, entitlement };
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

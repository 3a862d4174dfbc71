import { codeFor, newAddress, signInByApi } from './support/accounts';
import { button, createFirstProject, createTask, field, goTo, row, sheet } from './support/forms';
import { oneProject, plannerOn } from './support/planner';
import { seed } from './support/seed';
import { enterCode, signIn } from './support/signed-in';
import { expect, test } from './support/test';

/** Everything in the browser's databases, as text. */
const storedText = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const values = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const store of database.objectStoreNames)
        values.push(await done(database.transaction(store).objectStore(store).getAll()));
      database.close();
    }
    return JSON.stringify(values);
  });

async function withProject(page, email: string) {
  const signedIn = await signIn(page, email);
  await page.goto('/');
  await createFirstProject(page, 'Secret launch');
  await button(page, 'Synced').click();
  await expect(page.getByText('Everything is synced.')).toBeVisible();
  return signedIn;
}

test('a first sign-in by code takes the unlock and the local project to another device @desktop', async ({
  page,
  newBrowser,
}) => {
  const email = newAddress('ann');
  await seed(page, oneProject({ title: 'Design' }, { title: 'Build' }, { title: 'Ship' }));
  await page.goto('/my-page');
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill('ann');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('Enter an email address');

  await field(page, 'Email').fill(email.toUpperCase());
  await page.keyboard.press('Enter');
  await expect(sheet(page, 'Enter your code')).toContainText('server’s console');
  const first = await codeFor(email);
  await button(page, 'Send a new code').click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await field(page, 'Code').fill(first);
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await field(page, 'Code').fill((await codeFor(email)).replace(/\d{4}/, '$& '));

  await field(page, 'Display name').fill('Ann Lee');
  await button(page, 'Continue').click();
  await expect(sheet(page, 'Upload your projects?')).toContainText('3 tasks');
  await button(page, 'Keep on this device').click();
  await button(page, 'Not now').click();
  await expect(row(page, 'Display name')).toContainText('Ann Lee');
  await row(page, 'Upload local projects').click();
  await button(page, 'Upload').click();
  await expect(row(page, 'Upload local projects')).toHaveCount(0);

  const other = await newBrowser();
  await signIn(other, email, { tier: 'free' });
  await other.goto('/');
  await expect(other.locator('[data-testid^="bar-"][aria-label]')).toHaveCount(3);
});

test('a passkey made after a code signs in again, until it is removed @desktop', async ({ page }) => {
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('WebAuthn.enable');
  await cdp.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  async function signOutAndUsePasskey() {
    await row(page, 'Sign out').click();
    await sheet(page, 'Sign out?').getByRole('button', { name: 'Sign out' }).click();
    await button(page, 'Sign in').click();
    await button(page, 'Sign in with a passkey').click();
  }

  const email = newAddress('ann');
  await seed(page, {});
  await page.goto('/my-page');
  await button(page, 'Sign in').click();
  await enterCode(page, email);
  await button(page, 'Continue').click();
  await button(page, 'Create a passkey').click();
  await signOutAndUsePasskey();
  await expect(page.getByRole('main')).toContainText(email);

  await row(page, 'Passkeys').click();
  await button(page, 'Add a passkey').click();
  await expect(page.getByRole('alert')).toContainText('already has a passkey');
  await page.getByRole('button', { name: /^Remove / }).click();
  await button(page, 'Remove passkey').click();
  await expect(sheet(page, 'Passkeys')).toContainText('You have no passkeys.');
  await button(page, 'Close').click();
  await signOutAndUsePasskey();
  await expect(page.getByRole('alert')).toContainText('did not accept that passkey');
  await enterCode(page, email);
  await expect(page.getByRole('main', { includeHidden: true })).toContainText(email);
});

test('signing out warns of unsent edits, and leaves nothing to the next account in any tab @desktop', async ({
  page,
}) => {
  const email = newAddress('ann');
  const { headers, token } = await withProject(page, email);
  await page.context().route('**/sync', (route) => route.abort());
  await createTask(page, 'Hidden task');
  const tab = await page.context().newPage();
  await tab.goto('/');
  await expect(plannerOn(tab).bar('Hidden task')).toBeVisible();

  await goTo(page, 'My Page');
  await row(page, 'Sign out').click();
  await expect(sheet(page, 'Sign out?')).toContainText('1 edit has not reached the server.');
  await button(page, 'Sync first').click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  // Held until the press, or the app's own retry could get there first.
  let release;
  const pressed = new Promise((resolve) => (release = resolve));
  await page.context().route('**/sync', (route) => pressed.then(() => route.continue()));
  await button(page, 'Sync first').click();
  release();
  await sheet(page, 'Sign out?').getByRole('button', { name: 'Sign out', exact: true }).click();

  await expect(button(tab, 'Create your first project')).toBeVisible();
  await expect.poll(async () => (await page.request.get('/me', { headers })).status()).toBe(401);
  const left = await storedText(page);
  for (const secret of ['Secret launch', 'Hidden task', email, token]) expect(left).not.toContain(secret);

  const next = newAddress('bob');
  await button(page, 'Sign in').click();
  await enterCode(page, next);
  await button(page, 'Continue').click();
  await button(page, 'Not now').click();
  await expect(button(page, 'Upgrade')).toBeVisible();
  await expect(button(tab, 'Create your first project')).toBeVisible();
  await goTo(tab, 'My Page');
  await expect(tab.getByRole('main')).toContainText(next);
});

test('a revoked session asks for sign-in and keeps its queue, from another account too @desktop', async ({
  page,
  newBrowser,
}) => {
  const email = newAddress('ann');
  await withProject(page, email);
  const other = await newBrowser();
  await signIn(other, email);
  await other.goto('/my-page');
  await row(other, 'Sessions').click();
  await expect(sheet(other, 'Sessions')).toContainText('This device');
  await other.getByRole('button', { name: /^Revoke / }).click();
  await expect(other.getByRole('button', { name: /^Revoke / })).toHaveCount(0);
  await other.goto('/');

  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await createTask(page, 'Queued');
  await page.reload();
  await button(page, 'Sign in').click();
  await enterCode(page, newAddress('bob'));
  await expect(sheet(page, 'Switch accounts?')).toContainText('1 edit has not reached the server.');
  await button(page, `Sign in as ${email} instead`).click();
  await enterCode(page, email);
  await button(page, 'Not now').click();
  await expect(page.getByText('Your session has ended.')).toHaveCount(0);
  await expect(plannerOn(other).bar('Queued')).toBeVisible();
});

test('deleting the account names its projects first @desktop', async ({ page }) => {
  const email = newAddress('ann');
  const { user } = await withProject(page, email);
  await goTo(page, 'My Page');
  await row(page, 'Delete account').click();
  await expect(sheet(page, 'Delete your account?')).toContainText('Secret launch');
  await button(page, 'Delete my account').click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await storedText(page)).not.toContain('Secret launch');
  expect((await signInByApi(page.request, email)).user.id).not.toBe(user.id);
});

test('with the server unreachable, sign-in says so and planning goes on @desktop', async ({ page }) => {
  await seed(page, oneProject({ title: 'Design' }));
  // At first even the sheet's own script is out of reach.
  await page.route(/\/(screens-.*|server)$/, (route) => route.abort());
  await page.goto('/my-page');
  await button(page, 'Sign in').click();
  await expect(sheet(page, 'Sign in')).toContainText('Sign-in unavailable');
  await page.unrouteAll();
  await page.route('**/server', (route) => route.abort());
  await Promise.all([page.waitForRequest('**/server'), button(page, 'Try again').click()]);
  await expect(sheet(page, 'Sign in')).toContainText('Sign-in unavailable');
  await button(page, 'Close').click();
  await goTo(page, 'Planner');
  await createTask(page, 'Build');
  await expect(plannerOn(page).bar('Build')).toBeVisible();
});
